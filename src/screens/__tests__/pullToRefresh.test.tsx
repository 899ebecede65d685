import type { FakeServices } from '../../../dev/fakes/createFakeServices';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { advanceOneSecond, pressButton, renderApp } from '../../__tests__/appDriver';
import { buildGuard, buildLicense } from '../../../dev/builders';
import { createSignedInPhone } from '../../../dev/fakes/FakePhone';

// The preview has no pull gesture, so no end-to-end test reaches these handlers.

async function launchSignedInApp(): Promise<FakeServices> {
  const { services } = await createSignedInPhone();
  await renderApp(services);
  return services;
}

function addGuard({ server }: FakeServices, fullName: string): void {
  const guard = buildGuard({ id: 'added-guard', fullName });
  server.catalog.guards.push(guard);
  server.catalog.licenses.push(buildLicense({ id: 'added-license', guardId: guard.id }));
}

/** Screens under the current one stay mounted, so the current screen's control is the last. */
function getRefreshControl() {
  const control = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  if (!control) throw new Error('No RefreshControl is mounted.');
  return control;
}

async function pullToRefresh(): Promise<void> {
  fireEvent(getRefreshControl(), 'refresh');
  await advanceOneSecond();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['the guard picker', 'New session'],
  ['the requalification list', /^Due to requalify/],
])('%s shows a guard who was added on the server', async (_screenName, buttonName) => {
  const services = await launchSignedInApp();
  await pressButton(buttonName);
  addGuard(services, 'Priya Nair');

  await pullToRefresh();

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
});

test('Home counts a guard who was added on the server', async () => {
  addGuard(await launchSignedInApp(), 'Priya Nair');

  await pullToRefresh();

  expect(screen.getByRole('button', { name: /^Due to requalify: 2/ })).toBeOnTheScreen();
});

test('the spinner shows until the server answers', async () => {
  const { server } = await launchSignedInApp();
  server.injectFault('GET /roster', { type: 'delay', delayMs: 1500 });

  await pullToRefresh();
  expect(getRefreshControl().props.refreshing).toBe(true);

  await advanceOneSecond();
  expect(getRefreshControl().props.refreshing).toBe(false);
});

test('a pull without a connection reports that the phone is offline', async () => {
  const { network } = await launchSignedInApp();
  act(() => network.setConnected(false));

  await pullToRefresh();

  expect(screen.getByText(/^Offline\. Updates resume/)).toBeOnTheScreen();
});
