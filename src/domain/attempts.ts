import type { RecordSummary } from './recordSummary';

/**
 * Numbers the records of the same guard, course and day from 1, by record id. A correction is not
 * another attempt: it keeps the number of the record that it corrects.
 */
export function numberAttempts(summariesOldestFirst: RecordSummary[]): Map<string, number> {
  const attemptCounts = new Map<string, number>();
  const attempts = new Map<string, { series: string; number: number }>();
  for (const { id, guardId, courseId, qualifiedOn, correctedSessionId } of summariesOldestFirst) {
    const series = `${guardId} ${courseId} ${qualifiedOn}`;
    const original = correctedSessionId === null ? undefined : attempts.get(correctedSessionId);
    if (original?.series === series) {
      attempts.set(id, original);
    } else {
      const number = (attemptCounts.get(series) ?? 0) + 1;
      attemptCounts.set(series, number);
      attempts.set(id, { series, number });
    }
  }
  return new Map([...attempts].map(([id, { number }]) => [id, number]));
}
