import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { evidenceColors } from '@/assets/theme';
import { useColors } from '@/hooks/theme/useColors';

const RINGS = [
  { radius: 80, opacity: 0.16 },
  { radius: 58, opacity: 0.42 },
  { radius: 36, opacity: 0.7 },
];

export function TargetIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg height={164} viewBox="-82 -82 164 164" width={164}>
        {RINGS.map(({ radius, opacity }) => (
          <Circle
            fill="none"
            key={radius}
            opacity={opacity}
            r={radius}
            stroke={colors.primary}
            strokeWidth={3}
          />
        ))}
        <Circle fill={evidenceColors.hitMarker} r={12} />
      </Svg>
    </View>
  );
}
