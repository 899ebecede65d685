import type { ReactElement } from 'react';

import { useState } from 'react';
import { z } from 'zod';

import { TextLink } from '~/components/atoms';
import { Notice, TextField } from '~/components/molecules';
import { AuthLayout } from '~/components/templates';
import { requestPasswordReset } from '~/data/services/auth';
import { emailSchema } from '~/hooks/forms/fieldSchemas';
import { useApiForm } from '~/hooks/forms/useApiForm';

import { AuthForm, EMAIL_INPUT_PROPS } from './AuthForm';

const formSchema = z.object({ email: emailSchema });

const signInLink = <TextLink to="/sign-in">Back to sign in</TextLink>;

export default function ForgotPasswordPage(): ReactElement {
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { email: '' },
    submit: requestPasswordReset,
    onSuccess: ({ email }) => {
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <AuthLayout title="Check your email">
        <Notice tone="success">
          If {recipient} has an account, a link to choose a new password is on its way. It works for
          an hour.
        </Notice>
        {signInLink}
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Reset your password"
      description="Enter your email, and we’ll send you a link to choose a new one."
    >
      <AuthForm form={form} submitLabel="Send reset link" link={signInLink}>
        <TextField control={form.control} name="email" {...EMAIL_INPUT_PROPS} />
      </AuthForm>
    </AuthLayout>
  );
}
