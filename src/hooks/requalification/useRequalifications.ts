import type { Requalification } from '@/domain/requalification';
import type { RootState } from '@/store';

import { createSelector } from '@reduxjs/toolkit';

import { listRequalifications } from '@/domain/requalification';
import { useAppSelector } from '@/hooks/store';
import { selectGuards, selectLicenses, selectUnreflectedRecords } from '@/store';

const selectRequalifications = createSelector(
  selectGuards,
  selectLicenses,
  selectUnreflectedRecords,
  (_state: RootState, today: string) => today,
  (guards, licenses, localRecords, today) =>
    listRequalifications({ guards, licenses }, localRecords, today),
);

/** Home's count and the Requalification list both read this, so they agree. */
export function useRequalifications(today: string): Requalification[] {
  return useAppSelector((state) => selectRequalifications(state, today));
}
