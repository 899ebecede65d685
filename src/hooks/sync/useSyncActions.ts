import type { RecordSummary } from '@/domain/recordSummary';

import { formatDate, formatPercent, RESULT_LABELS } from '@/domain/formatting';
import {
  removeDamagedSession,
  removeRefusedRecord,
  retryUploads,
  selectCorrectionId,
  selectIsOnline,
} from '@/store';

import { useFeedback } from '../feedback/useFeedback';
import { useAppStore } from '../store';

function describeRecordLoss(summary: RecordSummary, hasCorrection: boolean): string {
  const { guardName, result, percent, qualifiedOn } = summary;
  const outcome = `${RESULT_LABELS[result]}, ${formatPercent(percent)}, ${formatDate(qualifiedOn)}`;
  const loss = `The record of ${guardName} (${outcome}) is deleted from this phone, with its photos and signatures. Your company does not have it, and this cannot be undone.`;
  return hasCorrection ? `${loss} Its correction cannot upload without it.` : loss;
}

export function useSyncActions() {
  const store = useAppStore();
  const { requestConfirmation, showToast } = useFeedback();

  function confirmRemoval(title: string, message: string): Promise<boolean> {
    return requestConfirmation({ title, message, confirmLabel: 'Remove', isDestructive: true });
  }

  async function retryEntries(ids: string[]): Promise<void> {
    await store.dispatch(retryUploads(ids));
    if (!selectIsOnline(store.getState())) {
      showToast('Still offline. Uploads start when the phone reconnects.');
    }
  }

  async function removeRecord(summary: RecordSummary): Promise<void> {
    const hasCorrection = selectCorrectionId(store.getState(), summary.id) !== null;
    if (await confirmRemoval('Remove this record?', describeRecordLoss(summary, hasCorrection))) {
      await store.dispatch(removeRefusedRecord(summary.id));
    }
  }

  async function removeDamaged(id: string): Promise<void> {
    const message =
      'The session and its photos are deleted from this phone. There is no other copy.';
    if (await confirmRemoval('Remove the damaged session?', message)) {
      await store.dispatch(removeDamagedSession(id));
    }
  }

  return { retryEntries, removeRecord, removeDamaged };
}
