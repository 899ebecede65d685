import type { LoginCredentials } from '@/data/services/auth';
import type { AppThunk } from '../thunkContext';

import { readRefreshToken, writeRefreshToken } from '@/data/credentials';
import { isConnectionError, UserFacingError } from '@/data/errors';
import { logIn, logOut, postPasswordReset } from '@/data/services/auth';
import { countUnsyncedRecords } from '@/data/sessionStorage';

import { selectCachedProfile } from '../selectors/account';
import { selectSyncedRecords } from '../selectors/sessions';
import { signedOut } from '../slices/actions';
import { connectivityChanged, signInDeferred, signingInChanged } from '../slices/connection';
import { removeOrphanedFiles, removeRecords } from './cleanup';
import { refreshAccount } from './refresh';
import { openAccount } from './startup';
import { resumeSync } from './sync';

export const FIRST_SIGN_IN_MESSAGE = 'Connect to sign in for the first time.';

/** Wipes what the server has. Unsynced records and open sessions stay for this instructor. */
export function signOut(): AppThunk {
  return async (dispatch, getState, context) => {
    const { account, services, sendRequest } = context;
    if (!account) return;
    await account.runExclusive(async () => {
      const refreshToken = await readRefreshToken(services.credentials, account.userId);
      account.unsavedHashes = [];
      await removeRecords(account, selectSyncedRecords(getState()));
      await removeOrphanedFiles(account);
      await account.catalogCache.removeCatalog();
      await services.documents.removeSharedPdf();
      await services.credentials.removeRefreshToken();
      account.close();
      context.account = null;
      dispatch(signedOut());
      // Signing out works offline; the server then lets the token expire.
      if (refreshToken) void Promise.allSettled([logOut(sendRequest, refreshToken)]);
    });
    await context.flushPersistedState();
  };
}

function signInOnline(credentials: LoginCredentials): AppThunk {
  return async (dispatch, _getState, context) => {
    const { services, sendRequest, flushPersistedState } = context;
    const { profile, accessToken, refreshToken } = await logIn(sendRequest, credentials);
    dispatch(connectivityChanged(true));
    if (context.account?.userId !== profile.user.id) await dispatch(signOut());
    await writeRefreshToken(services.credentials, { userId: profile.user.id, refreshToken });
    const account = await dispatch(openAccount(profile, accessToken));
    await flushPersistedState();
    await refreshAccount(account);
    resumeSync(account, { shouldRefresh: false });
  };
}

/** When the server is unreachable, the instructor whose session is cached continues offline. */
export function signIn(credentials: LoginCredentials): AppThunk {
  return async (dispatch, getState) => {
    dispatch(signingInChanged(true));
    try {
      await dispatch(signInOnline(credentials));
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      const cachedEmail = selectCachedProfile(getState())?.user.email;
      if (cachedEmail?.toLowerCase() !== credentials.email.toLowerCase()) {
        throw new UserFacingError(FIRST_SIGN_IN_MESSAGE);
      }
      dispatch(signInDeferred());
    } finally {
      dispatch(signingInChanged(false));
    }
  };
}

export function requestPasswordReset(email: string): AppThunk {
  return (_dispatch, _getState, { sendRequest }) => postPasswordReset(sendRequest, email);
}

/** Counts the unsynced records of every instructor who has used this phone. */
export function countWaitingRecords(): AppThunk<Promise<number>> {
  return (_dispatch, _getState, { services }) => countUnsyncedRecords(services.storage);
}
