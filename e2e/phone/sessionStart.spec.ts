import { expect, test } from '../support/fixtures';
import { addFloridaCourse } from '../support/lineFlow';
import { signInWithOlderRecord } from '../support/olderRecord';
import { fillFirearm, LOCATION, pickGuard, startSession } from '../support/sessionFlow';

test('empty start: Home and the guard picker explain an empty company', async ({
  company,
  phone,
}) => {
  await phone.signIn(company.instructor);
  await expect(phone.getText(/^No sessions yet\.\sStart a qualification\.$/)).toBeVisible();

  await phone.pressButton('New session');

  await expect(
    phone.getText('Your company has no guards yet; admins add them in the console.'),
  ).toBeVisible();
});

test('a refresh brings a new guard with their license state', async ({ company, phone }) => {
  await phone.signIn(company.instructor);
  await phone.pressButton('New session');
  await company.addGuard({ licenseState: 'TX' });

  await phone.pressButton('Refresh');

  await expect(phone.getButton('Marcus Bell No. 1042 · TX')).toBeVisible();
});

test('the guard search ignores case and accents', async ({ company, phone }) => {
  await company.addGuard();
  await company.addGuard({ fullName: "Nguyễn O'Brien" });
  await phone.signIn(company.instructor);
  await phone.pressButton('New session');

  await phone.getField('Search').fill('NGUYEN');

  await expect(phone.getButton(/ No\. \d+/)).toHaveText([/Nguyễn O'Brien/]);
});

test('an expired license is flagged and does not block the start', async ({ company, phone }) => {
  await company.addGuard({ licenseExpiry: '2020-03-31' });
  await company.addCourse();
  await phone.signIn(company.instructor);
  await phone.pressButton('New session');

  await phone.pressButton(/License expired/);
  await expect(phone.getText('Florida license expired Mar 31, 2020')).toBeVisible();
  await phone.getField('Range location').fill(LOCATION);
  await fillFirearm(phone.frame);
  await phone.pressButton('Start session');

  await expect(phone.getText('Stage 1 of 3')).toBeVisible();
});

test('setup explains a state that has no course', async ({ company, phone }) => {
  await company.addGuard({ licenseState: 'TX' });
  await company.addCourse();
  await phone.signIn(company.instructor);

  await pickGuard(phone);

  await expect(phone.getText('No course for Texas')).toBeVisible();
});

test('setup warns when less than 200 MB is free', async ({ company, phone }) => {
  await company.addGuard();
  await company.addCourse();
  await phone.signIn(company.instructor);
  await phone.setDeviceSwitch('Low storage (120 MB free)', true);

  await pickGuard(phone);

  await expect(phone.getText('Storage is low: 120 MB free')).toBeVisible();
});

test('the storage warning removes the records beyond the newest 20', async ({ company, phone }) => {
  await signInWithOlderRecord(company, phone);
  await phone.setDeviceSwitch('Low storage (120 MB free)', true);
  await pickGuard(phone);

  await phone.pressButton('Remove 1 older record');
  await phone.pressButton('Remove');

  await expect(phone.getButton('Remove 1 older record')).toBeHidden();
  await phone.launch();
  await phone.pressButton(/^All records/);
  await expect(phone.getText(/^20 records/)).toBeVisible();
});

test('setup prefills the location of today’s earlier session', async ({ company, phone }) => {
  await company.addGuard();
  await company.addGuard({ fullName: 'Priya Nair' });
  await company.addCourse();
  await phone.signIn(company.instructor);
  await startSession(phone);
  await phone.pressButton('Back');

  await pickGuard(phone, 'Priya Nair');

  await expect(phone.getField('Range location')).toHaveValue(LOCATION);
});

test('the prefilled firearm follows the course’s firearm type', async ({ company, phone }) => {
  const guard = await company.addGuard();
  const { record } = await company.addRecord({ guard, course: await company.addCourse() });
  await addFloridaCourse(company, 'shotgun');
  await phone.signIn(company.instructor);
  await pickGuard(phone);
  await expect(phone.getField('Serial number')).toHaveValue(record.firearm.serial);

  await phone.frame.getByRole('radio', { name: 'Florida Class G shotgun' }).click();

  await expect(phone.getField('Serial number')).toHaveValue('');
});

test('a double tap on Start creates one session', async ({ company, phone }) => {
  await company.addGuard();
  await company.addCourse();
  await phone.signIn(company.instructor);
  await pickGuard(phone);
  await phone.getField('Range location').fill(LOCATION);
  await fillFirearm(phone.frame);

  await phone.getButton('Start session').dblclick();
  await expect(phone.getText('Stage 1 of 3')).toBeVisible();
  await phone.launch();

  await expect(phone.getButton(/^Marcus Bell/)).toHaveCount(1);
});
