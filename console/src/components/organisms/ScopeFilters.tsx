import type { ReactElement } from 'react';

import { FIREARM_TYPE_OPTIONS, STATE_OPTIONS } from '~/hooks/forms/rosterFields';

import { FilterSelect } from '../molecules';

interface ScopeFiltersProps {
  bindParam: (name: 'state' | 'firearmType') => {
    value: string | undefined;
    onChange: (value: string | null) => void;
  };
}

/** The state and firearm type filters of a list or a report. */
export function ScopeFilters({ bindParam }: ScopeFiltersProps): ReactElement {
  return (
    <>
      <FilterSelect
        label="State"
        placeholder="All states"
        options={STATE_OPTIONS}
        searchable
        {...bindParam('state')}
      />
      <FilterSelect
        label="Firearm type"
        placeholder="All firearms"
        options={FIREARM_TYPE_OPTIONS}
        {...bindParam('firearmType')}
      />
    </>
  );
}
