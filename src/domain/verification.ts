import type { SealedRecord } from './record';
import type { RecordFile } from './recordFiles';
import type { HashText } from './seal';

import { listRecordFiles } from './recordFiles';
import { serializeRecord } from './seal';

export type Verification =
  | { status: 'intact'; fileCount: number }
  | { status: 'modified'; difference: 'record' }
  | { status: 'modified'; difference: 'files'; files: RecordFile[] };

interface Hashers {
  hashText: HashText;
  /** Hashes the bytes stored under the name `hash`; null when there is no such file. */
  hashFile: (hash: string) => Promise<string | null>;
}

export async function verifyRecord(
  { record, sealHash }: SealedRecord,
  { hashText, hashFile }: Hashers,
): Promise<Verification> {
  if ((await hashText(serializeRecord(record))) !== sealHash) {
    return { status: 'modified', difference: 'record' };
  }
  const files = listRecordFiles(record);
  const actualHashes = await Promise.all(files.map((file) => hashFile(file.hash)));
  const modifiedFiles = files.filter((file, index) => actualHashes[index] !== file.hash);
  return modifiedFiles.length === 0
    ? { status: 'intact', fileCount: files.length }
    : { status: 'modified', difference: 'files', files: modifiedFiles };
}
