import type { SessionContent } from '@/domain/record';
import type { CourseSheet } from '@/domain/sheets';

import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useEffectEvent } from 'react';

import { EmptyState } from '@/components/molecules';
import { CaptureFailureActions, CaptureFailureView } from '@/components/organisms';
import { useTargetCamera } from '@/hooks/scoring/useTargetCamera';

import { ScoringLayout } from './ScoringLayout';

interface Props {
  session: SessionContent;
  sheet: CourseSheet;
}

/** Opens the camera at once for a sheet that has no photo. Closing the camera goes back. */
export function CaptureStep({ session, sheet }: Props) {
  const navigation = useNavigation();
  const { failure, openCamera } = useTargetCamera(session.id, sheet);

  async function capturePhoto(): Promise<void> {
    const { status } = await openCamera();
    if (status === 'cancelled' && navigation.isFocused()) navigation.goBack();
  }

  const startCapture = useEffectEvent(capturePhoto);
  useEffect(() => {
    void startCapture();
  }, []);

  return (
    <ScoringLayout
      footer={failure && <CaptureFailureActions failure={failure} onRetry={capturePhoto} />}
      layout="scroll"
      session={session}
      sheet={sheet}
    >
      {failure ? (
        <CaptureFailureView failure={failure} />
      ) : (
        <EmptyState
          icon={Camera}
          message="Stand square to the target and fit the whole sheet in the photo."
          title="Opening the camera"
        />
      )}
    </ScoringLayout>
  );
}
