import { computeSha256 } from '../../dev/builders';
import { generateBlankPhoto } from '../../dev/targets/generateTarget';
import { expect, test } from '../support/fixtures';
import {
  createSilhouette,
  EditorPage,
  getRingCenter,
  getTrueScore,
  readEvidenceFiles,
  readLastTarget,
  startScoringSession,
} from '../support/scoringEditor';
import { saveScore } from '../support/sessionFlow';

const DETECTOR_ROUTE = '**/device/detect-rings*';

test.beforeEach(({ company, phone }) => startScoringSession(company, phone));

test('a clean photo goes from shutter to saved score in one tap', async ({ phone }) => {
  const target = await createSilhouette();
  await phone.pressButton('Capture target');
  await phone.takePhoto(target.jpeg);

  await phone.pressButton('Save score');

  await expect(phone.getText('Stage 1 of 3')).toBeVisible();
  expect(await readLastTarget(phone)).toMatchObject({
    score: getTrueScore(target.truth.holes),
    manual: false,
    rawHash: computeSha256(target.jpeg),
  });
});

test('acceptance check 5: a blank photo opens manual ring placement', async ({ phone }) => {
  const blank = { jpeg: await generateBlankPhoto(), truth: { width: 1500, height: 2000 } };
  const editor = await EditorPage.open(phone, blank);
  await expect(phone.getText('Place the rings by hand')).toBeVisible();

  await phone.pressButton('Use these rings');
  await editor.tapPhoto({ x: 750, y: 1000 });
  await saveScore(phone);

  expect(await readLastTarget(phone)).toMatchObject({ manual: true, score: 10 });
});

test('acceptance check 11: a denied camera is explained, with a settings link', async ({
  phone,
}) => {
  await phone.setDeviceSwitch('Camera permission', false);
  await phone.pressButton('Capture target');

  await expect(phone.getText('Camera access is off')).toBeVisible();
  await phone.pressButton('Open settings');
  await expect(phone.page.getByText('Opened the system settings')).toBeVisible();
});

test('the camera opens once the permission is granted', async ({ phone }) => {
  await phone.setDeviceSwitch('Camera permission', false);
  await phone.pressButton('Capture target');
  await expect(phone.getText('Camera access is off')).toBeVisible();
  await phone.setDeviceSwitch('Camera permission', true);

  await EditorPage.open(phone, await createSilhouette(), 'Try again');

  await expect(phone.getText('Rings found')).toBeVisible();
});

test('closing the camera goes back to the stage', async ({ phone }) => {
  await phone.pressButton('Capture target');
  await phone.pressButton('Close camera');
  await expect(phone.getText('Stage 1 of 3')).toBeVisible();
});

test('a photo over 25 MB is refused with its cause', async ({ phone }) => {
  await phone.pressButton('Capture target');
  await phone.takePhoto(Buffer.concat([await generateBlankPhoto(), Buffer.alloc(26 * 1024 ** 2)]));
  await expect(phone.getText(/larger than 25 MB/)).toBeVisible();
});

test('a detector that fails leads to manual placement', async ({ phone }) => {
  await phone.page.route(DETECTOR_ROUTE, (route) => route.fulfill({ status: 500 }));
  await EditorPage.open(phone, await createSilhouette());
  await expect(phone.getText('Place the rings by hand')).toBeVisible();
});

test('a detector that never answers leads to manual placement', async ({ phone }) => {
  await phone.page.route(DETECTOR_ROUTE, () => {});
  await EditorPage.open(phone, await createSilhouette());
  await expect(phone.getText('Place the rings by hand')).toBeVisible();
});

test('an app that is killed during detection resumes with the photo', async ({ phone }) => {
  const target = await createSilhouette();
  await phone.page.route(DETECTOR_ROUTE, () => {}, { times: 1 });
  await phone.pressButton('Capture target');
  await phone.takePhoto(target.jpeg);
  await expect(phone.getText('Finding rings and hits')).toBeVisible();

  await phone.launch();
  await phone.pressButton(/Marcus Bell/);
  await phone.pressButton('Score target');

  await new EditorPage(phone, target.truth).expectScore(getTrueScore(target.truth.holes), 10);
});

test('an app that is killed while scoring resumes with the edits', async ({ phone }) => {
  const target = await createSilhouette({ hitCount: 9 });
  const editor = await EditorPage.open(phone, target);
  await editor.tapPhoto(getRingCenter(target));
  await editor.chooseValue(7);
  const expectedScore = getTrueScore(target.truth.holes) + 7;
  await editor.expectScore(expectedScore, 10);

  await phone.launch();
  await phone.pressButton(/Marcus Bell/);
  await phone.pressButton('Score target');

  await editor.expectScore(expectedScore, 10);
});

test('a retake before saving leaves nothing behind', async ({ phone }) => {
  await EditorPage.open(phone, await createSilhouette({ hitCount: 3 }));
  await EditorPage.open(phone, await createSilhouette(), 'Retake photo');
  await expect(phone.getText('10 of 10 hits')).toBeVisible();
  await saveScore(phone);

  const { rawHash, annotatedHash } = await readLastTarget(phone);
  expect(Object.keys(await readEvidenceFiles(phone)).sort()).toEqual(
    [rawHash, annotatedHash].sort(),
  );
});
