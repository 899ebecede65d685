import { getButton, getRow, submitNewPassword } from './support/console';
import { expect, test } from './support/fixtures';
import { createEmail, waitForPasswordLink } from './support/mail';
import { addGuard, buildCourse, importRoster, ROSTER_HEADER } from './support/rosterFlow';
import { completeSession } from './support/sessionFlow';

test('check 2: a guard added in the console appears on the phone after a refresh', async ({
  adminPage,
  company,
  phone,
}) => {
  await phone.signIn(company.instructor);
  await phone.pressButton('New session');
  await expect(phone.getText(/has no guards yet/)).toBeVisible();

  await addGuard(adminPage, { fullName: 'Priya Nair', employeeNo: '00123' });
  await phone.pressButton('Refresh');

  await expect(phone.getButton(/Priya Nair.*00123.*FL/)).toBeVisible();
});

test('a new company goes from an empty roster to a voided record', async ({ adminPage, phone }) => {
  test.slow();
  const instructor = { email: createEmail('rosa'), password: 'a password of her own' };

  await test.step('the admin imports a roster, builds a course and invites an instructor', async () => {
    await importRoster(adminPage, `${ROSTER_HEADER}\nMarcus Bell,1042,Florida,G 1904417,6/30/2040`);
    await buildCourse(adminPage, 'Annual handgun course');
    await adminPage.goto('/console/team');
    await getButton(adminPage, 'Invite').click();
    await adminPage.getByLabel('Full name').fill('Rosa Delgado');
    await adminPage.getByLabel('Email', { exact: true }).fill(instructor.email);
    await getButton(adminPage, 'Send invitation').click();
    await expect(getRow(adminPage, 'Rosa Delgado')).toBeVisible();
    await adminPage.goto('/console/records');
    await expect(adminPage.getByText('No records yet')).toBeVisible();
  });

  await test.step('the instructor accepts, and seals a record offline', async () => {
    await phone.page.goto(await waitForPasswordLink(instructor.email));
    await submitNewPassword(phone.page, instructor.password);
    await expect(phone.page.getByText('Your password is set.')).toBeVisible();
    await phone.signIn(instructor);
    await expect(phone.getButton(/^Due to requalify: 1\./)).toBeVisible();
    await phone.setDeviceSwitch('Network', false);
    await completeSession(phone);
    await expect(phone.getText('Waiting')).toBeVisible();
  });

  await test.step('the record syncs, appears without a reload and verifies', async () => {
    await phone.setDeviceSwitch('Network', true);
    await getRow(adminPage, 'Marcus Bell').getByRole('link').first().click();
    await getButton(adminPage, 'Verify').click();
    await expect(adminPage.getByText('Intact', { exact: true })).toBeVisible();
  });

  await test.step('the admin voids it, and the phone shows that', async () => {
    await getButton(adminPage, 'Void').click();
    await adminPage.getByLabel('Reason').fill('Scored the wrong lane.');
    await getButton(adminPage, 'Void record').click();
    await expect(adminPage.getByRole('dialog')).toBeHidden();
    await phone.launch();
    await phone.pressButton(/Marcus Bell.*Voided/);
    await expect(phone.getText(/Scored the wrong lane/)).toBeVisible();
  });
});
