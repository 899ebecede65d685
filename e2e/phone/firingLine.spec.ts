import { computeSha256 } from '../../dev/builders';
import { expect, test } from '../support/fixtures';
import {
  addFloridaCourse,
  addLineGuards,
  chooseOption,
  endSession,
  goToStage,
  LINE_GUARD_NAMES,
  openLane,
  photographLane,
  sealEndedLane,
  selectLine,
  startLine,
} from '../support/lineFlow';
import { readDrafts } from '../support/phoneStorage';
import { createScoredPhotos } from '../support/scoredPhotos';
import { waitForServerRecords } from '../support/serverRecords';
import { createTargetPhoto, saveScore, sealRecord, signBoth } from '../support/sessionFlow';

test('a firing line that is sealed offline gives each guard a record that verifies', async ({
  adminPage,
  company,
  phone,
}) => {
  test.slow();
  await addLineGuards(company);
  const course = await addFloridaCourse(company, 'handgun');
  const photos = [
    ...(await createScoredPhotos(course, [85, 83], 1)),
    ...(await createScoredPhotos(course, [85, 82], 3)),
  ];
  await phone.page.bringToFront();
  await phone.signIn(company.instructor);
  await phone.setDeviceSwitch('Network', false);

  await startLine(phone);
  await phone.pressButton('Next stage');
  await openLane(phone, 3);
  await endSession(phone, 'Disqualified', 'Muzzle swept the line.');
  for (const order of [3, 4, 5, 6]) {
    await phone.pressButton('Next stage');
    await expect(phone.getText(`Stage ${order} of 6`)).toBeVisible();
  }
  await phone.pressButton('Photograph all lanes');
  for (const [index, photo] of photos.entries())
    await photographLane(phone, index < 2 ? 1 : 2, photo);
  await phone.pressButton('Done');
  await phone.pressButton('Line summary');
  for (const laneNumber of [1, 1, 2, 2]) {
    await phone.pressButton(`Score lane ${laneNumber}`);
    await saveScore(phone);
  }
  for (const laneNumber of [1, 2]) {
    await phone.pressButton(`Sign lane ${laneNumber}`);
    await signBoth(phone);
    await sealRecord(phone);
  }
  await sealEndedLane(phone, 3);
  await expect(phone.getText('Every lane is sealed')).toBeVisible();
  await waitForServerRecords(company, 0);
  await phone.setDeviceSwitch('Network', true);

  const records = (await waitForServerRecords(company, 3)).map(({ record }) => record);
  records.sort((first, second) => Number(first.laneNumber) - Number(second.laneNumber));
  expect(records).toMatchObject([
    { guard: { fullName: 'Marcus Bell' }, totalScore: 168, result: 'pass' },
    { guard: { fullName: 'Priya Nair' }, totalScore: 167, result: 'fail' },
    { guard: { fullName: 'Tom Okafor' }, termination: { type: 'disqualified' }, result: 'fail' },
  ]);
  await adminPage.bringToFront();
  for (const name of LINE_GUARD_NAMES) {
    await adminPage.goto('/console/records');
    await adminPage.getByRole('row').filter({ hasText: name }).getByRole('link').first().click();
    await adminPage.getByRole('button', { name: 'Verify' }).click();
    await expect(adminPage.getByText('Intact', { exact: true })).toBeVisible();
  }
});

test('a line holds at most 20 guards', async ({ company, phone }) => {
  const names = Array.from({ length: 21 }, (_name, index) => `Guard ${index + 10}`);
  for (const fullName of names) await company.addGuard({ fullName });
  await phone.signIn(company.instructor);

  await selectLine(phone, names);

  await expect(phone.getText('A firing line holds up to 20 guards.')).toBeVisible();
  await expect(phone.getButton('Set up a line of 20')).toBeVisible();
});

test.describe('a line of three on the Florida handgun course', () => {
  test.beforeEach(async ({ company, phone }) => {
    await addLineGuards(company);
    await addFloridaCourse(company, 'handgun');
    await phone.signIn(company.instructor);
    await startLine(phone);
  });

  test('resumes at its string after the app is killed', async ({ phone }) => {
    await phone.pressButton('Next stage');
    await phone.pressButton('Next string');
    await expect(phone.getText('String 2 of 4')).toBeVisible();

    await phone.launch();
    await phone.pressButton(/^Firing line · 3 guards/);

    await expect(phone.getText('String 2 of 4')).toBeVisible();
    await expect(phone.getButton(/^Lane \d · /)).toHaveCount(3);
  });

  test('still lists a sealed guard after the app is killed', async ({ phone }) => {
    await openLane(phone, 1);
    await endSession(phone, 'Disqualified', 'Unsafe draw.');
    await phone.pressButton('Session menu');
    await phone.pressButton(/^Line summary/);
    await sealEndedLane(phone, 1);

    await phone.launch();
    await phone.pressButton(/^Firing line · 2 guards/);
    await phone.pressButton('Session menu');
    await phone.pressButton(/^Line summary/);

    await expect(phone.getButton(/^Lane 1 Marcus Bell Sealed/)).toBeVisible();
  });

  for (const { choice, expectedCounts } of [
    { choice: 'Lane 2', expectedCounts: [0, 1, 0] },
    { choice: 'All lanes', expectedCounts: [1, 1, 1] },
  ]) {
    test(`logs an interruption for ${choice}`, async ({ phone }) => {
      await phone.pressButton('Log interruption');
      await chooseOption(phone, choice);
      await phone.pressButton('Save interruption');
      await expect(phone.getText('Stage 1 of 6')).toBeVisible();

      const drafts = await readDrafts(phone);
      expect(drafts.map(({ content }) => content.interruptions.length)).toEqual(expectedCounts);
    });
  }

  test('goes on when its first guard leaves to finish alone', async ({ phone }) => {
    await openLane(phone, 1);
    await phone.pressButton('Finish alone');
    await phone.pressButton('Leave the line');
    await phone.pressButton('Next stage');
    await expect(phone.getText('Stage 2 of 6')).toBeVisible();

    await phone.pressButton('Back');

    await expect(phone.getButton(/^Firing line · 2 guards .*stage 2 of 6/)).toBeVisible();
    await expect(phone.getButton(/^Marcus Bell .*stage 1 of 6/)).toBeVisible();
  });

  test('moves a photo that was taken for the wrong lane', async ({ phone }) => {
    const photo = await createTargetPhoto(1);
    await goToStage(phone, 6);
    await phone.pressButton('Photograph all lanes');
    await photographLane(phone, 1, photo);
    await expect(phone.getText('Stage 6 · 1 of 6 photos stored')).toBeVisible();
    await phone.pressButton('Back');

    await openLane(phone, 1);
    await phone.pressButton('Move a photo to another lane');
    await phone.pressButton(/^Lane 2 Priya Nair/);
    await phone.pressButton('Move photo');
    await expect(phone.getText('Photo moved to lane 2')).toBeVisible();

    expect(await readDrafts(phone)).toMatchObject([
      { pendingPhotos: [] },
      { pendingPhotos: [{ rawHash: computeSha256(photo) }] },
      { pendingPhotos: [] },
    ]);
  });
});
