import type { Scene } from '@/domain/overlayLayout';
import type { Viewport } from '@/domain/viewport';
import type { ViewportController } from '@/hooks/ui/useViewport';

import { useEffect, useEffectEvent, useRef } from 'react';

import { listSceneExtent } from '@/domain/scene';
import { fitViewport, isSameViewport } from '@/domain/viewport';

/** In dp, around the rings and the holes: a marker at the edge stays clear of the pills. */
const SCENE_PADDING = 52;

/**
 * Frames the whole scene on opening and when `isAdjustingRings` changes. A resize of the frame
 * frames it again, unless the instructor has zoomed or panned since.
 */
export function useSceneFraming(
  scene: Scene,
  { viewport, bounds, isMeasured, animateTo }: ViewportController,
  isAdjustingRings: boolean,
): void {
  const framedViewport = useRef<Viewport>(null);

  function frameScene(): void {
    framedViewport.current = fitViewport(listSceneExtent(scene), bounds, SCENE_PADDING);
    animateTo(framedViewport.current);
  }

  const handleResize = useEffectEvent(() => {
    const framed = framedViewport.current;
    if (framed && isSameViewport(framed, viewport.get())) frameScene();
  });
  useEffect(() => handleResize(), [bounds]);

  const handleModeChange = useEffectEvent(frameScene);
  useEffect(() => {
    if (isMeasured) handleModeChange();
  }, [isAdjustingRings, isMeasured]);
}
