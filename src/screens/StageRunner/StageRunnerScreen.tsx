import type { Draft } from '@/domain/draft';
import type { ScreenProps } from '@/navigation/routes';

import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useState } from 'react';

import { IconButton } from '@/components/atoms';
import { OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { listDueSheets } from '@/domain/firingLine';
import { formatCount } from '@/domain/formatting';
import {
  computeRunningOutcome,
  getCurrentStage,
  isPhotoNeeded,
  moveToStage,
} from '@/domain/sessionProgress';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';
import { useDrafts } from '@/hooks/session/useDrafts';
import { useKeepAwake } from '@/hooks/session/useKeepAwake';
import { useLineDrafts } from '@/hooks/session/useLineDrafts';
import { useSessionCompletion } from '@/hooks/session/useSessionCompletion';
import { openSheet } from '@/navigation/sessionRoutes';

import { LaneMenu } from './LaneMenu';
import { LaneStrip } from './LaneStrip';
import { RunnerFooter } from './RunnerFooter';
import { SessionMenu } from './SessionMenu';
import { StagePanel } from './StagePanel';
import { StageStatus } from './StageStatus';

function describeGuard({ content }: Draft): string {
  if (content.targetImages.length === 0) return content.guard.fullName;
  const points = formatCount(computeRunningOutcome(content).totalScore, 'point');
  return `${content.guard.fullName} · ${points}`;
}

/** Counts what is outstanding, because the strip shows only a few of 20 lanes at a time. */
function describeLine(drafts: Draft[], stageOrder: number): string {
  const dueSheets = listDueSheets(drafts, stageOrder);
  const photoCount = dueSheets.filter(({ draft, sheet }) => isPhotoNeeded(draft, sheet)).length;
  const scoreCount = dueSheets.length - photoCount;
  const tasks = [
    photoCount && `${photoCount} to photograph`,
    scoreCount && `${scoreCount} to score`,
  ];
  return (
    tasks.filter(Boolean).join(' · ') || `Firing line · ${formatCount(drafts.length, 'guard')}`
  );
}

export function StageRunnerScreen({ navigation, route }: ScreenProps<'StageRunner'>) {
  const { params } = route;
  const isLine = 'lineId' in params;
  const lineDrafts = useLineDrafts(isLine ? params.lineId : null);
  const soleDrafts = useDrafts(isLine ? [] : [params.sessionId]);
  const drafts = isLine ? lineDrafts : soleDrafts;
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
  const stage = getCurrentStage(draft);
  const stageCount = draft.content.course.stages.length;
  const openLane = drafts.find(({ content }) => content.id === openLaneId);

  const selectStage = (order: number) => saveEach(drafts, (latest) => moveToStage(latest, order));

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
      layout="bleed"
      status={<OfflinePill />}
      subtitle={isLine ? describeLine(drafts, stage.order) : describeGuard(draft)}
      title={`Stage ${stage.order} of ${stageCount}`}
    >
      <StagePanel
        draft={draft}
        drafts={drafts}
        onLogAlibi={(stringNumber) => logInterruption(drafts, stringNumber)}
      >
        {isLine ? (
          <LaneStrip drafts={drafts} onOpenLane={setOpenLaneId} stageOrder={stage.order} />
        ) : (
          <StageStatus draft={draft} />
        )}
      </StagePanel>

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
