import type { CredentialStore } from '../services';

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.rangeseal.app.refresh-token';
/** The keychain requires a username with each secret. */
const USERNAME = 'refresh-token';

export const credentials: CredentialStore = {
  async getRefreshToken() {
    const entry = await getGenericPassword({ service: SERVICE });
    return entry ? entry.password : null;
  },

  async setRefreshToken(refreshToken) {
    const result = await setGenericPassword(USERNAME, refreshToken, {
      service: SERVICE,
      // Sync can still read the token when the phone locks, and no backup contains it.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain stored nothing for service ${SERVICE}.`);
  },

  async removeRefreshToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
