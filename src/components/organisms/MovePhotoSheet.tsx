import type { Draft } from '@/domain/draft';
import type { CourseSheet } from '@/domain/sheets';

import { useState } from 'react';

import { Button, Text } from '@/components/atoms';
import { ChoiceGroup, LaneBadge, ListCard, ListRow, Sheet } from '@/components/molecules';
import { exchangePhotos, formatShooter, isSignedFor, listMovableSheets } from '@/domain/firingLine';
import { isPhotoNeeded } from '@/domain/sessionProgress';
import { formatSheetName } from '@/domain/sheets';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';
import { useLineDrafts } from '@/hooks/session/useLineDrafts';

function describeDestination(destination: Draft, sheet: CourseSheet): string {
  if (isSignedFor(destination)) return 'Already signed, so it can’t take a photo';
  return isPhotoNeeded(destination, sheet) ? 'No photo yet' : 'Has a photo: the two are swapped';
}

/** Gives a photo that was taken for the wrong lane to the right one. */
export function MovePhotoSheet({ draft, onClose }: { draft: Draft; onClose(): void }) {
  const { saveTogether } = useDraftEditor();
  const { requestConfirmation, showToast } = useFeedback();
  const destinations = useLineDrafts(draft.lineId).filter(
    ({ content }) => content.id !== draft.content.id,
  );
  const sheets = listMovableSheets(draft);
  const [selectedIndex, setSelectedIndex] = useState(sheets.length - 1);
  const sheet = sheets[selectedIndex];
  if (!sheet) return null;

  const movePhoto = async (destination: Draft): Promise<void> => {
    const isSwap = !isPhotoNeeded(destination, sheet);
    const { laneNumber } = destination.content;
    const isConfirmed = await requestConfirmation({
      title: isSwap ? `Swap photos with lane ${laneNumber}?` : `Move it to lane ${laneNumber}?`,
      message: `${formatSheetName(sheet)} goes to ${destination.content.guard.fullName}. A photo that was already scored must be scored again.`,
      confirmLabel: isSwap ? 'Swap photos' : 'Move photo',
    });
    if (!isConfirmed) return;
    onClose();
    if (await saveTogether([draft, destination], (pair) => exchangePhotos(pair, sheet))) {
      showToast(`Photo moved to lane ${laneNumber}`, 'success');
    }
  };

  return (
    <Sheet onDismiss={onClose} title="Move a photo">
      <Text color="textSecondary">{`From ${formatShooter(draft.content)}`}</Text>
      <ChoiceGroup
        choices={sheets.map((choice, index) => ({ value: index, label: formatSheetName(choice) }))}
        label="Photo"
        onChange={(index) => setSelectedIndex(index)}
        value={selectedIndex}
      />
      <Text color="textSecondary">Whose target does it show?</Text>
      <ListCard>
        {destinations.map((destination) => (
          <ListRow
            key={destination.content.id}
            leading={<LaneBadge laneNumber={destination.content.laneNumber} />}
            onPress={isSignedFor(destination) ? undefined : () => movePhoto(destination)}
            subtitle={describeDestination(destination, sheet)}
            title={destination.content.guard.fullName}
          />
        ))}
      </ListCard>
      <Button label="Cancel" onPress={onClose} variant="secondary" />
    </Sheet>
  );
}
