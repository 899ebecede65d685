import type { NetInfoState } from '@react-native-community/netinfo';

import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

const buildState = (isConnected: boolean | null) => ({ isConnected }) as NetInfoState;

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps a connection state of %s to %s', async (isConnected, expectedResult) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue(buildState(isConnected));

  expect(await createNetwork().isConnected()).toBe(expectedResult);
});

it('notifies a listener only of changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

  for (const isConnected of [true, true, false, false, true]) emitState?.(buildState(isConnected));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('turns off the third-party reachability request', () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
