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
  createRoute('/', () => import('~/pages/overview/OverviewPage')),
  createRoute('/guards', () => import('~/pages/guards/GuardsPage')),
  createRoute('/guards/import', () => import('~/pages/guards/import/RosterImportPage')),
  createRoute('/guards/:guardId', () => import('~/pages/guards/detail/GuardPage')),
  createRoute('/licenses', () => import('~/pages/licenses/LicensesPage')),
  createRoute('/courses', () => import('~/pages/courses/CoursesPage')),
  createRoute('/courses/new', () => import('~/pages/courses/editor/NewCoursePage')),
  createRoute('/courses/:courseId', () => import('~/pages/courses/CoursePage')),
  createRoute('/courses/:courseId/edit', () => import('~/pages/courses/editor/EditCoursePage')),
  createRoute(
    '/courses/:courseId/duplicate',
    () => import('~/pages/courses/editor/DuplicateCoursePage'),
  ),
  createRoute('/reports/:reportName?', () => import('~/pages/reports/ReportsPage')),
  createRoute('/team/:tab?', () => import('~/pages/team/TeamPage')),
  createRoute('/records', () => import('~/pages/records/RecordsPage')),
  createRoute('/records/:recordId', () => import('~/pages/records/RecordPage')),
  createRoute('/privacy', () => import('~/pages/privacy/PrivacyPage')),
  createRoute('/audit-log', () => import('~/pages/audit/AuditLogPage')),
  createRoute('*', () => import('~/pages/errors/NotFoundPage')),
];
