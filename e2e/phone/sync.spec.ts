import type { TestCompany } from '../support/company';
import type { Phone } from '../support/phone';

import { SILHOUETTE_COURSE } from '../../dev/seed/demoCourses';
import { expect, test } from '../support/fixtures';
import { exportPageTexts } from '../support/pdf';
import { scoreAllStages, signAndSeal, startSession } from '../support/sessionFlow';

const WITHIN_ONE_MINUTE = { timeout: 60_000 };

/** Ends on Home, offline, with one sealed record. */
async function sealInAirplaneMode(company: TestCompany, phone: Phone) {
  const stages = SILHOUETTE_COURSE.stages.slice(0, 1);
  await Promise.all([company.addGuard(), company.addCourse({ stages })]);
  await phone.signIn(company.instructor);
  await phone.setDeviceSwitch('Network', false);
  await startSession(phone);
  await scoreAllStages(phone, 1);
  await signAndSeal(phone);
  await phone.pressButton('Back');
  await expect(phone.getButton(/^Waiting to sync: 1/)).toBeVisible();
}

async function expectSyncedRecord(company: TestCompany, phone: Phone) {
  await expect(phone.getButton(/^Waiting to sync: 0/)).toBeVisible(WITHIN_ONE_MINUTE);
  await phone.pressButton(/Marcus Bell/);
  await expect(phone.getText('Synced')).toBeVisible();
  expect(await company.adminApi.get('/sessions')).toMatchObject({
    items: [{ guardName: 'Marcus Bell' }],
  });
}

test('check 8: a record sealed offline syncs on reconnect and appears in the console', async ({
  adminPage,
  company,
  phone,
}) => {
  await sealInAirplaneMode(company, phone);

  await phone.setDeviceSwitch('Network', true);

  await expectSyncedRecord(company, phone);
  await adminPage.goto('/console/records');
  await expect(adminPage.getByRole('row', { name: /Marcus Bell/ })).toBeVisible();
});

test('check 8: it also syncs after a whole day offline', async ({ company, phone }) => {
  await phone.page.clock.install();
  await sealInAirplaneMode(company, phone);
  // Each jump fires the due timers once, so 24 of them would exhaust the five attempts.
  for (let hour = 0; hour < 24; hour += 1) await phone.page.clock.fastForward('01:00:00');

  await phone.setDeviceSwitch('Network', true);

  await expectSyncedRecord(company, phone);
});

test('check 8: it also syncs when the reconnect event never fires', async ({ company, phone }) => {
  await sealInAirplaneMode(company, phone);

  await phone.setDeviceSwitch('Deliver network events', false);
  await phone.setDeviceSwitch('Network', true);

  await expectSyncedRecord(company, phone);
});

test.describe('a refused record', () => {
  const json = { code: 'unknown_guard', message: 'This guard is not on the roster.' };

  test.beforeEach(async ({ company, phone }) => {
    await sealInAirplaneMode(company, phone);
    await phone.page.route('**/api/sessions', (route) => route.fulfill({ status: 422, json }), {
      times: 1,
    });
    await phone.setDeviceSwitch('Network', true);
    await phone.pressButton(/^1 item failed to sync/);
  });

  test('shows its cause, and Retry all uploads it', async ({ phone }) => {
    await expect(phone.getText(json.message)).toBeVisible();
    await phone.pressButton('Retry all');
    await expect(phone.getText('Everything is synced')).toBeVisible();
  });

  test('is exported as a PDF from Sync status', async ({ phone }) => {
    const [firstPageText] = await exportPageTexts(phone);
    expect(firstPageText).toContain('Marcus Bell');
  });

  test('is removed after a confirmation that names it', async ({ phone }) => {
    await phone.pressButton('Remove');
    await expect(phone.getText(/^The record of Marcus Bell \(Pass, /)).toBeVisible();

    await phone.frame.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

    await expect(phone.getText('Everything is synced')).toBeVisible();
  });
});

test('a record whose reply was lost is stored once', async ({ company, phone }) => {
  await sealInAirplaneMode(company, phone);
  await phone.page.route(
    '**/api/sessions',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.setDeviceSwitch('Network', true);
  await phone.pressButton(/^Waiting to sync/);

  await phone.pressButton('Retry Marcus Bell');

  await phone.pressButton('Back');
  await expectSyncedRecord(company, phone);
});
