import type { CourseSnapshot, Stage } from '@/domain/course';
import type { Flow } from '../layout/flow';
import type { TableColumn } from '../layout/table';

import { formatDistance } from '@/domain/formatting';

import { createParagraph, createSection } from '../layout/flow';
import { textStyles } from '../layout/styles';
import { createTable } from '../layout/table';

const COLUMNS: TableColumn[] = [
  { title: 'Stage', width: 30 },
  { title: 'Distance', width: 56 },
  { title: 'Position' },
  { title: 'Time limit' },
  { title: 'Rounds', width: 36, align: 'right' },
];

function formatTimeLimit({ timedStrings, timeLimitSec }: Stage): string {
  if (timedStrings.length === 0) return timeLimitSec === null ? 'Untimed' : `${timeLimitSec} s`;
  return timedStrings
    .map((timedString) => {
      const repetition = timedString.repeatCount > 1 ? `${timedString.repeatCount} × ` : '';
      return `${repetition}${timedString.roundCount} in ${timedString.timeLimitSec} s`;
    })
    .join('; ');
}

export function createCourseOfFireSection({ stages, sourceCitation }: CourseSnapshot): Flow[] {
  const rows = stages.map((stage) => [
    String(stage.order),
    formatDistance(stage.distanceYards),
    stage.position,
    formatTimeLimit(stage),
    String(stage.rounds),
  ]);
  return createSection('Course of fire', [
    ...createTable(COLUMNS, rows),
    ...(sourceCitation ? [createParagraph(`Source: ${sourceCitation}`, textStyles.caption)] : []),
  ]);
}
