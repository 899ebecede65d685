import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getErrorMessage, selectCachedProfile, signIn } from '@/store';

import { useAppDispatch, useAppSelector } from '../store';
import { signInSchema } from './formSchemas';

export function useSignInForm() {
  const dispatch = useAppDispatch();
  const cachedProfile = useAppSelector(selectCachedProfile);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: cachedProfile?.user.email ?? '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (credentials) => {
    try {
      await dispatch(signIn(credentials));
    } catch (error) {
      form.setError('root', {
        message: getErrorMessage(error, 'The sign-in could not be saved on this phone. Try again.'),
      });
    }
  });

  return { form, isSubmitting, submitError: errors.root?.message, submitForm };
}
