import type { LucideIcon } from 'lucide-react-native';
import type { Colors } from '@/assets/theme';

import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Icon, Row, Text } from '@/components/atoms';

/** Two cards fit side by side at 320 dp, and stack at a large text size. */
const MIN_WIDTH = 130;

interface Props {
  /** Null while it is unknown. */
  count: number | null;
  label: string;
  detail: string;
  icon: LucideIcon;
  iconColor: keyof Colors;
  onPress(): void;
}

export function StatCard({ count, label, detail, icon, iconColor, onPress }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      aria-label={`${label}: ${count ?? 'unknown'}. ${detail}`}
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Row justify="space-between">
        <Text variant="figure">{count ?? '–'}</Text>
        <Icon color={iconColor} icon={icon} />
      </Row>
      <Text variant="bodyStrong">{label}</Text>
      <Text color="textSecondary" variant="caption">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 0 },
});
