import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk.js';

// SQLite on older Android takes at most 999 values in a statement.
const BATCH_SIZE = 900;

const database = createAsyncStorage('till');

async function inBatches(items, run) {
  const results = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    results.push(await run(batch));
  }
  return results;
}

export const storage = {
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const found = await inBatches(keys, batch => database.getMany(batch));
    return Object.assign({}, ...found);
  },

  /** Atomic up to BATCH_SIZE keys. More are written in the order given. */
  async setMany(entries) {
    await inBatches(Object.entries(entries), batch =>
      database.setMany(Object.fromEntries(batch)),
    );
  },

  async removeMany(keys) {
    await inBatches(keys, batch => database.removeMany(batch));
  },
};
