import type { DimensionValue } from 'react-native';

import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '@/assets/theme';
import { useColors } from '@/hooks/theme/useColors';

const PULSE_DURATION_MS = 800;

interface Props {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({ height, width = '100%' }: Props) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { backgroundColor: colors.surfaceRaised, borderRadius: radii.input, height, width },
        pulseStyle,
      ]}
    />
  );
}
