import type { TestCompany } from '../support/company';
import type { Phone } from '../support/phone';

import { SILHOUETTE_COURSE } from '../../dev/seed/demoCourses';
import { expect, test } from '../support/fixtures';
import { installStorageFaults, readStorage } from '../support/phoneStorage';
import {
  createTargetPhoto,
  saveScore,
  scoreAllStages,
  scoreStage,
  sealRecord,
  signAs,
  signBoth,
  startSession,
} from '../support/sessionFlow';

async function startOfflineSession(company: TestCompany, phone: Phone, stageCount: number) {
  const stages = SILHOUETTE_COURSE.stages.slice(0, stageCount);
  await Promise.all([company.addGuard(), company.addCourse({ stages })]);
  await phone.signIn(company.instructor);
  await phone.setDeviceSwitch('Network', false);
  await startSession(phone);
}

/** Kills the app, and opens the session whose card on Home says `progress`. */
async function killAndResume(phone: Phone, progress: string) {
  await phone.launch();
  await phone.pressButton(new RegExp(`Marcus Bell.*${progress}`));
}

test('the app is killed after each step of a session, and no work is lost', async ({
  company,
  phone,
}) => {
  test.slow();
  await test.step('after the start', async () => {
    await startOfflineSession(company, phone, 2);
    await killAndResume(phone, 'stage 1 of 2');
    await expect(phone.getText('Stage 1 of 2')).toBeVisible();
  });

  await test.step('after a photo', async () => {
    await phone.pressButton('Capture target');
    await phone.takePhoto(await createTargetPhoto(1));
    await expect(phone.getButton('Save score')).toBeVisible();
    await killAndResume(phone, 'stage 1 of 2');
    await phone.pressButton('Score target');
  });

  await test.step('after a score', async () => {
    await saveScore(phone);
    await killAndResume(phone, 'stage 1 of 2');
    await phone.pressButton('Next stage');
  });

  await test.step('after the next stage', async () => {
    await expect(phone.getText('Stage 2 of 2')).toBeVisible();
    await killAndResume(phone, 'stage 2 of 2');
    await expect(phone.getText('Stage 2 of 2')).toBeVisible();
  });

  await test.step('after an interruption', async () => {
    await phone.pressButton('Log interruption');
    await phone.frame.getByRole('radio', { name: 'Weather' }).click();
    await phone.getField('Note').fill('Lightning hold.');
    await phone.pressButton('Save interruption');
    await expect(phone.getText('Stage 2 of 2')).toBeVisible();
    await killAndResume(phone, 'stage 2 of 2');
    await scoreStage(phone, await createTargetPhoto(2));
  });

  await test.step('after the guard’s signature', async () => {
    await phone.pressButton('Collect signatures');
    await signAs(phone, 'Guard');
    await expect(phone.getText('Trainer signature')).toBeVisible();
    await killAndResume(phone, 'ready to sign');
    await phone.pressButton('Trainer signature missing');
  });

  await test.step('after the trainer’s signature', async () => {
    await signAs(phone, 'Trainer');
    await expect(phone.getButton('Seal record')).toBeEnabled();
    await killAndResume(phone, 'ready to seal');
    await sealRecord(phone);
  });

  await test.step('after the seal', async () => {
    await killAndResume(phone, 'Pass');
    await phone.pressButton('Verify');
    await expect(phone.getText('6 files checked')).toBeVisible();
    await expect(phone.getText('Lightning hold.')).toBeVisible();
    await phone.setDeviceSwitch('Network', true);
    await expect(phone.getText('Synced')).toBeVisible();
    expect(await company.adminApi.get('/sessions')).toMatchObject({ totalCount: 1 });
  });
});

test('the app is killed while the camera is open, and resumes at that stage', async ({
  company,
  phone,
}) => {
  await startOfflineSession(company, phone, 2);
  await scoreStage(phone, await createTargetPhoto(1));
  await phone.pressButton('Next stage');
  await expect(phone.getText('Stage 2 of 2')).toBeVisible();
  await phone.pressButton('Capture target');
  await expect(phone.frame.getByRole('dialog', { name: 'Camera' })).toBeVisible();

  await killAndResume(phone, 'stage 2 of 2');

  await scoreStage(phone, await createTargetPhoto(2));
  await expect(phone.getButton('Collect signatures')).toBeVisible();
});

test('the app is killed while an interruption’s camera is open, and resumes with its note', async ({
  company,
  phone,
}) => {
  await startOfflineSession(company, phone, 1);
  await phone.pressButton('Log interruption');
  await phone.getField('Note').fill('Magazine base plate came off.');
  await phone.pressButton('Add a photo');
  await expect(phone.frame.getByRole('dialog', { name: 'Camera' })).toBeVisible();

  await killAndResume(phone, 'stage 1 of 1');

  await expect(phone.getField('Note')).toHaveValue('Magazine base plate came off.');
});

test('a failed read shows recovery, changes nothing, and can be tried again', async ({
  company,
  phone,
}) => {
  const setStorageFault = await installStorageFaults(phone);
  await startOfflineSession(company, phone, 1);
  const storedValues = await readStorage(phone);

  await setStorageFault({ operation: 'getItem', keyPart: '/draft/' });
  await phone.launch();
  await expect(phone.getText('Your saved work could not be opened')).toBeVisible();
  expect(await readStorage(phone)).toEqual(storedValues);

  await setStorageFault(null);
  await phone.pressButton('Try again');
  await expect(phone.getButton(/Marcus Bell.*stage 1 of 1/)).toBeVisible();
});

test('one corrupt session does not hide another', async ({ company, phone }) => {
  await startOfflineSession(company, phone, 1);
  const corruptKey = `user/${company.instructorApi.profile.user.id}/draft/corrupt`;
  await phone.page.evaluate((key) => localStorage.setItem(key, '{"content":'), corruptKey);

  await phone.launch();

  await expect(phone.getText('1 session could not be read')).toBeVisible();
  await expect(phone.getButton(/Marcus Bell.*stage 1 of 1/)).toBeVisible();
});

test('a write that fails during Seal is reported, and the draft survives', async ({
  company,
  phone,
}) => {
  const setStorageFault = await installStorageFaults(phone);
  await startOfflineSession(company, phone, 1);
  await scoreAllStages(phone, 1);
  await phone.pressButton('Collect signatures');
  await signBoth(phone);

  await setStorageFault({ operation: 'setItem', keyPart: 'user/' });
  await phone.pressButton('Seal record');
  await phone.pressButton('Seal');

  await expect(phone.getText(/^The record was not sealed/)).toBeVisible();
  await killAndResume(phone, 'ready to seal');
  await expect(phone.getButton('Seal record')).toBeEnabled();
});
