import type { ReactElement } from 'react';

import { Button } from '@mantine/core';
import { Crosshair } from 'lucide-react';
import { Link } from 'react-router';

import { Card, EmptyState } from '~/components/molecules';
import { PageLayout } from '~/components/templates';

export default function NotFoundPage(): ReactElement {
  return (
    <PageLayout title="Page not found">
      <Card>
        <EmptyState
          icon={Crosshair}
          title="There is no page at this address"
          description="Check the link, or pick a page from the menu."
          action={
            <Button component={Link} to="/">
              Go to Overview
            </Button>
          }
        />
      </Card>
    </PageLayout>
  );
}
