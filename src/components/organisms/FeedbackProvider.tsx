import type { ReactNode } from 'react';
import type { Tone } from '@/assets/theme';
import type { Confirmation, Feedback } from '@/hooks/feedback/useFeedback';

import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/assets/theme';
import { Button, Column, FadeIn, Text } from '@/components/atoms';
import { Notice, Sheet } from '@/components/molecules';
import { FeedbackContext } from '@/hooks/feedback/useFeedback';

const TOAST_DURATION_MS = 4500;

interface Toast {
  message: string;
  tone: Tone;
}

interface OpenConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

/** Provides `useFeedback`, and hosts the portals of every `Sheet` so that they can use it too. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [confirmations, setConfirmations] = useState<OpenConfirmation[]>([]);
  const [confirmation] = confirmations;

  const feedback = useMemo<Feedback>(
    () => ({
      requestConfirmation: (request) =>
        new Promise((resolve) => setConfirmations((queue) => [...queue, { ...request, resolve }])),
      showToast: (message, tone = 'neutral') => setToast({ message, tone }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answerConfirmation(isConfirmed: boolean): void {
    setConfirmations((queue) => queue.filter((queued) => queued !== confirmation));
    confirmation?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>
        {children}
        {confirmation && (
          <Sheet
            key={confirmation.title}
            onDismiss={() => answerConfirmation(false)}
            title={confirmation.title}
          >
            <Text color="textSecondary">{confirmation.message}</Text>
            <Column gap={spacing.small} style={styles.answers}>
              <Button
                label={confirmation.confirmLabel}
                onPress={() => answerConfirmation(true)}
                variant={confirmation.isDestructive ? 'destructive' : 'primary'}
              />
              <Button
                label={confirmation.cancelLabel ?? 'Cancel'}
                onPress={() => answerConfirmation(false)}
                variant="secondary"
              />
            </Column>
          </Sheet>
        )}
      </Portal.Host>
      {toast && (
        <FadeIn style={[styles.toast, { top: insets.top + spacing.small }]}>
          <Notice title={toast.message} tone={toast.tone} />
        </FadeIn>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  answers: { marginTop: spacing.small },
  toast: {
    alignSelf: 'center',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gap,
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
  },
});
