import type { DerivedValue } from 'react-native-reanimated';
import type { Size } from '@/domain/geometry';
import type { FrameTransform } from '@/domain/viewport';

import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FullResolutionImage } from '@/components/atoms';

const MAX_LAYOUT_SIDE_PX = 4096;

interface Props {
  uri: string;
  imageSize: Size;
  transform: DerivedValue<FrameTransform>;
}

/**
 * Draws an image in its parent through `transform`. iOS decodes an image at its layout size, so
 * it is laid out at its own resolution and scaled from there, which keeps it sharp when zoomed.
 */
export function TransformedImage({ uri, imageSize, transform }: Props) {
  const longSidePx = Math.max(imageSize.width, imageSize.height);
  const layoutScale = Math.min(1, MAX_LAYOUT_SIDE_PX / longSidePx) / PixelRatio.get();
  const width = imageSize.width * layoutScale;
  const height = imageSize.height * layoutScale;

  const transformStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = transform.get();
    // A view scales about its center.
    const viewScale = scale / layoutScale;
    return {
      transform: [
        { translateX: offsetX + (width * (viewScale - 1)) / 2 },
        { translateY: offsetY + (height * (viewScale - 1)) / 2 },
        { scale: viewScale },
      ],
    };
  });

  return (
    <Animated.View style={[styles.layer, { width, height }, transformStyle]}>
      <FullResolutionImage imageSize={imageSize} style={{ width, height }} uri={uri} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { left: 0, pointerEvents: 'none', position: 'absolute', top: 0 },
});
