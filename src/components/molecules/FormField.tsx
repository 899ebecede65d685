import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextFieldProps } from './TextField';

import { Controller } from 'react-hook-form';

import { TextField } from './TextField';

interface Props<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field bound to react-hook-form, with its error beneath it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={field.onChange}
          ref={field.ref}
          value={field.value}
          {...props}
        />
      )}
    />
  );
}
