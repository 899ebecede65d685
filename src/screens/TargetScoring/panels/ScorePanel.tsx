import type { ScoringTask } from '@/hooks/scoring/scoringTask';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import List from 'lucide-react-native/icons/list';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing, typography } from '@/assets/theme';
import { Row, Text } from '@/components/atoms';
import { formatCount } from '@/domain/formatting';
import { computeSheetMaxScore } from '@/domain/scoring';
import { useLiveTotal } from '@/hooks/scoring/useLiveScore';

import { PillButton } from '../PillButton';
import { HoleControls } from './HoleControls';
import { ScoreGuidance } from './ScoreGuidance';

/** The height of a selected hit's controls, so that selecting one does not resize the photo. */
const DETAIL_HEIGHT = 100;

function LiveTotal({ editor }: { editor: ScoringEditor }) {
  const total = useLiveTotal(editor);
  return <Text variant="headline">{editor.surplusCount > 0 ? '–' : total}</Text>;
}

interface Props {
  task: ScoringTask;
  editor: ScoringEditor;
  onReviewNext(): void;
  onOpenList(): void;
}

export function ScorePanel({ task, editor, onReviewNext, onOpenList }: Props) {
  const { sheet } = task;
  const { hits, selectedHole } = editor;
  const isOverLimit = editor.surplusCount > 0;
  const hitCountLabel = `${hits.length} of ${formatCount(sheet.maxHitCount, 'hit')}`;

  return (
    <>
      <Row gap={spacing.tight} justify="space-between" wrap>
        <Text
          aria-live="polite"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.total}
          variant="caption"
        >
          <LiveTotal editor={editor} /> of {formatCount(computeSheetMaxScore(sheet), 'point')}
        </Text>
        <PillButton
          accessibilityLabel={`${hitCountLabel}, show as a list`}
          icon={List}
          label={hitCountLabel}
          onPress={onOpenList}
          tone={isOverLimit ? 'error' : 'neutral'}
        />
      </Row>
      <View style={styles.detail}>
        {selectedHole ? (
          <HoleControls editor={editor} hole={selectedHole} stage={sheet.stage} />
        ) : (
          <ScoreGuidance editor={editor} onReviewNext={onReviewNext} task={task} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  total: { lineHeight: typography.headline.lineHeight },
  detail: { justifyContent: 'center', minHeight: DETAIL_HEIGHT },
});
