import type { Draft } from '../draft';

import {
  buildCourseSnapshot,
  buildDraft,
  buildInterruption,
  buildStage,
  buildTargetImage,
} from '../../../dev/builders';
import {
  addInterruption,
  findStageRefire,
  isInterruptionRemovable,
  listCurrentAlibis,
  removeInterruption,
} from '../interruptions';
import { saveTargetImage, setPendingPhoto } from '../pendingPhoto';
import { computeRunningOutcome, getSheetStatus } from '../sessionProgress';

const STAGE_2_SHEET = { stageOrder: 2, sheetIndex: 0 };
const REFIRE = buildInterruption({ stageOrder: 2, refire: true });

function buildAlibi(stringNumber: number, roundCount: number) {
  return buildInterruption({ refire: true, alibi: { stringNumber, roundCount } });
}

test('a re-fire supersedes the photo of the stage’s own sheet', () => {
  const draft = addInterruption(buildDraft(), REFIRE);

  expect(getSheetStatus(draft, STAGE_2_SHEET)).toBe('needs_refire_photo');
});

test('a superseded photo leaves the running total', () => {
  const { content } = addInterruption(buildDraft(), REFIRE);

  expect(computeRunningOutcome(content).totalScore).toBe(180);
});

test('a re-fire keeps the superseded photo as evidence', () => {
  const draft = buildDraft();

  expect(addInterruption(draft, REFIRE).content.targetImages).toEqual(draft.content.targetImages);
});

test('an interruption without a re-fire leaves the score', () => {
  const draft = addInterruption(buildDraft(), buildInterruption({ stageOrder: 2 }));

  expect(getSheetStatus(draft, STAGE_2_SHEET)).toBe('scored');
});

test('a re-fire drops the unscored photo of the earlier attempt', () => {
  const draft = setPendingPhoto(
    buildDraft({ targetImages: [] }),
    STAGE_2_SHEET,
    buildTargetImage(),
  );

  expect(addInterruption(draft, REFIRE).pendingPhotos).toEqual([]);
});

test('a re-fire of a stage whose sheet is shared discards no holes', () => {
  const course = buildCourseSnapshot({
    stages: [buildStage({ order: 1, targetSheets: [] }), buildStage({ order: 2 })],
  });

  const draft = addInterruption(buildDraft({ course }), REFIRE);

  expect(getSheetStatus(draft, STAGE_2_SHEET)).toBe('scored');
});

test('removing a re-fire makes the earlier photo count again', () => {
  const draft = removeInterruption(addInterruption(buildDraft(), REFIRE), REFIRE.id);

  expect(getSheetStatus(draft, STAGE_2_SHEET)).toBe('scored');
});

test.each([
  ['before its new photo', (draft) => draft, true],
  [
    'once its photo is taken',
    (draft) => setPendingPhoto(draft, STAGE_2_SHEET, buildTargetImage()),
    false,
  ],
  [
    'once its photo is scored',
    (draft) => saveTargetImage(draft, buildTargetImage(STAGE_2_SHEET)),
    false,
  ],
] satisfies [string, (draft: Draft) => Draft, boolean][])(
  'whether a re-fire is removable %s',
  (_case, update, expected) => {
    const draft = update(addInterruption(buildDraft(), REFIRE));

    const removable = draft.content.interruptions.map((entry) =>
      isInterruptionRemovable(draft, entry),
    );

    expect(removable).toEqual([expected]);
  },
);

test('an alibi is not a re-fire of the whole stage', () => {
  expect(findStageRefire({ interruptions: [buildAlibi(1, 2)] }, 1)).toBeUndefined();
});

test('only the latest alibi of the current string is current', () => {
  const interruptions = [buildAlibi(2, 3), buildAlibi(2, 1), buildAlibi(1, 2)];

  const alibis = listCurrentAlibis([buildDraft({ interruptions }, { currentStringNumber: 2 })]);

  expect(alibis).toMatchObject([{ roundCount: 1 }]);
});
