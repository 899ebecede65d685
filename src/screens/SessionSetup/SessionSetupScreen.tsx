import type { ScreenProps } from '@/navigation/routes';

import BookX from 'lucide-react-native/icons/book-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserX from 'lucide-react-native/icons/user-x';

import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { listOfferedCourses, listSharedStates } from '@/domain/sessionSetup';
import { getStateName } from '@/domain/states';
import { useAppSelector } from '@/hooks/store';
import { useCatalogRefresh } from '@/hooks/sync/useCatalogRefresh';
import { selectCourses, selectGuards, selectLicenses } from '@/store';

import { SetupForm } from './SetupForm';

export function SessionSetupScreen({ route }: ScreenProps<'SessionSetup'>) {
  const { guardIds, repeatedRecordId } = route.params;
  const refreshCatalog = useCatalogRefresh();
  const roster = useAppSelector(selectGuards);
  const guards = guardIds.flatMap((id) => roster.find((guard) => guard.id === id) ?? []);
  const states = listSharedStates(guards, useAppSelector(selectLicenses));
  const courses = listOfferedCourses(useAppSelector(selectCourses), states);
  const isRosterMissingGuard = guards.length < guardIds.length;

  if (!isRosterMissingGuard && courses.length > 0) {
    return <SetupForm courses={courses} guards={guards} repeatedRecordId={repeatedRecordId} />;
  }

  function renderBlocker() {
    if (isRosterMissingGuard) {
      return (
        <EmptyState
          icon={UserX}
          message="An admin may have removed them. Go back and pick from the roster."
          title="A selected guard is no longer on the roster"
        />
      );
    }
    if (states.length === 0) {
      return (
        <EmptyState
          icon={UserX}
          message="A line shoots one course, so its guards need a license state in common. Go back and change the selection."
          title="These guards share no state"
        />
      );
    }
    return (
      <EmptyState
        icon={BookX}
        message="A session needs a course for the guard’s license state. Admins add courses in the console."
        title={`No course for ${states.map((state) => getStateName(state)).join(' or ')}`}
      >
        <Button
          icon={RefreshCw}
          isCompact
          label="Check again"
          onPress={refreshCatalog}
          variant="secondary"
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      status={<OfflinePill />}
      subtitle={guards.length === 1 ? guards[0]?.fullName : undefined}
      title="Session setup"
    >
      {renderBlocker()}
    </Screen>
  );
}
