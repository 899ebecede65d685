import { spacing } from '@/assets/theme';
import { Row, Text } from '@/components/atoms';

interface Props {
  label: string;
  value: string;
}

/** A label and its value, for a `ListCard`. A long value wraps under the label. */
export function DetailRow({ label, value }: Props) {
  return (
    <Row
      align="baseline"
      justify="space-between"
      style={{ paddingVertical: spacing.gap, rowGap: 2 }}
      wrap
    >
      <Text color="textSecondary" variant="caption">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Row>
  );
}
