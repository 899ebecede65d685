import type { Draft } from '@/domain/draft';
import type { CourseSheet } from '@/domain/sheets';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Button } from '@/components/atoms';
import { ActionRow, ListCard, Sheet } from '@/components/molecules';
import { EndSessionSheet, MovePhotoSheet, SheetScoreList } from '@/components/organisms';
import { formatShooter, leaveLine, listMovableSheets } from '@/domain/firingLine';
import { listSheets } from '@/domain/sheets';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';

interface Props {
  draft: Draft;
  onOpenSheet(sheet: CourseSheet): void;
  onLogInterruption(): void;
  onReview(): void;
  onClose(): void;
}

/** What the instructor can do for one guard while the line goes on. */
export function LaneMenu({ draft, onOpenSheet, onLogInterruption, onReview, onClose }: Props) {
  const { saveEach } = useDraftEditor();
  const { requestConfirmation, showToast } = useFeedback();
  const [openForm, setOpenForm] = useState<'end' | 'move' | null>(null);
  const { content, pendingPhotos, currentStageOrder } = draft;
  const sheets = listSheets(content.course).filter(
    ({ stageOrder }) => stageOrder <= currentStageOrder,
  );

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Take ${content.guard.fullName} off the line?`,
      message: 'The session keeps its photos and scores and finishes alone. It cannot rejoin.',
      confirmLabel: 'Leave the line',
    });
    if (!isConfirmed || !(await saveEach([draft], leaveLine))) return;
    onClose();
    showToast(`${content.guard.fullName} left the line. Continue that session from Home.`);
  }

  if (openForm === 'end') return <EndSessionSheet draft={draft} onClose={onClose} />;
  if (openForm === 'move') return <MovePhotoSheet draft={draft} onClose={onClose} />;
  return (
    <Sheet onDismiss={onClose} title={formatShooter(content)}>
      {sheets.length > 0 && (
        <SheetScoreList
          onOpenSheet={onOpenSheet}
          pendingPhotos={pendingPhotos}
          session={content}
          sheets={sheets}
        />
      )}
      <ListCard>
        <ActionRow icon={TriangleAlert} onPress={onLogInterruption} title="Log an interruption" />
        {listMovableSheets(draft).length > 0 && (
          <ActionRow
            icon={ArrowLeftRight}
            onPress={() => setOpenForm('move')}
            title="Move a photo to another lane"
          />
        )}
        <ActionRow icon={ClipboardCheck} onPress={onReview} title="Review and seal" />
        <ActionRow icon={LogOut} onPress={confirmLeaving} title="Finish alone" />
        {!content.termination && (
          <ActionRow
            icon={Ban}
            isDestructive
            onPress={() => setOpenForm('end')}
            title="End session"
          />
        )}
      </ListCard>
      <Button label="Close" onPress={onClose} variant="secondary" />
    </Sheet>
  );
}
