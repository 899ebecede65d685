import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing } from '@/assets/theme';
import { Card, Column, Text } from '@/components/atoms';

interface Props {
  figures: { value: number | string; unit: string }[];
}

/** A few large numbers side by side, each above its unit. */
export function FigureCard({ figures }: Props) {
  return (
    <Card style={styles.card}>
      {figures.map(({ value, unit }) => (
        <Column accessible align="center" gap={0} key={unit} style={styles.figure}>
          <Text variant="figure">{value}</Text>
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.unit}
            variant="label"
          >
            {unit}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.gap,
  },
  figure: { flexGrow: 1, minWidth: '30%' },
  unit: { letterSpacing: 0.4, textTransform: 'uppercase' },
});
