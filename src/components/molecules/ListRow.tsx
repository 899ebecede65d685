import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Column, Icon, Row, Text, Touchable } from '@/components/atoms';

const MIN_TEXT_WIDTH = 108;
/** A longer title takes the row's whole width, and `trailing` goes under it. */
const MAX_INLINE_TITLE_LENGTH = 36;

interface Props extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'onLongPress'
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A pressable row shows a chevron by default. It wraps under the text when the row is too narrow. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, subtitle, leading, trailing, onPress, ...pressableProps }: Props) {
  const { fontScale } = useWindowDimensions();
  const textBasis = title.length > MAX_INLINE_TITLE_LENGTH ? '100%' : MIN_TEXT_WIDTH * fontScale;
  const isChoice = pressableProps['aria-checked'] !== undefined;
  const content = (
    <>
      {leading}
      <Row fill gap={spacing.small} wrap>
        <Column gap={0} style={[styles.text, { flexBasis: textBasis }]}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text color="textSecondary" variant="caption">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {onPress && !trailing && !isChoice && (
        <Icon color="textSecondary" icon={ChevronRight} size={20} />
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...pressableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
