import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import type { Size } from '@/domain/geometry';
import type { FrameTransform, Viewport, ViewportBounds } from '@/domain/viewport';

import { useMemo, useState } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { ENTRY_DURATION_MS } from '@/assets/theme';
import { clampViewport, getFrameTransform } from '@/domain/viewport';

/** Stands in until the frame is measured; it is not empty, so that no scale is 0. */
const UNMEASURED_SIZE = { width: 1, height: 1 };

export interface ViewportController {
  viewport: SharedValue<Viewport>;
  transform: DerivedValue<FrameTransform>;
  bounds: ViewportBounds;
  isMeasured: boolean;
  setFrameSize(size: Size): void;
  animateTo(viewport: Viewport): void;
}

/** Holds the zoom and pan of a `ZoomableView` on the UI thread. */
export function useViewport({ width, height }: Size): ViewportController {
  const [frameSize, setFrameSize] = useState<Size>(UNMEASURED_SIZE);
  const bounds = useMemo(
    () => ({ imageSize: { width, height }, frameSize }),
    [frameSize, height, width],
  );
  const viewport = useSharedValue<Viewport>({ x: width / 2, y: height / 2, zoom: 1 });
  const transform = useDerivedValue(() => getFrameTransform(viewport.get(), bounds));

  return useMemo(
    () => ({
      viewport,
      transform,
      bounds,
      isMeasured: bounds.frameSize !== UNMEASURED_SIZE,
      setFrameSize,
      animateTo: (next) =>
        viewport.set(
          withTiming({ ...clampViewport(next, bounds) }, { duration: ENTRY_DURATION_MS }),
        ),
    }),
    [bounds, transform, viewport],
  );
}
