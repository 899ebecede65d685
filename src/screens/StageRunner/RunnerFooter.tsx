import type { LucideIcon } from 'lucide-react-native';
import type { Draft } from '@/domain/draft';
import type { CourseSheet } from '@/domain/sheets';
import type { Navigation } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { spacing } from '@/assets/theme';
import { Button, Column } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { listDueSheets } from '@/domain/firingLine';
import { getNextStep, isPhotoNeeded } from '@/domain/sessionProgress';
import { openSheet } from '@/navigation/sessionRoutes';

/** In a narrower footer, two buttons fit in one row only without an icon and with less padding. */
const ICON_MIN_WIDTH = 330;

interface Action {
  label: string;
  icon: LucideIcon;
  onPress(): unknown;
}

interface Props {
  /** The first of `drafts`, which holds the current stage. */
  draft: Draft;
  drafts: Draft[];
  onLogInterruption(): void;
  onNextStage(): Promise<unknown>;
  onReview(): void;
}

/** The first outstanding action is the primary button, and the one after it shares the row above. */
export function RunnerFooter({ draft, drafts, onLogInterruption, onNextStage, onReview }: Props) {
  const navigation = useNavigation<Navigation>();
  const [isNarrow, setIsNarrow] = useState(false);
  const { content, currentStageOrder: stageOrder } = draft;
  const sessionId = content.id;
  const isLine = draft.lineId !== null;
  const dueSheets = listDueSheets(drafts, stageOrder).filter(
    ({ sheet }) => sheet.stageOrder === stageOrder,
  );

  function createSheetAction(sheet: CourseSheet): Action {
    const name = sheet.stage.targetSheets.length > 1 ? sheet.label.toLowerCase() : 'target';
    const onPress = () => openSheet(navigation, sessionId, sheet);
    return isPhotoNeeded(draft, sheet)
      ? { label: `Capture ${name}`, icon: Camera, onPress }
      : { label: `Score ${name}`, icon: Crosshair, onPress };
  }

  function listTargetActions(): Action[] {
    if (!isLine) return dueSheets.map(({ sheet }) => createSheetAction(sheet));
    if (!dueSheets.some((due) => isPhotoNeeded(due.draft, due.sheet))) return [];
    const sessionIds = drafts.map((member) => member.content.id);
    const onPress = () => navigation.navigate('LinePhotos', { sessionIds, stageOrder });
    return [{ label: 'Photograph all lanes', icon: Camera, onPress }];
  }

  function listNavigationActions(): Action[] {
    const isShooting = drafts.some((member) => !member.content.termination);
    if (isShooting && stageOrder < content.course.stages.length) {
      return [{ label: 'Next stage', icon: ArrowRight, onPress: onNextStage }];
    }
    const label = isLine ? 'Line summary' : 'Review';
    const review = { label, icon: ClipboardCheck, onPress: onReview };
    if (isLine || getNextStep(draft) !== 'signatures') return [review];
    const onPress = () => navigation.navigate('Signatures', { sessionId });
    return [{ label: 'Collect signatures', icon: PenLine, onPress }, review];
  }

  const [primary, secondary] = [...listTargetActions(), ...listNavigationActions()];
  const isRowCrowded = (!isLine && dueSheets.length > 1) || (secondary !== undefined && isNarrow);
  const secondaryProps = {
    isCompact: isNarrow,
    style: isRowCrowded && { paddingHorizontal: spacing.small },
    variant: 'secondary',
  } as const;

  return (
    <Column
      gap={spacing.small}
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < ICON_MIN_WIDTH)}
    >
      <ButtonRow>
        <Button
          icon={isRowCrowded ? undefined : TriangleAlert}
          {...secondaryProps}
          label="Log interruption"
          onPress={onLogInterruption}
        />
        {secondary && (
          <Button label={secondary.label} onPress={secondary.onPress} {...secondaryProps} />
        )}
      </ButtonRow>
      {primary && <Button {...primary} />}
    </Column>
  );
}
