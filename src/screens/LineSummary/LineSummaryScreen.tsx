import type { ScreenProps } from '@/navigation/routes';

import { Button, ProgressSegments } from '@/components/atoms';
import { EmptyState, FigureCard, ListCard, Notice } from '@/components/molecules';
import { OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { useDrafts } from '@/hooks/session/useDrafts';
import { useAppSelector } from '@/hooks/store';
import { getRunnerParams } from '@/navigation/sessionRoutes';
import { selectRecordSummaries } from '@/store';

import { OpenLaneRow, SealedLaneRow } from './LaneRows';
import { NextLaneButton } from './NextLaneButton';

export function LineSummaryScreen({ navigation, route }: ScreenProps<'LineSummary'>) {
  const { lanes } = route.params;
  const sessionIds = lanes.map((lane) => lane.sessionId);
  const drafts = useDrafts(sessionIds);
  const records = useAppSelector(selectRecordSummaries).filter(({ id }) => sessionIds.includes(id));
  const lineDrafts = drafts.filter((draft) => draft.lineId !== null);
  const laneCount = drafts.length + records.length;
  const passCount = records.filter(({ result }) => result === 'pass').length;
  const [firstDraft] = lineDrafts;

  function renderLane({ sessionId, laneNumber }: (typeof lanes)[number]) {
    const draft = drafts.find(({ content }) => content.id === sessionId);
    const record = records.find(({ id }) => id === sessionId);
    if (draft) {
      const openReview = () => navigation.navigate('Review', { sessionId });
      return <OpenLaneRow draft={draft} key={sessionId} onPress={openReview} />;
    }
    if (!record) return null;
    const openRecord = () => navigation.navigate('RecordDetail', { recordId: sessionId });
    return (
      <SealedLaneRow key={sessionId} laneNumber={laneNumber} onPress={openRecord} record={record} />
    );
  }

  return (
    <Screen
      footer={<NextLaneButton drafts={lineDrafts} />}
      status={<OfflinePill />}
      subtitle={laneCount > 0 ? `${records.length} of ${laneCount} sealed` : undefined}
      title="Line summary"
    >
      {laneCount === 0 ? (
        <EmptyState title="Every session of this line was discarded." />
      ) : (
        <>
          <ProgressSegments filledCount={records.length} totalCount={laneCount} />
          <FigureCard
            figures={[
              { value: drafts.length, unit: 'Open' },
              { value: passCount, unit: 'Passed' },
              { value: records.length - passCount, unit: 'Failed' },
            ]}
          />
          {drafts.length === 0 && <Notice title="Every lane is sealed" tone="success" />}
          <ListCard>{lanes.map((lane) => renderLane(lane))}</ListCard>
        </>
      )}
      {firstDraft && (
        <Button
          label="Back to the stages"
          onPress={() => navigation.popTo('StageRunner', getRunnerParams(firstDraft))}
          variant="link"
        />
      )}
    </Screen>
  );
}
