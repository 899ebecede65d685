import type { DerivedValue } from 'react-native-reanimated';
import type { Marker, Scene } from '@/domain/overlayLayout';
import type { FrameTransform } from '@/domain/viewport';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';
import type { PinPositions } from './Pin';

import { useDerivedValue } from 'react-native-reanimated';

import { BADGE_RADIUS, placeBadges } from '@/domain/overlayLayout';
import { formatBadge } from '@/domain/scene';
import { useLiveHitValue } from '@/hooks/scoring/useLiveScore';

import { MARKER_COLORS } from './overlayStyles';
import { Pin } from './Pin';

/** In a crowded group, a badge that would cover other holes appears only when zoomed in. */
const MAX_OVERLAP = 40;

interface BadgeProps {
  editor: ScoringEditor;
  marker: Marker;
  positions: DerivedValue<PinPositions>;
}

function ValueBadge({ editor, marker: { id, type }, positions }: BadgeProps) {
  const value = useLiveHitValue(editor, id);
  return (
    <Pin
      color={MARKER_COLORS[type]}
      positionKey={id}
      positions={positions}
      radius={BADGE_RADIUS}
      testID="value-badge"
    >
      {formatBadge(type, value)}
    </Pin>
  );
}

interface Props {
  editor: ScoringEditor;
  markers: Marker[];
  scene: DerivedValue<Scene>;
  transform: DerivedValue<FrameTransform>;
}

export function ValueBadges({ editor, markers, scene, transform }: Props) {
  const positions = useDerivedValue(() =>
    placeBadges(scene.get().markers, transform.get(), MAX_OVERLAP),
  );
  return markers
    .filter((marker) => marker.label !== null)
    .map((marker) => (
      <ValueBadge editor={editor} key={marker.id} marker={marker} positions={positions} />
    ));
}
