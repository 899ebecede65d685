import type { listCurrentAlibis } from '@/domain/interruptions';

import { formatCount } from '@/domain/formatting';

type Alibi = Pick<ReturnType<typeof listCurrentAlibis>[number], 'laneNumber' | 'roundCount'>;

function describeLanes(alibis: Alibi[], laneCount: number): string {
  const laneNumbers = alibis.flatMap(({ laneNumber }) => laneNumber ?? []);
  if (laneNumbers.length === 0) return 'Alibi';
  if (laneNumbers.length === 1) return `Lane ${laneNumbers[0]} alibi`;
  return laneNumbers.length === laneCount
    ? 'All lanes alibi'
    : `Lanes ${laneNumbers.join(', ')} alibi`;
}

/** Returns one label for each distinct `roundCount`, so that a full line does not list 20 labels. */
export function describeAlibis(alibis: Alibi[], laneCount: number): string[] {
  const roundCounts = new Set(alibis.map(({ roundCount }) => roundCount));
  return [...roundCounts].map((roundCount) => {
    const group = alibis.filter((alibi) => alibi.roundCount === roundCount);
    return `${describeLanes(group, laneCount)}: ${formatCount(roundCount, 'round')}`;
  });
}
