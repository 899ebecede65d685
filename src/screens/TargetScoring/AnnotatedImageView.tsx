import type { ScoringTask } from '@/hooks/scoring/scoringTask';
import type { RenderRequest } from '@/hooks/scoring/useAnnotatedRender';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import { Fragment, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { evidenceColors, fontFamilies } from '@/assets/theme';
import { FullResolutionImage } from '@/components/atoms';
import { CAPTION_ASPECT_RATIO, getAnnotatedImageSize } from '@/domain/annotatedImage';
import { formatCount, formatDateTime } from '@/domain/formatting';
import { BADGE_RADIUS, createOverlayPaths, placeBadges } from '@/domain/overlayLayout';
import { createMarkers } from '@/domain/scene';
import { computeSheetMaxScore, sumHitValues } from '@/domain/scoring';
import { formatSheetName } from '@/domain/sheets';

import { BADGE_FONT_SIZE, MARKER_COLORS, OVERLAY_STROKES } from './canvas/overlayStyles';

/** The photo's long side in the overlay's units, which sets the weight of its lines and badges. */
const OVERLAY_LONG_SIDE = 900;
/** The caption's coordinates. */
const CAPTION_WIDTH = 600;
const CAPTION_MARGIN = 20;
/** From the middle of a digit down to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.35;

interface Props {
  task: ScoringTask;
  editor: ScoringEditor;
}

function Overlay({ task: { photo, sheet }, editor }: Props) {
  const scale = OVERLAY_LONG_SIDE / Math.max(photo.width, photo.height);
  const transform = { scale, offsetX: 0, offsetY: 0 };
  const holes = editor.holes.map((hole) => ({ ...hole, reviewReason: null }));
  const markers = createMarkers(holes, sheet.stage);
  const paths = createOverlayPaths(
    { rings: editor.state.rings, markers, selectedMarkerId: null, selectedRingIndex: null },
    transform,
  );
  const badges = placeBadges(markers, transform);

  return (
    <Svg
      height="100%"
      style={StyleSheet.absoluteFill}
      viewBox={`0 0 ${photo.width * scale} ${photo.height * scale}`}
      width="100%"
    >
      {OVERLAY_STROKES.map(({ layer, props }, index) => (
        <Path d={paths[layer]} key={index} {...props} />
      ))}
      {markers.map(({ id, label }) => {
        const badge = badges[id];
        if (!badge) return null;
        return (
          <Fragment key={id}>
            <Circle cx={badge.x} cy={badge.y} fill={MARKER_COLORS.hit} r={BADGE_RADIUS} />
            <Text
              fill={evidenceColors.ink}
              fontFamily={fontFamilies.bold}
              fontSize={BADGE_FONT_SIZE}
              textAnchor="middle"
              x={badge.x}
              y={badge.y + BADGE_FONT_SIZE * BASELINE_OFFSET}
            >
              {label}
            </Text>
          </Fragment>
        );
      })}
    </Svg>
  );
}

/** It names no guard: until the seal, a session can be given to another one. */
function Caption({ task: { draft, photo, sheet }, editor: { hits, holes } }: Props) {
  const unscoredCount = holes.length - hits.length;
  const hitCount = `${hits.length} of ${formatCount(sheet.maxHitCount, 'hit')}`;
  const rows = [
    {
      left: formatSheetName(sheet),
      right: `${sumHitValues(hits)} of ${formatCount(computeSheetMaxScore(sheet), 'point')}`,
      style: { fill: evidenceColors.paper, fontFamily: fontFamilies.bold, fontSize: 22, y: 40 },
    },
    {
      left: formatDateTime(photo.capturedAt, draft.content.timeZone),
      right: unscoredCount > 0 ? `${hitCount}, ${unscoredCount} dashed not scored` : hitCount,
      style: { fill: MARKER_COLORS.unscored, fontFamily: fontFamilies.medium, fontSize: 16, y: 68 },
    },
  ];

  return (
    <Svg
      height="100%"
      viewBox={`0 0 ${CAPTION_WIDTH} ${CAPTION_WIDTH * CAPTION_ASPECT_RATIO}`}
      width="100%"
    >
      {rows.map(({ left, right, style }) => (
        <Fragment key={style.y}>
          <Text x={CAPTION_MARGIN} {...style}>
            {left}
          </Text>
          <Text textAnchor="end" x={CAPTION_WIDTH - CAPTION_MARGIN} {...style}>
            {right}
          </Text>
        </Fragment>
      ))}
    </Svg>
  );
}

/** The annotated image, laid out beside the screen with one physical pixel for each of its own. */
export function AnnotatedImageView({
  uri,
  request,
  ...props
}: Props & { uri: string; request: RenderRequest }) {
  const viewRef = useRef<View>(null);
  const { photo } = props.task;
  const size = getAnnotatedImageSize(photo);
  const pixelRatio = PixelRatio.get();
  const photoStyle = { width: size.width / pixelRatio, height: size.photoHeight / pixelRatio };

  return (
    <View aria-hidden style={styles.offScreen}>
      <View
        collapsable={false}
        ref={viewRef}
        style={[styles.image, { width: photoStyle.width, height: size.height / pixelRatio }]}
      >
        <View style={[styles.photo, photoStyle]}>
          <FullResolutionImage
            imageSize={photo}
            onError={() => request.onError(new Error(`The photo at ${uri} did not load.`))}
            onLoad={() => viewRef.current && request.onReady(viewRef.current)}
            style={photoStyle}
            uri={uri}
          />
          <Overlay {...props} />
        </View>
        <View style={styles.caption}>
          <Caption {...props} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { left: -10_000, pointerEvents: 'none', position: 'absolute', top: 0 },
  image: { backgroundColor: evidenceColors.canvas },
  // No target has this color, so the render check sees when the photo is missing from it.
  photo: { backgroundColor: evidenceColors.ringOverlay },
  caption: { flex: 1 },
});
