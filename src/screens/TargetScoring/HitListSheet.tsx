import type { Stage } from '@/domain/course';
import type { ScoredHole } from '@/domain/hitScoring';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing } from '@/assets/theme';
import { Button, Divider, Pill, Row, Text } from '@/components/atoms';
import { ListRow, Sheet } from '@/components/molecules';
import { filterHoles } from '@/domain/editorState';
import { formatCount } from '@/domain/formatting';
import { formatHoleName, formatHoleNote, formatHolePosition } from '@/domain/holeDescription';
import { sumHitValues } from '@/domain/scoring';

import { HoleControls } from './panels/HoleControls';

const STATUS_ORDER = ['counted', 'excluded', 'matched'] as const;

interface Props {
  stage: Stage;
  editor: ScoringEditor;
}

function HoleRow({ hole, stage, editor }: Props & { hole: ScoredHole }) {
  const isSelected = hole === editor.selectedHole;
  const details = [formatHolePosition(hole, editor.state.rings), formatHoleNote(hole)];
  return (
    <View>
      <Divider />
      <ListRow
        onPress={() => editor.selectHole(isSelected ? null : hole.id)}
        subtitle={details.filter(Boolean).join(' · ')}
        title={formatHoleName(hole, editor.holes)}
        trailing={
          <Pill
            label={hole.status === 'counted' ? formatCount(hole.value, 'point') : 'Not scored'}
            tone={hole.reviewReason ? 'warning' : 'neutral'}
          />
        }
      />
      {isSelected && (
        <View style={styles.controls}>
          <HoleControls editor={editor} hole={hole} isInList stage={stage} />
        </View>
      )}
    </View>
  );
}

/** Every hole as a row, so that scoring needs no gesture and no sight of the photo. */
export function HitListSheet({ stage, editor, onDismiss }: Props & { onDismiss(): void }) {
  const { holes, hits } = editor;
  const { cx, cy } = editor.state.rings;

  return (
    <Sheet onDismiss={onDismiss} title="Hits">
      <Row justify="space-between">
        <Text
          aria-live="polite"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatCount(hits.length, 'hit')}, {formatCount(sumHitValues(hits), 'point')}
        </Text>
        <Button isCompact label="Done" onPress={onDismiss} />
      </Row>
      <View>
        {STATUS_ORDER.flatMap((status) => filterHoles(holes, status)).map((hole) => (
          <HoleRow editor={editor} hole={hole} key={hole.id} stage={stage} />
        ))}
      </View>
      <Button
        icon={Plus}
        label="Add a hit at the center"
        onPress={() => editor.addHit({ x: cx, y: cy })}
        variant="secondary"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.gap },
});
