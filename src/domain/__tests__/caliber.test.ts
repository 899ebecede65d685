import { parseCaliberInches } from '../caliber';

test.each([
  ['9 mm', 0.355],
  ['9x19', 0.355],
  ['.38 Special', 0.355],
  ['40 S&W', 0.4],
  ['10mm', 0.4],
  ['0.45 ACP', 0.452],
  ['5.56 NATO', 0.223],
])('the caliber "%s" is %d inches', (caliber, expectedInches) => {
  expect(parseCaliberInches(caliber)).toBe(expectedInches);
});

test.each(['12 gauge', '10 ga', '.410', '9.3x62', 'Unknown', ''])(
  'the caliber "%s" has no known diameter',
  (caliber) => {
    expect(parseCaliberInches(caliber)).toBeUndefined();
  },
);
