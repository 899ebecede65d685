import type { Account, AppThunk } from '../thunkContext';

import { Mutex } from 'async-mutex';

import { createAuthorizedSender } from '@/data/authorization';
import { CatalogCache } from '@/data/catalogCache';
import { readRefreshToken } from '@/data/credentials';
import { EvidenceFiles } from '@/data/evidenceFiles';
import { SessionStorage } from '@/data/sessionStorage';
import { SyncScheduler } from '@/sync/scheduler';

import { selectSyncEntries } from '../selectors/sync';
import { refreshRefused } from '../slices/connection';
import { probeServer } from './sync';
import { attemptUpload } from './upload';

export function createAccount(userId: string, accessToken: string | null): AppThunk<Account> {
  return (dispatch, getState, { services, sendRequest }) => {
    const controller = new AbortController();
    const { signal } = controller;
    const storageMutex = new Mutex();
    const account: Account = {
      userId,
      services,
      sessions: new SessionStorage(services.storage, userId),
      evidence: new EvidenceFiles(services, userId),
      catalogCache: new CatalogCache(services.files, userId),
      scheduler: new SyncScheduler({
        signal,
        getEntries: () => selectSyncEntries(getState()),
        canUpload: () => {
          const { isOnline, refusalCode } = getState().connection;
          return isOnline && refusalCode === null;
        },
        attemptUpload: (id) => attemptUpload(account, id),
        probeServer: () => probeServer(account, sendRequest),
      }),
      sendRequest: createAuthorizedSender({
        sendRequest,
        accessToken,
        signal,
        getRefreshToken: () => readRefreshToken(services.credentials, userId),
        onRefreshRefused: (code) => dispatch(refreshRefused(code)),
      }),
      unsavedHashes: [],
      refreshMutex: new Mutex(),
      getState,
      dispatch: (action) => {
        if (!signal.aborted) dispatch(action);
      },
      runExclusive: (task) =>
        storageMutex.runExclusive(() => {
          if (signal.aborted) throw new Error(`The account of userId ${userId} is closed.`);
          return task();
        }),
      close: () => controller.abort(),
    };
    return account;
  };
}
