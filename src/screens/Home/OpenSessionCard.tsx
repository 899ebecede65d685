import type { Draft } from '@/domain/draft';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';

import { Avatar, Card, Column, Icon, ProgressSegments, Row, Text } from '@/components/atoms';
import { FIREARM_TYPE_LABELS, formatCount } from '@/domain/formatting';
import { listSealBlockers, listSheetBlockers } from '@/domain/sealBlockers';

export function isFullyScored(drafts: Draft[]): boolean {
  return drafts.every(({ content }) => listSheetBlockers(content).length === 0);
}

interface Props {
  /** One session, or the open sessions of one firing line. */
  drafts: [Draft, ...Draft[]];
  onPress(): void;
}

export function OpenSessionCard({ drafts, onPress }: Props) {
  const [{ content, currentStageOrder, lineId }] = drafts;
  const stageCount = content.course.stages.length;
  const isScored = isFullyScored(drafts);
  const isSigned = drafts.every((draft) => listSealBlockers(draft.content).length === 0);
  const finalStep = isSigned ? 'ready to seal' : 'ready to sign';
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
            {subject} · {isScored ? finalStep : `stage ${currentStageOrder} of ${stageCount}`}
          </Text>
        </Column>
        <Icon color="textSecondary" icon={ChevronRight} size={20} />
      </Row>
      <ProgressSegments
        filledCount={isScored ? stageCount : currentStageOrder - 1}
        totalCount={stageCount}
      />
    </Card>
  );
}
