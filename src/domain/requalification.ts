import type { FirearmType } from './course';
import type { RecordSummary } from './recordSummary';
import type { Catalog, Certification, Guard, License } from './roster';

import { addDays } from './calendar';

export const DUE_SOON_DAY_COUNT = 30;

type RequalificationStatus = 'overdue' | 'due_soon' | 'later';

/** One firearm type on one license. `requalDue` is null when the guard never passed it. */
export interface Requirement {
  state: string;
  firearmType: FirearmType;
  requalDue: string | null;
}

export interface Requalification {
  guard: Guard;
  /** The guard's most urgent requirement. */
  requirement: Requirement;
  status: RequalificationStatus;
  hasExpiredLicense: boolean;
}

export function isLicenseExpired(expiresOn: string | null, today: string): boolean {
  return expiresOn !== null && expiresOn < today;
}

export function hasExpiredLicense(licenses: License[], today: string): boolean {
  return licenses.some(({ expiresOn }) => isLicenseExpired(expiresOn, today));
}

/** Adds the passes that the roster does not have yet, and drops those that they correct. */
function mergePasses(guard: Guard, localRecords: RecordSummary[]): Certification[] {
  const localPasses = localRecords
    .filter(({ guardId }) => guardId === guard.id)
    .filter(({ id }) => !guard.certifications.some(({ sessionId }) => sessionId === id))
    .flatMap(({ details }) => details?.certification ?? []);
  return [...guard.certifications, ...localPasses].filter(
    ({ sessionId }) =>
      sessionId === null || !localRecords.some((record) => record.correctedSessionId === sessionId),
  );
}

/** Returns the due date of the latest pass. Of two passes on one day, the later due date counts. */
function findRequalDue(
  passes: Certification[],
  state: string,
  firearmType: FirearmType,
): string | null {
  let latest: Certification | null = null;
  for (const pass of passes) {
    if (pass.state !== state || pass.firearmType !== firearmType) continue;
    if (!latest || pass.qualifiedOn + pass.requalDue > latest.qualifiedOn + latest.requalDue) {
      latest = pass;
    }
  }
  return latest?.requalDue ?? null;
}

/** Orders a missing pass first, then by due date. */
function compareRequirements(first: Requirement, second: Requirement): number {
  const firstDue = first.requalDue ?? '';
  const secondDue = second.requalDue ?? '';
  return Number(firstDue > secondDue) - Number(firstDue < secondDue);
}

export function groupLicensesByGuard(licenses: License[]): Map<string, License[]> {
  const licensesByGuardId = new Map<string, License[]>();
  for (const license of licenses) {
    licensesByGuardId.set(license.guardId, [
      ...(licensesByGuardId.get(license.guardId) ?? []),
      license,
    ]);
  }
  return licensesByGuardId;
}

/**
 * Returns each active guard's status, most urgent first. `localRecords` are the phone's sealed
 * records that the roster may not reflect yet.
 */
export function listRequalifications(
  { guards, licenses }: Pick<Catalog, 'guards' | 'licenses'>,
  localRecords: RecordSummary[],
  today: string,
): Requalification[] {
  const licensesByGuardId = groupLicensesByGuard(licenses);
  const dueSoonEndDate = addDays(today, DUE_SOON_DAY_COUNT);

  function getStatus({ requalDue }: Requirement): RequalificationStatus {
    if (requalDue === null || requalDue < today) return 'overdue';
    return requalDue <= dueSoonEndDate ? 'due_soon' : 'later';
  }

  return guards
    .filter((guard) => guard.active)
    .flatMap((guard) => {
      const guardLicenses = licensesByGuardId.get(guard.id) ?? [];
      const passes = mergePasses(guard, localRecords);
      const [requirement] = guardLicenses
        .flatMap(({ state, firearmTypes }) =>
          firearmTypes.map((firearmType) => ({
            state,
            firearmType,
            requalDue: findRequalDue(passes, state, firearmType),
          })),
        )
        .sort(compareRequirements);
      if (!requirement) return [];
      return {
        guard,
        requirement,
        status: getStatus(requirement),
        hasExpiredLicense: hasExpiredLicense(guardLicenses, today),
      };
    })
    .sort((first, second) => compareRequirements(first.requirement, second.requirement));
}
