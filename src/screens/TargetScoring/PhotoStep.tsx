import type { ScoringTask } from '@/hooks/scoring/scoringTask';

import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, Column, Row, Text } from '@/components/atoms';
import { ErrorState } from '@/components/molecules';
import { ZoomableView } from '@/components/organisms';
import { useEvidenceUri } from '@/hooks/evidence/useEvidenceUri';
import { useInitialEditorState } from '@/hooks/scoring/useInitialEditorState';
import { useColors } from '@/hooks/theme/useColors';
import { useViewport } from '@/hooks/ui/useViewport';

import { EditorStep } from './EditorStep';
import { RetakeButton } from './RetakeButton';
import { ScoringLayout } from './ScoringLayout';

/** Loads the photo and runs the detector, then opens the editor. Mount it once for each photo. */
export function PhotoStep({ task }: { task: ScoringTask }) {
  const colors = useColors();
  const evidence = useEvidenceUri(task.photo.rawHash);
  const controller = useViewport(task.photo);
  const { initialState, skipDetection } = useInitialEditorState(task);
  const layoutProps = {
    session: task.draft.content,
    sheet: task.sheet,
    actions: <RetakeButton task={task} />,
  };

  if (evidence.status === 'unavailable') {
    return (
      <ScoringLayout layout="scroll" {...layoutProps}>
        <ErrorState
          message="Connect to download it, or take a new photo."
          onRetry={evidence.retry}
          title="This photo is not on the phone"
        />
      </ScoringLayout>
    );
  }
  if (evidence.status === 'ready' && initialState) {
    return <EditorStep initialState={initialState} task={task} uri={evidence.uri} />;
  }
  return (
    <ScoringLayout
      footer={
        !initialState && (
          <Button label="Place rings by hand" onPress={skipDetection} variant="secondary" />
        )
      }
      {...layoutProps}
    >
      <Column fill>
        {evidence.status === 'ready' && (
          <ZoomableView controller={controller} label="Photo being scanned" uri={evidence.uri} />
        )}
      </Column>
      <Row justify="center" role="status" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="bodyStrong">
          {initialState ? 'Opening the photo' : 'Finding rings and hits'}
        </Text>
      </Row>
    </ScoringLayout>
  );
}

const styles = StyleSheet.create({
  // As high as the editor's panel, so that the photo stays in place when that appears.
  progress: { minHeight: 160, paddingHorizontal: spacing.gutter },
});
