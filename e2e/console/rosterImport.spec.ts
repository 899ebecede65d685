import { getButton, getRow } from '../support/console';
import { downloadBytes } from '../support/download';
import { expect, test } from '../support/fixtures';
import {
  addGuardDueIn,
  chooseRosterFile,
  importRoster,
  ROSTER_HEADER,
} from '../support/rosterFlow';

const MIXED_ROSTER = [
  ROSTER_HEADER,
  'José Peña,00123,Florida,G 1,3/4/2040',
  'Marcus Bell,7,FL,G 99,',
  'Tom Okafor,9,Ontario,,',
].join('\n');

test('the preview shows what is wrong, changed and new, by row', async ({ adminPage, company }) => {
  await company.addGuard({ employeeNo: '7', licenseNo: 'G 2' });

  await chooseRosterFile(adminPage, Buffer.from(MIXED_ROSTER, 'latin1'));

  await expect(adminPage.getByRole('row')).toHaveText([
    /Guard/,
    /Tom Okafor.*4.*Wrong.*“Ontario” is not a US state/,
    /Marcus Bell.*3.*Changed.*G 2 → G 99/,
    /José Peña.*00123.*Mar 4, 2040.*New/,
  ]);
});

test('importing skips the wrong rows', async ({ adminPage }) => {
  await importRoster(adminPage, MIXED_ROSTER);

  await expect(adminPage.getByRole('row')).toHaveText([/Guard/, /José Peña/, /Marcus Bell/]);
});

test('a file with day-first dates gets a message that names the row', async ({ adminPage }) => {
  await chooseRosterFile(adminPage, `${ROSTER_HEADER}\nAna Cole,1,FL,G 1,25/12/2040`);

  await expect(adminPage.getByRole('alert')).toContainText('Row 2 has “25/12/2040”');
});

test('a file over 10 MB is refused', async ({ adminPage }) => {
  await chooseRosterFile(adminPage, Buffer.alloc(11_000_000, 'a'));

  await expect(adminPage.getByRole('alert')).toContainText('over 10 MB');
});

test('an export has nothing to import', async ({ adminPage, company }) => {
  await addGuardDueIn(company, 100, { fullName: '=Ana Cole', employeeNo: '007' });
  await adminPage.goto('/console/guards');

  await chooseRosterFile(adminPage, await downloadBytes(adminPage, 'Export'));

  await expect(adminPage.getByText('There is nothing to import.')).toBeVisible();
});

test('the template can be filled in and imported', async ({ adminPage }) => {
  await adminPage.goto('/console/guards/import');
  const template = await downloadBytes(adminPage, 'Download template');

  await chooseRosterFile(adminPage, `${template.toString()}Ana Cole,1,FL,G 1,1/31/2040,,,`);
  await getButton(adminPage, 'Import 1 row').click();

  await expect(getRow(adminPage, 'Ana Cole')).toContainText('Never qualified');
});
