import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import {
  COMPACT_MAX_FONT_SCALE,
  getToneColors,
  getToneToken,
  radii,
  sizes,
  spacing,
} from '@/assets/theme';
import { useColors } from '@/hooks/theme/useColors';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Pill({ label, icon, tone = 'neutral' }: Props) {
  const { container } = getToneColors(useColors(), tone);
  const color = getToneToken(tone);
  return (
    <Row gap={spacing.tight} style={[styles.pill, { backgroundColor: container }]}>
      {icon && <Icon color={color} icon={icon} size={sizes.smallIcon} />}
      <Text color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} variant="label">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.card, maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5 },
});
