import type { StorageIndex } from '@/data/sessionStorage';
import type { Profile } from '@/domain/roster';
import type { Account, AppThunk } from '../thunkContext';

import { readAllSummaries, readNewestSummaries, readOpenDrafts } from '@/data/storedSessions';
import { applyTimeout } from '@/data/timeout';

import { readPersistedState } from '../persistence';
import { RECENT_RECORD_COUNT } from '../selectors/sessions';
import { accountOpened, allRecordsLoaded, stateRestored } from '../slices/actions';
import { connectivityChanged } from '../slices/connection';
import { startupStatusChanged } from '../slices/startup';
import { removeExpiredRecords, removeOrphanedFiles } from './cleanup';
import { createAccount } from './createAccount';
import { resumeSync } from './sync';

const READ_TIMEOUT_MS = 10_000;

function limitReadTime<Value>(read: Promise<Value>): Promise<Value> {
  return applyTimeout(read, READ_TIMEOUT_MS);
}

/** Reads only the newest summaries, so the time to reach Home does not grow with the records. */
async function loadHome(account: Account, profile: Profile): Promise<StorageIndex> {
  const { sessions, catalogCache } = account;
  const index = await limitReadTime(sessions.readIndex());
  const [{ drafts, damagedIds }, summaries, catalog] = await limitReadTime(
    Promise.all([
      readOpenDrafts(sessions, index),
      readNewestSummaries(sessions, index, RECENT_RECORD_COUNT),
      catalogCache.readCatalog(),
    ]),
  );
  account.dispatch(accountOpened({ profile, drafts, damagedIds, summaries, catalog }));
  return index;
}

async function loadAllRecords(account: Account, index: StorageIndex): Promise<void> {
  const { sessions } = account;
  const { hasDeletionRequest, draftIds, recordIds } = index;
  const { summaries, rebuiltSummaries, damagedIds } = await limitReadTime(
    readAllSummaries(sessions, index),
  );
  account.dispatch(allRecordsLoaded({ summaries, damagedIds, hasDeletionRequest }));

  // Every read has succeeded, so writing is safe. The next start repeats whatever fails here.
  await Promise.allSettled([
    ...rebuiltSummaries.map((summary) => sessions.writeSummary(summary)),
    ...draftIds
      .filter((id) => recordIds.includes(id) && !damagedIds.includes(id))
      .map((id) => sessions.removeDraft(id)),
  ]);
}

async function cleanUpStorage(account: Account): Promise<void> {
  // Listing thousands of files is slow, so it happens before the lock is taken.
  const files = await account.evidence.listFiles();
  await account.runExclusive(async () => {
    await removeExpiredRecords(account);
    await removeOrphanedFiles(account, files);
  });
}

/**
 * Loads the instructor's data. Home can show before this resolves; its changes wait for the lock,
 * so none of them sees a partial list of records. A failed read shows the recovery screen.
 */
export function openAccount(
  profile: Profile,
  accessToken: string | null,
): AppThunk<Promise<Account>> {
  return async (dispatch, _getState, context) => {
    const { account: previousAccount } = context;
    await previousAccount?.runExclusive(() => Promise.resolve(previousAccount.close()));
    const account = dispatch(createAccount(profile.user.id, accessToken));
    context.account = account;
    await account.runExclusive(async () => {
      try {
        await loadAllRecords(account, await loadHome(account, profile));
      } catch (error) {
        account.close();
        context.account = null;
        dispatch(startupStatusChanged('failed'));
        throw error;
      }
    });
    void Promise.allSettled([cleanUpStorage(account)]);
    return account;
  };
}

/** Never rejects: the outcome is in `selectStartupStatus`. Dispatch it again after a failure. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { services, startPersisting }) => {
    dispatch(startupStatusChanged('loading'));
    try {
      const [persistedState, isConnected] = await limitReadTime(
        Promise.all([readPersistedState(services.storage), services.network.isConnected()]),
      );
      dispatch(stateRestored(persistedState));
      dispatch(connectivityChanged(isConnected));
      const { profile } = persistedState.account;
      if (profile) {
        resumeSync(await dispatch(openAccount(profile, null)));
      } else {
        // The iOS keychain outlives an uninstall.
        await Promise.allSettled([services.credentials.removeRefreshToken()]);
      }
      startPersisting();
      dispatch(startupStatusChanged('ready'));
    } catch {
      dispatch(startupStatusChanged('failed'));
    }
  };
}
