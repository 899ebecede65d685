import { test } from '../support/fixtures';
import {
  addFloridaCourse,
  addLineGuards,
  chooseOption,
  endSession,
  fillLineSetup,
  goToStage,
  openLane,
  photographLane,
  selectLine,
} from '../support/lineFlow';
import { createTargetPhoto, saveScore, sealRecord, signBoth } from '../support/sessionFlow';
import { capturePhone } from './capture';

test('firing line', async ({ company, phone }) => {
  await addLineGuards(company);
  await company.addGuard({ fullName: 'Sam Lindqvist', licenseExpiry: '2026-11-30' });
  await addFloridaCourse(company, 'handgun');
  await phone.signIn(company.instructor);
  await selectLine(phone);
  await capturePhone(phone, 'line-picker');

  await phone.pressButton('Set up a line of 3');
  await fillLineSetup(phone);
  await phone.pressButton(/^Lane 1 Marcus Bell/);
  await capturePhone(phone, 'line-setup');
  await phone.pressButton('Start the line');
  await capturePhone(phone, 'line-stage');

  await phone.pressButton('Log interruption');
  await chooseOption(phone, 'Lane 2');
  await capturePhone(phone, 'line-interruption');
  await phone.pressButton('Save interruption');
  await openLane(phone, 3);
  await endSession(phone, 'Withdrew', 'Injured hand.');
  await goToStage(phone, 6);

  await phone.pressButton('Photograph all lanes');
  await photographLane(phone, 1, await createTargetPhoto(1));
  await photographLane(phone, 1, await createTargetPhoto(2));
  await capturePhone(phone, 'line-photos');
  await photographLane(phone, 2, await createTargetPhoto(3));
  await phone.pressButton('Skip this target');
  await capturePhone(phone, 'line-photos-skipped');
  await phone.pressButton('Done');
  await capturePhone(phone, 'line-stage-photographed');

  await openLane(phone, 1);
  await capturePhone(phone, 'line-lane-menu');
  await phone.pressButton('Move a photo to another lane');
  await capturePhone(phone, 'line-move-photo');
  await phone.pressButton('Cancel');

  await phone.pressButton('Line summary');
  for (const laneNumber of [1, 1, 2]) {
    await phone.pressButton(`Score lane ${laneNumber}`);
    await saveScore(phone);
  }
  await phone.pressButton('Sign lane 1');
  await signBoth(phone);
  await capturePhone(phone, 'line-review');
  await sealRecord(phone);
  await capturePhone(phone, 'line-summary');
});
