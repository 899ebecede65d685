import type { FileEntry, FileSystem } from '@/platform/services';

import { randomUUID } from 'node:crypto';

import { computeSha256 } from '../builders';
import { FaultInjector } from './FaultInjector';

/** Returns bytes that pass for a JPEG and differ for each `seed`. */
export function createJpegBytes(seed: string = randomUUID(), sizeBytes = 64): Uint8Array {
  const bytes = Buffer.alloc(sizeBytes, computeSha256(seed));
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes;
}

export class MemoryFileSystem extends FaultInjector<'read' | 'write'> implements FileSystem {
  /** The bytes of each file, by relative path. */
  readonly contents = new Map<string, Uint8Array>();
  freeBytes = 8_000_000_000;
  private readonly temporaryFiles = new Map<string, Uint8Array>();
  private rootUri = `file:///${randomUUID()}/`;

  /** Returns the URI of a new file outside the private directory, as the camera leaves one. */
  createTemporaryFile(bytes = createJpegBytes()): string {
    const uri = `file:///tmp/${randomUUID()}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  /** Changes the private directory's absolute location, as an iOS update does. */
  moveRoot(): void {
    this.rootUri = `file:///${randomUUID()}/`;
  }

  /** Returns undefined for a URI of a missing file or of an earlier root. */
  readUri(uri: string): Uint8Array | undefined {
    return uri.startsWith(this.rootUri)
      ? this.contents.get(uri.slice(this.rootUri.length))
      : undefined;
  }

  getUri(path: string): string {
    return this.rootUri + path;
  }

  async importFile(temporaryUri: string, path: string): Promise<void> {
    const bytes = this.temporaryFiles.get(temporaryUri);
    if (!bytes) throw new Error(`No temporary file at ${temporaryUri}.`);
    await this.writeBytes(path, bytes);
    this.temporaryFiles.delete(temporaryUri);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBytes(destinationPath, await this.readBytes(sourcePath));
    this.contents.delete(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    await this.applyFault('write', path);
    if (this.contents.delete(path)) return;
    for (const filePath of this.contents.keys()) {
      if (filePath.startsWith(`${path}/`)) this.contents.delete(filePath);
    }
  }

  async getFileSize(path: string): Promise<number | null> {
    await this.applyFault('read', path);
    return this.contents.get(path)?.length ?? null;
  }

  async listFiles(directoryPath: string): Promise<FileEntry[]> {
    await this.applyFault('read', directoryPath);
    const prefix = `${directoryPath}/`;
    return [...this.contents]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, bytes]) => ({ name: path.slice(prefix.length), sizeBytes: bytes.length }));
  }

  async hashFile(path: string): Promise<string> {
    return computeSha256(await this.readBytes(path));
  }

  async readText(path: string): Promise<string> {
    return Buffer.from(await this.readBytes(path)).toString();
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeBytes(path, Buffer.from(text));
  }

  async readLeadingBytes(path: string, byteCount: number): Promise<Uint8Array> {
    const bytes = await this.readBytes(path);
    return bytes.subarray(0, byteCount);
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.applyFault('write', path);
    this.contents.set(path, bytes);
  }

  getFreeBytes(): Promise<number> {
    return Promise.resolve(this.freeBytes);
  }

  private async readBytes(path: string): Promise<Uint8Array> {
    await this.applyFault('read', path);
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`No file at ${path}.`);
    return bytes;
  }
}
