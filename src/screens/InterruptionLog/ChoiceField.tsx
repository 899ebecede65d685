import type { Control } from 'react-hook-form';
import type { Choice } from '@/components/molecules';
import type { InterruptionInput } from '@/hooks/session/useInterruptionForm';

import { useController } from 'react-hook-form';

import { FieldError, SectionLabel } from '@/components/atoms';
import { ChoiceGroup } from '@/components/molecules';

interface Props {
  control: Control<InterruptionInput, unknown, InterruptionInput>;
  name: 'lane' | 'type' | 'roundCount';
  label: string;
  choices: Choice<string | number>[];
}

export function ChoiceField({ control, name, label, choices }: Props) {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ChoiceGroup choices={choices} label={label} onChange={field.onChange} value={field.value} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
