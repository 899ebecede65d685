import { MAX_LINE_SIZE } from '@/domain/firingLine';

import { expect, test } from '../support/fixtures';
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
import { capturePhone, LONG_NAME } from './capture';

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

test('a full firing line', async ({ company, phone }) => {
  const shortNames = ['Ana', 'Ben', 'Grace', 'Luis', 'Nina'].flatMap((firstName) =>
    ['Clarke', 'Hale', 'Ortega', 'Sato'].map((lastName) => `${firstName} ${lastName}`),
  );
  const guardNames = [LONG_NAME, ...shortNames].slice(0, MAX_LINE_SIZE);
  for (const fullName of guardNames) await company.addGuard({ fullName });
  await addFloridaCourse(company, 'handgun');
  await phone.signIn(company.instructor);
  await selectLine(phone, []);
  // The list renders only the rows in view, so each guard is found by search.
  for (const name of guardNames) {
    await phone.getField('Search').fill(name);
    await phone.frame.getByRole('checkbox', { name }).click();
  }
  await phone.pressButton('Clear search');
  await capturePhone(phone, 'full-line-picker');

  await phone.pressButton(`Set up a line of ${MAX_LINE_SIZE}`);
  await fillLineSetup(phone, guardNames);
  await capturePhone(phone, 'full-line-setup');
  await phone.pressButton('Start the line');
  await phone.pressButton('Alibi');
  await capturePhone(phone, 'full-line-alibi');
  await chooseOption(phone, 'All lanes');
  await phone.pressButton('Log alibi and reset timer');
  await expect(phone.getButton('Start timer')).toBeVisible();
  await capturePhone(phone, 'full-line-stage');

  await goToStage(phone, 6);
  await phone.pressButton('Photograph all lanes');
  await photographLane(phone, 1, await createTargetPhoto(1));
  await expect(phone.getButton('Retake')).toBeVisible();
  await capturePhone(phone, 'full-line-photos');
  await phone.pressButton('Back');
  await openLane(phone, 1);
  await phone.pressButton('Move a photo to another lane');
  await capturePhone(phone, 'full-line-move-photo');
  await phone.pressButton('Cancel');
  await phone.pressButton('Line summary');
  await capturePhone(phone, 'full-line-summary');
  await phone.launch();
  await expect(phone.getText('Open sessions')).toBeVisible();
  await capturePhone(phone, 'home-open-line');
});
