import { createSearch, sanitizeText } from '../text';

const searchNames = createSearch(
  ['Nguyễn O’Brien', 'Đặng Minh', 'José Ruiz', 'Marcus Bell'],
  (name) => name,
);

test.each([
  { query: 'NGUYEN', expected: ['Nguyễn O’Brien'] },
  { query: "o'brien", expected: ['Nguyễn O’Brien'] },
  { query: 'dang', expected: ['Đặng Minh'] },
  { query: 'ruiz josé', expected: ['José Ruiz'] },
  { query: 'zed', expected: [] },
])('searching "$query" finds $expected', ({ query, expected }) => {
  expect(searchNames(query)).toEqual(expected);
});

test('half of a surrogate pair is replaced and a whole emoji is kept', () => {
  expect(sanitizeText('👍 \uD83D')).toBe('👍 \uFFFD');
});
