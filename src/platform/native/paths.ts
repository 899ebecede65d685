import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { crypto } from './crypto';

export function getAbsolutePath(relativePath: string): string {
  return `${DocumentDirectoryPath}/rangeseal/${relativePath}`;
}

export function getFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

/** Calls `action` with an unused absolute path, and removes whatever it leaves there. */
export async function withTemporaryPath<Result>(
  action: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = `${CachesDirectoryPath}/${crypto.createUuid()}`;
  try {
    return await action(temporaryPath);
  } finally {
    await removeIfPresent(temporaryPath);
  }
}
