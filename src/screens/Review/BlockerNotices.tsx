import type { Draft } from '@/domain/draft';
import type { SealBlocker } from '@/domain/sealBlockers';
import type { Navigation } from '@/navigation/routes';
import type { Detail } from './DetailSheet';

import { useNavigation } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import PenLine from 'lucide-react-native/icons/pen-line';

import { Notice } from '@/components/molecules';
import { formatSealBlocker } from '@/domain/sealBlockers';
import { isReadyToSign } from '@/domain/sessionProgress';
import { openSheet } from '@/navigation/sessionRoutes';

const BLOCKED_DETAILS = {
  serial_missing: 'firearm',
  termination_reason_missing: 'termination',
  correction_reason_missing: 'correctionReason',
} as const;

interface Props {
  draft: Draft;
  blockers: SealBlocker[];
  onEditDetail(detail: Detail): void;
}

/** One notice for each unmet seal precondition, leading to where it is resolved. */
export function BlockerNotices({ draft, blockers, onEditDetail }: Props) {
  const navigation = useNavigation<Navigation>();
  const sessionId = draft.content.id;

  function getResolution(blocker: SealBlocker) {
    if ('sheet' in blocker) {
      return { icon: Crosshair, onPress: () => openSheet(navigation, sessionId, blocker.sheet) };
    }
    if (blocker.code !== 'signature_missing') {
      return { onPress: () => onEditDetail(BLOCKED_DETAILS[blocker.code]) };
    }
    return isReadyToSign(draft)
      ? { icon: PenLine, onPress: () => navigation.navigate('Signatures', { sessionId }) }
      : { icon: PenLine, message: 'Sign after the items above.', tone: 'neutral' as const };
  }

  return blockers.map((blocker, index) => (
    <Notice key={index} title={formatSealBlocker(blocker)} {...getResolution(blocker)} />
  ));
}
