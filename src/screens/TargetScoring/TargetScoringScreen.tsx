import type { ScreenProps } from '@/navigation/routes';

import { getSheet } from '@/domain/sheets';
import { findScoringTask } from '@/hooks/scoring/scoringTask';
import { useAppSelector } from '@/hooks/store';
import { selectDraft } from '@/store';

import { CaptureStep } from './CaptureStep';
import { PhotoStep } from './PhotoStep';

export function TargetScoringScreen({ route: { params } }: ScreenProps<'TargetScoring'>) {
  const draft = useAppSelector((state) => selectDraft(state, params.sessionId));
  if (!draft) return null;
  const sheet = getSheet(draft.content.course, params);
  const task = findScoringTask(draft, sheet);

  return task ? (
    <PhotoStep key={`${task.photo.rawHash} ${task.photo.capturedAt}`} task={task} />
  ) : (
    <CaptureStep session={draft.content} sheet={sheet} />
  );
}
