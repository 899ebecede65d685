import type { AppThunk } from '@/store';

import { useEffect, useMemo, useState } from 'react';

import { selectIsOnline } from '@/store';

import { useAppDispatch, useAppSelector } from './store';

export type Unresolved = { status: 'loading' } | { status: 'unavailable'; retry: () => void };

type ThunkResult<Value> = Unresolved | { status: 'ready'; value: Value };

/**
 * Dispatches `createThunk(key)` and returns its result. After a failure it tries again on `retry`
 * and when connectivity changes. `createThunk` must have a stable identity.
 */
export function useThunkResult<Key, Value>(
  createThunk: (key: Key) => AppThunk<Promise<Value>>,
  key: Key,
): ThunkResult<Value> {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [settled, setSettled] = useState<{ key: Key; result: ThunkResult<Value> } | null>(null);
  const result = settled?.key === key ? settled.result : null;
  const isReady = result?.status === 'ready';
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (isReady) return;
    let isCurrent = true;
    const settleResult = (next: ThunkResult<Value>): void => {
      if (isCurrent) setSettled({ key, result: next });
    };
    const retry = (): void => {
      setSettled(null);
      setRetryCount((count) => count + 1);
    };
    dispatch(createThunk(key)).then(
      (value) => settleResult({ status: 'ready', value }),
      () => settleResult({ status: 'unavailable', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [createThunk, dispatch, isOnline, isReady, key, retryCount]);

  return useMemo(() => result ?? { status: 'loading' }, [result]);
}
