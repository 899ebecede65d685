import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';

/** `importPage` loads a module whose default export is the page. */
function createRoute(
  path: string,
  importPage: () => Promise<{ default: ComponentType }>,
): RouteObject {
  return {
    path,
    lazy: async () => {
      const pageModule = await importPage();
      return { Component: pageModule.default };
    },
  };
}

export const publicRoutes = [createRoute('/sign-in', () => import('~/pages/auth/SignInPage'))];

export const adminRoutes = [createRoute('*', () => import('~/pages/errors/NotFoundPage'))];
