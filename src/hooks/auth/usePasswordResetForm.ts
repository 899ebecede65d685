import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage, requestPasswordReset } from '@/store';

import { useAppDispatch } from '../store';
import { passwordResetSchema } from './formSchemas';

export function usePasswordResetForm(initialEmail: string) {
  const dispatch = useAppDispatch();
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: initialEmail },
  });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ email }) => {
    try {
      await dispatch(requestPasswordReset(email));
      setRequestedEmail(email);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error, 'Try again.') });
    }
  });

  return {
    control: form.control,
    isSubmitting,
    requestedEmail,
    submitError: errors.root?.message,
    submitForm,
  };
}
