import type { Stage } from '@/domain/course';

import PersonStanding from 'lucide-react-native/icons/person-standing';

import { spacing } from '@/assets/theme';
import { Card, Icon, Row, Text } from '@/components/atoms';
import { formatCount } from '@/domain/formatting';

/** The position and the instructions. They are secondary when timed strings carry the commands. */
export function StageBrief({ stage }: { stage: Stage }) {
  const hasStrings = stage.timedStrings.length > 0;
  return (
    <Card style={{ gap: spacing.small }}>
      <Row gap={spacing.small}>
        <Icon color="primary" icon={PersonStanding} size={20} />
        <Text color="primary" variant="bodyStrong">
          {stage.position}
        </Text>
      </Row>
      {hasStrings ? (
        <Text color="textSecondary">
          {`${formatCount(stage.rounds, 'round')} in all. ${stage.instructions}`}
        </Text>
      ) : (
        stage.instructions !== '' && <Text variant="instruction">{stage.instructions}</Text>
      )}
    </Card>
  );
}
