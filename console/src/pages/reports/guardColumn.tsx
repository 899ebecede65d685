import type { Column } from '~/components/organisms';

import { PersonLabel } from '~/components/molecules';

export const GUARD_COLUMN: Column<{ fullName: string; employeeNo: string }> = {
  header: 'Guard',
  render: ({ fullName, employeeNo }) => (
    <PersonLabel name={fullName} detail={`No. ${employeeNo}`} />
  ),
};
