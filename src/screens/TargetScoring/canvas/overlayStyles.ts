import type { PathProps } from 'react-native-svg';
import type { Marker, OverlayPaths } from '@/domain/overlayLayout';

import { evidenceColors } from '@/assets/theme';

const HALO_WIDTH = 1.5;
export const BADGE_FONT_SIZE = 10;

interface Stroke {
  layer: keyof OverlayPaths;
  props: Pick<PathProps, 'stroke' | 'strokeWidth' | 'strokeDasharray' | 'strokeOpacity' | 'fill'>;
}

export const MARKER_COLORS: Record<Marker['type'], string> = {
  hit: evidenceColors.hitMarker,
  flagged: evidenceColors.flaggedMarker,
  unscored: evidenceColors.excludedMarker,
};

/** A dark halo under each line keeps it visible on white paper. */
function createStrokes(
  layer: Stroke['layer'],
  stroke: string,
  strokeWidth: number,
  strokeDasharray?: number[],
): Stroke[] {
  const halo = {
    stroke: evidenceColors.canvas,
    strokeOpacity: 0.65,
    strokeWidth: strokeWidth + HALO_WIDTH,
  };
  return [
    { layer, props: { fill: 'none', ...halo } },
    { layer, props: { fill: 'none', stroke, strokeDasharray, strokeWidth } },
  ];
}

/** In drawing order. */
export const OVERLAY_STROKES: Stroke[] = [
  ...createStrokes('rings', evidenceColors.ringOverlay, 1.5),
  ...createStrokes('unscored', MARKER_COLORS.unscored, 1.25, [3, 2.5]),
  ...createStrokes('hit', MARKER_COLORS.hit, 2),
  ...createStrokes('flagged', MARKER_COLORS.flagged, 2),
  ...createStrokes('selection', evidenceColors.selectedMarker, 2.25),
];
