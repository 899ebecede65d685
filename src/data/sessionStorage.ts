import type { Draft } from '@/domain/draft';
import type { SealedRecord } from '@/domain/record';
import type { RecordSummary } from '@/domain/recordSummary';
import type { KeyValueStorage } from '@/platform/services';

import { z } from 'zod';

import { draftSchema, listDraftFileHashes } from '@/domain/draft';
import { sha256Schema } from '@/domain/fields';
import { sessionRecordSchema } from '@/domain/record';
import { listRecordFiles } from '@/domain/recordFiles';
import { recordSummarySchema } from '@/domain/recordSummary';

import { UserFacingError } from './errors';
import { parseJson } from './json';

// Hermes has this global, and React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Android accepts a write of a row over about 2 MB, and then fails every read of it. */
const MAX_VALUE_SIZE_BYTES = 1_000_000;

// Listing the files throws when a photo names a sheet that the course lacks, which no screen can show.
const storedDraftSchema = draftSchema.refine((draft) => listDraftFileHashes(draft));
const sealedRecordSchema = z
  .object({ record: sessionRecordSchema, sealHash: sha256Schema })
  .refine(({ record }) => listRecordFiles(record));

/** The parts of a summary's key. With `sealedAt` in it, the newest are found without reading all. */
type SummaryKey = Pick<RecordSummary, 'id' | 'sealedAt'>;

export interface StorageIndex {
  draftIds: string[];
  recordIds: string[];
  summaryKeys: SummaryKey[];
  hasDeletionRequest: boolean;
}

function serializeValue(value: object): string {
  const text = JSON.stringify(value);
  if (new TextEncoder().encode(text).length > MAX_VALUE_SIZE_BYTES) {
    throw new UserFacingError('This session is too large to save. Seal it or start a new one.');
  }
  return text;
}

function listKeySuffixes(keys: string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** One instructor's sessions. A read rejects when storage fails, and gives null for a corrupt value. */
export class SessionStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `user/${userId}/`;
  }

  async readIndex(): Promise<StorageIndex> {
    const keys = await this.storage.getAllKeys();
    return {
      draftIds: listKeySuffixes(keys, `${this.prefix}draft/`),
      recordIds: listKeySuffixes(keys, `${this.prefix}record/`),
      summaryKeys: listKeySuffixes(keys, `${this.prefix}summary/`).map((suffix) => {
        const separatorIndex = suffix.indexOf('/');
        return { sealedAt: suffix.slice(0, separatorIndex), id: suffix.slice(separatorIndex + 1) };
      }),
      hasDeletionRequest: keys.includes(`${this.prefix}deletion-request`),
    };
  }

  readDraft(id: string): Promise<Draft | null> {
    return this.readValue(`draft/${id}`, storedDraftSchema);
  }

  /** Writes all of `drafts` or none. Rejects without writing when one could not be read back. */
  async writeDrafts(drafts: Draft[]): Promise<void> {
    const entries = drafts.map((draft) => [
      `${this.prefix}draft/${draft.content.id}`,
      serializeValue(storedDraftSchema.parse(draft)),
    ]);
    await this.storage.setMany(Object.fromEntries(entries));
  }

  removeDraft(id: string): Promise<void> {
    return this.removeValue(`draft/${id}`);
  }

  readRecord(id: string): Promise<SealedRecord | null> {
    return this.readValue(`record/${id}`, sealedRecordSchema);
  }

  writeRecord({ record, sealHash }: SealedRecord): Promise<void> {
    return this.writeValue(`record/${record.id}`, { record, sealHash });
  }

  removeRecord(id: string): Promise<void> {
    return this.removeValue(`record/${id}`);
  }

  readSummary({ sealedAt, id }: SummaryKey): Promise<RecordSummary | null> {
    return this.readValue(`summary/${sealedAt}/${id}`, recordSummarySchema);
  }

  writeSummary(summary: RecordSummary): Promise<void> {
    return this.writeValue(`summary/${summary.sealedAt}/${summary.id}`, summary);
  }

  removeSummary({ sealedAt, id }: SummaryKey): Promise<void> {
    return this.removeValue(`summary/${sealedAt}/${id}`);
  }

  /** The key's presence means that the request is unsent. */
  writeDeletionRequest(requestedAt: string): Promise<void> {
    return this.writeValue('deletion-request', { requestedAt });
  }

  removeDeletionRequest(): Promise<void> {
    return this.removeValue('deletion-request');
  }

  private async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    return parseJson(await this.storage.getItem(this.prefix + key), schema);
  }

  private async writeValue(key: string, value: object): Promise<void> {
    await this.storage.setItem(this.prefix + key, serializeValue(value));
  }

  private removeValue(key: string): Promise<void> {
    return this.storage.removeItem(this.prefix + key);
  }
}

/** Counts the sealed records, of all instructors, that no server has confirmed. */
export async function countUnsyncedRecords(storage: KeyValueStorage): Promise<number> {
  const keys = await storage.getAllKeys();
  const summaryTexts = await Promise.all(
    keys.filter((key) => /^user\/[^/]+\/summary\//.test(key)).map((key) => storage.getItem(key)),
  );
  const syncedIds = new Set(
    summaryTexts.flatMap((text) => {
      const summary = parseJson(text, recordSummarySchema);
      return summary?.syncedAt ? summary.id : [];
    }),
  );
  const recordIds = keys.flatMap((key) => /^user\/[^/]+\/record\/(.+)/.exec(key)?.[1] ?? []);
  return recordIds.filter((id) => !syncedIds.has(id)).length;
}
