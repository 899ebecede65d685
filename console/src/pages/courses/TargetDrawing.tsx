import type { ReactElement } from 'react';
import type { CourseSnapshot, Stage } from '@/domain/course';

import { SILHOUETTE_RINGS } from '@/domain/ringTemplates';

import { findScoringStage } from './courseFacts';
import classes from './targetDrawing.module.css';

/** The top of a B-27 figure in inches, with the ring center at the origin. */
const FIGURE_PATH =
  'M-10.6 16V-7C-10.6-10.5-8.5-11.8-5.6-12.8C-3.4-13.5-2.4-14-2.4-15.2C-3-16-3.3-17-3.3-18.2' +
  'A3.3 3.3 0 0 1 3.3-18.2C3.3-17 3-16 2.4-15.2C2.4-14 3.4-13.5 5.6-12.8C8.5-11.8 10.6-10.5 10.6-7V16Z';
const BULLSEYE_RADIUS = 14;
/** The share of a bullseye's rings that is printed black. */
const BLACK_RING_SHARE = 0.4;

function Silhouette({ stage }: { stage: Stage }): ReactElement {
  const rings = SILHOUETTE_RINGS.slice(0, stage.ringValues.length);
  return (
    <g className={classes.onBlack} fontSize={1.7}>
      <path d={FIGURE_PATH} className={classes.black} />
      {rings.map(({ halfWidth, halfHeight }, index) => {
        const innerHalfHeight = rings[index - 1]?.halfHeight ?? -halfHeight;
        return (
          <g key={index}>
            <rect
              x={-halfWidth}
              y={-halfHeight}
              width={2 * halfWidth}
              height={2 * halfHeight}
              rx={halfWidth}
              className={classes.ring}
            />
            <text y={(innerHalfHeight + halfHeight) / 2} fontSize={index <= 1 ? 1.3 : undefined}>
              {stage.ringValues[index]}
            </text>
          </g>
        );
      })}
      <text y={-17.8}>{stage.silhouetteValue}</text>
    </g>
  );
}

function Bullseye({ stage: { ringValues } }: { stage: Stage }): ReactElement {
  const ringWidth = BULLSEYE_RADIUS / ringValues.length;
  const blackRingCount = Math.ceil(ringValues.length * BLACK_RING_SHARE);
  return (
    <g fontSize={Math.min(1.7, ringWidth * 0.75)}>
      <circle r={blackRingCount * ringWidth} className={classes.black} />
      {ringValues.map((value, index) => (
        <g key={index} className={index < blackRingCount ? classes.onBlack : classes.onPaper}>
          <circle r={(index + 1) * ringWidth} className={classes.ring} />
          <text y={index === 0 ? 0 : (index + 0.5) * ringWidth}>{value}</text>
        </g>
      ))}
    </g>
  );
}

interface TargetDrawingProps {
  course: Pick<CourseSnapshot, 'targetType' | 'stages'>;
  /** The drawing shows the points for this stage's rounds. */
  stageIndex: number;
}

export function TargetDrawing({ course, stageIndex }: TargetDrawingProps): ReactElement | null {
  const stage = findScoringStage(course.stages, stageIndex) ?? course.stages.at(-1);
  if (!stage) return null;
  const isSilhouette = course.targetType === 'silhouette';

  return (
    <figure className={classes.figure}>
      <svg
        role="img"
        aria-label={`Target with ring values ${stage.ringValues.join(', ')}`}
        viewBox={isSilhouette ? '-17 -24 34 40' : '-17 -17 34 34'}
        className={classes.paper}
      >
        {isSilhouette ? <Silhouette stage={stage} /> : <Bullseye stage={stage} />}
      </svg>
      <figcaption>Points for each hit in stage {Math.min(stageIndex + 1, stage.order)}</figcaption>
    </figure>
  );
}
