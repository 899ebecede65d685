import type { ComponentProps } from 'react';
import type { EditorState } from '@/domain/editorState';
import type { ScoringTask } from '@/hooks/scoring/scoringTask';

import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, IconButton } from '@/components/atoms';
import { fitViewport } from '@/domain/viewport';
import { useScoreSaving } from '@/hooks/scoring/useScoreSaving';
import { useScoringEditor } from '@/hooks/scoring/useScoringEditor';
import { useViewport } from '@/hooks/ui/useViewport';

import { AnnotatedImageView } from './AnnotatedImageView';
import { CanvasControls } from './canvas/CanvasControls';
import { TargetCanvas } from './canvas/TargetCanvas';
import { HitListSheet } from './HitListSheet';
import { RingPanel } from './panels/RingPanel';
import { ScorePanel } from './panels/ScorePanel';
import { RetakeButton } from './RetakeButton';
import { SameSheetDialog } from './SameSheetDialog';
import { ScoringLayout } from './ScoringLayout';

/** How much of the photo around a hit its close-up shows, in hole radii. */
const CLOSE_UP_RADII = 9;

interface Props {
  task: ScoringTask;
  uri: string;
  initialState: EditorState;
}

export function EditorStep({ task, uri, initialState }: Props) {
  const { stage } = task.sheet;
  const editor = useScoringEditor(task, initialState);
  const { isSaving, renderRequest, saveScore } = useScoreSaving(task, editor);
  const controller = useViewport(task.photo);
  const [dialog, setDialog] = useState<'list' | 'sameSheet' | null>(null);
  const [selectedRingIndex, setSelectedRingIndex] = useState<number | null>(null);
  const { isAdjustingRings, surplusCount } = editor;

  function reviewNextHit(): void {
    const flagged = editor.hits.filter((hit) => hit.reviewReason);
    const hit = flagged.find(({ id }) => id > (editor.selectedHole?.id ?? 0)) ?? flagged[0];
    if (!hit) return;
    const corners = [-CLOSE_UP_RADII, CLOSE_UP_RADII].map((radii) => ({
      x: hit.x + radii * hit.radius,
      y: hit.y + radii * hit.radius,
    }));
    editor.selectHole(hit.id);
    controller.animateTo(fitViewport(corners, controller.bounds, 0));
  }

  function confirmRings(): void {
    setSelectedRingIndex(null);
    editor.confirmRings();
  }

  function getPrimaryAction(): ComponentProps<typeof Button> {
    if (isAdjustingRings) return { icon: Check, label: 'Use these rings', onPress: confirmRings };
    if (surplusCount <= 0) return { icon: Check, label: 'Save score', onPress: saveScore };
    return { label: 'Too many hits to save', isDisabled: true, onPress: saveScore };
  }

  return (
    <ScoringLayout
      actions={
        <>
          <IconButton
            icon={Undo}
            isDisabled={!editor.canUndo || isSaving}
            label="Undo"
            onPress={editor.undoEdit}
          />
          <RetakeButton
            hasEdits={editor.canUndo || editor.holes.some((hole) => hole.origin === 'manual')}
            isDisabled={isSaving}
            task={task}
          />
        </>
      }
      // One button for every mode, so that a double tap on "Use these rings" cannot also save.
      footer={<Button {...getPrimaryAction()} />}
      session={task.draft.content}
      sheet={task.sheet}
    >
      <View style={[styles.editor, isSaving && styles.locked]}>
        <TargetCanvas
          controller={controller}
          editor={editor}
          selectedRingIndex={selectedRingIndex}
          stage={stage}
          uri={uri}
        >
          <CanvasControls
            editor={editor}
            onOpenSameSheet={() => setDialog('sameSheet')}
            onReviewNext={reviewNextHit}
            task={task}
          />
        </TargetCanvas>
        <ScrollView contentContainerStyle={styles.panelContent} style={styles.panel}>
          {isAdjustingRings ? (
            <RingPanel
              editor={editor}
              onSelectRing={setSelectedRingIndex}
              selectedRingIndex={selectedRingIndex}
            />
          ) : (
            <ScorePanel
              editor={editor}
              onOpenList={() => setDialog('list')}
              onReviewNext={reviewNextHit}
              task={task}
            />
          )}
        </ScrollView>
      </View>
      {dialog === 'list' && (
        <HitListSheet editor={editor} onDismiss={() => setDialog(null)} stage={stage} />
      )}
      {dialog === 'sameSheet' && (
        <SameSheetDialog editor={editor} onDismiss={() => setDialog(null)} />
      )}
      {renderRequest && (
        <AnnotatedImageView editor={editor} request={renderRequest} task={task} uri={uri} />
      )}
    </ScoringLayout>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  locked: { pointerEvents: 'none' },
  panel: { flexGrow: 0, maxHeight: '50%' },
  panelContent: {
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tight,
  },
});
