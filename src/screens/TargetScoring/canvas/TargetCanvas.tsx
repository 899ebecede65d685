import type { ReactNode } from 'react';
import type { Stage } from '@/domain/course';
import type { Point } from '@/domain/geometry';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';
import type { ViewportController } from '@/hooks/ui/useViewport';

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZoomableView } from '@/components/organisms';
import { getDistance, isInside } from '@/domain/geometry';
import { findTouchedMarkers } from '@/domain/overlayLayout';
import { listRingHandles } from '@/domain/ringHandles';
import { createMarkers } from '@/domain/scene';
import { mapToImage } from '@/domain/viewport';
import { useSceneDrag } from '@/hooks/scoring/useSceneDrag';
import { useSceneFraming } from '@/hooks/scoring/useSceneFraming';

import { Magnifier } from './Magnifier';
import { RingHandles } from './RingHandles';
import { SceneLines } from './SceneLines';
import { ValueBadges } from './ValueBadges';

/** In dp. It is smaller than a drag's reach, so that a hit can be added close to another. */
const TAP_RADIUS = 18;

interface Props {
  uri: string;
  stage: Stage;
  editor: ScoringEditor;
  controller: ViewportController;
  /** The ring that is being resized alone. */
  selectedRingIndex: number | null;
  /** Controls over the photo. */
  children: ReactNode;
}

export function TargetCanvas({
  uri,
  stage,
  editor,
  controller,
  selectedRingIndex,
  children,
}: Props) {
  const { holes, isAdjustingRings } = editor;
  const { rings } = editor.state;
  const { transform, bounds } = controller;
  const selectedMarkerId = editor.selectedHole?.id ?? null;

  const scene = useMemo(
    () => ({ rings, markers: createMarkers(holes, stage), selectedMarkerId, selectedRingIndex }),
    [holes, rings, selectedMarkerId, selectedRingIndex, stage],
  );
  const handles = useMemo(
    () => (isAdjustingRings ? listRingHandles(rings.shape, selectedRingIndex) : []),
    [isAdjustingRings, rings.shape, selectedRingIndex],
  );
  const { liveScene, focus, drag } = useSceneDrag({
    scene,
    handles,
    controller,
    onUpdate: editor.previewDrag,
    onEnd: editor.finishDrag,
  });
  useSceneFraming(scene, controller, isAdjustingRings);

  function handleTap(finger: Point): void {
    if (isAdjustingRings) return;
    const touched = findTouchedMarkers(scene.markers, transform.get(), finger, TAP_RADIUS);
    const [nearest] = touched;
    const position = mapToImage(transform.get(), finger);
    if (nearest) {
      // Repeated taps step through the marks in one hole, then clear the selection.
      const stacked = touched.filter((marker) => getDistance(marker, nearest) < nearest.radius / 2);
      const selectedIndex = stacked.findIndex(({ id }) => id === selectedMarkerId);
      editor.selectHole(stacked[selectedIndex + 1]?.id ?? null);
    } else if (isInside(position, bounds.imageSize)) {
      editor.addHit(position);
    } else {
      editor.selectHole(null);
    }
  }

  return (
    <View style={styles.canvas}>
      <ZoomableView
        controller={controller}
        drag={drag}
        label="Target photo"
        onTap={handleTap}
        uri={uri}
      >
        <SceneLines scene={liveScene} transform={transform} />
        {isAdjustingRings ? (
          <RingHandles
            handles={handles}
            ringValues={stage.ringValues}
            scene={liveScene}
            transform={transform}
          />
        ) : (
          <ValueBadges
            editor={editor}
            markers={scene.markers}
            scene={liveScene}
            transform={transform}
          />
        )}
      </ZoomableView>
      {children}
      <Magnifier bounds={bounds} focus={focus} scene={liveScene} uri={uri} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
