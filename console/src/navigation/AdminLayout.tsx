import type { ReactElement } from 'react';
import type { Location } from 'react-router';

import { Center, Loader } from '@mantine/core';
import { Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';

import { ErrorState } from '~/components/molecules';
import { AppShell } from '~/components/templates';
import { ProfileContext, useProfileQuery } from '~/hooks/auth/useProfile';

/** Every page load has the key `default`, which would give it the scroll position of another page. */
function getScrollKey({ key, pathname, search }: Location): string {
  return key === 'default' ? pathname + search : key;
}

export function SplashScreen(): ReactElement {
  return (
    <Center h="100dvh" role="status" aria-label="Loading">
      <Loader />
    </Center>
  );
}

/** Renders the matched page for a signed-in admin, and redirects anyone else to sign in. */
export function AdminLayout(): ReactElement {
  const { data: profile, error, refetch } = useProfileQuery();
  const { pathname, search } = useLocation();

  if (profile) {
    return (
      <ProfileContext value={profile}>
        <AppShell>
          <Outlet />
        </AppShell>
        <ScrollRestoration getKey={getScrollKey} />
      </ProfileContext>
    );
  }
  if (profile === null) {
    return <Navigate to="/sign-in" replace state={{ returnTo: pathname + search }} />;
  }
  if (!error) return <SplashScreen />;
  return (
    <Center component="main" h="100dvh">
      <ErrorState error={error} onRetry={refetch} />
    </Center>
  );
}
