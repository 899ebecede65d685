import { chooseOption, chooseRowAction, getButton, getRow } from '../support/console';
import { expect, test } from '../support/fixtures';
import { getCard, getField, getRelativeDate, submitDialog } from '../support/rosterFlow';

const LICENSE_NAME = 'Marcus Bell’s Florida license';

test('adds a pending license with its firearm types', async ({ adminPage, company }) => {
  await company.addGuard();
  await adminPage.goto('/console/licenses');

  await getButton(adminPage, 'Add license').click();
  const dialog = adminPage.getByRole('dialog');
  await chooseOption(adminPage, 'Guard', 'Marcus Bell');
  await dialog.getByRole('combobox', { name: 'State' }).click();
  await adminPage.getByRole('option', { name: 'Texas' }).click();
  await dialog.getByLabel('Shotgun').check();
  await submitDialog(adminPage, 'Add license');

  await expect(getRow(adminPage, 'Texas')).toContainText(/Handgun, shotgun.*Pending/);
});

test('a renewal ends the expired status and keeps the earlier term', async ({
  adminPage,
  company,
}) => {
  const guard = await company.addGuard({ licenseExpiry: '2020-01-31' });
  await adminPage.goto(`/console/guards/${guard.id}`);

  await chooseRowAction(adminPage, LICENSE_NAME, 'Renew');
  await adminPage.getByLabel('New expiry').fill('2040-01-31');
  await submitDialog(adminPage, 'Save');

  await expect(getCard(adminPage, 'Licenses')).toContainText(
    /Jan 31, 2040.*Earlier term to Jan 31, 2020.*Current/,
  );
  await expect(adminPage.getByText('License expired')).toHaveCount(0);
});

test('a pending license gets its number and expiry', async ({ adminPage, company }) => {
  await company.addGuard({ licenseNo: null, licenseExpiry: null });
  await adminPage.goto('/console/licenses');

  await chooseRowAction(adminPage, LICENSE_NAME, 'Enter number and expiry');
  await adminPage.getByLabel('New expiry').fill('2040-01-31');
  await getField(adminPage, 'License number').fill('G 55');
  await submitDialog(adminPage, 'Save');

  await expect(getRow(adminPage, 'G 55')).toContainText('Current');
});

test('filters by state and expiry', async ({ adminPage, company }) => {
  const licenseExpiry = getRelativeDate(10);
  await company.addGuard({ fullName: 'Ana Cole', licenseState: 'TX', licenseExpiry });
  await company.addGuard({ fullName: 'Ben Hale', licenseState: 'TX' });
  await company.addGuard({ fullName: 'Cam Diaz', licenseExpiry });
  await adminPage.goto('/console/licenses');

  await chooseOption(adminPage, 'State', 'Texas');
  await chooseOption(adminPage, 'Expiry', 'Within 60 days');

  await expect(adminPage.getByRole('row')).toHaveText([/Guard/, /Ana Cole/]);
});
