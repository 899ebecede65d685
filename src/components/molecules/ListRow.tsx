import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Column, Icon, Row, Text, Touchable } from '@/components/atoms';

/** The width that the text needs beside `trailing`, at the default text size. */
const MIN_TEXT_WIDTHS = { shortTitle: 108, longTitle: 300 };
const MAX_SHORT_TITLE_LENGTH = 36;

interface Props extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'onLongPress'
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A pressable row shows a chevron by default. It wraps under the text when the row is too narrow. */
  trailing?: ReactNode;
  /** A short figure at the trailing edge, in place of the chevron. It never wraps. */
  figure?: number;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  figure,
  onPress,
  ...pressableProps
}: Props) {
  const { fontScale } = useWindowDimensions();
  const minTextWidth =
    MIN_TEXT_WIDTHS[title.length > MAX_SHORT_TITLE_LENGTH ? 'longTitle' : 'shortTitle'];
  const isChoice = pressableProps['aria-checked'] !== undefined;
  const hasChevron = onPress !== undefined && !trailing && figure === undefined && !isChoice;
  const content = (
    <>
      {leading}
      <Row fill gap={spacing.small} wrap>
        <Column gap={0} style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text color="textSecondary" variant="caption">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {figure !== undefined && <Text variant="title">{figure}</Text>}
      {hasChevron && <Icon color="textSecondary" icon={ChevronRight} size={20} />}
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
