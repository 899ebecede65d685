import type { Page } from '@playwright/test';

import { test as base, expect } from '@playwright/test';

import { TestCompany } from './company';
import { submitSignIn } from './console';
import { Phone } from './phone';

interface Fixtures {
  company: TestCompany;
  /** Not launched yet: add the company's data, then call `signIn`. */
  phone: Phone;
  /** A page of the console, signed in as the company's admin. Its paths start with `/console/`. */
  adminPage: Page;
}

/** Paper draws a box and logs this when a component bypasses the lucide icons. */
const MISSING_ICON_WARNING = 'Tried to use the icon';
const CSP_VIOLATION = 'Content Security Policy';

function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    if (text.includes(MISSING_ICON_WARNING) || text.includes(CSP_VIOLATION)) errors.push(text);
  });
  return errors;
}

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from this pattern, even when there are none.
  company: async ({}, use) => use(await TestCompany.create()),

  async phone({ page }, use) {
    const errors = collectPageErrors(page);
    await use(new Phone(page));
    expect(errors).toEqual([]);
  },

  async adminPage({ context, company }, use) {
    const page = await context.newPage();
    const errors = collectPageErrors(page);
    await page.goto('/console/');
    await submitSignIn(page, company.admin);
    await expect(page.getByRole('link', { name: 'Guards', exact: true })).toBeVisible();
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
