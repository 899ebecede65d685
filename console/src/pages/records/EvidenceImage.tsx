import type { CSSProperties, ReactElement } from 'react';
import type { ImageSize } from '~/data/services/files';

import { AuthenticatedImage } from '~/components/organisms';
import { fetchImage } from '~/data/services/files';

interface EvidenceImageProps {
  hash: string;
  size: ImageSize;
  alt: string;
  className?: string;
  style?: CSSProperties;
}

export function EvidenceImage({ hash, size, ...imageProps }: EvidenceImageProps): ReactElement {
  return (
    <AuthenticatedImage
      cacheKey={`${hash} ${size}`}
      getFile={() => fetchImage(hash, size)}
      {...imageProps}
    />
  );
}
