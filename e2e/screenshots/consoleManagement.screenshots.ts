import type { Page } from '@playwright/test';
import type { Course, Guard } from '@/domain/roster';
import type { TestCompany } from '../support/company';

import { chooseOption, chooseRowAction, getButton } from '../support/console';
import { expect, test } from '../support/fixtures';
import { damageRawPhoto } from '../support/recordScenarios';
import {
  addGuardDueIn,
  chooseRosterFile,
  fillCourse,
  getField,
  getRelativeDate,
  openTemplate,
  publishTemplate,
  ROSTER_HEADER,
  submitDialog,
} from '../support/rosterFlow';
import { LONG_NAME } from './capture';
import {
  captureBothWidths,
  captureConsole,
  captureDialog,
  captureWithText,
} from './consoleCapture';

const FIRST_NAMES = ['Priya', 'Elena', 'Luis', 'José', 'Aiko', 'Dmitri', 'Chloé'];
const LAST_NAMES = ['Nair', 'Ruiz', 'Ortega', 'Nguyễn', 'O’Brien'];

async function openPage(page: Page, path: string): Promise<void> {
  await page.goto(`/console/${path}`);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
}

async function populateCompany(company: TestCompany): Promise<{ guard: Guard; course: Course }> {
  const names = FIRST_NAMES.flatMap((first) => LAST_NAMES.map((last) => `${first} ${last}`));
  for (const [index, fullName] of names.entries()) {
    const licenseExpiry = getRelativeDate(index * 23 - 4);
    const licenseState = index % 6 === 5 ? 'TX' : 'FL';
    await addGuardDueIn(company, 5 + ((index * index * 37 + 90) % 340), {
      fullName,
      licenseExpiry,
      licenseState,
    });
  }
  await company.addGuard({ fullName: LONG_NAME, licenseNo: null, licenseExpiry: null });
  const course = await company.addCourse();
  const lateGuard = await addGuardDueIn(company, -12, { fullName: 'Tom Okafor' });
  await company.addRecord({ guard: lateGuard, course, spread: 0.9 });

  const guard = await addGuardDueIn(company, -300, {
    firearmTypes: ['handgun', 'shotgun'],
    hiredOn: '2021-04-12',
  });
  for (const [index, dayCount] of [-290, -170, -40].entries()) {
    await company.addRecord({
      guard,
      course,
      sealedAt: `${getRelativeDate(dayCount)}T16:00:00Z`,
      spread: 0.45 - index / 10,
    });
  }
  await company.adminApi.post(`/guards/${guard.id}/licenses`, { state: 'GA' });
  return { guard, course };
}

test('empty and not found', async ({ adminPage: page }) => {
  const paths = {
    overview: '',
    guards: 'guards',
    licenses: 'licenses',
    courses: 'courses',
    compliance: 'reports',
    upcoming: 'reports/upcoming',
    results: 'reports/results',
  };
  for (const [name, path] of Object.entries(paths)) {
    await openPage(page, path);
    await captureConsole(page, `${name}-empty`);
  }
  await openPage(page, 'guards/00000000-0000-4000-8000-000000000000');
  await captureConsole(page, 'guard-not-found');
  await openPage(page, 'courses/00000000-0000-4000-8000-000000000000');
  await captureConsole(page, 'course-not-found');
  await openPage(page, 'courses/new?template=unknown');
  await captureConsole(page, 'course-template-not-found');
});

test('a company at work', async ({ adminPage: page, company }) => {
  const { guard, course } = await populateCompany(company);
  await company.runIntegrityCheck();
  const paths = {
    overview: '',
    guards: 'guards',
    licenses: 'licenses',
    compliance: 'reports',
    upcoming: 'reports/upcoming',
    results: 'reports/results',
    guard: `guards/${guard.id}`,
  };
  for (const [name, path] of Object.entries(paths)) {
    await openPage(page, path);
    await captureBothWidths(page, name);
  }

  await getButton(page, 'Enter prior qualification').click();
  await captureDialog(page, 'guard-prior-qualification');
  await chooseRowAction(page, 'Florida handgun', 'Adjust due date');
  await captureDialog(page, 'guard-due-date');
  await chooseRowAction(page, 'Marcus Bell’s Florida license', 'Renew');
  await captureDialog(page, 'license-renewal');
  await getButton(page, 'Add license').click();
  await captureDialog(page, 'license-new');
  await chooseRowAction(page, 'Marcus Bell', 'Deactivate');
  await captureDialog(page, 'guard-deactivation');
  await openPage(page, 'guards');
  await getButton(page, 'Add guard').click();
  await captureDialog(page, 'guard-new');

  await damageRawPhoto(await company.addRecord({ guard, course, seed: 2 }));
  await company.runIntegrityCheck();
  await openPage(page, '');
  await captureWithText(page, 'failed the nightly check', 'overview-modified-records');

  await company.adminApi.post(`/guards/${guard.id}/deactivate`, {});
  await openPage(page, `guards/${guard.id}`);
  await captureWithText(page, 'Inactive since', 'guard-inactive');
});

test('roster import', async ({ adminPage: page, company }) => {
  await company.addGuard({ employeeNo: '1042' });
  await openPage(page, 'guards/import');
  await captureBothWidths(page, 'import');

  await chooseRosterFile(page, `${ROSTER_HEADER}\nAna Cole,1,FL,G 1,25/12/2040`);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'import-refused');

  const rows = [
    `${ROSTER_HEADER},Last qualified,Phone`,
    'Marcus Bell,1042,FL,G 2200871,6/30/2042,',
    'José Peña,00123,Florida,G 1904002,3/4/2040,5/12/2026',
    `${LONG_NAME},00124,tx,pending,,`,
    'Tom Okafor,,Ontario,G 1904110,2/30/2040,',
  ];
  await chooseRosterFile(page, rows.join('\n'));
  await expect(page.getByRole('table')).toBeVisible();
  await captureBothWidths(page, 'import-preview');
});

test('courses', async ({ adminPage: page, company }) => {
  await company.addCourse();
  await openTemplate(page, 'Florida Class G shotgun');
  await expect(page.getByText('Maximum score')).toBeVisible();
  await captureBothWidths(page, 'course-template');

  await publishTemplate(page, 'Florida Class G handgun');
  await captureBothWidths(page, 'course');
  await openPage(page, 'courses');
  await captureBothWidths(page, 'courses');
  await getButton(page, 'Add from template').click();
  await captureConsole(page, 'course-templates');

  await fillCourse(page, 'Company bullseye', 1);
  await chooseOption(page, 'Target type', 'Bullseye');
  await getField(page, 'Ring 3').fill('12');
  await getButton(page, 'Publish course').click();
  await expect(page.getByText('Not published.')).toBeVisible();
  await captureConsole(page, 'course-impossible');
});

test('course versions', async ({ adminPage: page, company }) => {
  const { id, version, isArchived: _isArchived, ...content } = await company.addCourse();
  await openPage(page, `courses/${id}/edit`);
  await company.adminApi.post(`/courses/${id}/versions`, { ...content, baseVersion: version });
  await captureWithText(page, 'Another admin published', 'course-edit-conflict');

  await openPage(page, `courses/${id}?version=1`);
  await captureWithText(page, 'This is an earlier version', 'course-earlier-version');

  await openPage(page, 'courses');
  await chooseRowAction(page, content.name, 'Archive');
  await submitDialog(page, 'Archive');
  await captureWithText(page, 'Hidden from new sessions', 'courses-archived');
});
