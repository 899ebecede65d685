import { getButton, getRow, submitNewPassword } from '../support/console';
import { expect, test } from '../support/fixtures';
import { createEmail, waitForPasswordLink } from '../support/mail';

test.describe('live updates', () => {
  test('a request from a phone appears without a reload', async ({ adminPage, company }) => {
    await adminPage.goto('/console/privacy');
    await expect(adminPage.getByRole('main').getByText('Live')).toBeVisible();
    await expect(adminPage.getByText('No deletion requests')).toBeVisible();

    await company.instructorApi.post('/me/deletion-request');

    await expect(getRow(adminPage, 'Dana Whitfield')).toBeVisible();
  });

  test('a change made while offline appears on reconnect', async ({
    adminPage,
    company,
    context,
  }) => {
    await adminPage.goto('/console/audit-log');
    await expect(adminPage.getByRole('main').getByText('Live')).toBeVisible();
    await context.setOffline(true);
    await expect(adminPage.getByRole('main').getByText('Offline')).toBeVisible();
    await company.addGuard();

    await context.setOffline(false);

    await expect(getRow(adminPage, 'Marcus Bell')).toBeVisible();
    await expect(adminPage.getByRole('main').getByText('Live')).toBeVisible();
  });

  test('an admin whom another deactivates is signed out', async ({ page, company }) => {
    const email = createEmail('sam');
    const user = await company.adminApi.post<{ id: string }>('/users', {
      email,
      displayName: 'Sam Ortiz',
      role: 'admin',
    });
    await page.goto(await waitForPasswordLink(email));
    await submitNewPassword(page, 'a brand new password');
    await expect(page.getByRole('main').getByText('Live')).toBeVisible();

    await company.adminApi.post(`/users/${user.id}/deactivate`);

    await expect(getButton(page, 'Sign in')).toBeVisible();
  });
});

test.describe('a form with typed text', () => {
  test.beforeEach(async ({ adminPage }) => {
    await adminPage.getByRole('link', { name: 'Team', exact: true }).click();
    await getButton(adminPage, 'Invite').click();
    await adminPage.getByLabel('Full name').fill('Rosa Delgado');
  });

  test('asks before Escape closes it', async ({ adminPage }) => {
    await adminPage.keyboard.press('Escape');
    await getButton(adminPage, 'Keep editing').click();

    await expect(adminPage.getByLabel('Full name')).toHaveValue('Rosa Delgado');
  });

  test('asks before the browser goes back', async ({ adminPage }) => {
    await adminPage.evaluate(() => {
      history.back();
    });

    await expect(adminPage.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  });

  test('returns the focus to its button when discarded', async ({ adminPage }) => {
    await adminPage.keyboard.press('Escape');
    await getButton(adminPage, 'Discard').click();

    await expect(getButton(adminPage, 'Invite')).toBeFocused();
  });

  test('keeps the text when the server cannot be reached', async ({ adminPage, context }) => {
    await adminPage.getByLabel('Email', { exact: true }).fill(createEmail('rosa'));
    await context.setOffline(true);

    await getButton(adminPage, 'Send invitation').click();

    await expect(adminPage.getByRole('dialog').getByRole('alert')).toContainText(
      'can’t be reached',
    );
    await expect(adminPage.getByLabel('Full name')).toHaveValue('Rosa Delgado');
  });
});

test('a list that failed to load can be retried', async ({ adminPage }) => {
  await adminPage.route('**/users?*', (route) => route.fulfill({ status: 503 }));
  await adminPage.goto('/console/team');
  await expect(adminPage.getByText('This didn’t load')).toBeVisible();
  await adminPage.unrouteAll();

  await getButton(adminPage, 'Try again').click();

  await expect(getRow(adminPage, 'Dana Whitfield')).toBeVisible();
});

test('a page whose script is missing offers a reload inside the shell', async ({ adminPage }) => {
  await adminPage.route('**/assets/TeamPage-*', (route) => route.abort());

  await adminPage.getByRole('link', { name: 'Team', exact: true }).click();

  await expect(getButton(adminPage, 'Reload')).toBeVisible();
  await expect(adminPage.getByRole('navigation', { name: 'Main' })).toBeVisible();
});

test('an unknown address shows the not-found page', async ({ adminPage }) => {
  await adminPage.goto('/console/nowhere');

  await expect(adminPage.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test('a newly loaded address does not inherit the scroll position', async ({ adminPage }) => {
  await adminPage.setViewportSize({ width: 390, height: 400 });
  await adminPage.goto('/console/courses/new');
  await getButton(adminPage, 'Publish course').scrollIntoViewIfNeeded();

  await adminPage.goto('/console/guards/import');

  await expect(adminPage.getByRole('heading', { name: 'Import a roster' })).toBeInViewport();
});

test('the first tab stop skips the navigation', async ({ adminPage }) => {
  await adminPage.goto('/console/team');
  await expect(getButton(adminPage, 'Invite')).toBeVisible();

  for (const key of ['Tab', 'Enter', 'Tab']) await adminPage.keyboard.press(key);

  await expect(getButton(adminPage, 'Invite')).toBeFocused();
});

test('a narrow window navigates through the drawer', async ({ adminPage }) => {
  await adminPage.setViewportSize({ width: 390, height: 844 });

  await getButton(adminPage, 'Open menu').click();
  await adminPage.getByRole('link', { name: 'Audit log' }).click();

  await expect(adminPage.getByRole('heading', { name: 'Audit log' })).toBeVisible();
  await expect(adminPage.getByRole('dialog')).toBeHidden();
});

test('the chosen theme lasts through a reload', async ({ adminPage }) => {
  await getButton(adminPage, 'Account: Jo Mercer').click();
  await adminPage.getByRole('menuitem', { name: 'Dark' }).click();

  await adminPage.reload();

  await expect(adminPage.locator('body')).toHaveCSS('background-color', 'rgb(15, 20, 40)');
});
