import { NativeModules } from 'react-native';

import { storage } from '../storage';

// The library's JavaScript runs against a mock of its native module.
jest.mock('@react-native-async-storage/async-storage', () => {
  jest.requireActual('react-native').NativeModules.RNAsyncStorage = {
    getKeys: jest.fn(),
    getValues: jest.fn(),
    removeValues: jest.fn(),
    setValues: jest.fn(),
  };
  return jest.requireActual('@react-native-async-storage/async-storage');
});

const nativeStorage = NativeModules.RNAsyncStorage;

beforeEach(() => {
  jest.resetAllMocks();
});

it('returns null for a missing key', async () => {
  nativeStorage.getValues.mockResolvedValue([]);

  expect(await storage.getItem('missing')).toBeNull();
});

it('gives all entries of setMany to one native call', async () => {
  await storage.setMany({ first: '1', second: '2' });

  expect(nativeStorage.setValues.mock.calls).toEqual([
    [
      'rangeseal',
      [
        { key: 'first', value: '1' },
        { key: 'second', value: '2' },
      ],
    ],
  ]);
});

it.each([
  ['getItem', 'getValues', () => storage.getItem('key')],
  ['getAllKeys', 'getKeys', () => storage.getAllKeys()],
  ['setItem', 'setValues', () => storage.setItem('key', 'value')],
  ['setMany', 'setValues', () => storage.setMany({ key: 'value' })],
  ['removeItem', 'removeValues', () => storage.removeItem('key')],
])('rejects %s when SQLite fails', async (_method, nativeMethod, callStorage) => {
  nativeStorage[nativeMethod].mockRejectedValue({
    code: 'AsyncStorageError',
    message: 'disk I/O error',
    userInfo: { type: 'SqliteException' },
  });

  await expect(callStorage()).rejects.toThrow('disk I/O error');
});
