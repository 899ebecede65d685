import { fetchFile } from '../api';

export type ImageSize = 'small' | 'large' | 'original';

export function fetchImage(sha256: string, size: ImageSize): Promise<File> {
  return size === 'original'
    ? fetchFile('/files/{sha256}', { path: { sha256 } })
    : fetchFile('/files/{sha256}/thumbnail', { path: { sha256 }, query: { size } });
}
