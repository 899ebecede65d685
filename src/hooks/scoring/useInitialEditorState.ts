import type { Detection } from '@/domain/detection';
import type { EditorState } from '@/domain/editorState';
import type { ScoringTask } from './scoringTask';

import { useEffect, useEffectEvent, useState } from 'react';

import { applyTimeout } from '@/data/timeout';
import { parseCaliberInches } from '@/domain/caliber';
import { createEditorState, restoreEditorState } from '@/domain/editorConversion';
import { matchSameSheet } from '@/domain/sameSheet';
import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/platform/ServicesContext';
import { getEvidencePath, loadEvidenceUri } from '@/store';

const DETECTION_TIMEOUT_MS = 15_000;

interface InitialEditorState {
  /** Null while the detector runs. */
  initialState: EditorState | null;
  skipDetection(): void;
}

/** Restores the saved work on the task's photo, or else runs the detector on it. */
export function useInitialEditorState(task: ScoringTask): InitialEditorState {
  const { draft, sheet, photo, editedTarget, storedState, matchContext } = task;
  const { targetType } = draft.content.course;
  const { detector } = useServices();
  const dispatch = useAppDispatch();

  // Matching runs on resumed work too: another stage may have been scored since.
  function matchState(state: EditorState): EditorState {
    return state.ringStatus === 'confirmed' ? matchSameSheet(state, matchContext) : state;
  }

  const [initialState, setInitialState] = useState(() => {
    const state = storedState ?? (editedTarget && restoreEditorState(editedTarget, sheet.stage));
    return state ? matchState(state) : null;
  });

  function applyDetection(detection: Detection | null): void {
    const state = matchState(createEditorState(detection, targetType, sheet.stage, photo));
    setInitialState((current) => current ?? state);
  }

  async function detectRings(): Promise<Detection | null> {
    // Downloads the photo when it comes from a record that the server holds.
    await dispatch(loadEvidenceUri(photo.rawHash));
    return detector.detectRings(dispatch(getEvidencePath(photo.rawHash)), {
      targetType,
      ringCount: sheet.stage.ringValues.length,
      caliberInches: parseCaliberInches(draft.content.firearm.caliber),
      maxHitCount: sheet.maxHitCount,
    });
  }

  const runDetection = useEffectEvent(async () => {
    try {
      applyDetection(await applyTimeout(detectRings(), DETECTION_TIMEOUT_MS));
    } catch (error) {
      console.warn('Ring detection failed.', error);
      applyDetection(null);
    }
  });

  const isDetecting = initialState === null;
  useEffect(() => {
    if (isDetecting) void runDetection();
  }, [isDetecting]);

  return { initialState, skipDetection: () => applyDetection(null) };
}
