import type { ScoringTask } from '@/hooks/scoring/scoringTask';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { spacing } from '@/assets/theme';
import { Button, Column, Text } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { listUncertainSurplus } from '@/domain/editorActions';
import { formatCount } from '@/domain/formatting';
import { formatSheetName, getSheet } from '@/domain/sheets';

interface Props {
  task: ScoringTask;
  editor: ScoringEditor;
  onReviewNext(): void;
}

/** The most pressing thing to do while no hole is selected. */
export function ScoreGuidance({ task, editor, onReviewNext }: Props) {
  const { draft, sheet, photo } = task;
  const { hits, surplusCount } = editor;
  const flaggedCount = hits.filter((hit) => hit.reviewReason).length;
  const unscoredPhoto = draft.pendingPhotos.find(
    ({ stageOrder, capturedAt }) =>
      stageOrder !== photo.stageOrder && capturedAt < photo.capturedAt,
  );
  const unscoredNotice = unscoredPhoto && (
    <Notice
      message="If this is the same paper, score that photo first, so that each hole goes to its own stage."
      title={`${formatSheetName(getSheet(draft.content.course, unscoredPhoto))} is not scored yet`}
    />
  );

  if (surplusCount > 0) {
    const uncertainCount = listUncertainSurplus(editor.state, sheet.maxHitCount).length;
    return (
      <Column gap={spacing.small}>
        {unscoredNotice}
        <Column accessible gap={0} role="alert">
          <Text color="error" variant="bodyStrong">
            {hits.length} holes found, {sheet.maxHitCount} allowed
          </Text>
          <Text color="textSecondary" variant="caption">
            Tap each extra hole, then Leave out.
          </Text>
        </Column>
        {uncertainCount > 0 ? (
          <Button
            isCompact
            label={`Leave out ${formatCount(uncertainCount, 'uncertain hole')}`}
            onPress={editor.excludeUncertainSurplus}
            variant="secondary"
          />
        ) : (
          <Button
            isCompact
            label="Clear all and mark by hand"
            onPress={editor.removeAllHits}
            variant="secondary"
          />
        )}
      </Column>
    );
  }
  if (unscoredNotice) return unscoredNotice;
  if (flaggedCount > 0) {
    return (
      <Notice
        icon={CircleQuestionMark}
        message="Look closely, then tap the right value."
        onPress={onReviewNext}
        title={`${formatCount(flaggedCount, 'hit needs', 'hits need')} a second look`}
      />
    );
  }
  return (
    <Notice
      message="Tap or drag a marker to edit."
      title={surplusCount === 0 ? 'Every shot is marked' : 'Tap a hole to add a hit'}
      tone={surplusCount === 0 ? 'success' : 'neutral'}
    />
  );
}
