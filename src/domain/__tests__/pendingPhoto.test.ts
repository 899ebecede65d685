import { buildDraft, buildInterruption, buildTargetImage } from '../../../dev/builders';
import { listDraftFileHashes } from '../draft';
import {
  findPendingPhoto,
  saveTargetImage,
  setEditorState,
  setPendingPhoto,
} from '../pendingPhoto';
import { buildEditorState } from './scoringBuilders';

const SHEET = { stageOrder: 1, sheetIndex: 0 };
const first = buildTargetImage();
const second = buildTargetImage();

test('a retake before saving leaves nothing of the first photo', () => {
  const draft = setPendingPhoto(buildDraft({ targetImages: [], signatures: [] }), SHEET, first);
  expect(listDraftFileHashes(setPendingPhoto(draft, SHEET, second))).toEqual([second.rawHash]);
});

test('a retake keeps the replacement reason', () => {
  const draft = setPendingPhoto(
    setPendingPhoto(buildDraft(), SHEET, first, 'Glare'),
    SHEET,
    second,
  );
  expect(findPendingPhoto(draft, SHEET)?.replacementReason).toBe('Glare');
});

test('a re-fire fills in the replacement reason', () => {
  const interruptions = [buildInterruption({ refire: true, supersededTargetIds: [first.id] })];
  const draft = setPendingPhoto(
    buildDraft({ targetImages: [first], interruptions }),
    SHEET,
    second,
  );
  expect(findPendingPhoto(draft, SHEET)?.replacementReason).toBe('Re-fire: Malfunction');
});

test('late editor state of a retaken photo is not applied to the new one', () => {
  const draft = setPendingPhoto(buildDraft(), SHEET, second);
  expect(setEditorState(draft, first, buildEditorState())).toEqual(draft);
});

test('saving a replacement keeps the old target and clears the pending photo', () => {
  const draft = setPendingPhoto(buildDraft({ targetImages: [first] }), SHEET, second, 'Glare');
  expect(saveTargetImage(draft, second)).toMatchObject({
    content: { targetImages: [first, second] },
    pendingPhotos: [],
  });
});

test('saving an edit replaces the target in its position', () => {
  const edited = { ...first, score: 1 };
  const draft = saveTargetImage(buildDraft({ targetImages: [first, second] }), edited);
  expect(draft.content.targetImages).toEqual([edited, second]);
});
