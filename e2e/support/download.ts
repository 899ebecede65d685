import type { Download, Page } from '@playwright/test';

import { readFile } from 'node:fs/promises';

import { getButton } from './console';

export async function downloadWith(page: Page, buttonName: string): Promise<Download> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return download;
}

export async function downloadBytes(page: Page, buttonName: string): Promise<Buffer> {
  const download = await downloadWith(page, buttonName);
  return readFile(await download.path());
}
