import type { ReactElement } from 'react';
import type { Course, CourseContent, CourseTemplate } from '~/data/services/courses';
import type { CourseControl, CourseValues } from './formSchema';

import { Button, List, SimpleGrid, Stack } from '@mantine/core';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useNavigate } from 'react-router';

import {
  Card,
  Notice,
  SelectField,
  SwitchField,
  TextareaField,
  TextField,
} from '~/components/molecules';
import { StateField, UnsavedChangesGuard } from '~/components/organisms';
import { buildOptions } from '~/hooks/forms/options';
import { FIREARM_TYPE_OPTIONS } from '~/hooks/forms/rosterFields';
import { useApiForm } from '~/hooks/forms/useApiForm';
import { getCoursePath } from '~/navigation/paths';

import classes from '../courses.module.css';
import { convertToCourse } from './conversion';
import { IntegerField } from './fields';
import { courseFormSchema } from './formSchema';
import { ScorePanel } from './ScorePanel';
import { StageCards } from './StageCards';

const TARGET_TYPE_OPTIONS = buildOptions({
  silhouette: 'Silhouette (B-27, B-29, B-34)',
  bullseye: 'Bullseye',
});

interface CourseEditorProps {
  initialValues: CourseValues;
  /** The template that the values come from, which the admin must confirm. */
  template?: CourseTemplate;
  submitLabel: string;
  publish: (course: CourseContent) => Promise<Course>;
}

function TemplateNotes({ template }: { template: CourseTemplate }): ReactElement {
  return (
    <Notice tone="warning" title="Check this template against the current rule before you publish">
      Source: {template.course.sourceCitation}.
      <List fz="inherit" mt={4} pr="md">
        {template.notes.map((note) => (
          <List.Item key={note}>{note}</List.Item>
        ))}
      </List>
    </Notice>
  );
}

function CourseFields({ control }: { control: CourseControl }): ReactElement {
  return (
    <Card title="Course">
      <TextField control={control} name="name" label="Name" />
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <StateField control={control} name="state" />
        <SelectField
          control={control}
          name="firearmType"
          label="Firearm type"
          data={FIREARM_TYPE_OPTIONS}
        />
        <SelectField
          control={control}
          name="targetType"
          label="Target type"
          data={TARGET_TYPE_OPTIONS}
        />
        <IntegerField
          control={control}
          name="requalMonths"
          label="Months until requalification"
          max={120}
        />
      </SimpleGrid>
      <TextareaField
        control={control}
        name="sourceCitation"
        label="Source (optional)"
        placeholder="The rule or manual that this course comes from"
        minRows={1}
      />
    </Card>
  );
}

export function CourseEditor({
  initialValues,
  template,
  submitLabel,
  publish,
}: CourseEditorProps): ReactElement {
  const navigate = useNavigate();
  const [stageIndex, setStageIndex] = useState(0);
  const form = useApiForm({
    schema: courseFormSchema,
    defaultValues: { ...initialValues, isSourceChecked: !template },
    submit: (values) => publish(convertToCourse(values)),
    successMessage: 'Published. Phones get it at their next refresh.',
    onSuccess: ({ id }) => void navigate(getCoursePath(id)),
  });
  const hasFieldErrors = Object.keys(form.formState.errors).some(
    (name) => name !== 'root' && name !== 'isSourceChecked',
  );

  return (
    <FormProvider {...form}>
      <div className={classes.columns}>
        <Stack gap="md">
          {template && <TemplateNotes template={template} />}
          <CourseFields control={form.control} />
          <StageCards onStageFocus={setStageIndex} />
        </Stack>
        <div className={classes.sidePanel}>
          <Card title="Scoring">
            <ScorePanel stageIndex={stageIndex} />
            {template && (
              <SwitchField
                control={form.control}
                name="isSourceChecked"
                label="I checked it against the current rule"
              />
            )}
            {hasFieldErrors && (
              <Notice tone="error">Not published. Correct the fields marked in red.</Notice>
            )}
            {form.errorMessage && <Notice tone="error">{form.errorMessage}</Notice>}
            {/* There is no form element, because Enter in a field must not publish a version. */}
            <Button loading={form.isSubmitting} onClick={form.onSubmit}>
              {submitLabel}
            </Button>
          </Card>
        </div>
      </div>
      {form.hasUnsavedChanges && <UnsavedChangesGuard />}
    </FormProvider>
  );
}
