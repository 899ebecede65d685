import type { ReactElement } from 'react';
import type { CourseSnapshot, Stage, TimedString } from '@/domain/course';

import { Text, Title } from '@mantine/core';

import { formatCount, formatDistance } from '@/domain/formatting';
import { Detail } from '~/components/atoms';
import { Card } from '~/components/molecules';

import classes from './courses.module.css';

function describeStage({ distanceYards, rounds, timeLimitSec }: Stage): string {
  return [
    formatDistance(distanceYards),
    formatCount(rounds, 'round'),
    timeLimitSec && `${timeLimitSec} s`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeString({ roundCount, timeLimitSec, repeatCount }: TimedString): string {
  return `${repeatCount > 1 ? `${repeatCount} × ` : ''}${formatCount(roundCount, 'round')} in ${timeLimitSec} s`;
}

function describeScoring({ targetSheets, ringValues, silhouetteValue }: Stage): string {
  const labels = new Intl.ListFormat('en-US').format(
    targetSheets.map(({ label }) => label.toLowerCase()),
  );
  const figure = silhouetteValue > 0 ? `; figure ${silhouetteValue}` : '';
  return `Then score the ${labels}. Points from the center: ${ringValues.join(', ')}${figure}.`;
}

export function StageList({ course }: { course: CourseSnapshot }): ReactElement {
  return (
    <Card title="Stages">
      <ol className={classes.stages}>
        {course.stages.map((stage) => (
          <li key={stage.order}>
            <span className={classes.stageNumber}>{stage.order}</span>
            <div className={classes.text}>
              <Title order={3}>{describeStage(stage)}</Title>
              {stage.position && <Detail>{stage.position}</Detail>}
              {stage.instructions && <p className={classes.instructions}>{stage.instructions}</p>}
              {stage.timedStrings.map((timedString, index) => (
                <div key={index} className={classes.timedString}>
                  <Text inherit fw={600}>
                    {describeString(timedString)}
                  </Text>
                  <Text inherit c="dimmed">
                    {timedString.instructions}
                  </Text>
                </div>
              ))}
              {stage.targetSheets.length > 0 && (
                <Text size="sm" fw={600} mt="xs">
                  {describeScoring(stage)}
                </Text>
              )}
            </div>
          </li>
        ))}
      </ol>
    </Card>
  );
}
