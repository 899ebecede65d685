import type { ReactNode } from 'react';

import { Children, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Row } from '@/components/atoms';

/** Buttons side by side; they stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row align="stretch" gap={spacing.small} wrap>
      {Children.toArray(children)
        .filter((child) => isValidElement(child))
        .map((child) => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
