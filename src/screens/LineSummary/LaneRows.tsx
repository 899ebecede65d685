import type { Draft } from '@/domain/draft';
import type { RecordSummary } from '@/domain/recordSummary';

import LogOut from 'lucide-react-native/icons/log-out';

import { Pill } from '@/components/atoms';
import { LaneBadge, ListRow, ResultPill } from '@/components/molecules';
import { formatPercent, RESULT_LABELS, TERMINATION_LABELS } from '@/domain/formatting';
import { computeOutcome } from '@/domain/scoring';
import { listUnscoredSheets } from '@/domain/sessionProgress';
import { listSheets } from '@/domain/sheets';

import { SessionStepPill } from './SessionStepPill';

function describeProgress(draft: Draft): string {
  const { content } = draft;
  if (content.termination) return `Fail · ${TERMINATION_LABELS[content.termination.type]}`;
  const sheetCount = listSheets(content.course).length;
  const scoredCount = sheetCount - listUnscoredSheets(draft).length;
  if (scoredCount < sheetCount) return `${scoredCount} of ${sheetCount} scored`;
  const { percent, result } = computeOutcome(content);
  return `${RESULT_LABELS[result]} · ${formatPercent(percent)}`;
}

export function OpenLaneRow({ draft, onPress }: { draft: Draft; onPress(): void }) {
  const { guard, laneNumber } = draft.content;
  return (
    <ListRow
      leading={<LaneBadge laneNumber={laneNumber} />}
      onPress={onPress}
      subtitle={describeProgress(draft)}
      title={guard.fullName}
      trailing={
        draft.lineId ? (
          <SessionStepPill draft={draft} />
        ) : (
          <Pill icon={LogOut} label="Left the line" />
        )
      }
    />
  );
}

interface SealedLaneRowProps {
  record: RecordSummary;
  laneNumber: number;
  onPress(): void;
}

export function SealedLaneRow({ record, laneNumber, onPress }: SealedLaneRowProps) {
  return (
    <ListRow
      leading={<LaneBadge laneNumber={laneNumber} />}
      onPress={onPress}
      subtitle={`Sealed · ${formatPercent(record.percent)}`}
      title={record.guardName}
      trailing={<ResultPill result={record.result} />}
    />
  );
}
