import type { RecordSummary } from '@/domain/recordSummary';

import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import { DateTime } from 'luxon';

import { Avatar, Pill } from '@/components/atoms';
import { ListRow, ResultPill } from '@/components/molecules';
import { formatPercent, formatShortDate } from '@/domain/formatting';
import { useAppSelector } from '@/hooks/store';
import { selectAttemptNumbers, selectCorrectionId, selectRecordSyncState } from '@/store';

import { SYNC_STATES } from './SyncStatePill';

/** A date of another year is numeric, so that the row's details stay on one line. */
function formatRowDate(date: string, today: string): string {
  const day = DateTime.fromISO(date);
  return day.hasSame(DateTime.fromISO(today), 'year')
    ? formatShortDate(date, today)
    : day.toLocaleString({ day: 'numeric', month: 'numeric', year: '2-digit' });
}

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
    formatRowDate(summary.qualifiedOn, today),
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
