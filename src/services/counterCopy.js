import EncryptedStorage from 'react-native-encrypted-storage';

/**
 * A power cut can undo the last writes to `storage`, and its library has no way to force them to
 * disk. The keychain's writes are final, so a copy of the counters is kept there.
 */
export const counterCopy = {
  get: name => EncryptedStorage.getItem(`counters/${name}`),
  set: (name, text) => EncryptedStorage.setItem(`counters/${name}`, text),
};
