import type { Page, Route } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { capturePhone } from './capture';

const ROSTER_URL = '**/api/roster*';

function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Injected fault.' } });
}

/** Leaves the matching requests unanswered, until the returned function fails them and all later ones. */
async function holdRequests(page: Page, urlPattern: string): Promise<() => void> {
  let failRequests = (): void => undefined;
  const failureSignaled = new Promise<void>((resolve) => {
    failRequests = resolve;
  });
  await page.route(urlPattern, async (route) => {
    await failureSignaled;
    await failRequest(route);
  });
  return failRequests;
}

test('the first roster download', async ({ company, phone }) => {
  await phone.page.route(ROSTER_URL, failRequest);
  await phone.signIn(company.instructor);
  await capturePhone(phone, 'home-without-roster');
  await phone.pressButton('New session');
  await capturePhone(phone, 'guard-picker-error');

  const failRequests = await holdRequests(phone.page, ROSTER_URL);
  await phone.pressButton('Try again');
  await capturePhone(phone, 'guard-picker-loading');
  failRequests();
  await phone.setDeviceSwitch('Network', false);
  await phone.pressButton('Try again');
  await capturePhone(phone, 'guard-picker-offline');
});

test('a record download', async ({ company, phone }) => {
  const { record } = await company.addRecord({
    guard: await company.addGuard(),
    course: await company.addCourse(),
  });
  await phone.signIn(company.instructor);
  const failRequests = await holdRequests(phone.page, `**/api/sessions/${record.id}*`);
  await phone.pressButton(/Marcus Bell/);
  await capturePhone(phone, 'record-loading');
  failRequests();
  await expect(phone.getButton('Try again')).toBeVisible();
  await capturePhone(phone, 'record-error');
});

test('an image download', async ({ company, phone }) => {
  await company.addRecord({ guard: await company.addGuard(), course: await company.addCourse() });
  const failRequests = await holdRequests(phone.page, '**/api/files/*');
  await phone.signIn(company.instructor);
  await phone.pressButton(/Marcus Bell/);
  await phone.pressButton(/^Targets: Stage 1/);
  await capturePhone(phone, 'record-image-loading');
  failRequests();
  await expect(phone.getButton('Try again')).toBeVisible();
  await capturePhone(phone, 'record-image-error');
  await phone.pressButton('Back');
  await capturePhone(phone, 'record-images-missing');
});

test('a screen that throws', async ({ company, phone }) => {
  await phone.signIn(company.instructor);
  await expect(phone.getText(/^Last sync/)).toBeVisible();
  // Sync status formats the time of the last sync while it renders.
  await phone.page.evaluate(() => Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'format'));
  await phone.pressButton(/^Waiting to sync/);
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await capturePhone(phone, 'crash');
});
