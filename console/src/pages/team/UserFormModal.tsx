import type { ReactElement } from 'react';
import type { User } from '~/data/services/users';

import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { SelectField, TextField } from '~/components/molecules';
import { FormModal } from '~/components/organisms';
import { inviteUser, updateUser } from '~/data/services/users';
import { emailSchema, optionalLineSchema } from '~/hooks/forms/fieldSchemas';
import { useApiForm } from '~/hooks/forms/useApiForm';

import { ROLE_OPTIONS } from './roles';

const ROLE_DESCRIPTIONS: Record<User['role'], string> = {
  instructor: 'Runs and seals qualifications in the phone app.',
  admin: 'Manages everything in this console, and can also use the phone app.',
};

const formSchema = z.object({
  displayName: optionalLineSchema.min(1, 'Enter a name.'),
  email: emailSchema,
  role: z.enum(['instructor', 'admin']),
  instructorCertNo: optionalLineSchema,
});

const NEW_USER: z.input<typeof formSchema> = {
  displayName: '',
  email: '',
  role: 'instructor',
  instructorCertNo: '',
};

interface UserFormModalProps {
  /** The user to edit. Without one, the modal invites a new user. */
  user?: User;
  onClose: () => void;
}

export function UserFormModal({ user, onClose }: UserFormModalProps): ReactElement {
  const form = useApiForm({
    schema: formSchema,
    defaultValues: user ?? NEW_USER,
    submit: ({ email, ...values }) =>
      user ? updateUser(user.id, values) : inviteUser({ email, ...values }),
    successMessage: user ? 'Changes saved.' : 'The invitation is on its way.',
    onSuccess: onClose,
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  return (
    <FormModal
      title={user ? `Edit ${user.displayName}` : 'Invite to the team'}
      description={!user && 'They get an email with a link to choose a password.'}
      submitLabel={user ? 'Save' : 'Send invitation'}
      form={form}
      onClose={onClose}
    >
      <TextField control={control} name="displayName" label="Full name" data-autofocus />
      {!user && <TextField control={control} name="email" label="Email" type="email" />}
      <SelectField
        control={control}
        name="role"
        label="Role"
        data={ROLE_OPTIONS}
        description={ROLE_DESCRIPTIONS[role]}
      />
      <TextField
        control={control}
        name="instructorCertNo"
        label="Instructor certificate number (optional)"
        description="Goes on the records they seal from now on."
      />
    </FormModal>
  );
}
