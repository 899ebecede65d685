import type { Draft } from '@/domain/draft';
import type { SheetReference } from '@/domain/sheets';
import type { Navigation, RouteParams } from './routes';

import { getNextStep } from '@/domain/sessionProgress';

/** A session on a firing line runs with the whole line. */
export function getRunnerParams({ content, lineId }: Draft): RouteParams['StageRunner'] {
  return lineId === null ? { sessionId: content.id } : { lineId };
}

/** Opens the screen at which work continues. `drafts` is one draft, or all open drafts of a line. */
export function resumeSession(navigation: Pick<Navigation, 'navigate'>, drafts: Draft[]): void {
  const [draft] = drafts;
  if (!draft) return;
  const sessionId = draft.content.id;
  const isCorrection = draft.content.correctedSessionId !== null;
  if (!isCorrection && drafts.some((member) => getNextStep(member) === 'photo')) {
    navigation.navigate('StageRunner', getRunnerParams(draft));
  } else if (draft.lineId === null) {
    navigation.navigate('Review', { sessionId });
  } else {
    navigation.navigate('LineSummary', { lanes: draft.lineLanes });
  }
  const unlogged = drafts.find((member) => member.unloggedInterruption)?.unloggedInterruption;
  if (unlogged) {
    const { sessionIds, stageOrder, stringNumber } = unlogged;
    navigation.navigate('InterruptionLog', { sessionIds, stageOrder, stringNumber });
  }
}

/** Opens scoring for `sheet`, which starts with the camera when the sheet has no usable photo. */
export function openSheet(
  navigation: Pick<Navigation, 'navigate'>,
  sessionId: string,
  { stageOrder, sheetIndex }: SheetReference,
): void {
  navigation.navigate('TargetScoring', { sessionId, stageOrder, sheetIndex });
}
