import {createNotifier} from '../src/services/notifier.js';
import {createLocalPrinter} from '../src/services/printing/localPrinter.js';

export function createMemoryStorage(rows = new Map()) {
  return {
    rows,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, text]) => rows.set(key, text)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  };
}

let installs = 0;

/**
 * A device in memory. What it would have shown or sent out gathers in `seen`:
 * `toasts`, `screens`, `notifications`, `shared`, `vibrations` and `faults`.
 */
export function createFakeServices({name, clock, ...overrides} = {}) {
  installs += 1;
  const prefix = name ?? `device${installs}`;
  const seen = {
    toasts: [],
    screens: [],
    notifications: [],
    shared: [],
    vibrations: [],
    faults: [],
  };
  const watchers = new Set();
  const copies = new Map();
  let secret = null;
  let lastId = 0;
  return {
    seen,
    storage: createMemoryStorage(),
    secrets: {
      get: async () => secret,
      set: async value => (secret = value),
      clear: async () => (secret = null),
    },
    counterCopy: {
      get: async key => copies.get(key),
      set: async (key, text) => copies.set(key, text),
    },
    soleInstance: {acquire: async () => true},
    // With no steady clock of its own, a test's clock that moves on looks like sleep.
    clock: {
      now: () => (clock ?? Date).now(),
      steady: () => clock?.steady?.() ?? 0,
    },
    ids: {next: () => `${prefix}-${(lastId += 1)}`},
    device: {
      name: async () => 'Test tablet',
      locale: 'en-US',
      timeZone: 'UTC',
      defaultServerUrl: 'http://localhost',
      storageRisks: async () => ({}),
      askBeforeReload() {},
      vibrate: () => seen.vibrations.push(true),
    },
    network: {
      watch(_, onChange) {
        watchers.add(onChange);
        return () => watchers.delete(onChange);
      },
      announce: isUp => watchers.forEach(onChange => onChange(isUp)),
    },
    notifier: createNotifier(notice => seen.notifications.push(notice)),
    crashReports: {capture: error => seen.faults.push(error)},
    printer: createLocalPrinter(),
    share: {
      download: async url => seen.shared.push(url),
      file: async file => seen.shared.push(file),
      image: async image => seen.shared.push(image),
    },
    navigator: {
      go: (route, params) => seen.screens.push({name: route, params}),
    },
    toaster: {show: toast => seen.toasts.push(toast)},
    ...overrides,
  };
}
