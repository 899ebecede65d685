import type { RecordSummary } from '@/domain/recordSummary';
import type { Account } from '../thunkContext';

import { DateTime } from 'luxon';

import { listDraftFileHashes } from '@/domain/draft';

import {
  selectDamagedSessionIds,
  selectDrafts,
  selectRecordFileHashes,
  selectRemovableRecords,
} from '../selectors/sessions';
import { sessionsRemoved } from '../slices/actions';

// Every function here must run inside `account.runExclusive`.

const RETENTION_DAY_COUNT = 30;

/** Never rejects: a file that stays is removed by the next `removeOrphanedFiles`. */
export async function removeUnreferencedFiles(account: Account, hashes: string[]): Promise<void> {
  const state = account.getState();
  // A damaged session may reference any file.
  if (hashes.length === 0 || selectDamagedSessionIds(state).length > 0) return;
  const recordHashes = selectRecordFileHashes(state);
  const openHashes = new Set([
    ...selectDrafts(state).flatMap((draft) => listDraftFileHashes(draft)),
    ...account.unsavedHashes,
  ]);
  const unreferenced = hashes.filter((hash) => !recordHashes.has(hash) && !openHashes.has(hash));
  await Promise.allSettled(unreferenced.map((hash) => account.evidence.removeFile(hash)));
}

/** Lists the evidence directory, unless the caller passes its `listedFiles`. */
export async function removeOrphanedFiles(
  account: Account,
  listedFiles?: { hash: string }[],
): Promise<void> {
  await account.evidence.clearStaging();
  const files = listedFiles ?? (await account.evidence.listFiles());
  await removeUnreferencedFiles(
    account,
    files.map((file) => file.hash),
  );
}

export async function removeRecords(account: Account, summaries: RecordSummary[]): Promise<void> {
  if (summaries.length === 0) return;
  const { sessions } = account;
  // In this order, an interruption neither revives a draft nor leaves a record that looks unsynced.
  await Promise.all(summaries.map(({ id }) => sessions.removeDraft(id)));
  await Promise.all(summaries.map(({ id }) => sessions.removeRecord(id)));
  await Promise.all(summaries.map((summary) => sessions.removeSummary(summary)));
  account.dispatch(sessionsRemoved(summaries.map((summary) => summary.id)));
  await removeUnreferencedFiles(
    account,
    summaries.flatMap((summary) => summary.details?.fileHashes ?? []),
  );
}

export function removeExpiredRecords(account: Account): Promise<void> {
  const cutoff = DateTime.utc().minus({ days: RETENTION_DAY_COUNT }).toISO();
  const removable = selectRemovableRecords(account.getState());
  return removeRecords(
    account,
    removable.filter((summary) => summary.sealedAt < cutoff),
  );
}
