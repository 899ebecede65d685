import { chooseOption, chooseRowAction, getButton, getRow } from '../support/console';
import { expect, test } from '../support/fixtures';
import {
  addGuard,
  addGuardDueIn,
  getCard,
  getField,
  getRelativeDate,
  submitDialog,
  submitNewGuard,
} from '../support/rosterFlow';

test('a new guard has never qualified and holds a pending license', async ({ adminPage }) => {
  await addGuard(adminPage, { fullName: 'Elena Ruiz', employeeNo: '007' });

  await expect(getCard(adminPage, 'Qualifications')).toContainText('Never qualified');
  await expect(getCard(adminPage, 'Licenses')).toContainText('Pending');
});

test('a taken employee number is refused at its field', async ({ adminPage, company }) => {
  await company.addGuard({ employeeNo: '007' });

  await submitNewGuard(adminPage, { fullName: 'Elena Ruiz', employeeNo: '007' });

  await expect(getField(adminPage, 'Employee number')).toHaveAccessibleDescription(
    'Another guard has this employee number.',
  );
});

test('search ignores accents and survives a reload', async ({ adminPage, company }) => {
  await company.addGuard({ fullName: 'Đức Nguyễn' });
  await company.addGuard({ fullName: 'Marcus Bell' });
  await adminPage.goto('/console/guards');

  await adminPage.getByLabel('Search guards').fill('duc nguyen');
  await adminPage.waitForURL(/search=/);
  await adminPage.reload();

  await expect(adminPage.getByRole('row')).toHaveText([/Guard/, /Đức Nguyễn/]);
});

test('sorting by due date puts an overdue guard first', async ({ adminPage, company }) => {
  await addGuardDueIn(company, 200, { fullName: 'Ana Cole' });
  await addGuardDueIn(company, -3, { fullName: 'Zoe Hart' });
  await adminPage.goto('/console/guards');

  await getButton(adminPage, 'Requalification due').click();

  await expect(adminPage.getByRole('row')).toHaveText([/Guard/, /Zoe Hart.*Overdue/, /Ana Cole/]);
});

test('an edit shows on the guard’s page', async ({ adminPage, company }) => {
  const guard = await company.addGuard();
  await adminPage.goto(`/console/guards/${guard.id}`);

  await getButton(adminPage, 'Edit').click();
  await getField(adminPage, 'Full name').fill('Marcus Peña');
  await submitDialog(adminPage, 'Save');

  await expect(adminPage.getByRole('heading', { level: 1 })).toHaveText('Marcus Peña');
});

test('an impossible date in an optional field is refused, not dropped', async ({
  adminPage,
  company,
}) => {
  const guard = await company.addGuard();
  await adminPage.goto(`/console/guards/${guard.id}`);
  await getButton(adminPage, 'Edit').click();
  await expect(getField(adminPage, 'Full name')).toBeFocused();

  await adminPage.getByLabel('Hired').pressSequentially('02302021');
  await submitDialog(adminPage, 'Save');

  await expect(adminPage.getByLabel('Hired')).toHaveAccessibleDescription(/Enter a complete date/);
});

test('a deactivated guard is listed only as inactive', async ({ adminPage, company }) => {
  const guard = await company.addGuard();
  await adminPage.goto(`/console/guards/${guard.id}`);

  await chooseRowAction(adminPage, 'Marcus Bell', 'Deactivate');
  await submitDialog(adminPage, 'Deactivate');
  await expect(getButton(adminPage, 'Reactivate')).toBeVisible();
  await adminPage.goto('/console/guards');

  await expect(adminPage.getByText('No active guards')).toBeVisible();
  await chooseOption(adminPage, 'Status', 'Active and inactive');
  await expect(getRow(adminPage, 'Marcus Bell')).toContainText('Inactive');
});

test('a prior qualification qualifies the guard for 12 months', async ({ adminPage, company }) => {
  const guard = await company.addGuard();
  await adminPage.goto(`/console/guards/${guard.id}`);

  await getButton(adminPage, 'Enter prior qualification').click();
  await adminPage.getByLabel('Qualified on').fill(getRelativeDate(-30));
  await submitDialog(adminPage, 'Save');

  await expect(getRow(adminPage, 'Florida handgun')).toContainText(
    /Entered by admin.*In 33\d days.*Qualified/,
  );
});

test('an adjusted due date shows its reason', async ({ adminPage, company }) => {
  const guard = await addGuardDueIn(company, -3);
  await adminPage.goto(`/console/guards/${guard.id}`);

  await chooseRowAction(adminPage, 'Florida handgun', 'Adjust due date');
  await adminPage.getByLabel('Requalification due').fill(getRelativeDate(20));
  await getField(adminPage, 'Reason').fill('Military leave');
  await submitDialog(adminPage, 'Adjust due date');

  await expect(getRow(adminPage, 'Florida handgun')).toContainText(/Military leave.*Due soon/);
});

test('a synced record appears on the open guard page', async ({ adminPage, company }) => {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);
  await adminPage.goto(`/console/guards/${guard.id}`);
  await expect(adminPage.getByText('No records yet')).toBeVisible();

  await company.addRecord({ guard, course });

  await expect(getCard(adminPage, 'Records')).toContainText(course.name);
  await expect(getCard(adminPage, 'Score history')).toBeVisible();
});

test('a guard’s page files a deletion request for that guard', async ({ adminPage, company }) => {
  const guard = await company.addGuard();
  await adminPage.goto(`/console/guards/${guard.id}`);

  await chooseRowAction(adminPage, 'Marcus Bell', 'File a deletion request');
  await submitDialog(adminPage, 'File request');

  await expect(getRow(adminPage, 'Marcus Bell')).toBeVisible();
});

test('an unknown guard is not found', async ({ adminPage }) => {
  await adminPage.goto('/console/guards/00000000-0000-4000-8000-000000000000');

  await expect(adminPage.getByText('Guard not found')).toBeVisible();
});
