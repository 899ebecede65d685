import type { FakePhone } from '../../../dev/fakes/FakePhone';

import { serializeRecord } from '@/domain/seal';

import {
  loadRecord,
  refreshCatalog,
  removeSyncedRecords,
  selectGuards,
  selectRecordSummaries,
  selectRecordSummary,
  selectRefreshError,
  selectUnreflectedRecords,
  signOut,
  verifyStoredRecord,
} from '..';
import { buildGuard, computeSha256 } from '../../../dev/builders';
import { createSignedInPhone } from '../../../dev/fakes/FakePhone';
import { createJpegBytes } from '../../../dev/fakes/MemoryFileSystem';
import {
  advanceTime,
  DAY_MS,
  editStoredValue,
  getEvidenceFilePath,
  getStorageKey,
  hasEvidenceFile,
  installFakeClock,
  listRecordIds,
  restartAndSync,
  sealAndSync,
  SECOND_MS,
} from './phoneFixtures';

installFakeClock();

const MODIFIED_RECORD = { status: 'modified', difference: 'record' };

async function createPhoneWithRecord() {
  const phone = await createSignedInPhone();
  const { server } = phone.services;
  const id = await sealAndSync(phone);
  const stored = server.records.get(id);
  if (!stored) throw new Error(`The server lacks record ${id}.`);
  const rawHash = stored.record.targetImages[0]?.rawHash ?? '';
  return { phone, server, id, stored, rawHash };
}

/** Returns the ids, newest first. */
async function sealRecords(phone: FakePhone, recordCount: number) {
  const ids: string[] = [];
  while (ids.length < recordCount) {
    ids.unshift(await phone.sealSession());
    await advanceTime(SECOND_MS);
  }
  return ids;
}

describe('Verify', () => {
  test.each([
    ['an altered hit', (text: string) => text.replace('"value":7', '"value":10')],
    [
      'a value that no longer fits the format',
      (text: string) => text.replace('"value":7', '"value":"x"'),
    ],
    [
      'a stage that the course lacks',
      (text: string) => text.replace('"stageOrder":1', '"stageOrder":9'),
    ],
    ['truncated JSON', (text: string) => text.slice(0, 500)],
  ])('reports a record with %s as modified, and still lists it', async (_name, edit) => {
    const { phone, id } = await createPhoneWithRecord();
    editStoredValue(phone, getStorageKey('record', id), edit);
    await restartAndSync(phone);
    expect(listRecordIds(phone)).toEqual([id]);
    expect(await phone.dispatch(verifyStoredRecord(id))).toEqual(MODIFIED_RECORD);
  });

  test('reports an altered record whose hash was recomputed', async () => {
    const { phone, id, stored } = await createPhoneWithRecord();
    const record = { ...stored.record, location: 'Elsewhere' };
    const sealHash = computeSha256(serializeRecord(record));
    editStoredValue(phone, getStorageKey('record', id), () => JSON.stringify({ record, sealHash }));
    expect(await phone.dispatch(verifyStoredRecord(id))).toEqual(MODIFIED_RECORD);
  });

  test('names a replaced file', async () => {
    const { phone, id, rawHash } = await createPhoneWithRecord();
    phone.services.files.contents.set(getEvidenceFilePath(rawHash), createJpegBytes());
    expect(await phone.dispatch(verifyStoredRecord(id))).toMatchObject({
      status: 'modified',
      files: [{ label: 'Stage 1 raw photo' }],
    });
  });
});

describe('a refresh', () => {
  test('brings a new guard', async () => {
    const { phone, server } = await createPhoneWithRecord();
    server.catalog.guards.push(buildGuard({ id: 'new', fullName: 'Nina Petrov' }));
    await phone.dispatch(refreshCatalog());
    expect(selectGuards(phone.state).at(-1)?.fullName).toBe('Nina Petrov');
  });

  test('keeps the same roster after a 304', async () => {
    const { phone, server } = await createPhoneWithRecord();
    const guards = selectGuards(phone.state);
    await phone.dispatch(refreshCatalog());
    expect(server.listCalls('GET /roster').at(-1)?.status).toBe(304);
    expect(selectGuards(phone.state)).toBe(guards);
  });

  test.each(['GET /roster', 'GET /sessions'])(
    'changes nothing when a Wi-Fi page answers %s',
    async (route) => {
      const { phone, server } = await createPhoneWithRecord();
      const [guards, summaries] = [selectGuards(phone.state), selectRecordSummaries(phone.state)];
      server.injectFault(route, { type: 'html', status: 200 });
      await phone.dispatch(refreshCatalog());
      expect(selectRefreshError(phone.state)).toContain('Wi-Fi');
      expect([selectGuards(phone.state), selectRecordSummaries(phone.state)]).toEqual([
        guards,
        summaries,
      ]);
    },
  );

  test('brings a void and leaves the stored record unchanged', async () => {
    const { phone, id, stored } = await createPhoneWithRecord();
    const storedText = phone.services.storage.values.get(getStorageKey('record', id));
    stored.voidReason = 'Wrong guard';
    await phone.dispatch(refreshCatalog());
    expect(selectRecordSummary(phone.state, id)?.voiding?.reason).toBe('Wrong guard');
    expect(phone.services.storage.values.get(getStorageKey('record', id))).toBe(storedText);
  });

  test('brings the void of a record beyond the newest 20', async () => {
    const { phone, id, stored } = await createPhoneWithRecord();
    await advanceTime(SECOND_MS);
    await sealRecords(phone, 20);
    stored.voidReason = 'Wrong guard';
    await phone.dispatch(refreshCatalog());
    expect(selectRecordSummary(phone.state, id)?.voiding?.reason).toBe('Wrong guard');
  });

  test('brings a correction', async () => {
    const { phone, id } = await createPhoneWithRecord();
    const correctionId = await sealAndSync(phone, {
      correctedSessionId: id,
      correctionReason: 'X',
    });
    await phone.dispatch(refreshCatalog());
    expect(selectRecordSummary(phone.state, id)?.correctedBySessionId).toBe(correctionId);
  });

  test('drops an erased record and its files', async () => {
    const { phone, server, stored, rawHash } = await createPhoneWithRecord();
    server.erasedGuardIds.add(stored.record.guard.id);
    await phone.dispatch(refreshCatalog());
    expect([...phone.services.storage.values.keys()]).toEqual(['persist:root']);
    expect(hasEvidenceFile(phone, rawHash)).toBe(false);
  });

  test('uploads a synced record again when a restored server lacks it', async () => {
    const { phone, server, id } = await createPhoneWithRecord();
    server.records.clear();
    server.files.clear();
    await phone.dispatch(refreshCatalog());
    await advanceTime();
    expect(server.records.has(id)).toBe(true);
  });

  test('ends the local merge of a synced record’s certification', async () => {
    const phone = await createSignedInPhone();
    await advanceTime(SECOND_MS);
    await sealRecords(phone, 1);
    expect(selectUnreflectedRecords(phone.state)).toHaveLength(1);
    await phone.dispatch(refreshCatalog());
    expect(selectUnreflectedRecords(phone.state)).toEqual([]);
  });
});

describe('after a new sign-in', () => {
  async function signInAgain(phone: FakePhone) {
    await phone.dispatch(signOut());
    await phone.signIn();
  }

  test('the newest 20 records come back', async () => {
    const phone = await createSignedInPhone();
    const ids = await sealRecords(phone, 22);
    await signInAgain(phone);
    expect(listRecordIds(phone)).toEqual(ids.slice(0, 20));
  });

  test('a record and its files download on demand, and verify', async () => {
    const { phone, id, rawHash } = await createPhoneWithRecord();
    await signInAgain(phone);
    expect(hasEvidenceFile(phone, rawHash)).toBe(false);
    expect(await phone.dispatch(verifyStoredRecord(id))).toEqual({
      status: 'intact',
      fileCount: 8,
    });
  });

  test('files that cannot be downloaded are not reported as modified', async () => {
    const { phone, id } = await createPhoneWithRecord();
    await signInAgain(phone);
    await phone.dispatch(loadRecord(id));
    phone.services.network.setConnected(false);
    await expect(phone.dispatch(verifyStoredRecord(id))).rejects.toThrow('unreachable');
  });
});

describe('removing records', () => {
  test('synced records beyond the newest 20 stay for 30 days', async () => {
    const phone = await createSignedInPhone();
    const ids = await sealRecords(phone, 22);
    await advanceTime(29 * DAY_MS);
    await restartAndSync(phone);
    expect(listRecordIds(phone)).toEqual(ids);
    await advanceTime(2 * DAY_MS);
    await restartAndSync(phone);
    expect(listRecordIds(phone)).toEqual(ids.slice(0, 20));
  });

  test('an unsynced record stays whatever its age', async () => {
    const phone = await createSignedInPhone();
    phone.services.server.injectFault('POST /sessions', { type: 'refuse', status: 422 });
    const ids = await sealRecords(phone, 21);
    await advanceTime(365 * DAY_MS);
    await restartAndSync(phone);
    await phone.dispatch(removeSyncedRecords());
    expect(listRecordIds(phone)).toEqual(ids);
  });

  test('a file that another record shares stays', async () => {
    const { phone, id, stored } = await createPhoneWithRecord();
    await advanceTime(SECOND_MS);
    const sharingId = await sealAndSync(phone, { targetImages: stored.record.targetImages });
    await sealRecords(phone, 19);
    await phone.dispatch(refreshCatalog());
    await phone.dispatch(removeSyncedRecords());
    expect(listRecordIds(phone)).not.toContain(id);
    expect(await phone.dispatch(verifyStoredRecord(sharingId))).toMatchObject({ status: 'intact' });
  });

  test('an interrupted removal leaves a record that downloads again', async () => {
    const { phone, id } = await createPhoneWithRecord();
    phone.services.storage.injectFault({ operation: 'removeItem', target: '/summary/' });
    await expect(phone.dispatch(signOut())).rejects.toThrow('Injected');
    await restartAndSync(phone);
    expect(await phone.dispatch(verifyStoredRecord(id))).toMatchObject({ status: 'intact' });
  });
});
