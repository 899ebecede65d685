import type { RecordSummary } from '@/domain/recordSummary';

import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';

import { Avatar, Pill } from '@/components/atoms';
import { ListRow, ResultPill } from '@/components/molecules';
import { formatPercent, formatShortDate } from '@/domain/formatting';
import { useAppSelector } from '@/hooks/store';
import { selectAttemptNumbers, selectCorrectionId, selectRecordSyncState } from '@/store';

import { SYNC_STATES } from './SyncStatePill';

function StatusPill({ summary }: { summary: RecordSummary }) {
  const correctionId = useAppSelector((state) => selectCorrectionId(state, summary.id));
  if (summary.voiding) return <Pill icon={Ban} label="Voided" />;
  if (correctionId) return <Pill icon={FilePen} label="Corrected" />;
  return <ResultPill result={summary.result} />;
}

interface Props {
  summary: RecordSummary;
  today: string;
  onPress(): void;
}

export function RecordRow({ summary, today, onPress }: Props) {
  const syncState = useAppSelector((state) => selectRecordSyncState(state, summary.id));
  const attemptNumber = useAppSelector(selectAttemptNumbers).get(summary.id) ?? 1;
  const details = [
    formatShortDate(summary.qualifiedOn, today),
    attemptNumber > 1 && `Attempt ${attemptNumber}`,
    formatPercent(summary.percent),
    SYNC_STATES[syncState].label,
  ];
  return (
    <ListRow
      leading={<Avatar name={summary.guardName} />}
      onPress={onPress}
      subtitle={details.filter(Boolean).join(' · ')}
      title={summary.guardName}
      trailing={<StatusPill summary={summary} />}
    />
  );
}
