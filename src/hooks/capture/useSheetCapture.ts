import type { SheetReference } from '@/domain/sheets';
import type { CaptureOutcome } from './usePhotoCapture';

import { useCallback } from 'react';

import { setPendingPhoto } from '@/domain/pendingPhoto';
import { useAppDispatch } from '@/hooks/store';
import { getErrorMessage, releaseEvidence, updateDraft } from '@/store';

import { PHOTO_NOT_STORED_MESSAGE, usePhotoCapture } from './usePhotoCapture';

type CaptureSheet = (
  sessionId: string,
  sheet: SheetReference,
  replacementReason?: string,
) => Promise<CaptureOutcome>;

/** Returns a function that takes a photo and saves it as the sheet's pending photo. It never rejects. */
export function useSheetCapture(): CaptureSheet {
  const capturePhoto = usePhotoCapture();
  const dispatch = useAppDispatch();

  return useCallback(
    async (sessionId, sheet, replacementReason) => {
      const outcome = await capturePhoto();
      if (outcome.status !== 'captured') return outcome;
      try {
        await dispatch(
          updateDraft(sessionId, (draft) =>
            setPendingPhoto(draft, sheet, outcome.photo, replacementReason),
          ),
        );
        return outcome;
      } catch (error) {
        void dispatch(releaseEvidence(outcome.photo.rawHash));
        return { status: 'rejected', message: getErrorMessage(error, PHOTO_NOT_STORED_MESSAGE) };
      }
    },
    [capturePhoto, dispatch],
  );
}
