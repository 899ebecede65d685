import { buildDraft, buildInterruption, buildTargetImage } from '../../../dev/builders';
import { clearOutdatedSignatures } from '../draft';
import { addInterruption } from '../interruptions';
import { saveTargetImage } from '../pendingPhoto';
import { removeScoreEdit, setScoreEdit } from '../scoreEdits';
import { formatSealBlocker } from '../sealBlockers';
import { getNextStep, listDraftBlockers } from '../sessionProgress';
import { buildEditorState } from './scoringBuilders';

const target = buildTargetImage({ stageOrder: 2 });
const targetImages = [
  buildTargetImage({ stageOrder: 1 }),
  target,
  buildTargetImage({ stageOrder: 3 }),
];
const signedDraft = buildDraft({ targetImages });
const editedDraft = setScoreEdit(signedDraft, target.id, buildEditorState());

test('an unsaved edit changes neither the score nor the signatures', () => {
  expect(clearOutdatedSignatures(signedDraft, editedDraft).content).toEqual(signedDraft.content);
});

test('a later edit replaces the earlier one', () => {
  const editorState = buildEditorState({ holes: [] });
  expect(setScoreEdit(editedDraft, target.id, editorState).scoreEdits).toEqual([
    { targetId: target.id, editorState },
  ]);
});

test('an unsaved edit blocks the seal', () => {
  expect(listDraftBlockers(editedDraft).map((blocker) => formatSealBlocker(blocker))).toEqual([
    'Stage 2 has unsaved changes',
  ]);
});

test('an unsaved edit comes before signing', () => {
  const draft = buildDraft({ targetImages, signatures: [] });
  expect(getNextStep(setScoreEdit(draft, target.id, buildEditorState()))).toBe('score');
});

test('saving the target clears its edit', () => {
  expect(saveTargetImage(editedDraft, target).scoreEdits).toEqual([]);
});

test('discarding the edit restores the draft', () => {
  expect(removeScoreEdit(editedDraft, target.id)).toEqual(signedDraft);
});

test('the edit of a re-fired target blocks nothing', () => {
  const draft = addInterruption(editedDraft, buildInterruption({ stageOrder: 2, refire: true }));
  expect(listDraftBlockers(draft).map(({ code }) => code)).toEqual(['refire_pending']);
});
