import type { Page } from '@playwright/test';

import { DateTime } from 'luxon';

import { TestCompany } from './company';
import { test as base, expect } from './fixtures';

/** Every page behind the sign-in, by name. `:guard`, `:course` and `:record` stand for ids. */
export const ADMIN_PAGES = {
  overview: '',
  guards: 'guards',
  guard: 'guards/:guard',
  'roster-import': 'guards/import',
  licenses: 'licenses',
  courses: 'courses',
  course: 'courses/:course',
  'course-new': 'courses/new?template=florida-class-g-handgun',
  'course-edit': 'courses/:course/edit',
  'course-duplicate': 'courses/:course/duplicate',
  records: 'records',
  record: 'records/:record',
  'report-compliance': 'reports/compliance',
  'report-upcoming': 'reports/upcoming',
  'report-results': 'reports/results',
  team: 'team',
  'team-settings': 'team/settings',
  privacy: 'privacy',
  'audit-log': 'audit-log',
  'not-found': 'nowhere',
};

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wojciechowski de la Cruz Ortiz';

interface PopulatedCompany {
  company: TestCompany;
  ids: Record<string, string>;
}

async function createPopulatedCompany(): Promise<PopulatedCompany> {
  const company = await TestCompany.create();
  const now = DateTime.now();
  const course = await company.addCourse();
  const guard = await company.addGuard({ fullName: LONG_NAME });
  const dueGuard = await company.addGuard({
    fullName: 'Luis Ortega',
    licenseExpiry: now.plus({ days: 20 }).toISODate(),
  });
  await company.addGuard({ fullName: 'Grace Hale', licenseExpiry: '2020-01-31' });
  await company.addRecord({ guard: dueGuard, course, sealedAt: now.minus({ days: 350 }).toISO() });
  await company.addRecord({
    guard,
    course,
    sealedAt: now.minus({ days: 40 }).toISO(),
    spread: 1.1,
  });
  const { record } = await company.addRecord({ guard, course });
  await company.adminApi.post('/deletion-requests', {
    guardId: guard.id,
    note: 'Asked by letter.',
  });
  await company.instructorApi.post('/me/deletion-request');
  return { company, ids: { ':guard': guard.id, ':course': course.id, ':record': record.id } };
}

/** For tests that only read: they share one company that has data on every page. */
export const test = base.extend<
  { openAdminPage: (path: string) => Promise<Page> },
  { populatedCompany: PopulatedCompany }
>({
  populatedCompany: [async ({}, use) => use(await createPopulatedCompany()), { scope: 'worker' }],
  company: ({ populatedCompany }, use) => use(populatedCompany.company),
  openAdminPage: ({ adminPage, populatedCompany: { ids } }, use) =>
    use(async (path) => {
      await adminPage.goto(`/console/${path.replace(/:\w+/, (name) => ids[name] ?? name)}`);
      await expect(adminPage.getByRole('main').getByText('Live', { exact: true })).toBeVisible();
      await expect(adminPage.locator('.mantine-Skeleton-root')).toHaveCount(0);
      return adminPage;
    }),
});
