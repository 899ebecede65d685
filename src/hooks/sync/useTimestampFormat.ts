import { getLocalDate } from '@/domain/calendar';
import { formatShortDate, formatTime } from '@/domain/formatting';
import { useServices } from '@/platform/ServicesContext';

import { useToday } from '../ui/useToday';

/** Returns a function that formats a timestamp as "9:57 AM" today, or as "Jan 8, 9:57 AM". */
export function useTimestampFormat(): (timestamp: string) => string {
  const { localization } = useServices();
  const today = useToday();
  return (timestamp) => {
    const date = getLocalDate(timestamp, localization.getTimeZone());
    const time = formatTime(timestamp);
    return date === today ? time : `${formatShortDate(date, today)}, ${time}`;
  };
}
