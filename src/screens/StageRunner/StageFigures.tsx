import type { Stage } from '@/domain/course';

import { FigureCard } from '@/components/molecules';
import { getDisplayDistance } from '@/domain/formatting';

export function StageFigures({ stage }: { stage: Stage }) {
  const { distanceYards, rounds, timeLimitSec } = stage;
  const distance = getDisplayDistance(distanceYards);
  return (
    <FigureCard
      figures={[
        { value: distance.value, unit: distance.unit === 'yard' ? 'Yards' : 'Feet' },
        { value: rounds, unit: rounds === 1 ? 'Round' : 'Rounds' },
        timeLimitSec === null
          ? { value: 'No', unit: 'Time limit' }
          : { value: timeLimitSec, unit: 'Seconds' },
      ]}
    />
  );
}
