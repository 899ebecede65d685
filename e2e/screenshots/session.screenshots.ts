import type { TestCompany } from '../support/company';

import { expect, test } from '../support/fixtures';
import { addFloridaCourse, chooseOption, endSession, goToStage } from '../support/lineFlow';
import {
  createTargetPhoto,
  drawSignature,
  fillFirearm,
  LOCATION,
  pickGuard,
  scoreStage,
  signAs,
  startSession,
} from '../support/sessionFlow';
import { capturePhone, captureTablet, LONG_NAME } from './capture';

async function addRoster(company: TestCompany): Promise<void> {
  for (const fullName of ['Marcus Bell', 'Nguyễn O’Brien', 'Priya Nair', 'Sam Lindqvist']) {
    await company.addGuard({ fullName });
  }
  await company.addGuard({ fullName: LONG_NAME, licenseExpiry: '2026-03-31' });
  await company.addGuard({ fullName: 'Elena Ruiz', licenseState: 'TX' });
  await company.addGuard({ fullName: 'Tom Okafor', licenseExpiry: '2026-11-30' });
}

test('guard picker and setup', async ({ company, phone }) => {
  await phone.signIn(company.instructor);
  await phone.pressButton('New session');
  await capturePhone(phone, 'guard-picker-empty');

  await addRoster(company);
  await company.addCourse();
  await addFloridaCourse(company, 'handgun');
  await phone.pressButton('Refresh');
  await expect(phone.getText('The roster and courses are up to date.')).toBeVisible();
  await expect(phone.getText('The roster and courses are up to date.')).toBeHidden();
  await capturePhone(phone, 'guard-picker');

  await phone.pressButton(/Elena Ruiz/);
  await capturePhone(phone, 'setup-no-course');
  await phone.pressButton('Back');

  await phone.setDeviceSwitch('Low storage (120 MB free)', true);
  await phone.pressButton(new RegExp(LONG_NAME));
  await capturePhone(phone, 'setup-warnings');
  await phone.pressButton('Back');
  await phone.setDeviceSwitch('Low storage (120 MB free)', false);

  await phone.pressButton(/Marcus Bell/);
  await phone.pressButton('Start session');
  await expect(phone.getText('Enter the make.')).toBeVisible();
  await expect(phone.getText('Choose the course first.')).toBeHidden();
  await capturePhone(phone, 'setup-errors');
  await phone.frame.getByRole('radio', { name: 'Company handgun course' }).click();
  await phone.getField('Range location').fill(LOCATION);
  await fillFirearm(phone.frame);
  await capturePhone(phone, 'setup');
});

test('plain course', async ({ company, phone }) => {
  await company.addGuard();
  await company.addCourse();
  await phone.signIn(company.instructor);
  await startSession(phone);
  await phone.setDeviceSwitch('Network', false);
  await scoreStage(phone, await createTargetPhoto(1));
  await capturePhone(phone, 'stage-scored');

  await phone.pressButton('Next stage');
  await phone.pressButton('Start timer');
  await capturePhone(phone, 'stage-timer-running');
  await scoreStage(phone, await createTargetPhoto(2));
  await phone.pressButton('Log interruption');
  await phone.getField('Note').fill('Failure to feed on the fourth round.');
  await phone.frame.getByRole('switch').click();
  await phone.pressButton('Add a photo');
  await phone.takePhoto(await createTargetPhoto(9));
  await capturePhone(phone, 'interruption');
  await phone.pressButton('Save interruption');
  await capturePhone(phone, 'stage-refire');

  await phone.pressButton('Session menu');
  await capturePhone(phone, 'stage-menu');
  await captureTablet(phone, 'stage-menu');
  await phone.pressButton(/^Review and seal/);
  await capturePhone(phone, 'review-in-progress');
  await phone.pressButton('Back');
  await scoreStage(phone, await createTargetPhoto(4));
  await phone.pressButton('Next stage');
  await scoreStage(phone, await createTargetPhoto(3));
  await phone.pressButton('Review');
  await capturePhone(phone, 'review-unsigned');

  await phone.pressButton('Guard signature missing');
  await capturePhone(phone, 'signature-empty');
  await signAs(phone, 'Guard');
  await expect(phone.getText('Trainer signature')).toBeVisible();
  await drawSignature(phone, 3);
  await capturePhone(phone, 'signature');
  await captureTablet(phone, 'signature');
  await phone.pressButton('Accept');
  await capturePhone(phone, 'review-ready');
  await phone.getButton('Discard session').scrollIntoViewIfNeeded();
  await capturePhone(phone, 'review-details');
  await phone.pressButton(/^Firearm/);
  await capturePhone(phone, 'review-firearm');
  await phone.pressButton('Cancel');
  await phone.pressButton('Seal record');
  await capturePhone(phone, 'review-seal-confirmation');
});

test('an open session', async ({ company, phone }) => {
  await addRoster(company);
  await company.addCourse();
  await phone.signIn(company.instructor);
  await startSession(phone);
  await phone.pressButton('Next stage');
  await phone.setDeviceSwitch('Camera permission', false);
  await phone.pressButton('Log interruption');
  await phone.pressButton('Add a photo');
  await capturePhone(phone, 'interruption-camera-denied');

  await phone.launch();
  await expect(phone.getText('Open sessions')).toBeVisible();
  await capturePhone(phone, 'home-open-session');
  await pickGuard(phone);
  await capturePhone(phone, 'setup-open-session');

  await phone.pressButton(/has an open session/);
  await phone.pressButton('Session menu');
  await phone.pressButton(/^Review and seal/);
  await phone.pressButton(/^Guard Marcus Bell/);
  await capturePhone(phone, 'guard-change');
  await phone.pressButton('Back');
  await phone.pressButton('Discard session');
  await capturePhone(phone, 'review-discard-confirmation');
});

test('timed strings and ending early', async ({ company, phone }) => {
  await company.addGuard({ fullName: LONG_NAME });
  await addFloridaCourse(company, 'handgun');
  await phone.signIn(company.instructor);
  await startSession(phone, LONG_NAME);
  await phone.pressButton('Next stage');
  await phone.pressButton('Next string');
  await capturePhone(phone, 'string');
  await captureTablet(phone, 'string');

  await phone.pressButton('Alibi');
  await chooseOption(phone, '2');
  await capturePhone(phone, 'alibi');
  await phone.pressButton('Log alibi and reset timer');
  await phone.pressButton('Start timer');
  await expect(phone.getButton('Reset timer')).toBeVisible();
  await capturePhone(phone, 'string-alibi-expired');

  await goToStage(phone, 6);
  await capturePhone(phone, 'string-last-stage');
  await phone.pressButton('Session menu');
  await phone.pressButton(/^End session/);
  await capturePhone(phone, 'end-session');
  await phone.pressButton('Cancel');
  await phone.pressButton('Session menu');
  await endSession(phone, 'Disqualified', 'Muzzle swept the line during a reload.');
  await capturePhone(phone, 'review-disqualified');
  await phone.pressButton('Trainer signature missing');
  await capturePhone(phone, 'signature-disqualified');
});
