import type { SendRequest } from '@/data/http';
import type { Account, AppThunk } from '../thunkContext';

import { checkHealth } from '@/data/services/health';

import { selectIsSignedIn } from '../selectors/account';
import { connectivityChanged, serverProbed } from '../slices/connection';
import { deletionRequestQueued, retryRequested, waitsCancelled } from '../slices/queue';
import { withAccount } from '../thunkContext';
import { refreshAccount } from './refresh';

/** Android leaves the foreground for every photo, and each return should not cost a refresh. */
const MIN_REFRESH_INTERVAL_MS = 5 * 60_000;

function isRefreshDue({ getState }: Account): boolean {
  const { cached, refreshError } = getState().catalog;
  if (!cached || refreshError !== null) return true;
  return Math.abs(Date.now() - Date.parse(cached.requestedAt)) >= MIN_REFRESH_INTERVAL_MS;
}

/** Cancels every wait for a retry, then uploads and refreshes when the device is online. */
export function resumeSync(account: Account, { shouldRefresh = true } = {}): void {
  account.dispatch(waitsCancelled());
  account.scheduler.requestRun();
  const state = account.getState();
  const canRefresh = state.connection.isOnline && selectIsSignedIn(state);
  if (shouldRefresh && canRefresh && !account.refreshMutex.isLocked()) void refreshAccount(account);
}

/** Treats a server that answers again as a reconnect, because the device's event can be lost. */
export async function probeServer(account: Account, sendRequest: SendRequest): Promise<void> {
  const isReachable = await checkHealth(sendRequest);
  const { isOnline, isServerReachable } = account.getState().connection;
  account.dispatch(serverProbed(isReachable));
  if (isReachable && !(isOnline && isServerReachable)) {
    account.dispatch(connectivityChanged(true));
    resumeSync(account);
  }
}

export function handleConnectivityChange(isConnected: boolean): AppThunk<void> {
  return (dispatch, getState, { account }) => {
    if (isConnected === getState().connection.isOnline) return;
    dispatch(connectivityChanged(isConnected));
    if (account) resumeSync(account);
  };
}

export function handleForeground(): AppThunk {
  return async (dispatch, _getState, context) => {
    dispatch(connectivityChanged(await context.services.network.isConnected()));
    const { account } = context;
    if (account) resumeSync(account, { shouldRefresh: isRefreshDue(account) });
  };
}

/** Gives the queue items `ids` five new attempts, the first one now. */
export function retryUploads(ids: string[]): AppThunk {
  return async (dispatch, getState, { account, sendRequest }) => {
    if (!account) return;
    dispatch(retryRequested(ids));
    account.scheduler.requestRun();
    if (!getState().connection.isOnline) await probeServer(account, sendRequest);
  };
}

/** Resolves once the request is stored and queued. */
export function requestDeletion(): AppThunk {
  return withAccount((account) =>
    account.runExclusive(async () => {
      await account.sessions.writeDeletionRequest(new Date().toISOString());
      account.dispatch(deletionRequestQueued());
      account.scheduler.requestRun();
    }),
  );
}
