import type { Locator, Page } from '@playwright/test';
import type { Credentials } from '../../dev/apiClient';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Returns the table row that contains `text`. */
export function getRow(page: Page, text: string): Locator {
  return page.getByRole('row').filter({ hasText: text });
}

export async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitNewPassword(page: Page, password: string): Promise<void> {
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await page.getByLabel('Repeat password').press('Enter');
}

export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await page.getByRole('option', { name: option }).click();
}

export async function chooseRowAction(page: Page, rowName: string, action: string): Promise<void> {
  await getButton(page, `Actions for ${rowName}`).click();
  await page.getByRole('menuitem', { name: action }).click();
}
