import type { ReactElement } from 'react';
import type { FormModalProps } from './FormModal';

import { z } from 'zod';

import { reasonSchema } from '~/hooks/forms/fieldSchemas';
import { useApiForm } from '~/hooks/forms/useApiForm';

import { TextareaField } from '../molecules';
import { FormModal } from './FormModal';

interface ConfirmProps<Arguments extends unknown[]> extends Omit<FormModalProps, 'form'> {
  /** The modal closes when this resolves, and shows the error when it rejects. */
  onConfirm: (...values: Arguments) => Promise<unknown>;
  successMessage?: string;
}

const emptyFormSchema = z.object({});
const reasonFormSchema = z.object({ reason: reasonSchema });

export function ConfirmModal({
  onConfirm,
  successMessage,
  ...modalProps
}: ConfirmProps<[]>): ReactElement {
  const form = useApiForm({
    schema: emptyFormSchema,
    defaultValues: {},
    submit: () => onConfirm(),
    successMessage,
    onSuccess: modalProps.onClose,
  });
  return <FormModal {...modalProps} form={form} />;
}

/** A confirmation that requires a reason. */
export function ReasonModal({
  onConfirm,
  successMessage,
  children,
  ...modalProps
}: ConfirmProps<[reason: string]>): ReactElement {
  const form = useApiForm({
    schema: reasonFormSchema,
    defaultValues: { reason: '' },
    submit: ({ reason }) => onConfirm(reason),
    successMessage,
    onSuccess: modalProps.onClose,
  });
  return (
    <FormModal {...modalProps} form={form}>
      {children}
      <TextareaField control={form.control} name="reason" label="Reason" data-autofocus />
    </FormModal>
  );
}
