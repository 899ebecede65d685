import type { Dispatch, Ref, SetStateAction } from 'react';
import type { PadPoint, Stroke } from '@/domain/signatureStrokes';

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { evidenceColors, lightColors, radii, spacing } from '@/assets/theme';
import { Text } from '@/components/atoms';
import {
  convertToPadPoint,
  createStrokePath,
  isSignature,
  PAD_SIZE,
} from '@/domain/signatureStrokes';
import { useColors } from '@/hooks/theme/useColors';

const INK_WIDTH = 5;

/** Memoized, so that a moving finger rebuilds only the stroke that it is drawing. */
const InkStroke = memo(function InkStroke({ stroke }: { stroke: Stroke }) {
  return (
    <Path
      d={createStrokePath(stroke)}
      fill="none"
      stroke={evidenceColors.ink}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeWidth={INK_WIDTH}
    />
  );
});

interface Props {
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
  /** The paper and the ink without the guide line, for `captureView`. */
  paperRef: Ref<View>;
}

export function SignaturePad({ strokes, setStrokes, paperRef }: Props) {
  const colors = useColors();
  const [padWidth, setPadWidth] = useState(PAD_SIZE.width);
  const [isDrawing, setIsDrawing] = useState(false);
  const hasOnlyDots = !isDrawing && strokes.length > 0 && !isSignature(strokes);

  function beginStroke(touch: PadPoint): void {
    const point = convertToPadPoint(touch, padWidth);
    setIsDrawing(true);
    setStrokes((current) => [...current, [point]]);
  }

  function extendStroke(touch: PadPoint): void {
    const point = convertToPadPoint(touch, padWidth);
    setStrokes((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  }

  const drawing = usePanGesture({
    maxPointers: 1,
    minDistance: 0,
    onBegin: beginStroke,
    onFinalize: () => setIsDrawing(false),
    onUpdate: extendStroke,
    runOnJS: true,
  });

  return (
    <View style={[styles.frame, { borderColor: colors.border }]}>
      <GestureDetector gesture={drawing}>
        <View
          accessible
          aria-label="Signature pad"
          collapsable={false}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width || padWidth)}
          role="img"
        >
          <View collapsable={false} ref={paperRef} style={styles.paper}>
            <Svg height="100%" viewBox={`0 0 ${PAD_SIZE.width} ${PAD_SIZE.height}`} width="100%">
              {strokes.map((stroke, index) => (
                <InkStroke key={index} stroke={stroke} />
              ))}
            </Svg>
          </View>
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.guide}>
        <Text allowFontScaling={false} style={styles.guideText} variant="caption">
          {hasOnlyDots ? 'A dot is not a signature' : 'Sign above the line, then accept'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  paper: {
    aspectRatio: PAD_SIZE.width / PAD_SIZE.height,
    backgroundColor: evidenceColors.paper,
    pointerEvents: 'none',
  },
  guide: {
    borderColor: evidenceColors.excludedMarker,
    borderTopWidth: 1,
    bottom: spacing.card,
    left: spacing.gutter,
    paddingTop: spacing.small,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.gutter,
  },
  guideText: { color: lightColors.textSecondary },
});
