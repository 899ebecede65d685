import type { SealedRecord } from '@/domain/record';
import type { TestCompany } from './company';

import { expect } from '@playwright/test';

const SYNC_TIMEOUT_MS = 60_000;

/** Waits until the server has `recordCount` records, and reads each from `GET /sessions/{id}`. */
export async function waitForServerRecords(
  { adminApi }: TestCompany,
  recordCount: number,
): Promise<SealedRecord[]> {
  const listSummaries = async () =>
    (await adminApi.get<{ items: { id: string }[] }>('/sessions')).items;
  await expect.poll(listSummaries, { timeout: SYNC_TIMEOUT_MS }).toHaveLength(recordCount);
  const summaries = await listSummaries();
  return Promise.all(summaries.map(({ id }) => adminApi.get<SealedRecord>(`/sessions/${id}`)));
}
