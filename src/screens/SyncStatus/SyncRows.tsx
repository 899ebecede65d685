import type { ReactNode } from 'react';
import type { RecordSummary } from '@/domain/recordSummary';
import type { SyncEntry } from '@/store';

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Avatar, Button, Column, Pill, Text } from '@/components/atoms';
import { ButtonRow, ListRow } from '@/components/molecules';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useAppSelector } from '@/hooks/store';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { useTimestampFormat } from '@/hooks/sync/useTimestampFormat';
import { selectIsOnline, selectUpload } from '@/store';

import { describeEntry } from './describeEntry';
import { UploadProgressBar } from './UploadProgressBar';

interface RecordHeadingProps {
  summary: RecordSummary;
  trailing: ReactNode;
  onPress?(): void;
}

function RecordHeading({ summary, ...rowProps }: RecordHeadingProps) {
  const formatTimestamp = useTimestampFormat();
  return (
    <ListRow
      leading={<Avatar name={summary.guardName} />}
      subtitle={`Sealed ${formatTimestamp(summary.sealedAt)}`}
      title={summary.guardName}
      {...rowProps}
    />
  );
}

export function QueueRow({ entry }: { entry: SyncEntry }) {
  const { id, summary } = entry;
  const { retryEntries, removeRecord } = useSyncActions();
  const { exportPdf } = useRecordActions(id);
  const isOnline = useAppSelector(selectIsOnline);
  const isUploading = useAppSelector((state) => selectUpload(state)?.id === id);
  const { pill, error, note, actions } = describeEntry(entry, { isOnline, isUploading });
  const title = summary?.guardName ?? 'Data deletion request';

  return (
    <>
      {summary ? (
        <RecordHeading summary={summary} trailing={<Pill {...pill} />} />
      ) : (
        <ListRow title={title} trailing={<Pill {...pill} />} />
      )}
      <Column gap={spacing.small} style={styles.details}>
        {isUploading && <UploadProgressBar />}
        {error !== null && <Text>{error}</Text>}
        <Text color="textSecondary" variant="caption">
          {note}
        </Text>
        {actions.length > 0 && (
          <ButtonRow>
            {actions.includes('retry') && (
              <Button
                accessibilityLabel={`Retry ${title}`}
                icon={RotateCw}
                isCompact
                label="Retry"
                onPress={() => retryEntries([id])}
                variant="secondary"
              />
            )}
            {actions.includes('export') && (
              <Button
                icon={Share}
                isCompact
                label="Export PDF"
                onPress={exportPdf}
                variant="secondary"
              />
            )}
            {actions.includes('remove') && summary && (
              <RemoveButton onPress={() => removeRecord(summary)} />
            )}
          </ButtonRow>
        )}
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
    <RecordHeading
      onPress={onPress}
      summary={summary}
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
