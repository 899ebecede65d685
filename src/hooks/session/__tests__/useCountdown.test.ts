import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from '../useCountdown';

function startCountdown(durationMs: number) {
  const onSignal = jest.fn();
  const view = renderHook(() => useCountdown(durationMs, onSignal));
  act(() => view.result.current.startCountdown());
  return { ...view, onSignal };
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('time during which no tick ran still counts', () => {
  const { result } = startCountdown(20_000);

  jest.setSystemTime(Date.now() + 12_000);
  advanceTime(50);

  expect(result.current.remainingMs).toBe(7950);
});

test('the stop signal sounds at the deadline, between two ticks', () => {
  const { onSignal } = startCountdown(1020);

  advanceTime(1019);
  expect(onSignal.mock.calls).toEqual([['start']]);
  advanceTime(1);

  expect(onSignal.mock.calls).toEqual([['start'], ['stop']]);
});

test('a stopped countdown keeps its remaining time', () => {
  const { result } = startCountdown(20_000);

  advanceTime(6600);
  act(() => result.current.stopCountdown());
  advanceTime(30_000);

  expect(result.current).toMatchObject({ status: 'stopped', remainingMs: 13_400 });
});

test('a reset restores the full time without a signal', () => {
  const { result, onSignal } = startCountdown(3000);
  advanceTime(3000);
  onSignal.mockClear();

  act(() => result.current.resetCountdown());

  expect(result.current).toMatchObject({ status: 'ready', remainingMs: 3000 });
  expect(onSignal).not.toHaveBeenCalled();
});

test('an unmounted countdown never sounds its stop signal', () => {
  const { onSignal, unmount } = startCountdown(3000);

  unmount();
  advanceTime(3000);

  expect(onSignal.mock.calls).toEqual([['start']]);
});
