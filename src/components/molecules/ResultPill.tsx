import type { SessionResult } from '@/domain/record';

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import { Pill } from '@/components/atoms';
import { RESULT_LABELS } from '@/domain/formatting';

export function ResultPill({ result }: { result: SessionResult }) {
  const isPass = result === 'pass';
  return (
    <Pill
      icon={isPass ? Check : X}
      label={RESULT_LABELS[result]}
      tone={isPass ? 'success' : 'error'}
    />
  );
}
