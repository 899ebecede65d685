import type { SessionContent, Signer } from './record';
import type { CourseSheet } from './sheets';
import type { TargetImage } from './target';

import { listHitValues, sumHitValues } from './scoring';
import {
  findCountedTarget,
  findSupersedingRefire,
  formatSheetName,
  getSheet,
  listSheets,
} from './sheets';

/** An unmet seal precondition. The server checks all but `score_unsaved`, which only a draft has. */
export type SealBlocker =
  | {
      code: 'target_missing' | 'refire_pending' | 'hits_invalid' | 'score_unsaved';
      sheet: CourseSheet;
    }
  | { code: 'signature_missing'; signer: Signer }
  | { code: 'serial_missing' | 'termination_reason_missing' | 'correction_reason_missing' };

function isBlank(text: string | null): boolean {
  return (text ?? '').trim() === '';
}

function hasValidHits({ hits, score }: TargetImage, { stage, maxHitCount }: CourseSheet): boolean {
  const values = listHitValues(stage);
  return (
    score === sumHitValues(hits) &&
    hits.length <= maxHitCount &&
    hits.every((hit) => values.includes(hit.value))
  );
}

/** Returns the sheets that still need a scored photo. A terminated session needs none. */
export function listSheetBlockers(session: SessionContent): SealBlocker[] {
  if (session.termination) return [];
  return listSheets(session.course).flatMap((sheet) => {
    const target = findCountedTarget(session, sheet);
    if (target && !findSupersedingRefire(session, target)) return [];
    return { code: target ? 'refire_pending' : 'target_missing', sheet };
  });
}

export function listSealBlockers(session: SessionContent): SealBlocker[] {
  const blockers = listSheetBlockers(session);
  for (const target of session.targetImages) {
    const sheet = getSheet(session.course, target);
    if (!hasValidHits(target, sheet)) blockers.push({ code: 'hits_invalid', sheet });
  }
  if (isBlank(session.firearm.serial)) blockers.push({ code: 'serial_missing' });
  if (session.termination && isBlank(session.termination.reason)) {
    blockers.push({ code: 'termination_reason_missing' });
  }
  if (session.correctedSessionId && isBlank(session.correctionReason)) {
    blockers.push({ code: 'correction_reason_missing' });
  }
  const requiredSigners: Signer[] = session.termination ? ['trainer'] : ['guard', 'trainer'];
  for (const signer of requiredSigners) {
    if (!session.signatures.some((signature) => signature.signer === signer)) {
      blockers.push({ code: 'signature_missing', signer });
    }
  }
  return blockers;
}

export function formatSealBlocker(blocker: SealBlocker): string {
  switch (blocker.code) {
    case 'target_missing':
      return `${formatSheetName(blocker.sheet)} not scored`;
    case 'refire_pending':
      return `${formatSheetName(blocker.sheet)} needs its re-fire target`;
    case 'hits_invalid':
      return `${formatSheetName(blocker.sheet)} has hits that the course does not allow`;
    case 'score_unsaved':
      return `${formatSheetName(blocker.sheet)} has unsaved changes`;
    case 'signature_missing':
      return blocker.signer === 'guard' ? 'Guard signature missing' : 'Trainer signature missing';
    case 'serial_missing':
      return 'Firearm serial missing';
    case 'termination_reason_missing':
      return 'Reason for ending early missing';
    case 'correction_reason_missing':
      return 'Reason for the correction missing';
  }
}
