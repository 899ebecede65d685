import { chooseOption, getRow } from '../support/console';
import { downloadBytes } from '../support/download';
import { expect, test } from '../support/fixtures';
import { addGuardDueIn, getCard, getRelativeDate } from '../support/rosterFlow';

test('compliance as of an earlier date shows the status of that day', async ({
  adminPage,
  company,
}) => {
  await addGuardDueIn(company, -12);
  await adminPage.goto('/console/reports');
  await expect(getRow(adminPage, 'Marcus Bell')).toContainText('Overdue');

  await adminPage.getByLabel('As of').fill(getRelativeDate(-100));

  await expect(getRow(adminPage, 'Marcus Bell')).toContainText('Qualified');
});

test('the compliance CSV follows the filters', async ({ adminPage, company }) => {
  await company.addGuard({ fullName: 'José Peña', licenseState: 'TX' });
  await company.addGuard({ fullName: 'Marcus Bell' });
  await adminPage.goto('/console/reports');

  await chooseOption(adminPage, 'State', 'Texas');
  const csv = await downloadBytes(adminPage, 'CSV');

  expect(csv.toString().trim().split('\n')).toEqual([
    expect.any(String),
    expect.stringContaining('José Peña'),
  ]);
});

test('a longer period brings a later requalification into view', async ({ adminPage, company }) => {
  await addGuardDueIn(company, 120);
  await adminPage.goto('/console/reports/upcoming');
  await expect(adminPage.getByText('Nothing is coming up')).toBeVisible();

  await chooseOption(adminPage, 'Period', 'Next 180 days');

  await expect(getRow(adminPage, 'Marcus Bell')).toContainText('In 120 days');
});

test('the results of a course link to its records', async ({ adminPage, company }) => {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);
  await company.addRecord({ guard, course });
  await adminPage.goto('/console/reports/results');

  await getCard(adminPage, 'By course').getByRole('link', { name: course.name }).click();

  await expect(getRow(adminPage, 'Marcus Bell')).toBeVisible();
});

test('a period that ends before it starts says so', async ({ adminPage }) => {
  await adminPage.goto('/console/reports/results?fromDate=2026-02-01&toDate=2026-01-01');

  await expect(adminPage.getByText('The period starts after it ends.')).toBeVisible();
});

for (const reportName of ['compliance', 'upcoming', 'results']) {
  test(`the ${reportName} report downloads as a PDF`, async ({ adminPage }) => {
    await adminPage.goto(`/console/reports/${reportName}`);

    const pdf = await downloadBytes(adminPage, 'PDF');

    expect(pdf.toString('latin1', 0, 5)).toBe('%PDF-');
  });
}
