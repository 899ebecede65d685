import type { Account, AppThunk } from '../thunkContext';

import { downloadFile } from '@/data/services/files';

import { withAccount } from '../thunkContext';
import { removeUnreferencedFiles } from './cleanup';

/**
 * Moves a photo or a rendered image into the evidence directory and returns its hash. The file is
 * safe from clean-up until a saved draft references it, or until `releaseEvidence`.
 */
export function importEvidence(temporaryUri: string): AppThunk<Promise<string>> {
  return withAccount((account) =>
    account.runExclusive(async () => {
      const hash = await account.evidence.importFile(temporaryUri);
      account.unsavedHashes.push(hash);
      return hash;
    }),
  );
}

export function removeUnsavedHash({ unsavedHashes }: Account, hash: string): void {
  const index = unsavedHashes.indexOf(hash);
  if (index !== -1) unsavedHashes.splice(index, 1);
}

/** Deletes an imported file that was dropped before saving, unless something else references it. */
export function releaseEvidence(hash: string): AppThunk {
  // A screen may dispatch this as it unmounts, after a sign-out has removed the file.
  return async (_dispatch, _getState, { account }) => {
    await account?.runExclusive(async () => {
      removeUnsavedHash(account, hash);
      await removeUnreferencedFiles(account, [hash]);
    });
  };
}

/** Returns the relative path that the detector and the image resizer take. */
export function getEvidencePath(hash: string): AppThunk<string> {
  return withAccount(({ evidence }) => evidence.getPath(hash));
}

export async function downloadMissingFile(account: Account, hash: string): Promise<void> {
  if ((await account.evidence.getSize(hash)) !== null) return;
  const bytes = await downloadFile(account.sendRequest, hash);
  await account.runExclusive(() => account.evidence.saveDownload(hash, bytes));
}

/** Returns the URI for `<Image>`, after downloading the file when the phone lacks it. */
export function loadEvidenceUri(hash: string): AppThunk<Promise<string>> {
  return withAccount(async (account) => {
    await downloadMissingFile(account, hash);
    return account.services.files.getUri(account.evidence.getPath(hash));
  });
}

export function measureStorage(): AppThunk<Promise<{ usedBytes: number; freeBytes: number }>> {
  return withAccount(async ({ evidence, services }) => {
    const files = await evidence.listFiles();
    return {
      usedBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
      freeBytes: await services.files.getFreeBytes(),
    };
  });
}
