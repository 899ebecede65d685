import type { EvidenceFiles } from '@/data/evidenceFiles';
import type { SendRequest } from '@/data/http';
import type { SealedRecord } from '@/domain/record';
import type { RecordFile } from '@/domain/recordFiles';
import type { HttpTransport } from '@/platform/services';

import { getApiFailure, UserFacingError } from '@/data/errors';
import { uploadFile } from '@/data/services/files';
import { postRecord } from '@/data/services/sessions';
import { listRecordFiles } from '@/domain/recordFiles';

interface UploadOptions {
  sendRequest: SendRequest;
  evidence: EvidenceFiles;
  http: HttpTransport;
  /** The leading files that an earlier attempt uploaded, which are skipped. */
  uploadedFileCount: number;
  onFileUploaded: (uploadedFileCount: number) => void;
  /** Receives the part of the record's bytes that is sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

interface SizedFile extends RecordFile {
  /** Null when the file is not on the phone. */
  sizeBytes: number | null;
}

function sumSizes(files: SizedFile[]): number {
  return files.reduce((sum, file) => sum + (file.sizeBytes ?? 0), 0);
}

async function uploadFileAt(
  files: SizedFile[],
  index: number,
  options: UploadOptions,
): Promise<void> {
  const { sendRequest, evidence, http, onProgress } = options;
  const file = files[index];
  // The server may have a file that the phone lacks. If it does not, it says so.
  if (!file?.sizeBytes) return;
  const { hash, sizeBytes } = file;
  const reportProgress = (fraction: number): void =>
    onProgress((sumSizes(files.slice(0, index)) + sizeBytes * fraction) / sumSizes(files));
  reportProgress(0);
  await uploadFile(sendRequest, hash, http.createFileBody(evidence.getPath(hash)), reportProgress);
}

/** Uploads the record's files, then the record. Resolves when the server has echoed `sealHash`. */
export async function uploadRecord(sealed: SealedRecord, options: UploadOptions): Promise<void> {
  const { sendRequest, evidence, uploadedFileCount, onFileUploaded } = options;
  const files = await Promise.all(
    listRecordFiles(sealed.record).map(async (file) => ({
      ...file,
      sizeBytes: await evidence.getSize(file.hash),
    })),
  );
  for (let index = uploadedFileCount; index < files.length; index += 1) {
    await uploadFileAt(files, index, options);
    onFileUploaded(index + 1);
  }
  try {
    await postRecord(sendRequest, sealed);
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure?.type !== 'rejected' || failure.missingHashes.length === 0) throw error;
    for (const [index, { hash, label, sizeBytes }] of files.entries()) {
      if (!failure.missingHashes.includes(hash)) continue;
      if (!sizeBytes) throw new UserFacingError(`${label} is missing from this phone.`);
      await uploadFileAt(files, index, options);
    }
    await postRecord(sendRequest, sealed);
  }
}
