import type { LucideIcon } from 'lucide-react-native';
import type { DerivedValue } from 'react-native-reanimated';
import type { Scene } from '@/domain/overlayLayout';
import type { RingHandle } from '@/domain/ringHandles';
import type { FrameTransform } from '@/domain/viewport';
import type { PinPositions } from './Pin';

import Move from 'lucide-react-native/icons/move';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useDerivedValue } from 'react-native-reanimated';

import { evidenceColors } from '@/assets/theme';
import { BADGE_RADIUS } from '@/domain/overlayLayout';
import { getLinePoint, listRingSizes, projectToPhoto } from '@/domain/ringGeometry';
import { getHandlePosition } from '@/domain/ringHandles';
import { mapToFrame } from '@/domain/viewport';

import { Pin } from './Pin';

const HANDLE_RADIUS = 14;
/** Ring values stand at the lower left, where no handle is. */
const LABEL_ANGLE = (3 * Math.PI) / 4;

function describeHandle(handle: RingHandle): { Glyph: LucideIcon; name: string } {
  if (!('axis' in handle)) {
    const Glyph = { move: Move, scale: MoveDiagonal, rotate: RotateCw }[handle.type];
    return { Glyph, name: handle.type };
  }
  const Glyph = handle.axis === 'x' ? MoveHorizontal : MoveVertical;
  return { Glyph, name: `${handle.type}-${handle.axis}` };
}

interface Props {
  handles: RingHandle[];
  ringValues: number[];
  scene: DerivedValue<Scene>;
  transform: DerivedValue<FrameTransform>;
}

/** Each ring's value on its line, and the handles that adjust the rings. */
export function RingHandles({ handles, ringValues, scene, transform }: Props) {
  const handlePositions = useDerivedValue<PinPositions>(() =>
    handles.map((handle) =>
      mapToFrame(transform.get(), getHandlePosition(scene.get().rings, handle)),
    ),
  );
  const labelPositions = useDerivedValue<PinPositions>(() => {
    const { rings } = scene.get();
    return listRingSizes(rings).map((size) =>
      mapToFrame(transform.get(), projectToPhoto(rings, getLinePoint(size, LABEL_ANGLE))),
    );
  });

  return (
    <>
      {handles.map(describeHandle).map(({ Glyph, name }, index) => (
        <Pin
          color={evidenceColors.selectedMarker}
          key={index}
          positionKey={index}
          positions={handlePositions}
          radius={HANDLE_RADIUS}
          testID={`ring-handle-${name}`}
        >
          <Glyph color={evidenceColors.ink} size={16} />
        </Pin>
      ))}
      {ringValues.map((value, ringIndex) => (
        <Pin
          color={evidenceColors.ringOverlay}
          key={ringIndex}
          positionKey={ringIndex}
          positions={labelPositions}
          radius={BADGE_RADIUS}
          testID="ring-value"
        >
          {String(value)}
        </Pin>
      ))}
    </>
  );
}
