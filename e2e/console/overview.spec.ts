import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  addGuardDueIn,
  chooseRosterFile,
  getCard,
  getRelativeDate,
  ROSTER_HEADER,
} from '../support/rosterFlow';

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

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the management pages have no serious accessibility violation in ${colorScheme}`, async ({
    adminPage,
    company,
  }) => {
    const [guard, course] = await Promise.all([
      addGuardDueIn(company, 5, { licenseExpiry: getRelativeDate(9) }),
      company.addCourse(),
    ]);
    await company.addRecord({ guard, course });
    await adminPage.emulateMedia({ colorScheme });
    const textsByPath = {
      '': 'Dana Whitfield',
      guards: 'Marcus Bell',
      [`guards/${guard.id}`]: 'Score history',
      'guards/import': 'Drop your roster here',
      licenses: 'Marcus Bell',
      courses: course.name,
      [`courses/${course.id}`]: 'Maximum score',
      'courses/new?template=florida-class-g-shotgun': 'Maximum score',
      reports: 'Marcus Bell',
      'reports/upcoming': 'Marcus Bell',
      'reports/results': 'Dana Whitfield',
    };

    for (const [path, text] of Object.entries(textsByPath)) {
      await adminPage.goto(`/console/${path}`);
      await expect(adminPage.getByText(text).first()).toBeVisible();
      await expectNoSeriousViolations(adminPage);
    }
    await chooseRosterFile(adminPage, `${ROSTER_HEADER}\nAna Cole,1,FL,,\nBen Hale,,FL,,`);
    await expect(adminPage.getByText('Ben Hale')).toBeVisible();
    await expectNoSeriousViolations(adminPage);
  });
}
