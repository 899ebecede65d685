import {
  discardDraft,
  loadEvidenceUri,
  removeDamagedSession,
  selectCatalogStatus,
  selectDamagedSessionIds,
  selectDrafts,
  selectGuards,
  selectIsSignedIn,
  selectRecordSyncState,
  selectStartupStatus,
  selectThemePreference,
  startApp,
  themePreferenceChanged,
  verifyStoredRecord,
} from '..';
import { FakePhone } from '../../../dev/fakes/FakePhone';
import {
  advanceTime,
  createOfflinePhone,
  editStoredValue,
  getStorageKey,
  hasEvidenceFile,
  installFakeClock,
  MINUTE_MS,
  muteErrorLog,
  restartAndSync,
} from './phoneFixtures';

installFakeClock();

async function createPhoneWithWork() {
  const phone = await createOfflinePhone();
  const recordId = await phone.sealSession();
  const draft = await phone.createSignedDraft();
  await advanceTime();
  const rawHash = draft.content.targetImages[0]?.rawHash ?? '';
  return { phone, recordId, draft, draftId: draft.content.id, rawHash };
}

function copyStoredBytes({ services }: FakePhone) {
  return [new Map(services.storage.values), new Map(services.files.contents)];
}

test('a cached session opens offline, with the roster', async () => {
  const phone = await createOfflinePhone();
  await restartAndSync(phone);
  expect(selectIsSignedIn(phone.state)).toBe(true);
  expect(selectGuards(phone.state)).toEqual(phone.services.server.catalog.guards);
});

test('the theme survives a restart', async () => {
  const phone = await createOfflinePhone();
  phone.dispatch(themePreferenceChanged('dark'));
  await restartAndSync(phone);
  expect(selectThemePreference(phone.state)).toBe('dark');
});

test('a fresh install removes the token that an earlier install left in the keychain', async () => {
  const phone = new FakePhone();
  await phone.services.credentials.setRefreshToken('leftover');
  await phone.dispatch(startApp());
  expect(await phone.services.credentials.getRefreshToken()).toBeNull();
});

describe.each([
  ['the profile', { operation: 'getItem', target: 'persist:' }],
  ['the keys', { operation: 'getAllKeys' }],
  ['a draft', { operation: 'getItem', target: '/draft/' }],
  ['a summary', { operation: 'getItem', target: '/summary/' }],
] as const)('a read of %s', (_name, fault) => {
  test.each([
    ['fails', undefined],
    ['is slow', MINUTE_MS],
  ])('that %s shows recovery and changes no stored byte', async (_outcome, delayMs) => {
    const { phone } = await createPhoneWithWork();
    const storedBytes = copyStoredBytes(phone);
    phone.services.storage.injectFault({ ...fault, delayMs });
    void phone.restartApp();
    phone.services.network.setConnected(true);
    await advanceTime(5 * MINUTE_MS);
    expect(selectStartupStatus(phone.state)).toBe('failed');
    expect(copyStoredBytes(phone)).toEqual(storedBytes);
  });

  test('that succeeds on a second try restores the work', async () => {
    const { phone, draft, recordId } = await createPhoneWithWork();
    phone.services.storage.injectFault(fault);
    await phone.restartApp();
    phone.services.storage.clearFaults();
    await phone.dispatch(startApp());
    expect(selectDrafts(phone.state)).toEqual([draft]);
    expect(Object.keys(phone.state.queue)).toEqual([recordId]);
  });
});

describe('a corrupt session', () => {
  async function createPhoneWithCorruptDraft() {
    const work = await createPhoneWithWork();
    const intactDraft = await work.phone.createSignedDraft();
    editStoredValue(work.phone, getStorageKey('draft', work.draftId), (text) => text.slice(0, 99));
    await restartAndSync(work.phone);
    return { ...work, intactDraft };
  }

  test('is reported and does not hide the others', async () => {
    const { phone, draftId, intactDraft } = await createPhoneWithCorruptDraft();
    expect(selectDrafts(phone.state)).toEqual([intactDraft]);
    expect(selectDamagedSessionIds(phone.state)).toEqual([draftId]);
  });

  test('keeps its files through every clean-up', async () => {
    const { phone, rawHash, intactDraft } = await createPhoneWithCorruptDraft();
    await phone.dispatch(discardDraft(intactDraft.content.id));
    expect(hasEvidenceFile(phone, rawHash)).toBe(true);
  });

  test('loses its files once the instructor removes it', async () => {
    const { phone, draftId, rawHash } = await createPhoneWithCorruptDraft();
    await phone.dispatch(removeDamagedSession(draftId));
    expect(hasEvidenceFile(phone, rawHash)).toBe(false);
  });
});

test('a corrupt persisted state costs a sign-in and no record', async () => {
  const { phone, recordId } = await createPhoneWithWork();
  editStoredValue(phone, 'persist:root', (text) => text.slice(0, 20));
  await restartAndSync(phone);
  phone.services.network.setConnected(true);
  await phone.signIn();
  await advanceTime();
  expect(phone.services.server.records.has(recordId)).toBe(true);
});

test('a record that the persisted queue lacks is queued again', async () => {
  const phone = await createOfflinePhone();
  muteErrorLog();
  phone.services.storage.injectFault({ operation: 'setItem', target: 'persist:' });
  const recordId = await phone.sealSession();
  await restartAndSync(phone);
  expect(Object.keys(phone.state.queue)).toEqual([recordId]);
});

test('an unreadable roster does not block the start', async () => {
  const phone = await createOfflinePhone();
  phone.services.files.injectFault({ operation: 'read', target: 'catalog' });
  await restartAndSync(phone);
  expect(selectStartupStatus(phone.state)).toBe('ready');
  expect(selectCatalogStatus(phone.state)).toBe('unavailable');
});

describe('after the storage root moves', () => {
  async function createMovedPhone() {
    const work = await createPhoneWithWork();
    work.phone.services.files.moveRoot();
    await restartAndSync(work.phone);
    return work;
  }

  test('images open', async () => {
    const { phone, rawHash } = await createMovedPhone();
    const uri = await phone.dispatch(loadEvidenceUri(rawHash));
    expect(phone.services.files.readUri(uri)).toBeDefined();
  });

  test('uploads work', async () => {
    const { phone, recordId } = await createMovedPhone();
    phone.services.network.setConnected(true);
    await advanceTime();
    expect(selectRecordSyncState(phone.state, recordId)).toBe('synced');
  });

  test('Verify says intact', async () => {
    const { phone, recordId } = await createMovedPhone();
    const verification = await phone.dispatch(verifyStoredRecord(recordId));
    expect(verification).toEqual({ status: 'intact', fileCount: 8 });
  });
});
