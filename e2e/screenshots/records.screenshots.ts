import type { TestCompany } from '../support/company';

import { DateTime } from 'luxon';

import { expect, test } from '../support/fixtures';
import { addCorrection, addRefiredRecord } from '../support/recordScenarios';
import { capturePhone, captureTablet, LONG_NAME } from './capture';

async function addRecords(company: TestCompany): Promise<void> {
  const course = await company.addCourse();
  const guards = [
    { fullName: 'Priya Nair', daysAgo: 0 },
    { fullName: 'Tom Okafor', daysAgo: 0, spread: 1.1 },
    { fullName: 'Elena Ruiz', daysAgo: 2 },
    { fullName: LONG_NAME, daysAgo: 40 },
    { fullName: 'Luis Ortega', daysAgo: 360 },
    { fullName: 'Nina Petrov', daysAgo: 347 },
    { fullName: 'Grace Hale', daysAgo: 369, licenseExpiry: '2025-11-30' },
  ];
  for (const [index, { daysAgo, spread, ...details }] of guards.entries()) {
    const guard = await company.addGuard(details);
    const sealedAt = DateTime.now()
      .minus({ days: daysAgo, minutes: 5 + index })
      .toISO();
    await company.addRecord({ guard, course, sealedAt, spread, seed: 1 + (index % 2) });
  }
}

test('Home and the requalification list of a new company', async ({ company, phone }) => {
  await phone.signIn(company.instructor);
  await capturePhone(phone, 'home-empty');
  await phone.pressButton(/^Due to requalify/);
  await capturePhone(phone, 'requalification-empty');
});

test('Home and its lists', async ({ company, phone }) => {
  await addRecords(company);
  await phone.signIn(company.instructor);
  await expect(phone.getButton(/Priya Nair/)).toBeVisible();
  await capturePhone(phone, 'home');
  await captureTablet(phone, 'home');

  await phone.pressButton(/^Due to requalify/);
  await capturePhone(phone, 'requalification');
  await phone.getField('Search').fill('zzz');
  await capturePhone(phone, 'requalification-no-match');
  await phone.pressButton('Back');

  await phone.setDeviceSwitch('Network', false);
  await phone.pressButton('All records on this phone');
  await capturePhone(phone, 'record-list-offline');
  await phone.getField('Search').fill('zzz');
  await capturePhone(phone, 'record-list-no-match');
  await phone.pressButton('Clear search');
  await phone.pressButton(/Elena Ruiz/);
  await expect(phone.getButton('Try again')).toBeVisible();
  await capturePhone(phone, 'record-not-downloaded');
});

test('Record detail', async ({ company, phone }) => {
  await addRecords(company);
  await phone.signIn(company.instructor);
  await phone.pressButton(/Priya Nair/);
  await expect(phone.getButton('Verify')).toBeVisible();
  await capturePhone(phone, 'record');
  await phone.pressButton('Verify');
  await expect(phone.getText('Intact')).toBeVisible();
  await capturePhone(phone, 'record-intact');

  await phone.pressButton('Correct this record');
  await capturePhone(phone, 'record-correction-reason');
  await phone.pressButton('Cancel');
  await capturePhone(phone, 'record-details');

  await phone.pressButton('Back');
  await phone.pressButton(/Tom Okafor/);
  await expect(phone.getButton('Shoot again')).toBeVisible();
  await capturePhone(phone, 'record-fail');
});

test('a voided record with a re-fire, and its images', async ({ company, phone }) => {
  const guard = await company.addGuard({ fullName: LONG_NAME });
  const { record } = await addRefiredRecord(company, { guard, course: await company.addCourse() });
  await company.adminApi.post(`/sessions/${record.id}/void`, {
    reason: 'Scored on the wrong lane.',
  });
  await phone.signIn(company.instructor);
  await phone.pressButton(/María/);
  await expect(phone.getButton('Verify')).toBeVisible();
  await capturePhone(phone, 'record-voided');
  await phone.getText('Interruptions').scrollIntoViewIfNeeded();
  await capturePhone(phone, 'record-interruptions');

  await phone.pressButton(/^Targets: Stage 1/);
  await expect(phone.getButton('Zoom in')).toBeVisible();
  await capturePhone(phone, 'record-image');
});

test('a corrected record and its correction', async ({ company, phone }) => {
  const options = { guard: await company.addGuard(), course: await company.addCourse() };
  await addCorrection(company, options, await company.addRecord(options));
  await phone.signIn(company.instructor);
  await phone.pressButton(/Corrected$/);
  await expect(phone.getButton('Verify')).toBeVisible();
  await capturePhone(phone, 'record-corrected');

  await phone.pressButton(/^This record was corrected/);
  await phone.pressButton('Correct this record');
  await phone.getField('Reason for the correction').fill('The caliber was mistyped.');
  await phone.pressButton('Start correction');
  await expect(phone.getButton('Seal record')).toBeVisible();
  await capturePhone(phone, 'review-correction');
});

test('a record that was altered on the phone', async ({ company, phone }) => {
  await company.addRecord({ guard: await company.addGuard(), course: await company.addCourse() });
  await phone.signIn(company.instructor);
  await phone.pressButton(/Marcus Bell/);
  await expect(phone.getButton('Verify')).toBeVisible();
  await phone.page.evaluate(() => {
    const key = Object.keys(localStorage).find((candidate) => candidate.includes('/record/'));
    localStorage.setItem(key ?? '', '{}');
  });
  await phone.pressButton('Verify');
  await capturePhone(phone, 'record-modified');

  await phone.launch();
  await phone.pressButton(/Marcus Bell/);
  await capturePhone(phone, 'record-unreadable');
});
