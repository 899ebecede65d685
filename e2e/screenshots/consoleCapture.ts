import type { Page } from '@playwright/test';

import { expect } from '@playwright/test';

import { getButton } from '../support/console';
import { OUTPUT_DIRECTORY, SETTLE_TIME_MS } from './capture';

/** Saves the whole page, or only the viewport while a dialog's backdrop covers it. */
async function captureVariant(page: Page, path: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  const fullPage = (await page.getByRole('dialog').count()) === 0;
  // The sidebar and the side panels are sticky, so they are drawn at the scroll position.
  if (fullPage) await page.evaluate(() => scrollTo(0, 0));
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/console/${path}.png`, fullPage });
}

/** Saves the current console page in dark and in light. */
export async function captureConsole(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await captureVariant(page, `${name}.${colorScheme}`);
  }
}

/** Saves the current console page as on a phone, a desktop and a laptop, whose size it keeps. */
export async function captureConsoleWidths(page: Page, name: string): Promise<void> {
  for (const width of [390, 1920, 1280]) {
    await page.setViewportSize({ width, height: 900 });
    await captureVariant(page, `widths/${name}.${width}`);
  }
}

export async function captureBothWidths(page: Page, name: string): Promise<void> {
  await captureConsole(page, name);
  await page.setViewportSize({ width: 390, height: 844 });
  await captureConsole(page, `${name}-narrow`);
  await page.setViewportSize({ width: 1280, height: 900 });
}

export async function captureDialog(page: Page, name: string): Promise<void> {
  await captureConsole(page, name);
  await getButton(page, 'Cancel').click();
}

export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureConsole(page, name);
}
