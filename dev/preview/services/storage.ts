import type { CredentialStore, KeyValueStorage } from '@/platform/services';

const REFRESH_TOKEN_KEY = 'preview-keychain';

export const storage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  async setMany(entries) {
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  },
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const credentials: CredentialStore = {
  getRefreshToken: () => storage.getItem(REFRESH_TOKEN_KEY),
  setRefreshToken: (refreshToken) => storage.setItem(REFRESH_TOKEN_KEY, refreshToken),
  removeRefreshToken: () => storage.removeItem(REFRESH_TOKEN_KEY),
};
