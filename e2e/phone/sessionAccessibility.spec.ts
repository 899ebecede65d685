import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  addFloridaCourse,
  addLineGuards,
  endSession,
  fillLineSetup,
  openLane,
  selectLine,
} from '../support/lineFlow';

test('the session screens have no serious accessibility violation', async ({ company, phone }) => {
  async function checkScreen(title: string): Promise<void> {
    await expect(phone.frame.getByRole('heading', { name: title })).toBeVisible();
    await expectNoSeriousViolations(phone.page);
  }
  await addLineGuards(company);
  await addFloridaCourse(company, 'handgun');
  await phone.signIn(company.instructor);

  await selectLine(phone);
  await checkScreen('Select the line');
  await phone.pressButton('Set up a line of 3');
  await fillLineSetup(phone);
  await checkScreen('Session setup');
  await phone.pressButton('Start the line');
  await checkScreen('Stage 1 of 6');
  await phone.pressButton('Log interruption');
  await checkScreen('Interruption log');
  await phone.pressButton('Back');
  await openLane(phone, 1);
  await endSession(phone, 'Withdrew', 'Injured hand.');
  await openLane(phone, 1);
  await phone.pressButton('Review and seal');
  await checkScreen('Review and seal');
  await phone.pressButton('Trainer signature missing');
  await checkScreen('Guard signature');
});
