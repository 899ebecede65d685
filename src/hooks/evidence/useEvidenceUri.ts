import type { Unresolved } from '../useThunkResult';

import { loadEvidenceUri } from '@/store';

import { useThunkResult } from '../useThunkResult';

type EvidenceUri = Unresolved | { status: 'ready'; uri: string };

/** Returns the URI of the file with this hash, which is downloaded when the phone lacks it. */
export function useEvidenceUri(hash: string): EvidenceUri {
  const result = useThunkResult(loadEvidenceUri, hash);
  return result.status === 'ready' ? { status: 'ready', uri: result.value } : result;
}
