import { buildDraft, buildTargetImage } from '../../../dev/builders';
import { setPendingPhoto } from '../pendingPhoto';
import { formatSealBlocker } from '../sealBlockers';
import { getNextStep, listDraftBlockers, moveToStage } from '../sessionProgress';
import { EMPTY_FIREARM } from '../sessionSetup';

const SHEET = { stageOrder: 2, sheetIndex: 0 };

test.each([
  ['photo', buildDraft({ targetImages: [] })],
  ['score', setPendingPhoto(buildDraft(), SHEET, buildTargetImage())],
  ['details', buildDraft({ firearm: EMPTY_FIREARM, signatures: [] })],
  ['signatures', buildDraft({ signatures: [] })],
  ['seal', buildDraft()],
])('the next step can be %s', (expected, draft) => {
  expect(getNextStep(draft)).toBe(expected);
});

test('a terminated session needs no photo before it is signed', () => {
  const termination = { type: 'disqualified', reason: 'Unsafe draw.' } as const;

  expect(getNextStep(buildDraft({ termination, targetImages: [], signatures: [] }))).toBe(
    'signatures',
  );
});

test('an unscored replacement photo blocks the seal', () => {
  const draft = setPendingPhoto(buildDraft(), SHEET, buildTargetImage(), 'Blurred');

  expect(listDraftBlockers(draft).map((blocker) => formatSealBlocker(blocker))).toEqual([
    'Stage 2 not scored',
  ]);
});

test('another stage starts at its first string', () => {
  expect(moveToStage(buildDraft({}, { currentStringNumber: 3 }), 2).currentStringNumber).toBe(1);
});
