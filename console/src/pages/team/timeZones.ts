import type { ComboboxData } from '@mantine/core';

import { buildOptions } from '~/hooks/forms/options';

const US_TIME_ZONES: Record<string, string> = {
  'America/New_York': 'Eastern Time (New York)',
  'America/Chicago': 'Central Time (Chicago)',
  'America/Denver': 'Mountain Time (Denver)',
  'America/Phoenix': 'Arizona Time (Phoenix)',
  'America/Los_Angeles': 'Pacific Time (Los Angeles)',
  'America/Anchorage': 'Alaska Time (Anchorage)',
  'Pacific/Honolulu': 'Hawaii Time (Honolulu)',
  'America/Puerto_Rico': 'Atlantic Time (Puerto Rico)',
};

export function formatTimeZone(timeZone: string): string {
  return US_TIME_ZONES[timeZone] ?? timeZone.replaceAll('_', ' ');
}

/** Includes `currentTimeZone`, which can be a name that the browser does not list. */
export function buildTimeZoneOptions(currentTimeZone: string): ComboboxData {
  const otherTimeZones = [...new Set([...Intl.supportedValuesOf('timeZone'), currentTimeZone])];
  return [
    {
      group: 'United States',
      items: buildOptions(US_TIME_ZONES),
    },
    {
      group: 'Other time zones',
      items: otherTimeZones
        .filter((timeZone) => !(timeZone in US_TIME_ZONES))
        .map((timeZone) => ({ value: timeZone, label: formatTimeZone(timeZone) })),
    },
  ];
}
