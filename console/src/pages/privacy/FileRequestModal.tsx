import type { ReactElement } from 'react';

import { SelectField, TextareaField } from '~/components/molecules';
import { FormModal } from '~/components/organisms';
import { fileDeletionRequest } from '~/data/services/deletionRequests';
import { optionalParagraphSchema } from '~/hooks/forms/fieldSchemas';
import { useApiForm } from '~/hooks/forms/useApiForm';
import { useGuardOptions } from '~/hooks/records/useFilterOptions';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

const formSchema = z.object({
  guardId: z.string().min(1, 'Choose a guard.'),
  note: optionalParagraphSchema,
});

export function FileRequestModal({ onClose }: { onClose: () => void }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { guardId: '', note: '' },
    submit: fileDeletionRequest,
    successMessage: 'Request filed.',
    onSuccess: onClose,
  });

  const guardId = useWatch({ control: form.control, name: 'guardId' });
  const options = useGuardOptions(searchText, guardId);

  return (
    <FormModal
      title="File a deletion request"
      description="Nothing is erased until an admin approves the request."
      submitLabel="File request"
      form={form}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="guardId"
        label="Guard"
        placeholder="Search by name or employee number"
        searchable
        data={options}
        filter={({ options: serverMatches }) => serverMatches}
        onSearchChange={setSearchText}
        openOnFocus={false}
        data-autofocus
      />
      <TextareaField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="How and when they asked"
      />
    </FormModal>
  );
}
