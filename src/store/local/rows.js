import chunk from 'lodash/chunk';

// The storage takes up to 900 keys in one atomic call.
const KEYS_PER_CALL = 800;

/** JSON rows under one key prefix of the device's storage. */
export const rowsUnder = (storage, prefix) => ({
  /** The values in the keys' order; `undefined` where there is no row. */
  async read(keys) {
    const fullKeys = keys.map(key => prefix + key);
    const parts = await Promise.all(
      chunk(fullKeys, KEYS_PER_CALL).map(part => storage.getMany(part)),
    );
    const texts = Object.assign({}, ...parts);
    return fullKeys.map(key =>
      texts[key] ? JSON.parse(texts[key]) : undefined,
    );
  },

  /** Takes `[key, value]` pairs. The last 800 are stored together, after all others. */
  async write(entries) {
    const texts = entries.map(([key, value]) => [
      prefix + key,
      JSON.stringify(value),
    ]);
    for (const part of chunk(texts.reverse(), KEYS_PER_CALL).reverse()) {
      await storage.setMany(Object.fromEntries(part));
    }
  },

  async remove(keys) {
    for (const part of chunk(keys, KEYS_PER_CALL)) {
      await storage.removeMany(part.map(key => prefix + key));
    }
  },

  async keysStartingWith(start) {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix + start))
      .map(key => key.slice(prefix.length));
  },
});
