import { DateTime } from 'luxon';

function parseDate(date: string): DateTime {
  // A fixed zone keeps daylight saving time out of day arithmetic; the date itself is not converted.
  return DateTime.fromISO(date, { zone: 'utc' });
}

function serializeDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`Invalid date: ${dateTime.invalidExplanation}`);
  return date;
}

/** Returns the calendar date of the ISO `timestamp` in the IANA `timeZone`. */
export function getLocalDate(timestamp: string, timeZone: string): string {
  return serializeDate(DateTime.fromISO(timestamp, { zone: timeZone }));
}

/** Clamps to the month's last day: August 31 plus 6 months is the last day of February. */
export function addMonths(date: string, monthCount: number): string {
  return serializeDate(parseDate(date).plus({ months: monthCount }));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days').days;
}

export function addDays(date: string, dayCount: number): string {
  return serializeDate(parseDate(date).plus({ days: dayCount }));
}
