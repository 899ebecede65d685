import type { CachedCatalog } from '@/data/catalogCache';
import type { Draft } from '@/domain/draft';
import type { RecordSummary } from '@/domain/recordSummary';
import type { Profile } from '@/domain/roster';
import type { PersistedState } from '../persistence';

import { createAction } from '@reduxjs/toolkit';

// Actions that more than one slice handles.

export const stateRestored = createAction<PersistedState>('startup/stateRestored');

/** Carries what Home needs: the open sessions and the newest records. */
export const accountOpened = createAction<{
  profile: Profile;
  drafts: Draft[];
  damagedIds: string[];
  summaries: RecordSummary[];
  catalog: CachedCatalog | null;
}>('account/opened');

export const signedOut = createAction('account/signedOut');

export const allRecordsLoaded = createAction<{
  summaries: RecordSummary[];
  damagedIds: string[];
  hasDeletionRequest: boolean;
}>('records/allLoaded');

export const recordsSaved = createAction<RecordSummary[]>('records/saved');

/** Carries the ids of records, or of drafts. */
export const sessionsRemoved = createAction<string[]>('sessions/removed');

export const deletionRequestSent = createAction<string>('account/deletionRequestSent');
