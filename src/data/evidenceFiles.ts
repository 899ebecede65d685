import type { PlatformServices } from '@/platform/services';

import { MAX_FILE_SIZE_BYTES } from '@/domain/recordFiles';

import { ApiError, UserFacingError } from './errors';

/** The iOS image loader appends ".png" to a file URL that has no extension. */
const FILE_EXTENSION = '.img';
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** One instructor's photos and signatures, each named by the SHA-256 of its bytes. */
export class EvidenceFiles {
  private readonly evidenceDirectory: string;
  private readonly stagingDirectory: string;

  constructor(
    private readonly services: Pick<PlatformServices, 'files' | 'crypto'>,
    userId: string,
  ) {
    this.evidenceDirectory = `${getUserDirectory(userId)}/evidence`;
    this.stagingDirectory = `${getUserDirectory(userId)}/staging`;
  }

  getPath(hash: string): string {
    return `${this.evidenceDirectory}/${hash}${FILE_EXTENSION}`;
  }

  /** Returns null when the file is not on the phone. */
  getSize(hash: string): Promise<number | null> {
    return this.services.files.getFileSize(this.getPath(hash));
  }

  /** Hashes the bytes stored under the name `hash`; null when the file is not on the phone. */
  async computeHash(hash: string): Promise<string | null> {
    if ((await this.getSize(hash)) === null) return null;
    return this.services.files.hashFile(this.getPath(hash));
  }

  async listFiles(): Promise<{ hash: string; sizeBytes: number }[]> {
    const entries = await this.services.files.listFiles(this.evidenceDirectory);
    return entries.map(({ name, sizeBytes }) => ({
      hash: name.replace(FILE_EXTENSION, ''),
      sizeBytes,
    }));
  }

  /** Returns the file's hash. Rejects a file that the server would refuse. */
  importFile(temporaryUri: string): Promise<string> {
    return this.stageFile(async (path) => {
      await this.services.files.importFile(temporaryUri, path);
      await this.checkImage(path);
      return this.services.files.hashFile(path);
    });
  }

  async saveDownload(hash: string, bytes: Uint8Array): Promise<void> {
    await this.stageFile(async (path) => {
      await this.services.files.writeBytes(path, bytes);
      if ((await this.services.files.hashFile(path)) === hash) return hash;
      throw new ApiError({ type: 'unexpected_response', status: 200 });
    });
  }

  removeFile(hash: string): Promise<void> {
    return this.services.files.removePath(this.getPath(hash));
  }

  /** Removes what an interrupted import or download left. */
  clearStaging(): Promise<void> {
    return this.services.files.removePath(this.stagingDirectory);
  }

  /** `writeFile` fills a staging path and returns its hash, so a partial file never has a hash's name. */
  private async stageFile(writeFile: (path: string) => Promise<string>): Promise<string> {
    const { files, crypto } = this.services;
    const path = `${this.stagingDirectory}/${crypto.createUuid()}`;
    try {
      const hash = await writeFile(path);
      // Replacing a file deletes it first on a phone, so an intact copy is left untouched.
      if ((await this.computeHash(hash)) !== hash) await files.moveFile(path, this.getPath(hash));
      return hash;
    } finally {
      await files.removePath(path);
    }
  }

  private async checkImage(path: string): Promise<void> {
    const { files } = this.services;
    const sizeBytes = (await files.getFileSize(path)) ?? 0;
    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw new UserFacingError(
        'This photo is larger than 25 MB. Lower the camera’s resolution and take it again.',
      );
    }
    const leadingBytes =
      sizeBytes < PNG_SIGNATURE.length
        ? []
        : await files.readLeadingBytes(path, PNG_SIGNATURE.length);
    const isImage = [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
      signature.every((byte, index) => leadingBytes[index] === byte),
    );
    if (!isImage) {
      throw new UserFacingError(
        'This photo is not a JPEG or PNG. Set the camera to save JPEG and take it again.',
      );
    }
  }
}
