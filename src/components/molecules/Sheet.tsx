import type { ReactNode } from 'react';

import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radii, sizes, spacing } from '@/assets/theme';
import { Text } from '@/components/atoms';
import { useColors } from '@/hooks/theme/useColors';

import { FormScrollView } from './FormScrollView';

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
          <FormScrollView aria-label={title} contentContainerStyle={styles.content} role="dialog">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </FormScrollView>
        </Modal>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  keyboardArea: { flex: 1 },
  position: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'center',
    padding: spacing.gap,
    // Leaves enough backdrop to tap above a tall sheet.
    paddingTop: sizes.touchTarget,
  },
  sheet: {
    borderRadius: radii.card + spacing.small,
    borderWidth: 1,
    maxHeight: '100%',
    // On iOS, Paper applies these two to the sheet's background layer, but not `maxWidth`.
    flexShrink: 1,
    width: sizes.maxContentWidth,
  },
  content: { gap: spacing.gap, padding: spacing.gutter },
});
