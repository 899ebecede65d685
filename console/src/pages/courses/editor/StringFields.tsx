import type { ReactElement } from 'react';
import type { StageProps } from './fields';

import { Button, Text } from '@mantine/core';
import { Timer } from 'lucide-react';
import { useFieldArray } from 'react-hook-form';

import { TextareaField } from '~/components/molecules';

import classes from './editor.module.css';
import { IntegerField, ListError, RemoveButton } from './fields';

const BLANK_STRING = { roundCount: null, timeLimitSec: null, repeatCount: 1, instructions: '' };

export function StringFields({ control, stageIndex }: StageProps): ReactElement {
  const name = `stages.${stageIndex}.timedStrings` as const;
  const { fields, append, remove } = useFieldArray({ control, name });

  return (
    <>
      {fields.map(({ id }, index) => (
        <div
          key={id}
          role="group"
          aria-label={`String ${index + 1}`}
          className={classes.timedString}
        >
          <Text size="sm" fw={700} className={classes.stringTitle}>
            String {index + 1}
          </Text>
          <IntegerField
            control={control}
            name={`${name}.${index}.roundCount`}
            label="Rounds"
            max={500}
          />
          <IntegerField
            control={control}
            name={`${name}.${index}.timeLimitSec`}
            label="Seconds"
            max={3600}
          />
          <IntegerField
            control={control}
            name={`${name}.${index}.repeatCount`}
            label="Times"
            max={100}
          />
          <RemoveButton
            label={`Remove string ${index + 1}`}
            onClick={() => {
              remove(index);
            }}
          />
          <TextareaField
            control={control}
            name={`${name}.${index}.instructions`}
            label="Command to read aloud"
            minRows={1}
            className={classes.command}
          />
        </div>
      ))}
      <ListError control={control} name={name} />
      <Button
        size="xs"
        variant="light"
        leftSection={<Timer size={16} />}
        className={classes.addButton}
        onClick={() => {
          append(BLANK_STRING);
        }}
      >
        Add timed string
      </Button>
    </>
  );
}
