import EncryptedStorage from 'react-native-encrypted-storage';

const KEY = 'sessionToken';

export const secrets = {
  get: async () => (await EncryptedStorage.getItem(KEY)) ?? null,
  set: token => EncryptedStorage.setItem(KEY, token),

  async clear() {
    // The iOS keychain fails when asked to remove what it does not hold.
    if (await secrets.get()) {
      await EncryptedStorage.removeItem(KEY);
    }
  },
};
