import type { Stage } from '@/domain/course';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, Pill, Text } from '@/components/atoms';
import { ButtonRow, ListCard, ListRow, Sheet } from '@/components/molecules';
import { formatCount } from '@/domain/formatting';
import { formatHoleName, formatHoleNote, formatHolePosition } from '@/domain/holeDescription';
import { sumHitValues } from '@/domain/scoring';

import { HoleControls } from './panels/HoleControls';

interface Props {
  stage: Stage;
  editor: ScoringEditor;
  onDismiss(): void;
}

/** Every hole as a row, so that scoring needs no gesture and no sight of the photo. */
export function HitListSheet({ stage, editor, onDismiss }: Props) {
  const { holes, hits, selectedHole } = editor;
  const { rings } = editor.state;

  return (
    <Sheet onDismiss={onDismiss} title="Hits">
      <Text aria-live="polite" color="textSecondary">
        {formatCount(hits.length, 'hit')}, {formatCount(sumHitValues(hits), 'point')}
      </Text>
      {holes.length > 0 && (
        <ListCard>
          {holes.map((hole) => (
            <View key={hole.id}>
              <ListRow
                onPress={() => editor.selectHole(hole === selectedHole ? null : hole.id)}
                subtitle={[formatHolePosition(hole, rings), formatHoleNote(hole)]
                  .filter(Boolean)
                  .join(' · ')}
                title={formatHoleName(hole, holes)}
                trailing={
                  <Pill
                    label={
                      hole.status === 'counted' ? formatCount(hole.value, 'point') : 'Not scored'
                    }
                    tone={hole.reviewReason ? 'warning' : 'neutral'}
                  />
                }
              />
              {hole === selectedHole && (
                <View style={styles.controls}>
                  <HoleControls editor={editor} hole={hole} stage={stage} />
                </View>
              )}
            </View>
          ))}
        </ListCard>
      )}
      <ButtonRow>
        <Button
          icon={Plus}
          label="Add a hit"
          onPress={() => editor.addHit({ x: rings.cx, y: rings.cy })}
          variant="secondary"
        />
        <Button label="Done" onPress={onDismiss} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.gap },
});
