import type { SealedRecord } from '@/domain/record';
import type { RecordOptions } from '../../dev/seed/records';
import type { TestCompany } from './company';

import { randomUUID } from 'node:crypto';
import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import { listSheets } from '@/domain/sheets';

import { buildInterruption } from '../../dev/builders';
import { uploadTarget } from '../../dev/seed/evidence';
import { dataDirectory } from './stack';

/** Adds a record from lane 4 whose first stage was re-fired, with an alibi and remarks. */
export async function addRefiredRecord(
  company: TestCompany,
  options: RecordOptions,
): Promise<SealedRecord> {
  const { course } = options;
  const sheets = listSheets(course);
  const targetImages = await Promise.all(
    [...sheets.slice(0, 1), ...sheets].map((sheet, seed) =>
      uploadTarget(company.instructorApi, course.targetType, sheet, { seed, spread: 0.3 }),
    ),
  );
  const interruptions = [
    buildInterruption({
      stageOrder: 1,
      type: 'malfunction',
      note: 'Double feed on the fourth round.',
      refire: true,
      supersededTargetIds: targetImages.slice(0, 1).map(({ id }) => id),
    }),
    buildInterruption({
      stageOrder: 2,
      type: 'range_safety_hold',
      note: 'Cease fire called on lane 6.',
      alibi: { stringNumber: 1, roundCount: 2 },
    }),
  ];
  const remarks = 'Coached on trigger reset between stages.';
  return company.addRecord({
    ...options,
    content: { targetImages, interruptions, remarks, laneNumber: 4 },
  });
}

export function addCorrection(
  company: TestCompany,
  options: RecordOptions,
  { record }: SealedRecord,
): Promise<SealedRecord> {
  const { startedAt, targetImages } = record;
  const correction = {
    correctedSessionId: record.id,
    correctionReason: 'The serial number was mistyped.',
  };
  return company.addRecord({
    ...options,
    content: { id: randomUUID(), startedAt, targetImages, ...correction },
  });
}

/** Appends a byte to the server's copy of the first raw photo. */
export async function damageRawPhoto({ record }: SealedRecord): Promise<void> {
  const hash = record.targetImages[0]?.rawHash ?? '';
  await appendFile(
    path.join(dataDirectory, 'files', record.company.id, hash.slice(0, 2), hash),
    'x',
  );
}
