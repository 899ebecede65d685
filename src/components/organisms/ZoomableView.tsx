import type { ReactNode } from 'react';
import type { ViewportController } from '@/hooks/ui/useViewport';
import type { ViewportTouchHandlers } from '@/hooks/ui/useViewportGestures';

import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { evidenceColors, radii, spacing } from '@/assets/theme';
import { IconButton } from '@/components/atoms';
import { TransformedImage } from '@/components/molecules';
import { useColors } from '@/hooks/theme/useColors';
import { useViewportGestures } from '@/hooks/ui/useViewportGestures';

const ZOOM_STEP = 2;

interface Props extends ViewportTouchHandlers {
  uri: string;
  /** Describes the image to screen readers. */
  label: string;
  /** From `useViewport(imageSize)`. */
  controller: ViewportController;
  /** `top` keeps the buttons clear of a caption at the image's foot. */
  buttonEdge?: 'top' | 'bottom';
  /** Drawn over the image, in the coordinates of the frame. It receives no touches. */
  children?: ReactNode;
}

/** An image that fills its parent, with pinch, pan and zoom buttons. */
export function ZoomableView({
  uri,
  label,
  controller,
  buttonEdge = 'bottom',
  children,
  ...touchHandlers
}: Props) {
  const colors = useColors();
  const gesture = useViewportGestures(controller, touchHandlers);
  const { viewport, transform, bounds } = controller;

  function zoomBy(factor: number): void {
    const current = viewport.get();
    controller.animateTo({ ...current, zoom: current.zoom * factor });
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can be laid out with no size.
        if (layout.width > 0 && layout.height > 0) {
          controller.setFrameSize({ width: layout.width, height: layout.height });
        }
      }}
      style={styles.frame}
    >
      <GestureDetector gesture={gesture}>
        <View accessible aria-label={label} collapsable={false} role="img" style={styles.surface}>
          {controller.isMeasured && (
            <View style={styles.content}>
              <TransformedImage imageSize={bounds.imageSize} transform={transform} uri={uri} />
              {children}
            </View>
          )}
        </View>
      </GestureDetector>
      <View
        style={[
          styles.zoomButtons,
          { backgroundColor: colors.surfaceRaised, [buttonEdge]: spacing.gap },
        ]}
      >
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: evidenceColors.canvas, flex: 1, overflow: 'hidden' },
  surface: { flex: 1 },
  content: { flex: 1, pointerEvents: 'none' },
  zoomButtons: {
    borderRadius: radii.pill,
    position: 'absolute',
    right: spacing.small,
  },
});
