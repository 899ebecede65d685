import type { DerivedValue } from 'react-native-reanimated';
import type { Marker, Scene } from '@/domain/overlayLayout';
import type { FrameTransform } from '@/domain/viewport';

import { useDerivedValue } from 'react-native-reanimated';

import { BADGE_RADIUS, placeBadges } from '@/domain/overlayLayout';

import { MARKER_COLORS } from './overlayStyles';
import { Pin } from './Pin';

/** In a crowded group, a badge that would cover other holes appears only when zoomed in. */
const MAX_OVERLAP = 40;

interface Props {
  markers: Marker[];
  scene: DerivedValue<Scene>;
  transform: DerivedValue<FrameTransform>;
}

export function ValueBadges({ markers, scene, transform }: Props) {
  const positions = useDerivedValue(() =>
    placeBadges(scene.get().markers, transform.get(), MAX_OVERLAP),
  );
  return markers
    .filter((marker) => marker.label !== null)
    .map(({ id, type, label }) => (
      <Pin
        color={MARKER_COLORS[type]}
        key={id}
        positionKey={id}
        positions={positions}
        radius={BADGE_RADIUS}
        testID="value-badge"
      >
        {label}
      </Pin>
    ));
}
