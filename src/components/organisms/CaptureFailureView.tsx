import type { CaptureFailure } from '@/hooks/capture/usePhotoCapture';
import type { PressHandler } from '@/hooks/ui/usePressGuard';

import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';

import { spacing } from '@/assets/theme';
import { Button, Column, Text } from '@/components/atoms';
import { EmptyState, Sheet } from '@/components/molecules';
import { useServices } from '@/platform/ServicesContext';

interface Props {
  failure: CaptureFailure;
  onRetry: PressHandler;
}

function describeFailure(failure: CaptureFailure): { title: string; message: string } {
  switch (failure.status) {
    case 'denied':
      return {
        title: 'Camera access is off',
        message:
          'RangeSeal needs the camera to take photos as evidence. They can’t come from the gallery. Allow the camera in your phone’s settings, then try again.',
      };
    case 'unavailable':
      return {
        title: 'The camera didn’t open',
        message: 'Close any other app that is using the camera, then try again.',
      };
    case 'rejected':
      return { title: 'The photo wasn’t saved', message: failure.message };
  }
}

export function CaptureFailureActions({ failure, onRetry }: Props) {
  const { camera } = useServices();
  const isDenied = failure.status === 'denied';
  return (
    <Column gap={spacing.small}>
      <Button
        icon={Camera}
        label="Try again"
        onPress={onRetry}
        variant={isDenied ? 'secondary' : 'primary'}
      />
      {isDenied && (
        <Button icon={Settings} label="Open settings" onPress={() => camera.openSystemSettings()} />
      )}
    </Column>
  );
}

/** Fills a screen whose footer holds `CaptureFailureActions`. */
export function CaptureFailureView({ failure }: Pick<Props, 'failure'>) {
  return <EmptyState icon={CameraOff} tone="warning" {...describeFailure(failure)} />;
}

/** The explanation and its actions, over a screen that has other content. */
export function CaptureFailureSheet({ onDismiss, ...props }: Props & { onDismiss(): void }) {
  const { title, message } = describeFailure(props.failure);
  return (
    <Sheet onDismiss={onDismiss} title={title}>
      <Text color="textSecondary">{message}</Text>
      <CaptureFailureActions {...props} />
      <Button label="Not now" onPress={onDismiss} variant="link" />
    </Sheet>
  );
}
