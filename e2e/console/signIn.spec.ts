import { getButton, submitNewPassword, submitSignIn } from '../support/console';
import { expect, test } from '../support/fixtures';
import { createEmail, waitForPasswordLink } from '../support/mail';

const NEW_PASSWORD = 'a brand new password';

test('the server’s root leads to the sign-in page', async ({ page }) => {
  await page.goto('/');

  await expect(page).toHaveURL(/\/console\/sign-in$/);
});

test('signing in returns to the page that was asked for', async ({ page, company }) => {
  await page.goto('/console/team?role=admin');

  await submitSignIn(page, company.admin);

  await expect(page).toHaveURL(/\/console\/team\?role=admin$/);
});

test('a wrong password shows an error and keeps the email', async ({ page, company }) => {
  await page.goto('/console/');

  await submitSignIn(page, { ...company.admin, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await expect(page.getByLabel('Email')).toHaveValue(company.admin.email);
});

test('an instructor is told to use the phone app', async ({ page, company }) => {
  await page.goto('/console/');

  await submitSignIn(page, company.instructor);

  await expect(page.getByRole('alert')).toContainText('Sign in with the RangeSeal phone app');
});

test('scripts can read no token from cookies or storage', async ({ adminPage }) => {
  const readableText = await adminPage.evaluate(() =>
    JSON.stringify([document.cookie, { ...localStorage }, { ...sessionStorage }]),
  );

  // Every JSON Web Token starts with these characters.
  expect(readableText).not.toContain('eyJ');
});

test('requests that are refused together share one refresh', async ({ adminPage }) => {
  await adminPage.goto('/console/team');
  await expect(adminPage.getByText('Dana Whitfield')).toBeVisible();
  let refreshCount = 0;
  await adminPage.route('**/auth/console/refresh', (route) => {
    refreshCount += 1;
    return route.continue();
  });
  for (const path of ['/company', '/me/preferences']) {
    await adminPage.route(`**${path}`, (route) => route.fulfill({ status: 401 }), { times: 1 });
  }

  await adminPage.getByRole('tab', { name: 'Settings' }).click();

  await expect(adminPage.getByText('24 months')).toBeVisible();
  await expect(adminPage.getByRole('switch', { name: 'Weekly digest' })).toBeChecked();
  expect(refreshCount).toBe(1);
});

test('signing out lasts through a reload', async ({ adminPage }) => {
  await getButton(adminPage, 'Account: Jo Mercer').click();
  await adminPage.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(getButton(adminPage, 'Sign in')).toBeVisible();

  await adminPage.goto('/console/team');

  await expect(getButton(adminPage, 'Sign in')).toBeVisible();
});

test('an admin resets their password by mail and is signed in', async ({ page, company }) => {
  await page.goto('/console/');
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await expect(getButton(page, 'Send reset link')).toBeVisible();
  await page.getByLabel('Email').fill(company.admin.email);
  await getButton(page, 'Send reset link').click();

  await page.goto(await waitForPasswordLink(company.admin.email));
  await submitNewPassword(page, NEW_PASSWORD);

  await expect(getButton(page, 'Account: Jo Mercer')).toBeVisible();
});

test('an invited instructor sets a password and signs in on the phone', async ({
  page,
  company,
  phone,
}) => {
  const email = createEmail('rosa');
  await company.adminApi.post('/users', { email, displayName: 'Rosa Delgado', role: 'instructor' });

  await page.goto(await waitForPasswordLink(email));
  await submitNewPassword(page, NEW_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Continue in the phone app' })).toBeVisible();
  await phone.signIn({ email, password: NEW_PASSWORD });
});

test('a used link says that it no longer works', async ({ page, company }) => {
  const { email } = company.instructor;
  await company.instructorApi.post('/auth/password-reset', { email });
  await page.goto(await waitForPasswordLink(email));
  await submitNewPassword(page, NEW_PASSWORD);
  await expect(page.getByText('Your password is set.')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
});
