import type { Draft } from '@/domain/draft';
import type { ScreenProps } from '@/navigation/routes';

import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useState } from 'react';

import { IconButton, ProgressSegments } from '@/components/atoms';
import { OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { formatCount } from '@/domain/formatting';
import { computeOutcome } from '@/domain/scoring';
import { getCurrentStage, moveToStage } from '@/domain/sessionProgress';
import { findCurrentString } from '@/domain/timedStrings';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';
import { useKeepAwake } from '@/hooks/session/useKeepAwake';
import { useRunnerDrafts } from '@/hooks/session/useRunnerDrafts';
import { useSessionCompletion } from '@/hooks/session/useSessionCompletion';
import { openSheet } from '@/navigation/sessionRoutes';

import { LaneMenu } from './LaneMenu';
import { LaneStrip } from './LaneStrip';
import { PlainStage } from './PlainStage';
import { RunnerFooter } from './RunnerFooter';
import { SessionMenu } from './SessionMenu';
import { StageStatus } from './StageStatus';
import { TimedStringStage } from './TimedStringStage';

function describeShooters({ content, lineId }: Draft, guardCount: number): string {
  if (lineId !== null) return `Firing line · ${formatCount(guardCount, 'guard')}`;
  if (content.targetImages.length === 0) return content.guard.fullName;
  const points = formatCount(computeOutcome(content).totalScore, 'point');
  return `${content.guard.fullName} · ${points} so far`;
}

/** Changes with the stage, the string and each re-fire or alibi: all of them need a fresh timer. */
function getTimerKey({ currentStageOrder, currentStringNumber }: Draft, drafts: Draft[]): string {
  const refires = drafts.flatMap(({ content }) =>
    content.interruptions.filter((interruption) => interruption.refire),
  );
  return [currentStageOrder, currentStringNumber, refires.length].join('.');
}

export function StageRunnerScreen({ navigation, route }: ScreenProps<'StageRunner'>) {
  const drafts = useRunnerDrafts(route.params.sessionId);
  const { saveEach } = useDraftEditor();
  const { discardSession, discardLine } = useSessionCompletion();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openLaneId, setOpenLaneId] = useState<string | null>(null);
  const [draft] = drafts;
  const isEmpty = draft === undefined;
  useKeepAwake();

  // A sheet renders above the navigator, so it must not stay open over the next screen.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setIsMenuOpen(false);
        setOpenLaneId(null);
      }),
    [navigation],
  );

  useEffect(() => {
    if (isEmpty && navigation.isFocused()) navigation.popTo('Home');
  }, [isEmpty, navigation]);

  if (!draft) return null;
  const isLine = draft.lineId !== null;
  const stage = getCurrentStage(draft);
  const stageCount = draft.content.course.stages.length;
  const step = findCurrentString(draft);
  const openLane = drafts.find(({ content }) => content.id === openLaneId);

  const selectStage = (order: number) => saveEach(drafts, (latest) => moveToStage(latest, order));
  const selectString = (currentStringNumber: number) =>
    saveEach(drafts, (latest) => ({ ...latest, currentStringNumber }));

  const logInterruption = (candidates: Draft[], stringNumber?: number): void => {
    const shooting = candidates.filter(({ content }) => !content.termination);
    const sessionIds = (shooting.length > 0 ? shooting : candidates).map(
      ({ content }) => content.id,
    );
    navigation.navigate('InterruptionLog', { sessionIds, stageOrder: stage.order, stringNumber });
  };

  const openReview = (): void => {
    if (isLine) navigation.navigate('LineSummary', { lanes: draft.lineLanes });
    else navigation.navigate('Review', { sessionId: draft.content.id });
  };

  return (
    <Screen
      actions={
        <IconButton
          icon={EllipsisVertical}
          label="Session menu"
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={
        <RunnerFooter
          draft={draft}
          drafts={drafts}
          onLogInterruption={() => logInterruption(drafts)}
          onNextStage={() => selectStage(stage.order + 1)}
          onReview={openReview}
        />
      }
      status={<OfflinePill />}
      subtitle={describeShooters(draft, drafts.length)}
      title={`Stage ${stage.order} of ${stageCount}`}
    >
      <ProgressSegments filledCount={stage.order} totalCount={stageCount} />
      {isLine ? (
        <LaneStrip drafts={drafts} onOpenLane={setOpenLaneId} stageOrder={stage.order} />
      ) : (
        <StageStatus draft={draft} />
      )}
      {step ? (
        <TimedStringStage
          drafts={drafts}
          onLogAlibi={() => logInterruption(drafts, step.stringNumber)}
          onSelectString={selectString}
          stage={stage}
          step={step}
          timerKey={getTimerKey(draft, drafts)}
        />
      ) : (
        <PlainStage stage={stage} timerKey={getTimerKey(draft, drafts)} />
      )}

      {isMenuOpen && (
        <SessionMenu
          draft={draft}
          onClose={() => setIsMenuOpen(false)}
          onDiscard={() => (isLine ? discardLine(drafts) : discardSession(draft))}
          onReview={openReview}
          onSelectStage={(order) => {
            setIsMenuOpen(false);
            void selectStage(order);
          }}
        />
      )}
      {openLane && (
        <LaneMenu
          draft={openLane}
          onClose={() => setOpenLaneId(null)}
          onLogInterruption={() => logInterruption([openLane])}
          onOpenSheet={(sheet) => openSheet(navigation, openLane.content.id, sheet)}
          onReview={() => navigation.navigate('Review', { sessionId: openLane.content.id })}
        />
      )}
    </Screen>
  );
}
