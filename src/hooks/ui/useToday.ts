import { useEffect, useState } from 'react';

import { getLocalDate } from '@/domain/calendar';
import { useServices } from '@/platform/ServicesContext';

const CHECK_INTERVAL_MS = 60_000;

function getToday(timeZone: string): string {
  return getLocalDate(new Date().toISOString(), timeZone);
}

/** Returns the device's calendar date, and re-renders after midnight. */
export function useToday(): string {
  const { localization } = useServices();
  const [today, setToday] = useState(() => getToday(localization.getTimeZone()));

  useEffect(() => {
    const timer = setInterval(
      () => setToday(getToday(localization.getTimeZone())),
      CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [localization]);

  return today;
}
