import type { PersistConfig } from 'redux-persist';
import type { Profile } from '@/domain/roster';
import type { KeyValueStorage } from '@/platform/services';

import { getStoredState } from 'redux-persist';
import { z } from 'zod';

import { queueItemSchema } from '@/sync/queue';

const PERSIST_KEY = 'root';

const profileSchema = z.object({
  user: z.object({
    id: z.string(),
    companyId: z.string(),
    email: z.string(),
    displayName: z.string(),
    instructorCertNo: z.string(),
    role: z.enum(['instructor', 'admin']),
  }),
  company: z.object({ id: z.string(), name: z.string() }),
}) satisfies z.ZodType<Profile>;

/** Holds only what can be rebuilt, so a missing or corrupt slice falls back to its initial state. */
const persistedStateSchema = z.object({
  account: z
    .object({
      profile: profileSchema.nullable(),
      lastSyncedAt: z.string().nullable(),
      deletionRequestSentAt: z.string().nullable(),
    })
    .catch({ profile: null, lastSyncedAt: null, deletionRequestSentAt: null }),
  queue: z.record(z.string(), queueItemSchema).catch({}),
  settings: z
    .object({ themePreference: z.enum(['system', 'light', 'dark']) })
    .catch({ themePreference: 'system' }),
});

export type PersistedState = z.infer<typeof persistedStateSchema>;

/**
 * After a failed or slow rehydration, redux-persist overwrites storage with the initial state. So
 * it rehydrates nothing here: start-up calls `readPersistedState`, and starts it after a success.
 */
export function createPersistConfig<State>(storage: KeyValueStorage): PersistConfig<State> {
  return {
    key: PERSIST_KEY,
    storage,
    whitelist: Object.keys(persistedStateSchema.shape),
    getStoredState: () => Promise.resolve(undefined),
    timeout: 0,
  };
}

/** Rejects when storage fails. */
export async function readPersistedState(storage: KeyValueStorage): Promise<PersistedState> {
  const storedState = await getStoredState({ key: PERSIST_KEY, storage }).catch(
    (error: unknown) => {
      if (error instanceof SyntaxError) return {};
      throw error;
    },
  );
  return persistedStateSchema.parse(storedState ?? {});
}
