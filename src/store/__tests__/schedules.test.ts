import type { FakePhone } from '../../../dev/fakes/FakePhone';
import type { CallFault } from '../../../dev/fakes/MemoryServer';

import fc from 'fast-check';

import {
  handleForeground,
  refreshCatalog,
  retryUploads,
  sealDraft,
  selectDrafts,
  selectIsSignedIn,
  selectRecordSummaries,
  signOut,
} from '..';
import { buildCourseSnapshot, buildStage } from '../../../dev/builders';
import { createSignedInPhone } from '../../../dev/fakes/FakePhone';
import { advanceTime, installFakeClock, MINUTE_MS, muteErrorLog, SECOND_MS } from './phoneFixtures';

installFakeClock();

const SEED = 20_270_110;
const SCHEDULE_COUNT = 1000;
const TEST_TIMEOUT_MS = 10 * MINUTE_MS;
const course = buildCourseSnapshot({ stages: [buildStage()] });

const callFaults = fc.constantFrom<CallFault>(
  { type: 'drop_request' },
  { type: 'drop_reply' },
  { type: 'delay', delayMs: 5 * SECOND_MS },
  { type: 'delay', delayMs: Infinity },
  { type: 'html', status: 200 },
  ...[401, 422, 429, 500].map((status) => ({ type: 'refuse', status }) as const),
);

const steps = fc.oneof(
  // `killAfterTickCount` kills the app that many microtasks into the seal or its upload.
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('seal'),
      killAfterTickCount: fc.option(fc.nat(250), { freq: 2 }),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('call_fault'),
      route: fc.constantFrom('PUT /files', 'POST /sessions', 'POST /auth/refresh', 'GET /'),
      fault: callFaults,
      callCount: fc.integer({ min: 1, max: 6 }),
    }),
  },
  fc.record({
    type: fc.constant('write_fault'),
    target: fc.constantFrom('/record/', '/summary/', 'persist:'),
  }),
  fc.record({ type: fc.constant('network'), isConnected: fc.boolean(), isNotified: fc.boolean() }),
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.nat(4 * MINUTE_MS) }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('restart', 'retry', 'foreground', 'refresh', 'expire', 'sign_out'),
    }),
  },
);

type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs steps on one phone, and remembers every session that it saved. */
class Schedule {
  readonly sessionIds: string[] = [];
  /** The sessions for which the app reported a seal. */
  readonly sealedIds: string[] = [];

  constructor(readonly phone: FakePhone) {}

  async runStep(step: Step) {
    const { phone } = this;
    const { network, server, storage } = phone.services;
    if (!selectIsSignedIn(phone.state)) await this.signIn();
    const handlers: { [Type in Step['type']]: (step: Step & { type: Type }) => unknown } = {
      seal: ({ killAfterTickCount }) => this.sealSession(killAfterTickCount),
      call_fault: ({ route, fault, callCount }) => server.injectFault(route, fault, callCount),
      write_fault: ({ target }) => storage.injectFault({ operation: 'setItem', target }),
      network: ({ isConnected, isNotified }) =>
        isNotified ? network.setConnected(isConnected) : (network.hasConnection = isConnected),
      wait: ({ durationMs }) => advanceTime(durationMs),
      restart: () => phone.restartApp(),
      retry: () => void phone.dispatch(retryUploads(Object.keys(phone.state.queue))),
      foreground: () => phone.dispatch(handleForeground()),
      refresh: () => void phone.dispatch(refreshCatalog()),
      expire: () => server.accessTokens.clear(),
      sign_out: () => phone.dispatch(signOut()),
    };
    await (handlers[step.type] as (step: Step) => unknown)(step);
  }

  /** Ends every fault, and does what an instructor would: signs in and presses Retry all. */
  async recover() {
    const { phone } = this;
    phone.services.storage.clearFaults();
    phone.services.server.clearFaults();
    phone.services.network.hasConnection = true;
    await advanceTime(MINUTE_MS);
    if (!selectIsSignedIn(phone.state)) await this.signIn();
    await phone.dispatch(retryUploads(Object.keys(phone.state.queue)));
    await advanceTime(MINUTE_MS);
  }

  private async signIn() {
    this.phone.services.network.setConnected(true);
    await Promise.all([this.phone.signIn(), advanceTime(MINUTE_MS)]);
  }

  private async sealSession(killAfterTickCount: number | null) {
    const { id } = (await this.phone.createSignedDraft({ course })).content;
    this.sessionIds.push(id);
    const sealing = this.phone.dispatch(sealDraft(id)).then(
      () => this.sealedIds.push(id),
      () => this.phone.services.storage.clearFaults(),
    );
    if (killAfterTickCount === null) return sealing;
    for (let tick = 0; tick < killAfterTickCount; tick += 1) await Promise.resolve();
    return this.phone.restartApp();
  }
}

test(
  'under 1,000 schedules of faults, every sealed record arrives once, after its files',
  async () => {
    muteErrorLog();
    const property = fc.asyncProperty(
      fc.array(steps, { minLength: 4, maxLength: 16, size: 'max' }),
      async (scheduleSteps) => {
        jest.clearAllTimers();
        const schedule = new Schedule(await createSignedInPhone());
        for (const step of scheduleSteps) await schedule.runStep(step);
        await schedule.recover();

        const { state, services } = schedule.phone;
        const postStatuses = services.server.listCalls('POST /sessions').map((call) => call.status);
        const storedIds = [...services.server.records.keys()];
        const openIds = selectDrafts(state).map((draft) => draft.content.id);
        expect(storedIds).toEqual(expect.arrayContaining(schedule.sealedIds));
        expect([...storedIds, ...openIds].sort()).toEqual(schedule.sessionIds.sort());
        expect(postStatuses.filter((status) => status === 201)).toHaveLength(storedIds.length);
        // The server answers 422 to a record that precedes its files, or that was sealed twice.
        expect(postStatuses).not.toContain(422);
        expect(selectRecordSummaries(state).filter(({ syncedAt }) => !syncedAt)).toEqual([]);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
  },
  TEST_TIMEOUT_MS,
);
