import {Timekeeper} from 'domain/sync/timekeeper';
import {createHttpClient} from 'http/client';

// Once another tab has taken over, a write from this one could undo that tab's.
function whileSoleInstance(storage, instance) {
  const guarded = method => rows =>
    instance.isSuperseded
      ? Promise.reject(new Error('Another tab has taken over'))
      : storage[method](rows);
  return {
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    setMany: guarded('setMany'),
    removeMany: guarded('removeMany'),
  };
}

/**
 * What a saga gets with `getContext(name)`: the device's `services` (see src/services/index.js),
 * and these, which Redux must not hold because they are secret, large or functions.
 */
export function createSagaContext(services, flows) {
  const instance = {isSuperseded: false};
  return {
    ...services,
    storage: whileSoleInstance(services.storage, instance),
    http: createHttpClient(services.httpAdapter),
    /** `{run(saga, ...args), dispatch(action)}`, for callbacks that come from outside a saga. */
    flows,
    /** Whether another tab has taken the store over. */
    instance,
    /** The token with which requests go, while the device is signed in. */
    credentials: {token: null},
    /** The outlet whose records are in memory, and its `OutletStore`. */
    openOutlet: {id: null, store: null},
    /** The outlet's time, as this device keeps it. */
    timekeeper: new Timekeeper(services.clock),
    /** By record id, when staff were last told that another device changed it. */
    noticeTimes: new Map(),
  };
}
