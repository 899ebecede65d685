import type { CallFault } from '../../../dev/fakes/MemoryServer';

import {
  handleForeground,
  requestDeletion,
  retryUploads,
  selectDeletionRequestSentAt,
  selectRecordSyncState,
  selectSyncSummary,
  selectUpload,
} from '..';
import { buildInterruption } from '../../../dev/builders';
import { createSignedInPhone } from '../../../dev/fakes/FakePhone';
import { createJpegBytes } from '../../../dev/fakes/MemoryFileSystem';
import {
  advanceTime,
  createOfflinePhone,
  DAY_MS,
  editStoredValue,
  getStorageKey,
  installFakeClock,
  MINUTE_MS,
  restartAndSync,
  sealAndSync,
  SECOND_MS,
} from './phoneFixtures';

installFakeClock();

const SERVER_ERROR = { type: 'refuse', status: 500 } as const;

/** Seals a record whose first `callCount` posts meet `fault`. */
async function sealWithFault(fault: CallFault, callCount = 1) {
  const phone = await createSignedInPhone();
  const { server } = phone.services;
  server.injectFault('POST /sessions', fault, callCount);
  return { phone, server, id: await sealAndSync(phone) };
}

describe('order', () => {
  test('files upload before their record', async () => {
    const phone = await createSignedInPhone();
    phone.services.server.calls.length = 0;
    await sealAndSync(phone);
    const methods = phone.services.server.calls.map(({ route }) => route.split(' ')[0]);
    expect(methods).toEqual([...Array.from({ length: 8 }, () => 'PUT'), 'POST']);
  });

  test('the oldest record uploads first', async () => {
    const phone = await createOfflinePhone();
    const olderId = await phone.sealSession();
    await advanceTime(SECOND_MS);
    const newerId = await phone.sealSession();
    phone.services.network.setConnected(true);
    await advanceTime();
    expect([...phone.services.server.records.keys()]).toEqual([olderId, newerId]);
  });

  test('a failing record does not block another', async () => {
    const { phone, server } = await sealWithFault(SERVER_ERROR);
    const otherId = await sealAndSync(phone);
    expect([...server.records.keys()]).toEqual([otherId]);
  });

  test('a correction waits for its original', async () => {
    const { phone, server, id } = await sealWithFault(SERVER_ERROR);
    const correctionId = await phone.sealSession({ correctedSessionId: id, correctionReason: 'X' });
    await advanceTime(MINUTE_MS);
    expect([...server.records.keys()]).toEqual([id, correctionId]);
  });
});

describe('offline', () => {
  test('a whole day spends no attempt, and a reconnect syncs at once', async () => {
    const phone = await createOfflinePhone();
    const id = await phone.sealSession();
    await advanceTime(DAY_MS);
    expect(phone.state.queue[id]).toMatchObject({ state: 'pending', attemptCount: 0 });
    phone.services.network.setConnected(true);
    await advanceTime();
    expect(selectRecordSyncState(phone.state, id)).toBe('synced');
  });

  test('the record syncs within 30 s when the reconnect event never fires', async () => {
    const phone = await createOfflinePhone();
    const id = await phone.sealSession();
    await advanceTime(DAY_MS + SECOND_MS);
    phone.services.network.hasConnection = true;
    await advanceTime(30 * SECOND_MS);
    expect(selectRecordSyncState(phone.state, id)).toBe('synced');
  });

  test('no attempt is spent when the disconnect event never fires', async () => {
    const phone = await createSignedInPhone();
    phone.services.network.hasConnection = false;
    const id = await phone.sealSession();
    await advanceTime(60 * MINUTE_MS);
    expect(phone.state.queue[id]).toMatchObject({ state: 'pending', attemptCount: 0 });
  });

  test('a request that a brief disconnect stalled is repeated without a wait', async () => {
    const { phone, id } = await sealWithFault({ type: 'delay', delayMs: Infinity });
    phone.services.network.setConnected(false);
    phone.services.network.setConnected(true);
    await advanceTime(15 * SECOND_MS);
    expect(selectRecordSyncState(phone.state, id)).toBe('synced');
  });

  test('the server is not probed while nothing is pending', async () => {
    const phone = await createSignedInPhone();
    await sealAndSync(phone);
    await advanceTime(60 * MINUTE_MS);
    expect(phone.services.server.listCalls('GET /health')).toEqual([]);
  });
});

describe.each([
  ['a 500', SERVER_ERROR, 'The server had a problem.'],
  ['a 429', { type: 'refuse', status: 429 }, 'Refused'],
  ['a 408', { type: 'refuse', status: 408 }, 'Refused'],
  ['an HTML page with 200', { type: 'html', status: 200 }, 'This Wi-Fi may need a sign-in.'],
  ['an HTML page with 403', { type: 'html', status: 403 }, 'This Wi-Fi may need a sign-in.'],
  ['a 409 that does not echo the hash', { type: 'refuse', status: 409 }, 'instead of the server'],
  ['no answer', { type: 'delay', delayMs: Infinity }, 'took too long'],
  ['a dropped request', { type: 'drop_request' }, 'could not be reached'],
  ['a lost reply', { type: 'drop_reply' }, 'could not be reached'],
] as const)('%s', (_name, fault, message) => {
  test('leaves the record pending, with the cause', async () => {
    const { phone, id } = await sealWithFault(fault);
    await advanceTime(15 * SECOND_MS);
    expect(phone.state.queue[id]).toMatchObject({ state: 'pending', attemptCount: 1 });
    expect(phone.state.queue[id]?.lastError).toContain(message);
  });

  test.each(['PUT /files', 'POST /sessions'])('to %s stores the record once', async (route) => {
    const phone = await createSignedInPhone();
    const { server } = phone.services;
    server.injectFault(route, fault);
    const id = await phone.sealSession();
    await advanceTime(75 * SECOND_MS);
    expect(selectRecordSyncState(phone.state, id)).toBe('synced');
    expect(server.calls.filter(({ status }) => status === 201)).toHaveLength(1);
  });
});

describe('retries', () => {
  test('wait 1, 2, 4 and 8 minutes, then stop', async () => {
    const { phone, server, id } = await sealWithFault(SERVER_ERROR, 99);
    const startMs = Date.now();
    await advanceTime(DAY_MS);
    const minutes = server
      .listCalls('POST /sessions')
      .map(({ atMs }) => (atMs - startMs) / MINUTE_MS);
    expect(minutes).toEqual([0, 1, 3, 7, 15]);
    expect(selectRecordSyncState(phone.state, id)).toBe('failed');
  });

  test('a 422 fails at once with the server’s message', async () => {
    const { phone, id } = await sealWithFault({ type: 'refuse', status: 422 });
    expect(phone.state.queue[id]).toMatchObject({
      state: 'refused',
      lastError: 'Refused: injected_fault.',
    });
  });

  test('a failed record stays failed after a restart', async () => {
    const { phone } = await sealWithFault({ type: 'refuse', status: 422 });
    await restartAndSync(phone);
    expect(selectSyncSummary(phone.state)).toMatchObject({ pendingCount: 1, failedCount: 1 });
  });

  test('Retry uploads a failed record', async () => {
    const { phone, id } = await sealWithFault({ type: 'refuse', status: 422 });
    await phone.dispatch(retryUploads([id]));
    await advanceTime();
    expect(selectRecordSyncState(phone.state, id)).toBe('synced');
  });

  test('foregrounding cancels the wait', async () => {
    const { phone, id } = await sealWithFault(SERVER_ERROR);
    await phone.dispatch(handleForeground());
    await advanceTime();
    expect(selectRecordSyncState(phone.state, id)).toBe('synced');
  });

  test('confirmed files are not sent again', async () => {
    const { server } = await sealWithFault(SERVER_ERROR);
    await advanceTime(MINUTE_MS);
    expect(server.listCalls('PUT /files')).toHaveLength(8);
  });

  test('files that the server reports missing are sent again', async () => {
    const { phone, server, id } = await sealWithFault(SERVER_ERROR);
    server.files.delete([...server.files.keys()][3] ?? '');
    await advanceTime(MINUTE_MS);
    expect(selectRecordSyncState(phone.state, id)).toBe('synced');
    expect(server.listCalls('PUT /files')).toHaveLength(9);
  });
});

describe('a 4 MB photo on a 200 kbit/s link', () => {
  async function sealLargePhoto() {
    const phone = await createSignedInPhone();
    phone.services.server.uploadBytesPerSecond = 200_000 / 8;
    const photoHash = await phone.importImage(createJpegBytes('large', 4_000_000));
    const id = await phone.sealSession({ interruptions: [buildInterruption({ photoHash })] });
    return { phone, id };
  }

  test('completes in one attempt', async () => {
    const { phone, id } = await sealLargePhoto();
    await advanceTime(160 * SECOND_MS);
    expect(selectRecordSyncState(phone.state, id)).toBe('synced');
  });

  test('reports its progress', async () => {
    const { phone } = await sealLargePhoto();
    await advanceTime(80 * SECOND_MS);
    expect(selectUpload(phone.state)?.fraction).toBeCloseTo(0.5);
  });
});

test('a record that was modified after sealing is not sent', async () => {
  const phone = await createOfflinePhone();
  const id = await phone.sealSession();
  editStoredValue(phone, getStorageKey('record', id), (text) => text.replace('Glock', 'Colt'));
  phone.services.network.setConnected(true);
  await advanceTime();
  expect(phone.state.queue[id]?.lastError).toContain('modified after sealing');
  expect(phone.services.server.files.size).toBe(0);
});

describe('a deletion request', () => {
  test('stays in the queue when it fails', async () => {
    const phone = await createSignedInPhone();
    phone.services.server.injectFault('POST /me/deletion-request', SERVER_ERROR);
    await phone.dispatch(requestDeletion());
    await advanceTime();
    expect(selectSyncSummary(phone.state).pendingCount).toBe(1);
    expect(selectDeletionRequestSentAt(phone.state)).toBeNull();
  });

  test('made offline is sent after a restart', async () => {
    const phone = await createOfflinePhone();
    await phone.dispatch(requestDeletion());
    phone.services.network.hasConnection = true;
    await restartAndSync(phone);
    expect(phone.services.server.deletionRequestUserIds.size).toBe(1);
    expect(selectSyncSummary(phone.state).pendingCount).toBe(0);
  });
});
