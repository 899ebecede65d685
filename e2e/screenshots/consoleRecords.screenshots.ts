import { test } from '../support/fixtures';
import { addCorrection, addRefiredRecord, damageRawPhoto } from '../support/recordScenarios';
import { LONG_NAME } from './capture';
import { captureConsole, captureWithText } from './consoleCapture';

test('console record list and details', async ({ adminPage: page, company }) => {
  await page.goto('/console/records');
  await captureWithText(page, 'No records yet', 'records-empty');

  const course = await company.addCourse();
  const [marcus, priya, tom, maria] = [
    { course, guard: await company.addGuard() },
    { course, guard: await company.addGuard({ fullName: 'Priya Nair' }), seed: 2 },
    { course, guard: await company.addGuard({ fullName: 'Tom Okafor' }), seed: 3 },
    { course, guard: await company.addGuard({ fullName: LONG_NAME }), seed: 4 },
  ];
  const refired = await addRefiredRecord(company, marcus);
  const original = await company.addRecord({ ...priya, sealedAt: '2026-11-03T16:00:00Z' });
  await addCorrection(company, { ...priya, sealedAt: '2026-11-04T16:00:00Z' }, original);
  const termination = { type: 'disqualified', reason: 'Swept the line while holstering.' } as const;
  const terminated = await company.addRecord({
    ...tom,
    sealedAt: '2026-10-12T15:00:00Z',
    content: { termination, targetImages: [] },
  });
  await company.addRecord({ ...tom, sealedAt: '2026-10-12T17:00:00Z' });
  const flagged = await company.addRecord({ ...maria, sealedAt: '2099-01-05T17:00:00Z' });

  await page.goto(`/console/records/${refired.record.id}`);
  await page.getByRole('button', { name: 'Verify' }).click();
  await captureWithText(page, 'Intact', 'record');
  await page.getByRole('button', { name: 'Enlarge Stage 1 superseded scored image' }).click();
  await captureWithText(page, 'Actual size', 'record-photo');

  await page.goto(`/console/records/${terminated.record.id}`);
  await captureWithText(page, 'Swept the line', 'record-terminated');

  await page.goto(`/console/records/${original.record.id}`);
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await page.getByLabel('Reason').fill('Replaced by the correction of November 4.');
  await captureConsole(page, 'record-void-dialog');
  await page.getByRole('button', { name: 'Void record' }).click();
  await captureWithText(page, 'Voided by', 'record-voided');

  await damageRawPhoto(flagged);
  await page.goto(`/console/records/${flagged.record.id}`);
  await page.getByRole('button', { name: 'Verify' }).click();
  await captureWithText(page, 'is missing or differs', 'record-modified');

  await page.goto('/console/records');
  await captureWithText(page, 'Attempt 2', 'records');
  await page.getByRole('button', { name: 'Export for audit' }).click();
  await captureWithText(page, 'Export 6 records', 'records-export');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/console/records');
  await captureWithText(page, 'Attempt 2', 'records-narrow');
  await page.goto(`/console/records/${refired.record.id}`);
  await captureWithText(page, 'Details', 'record-narrow');
});

test('console records without content', async ({ adminPage: page, company }) => {
  const guard = await company.addGuard();
  const { record } = await company.addRecord({ guard, course: await company.addCourse() });
  const recordPath = `/console/records/${record.id}`;

  await page.goto('/console/records?search=nobody');
  await captureWithText(page, 'No matches', 'records-no-match');
  await page.goto('/console/records/unknown');
  await captureWithText(page, 'Record not found', 'record-not-found');

  await page.route(`**/sessions/${record.id}`, (route) =>
    route.fulfill({ status: 409, json: { code: 'record_damaged', message: '' } }),
  );
  await page.goto(recordPath);
  await captureWithText(page, 'can’t be read', 'record-damaged');
  await page.unrouteAll();

  await company.eraseGuard(guard);
  await page.goto(recordPath);
  await captureWithText(page, 'This record was erased', 'record-erased');
});
