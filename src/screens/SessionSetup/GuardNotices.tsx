import type { Guard } from '@/domain/roster';
import type { Navigation } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';

import { ExpiredLicenseNotice, Notice } from '@/components/molecules';
import { formatDateTime } from '@/domain/formatting';
import { isLicenseExpired } from '@/domain/requalification';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/hooks/ui/useToday';
import { resumeSession } from '@/navigation/sessionRoutes';
import { selectDrafts, selectLicenses } from '@/store';

interface Props {
  guard: Guard;
  /** The chosen course's state. Until there is one, every license of the guard is checked. */
  state?: string;
}

/** Warns of an expired license and of a session that is already open. Neither blocks the start. */
export function GuardNotices({ guard, state }: Props) {
  const navigation = useNavigation<Navigation>();
  const today = useToday();
  const expiredLicenses = useAppSelector(selectLicenses).filter(
    (license) =>
      license.guardId === guard.id &&
      license.state === (state ?? license.state) &&
      isLicenseExpired(license.expiresOn, today),
  );
  const openDraft = useAppSelector(selectDrafts).find(
    ({ content }) => content.guard.id === guard.id,
  );

  return (
    <>
      {expiredLicenses.map((license) => (
        <ExpiredLicenseNotice
          expiresOn={license.expiresOn ?? today}
          guardName={guard.fullName}
          key={license.id}
          state={license.state}
        />
      ))}
      {openDraft && (
        <Notice
          message={`Started ${formatDateTime(openDraft.content.startedAt)}. Tap to continue it.`}
          onPress={() => resumeSession(navigation, [openDraft])}
          title={`${guard.fullName} has an open session`}
          tone="neutral"
        />
      )}
    </>
  );
}
