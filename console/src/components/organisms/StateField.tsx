import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { STATE_OPTIONS } from '~/hooks/forms/rosterFields';

import { SelectField } from '../molecules';

/** The value is a postal code, or an empty string. */
export function StateField<Values extends FieldValues>(
  props: ComponentProps<typeof SelectField<Values>>,
): ReactElement {
  return (
    <SelectField<Values>
      label="State"
      placeholder="Choose a state"
      data={STATE_OPTIONS}
      searchable
      autoSelectOnBlur
      {...props}
    />
  );
}
