import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import type { DragEdit } from '@/domain/editorActions';
import type { Point } from '@/domain/geometry';
import type { Scene } from '@/domain/overlayLayout';
import type { RingHandle } from '@/domain/ringHandles';
import type { ViewportController } from '@/hooks/ui/useViewport';
import type { DragHandler } from '@/hooks/ui/useViewportGestures';

import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampPoint, getDistance } from '@/domain/geometry';
import { findTouchedMarkers } from '@/domain/overlayLayout';
import { dragRingHandle, getHandlePosition } from '@/domain/ringHandles';
import { mapToFrame, mapToImage } from '@/domain/viewport';

/** In dp, from the center of a marker or a handle. */
const TOUCH_RADIUS = 24;

type DragSubject = { position: Point } & ({ markerId: number } | { handle: RingHandle });

/** Where a drag is: the dragged point in the photo, the finger in the frame, and the photo's scale. */
export interface DragFocus {
  position: Point;
  finger: Point;
  scale: number;
}

interface Options {
  scene: Scene;
  /** While there are handles, hits cannot be dragged. */
  handles: RingHandle[];
  controller: ViewportController;
  /** Runs on the JavaScript thread for each movement. */
  onUpdate(edit: DragEdit): void;
  /** Runs on the JavaScript thread; `edit` is null for a cancelled drag. */
  onEnd(edit: DragEdit | null): void;
}

interface SceneDrag {
  /** Follows `scene`, and the finger during a drag. */
  liveScene: DerivedValue<Scene>;
  focus: SharedValue<DragFocus | null>;
  drag: DragHandler;
}

/** Drags hits and ring handles on the UI thread. */
export function useSceneDrag(options: Options): SceneDrag {
  const { scene, handles, onUpdate, onEnd } = options;
  const { transform, bounds } = options.controller;
  const liveScene = useSharedValue(scene);
  const focus = useSharedValue<DragFocus | null>(null);
  const start = useSharedValue<{ subject: DragSubject; touch: Point; scene: Scene } | null>(null);

  useEffect(() => liveScene.set(scene), [liveScene, scene]);

  function findHandle(finger: Point): DragSubject | undefined {
    'worklet';
    const { rings } = liveScene.get();
    return handles
      .map((handle) => {
        const position = getHandlePosition(rings, handle);
        const distance = getDistance(mapToFrame(transform.get(), position), finger);
        return { handle, position, distance };
      })
      .filter(({ distance }) => distance <= TOUCH_RADIUS)
      .sort((first, second) => first.distance - second.distance)[0];
  }

  function findHit(finger: Point): DragSubject | undefined {
    'worklet';
    const { markers, selectedMarkerId } = liveScene.get();
    const hits = markers.filter(({ type }) => type !== 'unscored');
    const touched = findTouchedMarkers(hits, transform.get(), finger, TOUCH_RADIUS);
    // Of the shots through one hole, the selected one moves.
    const stacked = touched.filter((marker) => getDistance(marker, touched[0] ?? marker) === 0);
    const marker = stacked.find(({ id }) => id === selectedMarkerId) ?? stacked[0];
    return marker && { markerId: marker.id, position: { x: marker.x, y: marker.y } };
  }

  function startDrag(finger: Point): boolean {
    'worklet';
    const subject = handles.length > 0 ? findHandle(finger) : findHit(finger);
    if (!subject) return false;
    start.set({ subject, touch: mapToImage(transform.get(), finger), scene: liveScene.get() });
    return true;
  }

  function getEdit(subject: DragSubject, position: Point): DragEdit {
    'worklet';
    return 'handle' in subject
      ? { rings: liveScene.get().rings }
      : { holeId: subject.markerId, position };
  }

  function updateDrag(finger: Point): void {
    'worklet';
    const dragStart = start.get();
    if (!dragStart) return;
    const { subject, touch, scene: startScene } = dragStart;
    const current = mapToImage(transform.get(), finger);
    let position = {
      x: subject.position.x + current.x - touch.x,
      y: subject.position.y + current.y - touch.y,
    };
    if ('handle' in subject) {
      if (subject.handle.type === 'move') position = clampPoint(position, bounds.imageSize);
      const rings = dragRingHandle(startScene.rings, subject.handle, position);
      if (rings) liveScene.set({ ...startScene, rings });
    } else {
      position = clampPoint(position, bounds.imageSize);
      const { x, y } = position;
      const markers = startScene.markers.map((marker) =>
        marker.id === subject.markerId ? { ...marker, x, y } : marker,
      );
      liveScene.set({ ...startScene, markers, selectedMarkerId: subject.markerId });
    }
    focus.set({ position, finger, scale: transform.get().scale });
    scheduleOnRN(onUpdate, getEdit(subject, position));
  }

  function endDrag(isCancelled: boolean): void {
    'worklet';
    const dragStart = start.get();
    const dragEnd = focus.get();
    start.set(null);
    focus.set(null);
    if (!dragStart || !dragEnd) return;
    if (isCancelled) liveScene.set(dragStart.scene);
    scheduleOnRN(onEnd, isCancelled ? null : getEdit(dragStart.subject, dragEnd.position));
  }

  return { liveScene, focus, drag: { startDrag, updateDrag, endDrag } };
}
