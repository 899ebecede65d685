import { exchangePhotos } from '@/domain/firingLine';
import { moveToStage } from '@/domain/sessionProgress';
import { getEvidencePath, selectDrafts, updateDrafts } from '@/store';

import { createSignedInPhone } from '../../../dev/fakes/FakePhone';

async function createTwoLanes() {
  const phone = await createSignedInPhone();
  const drafts = [
    await phone.createSignedDraft({ laneNumber: 1, signatures: [] }),
    await phone.createSignedDraft({ laneNumber: 2, signatures: [] }),
  ];
  return { phone, ids: drafts.map(({ content }) => content.id) };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('swapping two lanes’ photos keeps both raw files', async () => {
  const { phone, ids } = await createTwoLanes();

  await phone.dispatch(
    updateDrafts(ids, (drafts) => exchangePhotos(drafts, { stageOrder: 1, sheetIndex: 0 })),
  );

  const sizes = await Promise.all(
    selectDrafts(phone.state)
      .flatMap((draft) => draft.pendingPhotos)
      .map(({ rawHash }) =>
        phone.services.files.getFileSize(phone.dispatch(getEvidencePath(rawHash))),
      ),
  );
  expect(sizes).toEqual([expect.any(Number), expect.any(Number)]);
});

test('when one lane cannot be written, no lane changes', async () => {
  const { phone, ids } = await createTwoLanes();
  phone.services.storage.injectFault({ operation: 'setItem', target: ids[1] });

  await expect(
    phone.dispatch(updateDrafts(ids, (drafts) => drafts.map((draft) => moveToStage(draft, 2)))),
  ).rejects.toThrow();

  phone.services.storage.clearFaults();
  await phone.restartApp();
  expect(selectDrafts(phone.state).map((draft) => draft.currentStageOrder)).toEqual([1, 1]);
});
