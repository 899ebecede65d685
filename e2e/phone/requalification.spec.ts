import type { TestCompany } from '../support/company';

import { expect, test } from '../support/fixtures';

async function addNewYearPass(company: TestCompany): Promise<void> {
  const [guard, course] = await Promise.all([
    company.addGuard(),
    company.addCourse({ requalMonths: 12 }),
  ]);
  await company.addRecord({ guard, course, sealedAt: '2026-01-01T16:00:00.000Z' });
}

test('check 10: a pass on January 1 is due on January 1 of the next year', async ({
  company,
  phone,
}) => {
  await addNewYearPass(company);
  await phone.signIn(company.instructor);

  await phone.pressButton(/Marcus Bell/);

  await expect(phone.getText('Jan 1, 2027')).toBeVisible();
});

for (const { localTime, section, dueCount } of [
  { localTime: '2026-12-01T23:30', section: 'Later', dueCount: 0 },
  { localTime: '2026-12-02T00:30', section: 'Due within 30 days', dueCount: 1 },
  { localTime: '2027-01-02T00:30', section: 'Overdue', dueCount: 1 },
]) {
  test(`check 10: at ${localTime} that guard is under "${section}", as Home counts`, async ({
    company,
    phone,
  }) => {
    await addNewYearPass(company);
    await phone.page.clock.setSystemTime(`${localTime}:00-05:00`);
    await phone.signIn(company.instructor);

    await phone.pressButton(new RegExp(`^Due to requalify: ${dueCount}\\.`));

    await expect(phone.getText(`${section} · 1`)).toBeVisible();
  });
}

test('a row of the requalification list starts that guard’s session', async ({
  company,
  phone,
}) => {
  await Promise.all([
    company.addGuard(),
    company.addGuard({ fullName: 'José Peña' }),
    company.addCourse(),
  ]);
  await phone.signIn(company.instructor);
  await phone.pressButton(/^Due to requalify/);

  await phone.getField('Search').fill('pena');
  await expect(phone.getText('Overdue · 1')).toBeVisible();
  await phone.pressButton(/José Peña/);

  await expect(phone.getButton(/^Start/)).toBeVisible();
  await expect(phone.getText(/José Peña/).first()).toBeVisible();
});
