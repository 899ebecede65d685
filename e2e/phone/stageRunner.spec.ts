import { test as base, expect } from '../support/fixtures';
import { addFloridaCourse, chooseOption, endSession, goToStage } from '../support/lineFlow';
import { waitForServerRecords } from '../support/serverRecords';
import { sealRecord, signAs, startSession } from '../support/sessionFlow';

const test = base.extend({
  /** On stage 1 of the Florida handgun course: three strings of two rounds in four seconds. */
  async phone({ company, phone }, use) {
    await company.addGuard();
    await addFloridaCourse(company, 'handgun');
    await phone.signIn(company.instructor);
    await startSession(phone);
    await use(phone);
  },
});

test('the screen stays awake during a stage', async ({ phone }) => {
  await expect(phone.page.getByText('Keeping the screen awake')).toBeVisible();

  await phone.pressButton('Back');

  await expect(phone.page.getByText('Letting the screen sleep')).toBeVisible();
});

test('the timer sounds at its start and when time is up', async ({ phone }) => {
  await phone.pressButton('Start timer');
  await expect(phone.page.getByText('Sounded the start signal')).toBeVisible();

  await expect(phone.page.getByText('Sounded the stop signal')).toBeVisible();
  await expect(phone.getButton('Reset timer')).toContainText('Time is up');
});

test('each string has its own command and timer', async ({ phone }) => {
  await phone.pressButton('Next stage');
  await expect(phone.getText('String 1 of 4')).toBeVisible();

  await phone.pressButton('Next string');
  await phone.pressButton('Next string');

  await expect(phone.getText('String 3 of 4')).toBeVisible();
  await expect(phone.getText(/strong hand only/)).toBeVisible();
  await expect(phone.getButton('Start timer')).toContainText('20.0');
});

test('an alibi logs its rounds and makes the timer ready again', async ({ phone }) => {
  await phone.pressButton('Start timer');
  await expect(phone.getButton('Reset timer')).toBeVisible();

  await phone.pressButton('Alibi');
  await chooseOption(phone, '2');
  await phone.pressButton('Log alibi and reset timer');

  await expect(phone.getText('Alibi: 2 rounds')).toBeVisible();
  await expect(phone.getButton('Start timer')).toContainText('4.0');
});

test('only the last stage asks for the shared sheets', async ({ phone }) => {
  await expect(phone.getButton(/^Capture/)).toHaveCount(0);

  await goToStage(phone, 6);

  await expect(phone.getButton('Capture right target')).toBeVisible();
  await expect(phone.getButton('Capture left target')).toBeVisible();
});

test('a double tap on Next stage advances one stage', async ({ phone }) => {
  await phone.getButton('Next stage').dblclick();

  await expect(phone.getButton('Next stage')).toBeEnabled();
  await expect(phone.getText('Stage 2 of 6')).toBeVisible();
});

test('leaving the interruption log asks before it drops a note', async ({ phone }) => {
  await phone.pressButton('Log interruption');
  await phone.getField('Note').fill('Lightning within 10 miles');

  await phone.pressButton('Back');
  await phone.pressButton('Keep editing');

  await expect(phone.getField('Note')).toHaveValue('Lightning within 10 miles');
});

test('a discarded session leaves Home', async ({ phone }) => {
  await phone.pressButton('Session menu');
  await phone.pressButton('Discard session');
  await phone.pressButton('Discard');

  await expect(phone.getText(/^No sessions yet/)).toBeVisible();
});

test('a disqualification seals as a fail without the guard’s signature', async ({
  company,
  phone,
}) => {
  await phone.pressButton('Session menu');
  await endSession(phone, 'Disqualified', 'Unsafe draw.');
  await phone.pressButton('Trainer signature missing');
  await phone.pressButton('The guard does not sign');
  await signAs(phone, 'Trainer');
  await sealRecord(phone);

  expect(await waitForServerRecords(company, 1)).toMatchObject([
    {
      record: {
        result: 'fail',
        termination: { type: 'disqualified', reason: 'Unsafe draw.' },
        signatures: [{ signer: 'trainer' }],
      },
    },
  ]);
});
