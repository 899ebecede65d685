import type { Draft } from '@/domain/draft';

import { updateContent } from '@/domain/draft';
import { MAX_FILE_SIZE_BYTES } from '@/domain/recordFiles';

import {
  createDrafts,
  discardDraft,
  releaseEvidence,
  sealDraft,
  selectDraft,
  selectDrafts,
  selectRecordSummaries,
  selectRecordSyncState,
  updateDraft,
} from '..';
import { buildDraft, buildInterruption, computeSha256 } from '../../../dev/builders';
import { createJpegBytes } from '../../../dev/fakes/MemoryFileSystem';
import {
  advanceTime,
  createOfflinePhone,
  getEvidenceFilePath,
  getStorageKey,
  hasEvidenceFile,
  installFakeClock,
  restartAndSync,
  SECOND_MS,
} from './phoneFixtures';

installFakeClock();

function addInterruption(overrides = {}) {
  return (draft: Draft) =>
    updateContent(draft, {
      interruptions: [...draft.content.interruptions, buildInterruption(overrides)],
    });
}

async function createPhoneWithDraft() {
  const phone = await createOfflinePhone();
  const draft = await phone.createSignedDraft();
  return { phone, draft, id: draft.content.id };
}

describe('saving a step', () => {
  test('survives a restart', async () => {
    const { phone, id } = await createPhoneWithDraft();
    await phone.dispatch(updateDraft(id, (draft) => ({ ...draft, currentStageOrder: 3 })));
    await restartAndSync(phone);
    expect(selectDraft(phone.state, id)?.currentStageOrder).toBe(3);
  });

  test('keeps every one of ten concurrent updates', async () => {
    const { phone, id } = await createPhoneWithDraft();
    await Promise.all(
      Array.from({ length: 10 }, () => phone.dispatch(updateDraft(id, addInterruption()))),
    );
    expect(selectDraft(phone.state, id)?.content.interruptions).toHaveLength(10);
  });

  test('shows nothing until the write has finished', async () => {
    const { phone, draft, id } = await createPhoneWithDraft();
    phone.services.storage.injectFault({ operation: 'setItem', delayMs: SECOND_MS });
    void phone.dispatch(updateDraft(id, addInterruption()));
    await advanceTime(SECOND_MS - 1);
    expect(selectDraft(phone.state, id)).toEqual(draft);
  });

  test('rejects and keeps the previous draft when the write fails', async () => {
    const { phone, draft, id } = await createPhoneWithDraft();
    phone.services.storage.injectFault({ operation: 'setItem' });
    await expect(phone.dispatch(updateDraft(id, addInterruption()))).rejects.toThrow('Injected');
    expect(selectDraft(phone.state, id)).toEqual(draft);
  });

  test('refuses a draft that could not be read back', async () => {
    const { phone, draft, id } = await createPhoneWithDraft();
    const update = addInterruption({ stageOrder: 0 });
    await expect(phone.dispatch(updateDraft(id, update))).rejects.toThrow('stageOrder');
    await restartAndSync(phone);
    expect(selectDraft(phone.state, id)).toEqual(draft);
  });

  test('refuses a value over 1 MB', async () => {
    const { phone, id } = await createPhoneWithDraft();
    const interruptions = Array.from({ length: 200 }, () =>
      buildInterruption({ note: '語'.repeat(2000) }),
    );
    const update = (draft: Draft) => updateContent(draft, { interruptions });
    await expect(phone.dispatch(updateDraft(id, update))).rejects.toThrow('too large');
  });

  test('clears both signatures and their files when the content changes', async () => {
    const { phone, draft, id } = await createPhoneWithDraft();
    await phone.dispatch(updateDraft(id, addInterruption()));
    expect(selectDraft(phone.state, id)?.content.signatures).toEqual([]);
    expect(draft.content.signatures.some(({ pngHash }) => hasEvidenceFile(phone, pngHash))).toBe(
      false,
    );
  });
});

test('a firing line is saved whole or not at all', async () => {
  const phone = await createOfflinePhone();
  const drafts = [buildDraft(), buildDraft()];
  phone.services.storage.injectFault({ operation: 'setItem', target: drafts[1]?.content.id });
  await expect(phone.dispatch(createDrafts(drafts))).rejects.toThrow('Injected');
  await restartAndSync(phone);
  expect(selectDrafts(phone.state)).toEqual([]);
});

test('discarding a draft removes its files', async () => {
  const { phone, id } = await createPhoneWithDraft();
  await phone.dispatch(discardDraft(id));
  expect([...phone.services.files.contents.keys()].join(',')).not.toContain('/evidence/');
});

describe('importing evidence', () => {
  test('stores the bytes unaltered under their hash', async () => {
    const phone = await createOfflinePhone();
    const bytes = createJpegBytes();
    const hash = await phone.importImage(bytes);
    expect(hash).toBe(computeSha256(bytes));
    expect(phone.services.files.contents.get(getEvidenceFilePath(hash))).toEqual(bytes);
  });

  test.each([
    ['a HEIC photo', Buffer.from('\0\0\0\u0018ftypheic'), 'not a JPEG or PNG'],
    ['an empty file', Buffer.alloc(0), 'not a JPEG or PNG'],
    ['a photo over 25 MB', createJpegBytes('large', MAX_FILE_SIZE_BYTES + 1), 'larger than 25 MB'],
  ])('refuses %s and keeps nothing of it', async (_name, bytes, message) => {
    const phone = await createOfflinePhone();
    const fileCount = phone.services.files.contents.size;
    await expect(phone.importImage(bytes)).rejects.toThrow(message);
    expect(phone.services.files.contents.size).toBe(fileCount);
  });

  test('keeps an unsaved file when a draft with the same bytes is discarded', async () => {
    const { phone, id } = await createPhoneWithDraft();
    const photoHash = await phone.importImage(createJpegBytes('shared'));
    await phone.dispatch(updateDraft(id, addInterruption({ photoHash })));
    await phone.importImage(createJpegBytes('shared'));
    await phone.dispatch(discardDraft(id));
    expect(hasEvidenceFile(phone, photoHash)).toBe(true);
  });

  test('deletes a released file', async () => {
    const phone = await createOfflinePhone();
    const hash = await phone.importImage();
    await phone.dispatch(releaseEvidence(hash));
    expect(hasEvidenceFile(phone, hash)).toBe(false);
  });

  test('deletes a file that no draft came to reference at the next start', async () => {
    const phone = await createOfflinePhone();
    const hash = await phone.importImage();
    await restartAndSync(phone);
    expect(hasEvidenceFile(phone, hash)).toBe(false);
  });
});

describe('sealing', () => {
  test('turns the draft into a queued record', async () => {
    const { phone, id } = await createPhoneWithDraft();
    await phone.dispatch(sealDraft(id));
    expect(selectDraft(phone.state, id)).toBeUndefined();
    expect(selectRecordSyncState(phone.state, id)).toBe('local');
  });

  test('writes the record once under a double tap', async () => {
    const { phone, id } = await createPhoneWithDraft();
    const setItem = jest.spyOn(phone.services.storage, 'setItem');
    await Promise.all([phone.dispatch(sealDraft(id)), phone.dispatch(sealDraft(id))]);
    const recordWrites = setItem.mock.calls.filter(([key]) => key === getStorageKey('record', id));
    expect(recordWrites).toHaveLength(1);
  });

  test('does not report a seal, and keeps the draft, when the write fails', async () => {
    const { phone, draft, id } = await createPhoneWithDraft();
    phone.services.storage.injectFault({ operation: 'setItem', target: '/record/' });
    await expect(phone.dispatch(sealDraft(id))).rejects.toThrow('Injected');
    expect(selectRecordSummaries(phone.state)).toEqual([]);
    await restartAndSync(phone);
    expect(selectDrafts(phone.state)).toEqual([draft]);
  });

  test('leaves one record and no draft when nothing after the record write succeeds', async () => {
    const { phone, id } = await createPhoneWithDraft();
    phone.services.storage.injectFault({ operation: 'setItem', target: '/summary/' });
    phone.services.storage.injectFault({ operation: 'removeItem' });
    await phone.dispatch(sealDraft(id));
    await restartAndSync(phone);
    expect(selectDrafts(phone.state)).toEqual([]);
    expect(Object.keys(phone.state.queue)).toEqual([id]);
  });

  test('refuses a session with a missing file, and names the file', async () => {
    const { phone, draft, id } = await createPhoneWithDraft();
    const rawHash = draft.content.targetImages[1]?.rawHash ?? '';
    phone.services.files.contents.delete(getEvidenceFilePath(rawHash));
    await expect(phone.dispatch(sealDraft(id))).rejects.toThrow('Stage 2 raw photo is missing');
  });

  test('refuses a session with a seal blocker', async () => {
    const phone = await createOfflinePhone();
    await expect(phone.sealSession({ signatures: [] })).rejects.toThrow('signature_missing');
  });

  test('refuses a second correction of one record', async () => {
    const phone = await createOfflinePhone();
    const correction = { correctedSessionId: await phone.sealSession(), correctionReason: 'Typo' };
    await phone.sealSession(correction);
    await expect(phone.sealSession(correction)).rejects.toThrow('already has a correction');
  });
});
