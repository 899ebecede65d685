import { writeFile } from 'node:fs/promises';

import { generateBlankPhoto } from '../../dev/targets/generateTarget';
import { expect, test } from '../support/fixtures';
import { addFloridaCourse, addLineGuards, goToStage, startLine } from '../support/lineFlow';
import {
  createSilhouette,
  editDetection,
  EditorPage,
  getHole,
  getRingCenter,
  lowerConfidence,
  readEvidenceFiles,
  readLastTarget,
  startScoringSession,
} from '../support/scoringEditor';
import { saveScore } from '../support/sessionFlow';
import { capturePhone } from './capture';

test.describe('one guard', () => {
  test.beforeEach(({ company, phone }) => startScoringSession(company, phone));

  test('scoring two stages on one paper', async ({ phone }) => {
    const editor = await EditorPage.open(phone, await createSilhouette({ seed: 4 }));
    await capturePhone(phone, 'scoring-detected');
    await saveScore(phone);

    await phone.pressButton('Next stage');
    const second = await createSilhouette({ seed: 4, hitCount: 19, cameraSeed: 1 });
    await EditorPage.open(phone, second);
    const hole = getHole(second, 12);
    await editor.tapPhoto(hole);
    await capturePhone(phone, 'scoring-selected-hit');

    const start = await editor.mapToPage(hole);
    await editor.startDrag(start, { x: start.x + 12, y: start.y + 4 });
    await phone.frame.screenshot({ path: 'build/screenshots/phone/scoring-magnifier.light.png' });
    await phone.page.mouse.up();
    await phone.pressButton('Undo');

    await editor.tapPhoto(getHole(second, 0));
    await capturePhone(phone, 'scoring-earlier-hole');
    await phone.pressButton(/holes from earlier stages$/);
    await capturePhone(phone, 'scoring-same-paper');
    await phone.pressButton('Done');

    await editor.tapPhoto(hole);
    await phone.pressButton(/show as a list$/);
    await capturePhone(phone, 'scoring-list');
    await phone.pressButton('Done');

    await phone.pressButton('Save score');
    await capturePhone(phone, 'scoring-misses');
    await phone.pressButton(/^Save with/);
    await expect(phone.getButton('Save score')).toBeHidden();
    const { annotatedHash } = await readLastTarget(phone);
    const files = await readEvidenceFiles(phone);
    await writeFile('build/screenshots/phone/scoring-annotated.jpg', files[annotatedHash] ?? '');

    await phone.pressButton(/^Stage 2/);
    await phone.pressButton('Retake photo');
    await capturePhone(phone, 'scoring-replacement-reason');
    await phone.pressButton('Cancel');

    await editor.tapPhoto(getRingCenter(second));
    await phone.pressButton('Back');
    await capturePhone(phone, 'scoring-discard-changes');
    await phone.launch();
    await phone.pressButton(/Marcus Bell/);
    await phone.pressButton('Session menu');
    await phone.pressButton(/^Review/);
    await phone.getButton('Stage 2 has unsaved changes').scrollIntoViewIfNeeded();
    await capturePhone(phone, 'scoring-unsaved-changes');
  });

  test('a worn target with too many holes', async ({ phone }) => {
    const target = await createSilhouette({ seed: 7, hitCount: 13, difficulty: 'field' });
    await lowerConfidence(phone, 5);
    await EditorPage.open(phone, target);
    await capturePhone(phone, 'scoring-over-limit');
    await phone.pressButton(/uncertain holes?$/);
    await capturePhone(phone, 'scoring-second-look');
    await phone.pressButton(/a second look/);
    await capturePhone(phone, 'scoring-close-up');
    await phone.pressButton('Adjust rings');
    await capturePhone(phone, 'scoring-adjust-rings');
    await phone.frame.getByRole('radio', { name: 'Ring 3' }).click();
    await capturePhone(phone, 'scoring-resize-ring');
    await phone.pressButton('Retake photo');
    await capturePhone(phone, 'scoring-retake');
  });

  test('capture and detection that fail', async ({ phone }) => {
    await phone.setDeviceSwitch('Camera permission', false);
    await phone.pressButton('Capture target');
    await capturePhone(phone, 'scoring-camera-denied');
    await phone.setDeviceSwitch('Camera permission', true);

    await phone.page.route('**/device/detect-rings*', () => {}, { times: 1 });
    await phone.pressButton('Try again');
    await phone.takePhoto(await generateBlankPhoto());
    await capturePhone(phone, 'scoring-detecting');
    await expect(phone.getText('No rings found')).toBeVisible();
    await capturePhone(phone, 'scoring-manual-placement');

    await editDetection(phone, (detection) => ({ ...detection, isRingOrderCertain: false }));
    await EditorPage.open(phone, await createSilhouette(), 'Retake photo');
    await expect(phone.getText('Check the rings')).toBeVisible();
    await capturePhone(phone, 'scoring-uncertain-rings');
  });
});

for (const [firearmType, lastStageOrder, hitCount] of [
  ['shotgun', 2, 34],
  ['handgun', 6, 23],
] as const) {
  test(`a shared ${firearmType} sheet in a firing line`, async ({ company, phone }) => {
    await addLineGuards(company);
    await addFloridaCourse(company, firearmType);
    await phone.signIn(company.instructor);
    await startLine(phone);
    await goToStage(phone, lastStageOrder);
    await phone.pressButton(/^Lane 2 · /);
    const target = await createSilhouette({ seed: 3, hitCount, spread: 0.3 });
    await phone.pressButton(/right target/i);
    await phone.takePhoto(target.jpeg);
    await new EditorPage(phone, target.truth).getPhotoBox();
    await capturePhone(phone, `scoring-${firearmType}-lane`);
  });
}
