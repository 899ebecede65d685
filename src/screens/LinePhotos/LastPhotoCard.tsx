import type { LaneSheet } from '@/domain/firingLine';

import { StyleSheet } from 'react-native';

import { Button } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';
import { EvidenceImage } from '@/components/organisms';
import { findPendingPhoto } from '@/domain/pendingPhoto';

export function LastPhotoCard({
  draft,
  sheet,
  onRetake,
}: LaneSheet & { onRetake(): Promise<void> }) {
  const photo = findPendingPhoto(draft, sheet);
  if (!photo) return null;
  return (
    <ListCard>
      <ListRow
        leading={<EvidenceImage hash={photo.rawHash} label="Last photo" style={styles.photo} />}
        subtitle={`${sheet.label} stored`}
        title={`Lane ${draft.content.laneNumber}`}
        trailing={<Button isCompact label="Retake" onPress={onRetake} variant="secondary" />}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  photo: { height: 72, width: 56 },
});
