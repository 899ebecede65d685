import type { ReactElement } from 'react';
import type { StageProps } from './fields';
import type { CourseValues } from './formSchema';

import { ActionIcon, Group, Text } from '@mantine/core';
import { Minus, Plus } from 'lucide-react';
import { useFormContext, useWatch } from 'react-hook-form';

import { SILHOUETTE_RINGS } from '@/domain/ringTemplates';

import { IntegerField, ListError } from './fields';

const MAX_BULLSEYE_RING_COUNT = 20;
const SILHOUETTE_RING_LABELS = ['X ring', '10 ring', '9 ring', '8 ring', '7 ring'];
const FIELD_PROPS = { max: 100, w: 64, placeholder: '0' };

export function RingValueFields({ control, stageIndex }: StageProps): ReactElement {
  const { setValue } = useFormContext<CourseValues>();
  const name = `stages.${stageIndex}.ringValues` as const;
  const ringValues = useWatch({ control, name });
  const isSilhouette = useWatch({ control, name: 'targetType' }) === 'silhouette';
  const maxRingCount = isSilhouette ? SILHOUETTE_RINGS.length : MAX_BULLSEYE_RING_COUNT;

  function setRingValues(values: (number | null)[]): void {
    setValue(name, values, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <div role="group" aria-label="Points for each ring">
      <Text size="sm" c="dimmed" mb={4}>
        Points for each ring, from the center out{!isSilhouette && '. An X ring counts as a ring'}
      </Text>
      <Group gap="xs" align="start">
        {ringValues.map((_, index) => (
          <IntegerField
            key={index}
            control={control}
            name={`${name}.${index}`}
            label={
              (isSilhouette ? SILHOUETTE_RING_LABELS[index] : undefined) ?? `Ring ${index + 1}`
            }
            {...FIELD_PROPS}
          />
        ))}
        {isSilhouette && (
          <IntegerField
            control={control}
            name={`stages.${stageIndex}.silhouetteValue`}
            label="Figure"
            {...FIELD_PROPS}
          />
        )}
        <Group gap={4} mt={26}>
          {ringValues.length > 1 && (
            <ActionIcon
              aria-label="Remove the outer ring"
              onClick={() => {
                setRingValues(ringValues.slice(0, -1));
              }}
            >
              <Minus size={18} />
            </ActionIcon>
          )}
          {ringValues.length < maxRingCount && (
            <ActionIcon
              aria-label="Add an outer ring"
              onClick={() => {
                setRingValues([...ringValues, Math.max(0, (ringValues.at(-1) ?? 0) - 1)]);
              }}
            >
              <Plus size={18} />
            </ActionIcon>
          )}
        </Group>
      </Group>
      <ListError control={control} name={name} />
    </div>
  );
}
