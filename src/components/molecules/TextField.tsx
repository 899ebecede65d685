import type { ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';

import { use, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getMaxFontScale, radii, sizes, spacing, typography } from '@/assets/theme';
import { Column, FieldError, Row, Text } from '@/components/atoms';
import { MAX_LINE_LENGTH, MAX_PARAGRAPH_LENGTH } from '@/domain/fields';
import { useColors } from '@/hooks/theme/useColors';

import { FocusedFieldContext } from './FormScrollView';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  multiline,
  onBlur,
  onFocus,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const isDark = useTheme().dark;
  const setFocusedField = use(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <Text aria-hidden color="textSecondary" variant="caption">
          {label}
        </Text>
      )}
      <Row
        gap={spacing.small}
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : restingBorderColor,
          },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={getMaxFontScale(typography.body.fontSize)}
          maxLength={multiline ? MAX_PARAGRAPH_LENGTH : MAX_LINE_LENGTH}
          multiline={multiline}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(event.currentTarget);
            onFocus?.(event);
          }}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            multiline && styles.multiline,
            !trailing && styles.lastChild,
            { color: colors.textPrimary },
          ]}
          {...props}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.input, borderWidth: 1, paddingLeft: spacing.card },
  input: {
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.touchTarget + spacing.tight,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.gap,
  },
  lastChild: { paddingRight: spacing.card },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
