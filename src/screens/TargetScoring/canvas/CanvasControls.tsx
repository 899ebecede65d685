import type { ComponentProps } from 'react';
import type { ScoringTask } from '@/hooks/scoring/scoringTask';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hand from 'lucide-react-native/icons/hand';
import Move from 'lucide-react-native/icons/move';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import { Pill, Row } from '@/components/atoms';
import { filterHoles } from '@/domain/editorState';
import { formatCount } from '@/domain/formatting';
import { isSameSheet } from '@/domain/sheets';
import { useLiveTotal } from '@/hooks/scoring/useLiveScore';

import { PillButton } from '../PillButton';

function describeRings({ state }: ScoringEditor): ComponentProps<typeof Pill> {
  switch (state.ringStatus) {
    case 'unplaced':
      return { icon: ScanLine, label: 'No rings found', tone: 'warning' };
    case 'uncertain':
      return { icon: CircleQuestionMark, label: 'Check the rings', tone: 'warning' };
    case 'confirmed':
      return state.manual
        ? { icon: Hand, label: 'Placed by hand' }
        : { icon: ScanLine, label: 'Rings found', tone: 'success' };
  }
}

function formatSameSheetStatus(
  { matchContext, sheet }: ScoringTask,
  { state }: ScoringEditor,
): string {
  const holeCount = filterHoles(state.holes, 'matched').length;
  const { sources } = matchContext;
  // Without detected holes there is nothing to recognize the paper by.
  const isUndecided = state.manual && state.sameSheetMode === 'automatic';
  if (holeCount === 0) return isUndecided ? 'Same paper as before?' : 'New paper';
  if (sources.some(({ target }) => isSameSheet(target, sheet))) {
    return formatCount(holeCount, 'earlier hole');
  }
  const stages = sources.every((source) => source.isEarlier) ? 'earlier' : 'other';
  return `${formatCount(holeCount, 'hole')} from ${stages} stages`;
}

/** The ring panel covers the total, which moving the rings changes. */
function TotalPill({ editor }: { editor: ScoringEditor }) {
  const total = useLiveTotal(editor);
  if (editor.hits.length === 0 || editor.surplusCount > 0) return null;
  return (
    <View style={styles.status}>
      <Pill label={formatCount(total, 'point')} />
    </View>
  );
}

interface Props {
  task: ScoringTask;
  editor: ScoringEditor;
  onReviewNext(): void;
  onOpenSameSheet(): void;
}

export function CanvasControls({ task, editor, onReviewNext, onOpenSameSheet }: Props) {
  const { holes, isAdjustingRings } = editor;
  const flaggedCount = holes.filter((hole) => hole.reviewReason).length;
  // With a hit selected, the panel's notice is gone and this pill continues the review.
  const isReviewing = flaggedCount > 0 && editor.selectedHole !== undefined;

  return (
    <View style={styles.layer}>
      <Row gap={spacing.tight} justify="space-between" style={styles.row}>
        {isReviewing ? (
          <PillButton
            icon={CircleQuestionMark}
            label={`${flaggedCount} to check`}
            onPress={onReviewNext}
            tone="warning"
          />
        ) : (
          <View style={styles.status}>
            <Pill {...describeRings(editor)} />
          </View>
        )}
        {isAdjustingRings ? (
          <TotalPill editor={editor} />
        ) : (
          <PillButton icon={Move} label="Adjust rings" onPress={editor.startAdjustingRings} />
        )}
      </Row>
      {!isAdjustingRings && task.matchContext.sources.length > 0 && (
        <Row style={[styles.row, styles.bottomRow]}>
          <PillButton
            icon={CircleDashed}
            label={formatSameSheetStatus(task, editor)}
            onPress={onOpenSameSheet}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    inset: 0,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gap,
    pointerEvents: 'box-none',
    position: 'absolute',
  },
  row: { minHeight: sizes.touchTarget, pointerEvents: 'box-none' },
  // Clear of the zoom buttons.
  bottomRow: { paddingRight: sizes.touchTarget },
  status: { flexShrink: 1, pointerEvents: 'none' },
});
