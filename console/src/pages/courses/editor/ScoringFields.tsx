import type { ReactElement } from 'react';
import type { StageProps } from './fields';

import { Button, Group, Switch } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { formatCount } from '@/domain/formatting';
import { Detail } from '~/components/atoms';
import { TextField } from '~/components/molecules';

import { countScoredRounds, hasEditableHitCounts, SINGLE_SHEET } from './conversion';
import classes from './editor.module.css';
import { IntegerField, ListError, RemoveButton } from './fields';
import { RingValueFields } from './RingValueFields';

const MAX_SHEET_COUNT = 6;
const SHEET_PAIR = ['Right target', 'Left target'].map((label) => ({ label, maxHitCount: null }));

/** The sheets that are photographed after a stage, and what a hit on them is worth. */
export function ScoringFields({ control, stageIndex }: StageProps): ReactElement {
  const name = `stages.${stageIndex}.targetSheets` as const;
  const { fields, append, remove, replace } = useFieldArray({ control, name });
  const firearmType = useWatch({ control, name: 'firearmType' });
  const roundCount = useWatch({
    control,
    name: 'stages',
    compute: (stages) => countScoredRounds(stages, stageIndex),
  });
  const isScored = fields.length > 0;
  const hasSeveralSheets = fields.length > 1;
  const isEditable = hasEditableHitCounts(firearmType, fields.length);

  function removeSheet(index: number): void {
    // An only sheet has no name field, so it goes back to the default name.
    if (fields.length === 2) replace([SINGLE_SHEET]);
    else remove(index);
  }

  return (
    <>
      <Switch
        label="Photograph and score after this stage"
        description={
          isScored
            ? `Scores ${formatCount(roundCount, 'round')}.`
            : 'These rounds are scored on a later stage’s targets.'
        }
        checked={isScored}
        onChange={() => {
          replace(isScored ? [] : [SINGLE_SHEET]);
        }}
      />
      {isScored && <RingValueFields control={control} stageIndex={stageIndex} />}
      {isEditable &&
        fields.map(({ id }, index) => (
          <Group
            key={id}
            role="group"
            aria-label={`Target ${index + 1}`}
            gap="xs"
            align="start"
            wrap="nowrap"
          >
            {hasSeveralSheets && (
              <TextField
                control={control}
                name={`${name}.${index}.label`}
                label={`Target ${index + 1}`}
                flex={1}
              />
            )}
            <IntegerField
              control={control}
              name={`${name}.${index}.maxHitCount`}
              label="Most hits"
              max={500}
              w={110}
            />
            {hasSeveralSheets && (
              <RemoveButton
                label={`Remove target ${index + 1}`}
                onClick={() => {
                  removeSheet(index);
                }}
              />
            )}
          </Group>
        ))}
      {isScored && firearmType === 'shotgun' && <Detail>Count each pellet as one hit.</Detail>}
      {!isEditable && roundCount > 0 && (
        <ListError control={control} name={`${name}.0.maxHitCount`} />
      )}
      <ListError control={control} name={name} />
      {isScored && fields.length < MAX_SHEET_COUNT && (
        <Button
          size="xs"
          variant="light"
          leftSection={<Plus size={16} />}
          className={classes.addButton}
          onClick={() => {
            if (hasSeveralSheets) append({ label: '', maxHitCount: null });
            else replace(SHEET_PAIR);
          }}
        >
          Add another target
        </Button>
      )}
    </>
  );
}
