import type { ScoringTask } from '@/hooks/scoring/scoringTask';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { spacing } from '@/assets/theme';
import { Button, Column, Text } from '@/components/atoms';
import { Notice } from '@/components/molecules';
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
    return (
      <Column gap={spacing.small}>
        {unscoredNotice}
        <Text color="error" role="alert" variant="caption">
          {hits.length} holes are marked, and this target allows {sheet.maxHitCount}. Tap the ones
          to leave out.
        </Text>
        <Button
          isCompact
          label={`Keep the ${sheet.maxHitCount} clearest`}
          onPress={editor.excludeSurplusHits}
          variant="secondary"
        />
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
      message="Tap a marker to change it, or drag it. Pinch to zoom."
      title={surplusCount === 0 ? 'Every shot is marked' : 'Tap a hole to add a hit'}
      tone={surplusCount === 0 ? 'success' : 'neutral'}
    />
  );
}
