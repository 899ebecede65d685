import type { ViewProps } from 'react-native';

import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/assets/theme';
import { useColors } from '@/hooks/theme/useColors';

import { Touchable } from './Touchable';

interface Props extends ViewProps {
  onPress?(): void;
}

export function Card({ onPress, style, ...props }: Props) {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, gap: spacing.gap, padding: spacing.card },
});
