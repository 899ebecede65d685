import type { Verification } from '@/domain/verification';
import type { AppThunk } from '@/store';

import { useState } from 'react';

import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppDispatch } from '@/hooks/store';
import { exportRecordPdf, getErrorMessage, verifyStoredRecord } from '@/store';

interface RecordActions {
  /** The latest result; null until the record is verified or exported. */
  verification: Verification | null;
  verifyRecord(): Promise<void>;
  exportPdf(): Promise<void>;
}

export function useRecordActions(recordId: string): RecordActions {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const [verification, setVerification] = useState<Verification | null>(null);

  async function runAction(
    thunk: AppThunk<Promise<Verification>>,
    failureMessage: string,
  ): Promise<Verification | null> {
    try {
      const result = await dispatch(thunk);
      setVerification(result);
      return result;
    } catch (error) {
      showToast(getErrorMessage(error, failureMessage), 'error');
      return null;
    }
  }

  return {
    verification,
    async verifyRecord() {
      const result = await runAction(
        verifyStoredRecord(recordId),
        'The record could not be read. Try again.',
      );
      // The seal card may be scrolled out of view.
      if (result?.status === 'intact') showToast('The record matches its seal.', 'success');
      if (result?.status === 'modified') showToast('The record does not match its seal.', 'error');
    },
    async exportPdf() {
      await runAction(exportRecordPdf(recordId), 'The PDF could not be made. Try again.');
    },
  };
}
