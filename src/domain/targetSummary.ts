import type { SessionRecord } from './record';
import type { TargetImage } from './target';

import { formatCount, formatDateTime, INTERRUPTION_TYPE_LABELS } from './formatting';
import { computeSheetMaxScore } from './scoring';
import {
  findCountedTarget,
  findSupersedingRefire,
  getSheet,
  isSameSheet,
  listSheets,
} from './sheets';

/** Returns every photo, superseded ones included, in course order. */
export function listTargetsBySheet(record: SessionRecord): TargetImage[] {
  return listSheets(record.course).flatMap((sheet) =>
    record.targetImages.filter((target) => isSameSheet(target, sheet)),
  );
}

/** Returns "7 × 5, 3 × 4": the number of hits of each value, highest value first. */
function formatHitTally({ hits }: TargetImage): string {
  const values = [...new Set(hits.map((hit) => hit.value))].sort((first, second) => second - first);
  return values
    .map((value) => `${hits.filter((hit) => hit.value === value).length} × ${value}`)
    .join(', ');
}

export function describeScoring(target: TargetImage, timeZone: string): string {
  const { hits, excludedHoles } = target;
  const counts = [
    [hits.filter((hit) => hit.inputMethod === 'manual').length, 'hit', 'marked by hand'],
    [hits.filter((hit) => hit.isValueOverridden).length, 'value', 'set by the instructor'],
    [excludedHoles.length, 'hole', 'not scored'],
  ] as const;
  return [
    `Photographed ${formatDateTime(target.capturedAt, timeZone)}`,
    `${formatCount(hits.length, 'hit')}${hits.length > 0 ? `: ${formatHitTally(target)}` : ''}`,
    ...(target.manual ? ['Rings placed by hand'] : []),
    ...counts
      .filter(([count]) => count > 0)
      .map(([count, noun, suffix]) => `${formatCount(count, noun)} ${suffix}`),
  ].join(' · ');
}

/** Returns "87 of 100 points", or why the photo's points do not count. */
export function describeTargetScore(record: SessionRecord, target: TargetImage): string {
  if (findCountedTarget(record, target) === target) {
    return `${target.score} of ${computeSheetMaxScore(getSheet(record.course, target))} points`;
  }
  const refire = findSupersedingRefire(record, target);
  const cause = refire ? ` by a re-fire (${INTERRUPTION_TYPE_LABELS[refire.type]})` : '';
  return `Superseded${cause}: ${formatCount(target.score, 'point')} not counted`;
}
