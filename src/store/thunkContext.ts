import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { CatalogCache } from '@/data/catalogCache';
import type { EvidenceFiles } from '@/data/evidenceFiles';
import type { SendRequest } from '@/data/http';
import type { SessionStorage } from '@/data/sessionStorage';
import type { PlatformServices } from '@/platform/services';
import type { SyncScheduler } from '@/sync/scheduler';
import type { RootState } from './rootReducer';

/**
 * Everything that belongs to the signed-in instructor. Work that outlives a sign-out keeps its
 * closed `Account`, so it cannot reach the next instructor's state, storage or token.
 */
export interface Account {
  userId: string;
  services: PlatformServices;
  sessions: SessionStorage;
  evidence: EvidenceFiles;
  catalogCache: CatalogCache;
  scheduler: SyncScheduler;
  /** Sends with this instructor's token. */
  sendRequest: SendRequest;
  /** One entry for each imported file that no saved draft references yet. */
  unsavedHashes: string[];
  refreshMutex: Mutex;
  getState: () => RootState;
  /** Does nothing once the account is closed. */
  dispatch: (action: UnknownAction) => void;
  /** Serializes changes to storage. Rejects once the account is closed. Not reentrant. */
  runExclusive: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Aborts requests and timers. Call it inside `runExclusive`. */
  close: () => void;
}

export interface ThunkContext {
  services: PlatformServices;
  /** Sends without a token. */
  sendRequest: SendRequest;
  account: Account | null;
  startPersisting: () => void;
  flushPersistedState: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

/** Returns a thunk that runs `task` for the signed-in instructor. */
export function withAccount<Result>(task: (account: Account) => Result): AppThunk<Result> {
  return (_dispatch, _getState, { account }) => {
    if (!account) throw new Error('This thunk requires a signed-in instructor.');
    return task(account);
  };
}
