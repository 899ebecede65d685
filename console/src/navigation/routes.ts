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

export const publicRoutes = [
  createRoute('/sign-in', () => import('~/pages/auth/SignInPage')),
  createRoute('/forgot-password', () => import('~/pages/auth/ForgotPasswordPage')),
  createRoute('/set-password', () => import('~/pages/auth/SetPasswordPage')),
];

export const adminRoutes = [
  createRoute('/team/:tab?', () => import('~/pages/team/TeamPage')),
  createRoute('/records', () => import('~/pages/records/RecordsPage')),
  createRoute('/records/:recordId', () => import('~/pages/records/RecordPage')),
  createRoute('/privacy', () => import('~/pages/privacy/PrivacyPage')),
  createRoute('/audit-log', () => import('~/pages/audit/AuditLogPage')),
  createRoute('*', () => import('~/pages/errors/NotFoundPage')),
];
