import type { DerivedValue } from 'react-native-reanimated';
import type { Scene } from '@/domain/overlayLayout';
import type { ViewportBounds } from '@/domain/viewport';
import type { DragFocus } from '@/hooks/scoring/useSceneDrag';

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { evidenceColors } from '@/assets/theme';
import { TransformedImage } from '@/components/molecules';
import { clampNumber } from '@/domain/geometry';

import { SceneLines } from './SceneLines';

/** Lengths are in dp. */
const RADIUS = 60;
/** From the finger to the magnifier's center. */
const FINGER_CLEARANCE = 112;
const MAGNIFICATION = 3;
/** Past this length of the magnified photo, a hole would fill the magnifier. */
const MAX_PHOTO_LENGTH = 3000;
const DOT_RADIUS = 2;

interface Props {
  uri: string;
  bounds: ViewportBounds;
  scene: DerivedValue<Scene>;
  focus: DerivedValue<DragFocus | null>;
}

/** Shows what the finger covers during a drag: above the finger, or beside it near the top. */
export function Magnifier({ uri, bounds, scene, focus }: Props) {
  const { imageSize, frameSize } = bounds;
  const maxScale = MAX_PHOTO_LENGTH / Math.max(imageSize.width, imageSize.height);

  const transform = useDerivedValue(() => {
    const current = focus.get();
    if (!current) return { scale: 1, offsetX: 0, offsetY: 0 };
    const scale = Math.max(current.scale, Math.min(current.scale * MAGNIFICATION, maxScale));
    const { x, y } = current.position;
    return { scale, offsetX: RADIUS - x * scale, offsetY: RADIUS - y * scale };
  });

  const positionStyle = useAnimatedStyle(() => {
    const finger = focus.get()?.finger ?? { x: 0, y: 0 };
    const isAbove = finger.y >= FINGER_CLEARANCE + RADIUS;
    const side = finger.x < frameSize.width / 2 ? 1 : -1;
    const x = isAbove ? finger.x : finger.x + side * FINGER_CLEARANCE;
    const y = finger.y - FINGER_CLEARANCE;
    return {
      opacity: focus.get() ? 1 : 0,
      transform: [
        { translateX: clampNumber(x - RADIUS, 0, frameSize.width - 2 * RADIUS) },
        { translateY: clampNumber(y - RADIUS, 0, frameSize.height - 2 * RADIUS) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.lens, positionStyle]} testID="magnifier">
      <TransformedImage imageSize={imageSize} transform={transform} uri={uri} />
      <SceneLines scene={scene} transform={transform} />
      <View style={styles.rim}>
        <View style={styles.dot} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    backgroundColor: evidenceColors.canvas,
    borderRadius: RADIUS,
    height: 2 * RADIUS,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    width: 2 * RADIUS,
  },
  rim: {
    alignItems: 'center',
    borderColor: evidenceColors.selectedMarker,
    borderRadius: RADIUS,
    borderWidth: 3,
    flex: 1,
    justifyContent: 'center',
  },
  dot: {
    backgroundColor: evidenceColors.hitMarker,
    borderRadius: DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    width: 2 * DOT_RADIUS,
  },
});
