import type { ComposedGesture } from 'react-native-gesture-handler';
import type { Point } from '@/domain/geometry';
import type { ViewportController } from './useViewport';

import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panViewport, zoomViewport } from '@/domain/viewport';

/** In dp: a touch that moves less is a tap. */
const DRAG_THRESHOLD = 8;
const MAX_TAP_DURATION_MS = 800;

/** Worklets that let one finger drag something over the image. Positions are in the frame. */
export interface DragHandler {
  /** Returns false when there is nothing to drag at `position`, so that the finger pans. */
  startDrag(position: Point): boolean;
  updateDrag(position: Point): void;
  endDrag(isCancelled: boolean): void;
}

export interface ViewportTouchHandlers {
  drag?: DragHandler;
  /** Runs on the JavaScript thread, with a position in the frame. */
  onTap?(position: Point): void;
}

export function useViewportGestures(
  { viewport, bounds }: ViewportController,
  { drag, onTap }: ViewportTouchHandlers,
): ComposedGesture {
  const startPosition = useSharedValue<Point>({ x: 0, y: 0 });
  const isDragging = useSharedValue(false);
  const isMultiTouch = useSharedValue(false);

  function endDrag(isCancelled: boolean): void {
    'worklet';
    if (isDragging.get()) drag?.endDrag(isCancelled);
    isDragging.set(false);
  }

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: DRAG_THRESHOLD,
    onBegin: ({ x, y }) => {
      startPosition.set({ x, y });
    },
    onTouchesDown: ({ numberOfTouches }) => {
      isMultiTouch.set(numberOfTouches > 1);
      // A pinch whose first finger landed on something draggable must not move it.
      if (numberOfTouches > 1) endDrag(true);
    },
    onActivate: () => {
      if (drag && !isMultiTouch.get()) isDragging.set(drag.startDrag(startPosition.get()));
    },
    onUpdate: ({ x, y, changeX, changeY }) => {
      if (isDragging.get()) drag?.updateDrag({ x, y });
      else viewport.set(panViewport(viewport.get(), bounds, { x: changeX, y: changeY }));
    },
    onFinalize: ({ canceled }) => {
      endDrag(canceled);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      viewport.set(zoomViewport(viewport.get(), bounds, scaleChange, { x: focalX, y: focalY }));
    },
  });

  const tap = useTapGesture({
    maxDistance: DRAG_THRESHOLD,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: ({ x, y }) => {
      if (onTap && !isMultiTouch.get()) scheduleOnRN(onTap, { x, y });
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
}
