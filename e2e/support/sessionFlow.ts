import type { Locator } from '@playwright/test';
import type { Firearm } from '@/domain/record';
import type { Phone } from './phone';

import { expect } from '@playwright/test';

import { generateTarget } from '../../dev/targets/generateTarget';

export const FIREARM: Firearm = { make: 'Glock', model: '17', serial: 'BKXT204', caliber: '9 mm' };
export const LOCATION = 'Bayside Range, bay 2';

const SIGNATURE_POINT_COUNT = 24;

export async function fillFirearm(scope: Locator, firearm: Firearm = FIREARM): Promise<void> {
  const { make, model, serial, caliber } = firearm;
  const values = { Make: make, Model: model, 'Serial number': serial, Caliber: caliber };
  for (const [label, value] of Object.entries(values)) {
    await scope.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

/** Goes from Home to Session setup. */
export async function pickGuard(phone: Phone, guardName = 'Marcus Bell'): Promise<void> {
  await phone.pressButton('New session');
  await phone.frame.getByRole('button', { name: `${guardName} No.` }).click();
}

/** Goes from Home to stage 1. The guard's state must have exactly one course. */
export async function startSession(
  phone: Phone,
  guardName = 'Marcus Bell',
  firearm: Firearm = FIREARM,
): Promise<void> {
  await pickGuard(phone, guardName);
  await phone.getField('Range location').fill(LOCATION);
  await fillFirearm(phone.frame, firearm);
  await phone.pressButton('Start session');
  await expect(phone.getText(/^Stage 1 of \d+$/)).toBeVisible();
}

/** Returns a clean silhouette with 10 holes. Each stage needs another `seed`. */
export async function createTargetPhoto(seed: number): Promise<Buffer> {
  return (await generateTarget({ seed, targetType: 'silhouette' })).jpeg;
}

/** Accepts the detector's proposal on the scoring screen, with any misses. */
export async function saveScore(phone: Phone): Promise<void> {
  await phone.pressButton('Save score');
  const missConfirmation = phone.getButton(/^Save with \d+ miss/);
  await expect(async () => {
    if (await missConfirmation.isVisible()) await missConfirmation.click();
    await expect(phone.getButton('Save score')).toBeHidden({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
}

/** Photographs and scores the Stage runner's current stage. */
export async function scoreStage(
  phone: Phone,
  jpeg: Buffer,
  buttonLabel = 'Capture target',
): Promise<void> {
  await phone.pressButton(buttonLabel);
  await phone.takePhoto(jpeg);
  await saveScore(phone);
}

/** Scores the stages of a plain course, from the first, and stays on the last. */
export async function scoreAllStages(phone: Phone, stageCount = 3): Promise<void> {
  for (let order = 1; order <= stageCount; order += 1) {
    if (order > 1) await phone.pressButton('Next stage');
    await expect(phone.getText(`Stage ${order} of ${stageCount}`)).toBeVisible();
    await scoreStage(phone, await createTargetPhoto(order));
  }
}

export function getSignaturePad(phone: Phone): Locator {
  return phone.frame.getByRole('img', { name: 'Signature pad' });
}

export async function drawSignature(phone: Phone, loopCount = 4): Promise<void> {
  const pad = getSignaturePad(phone);
  await pad.scrollIntoViewIfNeeded();
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad is not visible.');
  const { mouse } = phone.page;
  for (let index = 0; index <= SIGNATURE_POINT_COUNT; index += 1) {
    const progress = index / SIGNATURE_POINT_COUNT;
    const angle = progress * loopCount * 2 * Math.PI;
    await mouse.move(
      box.x + box.width * (0.15 + 0.7 * progress + 0.05 * Math.sin(angle)),
      box.y + box.height * (0.5 + (0.28 - 0.2 * progress) * Math.cos(angle)),
    );
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}

/** Signs and accepts on the Signatures screen. */
export async function signAs(phone: Phone, signer: 'Guard' | 'Trainer'): Promise<void> {
  await expect(phone.getText(`${signer} signature`)).toBeVisible();
  await drawSignature(phone, signer === 'Guard' ? 4 : 3);
  await phone.pressButton('Accept');
}

/** Collects both signatures on the Signatures screen, and waits for Review. */
export async function signBoth(phone: Phone): Promise<void> {
  await signAs(phone, 'Guard');
  await signAs(phone, 'Trainer');
  await expect(phone.getButton('Seal record')).toBeEnabled();
}

/** Seals from Review, and waits until Review has closed. */
export async function sealRecord(phone: Phone): Promise<void> {
  await phone.pressButton('Seal record');
  await phone.pressButton('Seal');
  await expect(phone.getText('Review and seal')).toBeHidden();
}

/** Goes from the scored last stage to the sealed record's detail. */
export async function signAndSeal(phone: Phone): Promise<void> {
  await phone.pressButton('Collect signatures');
  await signBoth(phone);
  await sealRecord(phone);
}

/** Goes from Home to the sealed record's detail, on the default three-stage course. */
export async function completeSession(phone: Phone, guardName = 'Marcus Bell'): Promise<void> {
  await startSession(phone, guardName);
  await scoreAllStages(phone);
  await signAndSeal(phone);
}
