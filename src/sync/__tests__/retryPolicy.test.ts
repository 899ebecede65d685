import { getRetryDelayMs } from '../retryPolicy';

test('the delay doubles from 1 minute and stops at 60', () => {
  const attemptCounts = [1, 2, 3, 4, 5, 6, 7, 8];
  const minutes = attemptCounts.map((attemptCount) => getRetryDelayMs(attemptCount) / 60_000);
  expect(minutes).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});
