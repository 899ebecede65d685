import type { ReactNode } from 'react';

import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radii, sizes, spacing } from '@/assets/theme';
import { Text } from '@/components/atoms';
import { useColors } from '@/hooks/theme/useColors';

interface Props {
  title: string;
  /** Called for the backdrop and for Android's back button. */
  onDismiss(): void;
  children: ReactNode;
}

/**
 * A dialog at the bottom of the screen, within a thumb's reach; it shows while it is mounted.
 * `children` render in a portal, outside the navigator, so they cannot call navigation hooks.
 */
export function Sheet({ title, onDismiss, children }: Props) {
  const colors = useColors();
  // KeyboardAvoidingView ignores a keyboard that is already open, which would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" style={styles.keyboardArea}>
        <Modal
          contentContainerStyle={[
            styles.sheet,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Close dialog"
          style={styles.position}
          visible
        >
          <ScrollView
            aria-label={title}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            role="dialog"
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Modal>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  keyboardArea: { flex: 1 },
  position: { alignItems: 'center', justifyContent: 'flex-end', padding: spacing.gap },
  sheet: {
    borderRadius: radii.card + spacing.small,
    borderWidth: 1,
    maxHeight: '100%',
    maxWidth: sizes.maxContentWidth,
    width: '100%',
  },
  content: { gap: spacing.gap, padding: spacing.gutter },
});
