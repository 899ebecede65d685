import type { Draft } from '@/domain/draft';
import type { SealedRecord, SessionContent } from '@/domain/record';
import type { Phone } from './phone';

import { randomUUID } from 'node:crypto';

import { buildSealedRecord } from '../../dev/builders';

/**
 * Stores a copy of `original` under a new id, as a record that was sealed and never synced. The app
 * finds it at its next launch. The copy shares the original's files, which the server has.
 */
export async function storeUnsyncedCopy(
  phone: Phone,
  original: SealedRecord,
  changes: Partial<SessionContent> = {},
): Promise<SealedRecord> {
  const content = { ...original.record, id: randomUUID(), ...changes };
  const sealed = await buildSealedRecord(content, new Date().toISOString());
  await phone.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: `user/${content.instructor.id}/record/${content.id}`,
    value: JSON.stringify(sealed),
  });
  return sealed;
}

export function readStorage(phone: Phone): Promise<Record<string, string>> {
  return phone.page.evaluate(() => Object.fromEntries(Object.entries<string>(localStorage)));
}

/** Returns the stored drafts in lane order. */
export async function readDrafts(phone: Phone): Promise<Draft[]> {
  return Object.entries(await readStorage(phone))
    .filter(([key]) => key.includes('/draft/'))
    .map(([, value]): Draft => JSON.parse(value))
    .sort((first, second) => Number(first.content.laneNumber) - Number(second.content.laneNumber));
}

const FAULT_KEY = 'storage-fault';

interface StorageFault {
  operation: 'getItem' | 'setItem';
  /** A substring of the keys for which `operation` throws. */
  keyPart: string;
}

/** Call before the first launch. Returns a function that sets the fault, which outlasts a launch. */
export async function installStorageFaults({
  page,
}: Phone): Promise<(fault: StorageFault | null) => Promise<void>> {
  await page.addInitScript((faultKey) => {
    for (const operation of ['getItem', 'setItem'] as const) {
      Reflect.set(
        Storage.prototype,
        operation,
        new Proxy(Reflect.get(Storage.prototype, operation), {
          apply(method, storage: Storage, parameters: string[]): unknown {
            const fault: StorageFault | null = JSON.parse(sessionStorage[faultKey] ?? 'null');
            if (fault?.operation === operation && parameters[0]?.includes(fault.keyPart)) {
              throw new Error(`Injected fault in ${operation}.`);
            }
            return Reflect.apply(method, storage, parameters);
          },
        }),
      );
    }
  }, FAULT_KEY);
  return (fault) =>
    page.evaluate(({ key, value }) => sessionStorage.setItem(key, value), {
      key: FAULT_KEY,
      value: JSON.stringify(fault),
    });
}
