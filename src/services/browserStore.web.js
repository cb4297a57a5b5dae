import {openDB} from 'idb';

const TABLE = 'entries';

/**
 * A key-value store in IndexedDB whose writes resolve only once they are on disk.
 * async-storage's own web side does not wait for that, so a power cut could lose a
 * payment that was shown as taken.
 */
export function createBrowserStore(name) {
  let connection;
  const forgetConnection = () => {
    connection = undefined;
  };

  async function transact(mode, makeRequests) {
    connection ??= openDB(name, 1, {
      upgrade: database => database.createObjectStore(TABLE),
      terminated: forgetConnection,
    });
    try {
      const {store, done} = (await connection).transaction(TABLE, mode, {
        durability: 'strict',
      });
      const [, ...results] = await Promise.all([done, ...makeRequests(store)]);
      return results;
    } catch (error) {
      // Safari silently closes a sleeping page's connection, so the next call opens a new one.
      forgetConnection();
      throw error;
    }
  }

  return {
    async getAllKeys() {
      const [keys] = await transact('readonly', store => [store.getAllKeys()]);
      return keys;
    },

    async getMany(keys) {
      const values = await transact('readonly', store =>
        keys.map(key => store.get(key)),
      );
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },

    async setMany(entries) {
      await transact('readwrite', store =>
        Object.entries(entries).map(([key, value]) => store.put(value, key)),
      );
    },

    async removeMany(keys) {
      await transact('readwrite', store => keys.map(key => store.delete(key)));
    },
  };
}
