import type { Draft } from '@/domain/draft';
import type { CourseSheet } from '@/domain/sheets';

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text } from '@/components/atoms';
import { ChoiceGroup, LaneBadge, ListCard, ListRow, Sheet } from '@/components/molecules';
import {
  exchangePhotos,
  findLatestPhoto,
  formatShooter,
  isSignedFor,
  listMovableSheets,
} from '@/domain/firingLine';
import { formatSheetName } from '@/domain/sheets';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';
import { useLineDrafts } from '@/hooks/session/useLineDrafts';

import { EvidenceImage } from './EvidenceImage';

function describeDestination(destination: Draft, sheet: CourseSheet): string {
  if (isSignedFor(destination)) return 'Already signed, so it can’t take a photo';
  return findLatestPhoto(destination, sheet) ? 'Has a photo: the two are swapped' : 'No photo yet';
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
  const photo = findLatestPhoto(draft, sheet);

  const movePhoto = async (destination: Draft): Promise<void> => {
    const isSwap = findLatestPhoto(destination, sheet) !== undefined;
    const { laneNumber } = destination.content;
    const isConfirmed = await requestConfirmation({
      title: isSwap ? `Swap photos with lane ${laneNumber}?` : `Move it to lane ${laneNumber}?`,
      message: `${formatSheetName(sheet)} goes to ${destination.content.guard.fullName}. A photo that was already scored must be scored again.`,
      confirmLabel: isSwap ? 'Swap photos' : 'Move photo',
    });
    if (!isConfirmed) return;
    onClose();
    if (await saveTogether([destination, draft], (pair) => exchangePhotos(pair, sheet))) {
      showToast(`Photo moved to lane ${laneNumber}`, 'success');
    }
  };

  return (
    <Sheet onDismiss={onClose} title="Move a photo">
      <Text color="textSecondary">{`Taken for ${formatShooter(draft.content)}`}</Text>
      <ChoiceGroup
        choices={sheets.map((choice, index) => ({ value: index, label: formatSheetName(choice) }))}
        label="Photo"
        onChange={(index) => setSelectedIndex(index)}
        value={selectedIndex}
      />
      {photo && (
        <EvidenceImage
          hash={photo.rawHash}
          label="Photo to move"
          resizeMode="contain"
          style={styles.photo}
        />
      )}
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

const styles = StyleSheet.create({
  photo: { height: 160 },
});
