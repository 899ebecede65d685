import type { ReactElement, ReactNode } from 'react';
import type { FormStatus } from '~/hooks/forms/useApiForm';

import { Stack } from '@mantine/core';

import { Notice } from '../molecules';

interface FormProps {
  form: FormStatus;
  /** The buttons, shown below the server's error. */
  actions: ReactNode;
  children?: ReactNode;
}

export function Form({ form, actions, children }: FormProps): ReactElement {
  return (
    <form noValidate onSubmit={form.onSubmit}>
      <Stack gap="md">
        {children}
        {form.errorMessage && <Notice tone="error">{form.errorMessage}</Notice>}
        {actions}
      </Stack>
    </form>
  );
}
