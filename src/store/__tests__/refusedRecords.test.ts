import { removeRefusedRecord, selectSyncSummary, signOut } from '..';
import { buildGuard } from '../../../dev/builders';
import { createSignedInPhone } from '../../../dev/fakes/FakePhone';
import {
  advanceTime,
  createOfflinePhone,
  DAY_MS,
  editStoredValue,
  getStorageKey,
  installFakeClock,
  listRecordIds,
  sealAndSync,
} from './phoneFixtures';

installFakeClock();

/** Seals a record to which the server answers `status` until the attempts have ended. */
async function sealWithStatus(status: number) {
  const phone = await createSignedInPhone();
  phone.services.server.injectFault('POST /sessions', { type: 'refuse', status }, 99);
  const id = await phone.sealSession();
  await advanceTime(DAY_MS);
  return { phone, id };
}

test('a record that is refused with 422 can be removed', async () => {
  const { phone, id } = await sealWithStatus(422);
  await phone.dispatch(removeRefusedRecord(id));
  expect(listRecordIds(phone)).toEqual([]);
});

test.each([403, 404, 413, 429, 500])(
  'a record that failed with %d cannot be removed',
  async (status) => {
    const { phone, id } = await sealWithStatus(status);
    await phone.dispatch(removeRefusedRecord(id));
    expect(listRecordIds(phone)).toEqual([id]);
  },
);

test('a record of an erased guard can be removed', async () => {
  const phone = await createSignedInPhone();
  phone.services.server.erasedGuardIds.add(buildGuard().id);
  await phone.dispatch(removeRefusedRecord(await sealAndSync(phone)));
  expect(listRecordIds(phone)).toEqual([]);
});

test('a record that was modified after sealing can be removed', async () => {
  const phone = await createOfflinePhone();
  const id = await phone.sealSession();
  editStoredValue(phone, getStorageKey('record', id), (text) => text.slice(0, 500));
  phone.services.network.setConnected(true);
  await advanceTime();
  await phone.dispatch(removeRefusedRecord(id));
  expect(listRecordIds(phone)).toEqual([]);
});

test('a record that waits for a connection cannot be removed', async () => {
  const phone = await createOfflinePhone();
  const id = await phone.sealSession();
  await phone.dispatch(removeRefusedRecord(id));
  expect(listRecordIds(phone)).toEqual([id]);
});

test('removing a refused record clears the failure', async () => {
  const { phone, id } = await sealWithStatus(422);
  await phone.dispatch(removeRefusedRecord(id));
  expect(selectSyncSummary(phone.state)).toMatchObject({ pendingCount: 0, failedCount: 0 });
});

test('a refused record that is not removed outlasts a sign-out', async () => {
  const { phone, id } = await sealWithStatus(422);
  await phone.dispatch(signOut());
  await phone.signIn();
  expect(listRecordIds(phone)).toEqual([id]);
});
