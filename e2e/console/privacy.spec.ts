import type { Page } from '@playwright/test';

import { chooseOption, getButton, getRow } from '../support/console';
import { expect, test } from '../support/fixtures';
import { waitForMail } from '../support/mail';

async function fileRequest(page: Page, guardName: string): Promise<void> {
  await page.goto('/console/privacy');
  await getButton(page, 'File a request').click();
  await chooseOption(page, 'Guard', guardName);
  await getButton(page, 'File request').click();
}

test('a guard with a recent record is scheduled for the end of retention', async ({
  adminPage,
  company,
}) => {
  await company.addRecord({ guard: await company.addGuard(), course: await company.addCourse() });
  await fileRequest(adminPage, 'Marcus Bell');

  await getButton(adminPage, 'Approve the request for Marcus Bell').click();
  await getButton(adminPage, 'Approve and schedule').click();

  await expect(getRow(adminPage, 'Marcus Bell')).toContainText(/Scheduled.*Erases on/);
});

test('a guard whose records are past retention is erased at once', async ({
  adminPage,
  company,
}) => {
  const [guard, course] = [await company.addGuard(), await company.addCourse()];
  await company.addRecord({ guard, course, sealedAt: '2020-03-01T15:00:00.000Z' });
  await fileRequest(adminPage, 'Marcus Bell');

  await getButton(adminPage, 'Approve the request for Marcus Bell').click();
  await getButton(adminPage, 'Approve and erase').click();

  await expect(getRow(adminPage, 'Erased guard')).toBeVisible();
  expect(await company.instructorApi.get('/roster')).toMatchObject({ totalCount: 0 });
});

test('a request can be filed for a deactivated guard', async ({ adminPage, company }) => {
  const guard = await company.addGuard();
  await company.adminApi.post(`/guards/${guard.id}/deactivate`, {});

  await fileRequest(adminPage, 'Marcus Bell');

  await expect(getRow(adminPage, 'Marcus Bell')).toContainText('Pending');
});

test('an instructor is mailed the reason of a decline', async ({ adminPage, company }) => {
  await company.instructorApi.post('/me/deletion-request');
  await adminPage.goto('/console/privacy');

  await getButton(adminPage, 'Decline the request for Dana Whitfield').click();
  await adminPage.getByLabel('Reason').fill('A state audit is open.');
  await getButton(adminPage, 'Decline request').click();

  const mail = await waitForMail(company.instructor.email);
  expect(mail.text).toContain('A state audit is open.');
});

test('an approved instructor loses their account', async ({ adminPage, company }) => {
  await company.instructorApi.post('/me/deletion-request');
  await adminPage.goto('/console/privacy');

  await getButton(adminPage, 'Approve the request for Dana Whitfield').click();
  await getButton(adminPage, 'Approve and erase').click();

  await expect(getRow(adminPage, 'Erased user')).toBeVisible();
  expect(await company.adminApi.get('/users')).toMatchObject({ totalCount: 1 });
});
