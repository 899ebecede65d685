import type { ReactElement } from 'react';

import { z } from 'zod';

import { TextareaField } from '~/components/molecules';
import { FormModal, GuardField } from '~/components/organisms';
import { fileDeletionRequest } from '~/data/services/deletionRequests';
import { optionalParagraphSchema } from '~/hooks/forms/fieldSchemas';
import { useApiForm } from '~/hooks/forms/useApiForm';

const formSchema = z.object({
  guardId: z.string().min(1, 'Choose a guard.'),
  note: optionalParagraphSchema,
});

export function FileRequestModal({
  guardId = '',
  onClose,
}: {
  guardId?: string;
  onClose: () => void;
}): ReactElement {
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { guardId, note: '' },
    submit: fileDeletionRequest,
    successMessage: 'Request filed.',
    onSuccess: onClose,
  });

  return (
    <FormModal
      title="File a deletion request"
      description="Nothing is erased until an admin approves the request."
      submitLabel="File request"
      form={form}
      onClose={onClose}
    >
      <GuardField control={form.control} name="guardId" />
      <TextareaField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="How and when they asked"
      />
    </FormModal>
  );
}
