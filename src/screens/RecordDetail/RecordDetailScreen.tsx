import type { RecordSummary } from '@/domain/recordSummary';
import type { Navigation, ScreenProps } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Button, Skeleton, Text } from '@/components/atoms';
import { ButtonRow, EmptyState } from '@/components/molecules';
import { DownloadErrorState, SyncStatePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { EMPLOYER_RECORD_STATEMENT, formatDateTime } from '@/domain/formatting';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useStoredRecord } from '@/hooks/records/useStoredRecord';
import { useAppSelector } from '@/hooks/store';
import { selectRecordRequalDue, selectRecordSummary, selectRecordSyncState } from '@/store';

import { CorrectionAction } from './CorrectionAction';
import { RecordEvidence } from './RecordEvidence';
import { SealCard } from './SealCard';
import { StatusNotices } from './StatusNotices';
import { SummaryCard } from './SummaryCard';

function RecordDetail({ summary }: { summary: RecordSummary }) {
  const navigation = useNavigation<Navigation>();
  const recordId = summary.id;
  const stored = useStoredRecord(recordId);
  const syncState = useAppSelector((state) => selectRecordSyncState(state, recordId));
  const requalDue = useAppSelector((state) => selectRecordRequalDue(state, recordId));
  const { verification, verifyRecord, exportPdf } = useRecordActions(recordId);
  const record = stored.status === 'ready' ? stored.sealed.record : undefined;

  return (
    <Screen
      footer={
        record && (
          <ButtonRow>
            <Button icon={ShieldCheck} label="Verify" onPress={verifyRecord} variant="secondary" />
            <Button icon={Share} label="Export PDF" onPress={exportPdf} />
          </ButtonRow>
        )
      }
      status={<SyncStatePill syncState={syncState} />}
      subtitle={`Sealed ${formatDateTime(summary.sealedAt, record?.timeZone)}`}
      title="Record"
    >
      <StatusNotices record={record} summary={summary} />
      {stored.status === 'loading' &&
        [136, 106, 160].map((height) => <Skeleton height={height} key={height} />)}
      {stored.status === 'unavailable' && (
        <DownloadErrorState
          onRetry={stored.retry}
          title={`${summary.guardName}’s record isn’t on this phone yet`}
        />
      )}
      {stored.status === 'damaged' && (
        <>
          <SealCard
            sealHash={summary.sealHash}
            verification={{ status: 'modified', difference: 'record' }}
          />
          <EmptyState
            icon={FileX}
            message={
              summary.syncedAt
                ? 'The server has the original. Your admin can open it in the console.'
                : 'It never reached the server. Tell your admin.'
            }
            title={`The phone’s copy of ${summary.guardName}’s record can’t be read`}
            tone="error"
          />
        </>
      )}
      {record && (
        <>
          <SummaryCard record={record} requalDue={requalDue} />
          {record.result === 'fail' && (
            <Button
              icon={RotateCcw}
              label="Shoot again"
              onPress={() =>
                navigation.navigate('SessionSetup', {
                  guardIds: [record.guard.id],
                  repeatedRecordId: recordId,
                })
              }
              variant="secondary"
            />
          )}
          <SealCard sealHash={summary.sealHash} verification={verification} />
          <RecordEvidence
            onOpenImage={(fileHash) => navigation.navigate('ImageViewer', { recordId, fileHash })}
            record={record}
          />
          <CorrectionAction summary={summary} />
          <Text align="center" color="textSecondary" variant="caption">
            {EMPLOYER_RECORD_STATEMENT}
          </Text>
        </>
      )}
    </Screen>
  );
}

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>) {
  const summary = useAppSelector((state) => selectRecordSummary(state, route.params.recordId));
  if (summary) return <RecordDetail summary={summary} />;
  return (
    <Screen title="Record">
      <EmptyState
        icon={FileX}
        message="It was erased, or removed after syncing to free storage."
        title="This record is no longer on this phone"
      />
    </Screen>
  );
}
