import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {createHttpClient} from 'http/client';
import {REDUCERS, WATCHERS} from './features';

// Once another tab has taken over, a write from this one could undo that tab's.
function whileSoleInstance(storage, local) {
  const guarded = method => rows =>
    local.isSuperseded
      ? Promise.reject(new Error('Another tab has taken over'))
      : storage[method](rows);
  return {
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    setMany: guarded('setMany'),
    removeMany: guarded('removeMany'),
  };
}

/** A Redux store with `run(saga, ...args)`, which starts a flow, and `stop()`. */
export function createStore(services) {
  // What sagas share and Redux must not hold: the token, and the open outlet's store.
  const local = {};
  const sagas = createSagaMiddleware({
    context: {
      ...services,
      storage: whileSoleInstance(services.storage, local),
      http: createHttpClient(services.httpAdapter),
      local,
    },
    onError: error => services.crashReports.capture(error, {area: 'flow'}),
  });
  const store = configureStore({
    reducer: REDUCERS,
    middleware: () => [sagas],
    devTools: false,
  });
  const run = (saga, ...args) => sagas.run(saga, ...args).toPromise();
  Object.assign(local, {run, dispatch: store.dispatch});
  const watchers = WATCHERS.map(watcher => sagas.run(watcher));
  return {...store, run, stop: () => watchers.forEach(task => task.cancel())};
}
