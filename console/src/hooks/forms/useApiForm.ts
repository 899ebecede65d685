import type { SyntheticEvent } from 'react';
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { get, useForm } from 'react-hook-form';

import { ApiError, getErrorMessage } from '~/data/apiError';
import { showSuccess } from '~/notifications';

interface ApiFormOptions<Input extends FieldValues, Output extends FieldValues, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  submit: (values: Output) => Promise<Result>;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

export interface FormStatus {
  onSubmit: (event: SyntheticEvent) => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** A server error that belongs to no field. */
  errorMessage: string | undefined;
}

type ApiForm<Input extends FieldValues, Output extends FieldValues = Input> = FormStatus &
  UseFormReturn<Input, unknown, Output>;

/** An incomplete or impossible date has an empty `value`, which an optional field would accept. */
function findInvalidDateName(formElement: Element): string | undefined {
  const inputs = formElement.querySelectorAll<HTMLInputElement>('input[type="date"]');
  return [...inputs].find(({ validity }) => validity.badInput)?.name;
}

/** Validates with `schema`, calls `submit`, and shows the server's `fieldErrors` at their fields. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  submit,
  successMessage,
  onSuccess,
}: ApiFormOptions<Input, Output, Result>): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const mutation = useMutation({ mutationFn: (values: Output) => submit(values) });
  const { errors, isDirty, isSubmitting } = form.formState;

  function showServerError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
    const rootMessages = fieldErrors.length === 0 ? [getErrorMessage(error)] : [];
    for (const [path, messages] of fieldErrors) {
      const message = messages.join(' ');
      if (get(form.getValues(), path) === undefined) rootMessages.push(message);
      else form.setError(path as Path<Input>, { message }, { shouldFocus: true });
    }
    if (rootMessages.length > 0) form.setError('root', { message: rootMessages.join(' ') });
  }

  const submitForm = form.handleSubmit(async (values) => {
    let result: Result;
    try {
      result = await mutation.mutateAsync(values);
    } catch (error) {
      showServerError(error);
      return;
    }
    form.reset(form.getValues());
    if (successMessage) showSuccess(successMessage);
    onSuccess?.(result);
  });

  return {
    ...form,
    onSubmit: (event) => {
      event.preventDefault();
      // React bubbles a modal form's submit through its portal, to the page's form.
      event.stopPropagation();
      const invalidDateName = findInvalidDateName(event.currentTarget);
      if (invalidDateName) {
        form.setError(
          invalidDateName as Path<Input>,
          { message: 'Enter a complete date that exists.' },
          { shouldFocus: true },
        );
      } else if (!isSubmitting) {
        void submitForm();
      }
    },
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting,
    errorMessage: errors.root?.message,
  };
}
