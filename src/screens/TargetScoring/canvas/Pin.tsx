import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { Point } from '@/domain/geometry';

import { StyleSheet, Text } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { evidenceColors, fontFamilies } from '@/assets/theme';

import { BADGE_FONT_SIZE } from './overlayStyles';

/** Centers in the frame, by key. */
export type PinPositions = Record<number, Point>;

interface Props {
  positions: DerivedValue<PinPositions>;
  positionKey: number;
  radius: number;
  color: string;
  testID: string;
  /** A short text, or an icon. */
  children: ReactNode;
}

/** A disc that follows a point of the photo and keeps its size. */
export function Pin({ positions, positionKey, radius, color, testID, children }: Props) {
  const positionStyle = useAnimatedStyle(() => {
    const position = positions.get()[positionKey];
    return {
      opacity: position ? 1 : 0,
      transform: [
        { translateX: (position?.x ?? 0) - radius },
        { translateY: (position?.y ?? 0) - radius },
      ],
    };
  });
  const discStyle = {
    backgroundColor: color,
    borderRadius: radius,
    height: 2 * radius,
    minWidth: 2 * radius,
  };

  return (
    <Animated.View style={[styles.pin, discStyle, positionStyle]} testID={testID}>
      {typeof children === 'string' ? (
        <Text allowFontScaling={false} style={styles.text}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    borderColor: evidenceColors.canvas,
    borderWidth: 1,
    justifyContent: 'center',
    left: 0,
    position: 'absolute',
    top: 0,
  },
  text: {
    color: evidenceColors.ink,
    fontFamily: fontFamilies.bold,
    fontSize: BADGE_FONT_SIZE,
    includeFontPadding: false,
    paddingHorizontal: 1,
  },
});
