import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { useColors } from '@/hooks/theme/useColors';

import { Row } from './Layout';

interface Props {
  filledCount: number;
  totalCount: number;
}

/** Decorative: the text beside it gives the same numbers. */
export function ProgressSegments({ filledCount, totalCount }: Props) {
  const colors = useColors();
  return (
    <Row aria-hidden gap={spacing.tight}>
      {Array.from({ length: totalCount }, (_segment, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? colors.primary : colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { borderRadius: 3, flex: 1, height: 6 },
});
