import type { Flow } from '../layout/flow';
import type { TableColumn } from '../layout/table';
import type { RecordPdfInput } from '../types';

import { formatCount, formatDateTime, splitHash } from '@/domain/formatting';
import { listRecordFiles } from '@/domain/recordFiles';

import { isFileModified } from '../evidenceImages';
import { createParagraph, createSection } from '../layout/flow';
import { textStyles } from '../layout/styles';
import { createTable } from '../layout/table';

export const ATTACHMENT_NAME = 'record.json';

const COLUMNS: TableColumn[] = [
  { title: 'File' },
  { title: 'SHA-256', width: 322, style: textStyles.hash },
];

const EXPLANATION =
  `The seal hash at the foot of each page is the SHA-256 of the record as it was sealed. The ` +
  `record is attached to this PDF as ${ATTACHMENT_NAME} and names each file below by its ` +
  `SHA-256, so a change to any of them is evident. The images in this PDF are reduced copies; ` +
  `the employer holds the original files and the reference copy of the seal.`;

export function createIntegritySection(input: RecordPdfInput): Flow[] {
  const { record, verification, exportedAt } = input;
  const outcome =
    verification.status === 'intact'
      ? `Intact. The record and ${formatCount(verification.fileCount, 'file')} match the seal.`
      : 'Modified. This copy does not match the seal.';
  const rows = listRecordFiles(record).map(({ hash, label }) => [
    isFileModified(verification, hash) ? `${label} (missing or changed)` : label,
    splitHash(hash).join(' '),
  ]);
  const verifiedAt = formatDateTime(exportedAt, record.timeZone);
  return createSection('Seal and file hashes', [
    createParagraph(`Verified ${verifiedAt}: ${outcome}`, textStyles.strong),
    createParagraph(EXPLANATION, textStyles.caption),
    ...createTable(COLUMNS, rows),
  ]);
}
