import type { ReactElement } from 'react';
import type { CourseValues } from './formSchema';

import { Button } from '@mantine/core';
import { ArrowDown, ArrowUp, Copy, Plus, Trash2 } from 'lucide-react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { createNextStage } from './conversion';
import { ListError } from './fields';
import { StageCard } from './StageCard';

export function StageCards({
  onStageFocus,
}: {
  onStageFocus: (stageIndex: number) => void;
}): ReactElement {
  const { control, getValues } = useFormContext<CourseValues>();
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'stages' });

  return (
    <>
      {fields.map(({ id }, index) => (
        // A card's nested field arrays are bound to its index, so it remounts when that changes.
        <div
          key={`${id}.${index}`}
          onFocus={() => {
            onStageFocus(index);
          }}
        >
          <StageCard
            control={control}
            stageIndex={index}
            actions={[
              index > 0 && {
                label: 'Move up',
                icon: ArrowUp,
                onClick: () => {
                  move(index, index - 1);
                },
              },
              index < fields.length - 1 && {
                label: 'Move down',
                icon: ArrowDown,
                onClick: () => {
                  move(index, index + 1);
                },
              },
              {
                label: 'Duplicate',
                icon: Copy,
                onClick: () => {
                  insert(index + 1, getValues(`stages.${index}`));
                },
              },
              fields.length > 1 && {
                label: 'Remove',
                icon: Trash2,
                isDestructive: true,
                onClick: () => {
                  remove(index);
                },
              },
            ]}
          />
        </div>
      ))}
      <ListError control={control} name="stages" />
      <Button
        variant="default"
        leftSection={<Plus size={18} />}
        onClick={() => {
          append(createNextStage(getValues('stages').at(-1)));
        }}
      >
        Add stage
      </Button>
    </>
  );
}
