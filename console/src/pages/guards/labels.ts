import type { FirearmType } from '@/domain/course';

import { countDaysBetween } from '@/domain/calendar';
import { FIREARM_TYPE_LABELS, formatCount } from '@/domain/formatting';
import { getStateName } from '@/domain/states';

export function formatFirearmTypes(firearmTypes: FirearmType[]): string {
  return firearmTypes
    .map((type, index) => (index === 0 ? FIREARM_TYPE_LABELS[type] : type))
    .join(', ');
}

/** Returns "Florida handgun". */
export function formatRequirement({
  state,
  firearmType,
}: {
  state: string;
  firearmType: FirearmType;
}): string {
  return `${getStateName(state)} ${firearmType}`;
}

/** Returns "Today", "In 5 days" or "12 days late". */
export function formatDaysUntil(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  const days = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `In ${days}` : `${days} late`;
}
