import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useFormState } from 'react-hook-form';

import { Sheet, SheetActions } from '@/components/molecules';
import { useFeedback } from '@/hooks/feedback/useFeedback';

interface Props<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values, unknown, Values>;
  submitLabel?: string;
  isDestructive?: boolean;
  /** Resolves to whether it saved; the sheet stays open when it did not. */
  onSave(values: Values): Promise<boolean>;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet. It asks before it drops what was typed. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  submitLabel = 'Save',
  isDestructive = false,
  onSave,
  onClose,
  children,
}: Props<Values>) {
  const { requestConfirmation } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });

  async function dismissSheet(): Promise<void> {
    const isConfirmed =
      !isDirty ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  }

  const submitForm = form.handleSubmit(async (values) => {
    if (await onSave(values)) onClose();
  });

  return (
    <Sheet onDismiss={dismissSheet} title={title}>
      {children}
      <SheetActions
        confirmLabel={submitLabel}
        isDestructive={isDestructive}
        onCancel={() => void dismissSheet()}
        onConfirm={submitForm}
      />
    </Sheet>
  );
}
