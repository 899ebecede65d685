import type { SealedRecord } from '@/domain/record';
import type { Unresolved } from '../useThunkResult';

import { loadRecord } from '@/store';

import { useThunkResult } from '../useThunkResult';

export type StoredRecord =
  | Unresolved
  | { status: 'ready'; sealed: SealedRecord }
  /** The stored value no longer fits the record format. */
  | { status: 'damaged' };

/** Reads a record from storage, and downloads it when the phone has only its summary. */
export function useStoredRecord(id: string): StoredRecord {
  const result = useThunkResult(loadRecord, id);
  if (result.status !== 'ready') return result;
  return result.value ? { status: 'ready', sealed: result.value } : { status: 'damaged' };
}
