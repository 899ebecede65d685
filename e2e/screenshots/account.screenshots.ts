import type { SealedRecord } from '@/domain/record';

import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { installStorageFaults, storeUnsyncedCopy } from '../support/phoneStorage';
import { capturePhone, LONG_NAME } from './capture';

test('Sign-in and Forgot password', async ({ company, phone }) => {
  await phone.launch();
  await expect(phone.getField('Email')).toBeVisible();
  await capturePhone(phone, 'sign-in');
  await phone.pressButton('Sign in');
  await capturePhone(phone, 'sign-in-empty-fields');

  await phone.getField('Email').fill(company.instructor.email);
  await phone.getField('Password').fill('not the password');
  await phone.pressButton('Sign in');
  await expect(phone.getText('Wrong email or password.')).toBeVisible();
  await capturePhone(phone, 'sign-in-wrong-password');
  await phone.setDeviceSwitch('Network', false);
  await capturePhone(phone, 'sign-in-offline');

  await phone.pressButton('Forgot password?');
  await phone.pressButton('Send reset link');
  await capturePhone(phone, 'forgot-password-offline');
  await phone.setDeviceSwitch('Network', true);
  await phone.pressButton('Send reset link');
  await expect(phone.getText('Check your email')).toBeVisible();
  await capturePhone(phone, 'forgot-password-sent');
});

test('Settings', async ({ company, phone }) => {
  await phone.signIn(company.instructor);
  await phone.pressButton('Settings');
  await capturePhone(phone, 'settings');
  await phone.pressButton(/^Privacy statement/);
  await capturePhone(phone, 'settings-privacy');
  await phone.pressButton('Done');

  await phone.setDeviceSwitch('Network', false);
  await phone.pressButton(/^Request data deletion/);
  await capturePhone(phone, 'settings-deletion');
  await phone.pressButton('Send request');
  await phone.getText(/^RangeSeal version/).scrollIntoViewIfNeeded();
  await capturePhone(phone, 'settings-deletion-queued');
  await phone.pressButton('Sign out');
  await capturePhone(phone, 'settings-sign-out-unsynced');
});

test('Sync status', async ({ company, phone }) => {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);
  const original = await company.addRecord({ guard, course });
  await phone.signIn(company.instructor);
  await phone.pressButton(/^Waiting to sync/);
  await capturePhone(phone, 'sync-done');
  await phone.pressButton(/Marcus Bell/);
  await phone.pressButton('Verify');
  await expect(phone.getText('Intact')).toBeVisible();

  const statusByName: Record<string, number> = {
    'Tom Okafor': 422,
    'Grace Hale': 410,
    [LONG_NAME]: 500,
  };
  await phone.setDeviceSwitch('Network', false);
  for (const fullName of [...Object.keys(statusByName), 'Priya Nair']) {
    await storeUnsyncedCopy(phone, original, { guard: { ...original.record.guard, fullName } });
  }
  await phone.launch();
  await expect(phone.getButton('New session')).toBeVisible();
  await capturePhone(phone, 'home-offline');
  await phone.pressButton(/^Waiting to sync/);
  await capturePhone(phone, 'sync-offline');

  await phone.page.route('**/api/sessions', async (route) => {
    const { record }: SealedRecord = route.request().postDataJSON();
    const status = statusByName[record.guard.fullName];
    const json = { code: 'unknown_guard', message: 'This guard is not on the company’s roster.' };
    // The last record gets no answer, and stays in its uploading state.
    if (status) await route.fulfill({ status, json });
  });
  await phone.setDeviceSwitch('Network', true);
  await expect(phone.getText('Will retry')).toBeVisible();
  await capturePhone(phone, 'sync-failed');
  await phone.getButton('Remove').first().click();
  await capturePhone(phone, 'sync-remove-refused');
  await phone.pressButton('Cancel');
  await phone.getText('Uploading').scrollIntoViewIfNeeded();
  await phone.page.mouse.wheel(0, 2000);
  await capturePhone(phone, 'sync-uploading');
});

test('Damaged storage and a deactivated account', async ({ company, phone }) => {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);
  const original = await company.addRecord({ guard, course });
  const userId = original.record.instructor.id;
  const setStorageFault = await installStorageFaults(phone);
  await phone.signIn(company.instructor);

  await setStorageFault({ operation: 'getItem', keyPart: 'persist:' });
  await phone.launch();
  await expect(phone.getButton('Try again')).toBeVisible();
  await capturePhone(phone, 'recovery');

  await setStorageFault(null);
  await phone.page.evaluate(
    (key) => localStorage.setItem(key, '{'),
    `user/${userId}/draft/${randomUUID()}`,
  );
  await phone.pressButton('Try again');
  await capturePhone(phone, 'home-damaged-session');
  await phone.pressButton(/could not be read/);
  await capturePhone(phone, 'sync-damaged');

  await storeUnsyncedCopy(phone, original);
  await company.adminApi.post(`/users/${userId}/deactivate`);
  await phone.launch();
  await expect(phone.getText('Your account was deactivated')).toBeVisible();
  await capturePhone(phone, 'sign-in-deactivated');
});
