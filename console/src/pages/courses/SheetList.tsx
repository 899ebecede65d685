import type { ReactElement } from 'react';
import type { CourseSnapshot } from '@/domain/course';

import { formatCount } from '@/domain/formatting';
import { computeMaxScore, computeSheetMaxScore } from '@/domain/scoring';
import { formatSheetName, listSheets } from '@/domain/sheets';

import classes from './courses.module.css';

/** Adds the course's sheets up to its maximum score. */
export function SheetList({ course }: { course: Pick<CourseSnapshot, 'stages'> }): ReactElement {
  return (
    <dl className={classes.sheets}>
      {listSheets(course).map((sheet) => (
        <div key={`${sheet.stageOrder}.${sheet.sheetIndex}`}>
          <dt>{formatSheetName(sheet)}</dt>
          <dd>{computeSheetMaxScore(sheet)}</dd>
        </div>
      ))}
      <div className={classes.total}>
        <dt>Maximum score</dt>
        <dd>{formatCount(computeMaxScore(course), 'point')}</dd>
      </div>
    </dl>
  );
}
