import type { ComponentProps } from 'react';

import { StyleSheet } from 'react-native';

import { Pill, Touchable } from '@/components/atoms';

interface Props extends ComponentProps<typeof Pill> {
  accessibilityLabel?: string;
  onPress(): void;
}

/** A pill inside a full-size touch target. */
export function PillButton({ accessibilityLabel, onPress, ...pillProps }: Props) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Pill {...pillProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, justifyContent: 'center' },
});
