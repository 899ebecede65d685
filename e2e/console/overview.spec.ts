import { expect, test } from '../support/fixtures';
import { addGuardDueIn, getCard, getRelativeDate, showIntegrityCheck } from '../support/rosterFlow';

const FIGURES = [
  { label: /^Qualified\s*2/i, expectedRows: [/Ana Cole/, /Ben Hale/] },
  { label: /^Due within 30 days\s*1/i, expectedRows: [/Ben Hale/] },
  { label: /^Overdue\s*1\s*Longest: 12 days/i, expectedRows: [/Cam Diaz/] },
  { label: /^Licenses expiring\s*1/i, expectedRows: [/Ana Cole/] },
];

test('a new company gets a checklist that follows its progress', async ({ adminPage, company }) => {
  const checklist = getCard(adminPage, 'Get ready for your first range day');
  await expect(checklist).toContainText('1 of 3 done');

  await company.addGuard();
  await company.addCourse();

  await expect(checklist).toBeHidden();
});

test('each figure links to its list', async ({ adminPage, company }) => {
  await addGuardDueIn(company, 200, { fullName: 'Ana Cole', licenseExpiry: getRelativeDate(40) });
  await addGuardDueIn(company, 5, { fullName: 'Ben Hale' });
  await addGuardDueIn(company, -12, { fullName: 'Cam Diaz' });

  for (const { label, expectedRows } of FIGURES) {
    await adminPage.goto('/console/');
    await adminPage.getByRole('link', { name: label }).click();
    await expect(adminPage.getByRole('row')).toHaveText([/Guard/, ...expectedRows]);
  }
});

test('a month of the chart links to the guards due in it', async ({ adminPage, company }) => {
  await addGuardDueIn(company, 200, { fullName: 'Ana Cole' });
  await addGuardDueIn(company, -12, { fullName: 'Cam Diaz' });

  await adminPage.getByRole('link', { name: ': 1 guard due' }).click();

  await expect(adminPage.getByRole('row')).toHaveText([/Guard/, /Ana Cole/]);
});

test('a synced record appears without a reload', async ({ adminPage, company }) => {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);

  const { sealHash } = await company.addRecord({ guard, course });

  await expect(getCard(adminPage, 'Latest records')).toContainText(sealHash.slice(0, 8));
});

test('a failed nightly check leads to the modified records', async ({ adminPage }) => {
  await showIntegrityCheck(adminPage, { modifiedCount: 2 });

  await expect(adminPage.getByRole('alert')).toContainText('2 records failed the nightly check');
  await adminPage.getByRole('link', { name: 'View records' }).click();
  await expect(adminPage).toHaveURL(/records\?status=modified/);
});

test('a clean nightly check says what it covered', async ({ adminPage }) => {
  await showIntegrityCheck(adminPage, { modifiedCount: 0 });

  await expect(adminPage.getByText('12 seals and 96 files intact')).toBeVisible();
});

test('a nightly check that stopped running is a warning', async ({ adminPage }) => {
  await showIntegrityCheck(adminPage, { checkedAt: `${getRelativeDate(-4)}T08:00:00.000Z` });

  await expect(adminPage.getByText('Ask whoever runs your server')).toBeVisible();
});
