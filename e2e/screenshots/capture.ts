import type { Locator, Page } from '@playwright/test';
import type { Phone } from '../support/phone';

import { getButton } from '../support/console';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Lets layout, lists and images settle after a change of theme or size. */
const SETTLE_TIME_MS = 400;

async function captureVariant(page: Page, path: string, frame?: Locator): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  const options = { path: `${OUTPUT_DIRECTORY}/${path}.png` };
  await (frame ? frame.screenshot(options) : page.screenshot({ ...options, fullPage: true }));
}

/** Saves the current screen in dark, in light, at 320 dp and at 200% text. */
export async function capturePhone(phone: Phone, name: string): Promise<void> {
  const { page, frame } = phone;
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureVariant(page, `phone/${name}.dark`, frame);
  await phone.setScreenSize('small');
  await captureVariant(page, `phone/${name}.small`, frame);
  await phone.setScreenSize('phone');
  await page.emulateMedia({ colorScheme: 'light' });
  await captureVariant(page, `phone/${name}.light`, frame);
  await phone.setDeviceSwitch('200% text', true);
  await captureVariant(page, `phone/${name}.large-text`, frame);
  await phone.setDeviceSwitch('200% text', false);
}

/** Saves the current console page in dark and in light. */
export async function captureConsole(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await captureVariant(page, `console/${name}.${colorScheme}`);
  }
}

/** Saves the current console page as on a phone, a desktop and a laptop, whose size it keeps. */
export async function captureConsoleWidths(page: Page, name: string): Promise<void> {
  for (const width of [390, 1920, 1280]) {
    await page.setViewportSize({ width, height: 900 });
    await captureVariant(page, `console/widths/${name}.${width}`);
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
