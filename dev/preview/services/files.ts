import type { FileSystem } from '@/platform/services';

import { createStore, del, entries, set } from 'idb-keyval';

import { deviceSettings } from '../deviceSettings';
import { computeSha256 } from './sha256';

const LOW_FREE_BYTES = 120e6;
const AMPLE_FREE_BYTES = 24e9;

export interface PreviewFileSystem extends FileSystem {
  getBlob(path: string): Blob;
}

/** Keeps files in IndexedDB, so that they survive a reload. */
export async function openFileSystem(): Promise<PreviewFileSystem> {
  const store = createStore('preview-files', 'files');
  const blobs = new Map(await entries<string, Blob>(store));
  const uris = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`No file at path ${path}.`);
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    blobs.set(path, blob);
  }

  async function removePath(path: string): Promise<void> {
    for (const filePath of blobs.keys()) {
      if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
      await del(filePath, store);
      blobs.delete(filePath);
    }
  }

  return {
    getBlob,
    removePath,
    getUri(path) {
      const blob = blobs.get(path);
      if (!blob) return 'about:invalid';
      const uri = uris.get(blob) ?? URL.createObjectURL(blob);
      uris.set(blob, uri);
      return uri;
    },
    async importFile(temporaryUri, path) {
      const response = await fetch(temporaryUri);
      await writeBlob(path, await response.blob());
      URL.revokeObjectURL(temporaryUri);
    },
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, getBlob(sourcePath));
      await removePath(sourcePath);
    },
    getFileSize: async (path) => blobs.get(path)?.size ?? null,
    listFiles: async (directoryPath) =>
      [...blobs]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directoryPath)
        .map(([path, blob]) => ({
          name: path.slice(directoryPath.length + 1),
          sizeBytes: blob.size,
        })),
    hashFile: async (path) => computeSha256(await getBlob(path).arrayBuffer()),
    readText: async (path) => getBlob(path).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    readLeadingBytes: async (path, byteCount) =>
      new Uint8Array(await getBlob(path).slice(0, byteCount).arrayBuffer()),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
    getFreeBytes: async () =>
      deviceSettings.getValue().isStorageLow ? LOW_FREE_BYTES : AMPLE_FREE_BYTES,
  };
}
