import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  createSilhouette,
  editDetection,
  EditorPage,
  getHole,
  getRingCenter,
  getTrueScore,
  lowerConfidence,
  readLastTarget,
  startScoringSession,
} from '../support/scoringEditor';
import { saveScore } from '../support/sessionFlow';

const LIMIT_MESSAGE = 'This target allows only 10 hits. Remove one to add another.';

test.beforeEach(({ company, phone }) => startScoringSession(company, phone));

test('acceptance check 3: ten hits are marked and an eleventh is refused', async ({ phone }) => {
  await editDetection(phone, (detection) => ({ ...detection, hits: [] }));
  const target = await createSilhouette();
  const editor = await EditorPage.open(phone, target);
  const { x, y } = getRingCenter(target);
  const shots = Array.from({ length: 11 }, (_, index) => ({
    x: x + (index % 2 ? 120 : -120),
    y: y + (index - 5) * 60,
  }));

  for (const shot of shots.slice(0, 10)) await editor.tapPhoto(shot);
  await expect(phone.getText('10 of 10 hits')).toBeVisible();
  for (const shot of shots.slice(10)) await editor.tapPhoto(shot);

  await expect(phone.getText(LIMIT_MESSAGE)).toBeVisible();
  await saveScore(phone);
  expect((await readLastTarget(phone)).hits).toHaveLength(10);
});

test('a value button overrides the selected hit', async ({ phone }) => {
  const target = await createSilhouette();
  const editor = await EditorPage.open(phone, target);

  await editor.tapPhoto(getHole(target, 0));
  await editor.chooseValue(0);

  await editor.expectScore(getTrueScore(target.truth.holes.slice(1)), 10);
});

test('delete removes the selected hit, and undo restores it', async ({ phone }) => {
  const target = await createSilhouette();
  const editor = await EditorPage.open(phone, target);

  await editor.tapPhoto(getHole(target, 0));
  await phone.pressButton('Delete this hit');
  await editor.expectScore(getTrueScore(target.truth.holes.slice(1)), 9);

  await phone.pressButton('Undo');
  await editor.expectScore(getTrueScore(target.truth.holes), 10);
});

test('one ragged hole is counted as two hits', async ({ phone }) => {
  const target = await createSilhouette({ hitCount: 9 });
  const editor = await EditorPage.open(phone, target);

  await editor.tapPhoto(getHole(target, 0));
  await phone.pressButton('Add shot through this hole');

  await editor.expectScore(getTrueScore([...target.truth.holes, getHole(target, 0)]), 10);
});

test('a second shot through a hole is refused at the limit', async ({ phone }) => {
  const target = await createSilhouette();
  const editor = await EditorPage.open(phone, target);

  await editor.tapPhoto(getHole(target, 0));
  await phone.pressButton('Add shot through this hole');

  await expect(phone.getText(LIMIT_MESSAGE)).toBeVisible();
});

test('saving with fewer hits than rounds says how many count as misses', async ({ phone }) => {
  await EditorPage.open(phone, await createSilhouette({ hitCount: 7 }));
  await phone.pressButton('Save score');
  await expect(phone.getText('3 shots count as misses')).toBeVisible();
});

test('with more holes than the limit, the instructor chooses which to leave out', async ({
  phone,
}) => {
  const target = await createSilhouette({ hitCount: 12 });
  const editor = await EditorPage.open(phone, target);
  await expect(phone.getText('12 holes found, 10 allowed')).toBeVisible();
  await expect(phone.getButton('Too many hits to save')).toBeDisabled();

  for (const index of [0, 1]) {
    await editor.tapPhoto(getHole(target, index));
    await phone.pressButton('Leave out this hit');
  }
  await saveScore(phone);

  const { score, excludedHoles } = await readLastTarget(phone);
  expect([score, excludedHoles.length]).toEqual([getTrueScore(target.truth.holes.slice(2)), 2]);
});

test('a proposal that is far over the limit can be cleared', async ({ phone }) => {
  const editor = await EditorPage.open(phone, await createSilhouette({ hitCount: 30 }));
  await phone.pressButton('Clear all and mark by hand');
  await editor.expectScore(0, 0);
});

test('uncertain holes over the limit are left out in one tap', async ({ phone }) => {
  await lowerConfidence(phone, 2);
  await EditorPage.open(phone, await createSilhouette({ hitCount: 12 }));
  await phone.pressButton('Leave out 2 uncertain holes');
  await expect(phone.getText('10 of 10 hits')).toBeVisible();
});

test('an uncertain hit is marked for a second look until its value is accepted', async ({
  phone,
}) => {
  await lowerConfidence(phone, 1);
  const editor = await EditorPage.open(phone, await createSilhouette());
  await expect(editor.badges.filter({ hasText: '?' })).toHaveCount(1);

  await phone.pressButton(/^1 hit needs a second look/);
  await expect(phone.getText('May not be a hole')).toBeVisible();
  await phone.frame.getByRole('radio', { checked: true }).click();

  await expect(editor.badges.filter({ hasText: '?' })).toHaveCount(0);
});

test('a hit at a line is marked for a second look', async ({ phone }) => {
  const target = await createSilhouette({ hitCount: 1 });
  const editor = await EditorPage.open(phone, target);
  const { x, y } = getRingCenter(target);

  await editor.tapPhoto({
    x: x + (target.truth.rings.radii[2] ?? 0) + getHole(target, 0).radius,
    y,
  });

  await expect(phone.getText('Near a line')).toBeVisible();
});

test('hits are changed, deleted and added in the list view', async ({ phone }) => {
  await EditorPage.open(phone, await createSilhouette({ hitCount: 2 }));
  await phone.pressButton(/show as a list$/);
  const list = phone.frame.getByRole('dialog', { name: 'Hits' });

  await list.getByRole('button', { name: /^Hit 2 .*o’clock/ }).click();
  await list.getByRole('button', { name: 'Delete this hit' }).click();
  await list.getByRole('button', { name: /^Hit 1 / }).click();
  await list.getByRole('radio', { name: '5', exact: true }).click();
  await list.getByRole('button', { name: 'Add a hit at the center' }).click();

  await expect(list.getByText('2 hits, 15 points')).toBeVisible();
});

test('the editor has no serious accessibility violation', async ({ phone }) => {
  const target = await createSilhouette();
  await (await EditorPage.open(phone, target)).tapPhoto(getHole(target, 0));
  await expectNoSeriousViolations(phone.page);
});
