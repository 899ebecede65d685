import type { TextProps as NativeTextProps } from 'react-native';
import type { Colors, TextVariant } from '@/assets/theme';

import { Text as NativeText, StyleSheet } from 'react-native';

import { getMaxFontScale, typography } from '@/assets/theme';
import { useColors } from '@/hooks/theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
