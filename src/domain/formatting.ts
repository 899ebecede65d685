import type { FirearmType } from './course';
import type { Firearm, InterruptionType, SessionResult, Signer, Termination } from './record';

import { DateTime } from 'luxon';

export const FEET_PER_YARD = 3;
const BYTES_PER_MEGABYTE = 1_000_000;
const NAME_SUFFIX = /,?\s+(?:[JS]r\.?|II|III|IV)$/;

export const FIREARM_TYPE_LABELS: Record<FirearmType, string> = {
  handgun: 'Handgun',
  shotgun: 'Shotgun',
  rifle: 'Rifle',
};

export const INTERRUPTION_TYPE_LABELS: Record<InterruptionType, string> = {
  malfunction: 'Malfunction',
  equipment_failure: 'Equipment failure',
  weather: 'Weather',
  range_safety_hold: 'Range safety hold',
  other: 'Other',
};

export const RESULT_LABELS: Record<SessionResult, string> = { pass: 'Pass', fail: 'Fail' };

export const SIGNER_LABELS: Record<Signer, string> = { guard: 'Guard', trainer: 'Trainer' };

export const TERMINATION_LABELS: Record<Termination['type'], string> = {
  disqualified: 'Disqualified',
  withdrawn: 'Withdrew',
};

export const EMPLOYER_RECORD_STATEMENT =
  'This is the employer’s training record. It is not a state license and does not issue one.';

/** Returns "1 round" or "3 rounds". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatPercent(percent: number): string {
  return `${percent.toFixed(1)}%`;
}

/** A distance that is not a whole number of yards is given in feet. */
export function getDisplayDistance(yards: number): { value: number; unit: 'yard' | 'feet' } {
  return Number.isInteger(yards)
    ? { value: yards, unit: 'yard' }
    : { value: Math.round(yards * FEET_PER_YARD), unit: 'feet' };
}

export function formatDistance(yards: number): string {
  const { value, unit } = getDisplayDistance(yards);
  return unit === 'yard' ? formatCount(value, 'yard') : formatCount(value, 'foot', 'feet');
}

export function formatFirearm({ make, model, caliber }: Firearm): string {
  return [`${make} ${model}`.trim(), caliber].filter(Boolean).join(', ');
}

export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}

export function formatStorageSize(byteCount: number): string {
  const gigabytes = byteCount / BYTES_PER_MEGABYTE / 1000;
  return gigabytes < 1 ? formatMegabytes(byteCount) : `${gigabytes.toFixed(1)} GB`;
}

/** Splits a hash into groups of eight characters. */
export function splitHash(hash: string): string[] {
  return hash.match(/.{1,8}/g) ?? [];
}

export function getInitials(fullName: string): string {
  const words = fullName.normalize().trim().replace(NAME_SUFFIX, '').split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => [...word][0]?.toUpperCase() ?? '').join('');
}

/** Formats a calendar date or a timestamp as "Jan 10, 2027". `timeZone` applies to a timestamp. */
export function formatDate(isoValue: string, timeZone?: string): string {
  return DateTime.fromISO(isoValue, { zone: timeZone }).toLocaleString(DateTime.DATE_MED);
}

/** Returns "Today", "Jan 8" within the year of `today`, or the full date. */
export function formatShortDate(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date);
  return DateTime.fromISO(date).toLocaleString({ month: 'short', day: 'numeric' });
}

export function formatTime(timestamp: string, timeZone?: string): string {
  return DateTime.fromISO(timestamp, { zone: timeZone }).toLocaleString(DateTime.TIME_SIMPLE);
}

export function formatDateTime(timestamp: string, timeZone?: string): string {
  return `${formatDate(timestamp, timeZone)}, ${formatTime(timestamp, timeZone)}`;
}
