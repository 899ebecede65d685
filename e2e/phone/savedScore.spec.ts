import type { TargetImage } from '@/domain/target';
import type { Phone } from '../support/phone';

import { SILHOUETTE_COURSE } from '../../dev/seed/demoCourses';
import { expect, test } from '../support/fixtures';
import { createSilhouette, EditorPage, readDraft, readLastTarget } from '../support/scoringEditor';
import { saveScore, signBoth, startSession } from '../support/sessionFlow';

const UNSAVED_NOTICE = 'Stage 1 has unsaved changes';

let saved: TargetImage;
let editor: EditorPage;

/** Re-opens the saved score, and adds a hit of 10 points without saving. */
async function addUnsavedHit(phone: Phone): Promise<void> {
  await phone.pressButton(/^Stage 1/);
  await editor.tapPhoto({ x: saved.rings.cx, y: saved.rings.cy });
  await editor.expectScore(saved.score + 10, 10);
}

async function killAndReview(phone: Phone): Promise<void> {
  await phone.launch();
  await phone.pressButton(/Marcus Bell/);
  await expect(phone.getText('Review and seal')).toBeVisible();
}

test.beforeEach(async ({ company, phone }) => {
  const stages = SILHOUETTE_COURSE.stages.slice(0, 1);
  await Promise.all([company.addGuard(), company.addCourse({ stages })]);
  await phone.signIn(company.instructor);
  await startSession(phone);
  editor = await EditorPage.open(phone, await createSilhouette({ hitCount: 9 }));
  await saveScore(phone);
  saved = await readLastTarget(phone);
});

test('a saved score is edited under the same id, with a new annotated image', async ({ phone }) => {
  await addUnsavedHit(phone);
  await saveScore(phone);

  const { targetImages } = (await readDraft(phone)).content;
  expect(targetImages).toMatchObject([
    { id: saved.id, rawHash: saved.rawHash, score: saved.score + 10 },
  ]);
  expect(targetImages[0]?.annotatedHash).not.toBe(saved.annotatedHash);
});

test('leaving asks, then discards the unsaved edits', async ({ phone }) => {
  await addUnsavedHit(phone);

  await phone.pressButton('Back');
  await phone.pressButton('Discard changes');

  await expect(phone.getText('Stage 1 of 1')).toBeVisible();
  expect(await readDraft(phone)).toMatchObject({
    content: { targetImages: [saved] },
    scoreEdits: [],
  });
});

test('an edit that is undone leaves nothing to save', async ({ phone }) => {
  await addUnsavedHit(phone);
  await phone.pressButton('Undo');
  await expect.poll(async () => (await readDraft(phone)).scoreEdits).toEqual([]);
});

test.describe('an app that is killed during an edit of a signed score', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.pressButton('Collect signatures');
    await signBoth(phone);
    await addUnsavedHit(phone);
    await expect.poll(async () => (await readDraft(phone)).scoreEdits).toHaveLength(1);
    await killAndReview(phone);
  });

  test('keeps the saved score and both signatures', async ({ phone }) => {
    const { targetImages, signatures } = (await readDraft(phone)).content;
    expect([targetImages, signatures.length]).toEqual([[saved], 2]);
  });

  test('resumes with the edit, which can be saved', async ({ phone }) => {
    await phone.pressButton(UNSAVED_NOTICE);
    await phone.pressButton('Save score');
    await phone.pressButton('Clear signatures and continue');

    await expect(phone.getText('Guard signature missing')).toBeVisible();
    expect((await readLastTarget(phone)).score).toBe(saved.score + 10);
  });

  test('seals only after the edit is discarded', async ({ phone }) => {
    await expect(phone.getButton('Seal record')).toBeDisabled();

    await phone.pressButton(UNSAVED_NOTICE);
    await editor.expectScore(saved.score + 10, 10);
    await phone.pressButton('Back');
    await phone.pressButton('Discard changes');

    await expect(phone.getButton('Seal record')).toBeEnabled();
  });
});

test.describe('a saved photo', () => {
  test.beforeEach(({ phone }) => phone.pressButton(/^Stage 1/));

  test('is replaced only with a reason, and stays in the record', async ({ phone }) => {
    await phone.pressButton('Retake photo');
    await phone.pressButton('Take new photo');
    await expect(phone.getText('Say why this photo is being replaced.')).toBeVisible();

    await phone.getField('Reason').fill('Glare hid a hole');
    await EditorPage.open(phone, await createSilhouette({ cameraSeed: 1 }), 'Take new photo');
    await expect(phone.getText('10 of 10 hits')).toBeVisible();
    await saveScore(phone);

    const { targetImages } = (await readDraft(phone)).content;
    expect(targetImages.map((target) => target.replacementReason)).toEqual([
      null,
      'Glare hid a hole',
    ]);
  });

  test('comes back when its unsaved replacement is dropped', async ({ phone }) => {
    await phone.pressButton('Retake photo');
    await phone.getField('Reason').fill('Glare');
    await EditorPage.open(phone, await createSilhouette(), 'Take new photo');
    await expect(phone.getText('10 of 10 hits')).toBeVisible();

    await phone.pressButton('Retake photo');
    await phone.pressButton(/^Go back to the saved photo/);

    await expect(phone.getText('9 of 10 hits')).toBeVisible();
  });
});
