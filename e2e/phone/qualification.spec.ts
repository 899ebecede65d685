import { splitHash } from '@/domain/formatting';

import { expect, test } from '../support/fixtures';
import { addFloridaCourse, goToStage } from '../support/lineFlow';
import { createScoredPhotos } from '../support/scoredPhotos';
import { waitForServerRecords } from '../support/serverRecords';
import {
  createTargetPhoto,
  FIREARM,
  LOCATION,
  pickGuard,
  scoreAllStages,
  scoreStage,
  signAndSeal,
  startSession,
} from '../support/sessionFlow';

const MAX_TAP_COUNT = 20;

test('a session sealed on the phone is read back from the server', async ({ company, phone }) => {
  const fullName = "Nguyễn O'Brien";
  const note = 'Stovepipe on round 4 🔫 cleared';
  await company.addGuard({ fullName });
  await company.addCourse();
  await phone.signIn(company.instructor);

  await startSession(phone, fullName);
  await phone.pressButton('Log interruption');
  await phone.getField('Note').fill(note);
  await phone.pressButton('Add a photo');
  await phone.takePhoto(await createTargetPhoto(9));
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await phone.pressButton('Save interruption');
  await scoreAllStages(phone);
  await signAndSeal(phone);

  const [sealed] = await waitForServerRecords(company, 1);
  expect(sealed?.record).toMatchObject({
    guard: { fullName },
    firearm: FIREARM,
    location: LOCATION,
    interruptions: [{ type: 'malfunction', note, photoHash: expect.any(String) }],
    targetImages: [{ stageOrder: 1 }, { stageOrder: 2 }, { stageOrder: 3 }],
    signatures: [{ name: fullName }, { name: 'Dana Whitfield' }],
    result: 'pass',
  });
  await expect(phone.getText(splitHash(sealed?.sealHash ?? '').join(' '))).toBeVisible();
});

test(`a returning guard takes at most ${MAX_TAP_COUNT} taps from Home to sealed`, async ({
  company,
  phone,
}) => {
  await company.addRecord({ guard: await company.addGuard(), course: await company.addCourse() });
  await addFloridaCourse(company, 'handgun');
  await phone.signIn(company.instructor);
  await phone.frame.evaluate((frame) =>
    frame.addEventListener(
      'pointerdown',
      ({ target }) => {
        const isStroke = (target as Element).closest('[aria-label="Signature pad"]') !== null;
        if (!isStroke) frame.dataset.tapCount = String(Number(frame.dataset.tapCount ?? 0) + 1);
      },
      { capture: true },
    ),
  );

  await pickGuard(phone);
  await phone.getField('Range location').click();
  await phone.getField('Range location').fill(LOCATION);
  await phone.pressButton('Start session');
  await scoreAllStages(phone);
  await signAndSeal(phone);

  const tapCount = Number(await phone.frame.getAttribute('data-tap-count'));
  console.log(`Taps from Home to sealed: ${tapCount}`);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

for (const { lastScore, total, percent, result } of [
  { lastScore: 70, total: 210, percent: '70.0%', result: 'Pass' },
  { lastScore: 69, total: 209, percent: '69.7%', result: 'Fail' },
]) {
  test(`automatic pass or fail: ${total} of 300 is a ${result}`, async ({ company, phone }) => {
    await company.addGuard();
    const photos = await createScoredPhotos(await company.addCourse(), [70, 70, lastScore]);
    await phone.signIn(company.instructor);
    await startSession(phone);

    for (const [index, photo] of photos.entries()) {
      await scoreStage(phone, photo);
      await phone.pressButton(index < 2 ? 'Next stage' : 'Review');
    }

    await expect(phone.getText(`${total} of 300 points`)).toBeVisible();
    await expect(phone.getText(percent)).toBeVisible();
    await expect(phone.getText(result)).toBeVisible();
  });
}

for (const { firearmType, right, left, result } of [
  { firearmType: 'handgun', right: 85, left: 83, result: 'pass' },
  { firearmType: 'handgun', right: 85, left: 82, result: 'fail' },
  { firearmType: 'shotgun', right: 25, left: 25, result: 'pass' },
  { firearmType: 'shotgun', right: 25, left: 24, result: 'fail' },
] as const) {
  test(`Florida ${firearmType}: ${right + left} points is a ${result}`, async ({
    company,
    phone,
  }) => {
    await company.addGuard();
    const course = await addFloridaCourse(company, firearmType);
    const photos = await createScoredPhotos(course, [right, left]);
    await phone.signIn(company.instructor);
    await startSession(phone);
    await goToStage(phone, course.stages.length);

    for (const [index, photo] of photos.entries()) {
      await scoreStage(phone, photo, index === 0 ? 'Capture right target' : 'Capture left target');
    }
    await signAndSeal(phone);

    expect(await waitForServerRecords(company, 1)).toMatchObject([
      { record: { totalScore: right + left, result } },
    ]);
  });
}

test('interruption with re-fire: only the new target counts', async ({ company, phone }) => {
  await company.addGuard();
  const course = await company.addCourse();
  const photos = await createScoredPhotos(course, [80, 40, 75]);
  await phone.signIn(company.instructor);
  await startSession(phone);
  for (const [index, photo] of photos.slice(0, 2).entries()) {
    await goToStage(phone, index + 1);
    await scoreStage(phone, photo);
  }

  await phone.pressButton('Log interruption');
  await phone.frame.getByRole('switch', { name: 'Re-fire stage 2' }).click();
  await phone.pressButton('Save interruption');
  await scoreStage(phone, photos[2] ?? Buffer.of());
  await phone.pressButton('Next stage');
  await phone.pressButton('Review');

  await expect(phone.getText('155 of 300 points')).toBeVisible();
  await expect(phone.getButton('Stage 2 7 yards · re-fired after malfunction 75')).toBeVisible();
});
