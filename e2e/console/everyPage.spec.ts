import type { Page } from '@playwright/test';

import { expectNoSeriousViolations } from '../support/accessibility';
import { getButton, submitNewPassword } from '../support/console';
import { ADMIN_PAGES, test } from '../support/consolePages';
import { expect } from '../support/fixtures';
import { createEmail, waitForPasswordLink } from '../support/mail';

/** The narrowest window, the narrowest one with a sidebar, a laptop and a desktop. */
const WINDOW_WIDTHS = [390, 992, 1280, 1920];

async function expectAccessibleInBothThemes(page: Page): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
    await expectNoSeriousViolations(page);
  }
}

function measureOverflow(page: Page): Promise<number> {
  return page.locator('html').evaluate((html) => html.scrollWidth - html.clientWidth);
}

// The adminPage fixture also fails a test on any Content-Security-Policy violation.
for (const [name, path] of Object.entries(ADMIN_PAGES)) {
  test(`${name} has no serious accessibility violation`, async ({ openAdminPage }) => {
    await expectAccessibleInBothThemes(await openAdminPage(path));
  });

  test(`${name} fits windows from 390 to 1920 px`, async ({ openAdminPage }) => {
    const page = await openAdminPage(path);
    for (const width of WINDOW_WIDTHS) {
      await page.setViewportSize({ width, height: 900 });
      await expect.poll(() => measureOverflow(page), `overflow at ${width} px`).toBe(0);
    }
  });
}

for (const path of ['sign-in', 'forgot-password', 'set-password#expired']) {
  test(`${path} has no serious accessibility violation`, async ({ page }) => {
    await page.goto(`/console/${path}`);
    await expect(page.getByRole('main').getByRole('link').first()).toBeVisible();

    await expectAccessibleInBothThemes(page);
  });
}

test('an invitation with an error has no serious accessibility violation', async ({
  page,
  company,
}) => {
  const email = createEmail('rosa');
  await company.adminApi.post('/users', { email, displayName: 'Rosa Delgado', role: 'instructor' });
  await page.goto(await waitForPasswordLink(email));
  await submitNewPassword(page, 'short');
  await expect(page.getByText('This password is too short.')).toBeVisible();

  await expectAccessibleInBothThemes(page);
});

test('a modal with errors has no serious accessibility violation', async ({ openAdminPage }) => {
  const page = await openAdminPage('guards');
  await getButton(page, 'Add guard').click();
  await getButton(page.getByRole('dialog'), 'Add guard').click();
  await expect(page.getByText('Enter an employee number.')).toBeVisible();

  await expectAccessibleInBothThemes(page);
});

test('an open menu has no serious accessibility violation', async ({ openAdminPage }) => {
  const page = await openAdminPage('team');
  await getButton(page, 'Actions for Dana Whitfield').click();

  await expectAccessibleInBothThemes(page);
});

test('the narrow layout has no serious accessibility violation', async ({ openAdminPage }) => {
  const page = await openAdminPage('guards');
  await page.setViewportSize({ width: 390, height: 844 });
  await getButton(page, 'Open menu').click();

  await expectAccessibleInBothThemes(page);
});
