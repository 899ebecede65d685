import type { ReactElement } from 'react';

import { Button } from '@mantine/core';
import { CloudAlert, RotateCw } from 'lucide-react';

import { getErrorMessage } from '~/data/apiError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <div role="alert">
      <EmptyState
        icon={CloudAlert}
        title="This didn’t load"
        description={getErrorMessage(error)}
        action={
          <Button variant="default" leftSection={<RotateCw size={16} />} onClick={() => onRetry()}>
            Try again
          </Button>
        }
      />
    </div>
  );
}
