import type { Guard } from '@/domain/roster';

import { Avatar } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';
import { createGuardSnapshot } from '@/domain/sessionSetup';
import { useAppSelector } from '@/hooks/store';
import { selectLicenses } from '@/store';

interface Props {
  guard: Guard;
  /** The chosen course's state, whose license goes into the record. */
  state?: string;
}

export function GuardCard({ guard, state = guard.licenseState }: Props) {
  const { licenseNo } = createGuardSnapshot(guard, useAppSelector(selectLicenses), state);
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={guard.fullName} />}
        subtitle={`No. ${guard.employeeNo} · ${state} license ${licenseNo ?? 'pending'}`}
        title={guard.fullName}
      />
    </ListCard>
  );
}
