import type { Stage } from '@/domain/course';

import { Column } from '@/components/atoms';

import { CountdownDial } from './CountdownDial';
import { StageBrief } from './StageBrief';
import { StageFigures } from './StageFigures';

const DIAL_DIAMETER = 216;

/** A stage without timed strings: one instruction and one time limit. */
export function PlainStage({ stage, timerKey }: { stage: Stage; timerKey: string }) {
  return (
    <>
      <StageFigures stage={stage} />
      <StageBrief stage={stage} />
      {stage.timeLimitSec !== null && (
        <Column align="center">
          <CountdownDial diameter={DIAL_DIAMETER} durationSec={stage.timeLimitSec} key={timerKey} />
        </Column>
      )}
    </>
  );
}
