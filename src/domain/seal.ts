import type { SealedRecord, SessionContent, SessionRecord } from './record';

import { canonicalize } from 'json-canonicalize';

import { addMonths, getLocalDate } from './calendar';
import { RECORD_FORMAT_VERSION, sessionRecordSchema } from './record';
import { computeOutcome } from './scoring';
import { listSealBlockers } from './sealBlockers';
import { listCountedTargets } from './sheets';

/** Returns the lowercase hex SHA-256 of the UTF-8 bytes of `text`. */
export type HashText = (text: string) => Promise<string>;

/** Returns the RFC 8785 canonical JSON of `record`. */
export function serializeRecord(record: SessionRecord): string {
  return canonicalize(record);
}

/** Returns the local date of the last counted photo, or of the start when there is no photo. */
export function computeQualifiedOn(session: SessionContent): string {
  const captureTimes = listCountedTargets(session).map((target) => target.capturedAt);
  return getLocalDate(captureTimes.sort().at(-1) ?? session.startedAt, session.timeZone);
}

/** Returns null for a fail, which certifies nothing. */
export function computeRequalDue(record: SessionRecord): string | null {
  return record.result === 'pass'
    ? addMonths(record.qualifiedOn, record.course.requalMonths)
    : null;
}

/** Throws when `session` has a seal blocker or does not fit the record format. */
export async function sealContent(
  session: SessionContent,
  sealedAt: string,
  hashText: HashText,
): Promise<SealedRecord> {
  const blockerCodes = listSealBlockers(session).map((blocker) => blocker.code);
  if (blockerCodes.length > 0) {
    throw new Error(`Session ${session.id} has seal blockers: ${blockerCodes.join(', ')}.`);
  }
  const record = sessionRecordSchema.parse({
    ...session,
    ...computeOutcome(session),
    formatVersion: RECORD_FORMAT_VERSION,
    sealedAt,
    qualifiedOn: computeQualifiedOn(session),
  });
  return { record, sealHash: await hashText(serializeRecord(record)) };
}
