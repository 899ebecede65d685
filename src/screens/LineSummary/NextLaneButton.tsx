import type { ComponentProps } from 'react';
import type { Draft } from '@/domain/draft';
import type { Navigation } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/atoms';
import { getNextStep, getSheetStatus, listUnscoredSheets } from '@/domain/sessionProgress';
import { getRunnerParams, openSheet } from '@/navigation/sessionRoutes';

/** Leads through the line: first every stored photo is scored, then each lane signs and seals. */
export function NextLaneButton({ drafts }: { drafts: Draft[] }) {
  const navigation = useNavigation<Navigation>();

  function findScoringAction(): ComponentProps<typeof Button> | undefined {
    for (const draft of drafts) {
      const { id, laneNumber } = draft.content;
      const sheet = listUnscoredSheets(draft).find(
        (unscored) => getSheetStatus(draft, unscored) === 'needs_score',
      );
      if (!sheet) continue;
      const onPress = () => openSheet(navigation, id, sheet);
      return { icon: Crosshair, label: `Score lane ${laneNumber}`, onPress };
    }
    return undefined;
  }

  function getClosingAction(): ComponentProps<typeof Button> {
    const draft = drafts.find((member) => getNextStep(member) !== 'photo') ?? drafts[0];
    if (!draft) return { icon: Check, label: 'Done', onPress: () => navigation.popTo('Home') };
    const { id: sessionId, laneNumber } = draft.content;
    switch (getNextStep(draft)) {
      case 'photo':
        return {
          icon: Play,
          label: `Continue stage ${draft.currentStageOrder}`,
          onPress: () => navigation.popTo('StageRunner', getRunnerParams(draft)),
        };
      case 'signatures':
        return {
          icon: PenLine,
          label: `Sign lane ${laneNumber}`,
          onPress: () => navigation.navigate('Signatures', { sessionId }),
        };
      default:
        return {
          icon: Lock,
          label: `Review lane ${laneNumber}`,
          onPress: () => navigation.navigate('Review', { sessionId }),
        };
    }
  }

  return <Button {...(findScoringAction() ?? getClosingAction())} />;
}
