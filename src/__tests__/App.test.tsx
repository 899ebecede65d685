import type { FakeServices } from '../../dev/fakes/createFakeServices';

import { screen } from '@testing-library/react-native';

import { createDrafts } from '@/store';

import { buildDraft, buildRings } from '../../dev/builders';
import { createSignedInPhone } from '../../dev/fakes/FakePhone';
import { pressButton, renderApp } from './appDriver';

// These run on React Native's own components, which refuse some trees that the preview accepts.

async function renderAppWithOpenSession(): Promise<FakeServices> {
  const phone = await createSignedInPhone();
  await phone.dispatch(createDrafts([buildDraft({ targetImages: [], signatures: [] })]));
  await renderApp(phone.services);
  return phone.services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('detected holes are scored as soon as the camera closes', async () => {
  const { detector } = await renderAppWithOpenSession();
  const rings = buildRings();
  const hole = {
    x: rings.cx,
    y: rings.cy,
    radius: 10,
    confidence: 1,
    ringIndex: 0,
    isOnFigure: true,
  };
  detector.results.push({ rings, isRingOrderCertain: true, hits: [hole] });

  await pressButton(/Marcus Bell/);
  await pressButton('Capture target');

  expect(await screen.findByText('1 of 10 hits')).toBeOnTheScreen();
});

test('a detector failure opens manual ring placement', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { detector } = await renderAppWithOpenSession();
  detector.results.push(new Error('Injected failure.'));

  await pressButton(/Marcus Bell/);
  await pressButton('Capture target');

  expect(await screen.findByText('Place the rings by hand')).toBeOnTheScreen();
});

test('after a screen crashes, the open session is still on Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { rangeAids } = await renderAppWithOpenSession();
  jest.spyOn(rangeAids, 'setKeepAwake').mockImplementationOnce(() => {
    throw new Error('Injected failure.');
  });
  await pressButton(/Marcus Bell/);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /Marcus Bell/ })).toBeOnTheScreen();
});
