import { notifications } from '@mantine/notifications';
import { Check, CircleAlert } from 'lucide-react';

import { getErrorMessage } from './data/apiError';

const sharedProps = {
  withBorder: true,
  radius: 'lg',
  closeButtonProps: { 'aria-label': 'Dismiss' },
  styles: { icon: { color: 'var(--color-on-primary)' } },
};

export function showSuccess(message: string): void {
  notifications.show({ ...sharedProps, message, color: 'success', icon: <Check size={16} /> });
}

export function showError(error: unknown): void {
  notifications.show({
    ...sharedProps,
    message: getErrorMessage(error),
    color: 'error',
    icon: <CircleAlert size={16} />,
    autoClose: 10_000,
  });
}
