import type { Stage } from '@/domain/course';
import type { Draft } from '@/domain/draft';
import type { StringStep } from '@/domain/timedStrings';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, Card, Column, Pill, Row, Text } from '@/components/atoms';
import { formatCount, formatDistance } from '@/domain/formatting';
import { listCurrentAlibis } from '@/domain/interruptions';
import { listStringSteps } from '@/domain/timedStrings';

import { CountdownDial } from './CountdownDial';
import { StageBrief } from './StageBrief';

const DIAL_DIAMETER = 188;

interface Props {
  stage: Stage;
  step: StringStep;
  drafts: Draft[];
  timerKey: string;
  onSelectString(stringNumber: number): Promise<unknown>;
  onLogAlibi(): void;
}

export function TimedStringStage({
  stage,
  step,
  drafts,
  timerKey,
  onSelectString,
  onLogAlibi,
}: Props) {
  const { stringNumber } = step;
  const stringCount = listStringSteps(stage).length;
  const isLastString = stringNumber === stringCount;
  const figures = [
    formatDistance(stage.distanceYards),
    formatCount(step.roundCount, 'round'),
    formatCount(step.timeLimitSec, 'second'),
  ];

  return (
    <>
      <Card style={styles.command}>
        <Row gap={spacing.small} wrap>
          <Text color="primary" role="heading" style={styles.title} variant="bodyStrong">
            {`String ${stringNumber} of ${stringCount}`}
          </Text>
          {listCurrentAlibis(drafts).map(({ id, laneNumber, roundCount }) => (
            <Pill
              icon={RotateCcw}
              key={id}
              label={`${laneNumber === null ? 'Alibi' : `Lane ${laneNumber} alibi`}: ${formatCount(roundCount, 'round')}`}
              tone="warning"
            />
          ))}
        </Row>
        <Text variant="command">{step.instructions || stage.instructions}</Text>
        <Text color="textSecondary" variant="bodyStrong">
          {figures.join(' · ')}
        </Text>
      </Card>
      <Row justify="center" wrap>
        <CountdownDial diameter={DIAL_DIAMETER} durationSec={step.timeLimitSec} key={timerKey} />
        <Column gap={spacing.small} style={styles.actions}>
          <Button
            icon={isLastString ? undefined : ChevronRight}
            isCompact
            isDisabled={isLastString}
            label={isLastString ? 'Last string' : 'Next string'}
            onPress={() => onSelectString(stringNumber + 1)}
            variant="secondary"
          />
          <Button
            icon={RotateCcw}
            isCompact
            label="Alibi"
            onPress={onLogAlibi}
            variant="secondary"
          />
          <Button
            accessibilityLabel="Previous string"
            icon={ChevronLeft}
            isCompact
            isDisabled={stringNumber === 1}
            label="Previous"
            onPress={() => onSelectString(stringNumber - 1)}
            variant="secondary"
          />
        </Column>
      </Row>
      <StageBrief stage={stage} />
    </>
  );
}

const styles = StyleSheet.create({
  command: { gap: spacing.small },
  title: { flexGrow: 1 },
  actions: { flexGrow: 1, maxWidth: '100%' },
});
