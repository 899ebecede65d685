import type { CapturedPhoto } from '@/domain/pendingPhoto';
import type { PhotoResult } from '@/platform/services';

import { useCallback } from 'react';

import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/platform/ServicesContext';
import { getErrorMessage, importEvidence } from '@/store';

export const PHOTO_NOT_STORED_MESSAGE =
  'The photo could not be stored. Free some space on this phone and take it again.';

export type CaptureFailure =
  { status: 'denied' } | { status: 'unavailable' } | { status: 'rejected'; message: string };

export type CaptureOutcome =
  { status: 'captured'; photo: CapturedPhoto } | { status: 'cancelled' } | CaptureFailure;

export function isCaptureFailure(outcome: CaptureOutcome): outcome is CaptureFailure {
  return outcome.status !== 'captured' && outcome.status !== 'cancelled';
}

/**
 * Returns a function that asks for the permission, opens the camera, and stores and hashes the
 * photo. It never rejects. The caller saves `photo.rawHash` in a draft or dispatches `releaseEvidence`.
 */
export function usePhotoCapture(): () => Promise<CaptureOutcome> {
  const { camera } = useServices();
  const dispatch = useAppDispatch();

  return useCallback(async () => {
    let result: PhotoResult;
    try {
      if (!(await camera.requestPermission())) return { status: 'denied' };
      result = await camera.takePhoto();
    } catch (error) {
      console.warn('The camera failed.', error);
      return { status: 'unavailable' };
    }
    if (result.status !== 'captured') return result;

    const { temporaryUri, width, height } = result;
    const capturedAt = new Date().toISOString();
    try {
      const rawHash = await dispatch(importEvidence(temporaryUri));
      return { status: 'captured', photo: { rawHash, width, height, capturedAt } };
    } catch (error) {
      return { status: 'rejected', message: getErrorMessage(error, PHOTO_NOT_STORED_MESSAGE) };
    }
  }, [camera, dispatch]);
}
