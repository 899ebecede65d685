import type { ReactElement } from 'react';
import type { CompanySettings } from '~/data/services/settings';

import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Pencil } from 'lucide-react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { formatCount } from '@/domain/formatting';
import {
  Card,
  DetailList,
  Notice,
  NumberField,
  SelectField,
  SkeletonRows,
  TextField,
} from '~/components/molecules';
import { FormModal, QueryState } from '~/components/organisms';
import { updateCompanySettings } from '~/data/services/settings';
import { optionalLineSchema } from '~/hooks/forms/fieldSchemas';
import { useApiForm } from '~/hooks/forms/useApiForm';
import { useCompanySettings } from '~/hooks/team/useCompanySettings';

import { buildTimeZoneOptions, formatTimeZone } from './timeZones';

const formSchema = z.object({
  name: optionalLineSchema.min(1, 'Enter the company’s name.'),
  timeZone: z.string().min(1, 'Choose a time zone.'),
  retentionMonths: z.int('Enter a number of months.'),
});

interface CompanyModalProps {
  settings: CompanySettings;
  onClose: () => void;
}

function CompanyModal({ settings, onClose }: CompanyModalProps): ReactElement {
  const form = useApiForm({
    schema: formSchema,
    defaultValues: settings,
    submit: updateCompanySettings,
    successMessage: 'Company settings saved.',
    onSuccess: onClose,
  });
  const { control } = form;
  const retentionMonths = useWatch({ control, name: 'retentionMonths' });

  return (
    <FormModal title="Edit company" submitLabel="Save" form={form} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label="Company name"
        description="Sealed records keep the name they were sealed with."
        data-autofocus
      />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        description="Decides when a day ends, for due dates, reports and the times shown here."
        data={buildTimeZoneOptions(settings.timeZone)}
        searchable
      />
      <NumberField
        control={control}
        name="retentionMonths"
        label="Retention period in months"
        description="An approved erasure waits until the guard’s newest record is this old. States require from 18 months to 7 years."
        allowDecimal={false}
      />
      {Number.isInteger(retentionMonths) && retentionMonths < settings.retentionMonths && (
        <Notice tone="warning">
          A shorter period brings scheduled erasures forward. Any that become due run within the
          hour, and can’t be undone.
        </Notice>
      )}
    </FormModal>
  );
}

export function CompanyCard(): ReactElement {
  const query = useCompanySettings();
  const [isEditing, editor] = useDisclosure();

  return (
    <Card
      title="Company"
      subtitle="Applies to everyone on the team"
      action={
        query.data && (
          <Button variant="default" leftSection={<Pencil size={16} />} onClick={editor.open}>
            Edit
          </Button>
        )
      }
    >
      <QueryState query={query} skeleton={<SkeletonRows rowCount={1} />} isInsideCard>
        {(settings) => (
          <>
            <DetailList
              items={[
                { label: 'Name', value: settings.name },
                { label: 'Time zone', value: formatTimeZone(settings.timeZone) },
                {
                  label: 'Retention period',
                  value: formatCount(settings.retentionMonths, 'month'),
                },
              ]}
            />
            {isEditing && <CompanyModal settings={settings} onClose={editor.close} />}
          </>
        )}
      </QueryState>
    </Card>
  );
}
