import type { ImageProps } from 'react-native';
import type { Size } from '@/domain/geometry';

import { Image } from 'react-native';

/** 64 MB decoded. Android refuses to draw a bitmap of more than 100 MB. */
const MAX_FULL_DECODE_PIXEL_COUNT = 4096 * 4096;

interface Props extends Pick<ImageProps, 'style' | 'onLoad' | 'onError'> {
  uri: string;
  imageSize: Size;
}

/** Android decodes a local file at 2048 px or less unless `resizeMethod` is `none`. */
export function FullResolutionImage({ uri, imageSize, ...props }: Props) {
  const isOversized = imageSize.width * imageSize.height > MAX_FULL_DECODE_PIXEL_COUNT;
  return (
    <Image
      aria-hidden
      fadeDuration={0}
      resizeMethod={isOversized ? 'resize' : 'none'}
      resizeMode="contain"
      source={{ uri }}
      {...props}
    />
  );
}
