import type { Locator, Page } from '@playwright/test';
import type { Phone } from '../support/phone';

export const OUTPUT_DIRECTORY = 'build/screenshots';
/** Lets layout, lists and images settle after a change of theme or size. */
export const SETTLE_TIME_MS = 400;

async function captureVariant(page: Page, path: string, frame: Locator): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await frame.screenshot({ path: `${OUTPUT_DIRECTORY}/${path}.png` });
}

export const LONG_NAME = 'María de los Ángeles Fernández-Villalobos de la Cruz Jiménez';

export async function captureTablet(phone: Phone, name: string): Promise<void> {
  await phone.setScreenSize('tablet');
  await captureVariant(phone.page, `tablet/${name}`, phone.frame);
  await phone.setScreenSize('phone');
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
