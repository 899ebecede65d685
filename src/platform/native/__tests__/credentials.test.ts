import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { credentials } from '../credentials';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns null when no token is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await credentials.getRefreshToken()).toBeNull();
});

it('rejects when the keychain cannot be read, so that it is not taken for a sign-out', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('E_STORAGE_ACCESS_ERROR'));

  await expect(credentials.getRefreshToken()).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
});

it('rejects when the keychain stores nothing', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(credentials.setRefreshToken('token')).rejects.toThrow('stored nothing');
});
