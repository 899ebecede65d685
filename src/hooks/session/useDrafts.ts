import type { Draft } from '@/domain/draft';

import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/store';
import { selectDraft } from '@/store';

/** Returns the drafts of those `sessionIds` that are still open, in the same order. */
export function useDrafts(sessionIds: string[]): Draft[] {
  return useAppSelector(
    (state) => sessionIds.flatMap((sessionId) => selectDraft(state, sessionId) ?? []),
    shallowEqual,
  );
}
