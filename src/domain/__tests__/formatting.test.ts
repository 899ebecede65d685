import { formatDistance, formatShortDate, getInitials } from '../formatting';

test.each([
  { yards: 1, expected: '1 yard' },
  { yards: 25, expected: '25 yards' },
  { yards: 50 / 3, expected: '50 feet' },
])('$yards yards reads "$expected"', ({ yards, expected }) => {
  expect(formatDistance(yards)).toBe(expected);
});

test.each([
  { date: '2027-01-10', expected: 'Today' },
  { date: '2027-01-08', expected: 'Jan 8' },
  { date: '2026-12-29', expected: 'Dec 29, 2026' },
])('on January 10, 2027 the date $date reads "$expected"', ({ date, expected }) => {
  expect(formatShortDate(date, '2027-01-10')).toBe(expected);
});

test('initials come from the first and the last name', () => {
  expect(getInitials('élena de la Cruz')).toBe('ÉC');
});

test.each(['Marcus Bell III', 'Marcus Bell, Jr.'])(
  'the initials of "%s" skip the suffix',
  (name) => {
    expect(getInitials(name)).toBe('MB');
  },
);
