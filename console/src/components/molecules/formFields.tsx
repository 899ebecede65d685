import type {
  CheckboxGroupProps,
  ComboboxItem,
  NumberInputProps,
  PasswordInputProps,
  SelectProps,
  SwitchProps,
  TextareaProps,
  TextInputProps,
} from '@mantine/core';
import type { ReactElement } from 'react';
import type { Control, ControllerRenderProps, FieldValues, Path } from 'react-hook-form';

import {
  Checkbox,
  Group,
  NumberInput,
  PasswordInput,
  Select,
  Switch,
  Textarea,
  TextInput,
} from '@mantine/core';
import { Eye, EyeOff } from 'lucide-react';
import { useController } from 'react-hook-form';

interface FieldBinding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

type FieldProps<Values extends FieldValues, InputProps> = FieldBinding<Values> &
  Omit<InputProps, 'name' | 'value' | 'onChange' | 'error' | 'children'>;

function useField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ControllerRenderProps<Values> & { error: string | undefined } {
  const { field, fieldState } = useController(binding);
  return { ...field, error: fieldState.error?.message };
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, TextInputProps>): ReactElement {
  return <TextInput autoComplete="off" {...inputProps} {...useField({ control, name })} />;
}

/** The value is an ISO date, or an empty string. */
export function DateField<Values extends FieldValues>(
  props: FieldProps<Values, TextInputProps>,
): ReactElement {
  return <TextField<Values> type="date" max="9999-12-31" {...props} />;
}

function VisibilityIcon({ reveal }: { reveal: boolean }): ReactElement {
  return reveal ? <EyeOff size={18} /> : <Eye size={18} />;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, PasswordInputProps>): ReactElement {
  return (
    <PasswordInput
      visibilityToggleIcon={VisibilityIcon}
      visibilityToggleButtonProps={{ 'aria-label': 'Show or hide', tabIndex: 0 }}
      {...inputProps}
      {...useField({ control, name })}
    />
  );
}

export function TextareaField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, TextareaProps>): ReactElement {
  return <Textarea autosize minRows={3} {...inputProps} {...useField({ control, name })} />;
}

/** The value is a number, or null while the field is empty. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, NumberInputProps>): ReactElement {
  const { value, onChange, ...field } = useField({ control, name });
  return (
    <NumberInput
      hideControls
      allowNegative={false}
      {...inputProps}
      {...field}
      value={value ?? ''}
      onValueChange={({ floatValue }, { source }) => {
        if (String(source) === 'event') onChange(floatValue ?? null);
      }}
    />
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, SelectProps>): ReactElement {
  const { value, onChange, ...field } = useField({ control, name });
  return (
    <Select
      allowDeselect={false}
      nothingFoundMessage="No match"
      {...inputProps}
      {...field}
      value={value || null}
      onChange={(selectedValue) => {
        onChange(selectedValue ?? '');
      }}
    />
  );
}

export function CheckboxGroupField<Values extends FieldValues>({
  control,
  name,
  options,
  ...groupProps
}: FieldProps<Values, CheckboxGroupProps> & { options: ComboboxItem[] }): ReactElement {
  return (
    <Checkbox.Group {...groupProps} {...useField({ control, name })}>
      <Group gap="lg" mih={32}>
        {options.map(({ value, label }) => (
          <Checkbox key={value} value={value} label={label} />
        ))}
      </Group>
    </Checkbox.Group>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, SwitchProps>): ReactElement {
  const { value, ...field } = useField({ control, name });
  return <Switch {...inputProps} {...field} checked={value} />;
}
