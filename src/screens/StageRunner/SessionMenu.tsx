import type { Stage } from '@/domain/course';
import type { Draft } from '@/domain/draft';

import Ban from 'lucide-react-native/icons/ban';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/components/atoms';
import { ActionRow, ChoiceGroup, ListCard, Sheet } from '@/components/molecules';
import { EndSessionSheet } from '@/components/organisms';

interface Props {
  /** The session, or any session of the line. */
  draft: Draft;
  onSelectStage(stageOrder: Stage['order']): void;
  onReview(): void;
  onDiscard(): void;
  onClose(): void;
}

export function SessionMenu({ draft, onSelectStage, onReview, onDiscard, onClose }: Props) {
  const [isEnding, setIsEnding] = useState(false);
  const { course, termination } = draft.content;
  const isLine = draft.lineId !== null;

  if (isEnding) return <EndSessionSheet draft={draft} onClose={onClose} onEnded={onReview} />;
  return (
    <Sheet onDismiss={onClose} title={course.name}>
      <ChoiceGroup
        choices={course.stages.map(({ order }) => ({ value: order, label: `Stage ${order}` }))}
        label="Go to a stage"
        onChange={onSelectStage}
        value={draft.currentStageOrder}
      />
      <ListCard>
        <ActionRow
          icon={ClipboardCheck}
          onPress={onReview}
          subtitle={isLine ? 'Score, sign and seal each lane' : 'Scores and session details'}
          title={isLine ? 'Line summary' : 'Review and seal'}
        />
        {!isLine && !termination && (
          <ActionRow
            icon={Ban}
            isDestructive
            onPress={() => setIsEnding(true)}
            subtitle="Disqualification or withdrawal"
            title="End session"
          />
        )}
        <ActionRow
          icon={Trash}
          isDestructive
          onPress={onDiscard}
          title={isLine ? 'Discard the line' : 'Discard session'}
        />
      </ListCard>
      <Button label="Close" onPress={onClose} variant="secondary" />
    </Sheet>
  );
}
