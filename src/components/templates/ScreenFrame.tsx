import type { ReactNode } from 'react';

import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/assets/theme';
import { Column, FadeIn } from '@/components/atoms';
import { FormScrollView } from '@/components/molecules';
import { useColors } from '@/hooks/theme/useColors';
import { useRefreshControl } from '@/hooks/ui/useRefreshControl';

export interface ScreenFrameProps {
  header?: ReactNode;
  children: ReactNode;
  /** Pinned at the bottom, above the keyboard: the primary action comes last. */
  footer?: ReactNode;
  /** `scroll` and `fixed` have the gutter and gaps; `bleed` has neither and does not scroll. */
  layout?: 'scroll' | 'fixed' | 'bleed';
  /** Enables pull to refresh in the `scroll` layout. */
  onRefresh?(): Promise<unknown>;
}

/** The safe area, keyboard avoidance and width limit of every screen. It needs no navigator. */
export function ScreenFrame({
  header,
  children,
  footer,
  layout = 'scroll',
  onRefresh,
}: ScreenFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const safeAreaStyle = {
    backgroundColor: colors.background,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: Math.max(insets.top, spacing.gap),
  };

  return (
    <View style={[styles.fill, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <FadeIn style={styles.fill}>
          {layout === 'scroll' ? (
            <FormScrollView
              contentContainerStyle={[styles.content, styles.scrollContent]}
              refreshControl={refreshControl}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.fill, layout === 'fixed' && styles.content]}>{children}</View>
          )}
        </FadeIn>
        {footer ? (
          <Column gap={spacing.small} style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', flex: 1, maxWidth: sizes.maxContentWidth, width: '100%' },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.tight },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.card },
  footer: {
    paddingBottom: spacing.card,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
});
