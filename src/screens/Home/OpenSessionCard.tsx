import type { Draft } from '@/domain/draft';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';

import { Avatar, Card, Column, Icon, ProgressSegments, Row, Text } from '@/components/atoms';
import { FIREARM_TYPE_LABELS, formatCount } from '@/domain/formatting';
import { getNextStep } from '@/domain/sessionProgress';

/** The steps after the last photo, in order. */
const FINAL_STEPS = [
  { step: 'score', label: 'ready to score' },
  { step: 'details', label: 'ready to review' },
  { step: 'signatures', label: 'ready to sign' },
  { step: 'seal', label: 'ready to seal' },
] as const;

interface Props {
  /** One session, or the open sessions of one firing line. */
  drafts: [Draft, ...Draft[]];
  onPress(): void;
}

export function OpenSessionCard({ drafts, onPress }: Props) {
  const [{ content, currentStageOrder, lineId }] = drafts;
  const stageCount = content.course.stages.length;
  const steps = drafts.map((draft) => getNextStep(draft));
  const finalStep = steps.includes('photo')
    ? undefined
    : FINAL_STEPS.find(({ step }) => steps.includes(step));
  const subject = content.correctedSessionId
    ? 'Correction'
    : FIREARM_TYPE_LABELS[content.course.firearmType];

  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar icon={lineId ? Users : undefined} name={content.guard.fullName} />
        <Column fill gap={0}>
          <Text variant="bodyStrong">
            {lineId
              ? `Firing line · ${formatCount(drafts.length, 'guard')}`
              : content.guard.fullName}
          </Text>
          <Text color="textSecondary" variant="caption">
            {subject} · {finalStep?.label ?? `stage ${currentStageOrder} of ${stageCount}`}
          </Text>
        </Column>
        <Icon color="textSecondary" icon={ChevronRight} size={20} />
      </Row>
      <ProgressSegments
        filledCount={finalStep ? stageCount : currentStageOrder - 1}
        totalCount={stageCount}
      />
    </Card>
  );
}
