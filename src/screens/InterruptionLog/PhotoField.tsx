import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, Card, Column } from '@/components/atoms';
import { EvidenceImage } from '@/components/organisms';

interface Props {
  photoHash: string | null;
  onTakePhoto(): Promise<void>;
  onRemovePhoto(): void;
}

export function PhotoField({ photoHash, onTakePhoto, onRemovePhoto }: Props) {
  if (!photoHash) {
    return (
      <Button
        icon={Camera}
        isCompact
        label="Add a photo"
        onPress={onTakePhoto}
        variant="secondary"
      />
    );
  }
  return (
    <Card style={styles.card}>
      <EvidenceImage hash={photoHash} label="Interruption photo" style={styles.photo} />
      <Column fill gap={spacing.small}>
        <Button isCompact label="Retake photo" onPress={onTakePhoto} variant="secondary" />
        <Button isCompact label="Remove photo" onPress={onRemovePhoto} variant="secondary" />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', padding: spacing.gap },
  photo: { height: 104, width: 104 },
});
