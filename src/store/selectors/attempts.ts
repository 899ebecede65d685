import { createSelector } from '@reduxjs/toolkit';

import { numberAttempts } from '@/domain/attempts';

import { selectRecordSummaries } from './sessions';

export const selectAttemptNumbers = createSelector(selectRecordSummaries, (summaries) =>
  numberAttempts([...summaries].reverse()),
);
