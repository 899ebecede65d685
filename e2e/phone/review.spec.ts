import { SILHOUETTE_COURSE } from '../../dev/seed/demoCourses';
import { test as base, expect } from '../support/fixtures';
import { endSession } from '../support/lineFlow';
import { installStorageFaults } from '../support/phoneStorage';
import { waitForServerRecords } from '../support/serverRecords';
import {
  drawSignature,
  getSignaturePad,
  scoreAllStages,
  sealRecord,
  signAs,
  signBoth,
  startSession,
} from '../support/sessionFlow';

const test = base.extend<{ setStorageFault: Awaited<ReturnType<typeof installStorageFaults>> }>({
  setStorageFault: async ({ phone }, use) => use(await installStorageFaults(phone)),
});

/** Every test starts on Review, with a one-stage course scored and nothing signed. */
test.beforeEach(async ({ company, phone, setStorageFault: _installedBeforeLaunch }) => {
  await company.addGuard();
  await company.addGuard({ fullName: 'Priya Nair' });
  await company.addCourse({ stages: SILHOUETTE_COURSE.stages.slice(0, 1) });
  await phone.signIn(company.instructor);
  await startSession(phone);
  await scoreAllStages(phone, 1);
  await phone.pressButton('Review');
});

test('seal blocked without signature: Seal is disabled and says what is missing', async ({
  phone,
}) => {
  await expect(phone.getText('Guard signature missing')).toBeVisible();
  await expect(phone.getButton('Seal record')).toBeDisabled();
});

test('a missing serial blocks the seal', async ({ phone }) => {
  await phone.pressButton(/^Firearm/);
  await phone.getField('Serial number').fill(' ');
  await phone.pressButton('Save');

  await expect(phone.getButton('Firearm serial missing')).toBeVisible();
});

test('the guard and the remarks can be changed until the seal', async ({ company, phone }) => {
  await phone.pressButton(/^Guard Marcus Bell/);
  await phone.pressButton(/^Priya Nair/);
  await phone.pressButton(/^Remarks/);
  await phone.frame.getByRole('textbox', { name: 'Remarks' }).fill('Borrowed holster.');
  await phone.pressButton('Save');
  await phone.pressButton('Guard signature missing');
  await signBoth(phone);
  await sealRecord(phone);

  expect(await waitForServerRecords(company, 1)).toMatchObject([
    { record: { guard: { fullName: 'Priya Nair' }, remarks: 'Borrowed holster.' } },
  ]);
});

test('ending early can be undone', async ({ phone }) => {
  await endSession(phone, 'Withdrew', 'Wrong guard tapped.');
  await expect(phone.getText('Fail')).toBeVisible();

  await phone.pressButton('Undo ending early');

  await expect(phone.getText('Pass')).toBeVisible();
});

test.describe('on the signature pad', () => {
  test.beforeEach(({ phone }) => phone.pressButton('Guard signature missing'));

  test('the guard sees the result that they sign', async ({ phone }) => {
    await expect(phone.getText(/have seen my result: Pass, \d+ of 100 points/)).toBeVisible();
  });

  test('a single dot cannot be accepted', async ({ phone }) => {
    await getSignaturePad(phone).click();

    await expect(phone.getText('A dot is not a signature')).toBeVisible();
    await expect(phone.getButton('Accept')).toBeDisabled();
  });

  test('a cleared pad cannot be accepted', async ({ phone }) => {
    await drawSignature(phone);

    await phone.pressButton('Clear');

    await expect(phone.getButton('Accept')).toBeDisabled();
  });

  test('strokes keep their place on the pad through a resize', async ({ phone }) => {
    const pad = getSignaturePad(phone);
    const measureInkShare = async () =>
      ((await pad.locator('path').boundingBox())?.width ?? 0) /
      ((await pad.boundingBox())?.width ?? 1);
    await drawSignature(phone);
    const inkShare = await measureInkShare();

    await phone.setScreenSize('small');

    await expect.poll(measureInkShare).toBeCloseTo(inkShare, 1);
    await expect(phone.getButton('Accept')).toBeEnabled();
  });

  test('the guard’s signature survives a killed app', async ({ phone }) => {
    await signAs(phone, 'Guard');
    await expect(phone.getText('Trainer signature')).toBeVisible();

    await phone.launch();
    await phone.pressButton(/^Marcus Bell/);

    await expect(phone.getText(/signature missing$/)).toHaveText(['Trainer signature missing']);
  });
});

test.describe('once signed', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.pressButton('Guard signature missing');
    await signBoth(phone);
  });

  test('a change asks, then clears both signatures', async ({ phone }) => {
    await phone.pressButton(/^Firearm/);
    await phone.getField('Serial number').fill('BKXT205');
    await phone.pressButton('Save');

    await phone.pressButton('Clear signatures and continue');

    await expect(phone.getText(/signature missing$/)).toHaveCount(2);
  });

  test('saving a detail unchanged keeps the signatures', async ({ phone }) => {
    await phone.pressButton(/^Firearm/);

    await phone.pressButton('Save');

    await expect(phone.getButton('Save')).toBeHidden();
    await expect(phone.getButton('Seal record')).toBeEnabled();
  });

  test('a double tap on Seal makes one record', async ({ company, phone }) => {
    await phone.getButton('Seal record').dblclick();
    await phone.getButton('Seal').dblclick();

    await waitForServerRecords(company, 1);
    await phone.launch();
    await expect(phone.getButton(/^Marcus Bell/)).toHaveCount(1);
  });

  test('a seal that cannot be stored is reported and can be repeated', async ({
    company,
    phone,
    setStorageFault,
  }) => {
    await setStorageFault({ operation: 'setItem', keyPart: '/record/' });
    await phone.pressButton('Seal record');
    await phone.pressButton('Seal');
    await expect(phone.getText(/^The record was not sealed/)).toBeVisible();

    await setStorageFault(null);
    await sealRecord(phone);

    await waitForServerRecords(company, 1);
  });
});
