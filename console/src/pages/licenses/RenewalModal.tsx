import type { ReactElement } from 'react';
import type { License } from '~/data/services/licenses';

import { SimpleGrid } from '@mantine/core';
import { z } from 'zod';

import { formatDate } from '@/domain/formatting';
import { CheckboxGroupField, DateField, TextField } from '~/components/molecules';
import { FormModal } from '~/components/organisms';
import { renewLicense } from '~/data/services/licenses';
import { optionalLineSchema } from '~/hooks/forms/fieldSchemas';
import {
  FIREARM_TYPE_OPTIONS,
  firearmTypesSchema,
  requiredDateSchema,
} from '~/hooks/forms/rosterFields';
import { useApiForm } from '~/hooks/forms/useApiForm';
import { useToday } from '~/hooks/useToday';

interface RenewalModalProps {
  license: License;
  licenseName: string;
  onClose: () => void;
}

const formSchema = z.object({
  licenseNumber: optionalLineSchema.min(1, 'Enter the license number.'),
  expiresOn: requiredDateSchema,
  renewedOn: requiredDateSchema,
  firearmTypes: firearmTypesSchema,
});

/** Starts a new term, which is also how a pending license gets its number and expiry. */
export function RenewalModal({ license, licenseName, onClose }: RenewalModalProps): ReactElement {
  const today = useToday();
  const { id, licenseNumber, expiresOn, firearmTypes } = license;
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      licenseNumber: licenseNumber ?? '',
      expiresOn: '',
      renewedOn: today,
      firearmTypes,
    },
    submit: (values) => renewLicense(id, values),
    successMessage: expiresOn ? 'Renewal recorded.' : 'License saved.',
    onSuccess: onClose,
  });
  const { control } = form;

  return (
    <FormModal
      title={expiresOn ? 'Record a renewal' : 'Enter number and expiry'}
      description={
        expiresOn
          ? `${licenseName} runs to ${formatDate(expiresOn)}. That term is kept for reports about earlier dates.`
          : `${licenseName} is pending.`
      }
      submitLabel="Save"
      form={form}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <DateField control={control} name="expiresOn" label="New expiry" data-autofocus />
        <DateField control={control} name="renewedOn" label="In effect from" max={today} />
      </SimpleGrid>
      <TextField control={control} name="licenseNumber" label="License number" />
      <CheckboxGroupField
        control={control}
        name="firearmTypes"
        label="Firearm types"
        options={FIREARM_TYPE_OPTIONS}
      />
    </FormModal>
  );
}
