import type { ReactNode } from 'react';
import type { ToastProps } from '@/components/molecules';
import type { Confirmation, Feedback } from '@/hooks/feedback/useFeedback';

import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Portal } from 'react-native-paper';

import { Text } from '@/components/atoms';
import { Sheet, SheetActions, Toast } from '@/components/molecules';
import { FeedbackContext } from '@/hooks/feedback/useFeedback';

const TOAST_DURATION_MS = 4500;

interface OpenConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

/** Provides `useFeedback`, and hosts the portals of every `Sheet` so that they can use it too. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastProps | null>(null);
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
            <SheetActions
              cancelLabel={confirmation.cancelLabel}
              confirmLabel={confirmation.confirmLabel}
              isDestructive={confirmation.isDestructive}
              onCancel={() => answerConfirmation(false)}
              onConfirm={() => answerConfirmation(true)}
            />
          </Sheet>
        )}
      </Portal.Host>
      {toast && <Toast {...toast} />}
    </FeedbackContext>
  );
}
