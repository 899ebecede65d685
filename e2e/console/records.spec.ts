import type { Locator, Page } from '@playwright/test';
import type { SealedRecord } from '@/domain/record';
import type { RecordOptions } from '../../dev/seed/records';

import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { splitHash } from '@/domain/formatting';

import { chooseOption } from '../support/console';
import { downloadWith } from '../support/download';
import { test as base, expect } from '../support/fixtures';
import { readPageTexts } from '../support/pdf';
import { addCorrection, addRefiredRecord, damageRawPhoto } from '../support/recordScenarios';

const test = base.extend<{ options: RecordOptions }>({
  options: async ({ company }, use) =>
    use({ guard: await company.addGuard(), course: await company.addCourse() }),
});

function getRows(page: Page): Locator {
  return page.getByRole('table', { name: 'Records' }).locator('tbody tr');
}

async function openRecord(page: Page, { record }: SealedRecord): Promise<void> {
  await page.goto(`/console/records/${record.id}`);
}

async function voidRecord(page: Page, reason: string): Promise<void> {
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await page.getByLabel('Reason').fill(reason);
  await page.getByRole('button', { name: 'Void record' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a synced record replaces the empty state without a reload', async ({
  adminPage,
  company,
  options,
}) => {
  await adminPage.goto('/console/records');
  await expect(adminPage.getByText('No records yet')).toBeVisible();

  await company.addRecord(options);

  await expect(getRows(adminPage)).toContainText(['Marcus Bell']);
});

test('a filter narrows the list and survives a reload', async ({ adminPage, company, options }) => {
  await company.addRecord(options);
  await company.addRecord({
    ...options,
    guard: await company.addGuard({ fullName: 'Priya Nair' }),
  });
  await adminPage.goto('/console/records');

  await chooseOption(adminPage, 'Guard', 'Priya Nair');
  await adminPage.reload();

  await expect(getRows(adminPage)).toHaveText([/Priya Nair/]);
  await expect(adminPage.getByPlaceholder('All guards')).toHaveValue(/Priya Nair/);
});

test('the hash from a printout finds its record', async ({ adminPage, company, options }) => {
  await company.addRecord(options);
  const { sealHash } = await company.addRecord(options);
  await adminPage.goto('/console/records');

  await adminPage.getByLabel('Search records').fill(splitHash(sealHash).join(' '));

  await expect(getRows(adminPage)).toHaveText([new RegExp(sealHash.slice(0, 8))]);
});

test('a second run on the same day is labeled as attempt 2', async ({
  adminPage,
  company,
  options,
}) => {
  await company.addRecord({ ...options, sealedAt: '2026-03-02T16:00:00Z' });
  await company.addRecord({ ...options, sealedAt: '2026-03-02T17:00:00Z' });

  await adminPage.goto('/console/records');

  await expect(getRows(adminPage).first()).toContainText('Attempt 2');
});

test('a record shows raw and scored images, superseded ones included', async ({
  adminPage,
  company,
  options,
}) => {
  await openRecord(adminPage, await addRefiredRecord(company, options));

  for (const name of [
    'Stage 1 raw photo',
    'Stage 1 scored image',
    'Stage 1 superseded raw photo',
  ]) {
    await expect(adminPage.getByRole('img', { name })).toHaveJSProperty('naturalHeight', 1024);
  }
  await expect(adminPage.getByText('Superseded by a re-fire (Malfunction)')).toBeVisible();
});

test('a terminated session shows its reason', async ({ adminPage, company, options }) => {
  const termination = { type: 'disqualified', reason: 'Swept the line.' } as const;

  await openRecord(adminPage, await company.addRecord({ ...options, content: { termination } }));

  await expect(adminPage.getByText('Swept the line.')).toBeVisible();
  await expect(adminPage.getByText('No certification')).toBeVisible();
});

test('Verify reports an untouched record as intact', async ({ adminPage, company, options }) => {
  await openRecord(adminPage, await company.addRecord(options));

  await adminPage.getByRole('button', { name: 'Verify' }).click();

  await expect(adminPage.getByText('The record and its 8 files match the seal.')).toBeVisible();
});

test('Verify names a file that changed on the server', async ({ adminPage, company, options }) => {
  const sealed = await company.addRecord(options);
  await damageRawPhoto(sealed);
  await openRecord(adminPage, sealed);

  await adminPage.getByRole('button', { name: 'Verify' }).click();

  await expect(adminPage.getByText('Stage 1 raw photo is missing or differs')).toBeVisible();
});

test('voiding shows who and why, and withdraws the certification', async ({
  adminPage,
  company,
  options,
}) => {
  await openRecord(adminPage, await company.addRecord(options));

  await voidRecord(adminPage, 'Scored the wrong lane.');

  await expect(adminPage.getByText(/Voided by Jo Mercer.*Scored the wrong lane/)).toBeVisible();
  await expect(adminPage.getByText('No certification')).toBeVisible();
});

test('a corrected record links to its correction and back', async ({
  adminPage,
  company,
  options,
}) => {
  const original = await company.addRecord(options);
  await addCorrection(company, options, original);
  await openRecord(adminPage, original);

  await adminPage.getByRole('link', { name: 'Open the correction' }).click();
  await expect(adminPage.getByText('The serial number was mistyped.')).toBeVisible();
  await adminPage.getByRole('link', { name: 'Open the original' }).click();

  await expect(adminPage).toHaveURL(new RegExp(original.record.id));
});

test('a record sealed after its receipt is flagged for the clock', async ({
  adminPage,
  company,
  options,
}) => {
  await openRecord(
    adminPage,
    await company.addRecord({ ...options, sealedAt: '2099-01-01T15:00:00Z' }),
  );

  await expect(adminPage.getByText('The phone’s clock was ahead')).toBeVisible();
});

test('the PDF of a voided record says so on every page', async ({
  adminPage,
  company,
  options,
}) => {
  await openRecord(adminPage, await company.addRecord(options));
  await voidRecord(adminPage, 'Duplicate entry.');

  const download = await downloadWith(adminPage, 'PDF');

  const pages = await readPageTexts(download);
  expect(pages.length).toBeGreaterThan(1);
  for (const text of pages) expect(text).toMatch(/voided/i);
});

test('the evidence ZIP downloads under the name of its guard', async ({
  adminPage,
  company,
  options,
}) => {
  await openRecord(adminPage, await company.addRecord(options));

  const download = await downloadWith(adminPage, 'Evidence ZIP');

  expect(download.suggestedFilename()).toMatch(/marcus-bell-\w+\.zip$/);
});

test('the audit export holds the filtered records', async ({
  adminPage,
  company,
  options,
}, testInfo) => {
  await company.addRecord(options);
  const guard = await company.addGuard({ fullName: 'Priya Nair' });
  await company.addRecord({ ...options, guard });
  await adminPage.goto(`/console/records?guardId=${guard.id}`);
  await adminPage.getByRole('button', { name: 'Export for audit' }).click();

  const download = await downloadWith(adminPage, 'Download ZIP');

  execFileSync('python3', ['-m', 'zipfile', '-e', await download.path(), testInfo.outputPath()]);
  const index = await readFile(testInfo.outputPath('index.csv'), 'utf8');
  expect(index.trim().split('\n').slice(1)).toEqual([expect.stringContaining('Priya Nair')]);
});

test('an unknown record shows the not-found state', async ({ adminPage }) => {
  await adminPage.goto('/console/records/00000000-0000-4000-8000-000000000000');

  await expect(adminPage.getByText('Record not found')).toBeVisible();
});

test('the seal’s time is in the range’s time zone', async ({ adminPage, company, options }) => {
  const sealedAt = '2026-03-02T20:00:00.000Z';
  const content = { timeZone: 'Pacific/Honolulu' };

  await openRecord(adminPage, await company.addRecord({ ...options, sealedAt, content }));

  await expect(adminPage.getByText(/^Mar 2, 2026, 10:00\sAM$/).first()).toBeVisible();
  await expect(adminPage.getByText(/3:00\sPM/)).toBeHidden();
});
