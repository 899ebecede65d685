import type { ReactElement, ReactNode } from 'react';
import type { SessionSummary } from '~/data/services/sessions';

import { Ban, Check, ClockAlert, Eraser, Lock, PenLine, ShieldAlert, X } from 'lucide-react';

import { RESULT_LABELS, TERMINATION_LABELS } from '@/domain/formatting';
import { StatusPill } from '~/components/atoms';

export function ResultPill({ session }: { session: SessionSummary }): ReactNode {
  const { result, terminationType } = session;
  if (result === null) return null;
  const label = terminationType ? TERMINATION_LABELS[terminationType] : RESULT_LABELS[result];
  return result === 'pass' ? (
    <StatusPill tone="success" icon={Check} label={label} />
  ) : (
    <StatusPill tone="error" icon={X} label={label} />
  );
}

function LifecyclePill({ session }: { session: SessionSummary }): ReactNode {
  if (session.status === 'erased')
    return <StatusPill tone="neutral" icon={Eraser} label="Erased" />;
  if (session.status === 'voided') return <StatusPill tone="error" icon={Ban} label="Voided" />;
  if (session.correctedBySessionId) {
    return <StatusPill tone="warning" icon={PenLine} label="Corrected" />;
  }
  if (session.isModified) return null;
  const label = session.correctedSessionId ? 'Correction' : 'Sealed';
  return <StatusPill tone="neutral" icon={Lock} label={label} />;
}

export function RecordStatusPills({ session }: { session: SessionSummary }): ReactElement {
  return (
    <>
      <LifecyclePill session={session} />
      {session.isModified && <StatusPill tone="error" icon={ShieldAlert} label="Modified" />}
      {session.isClockAhead && <StatusPill tone="warning" icon={ClockAlert} label="Phone clock" />}
    </>
  );
}
