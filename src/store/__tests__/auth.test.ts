import {
  countWaitingRecords,
  loadEvidenceUri,
  refreshCatalog,
  selectDrafts,
  selectGuards,
  selectIsSignedIn,
  selectRecordSummaries,
  selectRecordSyncState,
  selectRefusalCode,
  selectSyncSummary,
  signIn,
  signOut,
  startApp,
} from '..';
import { buildProfile, computeSha256 } from '../../../dev/builders';
import { createSignedInPhone, FakePhone } from '../../../dev/fakes/FakePhone';
import { createJpegBytes } from '../../../dev/fakes/MemoryFileSystem';
import {
  advanceTime,
  createOfflinePhone,
  installFakeClock,
  MINUTE_MS,
  muteErrorLog,
  restartAndSync,
  sealAndSync,
  SECOND_MS,
} from './phoneFixtures';

installFakeClock();

const SECOND_PROFILE = buildProfile({
  id: '00000000-0000-4000-8000-0000000000a2',
  email: 'sam@example.com',
});

async function createSignedOutPhone() {
  const phone = new FakePhone();
  await phone.dispatch(startApp());
  return phone;
}

/** Returns a phone at Sign-in, with one record that the refused refresh left unsynced. */
async function createRefusedPhone() {
  const phone = await createSignedInPhone();
  const { server } = phone.services;
  server.accessTokens.clear();
  server.refreshTokens.clear();
  return { phone, server, id: await sealAndSync(phone) };
}

describe('signing in', () => {
  test('downloads the roster before Home shows', async () => {
    const phone = await createSignedOutPhone();
    phone.services.server.injectFault('GET /roster', { type: 'delay', delayMs: SECOND_MS });
    void phone.signIn();
    await advanceTime();
    expect(selectIsSignedIn(phone.state)).toBe(false);
    await advanceTime(SECOND_MS);
    expect(selectIsSignedIn(phone.state)).toBe(true);
    expect(selectGuards(phone.state)).toHaveLength(1);
  });

  test('rejects a wrong password', async () => {
    const phone = await createSignedOutPhone();
    const credentials = { email: buildProfile().user.email, password: 'wrong' };
    await expect(phone.dispatch(signIn(credentials))).rejects.toThrow('invalid_credentials');
  });

  test('needs a connection the first time', async () => {
    const phone = await createSignedOutPhone();
    phone.services.network.setConnected(false);
    await expect(phone.signIn()).rejects.toThrow('Connect to sign in for the first time.');
  });

  test('treats 15 s without an answer as unreachable', async () => {
    const phone = await createSignedOutPhone();
    phone.services.server.injectFault('POST /auth/login', { type: 'delay', delayMs: Infinity });
    await expect(Promise.all([phone.signIn(), advanceTime(15 * SECOND_MS)])).rejects.toThrow(
      'Connect to sign in for the first time.',
    );
  });

  test('writes no token to storage', async () => {
    const { services } = await createOfflinePhone();
    const storedText = [...services.storage.values.values()].join(',');
    const tokens = [
      ...services.server.accessTokens.keys(),
      ...services.server.refreshTokens.keys(),
    ];
    expect(tokens.filter((token) => storedText.includes(token))).toEqual([]);
  });
});

describe('refreshing the token', () => {
  test('ten parallel 401s cause one refresh', async () => {
    const phone = await createSignedInPhone();
    const { server } = phone.services;
    const hashes = Array.from({ length: 10 }, () => {
      const bytes = createJpegBytes();
      server.files.set(computeSha256(bytes), bytes);
      return computeSha256(bytes);
    });
    server.accessTokens.clear();
    // Half of the 401s arrive after the refresh has finished.
    server.injectFault('GET /files', { type: 'delay', delayMs: SECOND_MS }, 5);
    const downloads = hashes.map((hash) => phone.dispatch(loadEvidenceUri(hash)));
    await Promise.all([...downloads, advanceTime(SECOND_MS)]);
    expect(server.calls.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(server.listCalls('POST /auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['a lost reply', { type: 'drop_reply' }],
    ['a 500', { type: 'refuse', status: 500 }],
    ['a Wi-Fi page with 401', { type: 'html', status: 401 }],
  ] as const)('%s signs nobody out', async (_name, fault) => {
    const phone = await createSignedInPhone();
    phone.services.server.accessTokens.clear();
    phone.services.server.injectFault('POST /auth/refresh', fault);
    await phone.dispatch(refreshCatalog());
    expect(selectIsSignedIn(phone.state)).toBe(true);
  });
});

describe('a refused refresh', () => {
  test('leads to Sign-in and spends no attempt', async () => {
    const { phone, id } = await createRefusedPhone();
    await advanceTime(60 * MINUTE_MS);
    expect(selectIsSignedIn(phone.state)).toBe(false);
    expect(phone.state.queue[id]).toMatchObject({ state: 'pending', attemptCount: 0 });
  });

  test('lets the queue resume after signing in', async () => {
    const { phone, id } = await createRefusedPhone();
    await phone.signIn();
    await advanceTime();
    expect(selectRecordSyncState(phone.state, id)).toBe('synced');
  });

  test('demands no sign-in once the phone is offline', async () => {
    const { phone } = await createRefusedPhone();
    phone.services.network.setConnected(false);
    expect(selectIsSignedIn(phone.state)).toBe(true);
  });

  test('lets the instructor continue when the server is unreachable', async () => {
    const { phone, server } = await createRefusedPhone();
    server.injectFault('POST /auth/login', { type: 'drop_request' });
    await phone.signIn();
    expect(selectIsSignedIn(phone.state)).toBe(true);
  });

  test('reports a deactivated account', async () => {
    const phone = await createSignedInPhone();
    phone.services.server.deactivatedUserIds.add(buildProfile().user.id);
    await phone.dispatch(refreshCatalog());
    expect(selectRefusalCode(phone.state)).toBe('account_deactivated');
  });
});

describe('signing out', () => {
  test('wipes synced records, their files and the roster', async () => {
    const phone = await createSignedInPhone();
    await sealAndSync(phone);
    await phone.dispatch(signOut());
    expect([...phone.services.storage.values.keys()]).toEqual(['persist:root']);
    expect(phone.services.files.contents.size).toBe(0);
  });

  test('removes the last exported PDF', async () => {
    const phone = await createSignedInPhone();
    const removeSharedPdf = jest.spyOn(phone.services.documents, 'removeSharedPdf');
    await phone.dispatch(signOut());
    expect(removeSharedPdf).toHaveBeenCalledTimes(1);
  });

  test('removes and revokes the refresh token', async () => {
    const phone = await createSignedInPhone();
    await phone.dispatch(signOut());
    await advanceTime();
    expect(await phone.services.credentials.getRefreshToken()).toBeNull();
    expect(phone.services.server.refreshTokens.size).toBe(0);
  });

  test('lasts through a restart', async () => {
    const phone = await createSignedInPhone();
    await phone.dispatch(signOut());
    await phone.restartApp();
    expect(selectIsSignedIn(phone.state)).toBe(false);
  });

  test('keeps unsynced work for the same instructor’s next sign-in', async () => {
    const phone = await createOfflinePhone();
    const id = await phone.sealSession();
    const draft = await phone.createSignedDraft();
    await phone.dispatch(signOut());
    phone.services.network.setConnected(true);
    await phone.signIn();
    await advanceTime();
    expect(selectDrafts(phone.state)).toEqual([draft]);
    expect(phone.services.server.records.has(id)).toBe(true);
  });

  test('leaves a count of the waiting records for Sign-in', async () => {
    const phone = await createSignedInPhone();
    await sealAndSync(phone);
    phone.services.network.setConnected(false);
    await phone.sealSession();
    await phone.dispatch(signOut());
    expect(await phone.dispatch(countWaitingRecords())).toBe(1);
  });
});

describe('a second instructor', () => {
  test('sees and uploads nothing of the first', async () => {
    const { phone, server } = await createRefusedPhone();
    await phone.createSignedDraft();
    server.profiles.push(SECOND_PROFILE);
    await phone.signIn(SECOND_PROFILE.user.email);
    await restartAndSync(phone);
    await advanceTime(60 * MINUTE_MS);
    expect([...selectDrafts(phone.state), ...selectRecordSummaries(phone.state)]).toEqual([]);
    expect(selectSyncSummary(phone.state).pendingCount).toBe(0);
    expect(server.files.size).toBe(0);
  });

  test('does not inherit an upload that was under way', async () => {
    const phone = await createSignedInPhone();
    const { server } = phone.services;
    server.profiles.push(SECOND_PROFILE);
    server.injectFault('PUT /files', { type: 'delay', delayMs: 5 * SECOND_MS });
    await sealAndSync(phone);
    await phone.dispatch(signOut());
    await phone.signIn(SECOND_PROFILE.user.email);
    await advanceTime(60 * MINUTE_MS);
    expect(server.files.size).toBe(0);
    expect(phone.state.queue).toEqual({});
  });

  test('never has their token used for the first, whose profile stayed in storage', async () => {
    const { phone, server } = await createRefusedPhone();
    server.profiles.push(SECOND_PROFILE);
    muteErrorLog();
    phone.services.storage.injectFault({ operation: 'setItem', target: 'persist:' });
    await phone.signIn(SECOND_PROFILE.user.email);
    await restartAndSync(phone);
    expect(server.files.size).toBe(0);
  });
});
