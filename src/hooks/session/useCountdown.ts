import { useEffect, useEffectEvent, useState } from 'react';

const TICK_INTERVAL_MS = 50;

export type CountdownStatus = 'ready' | 'running' | 'stopped' | 'expired';

interface CountdownState {
  status: CountdownStatus;
  remainingMs: number;
  /** Epoch milliseconds; set only while running. */
  deadline?: number;
}

interface Countdown extends Omit<CountdownState, 'deadline'> {
  startCountdown(): void;
  stopCountdown(): void;
  resetCountdown(): void;
}

/**
 * The remaining time is read from the clock, so late ticks cannot stretch it. The calling
 * component re-renders on every tick.
 */
export function useCountdown(
  durationMs: number,
  onSignal: (signal: 'start' | 'stop') => void,
): Countdown {
  const readyState: CountdownState = { status: 'ready', remainingMs: durationMs };
  const [{ status, remainingMs, deadline }, setState] = useState(readyState);
  const signalExpiry = useEffectEvent(() => onSignal('stop'));

  useEffect(() => {
    if (deadline === undefined) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const updateRemainingTime = (): void => {
      const currentRemainingMs = deadline - Date.now();
      if (currentRemainingMs > 0) {
        setState((state) =>
          state.deadline === deadline ? { ...state, remainingMs: currentRemainingMs } : state,
        );
        timer = setTimeout(updateRemainingTime, Math.min(TICK_INTERVAL_MS, currentRemainingMs));
      } else {
        signalExpiry();
        setState({ status: 'expired', remainingMs: 0 });
      }
    };
    updateRemainingTime();
    return () => clearTimeout(timer);
  }, [deadline]);

  return {
    status,
    remainingMs,
    startCountdown() {
      onSignal('start');
      setState({ status: 'running', remainingMs: durationMs, deadline: Date.now() + durationMs });
    },
    stopCountdown() {
      onSignal('stop');
      setState({ status: 'stopped', remainingMs: Math.max(0, (deadline ?? 0) - Date.now()) });
    },
    resetCountdown: () => setState(readyState),
  };
}
