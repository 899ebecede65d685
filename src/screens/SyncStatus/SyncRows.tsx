import type { RecordSummary } from '@/domain/recordSummary';
import type { SyncEntry } from '@/store';

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Avatar, Button, Column, Pill, Text } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { formatDateTime } from '@/domain/formatting';
import { useAppSelector } from '@/hooks/store';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { selectIsOnline, selectUpload } from '@/store';

import { describeEntry } from './describeEntry';
import { UploadProgressBar } from './UploadProgressBar';

function getRecordRowProps({ guardName, sealedAt }: RecordSummary) {
  return {
    leading: <Avatar name={guardName} />,
    subtitle: formatDateTime(sealedAt),
    title: guardName,
  };
}

export function QueueRow({ entry }: { entry: SyncEntry }) {
  const { id, summary } = entry;
  const { retryEntries, removeErased } = useSyncActions();
  const isOnline = useAppSelector(selectIsOnline);
  const isUploading = useAppSelector((state) => selectUpload(state)?.id === id);
  const { pill, error, note, action } = describeEntry(entry, { isOnline, isUploading });
  const rowProps = summary
    ? getRecordRowProps(summary)
    : { title: 'Data deletion request', subtitle: 'Your account' };

  return (
    <>
      <ListRow {...rowProps} trailing={<Pill {...pill} />} />
      <Column gap={spacing.small} style={styles.details}>
        {isUploading && <UploadProgressBar />}
        {error !== null && <Text>{error}</Text>}
        <Text color="textSecondary" variant="caption">
          {note}
        </Text>
        {action === 'retry' && (
          <Button
            accessibilityLabel={`Retry ${rowProps.title}`}
            icon={RotateCw}
            isCompact
            label="Retry"
            onPress={() => retryEntries([id])}
            variant="secondary"
          />
        )}
        {action === 'remove' && <RemoveButton onPress={() => removeErased(id, rowProps.title)} />}
      </Column>
    </>
  );
}

export function DamagedSessionRow({ id }: { id: string }) {
  const { removeDamaged } = useSyncActions();
  return (
    <>
      <ListRow title="Damaged session" />
      <Column gap={spacing.small} style={styles.details}>
        <Text color="textSecondary" variant="caption">
          The phone’s copy of this session cannot be read, so it cannot be opened or synced. Your
          other sessions are not affected. Its photos stay on the phone until you remove it.
        </Text>
        <RemoveButton onPress={() => removeDamaged(id)} />
      </Column>
    </>
  );
}

export function SyncedRow({ summary, onPress }: { summary: RecordSummary; onPress(): void }) {
  return (
    <ListRow
      {...getRecordRowProps(summary)}
      onPress={onPress}
      trailing={<Pill icon={CloudCheck} label="Synced" tone="success" />}
    />
  );
}

function RemoveButton({ onPress }: { onPress(): Promise<void> }) {
  return <Button icon={Trash} isCompact label="Remove" onPress={onPress} variant="destructive" />;
}

const styles = StyleSheet.create({
  details: { paddingBottom: spacing.card },
});
