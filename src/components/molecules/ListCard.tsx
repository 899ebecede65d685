import type { ReactNode } from 'react';

import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/atoms';

/** A card of rows with dividers between them. For a list of unbounded length, use `GroupedList`. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter((child) => isValidElement(child))
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
