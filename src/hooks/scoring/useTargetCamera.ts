import type { SheetReference } from '@/domain/sheets';
import type { CaptureFailure, CaptureOutcome } from '@/hooks/capture/usePhotoCapture';

import { useRef, useState } from 'react';

import { isCaptureFailure } from '@/hooks/capture/usePhotoCapture';
import { useSheetCapture } from '@/hooks/capture/useSheetCapture';

interface TargetCamera {
  failure: CaptureFailure | null;
  /** A call while the camera is open joins the open one. */
  openCamera(replacementReason?: string): Promise<CaptureOutcome>;
  /** Opens the camera again with the last `replacementReason`. */
  retryCapture(): Promise<CaptureOutcome>;
  dismissFailure(): void;
}

export function useTargetCamera(sessionId: string, sheet: SheetReference): TargetCamera {
  const captureSheet = useSheetCapture();
  const [failure, setFailure] = useState<CaptureFailure | null>(null);
  const lastReason = useRef<string>(undefined);
  const openCapture = useRef<Promise<CaptureOutcome>>(null);

  async function openCamera(replacementReason?: string): Promise<CaptureOutcome> {
    lastReason.current = replacementReason;
    setFailure(null);
    openCapture.current ??= captureSheet(sessionId, sheet, replacementReason);
    const outcome = await openCapture.current;
    openCapture.current = null;
    if (isCaptureFailure(outcome)) setFailure(outcome);
    return outcome;
  }

  return {
    failure,
    openCamera,
    retryCapture: () => openCamera(lastReason.current),
    dismissFailure: () => setFailure(null),
  };
}
