import type { SessionContent } from '../record';

import { buildDraft, buildSignature, buildTargetImage } from '../../../dev/builders';
import { listDraftFileHashes } from '../draft';
import {
  exchangePhotos,
  formLine,
  leaveLine,
  listDueSheets,
  listLineDrafts,
  listMovableSheets,
} from '../firingLine';
import { setPendingPhoto } from '../pendingPhoto';

const LINE_ID = '00000000-0000-4000-8000-0000000000e0';
const SHEET = { stageOrder: 1, sheetIndex: 0 };

function buildLane(laneNumber: number, content: Partial<SessionContent> = {}) {
  return buildDraft(
    { laneNumber, signatures: [], targetImages: [], ...content },
    { lineId: LINE_ID },
  );
}

test('a line lists its drafts in lane order', () => {
  const drafts = listLineDrafts([buildLane(10), buildDraft(), buildLane(2)], LINE_ID);

  expect(drafts.map(({ content }) => content.laneNumber)).toEqual([2, 10]);
});

test('every draft of a line knows all of its lanes', () => {
  const drafts = formLine([buildLane(7), buildLane(4)], LINE_ID);

  const laneNumbers = drafts.map((draft) => draft.lineLanes.map((lane) => lane.laneNumber));

  expect(laneNumbers).toEqual([
    [4, 7],
    [4, 7],
  ]);
});

test('leaving the line changes nothing that is sealed', () => {
  const draft = buildLane(1);

  expect(leaveLine(draft)).toMatchObject({ lineId: null, content: draft.content });
});

test('a terminated lane has no due sheet', () => {
  const draft = buildLane(1, { termination: { type: 'withdrawn', reason: 'Injured hand.' } });

  expect(listDueSheets([draft], 3)).toEqual([]);
});

test('the sheets of later stages are not due', () => {
  const dueSheets = listDueSheets([buildLane(1)], 2);

  expect(dueSheets.map(({ sheet }) => sheet.stageOrder)).toEqual([1, 2]);
});

test('an unscored photo moves to a lane without one', () => {
  const photo = buildTargetImage();

  const lanes = exchangePhotos([setPendingPhoto(buildLane(1), SHEET, photo), buildLane(2)], SHEET);

  expect(lanes.map((lane) => listDraftFileHashes(lane))).toEqual([[], [photo.rawHash]]);
});

test('a scored photo arrives unscored, with its capture time', () => {
  const target = buildTargetImage();

  const lanes = exchangePhotos([buildLane(1, { targetImages: [target] }), buildLane(2)], SHEET);

  expect(lanes).toMatchObject([
    { content: { targetImages: [] }, pendingPhotos: [] },
    {
      content: { targetImages: [] },
      pendingPhotos: [{ rawHash: target.rawHash, capturedAt: target.capturedAt }],
    },
  ]);
});

test('two lanes that both have a photo swap them', () => {
  const [first, second] = [buildTargetImage(), buildTargetImage()];

  const lanes = exchangePhotos(
    [buildLane(1, { targetImages: [first] }), setPendingPhoto(buildLane(2), SHEET, second)],
    SHEET,
  );

  expect(lanes.map((lane) => listDraftFileHashes(lane))).toEqual([
    [second.rawHash],
    [first.rawHash],
  ]);
});

test('a moved photo that replaces an earlier one says where it came from', () => {
  const source = setPendingPhoto(buildLane(1), SHEET, buildTargetImage());
  const destination = buildLane(2, { targetImages: [buildTargetImage(), buildTargetImage()] });

  const [, updated] = exchangePhotos([source, destination], SHEET);

  expect(updated?.pendingPhotos).toMatchObject([{ replacementReason: 'Photo moved from lane 1' }]);
});

test('a signed lane has no movable photo', () => {
  const draft = buildLane(1, {
    targetImages: [buildTargetImage()],
    signatures: [buildSignature('guard')],
  });

  expect(listMovableSheets(draft)).toEqual([]);
});

test('a signed lane cannot take a photo', () => {
  const source = setPendingPhoto(buildLane(1), SHEET, buildTargetImage());
  const destination = buildLane(2, { signatures: [buildSignature('guard')] });

  expect(() => exchangePhotos([source, destination], SHEET)).toThrow('without signatures');
});
