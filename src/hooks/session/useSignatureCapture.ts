import type { View } from 'react-native';
import type { Draft } from '@/domain/draft';
import type { Signer } from '@/domain/record';

import { PAD_SIZE } from '@/domain/signatureStrokes';
import { addSignature } from '@/domain/signing';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/platform/ServicesContext';
import { getErrorMessage, importEvidence, releaseEvidence } from '@/store';

import { SAVE_ERROR_MESSAGE, useDraftEditor } from './useDraftEditor';

const PIXELS_PER_PAD_UNIT = 1.5;

/** Returns a function that renders `paper` to a PNG and saves it, and resolves to whether it did. */
export function useSignatureCapture(
  draft: Draft,
  signer: Signer,
): (paper: View) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { crypto, imaging } = useServices();
  const { saveEach } = useDraftEditor();
  const { showToast } = useFeedback();

  return async function saveSignature(paper) {
    let pngHash: string;
    try {
      const temporaryUri = await imaging.captureView(paper, {
        format: 'png',
        widthPx: PAD_SIZE.width * PIXELS_PER_PAD_UNIT,
        heightPx: PAD_SIZE.height * PIXELS_PER_PAD_UNIT,
      });
      pngHash = await dispatch(importEvidence(temporaryUri));
    } catch (error) {
      showToast(getErrorMessage(error, SAVE_ERROR_MESSAGE), 'error');
      return false;
    }
    const signature = {
      id: crypto.createUuid(),
      signer,
      pngHash,
      signedAt: new Date().toISOString(),
    };
    const isSaved = await saveEach([draft], (latest) => addSignature(latest, signature));
    if (!isSaved) await dispatch(releaseEvidence(pngHash));
    return isSaved;
  };
}
