import type { Locator, Page } from '@playwright/test';
import type { Guard } from '@/domain/roster';
import type { TestCompany } from './company';

import { expect } from '@playwright/test';
import { DateTime } from 'luxon';

import { chooseOption, getButton } from './console';

export const ROSTER_HEADER =
  'Full name,Employee number,License state,License number,License expiry';

/** Returns the company's date, `dayCount` days from today. */
export function getRelativeDate(dayCount: number): string {
  return DateTime.now().setZone('America/New_York').plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

/** Adds a guard through the API, with a prior qualification that is due in `dayCount` days. */
export async function addGuardDueIn(
  company: TestCompany,
  dayCount: number,
  overrides: Parameters<TestCompany['addGuard']>[0] = {},
): Promise<Guard> {
  const guard = await company.addGuard(overrides);
  await company.adminApi.post(`/guards/${guard.id}/certifications`, {
    state: guard.licenseState,
    qualifiedOn: getRelativeDate(dayCount - 365),
    requalDue: getRelativeDate(dayCount),
  });
  return guard;
}

export function getCard(page: Page, title: string): Locator {
  return page.getByRole('region', { name: title, exact: true });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export async function submitDialog(page: Page, buttonName: string): Promise<void> {
  await getButton(page.getByRole('dialog'), buttonName).click();
}

/** Fills in and submits the form for a guard with a pending Florida license. */
export async function submitNewGuard(
  page: Page,
  { fullName, employeeNo }: Pick<Guard, 'fullName' | 'employeeNo'>,
): Promise<void> {
  await page.goto('/console/guards');
  await getButton(page, 'Add guard').click();
  await getField(page, 'Full name').fill(fullName);
  await getField(page, 'Employee number').fill(employeeNo);
  await chooseOption(page, 'License state', 'Florida');
  await submitDialog(page, 'Add guard');
}

export async function addGuard(
  page: Page,
  guard: Pick<Guard, 'fullName' | 'employeeNo'>,
): Promise<void> {
  await submitNewGuard(page, guard);
  await expect(page.getByRole('heading', { name: guard.fullName })).toBeVisible();
}

export async function chooseRosterFile(page: Page, content: string | Buffer): Promise<void> {
  await page.goto('/console/guards/import');
  await page
    .getByLabel('Roster file')
    .setInputFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function importRoster(page: Page, content: string): Promise<void> {
  await chooseRosterFile(page, content);
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(page.getByText('Roster imported')).toBeVisible();
}

/** Fills in a Florida handgun course of silhouette stages with 10 rounds and 100 points each. */
export async function fillCourse(page: Page, name: string, stageCount = 3): Promise<void> {
  await page.goto('/console/courses/new');
  await getField(page, 'Name').fill(name);
  await chooseOption(page, 'State', 'Florida');
  for (let order = 1; order <= stageCount; order += 1) {
    if (order > 1) await getButton(page, 'Add stage').click();
    const stage = getCard(page, `Stage ${order}`);
    await getField(stage, 'Distance').fill(String(order * 5));
    await getField(stage, 'Rounds').fill('10');
  }
}

export async function publishCourse(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Publish / }).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

export async function buildCourse(page: Page, name: string, stageCount = 3): Promise<void> {
  await fillCourse(page, name, stageCount);
  await publishCourse(page, name);
}

export async function openTemplate(page: Page, name: string): Promise<void> {
  await page.goto('/console/courses');
  await getButton(page, 'Add from template').click();
  await page.getByRole('dialog').getByRole('link', { name }).click();
}

export async function publishTemplate(page: Page, name: string): Promise<void> {
  await openTemplate(page, name);
  await page.getByLabel('I checked it against the current rule').check();
  await publishCourse(page, name);
}
