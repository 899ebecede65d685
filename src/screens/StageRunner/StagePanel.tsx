import type { ReactNode } from 'react';
import type { Draft } from '@/domain/draft';

import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, Column, ProgressSegments, Row } from '@/components/atoms';
import { getCurrentStage, moveToStage } from '@/domain/sessionProgress';
import { findCurrentString, listStringSteps } from '@/domain/timedStrings';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';

import { CountdownDial } from './CountdownDial';
import { StageBrief } from './StageBrief';
import { StageFigures } from './StageFigures';
import { StringCard } from './StringCard';

/** The dial shrinks when it would leave less for the instructions, at the default text size. */
const MIN_INSTRUCTIONS_HEIGHT = 290;
const DIAL_DIAMETERS = { large: 216, besideButtons: 192, small: 136 };

interface Props {
  /** The first of `drafts`, which holds the current stage and string. */
  draft: Draft;
  drafts: Draft[];
  onLogAlibi(stringNumber: number): void;
  /** Shown above the instructions. */
  children: ReactNode;
}

/** The current stage or string. Its instructions scroll, and its timer always stays in view. */
export function StagePanel({ draft, drafts, onLogAlibi, children }: Props) {
  const { saveEach } = useDraftEditor();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(Number.POSITIVE_INFINITY);
  const stage = getCurrentStage(draft);
  const step = findCurrentString(draft);
  const { timeLimitSec } = step ?? stage;
  const isLastString = step?.stringNumber === listStringSteps(stage).length;
  const positionKey = `${stage.order}.${draft.currentStringNumber}`;
  const refireCount = drafts.flatMap(({ content }) =>
    content.interruptions.filter((interruption) => interruption.refire),
  ).length;
  const fullDiameter = step ? DIAL_DIAMETERS.besideButtons : DIAL_DIAMETERS.large;
  const hasRoomForLargeDial = height - fullDiameter >= MIN_INSTRUCTIONS_HEIGHT * fontScale;

  const selectString = (stringNumber: number) =>
    saveEach(drafts, (latest) => moveToStage(latest, stage.order, stringNumber));

  return (
    <View
      // A hidden screen reports a height of 0.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      style={styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content} key={positionKey} style={styles.scroll}>
        <ProgressSegments
          filledCount={stage.order}
          totalCount={draft.content.course.stages.length}
        />
        {children}
        {step ? (
          <StringCard
            drafts={drafts}
            onPreviousString={() => selectString(step.stringNumber - 1)}
            stage={stage}
            step={step}
          />
        ) : (
          <StageFigures stage={stage} />
        )}
        <StageBrief stage={stage} />
      </ScrollView>
      {timeLimitSec !== null && (
        <Row justify="center" style={styles.timer}>
          <CountdownDial
            diameter={hasRoomForLargeDial ? fullDiameter : DIAL_DIAMETERS.small}
            durationSec={timeLimitSec}
            // Each stage, string, re-fire and alibi gets a fresh timer.
            key={`${positionKey}.${refireCount}`}
          />
          {step && (
            <Column fill gap={spacing.small}>
              <Button
                isDisabled={isLastString}
                label={isLastString ? 'Last string' : 'Next string'}
                onPress={() => selectString(step.stringNumber + 1)}
                variant="secondary"
              />
              <Button
                label="Alibi"
                onPress={() => onLogAlibi(step.stringNumber)}
                variant="secondary"
              />
            </Column>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.tight },
  timer: {
    flexGrow: 1,
    flexShrink: 0,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
});
