import type { Account, AppThunk } from '../thunkContext';

import { getErrorMessage } from '@/data/errors';
import { downloadCatalog } from '@/data/services/catalog';
import { fetchProfile } from '@/data/services/me';
import { fetchServerRecords, mergeServerRecords } from '@/sync/serverRecords';

import {
  RECENT_RECORD_COUNT,
  selectRecordSummaries,
  selectSyncedRecords,
} from '../selectors/sessions';
import { profileUpdated, syncCompleted } from '../slices/account';
import { catalogDownloaded, refreshEnded, refreshStarted } from '../slices/catalog';
import { connectivityChanged } from '../slices/connection';
import { waitsCancelled } from '../slices/queue';
import { withAccount } from '../thunkContext';
import { removeExpiredRecords, removeRecords } from './cleanup';
import { saveSummaries } from './records';

async function updateCatalog(account: Account): Promise<void> {
  const { cached } = account.getState().catalog;
  const [{ catalog, isChanged }, profile] = await Promise.all([
    downloadCatalog(account.sendRequest, cached),
    fetchProfile(account.sendRequest),
  ]);
  account.dispatch(catalogDownloaded(catalog));
  account.dispatch(profileUpdated(profile));
  if (isChanged) await account.runExclusive(() => account.catalogCache.writeCatalog(catalog));
}

async function updateRecords(account: Account): Promise<void> {
  const serverRecords = await fetchServerRecords(account.sendRequest, {
    instructorId: account.userId,
    syncedIds: selectSyncedRecords(account.getState()).map((summary) => summary.id),
    recentCount: RECENT_RECORD_COUNT,
  });
  await account.runExclusive(async () => {
    const summaries = selectRecordSummaries(account.getState());
    const { changed, removed } = mergeServerRecords(summaries, serverRecords);
    await saveSummaries(account, changed);
    await removeRecords(account, removed);
    await removeExpiredRecords(account);
  });
}

/** Never rejects: the outcome is in `selectRefreshError`. */
export function refreshAccount(account: Account): Promise<void> {
  return account.refreshMutex.runExclusive(async () => {
    account.dispatch(refreshStarted());
    try {
      await updateCatalog(account);
      await updateRecords(account);
      account.dispatch(syncCompleted(new Date().toISOString()));
      account.dispatch(refreshEnded(null));
      // An answer from the server proves a connection, even when the reconnect event was lost.
      if (!account.getState().connection.isOnline) {
        account.dispatch(connectivityChanged(true));
        account.dispatch(waitsCancelled());
      }
    } catch (error) {
      account.dispatch(refreshEnded(getErrorMessage(error, 'The update could not be saved.')));
    }
    account.scheduler.requestRun();
  });
}

/** Downloads the roster, licenses and courses, and the voids, corrections and erasures of records. */
export function refreshCatalog(): AppThunk {
  return withAccount(refreshAccount);
}
