import { useEffect, useRef, useState } from 'react';

import { useFeedback } from '@/hooks/feedback/useFeedback';

const DOUBLE_TAP_WINDOW_MS = 350;

export type PressHandler = () => unknown;

interface PressGuard {
  handlePress(): Promise<void>;
  /** True while the promise that `onPress` returned is pending. */
  isRunning: boolean;
  isLocked: boolean;
}

/** Ignores presses while `onPress` runs and during the double-tap window, and reports its failure. */
export function usePressGuard(onPress: PressHandler): PressGuard {
  const { showToast } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // A control that just appeared may lie under the second tap of the press that opened it.
  const [isLocked, setIsLocked] = useState(true);
  // State alone would let a second tap through before the next render.
  const lock = useRef(true);

  useEffect(() => {
    if (!isLocked || isRunning) return;
    const timer = setTimeout(() => {
      lock.current = false;
      setIsLocked(false);
    }, DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isLocked, isRunning]);

  async function handlePress(): Promise<void> {
    if (lock.current) return;
    lock.current = true;
    setIsLocked(true);
    try {
      const result = onPress();
      if (result instanceof Promise) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      console.warn('onPress failed.', error);
      showToast('That didn’t work. Try again.', 'error');
    } finally {
      setIsRunning(false);
    }
  }

  return { handlePress, isRunning, isLocked };
}
