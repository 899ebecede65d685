import type { ComponentProps, ReactElement } from 'react';
import type { FieldErrors, Path } from 'react-hook-form';
import type { CourseControl, CourseValues } from './formSchema';

import { ActionIcon, Text } from '@mantine/core';
import { X } from 'lucide-react';
import { get, useFormState } from 'react-hook-form';

import { NumberField } from '~/components/molecules';

export interface StageProps {
  control: CourseControl;
  stageIndex: number;
}

/** A whole number that cannot be typed above `max`. */
export function IntegerField(
  props: ComponentProps<typeof NumberField<CourseValues>> & { max: number },
): ReactElement {
  return (
    <NumberField<CourseValues>
      allowDecimal={false}
      clampBehavior="strict"
      inputMode="numeric"
      {...props}
    />
  );
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'center' });
}

/** The error of a whole list, which has no input of its own to show it. */
export function ListError({
  control,
  name,
}: {
  control: CourseControl;
  name: Path<CourseValues>;
}): ReactElement | null {
  const error = get(useFormState({ control, name }).errors, name) as FieldErrors[string];
  return typeof error?.message === 'string' ? (
    <Text ref={scrollIntoView} role="alert" size="sm" c="error">
      {error.message}
    </Text>
  ) : null;
}

export function RemoveButton({
  label,
  onClick,
}: {
  label: string;
  onClick: () => void;
}): ReactElement {
  return (
    <ActionIcon aria-label={label} mt={26} onClick={onClick}>
      <X size={18} />
    </ActionIcon>
  );
}
