import type { ReactElement } from 'react';
import type { CourseValues } from './formSchema';

import { NumberInput, SimpleGrid } from '@mantine/core';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { computePassingScore, computePercent } from '@/domain/scoring';
import { NumberField } from '~/components/molecules';

import { SheetList } from '../SheetList';
import { TargetDrawing } from '../TargetDrawing';
import { convertToCourse } from './conversion';

/** The target, the maximum score, and the pass mark, which can be typed as points or as percent. */
export function ScorePanel({ stageIndex }: { stageIndex: number }): ReactElement {
  const { control, setValue } = useFormContext<CourseValues>();
  const course = useWatch({ control, compute: convertToCourse });
  // While the field has focus it shows what is typed, which may not be a pass mark yet.
  const [typedPoints, setTypedPoints] = useState<number | string | null>(null);

  function setPassingScore(points: number | string): void {
    setTypedPoints(points);
    const passPercent = typeof points === 'number' ? computePercent(points, course.maxScore) : null;
    setValue('passPercent', passPercent, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <TargetDrawing course={course} stageIndex={stageIndex} />
      <SheetList course={course} />
      <SimpleGrid cols={2} spacing="xs">
        <NumberInput
          label="Points to pass"
          hideControls
          allowDecimal={false}
          allowNegative={false}
          clampBehavior="strict"
          max={course.maxScore}
          disabled={course.maxScore === 0}
          value={typedPoints ?? computePassingScore(course)}
          onValueChange={({ floatValue }, { source }) => {
            if (String(source) === 'event') setPassingScore(floatValue ?? '');
          }}
          onBlur={() => {
            setTypedPoints(null);
          }}
        />
        <NumberField
          control={control}
          name="passPercent"
          label="Percent to pass"
          suffix="%"
          decimalScale={1}
          clampBehavior="strict"
          max={100}
        />
      </SimpleGrid>
    </>
  );
}
