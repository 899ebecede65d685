import type { SealedRecord } from '@/domain/record';
import type { TestCompany } from '../support/company';
import type { Phone } from '../support/phone';

import { expect, test } from '../support/fixtures';
import { exportPageTexts } from '../support/pdf';
import { addRefiredRecord } from '../support/recordScenarios';
import { completeSession, sealRecord, signBoth } from '../support/sessionFlow';

async function openRecord(
  company: TestCompany,
  phone: Phone,
  spread?: number,
): Promise<SealedRecord> {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);
  const sealed = await company.addRecord({ guard, course, spread });
  await phone.signIn(company.instructor);
  await phone.pressButton(/Marcus Bell/);
  await expect(phone.getButton('Verify')).toBeVisible();
  return sealed;
}

async function alterStoredHitValue({ page }: Phone): Promise<void> {
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((candidate) => candidate.includes('/record/')) ?? '';
    const sealed = JSON.parse(localStorage[key]);
    const [hit] = sealed.record.targetImages[0].hits;
    hit.value = hit.value === 10 ? 9 : 10;
    localStorage.setItem(key, JSON.stringify(sealed));
  });
}

async function startCorrection(phone: Phone): Promise<void> {
  await phone.pressButton('Correct this record');
  await phone.getField('Reason for the correction').fill('The serial was mistyped.');
  await phone.pressButton('Start correction');
}

test('check 7: a hit value altered in local storage verifies as Modified', async ({
  company,
  phone,
}) => {
  await Promise.all([company.addGuard(), company.addCourse()]);
  await phone.signIn(company.instructor);
  await completeSession(phone);
  await phone.pressButton('Verify');
  await expect(phone.getText('Intact')).toBeVisible();

  await alterStoredHitValue(phone);
  await phone.pressButton('Verify');

  await expect(phone.getText('Modified')).toBeVisible();
});

test('a PDF exported offline has the seal hash on every page', async ({ company, phone }) => {
  const { sealHash } = await openRecord(company, phone);
  await phone.pressButton('Verify');
  await expect(phone.getText('Intact')).toBeVisible();
  await phone.setDeviceSwitch('Network', false);

  const pageTexts = await exportPageTexts(phone);

  expect(pageTexts.length).toBeGreaterThan(1);
  for (const text of pageTexts) expect(text.replaceAll(' ', '')).toContain(sealHash);
});

test('a modified record is not exported as intact', async ({ company, phone }) => {
  await openRecord(company, phone);
  await alterStoredHitValue(phone);

  const pdfText = (await exportPageTexts(phone)).join(' ');

  expect(pdfText).toMatch(/modified/i);
  expect(pdfText).not.toMatch(/intact/i);
});

test('a replaced photo opens, with its raw image', async ({ company, phone }) => {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);
  await addRefiredRecord(company, { guard, course });
  await phone.signIn(company.instructor);
  await phone.pressButton(/Marcus Bell/);

  await phone.pressButton(/^Replaced, not counted: Stage 1/);
  await phone.frame.getByRole('radio', { name: 'Raw photo' }).click();

  await expect(phone.frame.getByRole('img', { name: 'Stage 1 raw photo' })).toBeVisible();
});

test('a correction needs a reason', async ({ company, phone }) => {
  await openRecord(company, phone);

  await phone.pressButton('Correct this record');
  await phone.pressButton('Start correction');

  await expect(phone.getText('Say what needs correcting.')).toBeVisible();
});

test('a correction is signed afresh and replaces its original on the server', async ({
  company,
  phone,
}) => {
  const { record } = await openRecord(company, phone);

  await startCorrection(phone);
  await phone.pressButton('Guard signature missing');
  await signBoth(phone);
  await sealRecord(phone);

  await expect(phone.getText('Synced')).toBeVisible();
  expect(await company.adminApi.get(`/sessions?id=${record.id}`)).toMatchObject({
    items: [{ correctedBySessionId: expect.any(String) }],
  });
});

test('a correction cannot start from a modified record', async ({ company, phone }) => {
  await openRecord(company, phone);
  await alterStoredHitValue(phone);

  await startCorrection(phone);

  await expect(phone.getText(/modified after sealing/)).toBeVisible();
});

test('a failed record offers to shoot again with the same firearm', async ({ company, phone }) => {
  const { record } = await openRecord(company, phone, 1.5);

  await phone.pressButton('Shoot again');

  await expect(phone.getField('Serial number')).toHaveValue(record.firearm.serial);
});

test('a second record of the same guard, course and day is listed as Attempt 2', async ({
  company,
  phone,
}) => {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);
  await company.addRecord({ guard, course, sealedAt: '2027-01-05T15:00:00.000Z', spread: 1.5 });
  await company.addRecord({ guard, course, sealedAt: '2027-01-05T16:00:00.000Z' });

  await phone.signIn(company.instructor);

  await expect(phone.getButton(/Attempt 2.*Pass/)).toBeVisible();
});
