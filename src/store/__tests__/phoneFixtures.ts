import type { FakePhone } from '../../../dev/fakes/FakePhone';

import { selectRecordSummaries } from '..';
import { buildProfile } from '../../../dev/builders';
import { createSignedInPhone } from '../../../dev/fakes/FakePhone';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T16:00:00.000Z') }));
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
}

/** For a test that makes writes fail, each of which redux-persist logs. */
export function muteErrorLog() {
  jest.spyOn(console, 'error').mockImplementation();
}

/** With the default of 0 ms, runs everything that is ready. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function createOfflinePhone() {
  const phone = await createSignedInPhone();
  phone.services.network.setConnected(false);
  await advanceTime();
  return phone;
}

/** Seals a session and runs its first upload attempt. Returns the record's id. */
export async function sealAndSync(
  phone: FakePhone,
  ...content: Parameters<FakePhone['sealSession']>
) {
  const id = await phone.sealSession(...content);
  await advanceTime();
  return id;
}

export async function restartAndSync(phone: FakePhone) {
  await advanceTime();
  await phone.restartApp();
  await advanceTime();
}

export function listRecordIds(phone: FakePhone) {
  return selectRecordSummaries(phone.state).map((summary) => summary.id);
}

export function getStorageKey(kind: 'draft' | 'record', id: string) {
  return `user/${buildProfile().user.id}/${kind}/${id}`;
}

export function getEvidenceFilePath(hash: string) {
  return `users/${buildProfile().user.id}/evidence/${hash}.img`;
}

export function hasEvidenceFile(phone: FakePhone, hash: string) {
  return phone.services.files.contents.has(getEvidenceFilePath(hash));
}

export function editStoredValue(phone: FakePhone, key: string, edit: (text: string) => string) {
  const { values } = phone.services.storage;
  values.set(key, edit(values.get(key) ?? ''));
}
