import type { Guard } from '@/domain/roster';

import { useMemo } from 'react';

import { groupLicensesByGuard, hasExpiredLicense } from '@/domain/requalification';
import { createSearch } from '@/domain/text';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/hooks/ui/useToday';
import { selectGuards, selectLicenses } from '@/store';

export interface RosterEntry {
  guard: Guard;
  /** The primary license's state comes first. */
  states: string[];
  hasExpiredLicense: boolean;
}

interface RosterEntries {
  /** In the server's order, by name. */
  matches: RosterEntry[];
  totalCount: number;
}

/** Returns the active guards that match `query`; with `requiredState`, only those licensed there. */
export function useRosterEntries(query: string, requiredState?: string): RosterEntries {
  const guards = useAppSelector(selectGuards);
  const licenses = useAppSelector(selectLicenses);
  const today = useToday();

  const entries = useMemo(() => {
    const licensesByGuardId = groupLicensesByGuard(licenses);
    return guards
      .filter((guard) => guard.active)
      .map((guard) => {
        const guardLicenses = licensesByGuardId.get(guard.id) ?? [];
        return {
          guard,
          states: [
            ...new Set([guard.licenseState, ...guardLicenses.map((license) => license.state)]),
          ],
          hasExpiredLicense: hasExpiredLicense(guardLicenses, today),
        };
      })
      .filter(({ states }) => requiredState === undefined || states.includes(requiredState));
  }, [guards, licenses, requiredState, today]);

  const search = useMemo(
    () => createSearch(entries, ({ guard }) => `${guard.fullName} ${guard.employeeNo}`),
    [entries],
  );
  const matches = useMemo(() => search(query), [search, query]);
  return { matches, totalCount: entries.length };
}
