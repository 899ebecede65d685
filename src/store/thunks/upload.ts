import type { Account } from '../thunkContext';

import { getApiFailure, isConnectionError, UserFacingError } from '@/data/errors';
import { postDeletionRequest } from '@/data/services/me';
import { serializeRecord } from '@/domain/seal';
import { DELETION_REQUEST_ID } from '@/sync/queue';
import { applyFailure } from '@/sync/retryPolicy';
import { uploadRecord } from '@/sync/uploadRecord';

import { syncCompleted } from '../slices/account';
import { deletionRequestSent } from '../slices/actions';
import { connectivityChanged, uploadProgressed } from '../slices/connection';
import { queueItemChanged } from '../slices/queue';
import { getSummary, saveSummaries } from './records';

async function sendDeletionRequest(account: Account): Promise<void> {
  await postDeletionRequest(account.sendRequest, account.userId);
  await account.runExclusive(async () => {
    await account.sessions.removeDeletionRequest();
    account.dispatch(deletionRequestSent(new Date().toISOString()));
  });
}

async function sendRecord(account: Account, id: string): Promise<void> {
  const { sessions, evidence, services, sendRequest } = account;
  const sealed = await sessions.readRecord(id);
  const { sealHash } = getSummary(account, id);
  if (!sealed || (await services.crypto.hashText(serializeRecord(sealed.record))) !== sealHash) {
    throw new UserFacingError('This record was modified after sealing, so it cannot be sent.');
  }
  await uploadRecord(sealed, {
    sendRequest,
    evidence,
    http: services.http,
    uploadedFileCount: account.getState().queue[id]?.uploadedFileCount ?? 0,
    onFileUploaded: (uploadedFileCount) =>
      account.dispatch(queueItemChanged({ id, uploadedFileCount })),
    onProgress: (fraction) => account.dispatch(uploadProgressed({ id, fraction })),
  });
  await account.runExclusive(() =>
    saveSummaries(account, [{ ...getSummary(account, id), syncedAt: new Date().toISOString() }]),
  );
}

/** Returns whether the device went offline after its `disconnectCount` was read. */
async function detectDisconnect(account: Account, disconnectCount: number): Promise<boolean> {
  if (!(await account.services.network.isConnected())) account.dispatch(connectivityChanged(false));
  return account.getState().connection.disconnectCount > disconnectCount;
}

/** Makes one attempt at the queue item `id`. A refused refresh or a disconnect spends no attempt. */
export async function attemptUpload(account: Account, id: string): Promise<void> {
  const { disconnectCount } = account.getState().connection;
  account.dispatch(uploadProgressed({ id, fraction: 0 }));
  try {
    await (id === DELETION_REQUEST_ID ? sendDeletionRequest(account) : sendRecord(account, id));
    account.dispatch(syncCompleted(new Date().toISOString()));
  } catch (error) {
    const isInterrupted =
      getApiFailure(error)?.type === 'sign_in_required' ||
      (isConnectionError(error) && (await detectDisconnect(account, disconnectCount)));
    const item = account.getState().queue[id];
    if (item && !isInterrupted) {
      account.dispatch(queueItemChanged({ id, ...applyFailure(item, error, Date.now()) }));
    }
  }
  account.dispatch(uploadProgressed(null));
}
