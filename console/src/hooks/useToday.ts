import { getLocalDate } from '@/domain/calendar';

import { useProfile } from './auth/useProfile';

/** Returns the calendar date in the company's time zone. */
export function useToday(): string {
  return getLocalDate(new Date().toISOString(), useProfile().company.timeZone);
}
