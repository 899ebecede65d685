import type { LucideIcon } from 'lucide-react-native';
import type { Stage } from '@/domain/course';
import type { ScoredHole } from '@/domain/hitScoring';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing } from '@/assets/theme';
import { Button, Column, Icon, Row, Text, Touchable } from '@/components/atoms';
import { ChoiceGroup } from '@/components/molecules';
import { formatHoleName, formatHoleNote } from '@/domain/holeDescription';
import { listHitValues } from '@/domain/scoring';
import { useLiveHitValue } from '@/hooks/scoring/useLiveScore';

import { ChoiceStrip } from './ChoiceStrip';

const MIN_HEADING_WIDTH = 72;
/** In dp: six values fit in the list, and the sixth shows on a 320 dp screen. */
const VALUE_GAP = 6;

interface ActionProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel: string;
  onPress(): void;
}

function HoleAction({ icon, label, accessibilityLabel, onPress }: ActionProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.action}>
      <Icon icon={icon} size={20} />
      <Text color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} variant="label">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  hole: ScoredHole;
  stage: Stage;
  editor: ScoringEditor;
  /** Wraps the values, and omits the hole's name and note, which the list's row shows. */
  isInList?: boolean;
}

function HitControls({ hole, stage, editor, isInList }: Props) {
  const name = formatHoleName(hole, editor.holes);
  const note = formatHoleNote(hole);
  const liveValue = useLiveHitValue(editor, hole.id);
  const ValueChoices = isInList ? ChoiceGroup : ChoiceStrip;
  return (
    <Column gap={spacing.tight}>
      <Row gap={0} wrap>
        {!isInList && (
          <Column gap={0} style={styles.heading}>
            <Text variant="bodyStrong">{name}</Text>
            {note && (
              <Text
                color={hole.reviewReason ? 'warning' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                variant="label"
              >
                {note}
              </Text>
            )}
          </Column>
        )}
        <Row gap={0} style={isInList ? styles.listActions : styles.actions} wrap>
          <HoleAction
            accessibilityLabel="Add shot through this hole"
            icon={CirclePlus}
            label="Add shot"
            onPress={() => editor.addHitThroughHole(hole)}
          />
          <HoleAction
            accessibilityLabel="Leave out this hit"
            icon={CircleSlash}
            label="Leave out"
            onPress={() => editor.excludeHit(hole)}
          />
          <HoleAction
            accessibilityLabel="Delete this hit"
            icon={Trash}
            label="Delete"
            onPress={() => editor.removeHole(hole)}
          />
        </Row>
      </Row>
      <ValueChoices
        choices={listHitValues(stage).map((value) => ({ value, label: String(value) }))}
        gap={VALUE_GAP}
        label={`Points for ${name.toLowerCase()}`}
        onChange={(value) => editor.setHitValue(hole, value)}
        value={liveValue}
      />
    </Column>
  );
}

/** What can be done with the selected hole. */
export function HoleControls(props: Props) {
  const { hole, editor, isInList } = props;
  if (hole.status === 'counted') return <HitControls {...props} />;
  const isMatched = hole.status === 'matched';
  return (
    <Column gap={spacing.small}>
      <Column gap={0}>
        {!isInList && <Text variant="bodyStrong">{formatHoleName(hole, editor.holes)}</Text>}
        <Text color="textSecondary" variant="caption">
          {isMatched ? 'Another photo of this paper has it.' : 'It is shown, and not scored.'}
        </Text>
      </Column>
      <Button
        icon={CirclePlus}
        isCompact
        label={isMatched ? 'Count a new shot' : 'Count this hole'}
        onPress={() => (isMatched ? editor.addHitThroughHole(hole) : editor.includeHole(hole))}
        variant="secondary"
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexBasis: MIN_HEADING_WIDTH, flexGrow: 1, flexShrink: 1 },
  actions: { flexShrink: 1 },
  listActions: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-around' },
  action: { alignItems: 'center', gap: 2, justifyContent: 'center', paddingHorizontal: 6 },
});
