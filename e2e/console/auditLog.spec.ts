import { chooseOption, getButton, getRow } from '../support/console';
import { expect, test } from '../support/fixtures';

test('a void reads as a sentence with its reason', async ({ adminPage, company }) => {
  const [guard, course] = [await company.addGuard(), await company.addCourse({ name: 'Annual' })];
  const { record } = await company.addRecord({ guard, course });
  await company.adminApi.post(`/sessions/${record.id}/void`, { reason: 'Wrong lane.' });
  await adminPage.goto('/console/audit-log');

  await chooseOption(adminPage, 'Event', 'Voided records');

  await expect(adminPage.locator('tbody tr')).toHaveText([
    /Jo Mercer voided the record of Marcus Bell, Annual.*Reason: Wrong lane\./,
  ]);
});

test('an entry links to its guard', async ({ adminPage, company }) => {
  const guard = await company.addGuard();
  await adminPage.goto('/console/audit-log');

  await adminPage.getByRole('link', { name: 'Marcus Bell' }).click();

  await expect(adminPage).toHaveURL(`/console/guards/${guard.id}`);
});

test('a search stays in the URL through a reload', async ({ adminPage, company }) => {
  await company.addGuard({ fullName: 'José Peña' });
  await company.addGuard({ fullName: 'Marcus Bell' });
  await adminPage.goto('/console/audit-log');
  await adminPage.getByRole('searchbox').fill('pena');
  await expect(adminPage).toHaveURL(/search=pena/);

  await adminPage.reload();

  await expect(adminPage.locator('tbody tr')).toHaveText([/added José Peña to the roster/]);
});

test('filters that match nothing can be cleared', async ({ adminPage, company }) => {
  await company.addGuard();
  await adminPage.goto('/console/audit-log');
  await adminPage.getByLabel('To', { exact: true }).fill('2020-01-01');

  await getButton(adminPage, 'Clear filters').click();

  await expect(getRow(adminPage, 'Marcus Bell')).toBeVisible();
});

test('a page past the end falls back to the last page', async ({ adminPage, company }) => {
  for (let index = 0; index < 26; index += 1) await company.addGuard();

  await adminPage.goto('/console/audit-log?page=9&kind=unknown');

  await expect(adminPage).toHaveURL(/page=2/);
  await expect(adminPage.locator('tbody tr')).toHaveCount(1);
});
