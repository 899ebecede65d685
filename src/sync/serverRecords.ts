import type { SendRequest } from '@/data/http';
import type { RecordList } from '@/data/services/sessions';
import type { RecordSummary } from '@/domain/recordSummary';

import { fetchRecordList } from '@/data/services/sessions';

/** Keeps a request line under the 4 kB that gunicorn accepts. */
const MAX_IDS_PER_REQUEST = 80;

interface ServerRecords extends RecordList {
  /** Synced records that the server lacks, as after its restore from a backup. */
  missingIds: string[];
}

/** Returns the instructor's `recentCount` newest records, and the status of each of `syncedIds`. */
export async function fetchServerRecords(
  sendRequest: SendRequest,
  query: { instructorId: string; syncedIds: string[]; recentCount: number },
): Promise<ServerRecords> {
  const { instructorId, syncedIds, recentCount } = query;
  const { summaries, erasedIds } = await fetchRecordList(sendRequest, {
    instructorId,
    pageSize: recentCount,
  });
  const listUnseenIds = (): string[] => {
    const seenIds = new Set([...summaries.map((summary) => summary.id), ...erasedIds]);
    return syncedIds.filter((id) => !seenIds.has(id));
  };
  const olderIds = listUnseenIds();
  for (let index = 0; index < olderIds.length; index += MAX_IDS_PER_REQUEST) {
    const list = await fetchRecordList(sendRequest, {
      instructorId,
      pageSize: MAX_IDS_PER_REQUEST,
      id: olderIds.slice(index, index + MAX_IDS_PER_REQUEST),
    });
    summaries.push(...list.summaries);
    erasedIds.push(...list.erasedIds);
  }
  return { summaries, erasedIds, missingIds: listUnseenIds() };
}

function getServerStatus({ sealHash, correctedBySessionId, voiding }: RecordSummary): object {
  return { sealHash, correctedBySessionId, voiding };
}

/** Returns the summaries to save and to remove. */
export function mergeServerRecords(
  localSummaries: RecordSummary[],
  { summaries, erasedIds, missingIds }: ServerRecords,
): { changed: RecordSummary[]; removed: RecordSummary[] } {
  const localById = new Map(localSummaries.map((summary) => [summary.id, summary]));
  const updated = summaries.flatMap((remote) => {
    const local = localById.get(remote.id);
    if (!local) return remote;
    const status = getServerStatus(remote);
    const isChanged = JSON.stringify(status) !== JSON.stringify(getServerStatus(local));
    return local.syncedAt && isChanged ? { ...local, ...status } : [];
  });
  const missing = missingIds.flatMap((id) => localById.get(id) ?? []);
  const requeued = missing
    .filter((summary) => summary.details !== null)
    .map((summary) => ({ ...summary, syncedAt: null }));
  return {
    changed: [...updated, ...requeued],
    removed: [
      ...erasedIds.flatMap((id) => localById.get(id) ?? []),
      ...missing.filter((summary) => summary.details === null),
    ],
  };
}
