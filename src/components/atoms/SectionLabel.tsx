import type { Colors } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';

import { Text } from './Text';

interface Props {
  children: string;
  color?: keyof Colors;
}

export function SectionLabel({ children, color = 'textSecondary' }: Props) {
  return (
    <Text color={color} role="heading" style={styles.label} variant="label">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0.4, marginTop: spacing.small, textTransform: 'uppercase' },
});
