import type { ScoringTask } from '@/hooks/scoring/scoringTask';

import { zodResolver } from '@hookform/resolvers/zod';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { spacing } from '@/assets/theme';
import { Button, Column, IconButton, Text } from '@/components/atoms';
import { FormField, Sheet } from '@/components/molecules';
import { CaptureFailureSheet, FormSheet } from '@/components/organisms';
import { formatCount } from '@/domain/formatting';
import { removePendingPhoto } from '@/domain/pendingPhoto';
import { createRequiredTextSchema } from '@/domain/sessionSetup';
import { useTargetCamera } from '@/hooks/scoring/useTargetCamera';
import { useAppDispatch } from '@/hooks/store';
import { updateDraft } from '@/store';

const replacementSchema = z.object({
  reason: createRequiredTextSchema('Say why this photo is being replaced.'),
});

interface ReasonProps {
  onSubmit(reason: string): void;
  onClose(): void;
}

function ReplacementReasonSheet({ onSubmit, onClose }: ReasonProps) {
  const form = useForm({ defaultValues: { reason: '' }, resolver: zodResolver(replacementSchema) });
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      onSave={async ({ reason }) => {
        onSubmit(reason);
        return true;
      }}
      submitLabel="Take new photo"
      title="Replace the saved photo?"
    >
      <Text color="textSecondary">
        The saved photo stays in the record as evidence, with your reason. If the guard shot the
        stage again, log a re-fire instead.
      </Text>
      <FormField
        control={form.control}
        label="Reason"
        name="reason"
        placeholder="Glare hid two holes"
      />
    </FormSheet>
  );
}

interface Props {
  task: ScoringTask;
  /** Whether the instructor has work on this photo that a retake would discard. */
  hasEdits?: boolean;
  isDisabled?: boolean;
}

/** The current photo stays until the new one is stored. */
export function RetakeButton({ task, hasEdits = false, isDisabled }: Props) {
  const { sheet, editedTarget, replacedTarget } = task;
  const sessionId = task.draft.content.id;
  const dispatch = useAppDispatch();
  const camera = useTargetCamera(sessionId, sheet);
  const [isAsking, setIsAsking] = useState(false);
  const needsQuestion = hasEdits || !!editedTarget || !!replacedTarget;

  function openCamera(replacementReason?: string): void {
    setIsAsking(false);
    void camera.openCamera(replacementReason);
  }

  function keepSavedPhoto(): Promise<void> {
    return dispatch(updateDraft(sessionId, (draft) => removePendingPhoto(draft, sheet)));
  }

  return (
    <>
      <IconButton
        icon={Camera}
        isDisabled={isDisabled}
        label="Retake photo"
        onPress={() => (needsQuestion ? setIsAsking(true) : openCamera())}
      />
      {isAsking && editedTarget && (
        <ReplacementReasonSheet onClose={() => setIsAsking(false)} onSubmit={openCamera} />
      )}
      {isAsking && !editedTarget && (
        <Sheet onDismiss={() => setIsAsking(false)} title="Retake this photo?">
          <Text color="textSecondary">This photo and your marks on it will be discarded.</Text>
          <Column gap={spacing.small} style={styles.answers}>
            <Button icon={Camera} label="Take new photo" onPress={() => openCamera()} />
            {replacedTarget && (
              <Button
                label={`Go back to the saved photo, ${formatCount(replacedTarget.score, 'point')}`}
                onPress={keepSavedPhoto}
                variant="secondary"
              />
            )}
            <Button label="Cancel" onPress={() => setIsAsking(false)} variant="secondary" />
          </Column>
        </Sheet>
      )}
      {camera.failure && (
        <CaptureFailureSheet
          failure={camera.failure}
          onDismiss={camera.dismissFailure}
          onRetry={camera.retryCapture}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { marginTop: spacing.small },
});
