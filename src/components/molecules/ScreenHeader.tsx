import type { ReactNode } from 'react';

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/assets/theme';
import { Column, IconButton, Row, Text } from '@/components/atoms';

/** An icon button's padding, by which the header outdents it to line its glyph up with the gutter. */
const ICON_BUTTON_PADDING = 13;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  leading?: ReactNode;
  /** A pill at the trailing edge. */
  status?: ReactNode;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading,
  status,
  actions,
}: ScreenHeaderProps) {
  return (
    <Row gap={spacing.small} style={styles.header}>
      {onBack && (
        <Row style={styles.back}>
          <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
        </Row>
      )}
      {leading}
      <Row fill gap={spacing.tight} wrap>
        <Column gap={0} style={styles.titles}>
          <Text
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            numberOfLines={2}
            role="heading"
            variant="title"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              numberOfLines={2}
              variant="caption"
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {status}
      </Row>
      {actions ? (
        <Row gap={0} style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  back: { marginLeft: -ICON_BUTTON_PADDING, marginRight: -spacing.small },
  titles: { flexBasis: 140, flexGrow: 1, flexShrink: 1 },
  actions: { marginRight: -ICON_BUTTON_PADDING },
});
