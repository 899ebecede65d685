import type { SessionContent } from '@/domain/record';

import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Card, Pill, Row, Text } from '@/components/atoms';
import { ResultPill } from '@/components/molecules';
import { formatPercent, TERMINATION_LABELS } from '@/domain/formatting';
import { listSheetBlockers } from '@/domain/sealBlockers';
import { computeRunningOutcome } from '@/domain/sessionProgress';
import { useColors } from '@/hooks/theme/useColors';

/** The score against the pass mark. It states no result while a sheet is unscored. */
export function ResultCard({ session }: { session: SessionContent }) {
  const colors = useColors();
  const { course, termination } = session;
  const { totalScore, percent, result } = computeRunningOutcome(session);
  const isDecided = listSheetBlockers(session).length === 0;
  const resultColor = result === 'pass' ? colors.success : colors.error;

  return (
    <Card style={styles.card}>
      <Row gap={spacing.tight} justify="space-between" wrap>
        <Text variant="result">{formatPercent(percent)}</Text>
        {isDecided ? <ResultPill result={result} /> : <Pill icon={Clock} label="In progress" />}
      </Row>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={[
            styles.bar,
            { backgroundColor: isDecided ? resultColor : colors.primary, width: `${percent}%` },
          ]}
        />
        <View
          style={[
            styles.passMark,
            { backgroundColor: colors.textPrimary, left: `${course.passPercent}%` },
          ]}
        />
      </View>
      <Row gap={spacing.tight} justify="space-between" wrap>
        <Text color="textSecondary" variant="caption">
          {`${totalScore} of ${course.maxScore} points`}
        </Text>
        <Text color="textSecondary" variant="caption">
          {`${course.passPercent}% to pass`}
        </Text>
      </Row>
      {termination && (
        <Text color="error" variant="bodyStrong">
          {`${TERMINATION_LABELS[termination.type]}: ${termination.reason}`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  track: { borderRadius: 5, height: 10, justifyContent: 'center' },
  bar: { borderRadius: 5, height: 10 },
  passMark: { borderRadius: 2, height: 18, marginLeft: -1.5, position: 'absolute', width: 3 },
});
