import type { ViewProps } from 'react-native';

import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ENTRY_DURATION_MS } from '@/assets/theme';

const RISE_DISTANCE = 8;

/** Fades and rises on mount. Reanimated skips the motion when the system asks for reduced motion. */
export function FadeIn({ style, ...props }: ViewProps) {
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRY_DURATION_MS }));
  }, [progress]);

  return <Animated.View style={[style, entryStyle]} {...props} />;
}
