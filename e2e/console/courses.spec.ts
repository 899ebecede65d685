import type { Course } from '@/domain/roster';
import type { TestCompany } from '../support/company';

import { courseSnapshotSchema } from '@/domain/course';

import { chooseRowAction, getButton } from '../support/console';
import { expect, test } from '../support/fixtures';
import {
  buildCourse,
  fillCourse,
  getCard,
  getField,
  openTemplate,
  publishCourse,
  publishTemplate,
  submitDialog,
} from '../support/rosterFlow';

async function listCourses(company: TestCompany): Promise<Course[]> {
  const { items } = await company.instructorApi.get<{ items: Course[] }>('/courses');
  return items;
}

test('a built course has the form that a phone seals', async ({ adminPage, company }) => {
  await buildCourse(adminPage, 'Annual handgun');

  const [course] = await listCourses(company);
  expect(courseSnapshotSchema.strip().parse(course)).toMatchObject({
    maxScore: 300,
    passPercent: 70,
  });
});

test('the maximum score and the pass mark follow the stages', async ({ adminPage }) => {
  await fillCourse(adminPage, 'Annual handgun', 2);

  await expect(getCard(adminPage, 'Scoring')).toContainText('Maximum score200 points');
  await expect(getField(adminPage, 'Points to pass')).toHaveValue('140');
});

test('a pass mark typed as points sets the percent', async ({ adminPage }) => {
  await fillCourse(adminPage, 'Annual handgun');

  await getField(adminPage, 'Points to pass').fill('200');

  await expect(getField(adminPage, 'Percent to pass')).toHaveValue('66.7%');
});

test('the drawing shows the ring values as they are typed', async ({ adminPage }) => {
  await fillCourse(adminPage, 'Annual handgun', 1);

  await getField(adminPage, '7 ring').fill('4');

  await expect(adminPage.getByRole('img', { name: 'ring values 10, 10, 9, 8, 4' })).toBeVisible();
});

test('timed strings give the stage its rounds', async ({ adminPage }) => {
  await fillCourse(adminPage, 'Annual handgun', 1);

  await getButton(adminPage, 'Add timed string').click();
  const timedString = adminPage.getByRole('group', { name: 'String 1' });
  await getField(timedString, 'Rounds').fill('2');
  await getField(timedString, 'Seconds').fill('4');
  await getField(timedString, 'Times').fill('3');
  await publishCourse(adminPage, 'Annual handgun');

  await expect(getCard(adminPage, 'Stages')).toContainText(/6 rounds.*3 × 2 rounds in 4 s/);
});

test('an impossible course says why, and publishes once corrected', async ({ adminPage }) => {
  await fillCourse(adminPage, 'Annual handgun', 1);
  await getButton(adminPage, 'Add another target').click();
  await getField(adminPage, 'Most hits').first().fill('6');
  await getField(adminPage, 'Most hits').last().fill('6');

  await getButton(adminPage, 'Publish course').click();

  await expect(getCard(adminPage, 'Stage 1')).toContainText(
    'The targets take 12 hits, but the guard fires 10 rounds at them.',
  );
  await getField(adminPage, 'Most hits').last().fill('4');
  await publishCourse(adminPage, 'Annual handgun');
});

test('a stage keeps its strings when it moves', async ({ adminPage, company }) => {
  await openTemplate(adminPage, 'Florida Class G handgun');

  await chooseRowAction(adminPage, 'stage 1', 'Move down');
  await adminPage.getByLabel('I checked it against the current rule').check();
  await publishCourse(adminPage, 'Florida Class G handgun');

  const [course] = await listCourses(company);
  expect(course?.stages.map((stage) => stage.timedStrings.length)).toEqual([4, 1, 2, 1, 1, 3]);
});

for (const firearmType of ['handgun', 'shotgun', 'rifle']) {
  test(`the Florida ${firearmType} template publishes unchanged`, async ({
    adminPage,
    company,
  }) => {
    const { items } = await company.adminApi.get<{ items: { course: Course }[] }>(
      '/course-templates',
    );
    const template = items.find(({ course }) => course.firearmType === firearmType);

    await publishTemplate(adminPage, `Florida Class G ${firearmType}`);

    expect(await listCourses(company)).toMatchObject([template?.course]);
  });
}

test('a template must be checked before it is published', async ({ adminPage }) => {
  await openTemplate(adminPage, 'Florida Class G rifle');

  await getButton(adminPage, 'Publish course').click();

  await expect(
    adminPage.getByText('Check the course against the current rule first.'),
  ).toBeVisible();
});

test('an edit publishes a version and keeps the earlier one', async ({ adminPage, company }) => {
  const course = await company.addCourse();
  await adminPage.goto(`/console/courses/${course.id}/edit`);

  await getField(adminPage, 'Name').fill('Revised handgun');
  await publishCourse(adminPage, 'Revised handgun');
  await adminPage.getByRole('link', { name: 'Version 1' }).click();

  await expect(adminPage.getByRole('heading', { level: 1 })).toHaveText(course.name);
});

test('another admin’s version is not overwritten unasked', async ({ adminPage, company }) => {
  const { id, version, isArchived: _isArchived, ...content } = await company.addCourse();
  await adminPage.goto(`/console/courses/${id}/edit`);
  await getField(adminPage, 'Name').fill('My edit');

  await company.adminApi.post(`/courses/${id}/versions`, { ...content, baseVersion: version });
  await getButton(adminPage, 'Publish version 2').click();

  await expect(adminPage.getByRole('alert')).toContainText(
    'Another admin published a newer version',
  );
  await getButton(adminPage, 'Keep my changes').click();
  await publishCourse(adminPage, 'My edit');
});

test('a duplicate is a separate course', async ({ adminPage, company }) => {
  const course = await company.addCourse();
  await adminPage.goto('/console/courses');

  await chooseRowAction(adminPage, course.name, 'Duplicate');
  await publishCourse(adminPage, `${course.name} (copy)`);

  expect(await listCourses(company)).toMatchObject([{ version: 1 }, { version: 1 }]);
});

test('an archived course moves to its own list', async ({ adminPage, company }) => {
  const course = await company.addCourse();
  await adminPage.goto('/console/courses');

  await chooseRowAction(adminPage, course.name, 'Archive');
  await submitDialog(adminPage, 'Archive');

  await expect(getCard(adminPage, 'Archived')).toContainText(course.name);
});

test('leaving the editor with changes asks first', async ({ adminPage }) => {
  await fillCourse(adminPage, 'Annual handgun', 1);

  await adminPage.getByRole('link', { name: 'Guards', exact: true }).click();

  await expect(adminPage.getByRole('dialog')).toContainText('Discard your changes?');
});
