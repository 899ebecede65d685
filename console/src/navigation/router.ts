import { createBrowserRouter } from 'react-router';

import { AdminErrorPage, RootErrorPage } from '~/pages/errors/errorPages';

import { AdminLayout, SplashScreen } from './AdminLayout';
import { adminRoutes, publicRoutes } from './routes';

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: RootErrorPage,
      HydrateFallback: SplashScreen,
      children: [
        ...publicRoutes,
        {
          Component: AdminLayout,
          children: [{ ErrorBoundary: AdminErrorPage, children: adminRoutes }],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
