import type { TestCompany } from '../support/company';
import type { Phone } from '../support/phone';

import { expect, test } from '../support/fixtures';
import { readStorage, storeUnsyncedCopy } from '../support/phoneStorage';

async function addRecord(company: TestCompany) {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);
  return company.addRecord({ guard, course });
}

/** Leaves the phone offline on Home, with one synced record and one unsynced. */
async function signInWithUnsyncedRecord(company: TestCompany, phone: Phone) {
  const original = await addRecord(company);
  await phone.signIn(company.instructor);
  await phone.setDeviceSwitch('Network', false);
  const { record } = await storeUnsyncedCopy(phone, original);
  await phone.launch();
  return record;
}

async function signOutAnyway(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.pressButton('Sign out');
  await phone.pressButton('Sign out anyway');
  await expect(phone.getField('Email')).toBeVisible();
}

async function countServerRecords(company: TestCompany) {
  const { totalCount } = await company.adminApi.get<{ totalCount: number }>('/sessions');
  return totalCount;
}

test.describe('signing in', () => {
  test('a wrong password shows an inline error', async ({ company, phone }) => {
    await phone.launch();
    await phone.getField('Email').fill(company.instructor.email);
    await phone.getField('Password').fill('not the password');
    await phone.getField('Password').press('Enter');
    await expect(phone.getText('Wrong email or password.')).toBeVisible();
  });

  test('accepts an email in capitals, with a trailing space', async ({ company, phone }) => {
    const { email, password } = company.instructor;
    await phone.signIn({ email: `${email.toUpperCase()} `, password });
    await expect(phone.getText('Dana Whitfield')).toBeVisible();
  });

  test('needs a connection the first time', async ({ phone }) => {
    await phone.launch();
    await phone.setDeviceSwitch('Network', false);
    await expect(phone.getText('Connect to sign in for the first time.')).toBeVisible();
  });

  test('a cached session opens Home offline', async ({ company, phone }) => {
    await phone.signIn(company.instructor);
    await phone.setDeviceSwitch('Network', false);
    await phone.launch();
    await expect(phone.getButton('New session')).toBeVisible();
    await expect(phone.getText('Offline')).toBeVisible();
  });

  test('Forgot password mails a link', async ({ company, phone, request }) => {
    const { email } = company.instructor;
    await phone.launch();
    await phone.getField('Email').fill(email);
    await phone.pressButton('Forgot password?');
    await phone.pressButton('Send reset link');
    await expect(phone.getText('Check your email')).toBeVisible();
    await expect
      .poll(async () => (await request.get('/dev/mail', { params: { to: email } })).json())
      .toHaveLength(1);
  });

  test('a deactivated instructor is told how to upload their records', async ({
    company,
    phone,
  }) => {
    const record = await signInWithUnsyncedRecord(company, phone);
    await company.adminApi.post(`/users/${record.instructor.id}/deactivate`);
    await phone.setDeviceSwitch('Network', true);
    await expect(phone.getText(/^Ask your admin for access/)).toBeVisible();
    await expect(phone.getText('1 unsynced record on this phone')).toBeVisible();
  });
});

test.describe('signing out', () => {
  test('wipes the synced records', async ({ company, phone }) => {
    await addRecord(company);
    await phone.signIn(company.instructor);
    await phone.pressButton('Settings');
    await phone.pressButton('Sign out');
    await phone.frame.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(phone.getField('Email')).toBeVisible();
    await expect
      .poll(async () => JSON.stringify(await readStorage(phone)))
      .not.toMatch(/Marcus|Dana|refreshToken/);
  });

  test('is blocked by an unsynced record unless confirmed', async ({ company, phone }) => {
    await signInWithUnsyncedRecord(company, phone);
    await phone.pressButton('Settings');
    await phone.pressButton('Sign out');
    await expect(phone.getText(/^1 unsynced item will stay only on this phone/)).toBeVisible();
    await phone.pressButton('Stay signed in');
    await expect(phone.getButton('Sign out')).toBeVisible();
  });

  test('keeps an unsynced record for the instructor’s next sign-in', async ({ company, phone }) => {
    await signInWithUnsyncedRecord(company, phone);
    await signOutAnyway(phone);
    await phone.setDeviceSwitch('Network', true);
    await phone.signIn(company.instructor);
    await expect.poll(() => countServerRecords(company)).toBe(2);
  });

  test('a second user sees and uploads nothing of the first', async ({ company, phone }) => {
    await signInWithUnsyncedRecord(company, phone);
    await signOutAnyway(phone);
    await phone.setDeviceSwitch('Network', true);
    await phone.signIn(company.admin);
    await expect(phone.getText(/^No sessions yet/)).toBeVisible();
    await phone.pressButton(/^Waiting to sync: 0/);
    await phone.pressButton('Sync now');
    await expect(phone.getText('The roster and courses are up to date.')).toBeVisible();
    expect(await countServerRecords(company)).toBe(1);
  });
});

test.describe('Settings', () => {
  test('the theme survives a restart', async ({ company, phone }) => {
    const darkChoice = phone.frame.getByRole('radio', { name: 'Dark' });
    await phone.signIn(company.instructor);
    await phone.pressButton('Settings');
    await darkChoice.click();
    await expect.poll(async () => JSON.stringify(await readStorage(phone))).toContain('dark');
    await phone.launch();
    await phone.pressButton('Settings');
    await expect(darkChoice).toBeChecked();
  });

  test('a deletion request made offline reaches the admin later', async ({ company, phone }) => {
    await phone.signIn(company.instructor);
    await phone.setDeviceSwitch('Network', false);
    await phone.pressButton('Settings');
    await phone.pressButton(/^Request data deletion/);
    await expect(phone.getText(/Records that you signed stay/)).toBeVisible();
    await phone.pressButton('Send request');
    await expect(phone.getText('Deletion request waiting to sync')).toBeVisible();

    await phone.launch();
    await phone.setDeviceSwitch('Network', true);
    await phone.pressButton('Settings');

    await expect(phone.getText(/^Deletion request sent on/)).toBeVisible();
    expect(await company.adminApi.get('/deletion-requests')).toMatchObject({ totalCount: 1 });
  });
});
