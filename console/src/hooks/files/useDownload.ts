import type { UseMutationResult } from '@tanstack/react-query';

import { saveFile } from '~/data/saveFile';

import { useAction } from '../useAction';

export function useDownload(getFile: () => Promise<File>): UseMutationResult<void, Error, void> {
  return useAction(async () => {
    saveFile(await getFile());
  });
}
