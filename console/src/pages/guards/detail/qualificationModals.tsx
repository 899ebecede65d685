import type { ReactElement } from 'react';
import type { Certification, Requirement } from '~/data/services/certifications';
import type { GuardModalProps } from '../guardModals';

import { SimpleGrid } from '@mantine/core';
import { z } from 'zod';

import { addMonths } from '@/domain/calendar';
import { dateSchema } from '@/domain/fields';
import { formatDate } from '@/domain/formatting';
import { DateField, SelectField, TextareaField } from '~/components/molecules';
import { FormModal } from '~/components/organisms';
import { adjustDueDate, enterPriorQualification } from '~/data/services/certifications';
import { reasonSchema } from '~/hooks/forms/fieldSchemas';
import { requiredDateSchema } from '~/hooks/forms/rosterFields';
import { useApiForm } from '~/hooks/forms/useApiForm';
import { useToday } from '~/hooks/useToday';

import { formatRequirement } from '../labels';

const SUGGESTED_REQUAL_MONTHS = 12;

const priorQualificationSchema = z.object({
  requirementName: z.string(),
  qualifiedOn: requiredDateSchema,
  requalDue: requiredDateSchema,
});
const adjustmentSchema = z.object({ requalDue: requiredDateSchema, reason: reasonSchema });

export function PriorQualificationModal({
  guard,
  requirement = guard.requirements.find(({ certification }) => !certification) ??
    guard.requirements[0],
  onClose,
}: GuardModalProps & { requirement?: Requirement }): ReactElement {
  const today = useToday();
  const requirementsByName = new Map(
    guard.requirements.map((item) => [formatRequirement(item), item]),
  );
  const form = useApiForm({
    schema: priorQualificationSchema,
    defaultValues: {
      requirementName: requirement && formatRequirement(requirement),
      qualifiedOn: '',
      requalDue: '',
    },
    submit: ({ requirementName, ...dates }) => {
      const { state = '', firearmType } = requirementsByName.get(requirementName) ?? {};
      return enterPriorQualification(guard.id, { state, firearmType, ...dates });
    },
    successMessage: 'Prior qualification entered.',
    onSuccess: onClose,
  });

  function suggestDueDate(qualifiedOn: string): void {
    if (dateSchema.safeParse(qualifiedOn).success && !form.getFieldState('requalDue').isTouched) {
      const requalDue = addMonths(qualifiedOn, SUGGESTED_REQUAL_MONTHS);
      form.setValue('requalDue', requalDue, { shouldValidate: true });
    }
  }

  return (
    <FormModal
      title="Enter a prior qualification"
      description="For a pass that has no record in RangeSeal. It counts toward the due date, and shows as “Entered by admin”."
      submitLabel="Save"
      form={form}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="requirementName"
        label="Firearm"
        data={[...requirementsByName.keys()]}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <DateField
          control={form.control}
          name="qualifiedOn"
          label="Qualified on"
          max={today}
          onInput={({ currentTarget }) => {
            suggestDueDate(currentTarget.value);
          }}
          data-autofocus
        />
        <DateField control={form.control} name="requalDue" label="Requalification due" />
      </SimpleGrid>
    </FormModal>
  );
}

export function DueDateModal({
  certification,
  onClose,
}: {
  certification: Certification;
  onClose: () => void;
}): ReactElement {
  const form = useApiForm({
    schema: adjustmentSchema,
    defaultValues: { requalDue: certification.requalDue, reason: '' },
    submit: (values) => adjustDueDate(certification.id, values),
    successMessage: 'Due date adjusted.',
    onSuccess: onClose,
  });

  return (
    <FormModal
      title="Adjust the due date"
      description={`For the ${formatRequirement(certification)} pass of ${formatDate(certification.qualifiedOn)}. The change and your reason go into the audit log.`}
      submitLabel="Adjust due date"
      form={form}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="requalDue"
        label="Requalification due"
        data-autofocus
      />
      <TextareaField control={form.control} name="reason" label="Reason" />
    </FormModal>
  );
}
