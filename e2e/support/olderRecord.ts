import type { TestCompany } from './company';
import type { Phone } from './phone';

import { expect } from '@playwright/test';

import { storeUnsyncedCopy } from './phoneStorage';
import { waitForServerRecords } from './serverRecords';

const KEPT_RECORD_COUNT = 20;

/** Ends on Home, with one synced record of Marcus Bell beyond those that the phone always keeps. */
export async function signInWithOlderRecord(company: TestCompany, phone: Phone): Promise<void> {
  const [guard, course] = await Promise.all([company.addGuard(), company.addCourse()]);
  const original = await company.addRecord({ guard, course });
  await phone.signIn(company.instructor);
  await expect(phone.getButton(/Marcus Bell/)).toBeVisible();
  for (let count = 0; count < KEPT_RECORD_COUNT; count += 1) {
    await storeUnsyncedCopy(phone, original);
  }
  await phone.launch();
  await waitForServerRecords(company, KEPT_RECORD_COUNT + 1);
  await expect(phone.getButton(/^Waiting to sync: 0/)).toBeVisible();
}
