import type { Page } from '@playwright/test';

import { chooseOption, chooseRowAction, getButton, getRow } from '../support/console';
import { expect, test } from '../support/fixtures';
import { createEmail, waitForMail } from '../support/mail';

async function submitInvitation(page: Page, email: string): Promise<void> {
  await getButton(page, 'Invite').click();
  await page.getByLabel('Full name').fill('Rosa Delgado');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Send invitation').click();
}

test.beforeEach(({ adminPage }) => adminPage.goto('/console/team'));

test('an invitation is mailed and listed', async ({ adminPage }) => {
  const email = createEmail('rosa');

  await submitInvitation(adminPage, email);

  await expect(getRow(adminPage, 'Rosa Delgado')).toContainText(/Invited.*Expires/);
  expect(await waitForMail(email)).toMatchObject({
    subject: 'Join Harbor Point Security on RangeSeal',
  });
});

test('an email that has an account is refused at its field', async ({ adminPage, company }) => {
  await submitInvitation(adminPage, company.instructor.email);

  await expect(adminPage.getByLabel('Email', { exact: true })).toHaveAccessibleDescription(
    'This email already has a RangeSeal account.',
  );
});

test('an invitation can be sent again', async ({ adminPage }) => {
  const email = createEmail('rosa');
  await submitInvitation(adminPage, email);
  await waitForMail(email);

  await chooseRowAction(adminPage, 'Rosa Delgado', 'Resend invitation');

  await waitForMail(email, 2);
});

test('a withdrawn invitation leaves the list', async ({ adminPage }) => {
  await submitInvitation(adminPage, createEmail('rosa'));

  await chooseRowAction(adminPage, 'Rosa Delgado', 'Withdraw invitation');
  await getButton(adminPage, 'Withdraw').click();

  await expect(getRow(adminPage, 'Rosa Delgado')).toBeHidden();
});

test('an edited certificate number shows in the list', async ({ adminPage }) => {
  await chooseRowAction(adminPage, 'Dana Whitfield', 'Edit');
  await adminPage.getByLabel('Instructor certificate number').fill('K 555');
  await getButton(adminPage, 'Save').click();

  await expect(getRow(adminPage, 'Dana Whitfield')).toContainText('K 555');
});

test('deactivation shows the last sync first', async ({ adminPage, company }) => {
  await company.instructorApi.get('/roster');
  await adminPage.reload();

  await chooseRowAction(adminPage, 'Dana Whitfield', 'Deactivate');

  await expect(adminPage.getByRole('dialog')).toContainText(/Last synced \w+ \d+, \d{4}/);
});

test('a deactivated instructor can be reactivated', async ({ adminPage }) => {
  await chooseRowAction(adminPage, 'Dana Whitfield', 'Deactivate');
  await getButton(adminPage, 'Deactivate').click();
  await expect(getRow(adminPage, 'Dana Whitfield')).toContainText('Deactivated');

  await chooseRowAction(adminPage, 'Dana Whitfield', 'Reactivate');

  await expect(getRow(adminPage, 'Dana Whitfield')).toContainText('Active');
});

test('the last admin cannot be deactivated', async ({ adminPage }) => {
  await chooseRowAction(adminPage, 'Jo Mercer', 'Deactivate');
  await getButton(adminPage, 'Deactivate').click();

  await expect(adminPage.getByRole('dialog').getByRole('alert')).toContainText('last admin');
});

test('company settings are saved', async ({ adminPage }) => {
  await adminPage.getByRole('tab', { name: 'Settings' }).click();
  await getButton(adminPage, 'Edit').click();

  await adminPage.getByLabel('Company name').fill('Harbor Group');
  await chooseOption(adminPage, 'Time zone', 'Central Time (Chicago)');
  await adminPage.getByLabel('Retention period').fill('36');
  await getButton(adminPage, 'Save').click();

  await expect(adminPage.getByRole('definition')).toHaveText([
    'Harbor Group',
    'Central Time (Chicago)',
    '36 months',
  ]);
});

test('the weekly digest stays off after a reload', async ({ adminPage }) => {
  await adminPage.getByRole('tab', { name: 'Settings' }).click();
  await adminPage.getByRole('switch', { name: 'Weekly digest' }).click();
  await expect(adminPage.getByText('Preference saved.')).toBeVisible();

  await adminPage.reload();

  await expect(adminPage.getByRole('switch', { name: 'Weekly digest' })).not.toBeChecked();
});
