import type { ReactElement } from 'react';

import { Text } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { Navigate, useLocation } from 'react-router';
import { z } from 'zod';

import { TextLink } from '~/components/atoms';
import { PasswordField, TextField } from '~/components/molecules';
import { AuthLayout } from '~/components/templates';
import { PROFILE_QUERY_KEY } from '~/data/queryClient';
import { signIn } from '~/data/services/auth';
import { useProfileQuery } from '~/hooks/auth/useProfile';
import { emailSchema } from '~/hooks/forms/fieldSchemas';
import { useApiForm } from '~/hooks/forms/useApiForm';

import { AuthForm, EMAIL_INPUT_PROPS } from './AuthForm';

const formSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

const locationStateSchema = z.object({ returnTo: z.string() }).catch({ returnTo: '/' });

export default function SignInPage(): ReactElement {
  const queryClient = useQueryClient();
  const { data: profile } = useProfileQuery();
  const { returnTo } = locationStateSchema.parse(useLocation().state);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { email: '', password: '' },
    submit: signIn,
    onSuccess: (signedInProfile) => queryClient.setQueryData(PROFILE_QUERY_KEY, signedInProfile),
  });

  if (profile) return <Navigate to={returnTo} replace />;
  return (
    <AuthLayout title="Sign in" description="The console is for your company’s admins.">
      <AuthForm
        form={form}
        submitLabel="Sign in"
        link={<TextLink to="/forgot-password">Forgot password?</TextLink>}
      >
        <TextField control={form.control} name="email" {...EMAIL_INPUT_PROPS} />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
        />
      </AuthForm>
      <Text size="sm" c="dimmed" ta="center">
        Instructors sign in with the RangeSeal phone app.
      </Text>
    </AuthLayout>
  );
}
