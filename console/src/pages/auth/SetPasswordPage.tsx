import type { ReactElement } from 'react';
import type { LinkAccount } from '~/data/services/auth';

import { Button, List, Stack, TextInput } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link, useLocation } from 'react-router';
import { z } from 'zod';

import { TextLink } from '~/components/atoms';
import { Card, ErrorState, Notice, PasswordField, SkeletonRows } from '~/components/molecules';
import { AuthLayout } from '~/components/templates';
import { hasStatus } from '~/data/apiError';
import { fetchLinkAccount, setPassword } from '~/data/services/auth';
import { useApiForm } from '~/hooks/forms/useApiForm';

import { AuthForm } from './AuthForm';

const MIN_PASSWORD_LENGTH = 10;

const formSchema = z
  .object({
    password: z.string().min(MIN_PASSWORD_LENGTH, 'This password is too short.'),
    confirmation: z.string(),
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    message: 'The passwords don’t match.',
  });

function PhoneAppInstructions({ email }: { email: string }): ReactElement {
  return (
    <AuthLayout
      title="Continue in the phone app"
      description="Instructors work in the RangeSeal phone app."
    >
      <Notice tone="success">Your password is set.</Notice>
      <List type="ordered" spacing="xs" fz="0.875rem">
        <List.Item>Open RangeSeal on your phone while it has a connection.</List.Item>
        <List.Item>
          Sign in as <strong>{email}</strong> with your new password.
        </List.Item>
        <List.Item>From then on, the app works without a signal.</List.Item>
      </List>
    </AuthLayout>
  );
}

function SetPasswordForm({
  token,
  account,
}: {
  token: string;
  account: LinkAccount;
}): ReactElement {
  const [isPasswordSet, setIsPasswordSet] = useState(false);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { password: '', confirmation: '' },
    submit: ({ password }) => setPassword(token, password),
    onSuccess: () => {
      // A page load starts the new sign-in with nothing cached from an earlier one.
      if (account.role === 'admin') location.replace(import.meta.env.BASE_URL);
      else setIsPasswordSet(true);
    },
  });

  if (isPasswordSet) return <PhoneAppInstructions email={account.email} />;
  return (
    <AuthLayout
      title={account.isInvited ? `Join ${account.companyName}` : 'Choose a new password'}
      description={
        account.isInvited
          ? `Welcome, ${account.displayName}. Choose a password to finish your ${account.role} account.`
          : 'This signs you out on every device. Work on a phone that has not synced stays there.'
      }
    >
      <AuthForm form={form} submitLabel={account.isInvited ? 'Accept invitation' : 'Set password'}>
        <TextInput label="Email" value={account.email} autoComplete="username" readOnly />
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          description={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="new-password"
          autoFocus
        />
        <PasswordField
          control={form.control}
          name="confirmation"
          label="Repeat password"
          autoComplete="new-password"
        />
      </AuthForm>
    </AuthLayout>
  );
}

/** The page of an invitation or reset link, whose token is the URL's fragment. */
export default function SetPasswordPage(): ReactElement {
  const token = useLocation().hash.slice(1);
  const {
    data: account,
    error,
    refetch,
  } = useQuery({
    queryKey: ['linkAccount', token],
    queryFn: () => fetchLinkAccount(token),
    staleTime: 'static',
  });

  if (account) return <SetPasswordForm key={token} token={token} account={account} />;
  if (hasStatus(error, 410) || hasStatus(error, 422)) {
    return (
      <AuthLayout
        title="This link no longer works"
        description="It has expired, was already used, or was replaced by a newer one. If it was an invitation, ask your admin to send it again."
      >
        <Stack align="center">
          <Button component={Link} to="/forgot-password" fullWidth>
            Get a new reset link
          </Button>
          <TextLink to="/sign-in">Back to sign in</TextLink>
        </Stack>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="Choose a password">
      <Card>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />}
      </Card>
    </AuthLayout>
  );
}
