import type { DerivedValue } from 'react-native-reanimated';
import type { PathProps } from 'react-native-svg';
import type { OverlayPaths, Scene } from '@/domain/overlayLayout';
import type { FrameTransform } from '@/domain/viewport';

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createOverlayPaths } from '@/domain/overlayLayout';

import { OVERLAY_STROKES } from './overlayStyles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LayerProps extends PathProps {
  paths: DerivedValue<OverlayPaths>;
  layer: keyof OverlayPaths;
}

function LayerPath({ paths, layer, ...props }: LayerProps) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[layer] }));
  return <AnimatedPath animatedProps={animatedProps} {...props} />;
}

interface Props {
  scene: DerivedValue<Scene>;
  transform: DerivedValue<FrameTransform>;
}

/** Rings and markers, redrawn in the frame's own coordinates so that they stay thin and sharp at any zoom. */
export const SceneLines = memo(function SceneLines({ scene, transform }: Props) {
  const paths = useDerivedValue(() => createOverlayPaths(scene.get(), transform.get()));
  return (
    <Svg height="100%" style={StyleSheet.absoluteFill} width="100%">
      {OVERLAY_STROKES.map(({ layer, props }, index) => (
        <LayerPath key={index} layer={layer} paths={paths} {...props} />
      ))}
    </Svg>
  );
});
