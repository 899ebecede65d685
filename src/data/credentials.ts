import type { CredentialStore } from '@/platform/services';

import { z } from 'zod';

import { parseJson } from './json';

// The profile and the keychain are written separately. Storing the token's owner with it ensures
// that one instructor's records are never sent with another's token after an interrupted sign-in.
const credentialSchema = z.object({ userId: z.string(), refreshToken: z.string() });

export async function readRefreshToken(
  credentials: CredentialStore,
  userId: string,
): Promise<string | null> {
  const credential = parseJson(await credentials.getRefreshToken(), credentialSchema);
  return credential?.userId === userId ? credential.refreshToken : null;
}

export function writeRefreshToken(
  credentials: CredentialStore,
  credential: z.infer<typeof credentialSchema>,
): Promise<void> {
  return credentials.setRefreshToken(JSON.stringify(credential));
}
