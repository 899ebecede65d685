import type { Confirmation } from './useFeedback';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from './useFeedback';

/**
 * Asks before the header's arrow, Android's back button or an iOS swipe discards unsaved input.
 * Leaving then waits for `onDiscard`, which must not reject.
 * Call the returned function after a successful save, to leave without the question.
 */
export function useLeaveConfirmation(
  hasUnsavedInput: boolean,
  confirmation: Confirmation,
  onDiscard?: () => Promise<void>,
): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      if (!(await requestConfirmation(confirmation))) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
