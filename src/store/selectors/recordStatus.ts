import type { RootState } from '../rootReducer';

import { createSelector } from '@reduxjs/toolkit';

import { numberAttempts } from '@/domain/attempts';

import { selectGuards } from './catalog';
import { selectRecordSummaries, selectRecordSummary } from './sessions';

export const selectAttemptNumbers = createSelector(selectRecordSummaries, (summaries) =>
  numberAttempts([...summaries].reverse()),
);

const selectLocalCorrectionIds = createSelector(
  selectRecordSummaries,
  (summaries) => new Map(summaries.map(({ id, correctedSessionId }) => [correctedSessionId, id])),
);

/** Returns the id of the record that corrects this one, also before the server has it. */
export function selectCorrectionId(state: RootState, id: string): string | null {
  return (
    selectRecordSummary(state, id)?.correctedBySessionId ??
    selectLocalCorrectionIds(state).get(id) ??
    null
  );
}

/**
 * Returns the due date that the record certifies, which an admin may have adjusted. Null for a
 * fail and for a voided or corrected record.
 */
export function selectRecordRequalDue(state: RootState, id: string): string | null {
  const summary = selectRecordSummary(state, id);
  if (!summary || summary.voiding || selectCorrectionId(state, id)) return null;
  const guard = selectGuards(state).find((candidate) => candidate.id === summary.guardId);
  const certification = guard?.certifications.find(({ sessionId }) => sessionId === id);
  return (certification ?? summary.details?.certification)?.requalDue ?? null;
}
