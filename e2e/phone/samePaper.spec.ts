import type { GeneratedTarget } from '../../dev/targets/generateTarget';
import type { Phone } from '../support/phone';

import { expect, test } from '../support/fixtures';
import {
  createSilhouette,
  EditorPage,
  getHole,
  getTrueScore,
  readDraft,
  readLastTarget,
  startScoringSession,
} from '../support/scoringEditor';
import { saveScore } from '../support/sessionFlow';

/** Returns the first stage's paper from another angle, with `hitCount` holes in all. */
function photographAgain(hitCount: number): Promise<GeneratedTarget> {
  return createSilhouette({ hitCount, cameraSeed: hitCount });
}

async function openNextStage(phone: Phone, target: GeneratedTarget): Promise<EditorPage> {
  await phone.pressButton('Next stage');
  return EditorPage.open(phone, target);
}

async function retakeStage(phone: Phone, target: GeneratedTarget): Promise<EditorPage> {
  await phone.pressButton(/^Stage 1/);
  await phone.pressButton('Retake photo');
  await phone.getField('Reason').fill('Blurred');
  return EditorPage.open(phone, target, 'Take new photo');
}

test.beforeEach(async ({ company, phone }) => {
  await startScoringSession(company, phone);
  await EditorPage.open(phone, await createSilhouette());
  await saveScore(phone);
});

test('one paper across three stages counts each hole once', async ({ phone }) => {
  for (const hitCount of [20, 30]) {
    const target = await photographAgain(hitCount);
    const editor = await openNextStage(phone, target);

    await expect(phone.getButton(`${hitCount - 10} holes from earlier stages`)).toBeVisible();
    await editor.expectScore(getTrueScore(target.truth.holes.slice(-10)), 10);
    await saveScore(phone);
  }
});

test('a re-opened stage still shows the earlier holes as gray', async ({ phone }) => {
  await openNextStage(phone, await photographAgain(20));
  await saveScore(phone);
  await phone.pressButton(/^Stage 2/);
  await expect(phone.getButton('10 holes from earlier stages')).toBeVisible();
});

test('a fresh paper is not taken for the same one', async ({ phone }) => {
  await openNextStage(phone, await createSilhouette({ seed: 2 }));
  await expect(phone.getButton('New paper')).toBeVisible();
});

test('the instructor can switch "same paper" off', async ({ phone }) => {
  await openNextStage(phone, await photographAgain(14));

  await phone.pressButton('10 holes from earlier stages');
  await phone.frame.getByRole('switch', { name: /^Same paper as before/ }).click();
  await phone.pressButton('Done');

  await expect(phone.getText('14 holes found, 10 allowed')).toBeVisible();
});

test('a gray hole can be claimed for a new shot', async ({ phone }) => {
  const target = await photographAgain(19);
  const editor = await openNextStage(phone, target);

  await editor.tapPhoto(getHole(target, 0));
  await phone.pressButton('Count a new shot');

  await editor.expectScore(getTrueScore([getHole(target, 0), ...target.truth.holes.slice(10)]), 10);
});

test('the holes of a re-fired attempt are not counted again', async ({ phone }) => {
  await phone.pressButton('Log interruption');
  await phone.frame.getByRole('radio', { name: 'Malfunction' }).click();
  await phone.frame.getByRole('switch', { name: /^Re-fire stage 1/ }).click();
  await phone.pressButton('Save interruption');
  const target = await photographAgain(20);

  await EditorPage.open(phone, target);
  await expect(phone.getButton('10 earlier holes')).toBeVisible();
  await saveScore(phone);

  expect(await readLastTarget(phone)).toMatchObject({
    score: getTrueScore(target.truth.holes.slice(10)),
    replacementReason: 'Re-fire: Malfunction',
  });
});

test('the holes of a photo that is merely retaken count', async ({ phone }) => {
  const target = await photographAgain(10);
  await retakeStage(phone, target);
  await expect
    .poll(async () => (await readDraft(phone)).pendingPhotos[0]?.editorState)
    .toBeDefined();
  await saveScore(phone);

  expect(await readLastTarget(phone)).toMatchObject({
    score: getTrueScore(target.truth.holes),
    replacementReason: 'Blurred',
  });
});

test('a retake after the next stage leaves that stage its holes', async ({ phone }) => {
  const target = await photographAgain(20);
  await openNextStage(phone, target);
  await saveScore(phone);
  await phone.pressButton('Session menu');
  await phone.frame.getByRole('radio', { name: 'Stage 1' }).click();

  const editor = await retakeStage(phone, await createSilhouette({ hitCount: 20, cameraSeed: 2 }));

  await expect(phone.getButton('10 holes from other stages')).toBeVisible();
  await editor.expectScore(getTrueScore(target.truth.holes.slice(0, 10)), 10);
});
