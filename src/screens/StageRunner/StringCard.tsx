import type { Stage } from '@/domain/course';
import type { Draft } from '@/domain/draft';
import type { StringStep } from '@/domain/timedStrings';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Card, IconButton, Pill, Row, Text } from '@/components/atoms';
import { formatCount, formatDistance } from '@/domain/formatting';
import { listCurrentAlibis } from '@/domain/interruptions';
import { listStringSteps } from '@/domain/timedStrings';

import { describeAlibis } from './describeAlibis';

interface Props {
  stage: Stage;
  step: StringStep;
  drafts: Draft[];
  onPreviousString(): void;
}

/** The command to read aloud, and the replacement rounds that are owed in this string. */
export function StringCard({ stage, step, drafts, onPreviousString }: Props) {
  const alibiLabels = describeAlibis(listCurrentAlibis(drafts), drafts.length);
  const figures = [
    formatDistance(stage.distanceYards),
    formatCount(step.roundCount, 'round'),
    formatCount(step.timeLimitSec, 'second'),
  ];

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        {step.stringNumber > 1 && (
          <View style={styles.previous}>
            <IconButton
              color="primary"
              icon={ChevronLeft}
              label="Previous string"
              onPress={onPreviousString}
            />
          </View>
        )}
        <Text color="primary" role="heading" variant="title">
          {`String ${step.stringNumber} of ${listStringSteps(stage).length}`}
        </Text>
      </Row>
      {alibiLabels.length > 0 && (
        <Row gap={spacing.small} wrap>
          {alibiLabels.map((label) => (
            <Pill icon={RotateCcw} key={label} label={label} tone="warning" />
          ))}
        </Row>
      )}
      <Text variant="instruction">{step.instructions || stage.instructions}</Text>
      <Text color="textSecondary" variant="bodyStrong">
        {figures.join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  previous: {
    marginLeft: -spacing.card,
    marginRight: -spacing.small,
    marginVertical: -spacing.gap,
  },
});
