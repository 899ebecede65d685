import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { logoGeometry } from '@/assets/logo';
import { evidenceColors } from '@/assets/theme';
import { useColors } from '@/hooks/theme/useColors';

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  const { viewBox, shieldPath, center, ringRadius, ringStrokeWidth, dotRadius } = logoGeometry;
  return (
    <View aria-hidden>
      <Svg height={size} viewBox={viewBox} width={size}>
        <Path d={shieldPath} fill={colors.primary} />
        <Circle
          cx={center.x}
          cy={center.y}
          fill="none"
          r={ringRadius}
          stroke={colors.onPrimary}
          strokeWidth={ringStrokeWidth}
        />
        <Circle cx={center.x} cy={center.y} fill={evidenceColors.hitMarker} r={dotRadius} />
      </Svg>
    </View>
  );
}
