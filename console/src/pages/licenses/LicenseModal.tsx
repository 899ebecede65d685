import type { ReactElement } from 'react';
import type { License } from '~/data/services/licenses';

import { SimpleGrid } from '@mantine/core';
import { z } from 'zod';

import { CheckboxGroupField, DateField, SwitchField, TextField } from '~/components/molecules';
import { FormModal, GuardField, StateField } from '~/components/organisms';
import { createLicense, updateLicense } from '~/data/services/licenses';
import {
  FIREARM_TYPE_OPTIONS,
  firearmTypesSchema,
  nullableDateSchema,
  nullableLineSchema,
  stateSchema,
} from '~/hooks/forms/rosterFields';
import { useApiForm } from '~/hooks/forms/useApiForm';
import { useToday } from '~/hooks/useToday';

interface LicenseModalProps {
  /** Without it, the form asks for the guard. */
  guardId?: string;
  /** The license to edit. Without it, the form adds one. */
  license?: License;
  onClose: () => void;
}

const formSchema = z.object({
  guardId: z.string().min(1, 'Choose a guard.'),
  state: stateSchema,
  licenseNumber: nullableLineSchema,
  expiresOn: nullableDateSchema,
  heldSince: nullableDateSchema,
  firearmTypes: firearmTypesSchema,
  isPrimary: z.boolean(),
});

export function LicenseModal({ guardId = '', license, onClose }: LicenseModalProps): ReactElement {
  const today = useToday();
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      guardId,
      state: license?.state ?? '',
      licenseNumber: license?.licenseNumber ?? '',
      expiresOn: license?.expiresOn ?? '',
      heldSince: license ? (license.heldSince ?? '') : today,
      firearmTypes: license?.firearmTypes ?? ['handgun'],
      isPrimary: false,
    },
    submit: ({ guardId: holderId, ...draft }) =>
      license ? updateLicense(license.id, draft) : createLicense(holderId, draft),
    successMessage: license ? 'License saved.' : 'License added.',
    onSuccess: onClose,
  });
  const { control } = form;

  return (
    <FormModal
      title={license ? 'Edit license' : 'Add a license'}
      description={
        license && 'For correcting a mistake. To start a new term, renew the license instead.'
      }
      submitLabel={license ? 'Save' : 'Add license'}
      size="lg"
      form={form}
      onClose={onClose}
    >
      {!guardId && <GuardField control={control} name="guardId" />}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <StateField
          control={control}
          name="state"

          openOnFocus={false}
          data-autofocus
        />
        <DateField
          control={control}
          name="heldSince"
          label="Held since (optional)"
          description="Reports for earlier dates leave it out."
          max={today}
        />
        <TextField
          control={control}
          name="licenseNumber"
          label="License number"
          description="Leave empty while it is pending."
        />
        <DateField control={control} name="expiresOn" label="Expires" />
      </SimpleGrid>
      <CheckboxGroupField
        control={control}
        name="firearmTypes"
        label="Firearm types"
        description="The guard needs a pass for each one."
        options={FIREARM_TYPE_OPTIONS}
      />
      {!license?.isPrimary && (
        <SwitchField
          control={control}
          name="isPrimary"
          label="Make this the guard’s primary license"
        />
      )}
    </FormModal>
  );
}
