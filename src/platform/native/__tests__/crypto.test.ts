import QuickCrypto from 'react-native-quick-crypto';

import { crypto } from '../crypto';

// The library implements Node's API.
jest.mock('react-native-quick-crypto', () => ({ ...jest.requireActual('node:crypto') }));

afterEach(() => {
  jest.restoreAllMocks();
});

it('hashes the UTF-8 bytes of a text to lowercase hex', async () => {
  // printf 'Nguyễn' | sha256sum
  expect(await crypto.hashText('Nguyễn')).toBe(
    '96e18fed42170e988ee463985d106cbdac396a3bb61e75d8f0834ec9f4fb534b',
  );
});

it('rejects, and does not throw, when OpenSSL fails', async () => {
  jest.spyOn(QuickCrypto, 'createHash').mockImplementation(() => {
    throw new Error('Failed to create hash context');
  });

  const result = crypto.hashText('record');

  await expect(result).rejects.toThrow('Failed to create hash context');
});
