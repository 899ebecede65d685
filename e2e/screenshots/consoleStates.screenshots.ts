import type { Page } from '@playwright/test';

import { ADMIN_PAGES, test } from '../support/consolePages';
import { expect } from '../support/fixtures';
import { captureConsole, captureWithText } from './consoleCapture';

const ERROR_TITLE = 'This didn’t load';
const PAGES_WITHOUT_DATA = new Set(['roster-import', 'not-found']);

/** False for what the shell needs: its own files, the sign-in, the profile and the live updates. */
function isPageDataUrl({ pathname }: URL): boolean {
  return !/^\/(console\/|auth\/|socket\.io\/|me$)/.test(pathname);
}

/** Reloads the page twice: with the matching requests pending, then with them failing. */
async function captureLoadingAndError(
  page: Page,
  url: Parameters<Page['route']>[0],
  name: string,
): Promise<void> {
  await page.route(url, () => undefined);
  await page.reload();
  await expect(page.getByRole('status', { name: 'Loading' }).first()).toBeVisible();
  await captureConsole(page, `${name}-loading`);

  await page.route(url, (route) => route.abort());
  await page.reload();
  await captureWithText(page, ERROR_TITLE, `${name}-error`);
}

for (const [name, path] of Object.entries(ADMIN_PAGES)) {
  if (PAGES_WITHOUT_DATA.has(name)) continue;
  test(`${name} while loading and after a failure`, async ({ openAdminPage }) => {
    await captureLoadingAndError(await openAdminPage(path), isPageDataUrl, name);
  });
}

test('the start while loading and after a failure', async ({ adminPage }) => {
  await captureLoadingAndError(adminPage, '**/me', 'start');
});

test('a password link while loading and after a failure', async ({ page }) => {
  await page.goto('/console/set-password#token');
  await captureLoadingAndError(page, '**/auth/password-link/lookup', 'set-password');
});

test('a page whose script is missing', async ({ adminPage }) => {
  await adminPage.route('**/assets/TeamPage-*', (route) => route.abort());
  await adminPage.getByRole('link', { name: 'Team', exact: true }).click();
  await captureWithText(adminPage, 'This page couldn’t be shown', 'page-crash');
});

test('images that failed to load', async ({ adminPage, openAdminPage }) => {
  await adminPage.route('**/files/**', (route) => route.abort());
  await captureConsole(await openAdminPage(ADMIN_PAGES.record), 'record-image-error');
});

test('offline', async ({ openAdminPage, context }) => {
  const page = await openAdminPage(ADMIN_PAGES.guards);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Export' }).click();
  await expect(page.getByRole('main').getByText('Offline')).toBeVisible();
  await captureWithText(page, 'can’t be reached', 'offline');
});
