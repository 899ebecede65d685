import type { SealedRecord } from '@/domain/record';
import type { RecordSummary } from '@/domain/recordSummary';
import type { Verification } from '@/domain/verification';
import type { Account, AppThunk } from '../thunkContext';

import { UserFacingError } from '@/data/errors';
import { downloadRecord } from '@/data/services/sessions';
import { listRecordFiles } from '@/domain/recordFiles';
import { getRecordDetails } from '@/domain/recordSummary';
import { verifyRecord } from '@/domain/verification';
import { isRemovable } from '@/sync/queue';

import { selectRecordSummary, selectRemovableRecords } from '../selectors/sessions';
import { recordsSaved } from '../slices/actions';
import { withAccount } from '../thunkContext';
import { removeRecords } from './cleanup';
import { downloadMissingFile } from './evidence';

export function getSummary(account: Account, id: string): RecordSummary {
  const summary = selectRecordSummary(account.getState(), id);
  if (!summary) throw new UserFacingError('This record is no longer on this phone.');
  return summary;
}

/** Must run inside `account.runExclusive`. */
export async function saveSummaries(account: Account, summaries: RecordSummary[]): Promise<void> {
  if (summaries.length === 0) return;
  for (const summary of summaries) await account.sessions.writeSummary(summary);
  account.dispatch(recordsSaved(summaries));
}

async function readOrDownloadRecord(account: Account, id: string): Promise<SealedRecord | null> {
  if (getSummary(account, id).details === null) {
    const sealed = await downloadRecord(account.sendRequest, id);
    await account.runExclusive(async () => {
      const summary = getSummary(account, id);
      if (summary.details) return;
      await account.sessions.writeRecord(sealed);
      await saveSummaries(account, [{ ...summary, details: getRecordDetails(sealed.record) }]);
    });
  }
  return account.sessions.readRecord(id);
}

async function downloadMissingFiles(account: Account, { record }: SealedRecord): Promise<void> {
  await Promise.all(listRecordFiles(record).map(({ hash }) => downloadMissingFile(account, hash)));
}

/**
 * Reads the record from storage, after downloading it when the phone has only its summary.
 * Resolves to null when the stored value no longer fits the record format.
 */
export function loadRecord(id: string): AppThunk<Promise<SealedRecord | null>> {
  return withAccount((account) => readOrDownloadRecord(account, id));
}

/** First downloads the files of a record that came from the server, and rejects when it cannot. */
export function verifyStoredRecord(id: string): AppThunk<Promise<Verification>> {
  return withAccount(async (account): Promise<Verification> => {
    const sealed = await readOrDownloadRecord(account, id);
    // After a sync, the summary holds the server's hash, which editing the record cannot change.
    const { sealHash, origin } = getSummary(account, id);
    if (sealed?.sealHash !== sealHash) return { status: 'modified', difference: 'record' };
    if (origin === 'server') await downloadMissingFiles(account, sealed);
    return verifyRecord(sealed, {
      hashText: (text) => account.services.crypto.hashText(text),
      hashFile: (hash) => account.evidence.computeHash(hash),
    });
  });
}

/** Frees storage by removing the synced records beyond the newest 20, whatever their age. */
export function removeSyncedRecords(): AppThunk {
  return withAccount((account) =>
    account.runExclusive(() => removeRecords(account, selectRemovableRecords(account.getState()))),
  );
}

/** Removes an unsynced record that was refused, or whose guard was erased. Ignores any other. */
export function removeRefusedRecord(id: string): AppThunk {
  return withAccount((account) =>
    account.runExclusive(async () => {
      if (!isRemovable(account.getState().queue[id])) return;
      await removeRecords(account, [getSummary(account, id)]);
      account.scheduler.requestRun();
    }),
  );
}
