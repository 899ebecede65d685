import type { SealedRecord } from '@/domain/record';
import type { RecordSummary } from '@/domain/recordSummary';
import type { ApiSchemas } from '../apiTypes';
import type { SendRequest } from '../http';

import { checkBody } from '../http';

export interface RecordList {
  summaries: RecordSummary[];
  erasedIds: string[];
}

/** A 409 means that the server has the record. */
export async function postRecord(
  sendRequest: SendRequest,
  { record, sealHash }: SealedRecord,
): Promise<void> {
  const response = await sendRequest<ApiSchemas['SessionReceipt' | 'SessionDuplicateError']>({
    method: 'POST',
    url: '/sessions',
    data: { record, sealHash } satisfies ApiSchemas['SealedRecord'],
    acceptedStatus: 409,
  });
  checkBody(response, response.data.sealHash === sealHash);
}

export async function downloadRecord(sendRequest: SendRequest, id: string): Promise<SealedRecord> {
  const response = await sendRequest<ApiSchemas['SessionDetail']>({ url: `/sessions/${id}` });
  checkBody(response, response.data.id === id);
  return { record: response.data.record, sealHash: response.data.sealHash };
}

/** The schema's fields are nullable only for an erased record, which `item` is not. */
function toRecordSummary(item: ApiSchemas['SessionSummary']): RecordSummary {
  const { voidedAt, voidedByName, voidReason } = item;
  return {
    id: item.id,
    sealHash: item.sealHash,
    guardId: item.guardId ?? '',
    guardName: item.guardName ?? '',
    courseId: item.courseId ?? '',
    courseName: item.courseName ?? '',
    sealedAt: item.sealedAt,
    qualifiedOn: item.qualifiedOn ?? '',
    percent: item.percent ?? 0,
    result: item.result ?? 'fail',
    correctedSessionId: item.correctedSessionId,
    correctedBySessionId: item.correctedBySessionId,
    voiding: voidedAt
      ? { voidedAt, voidedByName: voidedByName ?? 'an admin', reason: voidReason ?? '' }
      : null,
    syncedAt: item.receivedAt,
    origin: 'server',
    details: null,
  };
}

/** Returns the first page, newest first. */
export async function fetchRecordList(
  sendRequest: SendRequest,
  params: { instructorId: string; pageSize: number; id?: string[] },
): Promise<RecordList> {
  const response = await sendRequest<ApiSchemas['SessionSummaryList']>({
    url: '/sessions',
    params,
  });
  const { items } = response.data;
  checkBody(response, Array.isArray(items));
  return {
    summaries: items
      .filter((item) => item.status !== 'erased')
      .map((item) => toRecordSummary(item)),
    erasedIds: items.filter((item) => item.status === 'erased').map((item) => item.id),
  };
}
