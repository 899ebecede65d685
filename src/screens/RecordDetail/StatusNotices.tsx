import type { SessionRecord } from '@/domain/record';
import type { RecordSummary } from '@/domain/recordSummary';
import type { Navigation } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import OctagonX from 'lucide-react-native/icons/octagon-x';

import { Notice } from '@/components/molecules';
import { formatDate, TERMINATION_LABELS } from '@/domain/formatting';
import { useAppSelector } from '@/hooks/store';
import { selectCorrectionId, selectRecordSummaries, selectRecordSyncState } from '@/store';

interface Props {
  summary: RecordSummary;
  record?: SessionRecord;
}

/** What a reader must know before the score: a void, a correction, an early end or a failed upload. */
export function StatusNotices({ summary, record }: Props) {
  const navigation = useNavigation<Navigation>();
  const summaries = useAppSelector(selectRecordSummaries);
  const syncState = useAppSelector((state) => selectRecordSyncState(state, summary.id));
  const correctionId = useAppSelector((state) => selectCorrectionId(state, summary.id));
  const { voiding, correctedSessionId } = summary;

  function createRecordLink(recordId: string): (() => void) | undefined {
    const isOnPhone = summaries.some(({ id }) => id === recordId);
    return isOnPhone ? () => navigation.push('RecordDetail', { recordId }) : undefined;
  }

  return (
    <>
      {voiding && (
        <Notice
          icon={Ban}
          message={`${voiding.voidedByName}, ${formatDate(voiding.voidedAt)}: ${voiding.reason}`}
          title="This record was voided"
          tone="error"
        />
      )}
      {correctionId && (
        <Notice
          icon={FilePen}
          message="A later record replaces it."
          onPress={createRecordLink(correctionId)}
          title="This record was corrected"
        />
      )}
      {correctedSessionId && (
        <Notice
          icon={FilePen}
          message={record?.correctionReason ?? undefined}
          onPress={createRecordLink(correctedSessionId)}
          title="Corrects an earlier record"
          tone="neutral"
        />
      )}
      {record?.termination && (
        <Notice
          icon={OctagonX}
          message={record.termination.reason}
          title={TERMINATION_LABELS[record.termination.type]}
          tone="error"
        />
      )}
      {syncState === 'failed' && (
        <Notice
          message="It is saved on this phone."
          onPress={() => navigation.navigate('SyncStatus')}
          title="This record failed to sync"
          tone="error"
        />
      )}
    </>
  );
}
