import type { ReactElement } from 'react';
import type { GuardDetail } from '~/data/services/guards';

import { Divider, SimpleGrid } from '@mantine/core';
import { useNavigate } from 'react-router';
import { z } from 'zod';

import { CheckboxGroupField, DateField, TextField } from '~/components/molecules';
import { FormModal, StateField } from '~/components/organisms';
import { createGuard, deactivateGuard, updateGuard } from '~/data/services/guards';
import { optionalLineSchema } from '~/hooks/forms/fieldSchemas';
import {
  FIREARM_TYPE_OPTIONS,
  firearmTypesSchema,
  nullableDateSchema,
  nullableLineSchema,
  requiredDateSchema,
  stateSchema,
} from '~/hooks/forms/rosterFields';
import { useApiForm } from '~/hooks/forms/useApiForm';
import { useToday } from '~/hooks/useToday';
import { getGuardPath } from '~/navigation/paths';

export interface GuardModalProps {
  guard: GuardDetail;
  onClose: () => void;
}

const guardSchema = z.object({
  fullName: optionalLineSchema.min(1, 'Enter the guard’s name.'),
  employeeNo: optionalLineSchema.min(1, 'Enter an employee number.'),
  hiredOn: nullableDateSchema,
});

const newGuardSchema = guardSchema.extend({
  licenseState: stateSchema,
  licenseNo: nullableLineSchema,
  licenseExpiry: nullableDateSchema,
  firearmTypes: firearmTypesSchema,
});

const deactivationSchema = z.object({ deactivatedOn: requiredDateSchema });

export function NewGuardModal({ onClose }: { onClose: () => void }): ReactElement {
  const navigate = useNavigate();
  const form = useApiForm({
    schema: newGuardSchema,
    defaultValues: {
      fullName: '',
      employeeNo: '',
      hiredOn: '',
      licenseState: '',
      licenseNo: '',
      licenseExpiry: '',
      firearmTypes: ['handgun'],
    },
    submit: createGuard,
    successMessage: 'Guard added.',
    onSuccess: (guard) => void navigate(getGuardPath(guard.id)),
  });
  const { control } = form;

  return (
    <FormModal title="Add a guard" submitLabel="Add guard" size="lg" form={form} onClose={onClose}>
      <TextField control={control} name="fullName" label="Full name" data-autofocus />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField control={control} name="employeeNo" label="Employee number" />
        <DateField control={control} name="hiredOn" label="Hired (optional)" />
      </SimpleGrid>
      <Divider />
      <StateField control={control} name="licenseState" label="License state" />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField
          control={control}
          name="licenseNo"
          label="License number"
          description="Leave empty while it is pending."
        />
        <DateField control={control} name="licenseExpiry" label="License expiry" />
      </SimpleGrid>
      <CheckboxGroupField
        control={control}
        name="firearmTypes"
        label="Firearm types"
        options={FIREARM_TYPE_OPTIONS}
      />
    </FormModal>
  );
}

export function EditGuardModal({ guard, onClose }: GuardModalProps): ReactElement {
  const form = useApiForm({
    schema: guardSchema,
    defaultValues: {
      fullName: guard.fullName,
      employeeNo: guard.employeeNo,
      hiredOn: guard.hiredOn ?? '',
    },
    submit: (values) => updateGuard(guard.id, values),
    successMessage: 'Guard saved.',
    onSuccess: onClose,
  });

  return (
    <FormModal
      title="Edit guard"
      description="Sealed records keep the name and number that they were sealed with."
      submitLabel="Save"
      form={form}
      onClose={onClose}
    >
      <TextField control={form.control} name="fullName" label="Full name" data-autofocus />
      <TextField control={form.control} name="employeeNo" label="Employee number" />
      <DateField
        control={form.control}
        name="hiredOn"
        label="Hired (optional)"
        description="Reports for earlier dates leave the guard out."
      />
    </FormModal>
  );
}

export function DeactivateGuardModal({ guard, onClose }: GuardModalProps): ReactElement {
  const today = useToday();
  const form = useApiForm({
    schema: deactivationSchema,
    defaultValues: { deactivatedOn: today },
    submit: (values) => deactivateGuard(guard.id, values),
    successMessage: 'Guard deactivated.',
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={`Deactivate ${guard.fullName}?`}
      description="Instructors can no longer choose this guard, and reports leave them out from this date. Their records stay, and you can reactivate them."
      submitLabel="Deactivate"
      isDestructive
      form={form}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="deactivatedOn"
        label="Inactive from"
        max={today}
        data-autofocus
      />
    </FormModal>
  );
}
