import type { CSSProperties, ReactElement } from 'react';

import { Skeleton, UnstyledButton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { ImageOff } from 'lucide-react';
import { useCallback } from 'react';

import classes from './AuthenticatedImage.module.css';

interface AuthenticatedImageProps {
  /** Identifies immutable content, such as a hash. The image is fetched once per key. */
  cacheKey: string;
  getFile: () => Promise<Blob>;
  alt: string;
  /** Sizes the image, its skeleton and its error state alike. */
  style?: CSSProperties;
  className?: string;
}

/** An image from a route that needs the access token. */
export function AuthenticatedImage({
  cacheKey,
  getFile,
  alt,
  style,
  className = '',
}: AuthenticatedImageProps): ReactElement {
  const query = useQuery({ queryKey: ['image', cacheKey], queryFn: getFile, staleTime: 'static' });
  const { data: file } = query;

  const attachFile = useCallback(
    (image: HTMLImageElement) => {
      if (!file) return;
      const url = URL.createObjectURL(file);
      image.setAttribute('src', url);
      return () => {
        URL.revokeObjectURL(url);
      };
    },
    [file],
  );

  if (file) {
    return (
      <img ref={attachFile} alt={alt} style={style} className={`${classes.image} ${className}`} />
    );
  }
  if (!query.isError) return <Skeleton style={style} className={className} />;
  return (
    <UnstyledButton
      aria-label={`${alt} didn’t load. Try again`}
      title="This image didn’t load. Select to try again."
      style={style}
      className={`${classes.error} ${className}`}
      onClick={() => void query.refetch()}
    >
      <ImageOff size={20} />
      {alt && 'Didn’t load. Try again'}
    </UnstyledButton>
  );
}
