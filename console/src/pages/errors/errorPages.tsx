import type { ReactElement } from 'react';

import { Button, Center } from '@mantine/core';
import { RotateCw, TriangleAlert } from 'lucide-react';

import { Card, EmptyState } from '~/components/molecules';
import { PageLayout } from '~/components/templates';

/** Reloading also recovers from a page's script being gone after a server upgrade. */
function ReloadPrompt(): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="This page couldn’t be shown"
      description="Everything you saved is safe. Check your connection, then reload."
      action={
        <Button
          leftSection={<RotateCw size={16} />}
          onClick={() => {
            location.reload();
          }}
        >
          Reload
        </Button>
      }
    />
  );
}

/** The error boundary inside the shell. */
export function AdminErrorPage(): ReactElement {
  return (
    <PageLayout title="Something went wrong">
      <Card>
        <ReloadPrompt />
      </Card>
    </PageLayout>
  );
}

/** The error boundary of the shell itself and of the public pages. */
export function RootErrorPage(): ReactElement {
  return (
    <Center component="main" h="100dvh">
      <ReloadPrompt />
    </Center>
  );
}
