import type { Draft } from '@/domain/draft';
import type { RecordSummary } from '@/domain/recordSummary';
import type { SessionStorage, StorageIndex } from './sessionStorage';

import { summarizeRecord } from '@/domain/recordSummary';

interface StoredDrafts {
  drafts: Draft[];
  damagedIds: string[];
}

interface StoredSummaries {
  summaries: RecordSummary[];
  /** The summaries that were missing or corrupt, and are not written yet. */
  rebuiltSummaries: RecordSummary[];
  /** Records of which neither the content nor the summary can be read. */
  damagedIds: string[];
}

/** Skips a draft that has a record: the app was killed between the two writes of a seal. */
export async function readOpenDrafts(
  sessions: SessionStorage,
  { draftIds, recordIds }: StorageIndex,
): Promise<StoredDrafts> {
  const openIds = draftIds.filter((id) => !recordIds.includes(id));
  const drafts = await Promise.all(openIds.map((id) => sessions.readDraft(id)));
  return {
    drafts: drafts.filter((draft) => draft !== null),
    damagedIds: openIds.filter((_id, index) => drafts[index] === null),
  };
}

export async function readNewestSummaries(
  sessions: SessionStorage,
  { summaryKeys }: StorageIndex,
  maxCount: number,
): Promise<RecordSummary[]> {
  const newestKeys = [...summaryKeys]
    .sort((first, second) => (first.sealedAt < second.sealedAt ? 1 : -1))
    .slice(0, maxCount);
  const summaries = await Promise.all(newestKeys.map((key) => sessions.readSummary(key)));
  return summaries.filter((summary) => summary !== null);
}

/** A record without a readable summary counts as unsynced, so at worst it is uploaded again. */
export async function readAllSummaries(
  sessions: SessionStorage,
  index: StorageIndex,
): Promise<StoredSummaries> {
  const recordIds = new Set(index.recordIds);
  const storedSummaries = await readNewestSummaries(sessions, index, Infinity);
  // An interrupted removal leaves the summary of a synced record, which can be downloaded again.
  const summaries = storedSummaries.map((summary): RecordSummary =>
    summary.syncedAt && !recordIds.has(summary.id)
      ? { ...summary, origin: 'server', details: null }
      : summary,
  );
  const summarizedIds = new Set(summaries.map((summary) => summary.id));
  const unsummarizedIds = index.recordIds.filter((id) => !summarizedIds.has(id));
  const records = await Promise.all(unsummarizedIds.map((id) => sessions.readRecord(id)));
  const rebuiltSummaries = records.flatMap((sealed) => (sealed ? summarizeRecord(sealed) : []));
  return {
    summaries: [...summaries, ...rebuiltSummaries],
    rebuiltSummaries,
    damagedIds: unsummarizedIds.filter((_id, recordIndex) => records[recordIndex] === null),
  };
}
