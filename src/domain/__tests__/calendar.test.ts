import dueDateCases from '../../../test-cases/due-date.json';
import localDateCases from '../../../test-cases/local-date.json';
import { addMonths, countDaysBetween, getLocalDate } from '../calendar';

test.each(dueDateCases)(
  '$qualifiedOn plus $requalMonths months is $requalDue',
  ({ qualifiedOn, requalMonths, requalDue }) => {
    expect(addMonths(qualifiedOn, requalMonths)).toBe(requalDue);
  },
);

test.each(localDateCases)('$name is on $date', ({ timestamp, timeZone, date }) => {
  expect(getLocalDate(timestamp, timeZone)).toBe(date);
});

test('a day count across a daylight saving change is whole', () => {
  expect(countDaysBetween('2027-03-01', '2027-03-31')).toBe(30);
});
