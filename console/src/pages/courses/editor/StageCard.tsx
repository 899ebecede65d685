import type { ReactElement } from 'react';
import type { MenuAction } from '~/components/molecules';
import type { StageProps } from './fields';

import { Divider, TextInput } from '@mantine/core';
import { useWatch } from 'react-hook-form';

import { ActionMenu, Card, SelectField, TextareaField, TextField } from '~/components/molecules';
import { buildOptions } from '~/hooks/forms/options';

import { countStageRounds } from './conversion';
import classes from './editor.module.css';
import { IntegerField, ListError } from './fields';
import { ScoringFields } from './ScoringFields';
import { StringFields } from './StringFields';

const UNIT_OPTIONS = buildOptions({ yard: 'Yards', feet: 'Feet' });

export function StageCard({
  control,
  stageIndex,
  actions,
}: StageProps & { actions: (MenuAction | false)[] }): ReactElement {
  const path = `stages.${stageIndex}` as const;
  const stage = useWatch({ control, name: path });
  const title = `Stage ${stageIndex + 1}`;

  return (
    <Card
      title={title}
      action={<ActionMenu label={`Actions for ${title.toLowerCase()}`} actions={actions} />}
    >
      <div className={classes.numberRow}>
        <IntegerField control={control} name={`${path}.distance`} label="Distance" max={1000} />
        <SelectField
          control={control}
          name={`${path}.distanceUnit`}
          label="Unit"
          data={UNIT_OPTIONS}
        />
        {stage.timedStrings.length > 0 ? (
          <TextInput
            label="Rounds"
            value={countStageRounds(stage)}
            description="From the strings"
            readOnly
          />
        ) : (
          <>
            <IntegerField control={control} name={`${path}.rounds`} label="Rounds" max={500} />
            <IntegerField
              control={control}
              name={`${path}.timeLimitSec`}
              label="Seconds (optional)"
              max={3600}
            />
          </>
        )}
      </div>
      {stage.timedStrings.length > 0 && <ListError control={control} name={`${path}.rounds`} />}
      <TextField
        control={control}
        name={`${path}.position`}
        label="Position (optional)"
        placeholder="Standing, from the holster"
      />
      <TextareaField
        control={control}
        name={`${path}.instructions`}
        label="Instructions (optional)"
        minRows={1}
      />
      <StringFields control={control} stageIndex={stageIndex} />
      <Divider />
      <ScoringFields control={control} stageIndex={stageIndex} />
    </Card>
  );
}
