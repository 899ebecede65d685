import { expect, test } from '../support/fixtures';
import { damageRawPhoto } from '../support/recordScenarios';
import { addGuardDueIn, getCard, getRelativeDate } from '../support/rosterFlow';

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

test.describe('the nightly check', () => {
  test('reports a damaged file and leads to its record', async ({ adminPage, company }) => {
    const course = await company.addCourse();
    const guard = await company.addGuard({ fullName: 'Priya Nair' });
    await damageRawPhoto(await company.addRecord({ guard, course }));
    await company.addRecord({ guard: await company.addGuard(), course, seed: 2 });

    await company.runIntegrityCheck();
    await adminPage.reload();

    await expect(adminPage.getByRole('alert')).toContainText('1 record failed the nightly check');
    await adminPage.getByRole('link', { name: 'View records' }).click();
    await expect(
      adminPage.getByRole('table', { name: 'Records', exact: true }).getByRole('row'),
    ).toHaveText([/Guard/, /Priya Nair.*Modified/]);
  });

  test('says what it found intact', async ({ adminPage, company }) => {
    await company.addRecord({ guard: await company.addGuard(), course: await company.addCourse() });

    await company.runIntegrityCheck();
    await adminPage.reload();

    await expect(adminPage.getByText('1 seal and 8 files intact')).toBeVisible();
  });

  test('is a warning once it has stopped running', async ({ adminPage, company }) => {
    await company.addRecord({ guard: await company.addGuard(), course: await company.addCourse() });
    await company.runIntegrityCheck();

    await adminPage.clock.setSystemTime(`${getRelativeDate(4)}T12:00:00Z`);
    await adminPage.reload();

    await expect(adminPage.getByText('Ask whoever runs your server')).toBeVisible();
  });
});
