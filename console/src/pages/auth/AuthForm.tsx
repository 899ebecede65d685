import type { ReactElement, ReactNode } from 'react';
import type { FormStatus } from '~/hooks/forms/useApiForm';

import { Button, Stack } from '@mantine/core';

import { Form } from '~/components/organisms';

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  type: 'email',
  autoComplete: 'username',
  autoFocus: true,
};

interface AuthFormProps {
  form: FormStatus;
  submitLabel: string;
  link?: ReactNode;
  children: ReactNode;
}

export function AuthForm({ form, submitLabel, link, children }: AuthFormProps): ReactElement {
  return (
    <Form
      form={form}
      actions={
        <Stack align="center" mt="xs">
          <Button type="submit" fullWidth loading={form.isSubmitting}>
            {submitLabel}
          </Button>
          {link}
        </Stack>
      }
    >
      {children}
    </Form>
  );
}
