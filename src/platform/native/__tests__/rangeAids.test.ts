import { NativeModules, Platform, Vibration } from 'react-native';

import { rangeAids } from '../rangeAids';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));

// The library's JavaScript runs against a mock of its native module.
jest.mock('react-native-sound', () => {
  jest.requireActual('react-native').NativeModules.RNSound = {
    addListener: jest.fn(),
    getDirectories: () => ({ MainBundlePath: '/RangeSeal.app' }),
    play: jest.fn(),
    prepare: jest.fn(),
    release: jest.fn(),
    removeListeners: jest.fn(),
    setCategory: jest.fn(),
  };
  return jest.requireActual('react-native-sound');
});

const nativeSound = NativeModules.RNSound;

beforeEach(() => {
  jest.clearAllMocks();
});

afterEach(() => {
  jest.restoreAllMocks();
});

function finishLoading(error: object | null) {
  nativeSound.prepare.mock.lastCall[3](error);
}

it.each([
  ['ios', '/RangeSeal.app/sounds/stop.wav'],
  ['android', 'asset:/sounds/stop.wav'],
] as const)('loads the bundled tone on %s', (os, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', os);

  rangeAids.playSignal('stop');

  expect(nativeSound.prepare.mock.lastCall[0]).toBe(expectedPath);
});

it('releases a tone after it has played', () => {
  rangeAids.playSignal('start');
  finishLoading(null);

  nativeSound.play.mock.lastCall[1](true);

  expect(nativeSound.release).toHaveBeenCalledTimes(1);
});

it('still vibrates when the tone cannot be loaded', () => {
  rangeAids.playSignal('start');

  finishLoading({ message: 'resource not found' });

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});
