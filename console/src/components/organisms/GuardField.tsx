import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useGuardOptions } from '~/hooks/records/useFilterOptions';

import { SelectField } from '../molecules';

interface GuardFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

/** A form's first field, which searches the roster. The value is a guard's id. */
export function GuardField<Values extends FieldValues>({
  control,
  name,
}: GuardFieldProps<Values>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const options = useGuardOptions(searchText, useWatch({ control, name }));
  return (
    <SelectField
      control={control}
      name={name}
      label="Guard"
      placeholder="Search by name or employee number"
      searchable
      data={options}
      filter={({ options: serverMatches }) => serverMatches}
      onSearchChange={setSearchText}
      openOnFocus={false}
      data-autofocus
    />
  );
}
