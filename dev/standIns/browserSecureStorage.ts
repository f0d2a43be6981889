import type { SecureStorage } from '../../src/services/secureStorage';

/** expo-secure-store has no browser implementation. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure/${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
};
