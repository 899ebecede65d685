import type { FileSystem } from '../services';

import {
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { getAbsolutePath, getFileUri, removeIfPresent, withTemporaryPath } from './paths';

/** Both paths are absolute. */
async function replaceFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (!(await exists(sourcePath))) throw new Error(`No file at sourcePath ${sourcePath}.`);
  if (sourcePath === destinationPath) return;
  await mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  // Android's move replaces the destination atomically; that of iOS fails when it exists.
  if (Platform.OS === 'ios') await removeIfPresent(destinationPath);
  await moveFile(sourcePath, destinationPath);
}

/** A failed or interrupted write leaves no partial file at `path`. */
function writeWholeFile(path: string, content: string, encoding: 'base64' | 'utf8'): Promise<void> {
  return withTemporaryPath(async (temporaryPath) => {
    await writeFile(temporaryPath, content, encoding);
    await replaceFile(temporaryPath, getAbsolutePath(path));
  });
}

/** The camera and Android's view capture return a file URI; that of iOS returns a plain path. */
function parseTemporaryUri(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export const files: FileSystem = {
  getUri: (path) => getFileUri(getAbsolutePath(path)),

  importFile: (temporaryUri, path) =>
    replaceFile(parseTemporaryUri(temporaryUri), getAbsolutePath(path)),

  moveFile: (sourcePath, destinationPath) =>
    replaceFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),

  removePath: (path) => removeIfPresent(getAbsolutePath(path)),

  async getFileSize(path) {
    if (!(await exists(getAbsolutePath(path)))) return null;
    const { size } = await stat(getAbsolutePath(path));
    return size;
  },

  async listFiles(directoryPath) {
    if (!(await exists(getAbsolutePath(directoryPath)))) return [];
    const entries = await readDir(getAbsolutePath(directoryPath));
    return entries
      .filter((entry) => entry.isFile())
      .map(({ name, size }) => ({ name, sizeBytes: size }));
  },

  hashFile: (path) => hash(getAbsolutePath(path), 'sha256'),

  readText: (path) => readFile(getAbsolutePath(path), 'utf8'),

  writeText: (path, text) => writeWholeFile(path, text, 'utf8'),

  readLeadingBytes: async (path, byteCount) =>
    toByteArray(await read(getAbsolutePath(path), byteCount, 0, 'base64')),

  writeBytes: (path, bytes) => writeWholeFile(path, fromByteArray(bytes), 'base64'),

  async getFreeBytes() {
    const { freeSpace } = await getFSInfo();
    return freeSpace;
  },
};
