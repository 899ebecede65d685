import type { Course } from '@/domain/roster';
import type { CourseDraft } from '../../dev/apiClient';
import type { TestCompany } from './company';
import type { Phone } from './phone';

import { expect } from '@playwright/test';

import { fillFirearm, FIREARM, LOCATION, sealRecord, signAs } from './sessionFlow';

export const LINE_GUARD_NAMES = ['Marcus Bell', 'Priya Nair', 'Tom Okafor'];

export async function addFloridaCourse(
  company: TestCompany,
  firearmType: Course['firearmType'],
): Promise<Course> {
  const { items } = await company.adminApi.get<{ items: { id: string; course: CourseDraft }[] }>(
    '/course-templates',
  );
  const template = items.find(({ id }) => id === `florida-class-g-${firearmType}`);
  if (!template) throw new Error(`No Florida template has firearmType ${firearmType}.`);
  return company.adminApi.addCourse(template.course);
}

export async function addLineGuards(company: TestCompany): Promise<void> {
  for (const fullName of LINE_GUARD_NAMES) await company.addGuard({ fullName });
}

/** Goes from Home to the Guard picker, with `guardNames` selected. */
export async function selectLine(phone: Phone, guardNames = LINE_GUARD_NAMES): Promise<void> {
  await phone.pressButton('New session');
  await phone.pressButton('Run a firing line');
  for (const name of guardNames) await phone.frame.getByRole('checkbox', { name }).click();
}

export async function fillLineSetup(phone: Phone, guardNames = LINE_GUARD_NAMES): Promise<void> {
  await phone.getField('Range location').fill(LOCATION);
  for (const [index, name] of guardNames.entries()) {
    const serial = `BKXT30${index + 1}`;
    await fillFirearm(phone.frame.getByRole('group', { name }), { ...FIREARM, serial });
  }
}

/** Goes from Home to stage 1, with the guards in lanes 1, 2, 3 and so on. */
export async function startLine(phone: Phone, guardNames = LINE_GUARD_NAMES): Promise<void> {
  await selectLine(phone, guardNames);
  await phone.pressButton(`Set up a line of ${guardNames.length}`);
  await fillLineSetup(phone, guardNames);
  await phone.pressButton('Start the line');
  await expect(phone.getText(/^Stage 1 of \d+$/)).toBeVisible();
}

export async function chooseOption(phone: Phone, name: string): Promise<void> {
  await phone.frame.getByRole('radio', { name, exact: true }).click();
}

export async function goToStage(phone: Phone, stageOrder: number): Promise<void> {
  await phone.pressButton('Session menu');
  await chooseOption(phone, `Stage ${stageOrder}`);
  await expect(phone.getText(new RegExp(`^Stage ${stageOrder} of`))).toBeVisible();
}

export async function openLane(phone: Phone, laneNumber: number): Promise<void> {
  await phone.pressButton(new RegExp(`^Lane ${laneNumber} · `));
}

/** Ends the session from an open session menu, lane menu or Review. */
export async function endSession(
  phone: Phone,
  type: 'Disqualified' | 'Withdrew',
  reason: string,
): Promise<void> {
  await phone.pressButton(/^End session/);
  await chooseOption(phone, type);
  await phone.getField('Reason').fill(reason);
  await phone.pressButton('End as a fail');
  await expect(phone.getButton('End as a fail')).toBeHidden();
}

/** Seals a session that ended early, from the line summary. */
export async function sealEndedLane(phone: Phone, laneNumber: number): Promise<void> {
  await phone.pressButton(`Sign lane ${laneNumber}`);
  await phone.pressButton('The guard does not sign');
  await signAs(phone, 'Trainer');
  await sealRecord(phone);
}

/** Takes one photo on the "Photograph all lanes" screen. */
export async function photographLane(
  phone: Phone,
  laneNumber: number,
  jpeg: Buffer,
): Promise<void> {
  await phone.pressButton(`Photograph lane ${laneNumber}`);
  await phone.takePhoto(jpeg);
}
