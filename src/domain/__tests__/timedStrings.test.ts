import { buildDraft } from '../../../dev/builders';
import { findCurrentString, formatCountdown, listStringSteps } from '../timedStrings';

test('each repetition of a string is a numbered step', () => {
  const steps = listStringSteps({
    timedStrings: [
      { roundCount: 2, timeLimitSec: 4, repeatCount: 2, instructions: 'Draw.' },
      { roundCount: 3, timeLimitSec: 20, repeatCount: 1, instructions: 'Strong hand.' },
    ],
  });

  expect(steps).toMatchObject([
    { stringNumber: 1, timeLimitSec: 4 },
    { stringNumber: 2, timeLimitSec: 4 },
    { stringNumber: 3, timeLimitSec: 20 },
  ]);
});

test('a plain stage has no current string', () => {
  expect(findCurrentString(buildDraft())).toBeUndefined();
});

test.each([
  [0, '0.0'],
  [1, '0.1'],
  [13_400, '13.4'],
  [99_900, '99.9'],
  [99_950, '1:40'],
  [125_000, '2:05'],
])('%i ms shows as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
