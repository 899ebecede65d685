import { expect, test } from '../support/fixtures';
import {
  addLineGuards,
  endSession,
  LINE_GUARD_NAMES,
  openLane,
  sealEndedLane,
  selectLine,
  startLine,
} from '../support/lineFlow';
import { signInWithOlderRecord } from '../support/olderRecord';
import { pickGuard } from '../support/sessionFlow';
import { capturePhone } from './capture';

const HOUR_MS = 3_600_000;

test('guards who cannot start', async ({ company, phone }) => {
  await company.addGuard();
  const guard = await company.addGuard({ fullName: 'Elena Ruiz', licenseState: 'TX' });
  await phone.signIn(company.instructor);
  await selectLine(phone, ['Marcus Bell', 'Elena Ruiz']);
  await phone.pressButton('Set up a line of 2');
  await capturePhone(phone, 'setup-no-shared-state');

  await phone.launch();
  await phone.pressButton('New session');
  await phone.pressButton(/Elena Ruiz/);
  await company.eraseGuard(guard);
  await expect.poll(() => company.adminApi.get('/roster')).toMatchObject({ totalCount: 1 });
  await phone.pressButton('Check again');
  await expect(phone.getText('A selected guard is no longer on the roster')).toBeVisible();
  await capturePhone(phone, 'setup-guard-erased');
});

test('a record whose image is damaged, and that is then erased', async ({ company, phone }) => {
  const guard = await company.addGuard();
  await company.addRecord({ guard, course: await company.addCourse() });
  await phone.signIn(company.instructor);
  await phone.pressButton(/Marcus Bell/);
  await phone.pressButton('Verify');
  await expect(phone.getText('Intact')).toBeVisible();

  await phone.page.addInitScript(() => {
    URL.createObjectURL = () => 'data:image/jpeg,damaged';
  });
  await phone.launch();
  await phone.pressButton(/Marcus Bell/);
  await phone.pressButton(/^Targets: Stage 1/);
  await expect(phone.getText('This image can’t be read')).toBeVisible();
  await capturePhone(phone, 'record-image-unreadable');
  await phone.pressButton('Back');

  await company.eraseGuard(guard);
  await expect.poll(() => company.adminApi.get('/roster')).toMatchObject({ totalCount: 0 });
  await phone.page.clock.setSystemTime(Date.now() + HOUR_MS);
  await phone.setDeviceSwitch('Network', false);
  await phone.setDeviceSwitch('Network', true);
  await expect(phone.getText('This record is no longer on this phone')).toBeVisible();
  await capturePhone(phone, 'record-removed');
});

test('removing older records', async ({ company, phone }) => {
  await signInWithOlderRecord(company, phone);
  await phone.setDeviceSwitch('Low storage (120 MB free)', true);
  await pickGuard(phone);
  await phone.pressButton('Remove 1 older record');
  await capturePhone(phone, 'setup-remove-older-records');
});

test('a finished line', async ({ company, phone }) => {
  await addLineGuards(company);
  await company.addCourse();
  await phone.signIn(company.instructor);
  await startLine(phone, LINE_GUARD_NAMES.slice(0, 2));
  for (const laneNumber of [1, 2]) {
    await openLane(phone, laneNumber);
    await endSession(phone, 'Withdrew', 'The range closed.');
  }
  await phone.pressButton('Line summary');
  for (const laneNumber of [1, 2]) await sealEndedLane(phone, laneNumber);
  await capturePhone(phone, 'line-summary-finished');
});
