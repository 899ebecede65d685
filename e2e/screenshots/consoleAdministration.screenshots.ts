import type { TestCompany } from '../support/company';

import {
  chooseRowAction,
  getButton,
  getRow,
  submitNewPassword,
  submitSignIn,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import { createEmail, waitForMail, waitForPasswordLink } from '../support/mail';
import { LONG_NAME } from './capture';
import { captureBothWidths, captureConsole, captureDialog } from './consoleCapture';

async function fileRequest(company: TestCompany, guardId: string, note = ''): Promise<string> {
  const { id } = await company.adminApi.post<{ id: string }>('/deletion-requests', {
    guardId,
    note,
  });
  return `/deletion-requests/${id}`;
}

test('sign-in', async ({ page, company }) => {
  await page.goto('/console/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureBothWidths(page, 'sign-in');
  await submitSignIn(page, company.instructor);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'sign-in-instructor');

  await page.goto('/console/forgot-password');
  await page.getByLabel('Email').fill(company.instructor.email);
  await captureConsole(page, 'forgot-password');
  await getButton(page, 'Send reset link').click();
  await captureConsole(page, 'forgot-password-sent');

  const email = createEmail('rosa');
  await company.adminApi.post('/users', { email, displayName: 'Rosa Delgado', role: 'instructor' });
  await page.goto(await waitForPasswordLink(email));
  await submitNewPassword(page, 'short');
  await captureConsole(page, 'invitation');
  await submitNewPassword(page, 'a brand new password');
  await expect(page.getByText('Your password is set.')).toBeVisible();
  await captureConsole(page, 'invitation-accepted');
  await page.reload();
  await captureConsole(page, 'link-expired');

  const mail = await waitForMail(email);
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await captureConsole(page, 'invitation-mail');
});

test('team', async ({ adminPage: page, company }) => {
  await company.instructorApi.get('/roster');
  const inviteUser = (displayName: string, role: string): Promise<{ id: string }> =>
    company.adminApi.post('/users', { email: createEmail(role), displayName, role });
  await inviteUser(LONG_NAME, 'instructor');
  await inviteUser('Sam Ortiz', 'admin');
  const { id } = await inviteUser('Robin Achebe', 'instructor');
  await company.adminApi.post(`/users/${id}/deactivate`);

  await page.goto('/console/team');
  await expect(getRow(page, 'Sam Ortiz')).toContainText('Expires');
  await captureBothWidths(page, 'team');
  await chooseRowAction(page, 'Dana Whitfield', 'Deactivate');
  await captureDialog(page, 'team-deactivate');
  await getButton(page, 'Invite').click();
  await page.getByLabel('Full name').fill('Rosa Delgado');
  await getButton(page, 'Send invitation').click();
  await captureBothWidths(page, 'team-invite');
  await getButton(page, 'Cancel').click();
  await captureConsole(page, 'discard-prompt');
  await getButton(page, 'Discard').click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Weekly digest' }).click();
  await captureConsole(page, 'team-settings');
  await getButton(page, 'Edit').click();
  await page.getByLabel('Retention period').fill('18');
  await captureConsole(page, 'team-company');
});

test('privacy and audit log', async ({ adminPage: page, company }) => {
  await page.goto('/console/privacy');
  await captureConsole(page, 'privacy-empty');
  await page.goto('/console/audit-log');
  await captureConsole(page, 'audit-log-empty');

  const course = await company.addCourse();
  const [pending, scheduled, declined, erased] = [
    await company.addGuard({ fullName: 'Marcus Bell' }),
    await company.addGuard({ fullName: 'Priya Nair' }),
    await company.addGuard({ fullName: LONG_NAME }),
    await company.addGuard({ fullName: 'Tom Okafor' }),
  ];
  const { record } = await company.addRecord({ guard: pending, course });
  await company.addRecord({ guard: scheduled, course });
  await company.adminApi.get(`/sessions/${record.id}/evidence`);
  await company.adminApi.post(`/sessions/${record.id}/void`, { reason: 'Scored the wrong lane.' });
  await company.instructorApi.post('/me/deletion-request');
  await fileRequest(company, pending.id, 'Asked by letter after leaving the company.');
  await company.adminApi.post(`${await fileRequest(company, scheduled.id)}/approve`);
  await company.adminApi.post(`${await fileRequest(company, declined.id)}/decline`, {
    reason: 'The state has an open audit of this guard’s records.',
  });
  await company.adminApi.post(`${await fileRequest(company, erased.id)}/approve`);

  await page.goto('/console/privacy');
  await expect(getRow(page, 'Erased guard')).toBeVisible();
  await captureBothWidths(page, 'privacy');
  await getButton(page, 'Approve the request for Marcus Bell').click();
  await captureDialog(page, 'privacy-approve');
  await getButton(page, 'Decline the request for Marcus Bell').click();
  await captureDialog(page, 'privacy-decline');
  await getButton(page, 'File a request').click();
  await page.getByRole('combobox', { name: 'Guard' }).click();
  await captureConsole(page, 'privacy-file');

  await page.goto('/console/audit-log');
  await captureBothWidths(page, 'audit-log');
  await page.getByRole('searchbox').fill('nobody');
  await captureConsole(page, 'list-no-matches');
});

test('shell states', async ({ adminPage: page }) => {
  await page.goto('/console/nowhere');
  await getButton(page, 'Account: Jo Mercer').click();
  await captureConsole(page, 'not-found');

  await page.goto('/console/team');
  await page.setViewportSize({ width: 390, height: 844 });
  await getButton(page, 'Open menu').click();
  await captureConsole(page, 'menu-narrow');
});
