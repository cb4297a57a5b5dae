import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {REDUCERS, WATCHERS} from './features';
import {createSagaContext} from './sagaContext';

/** A Redux store with `run(saga, ...args)`, which starts a flow, `now()` and `stop()`. */
export function createStore(services) {
  const run = (saga, ...args) => sagas.run(saga, ...args).toPromise();
  const dispatch = action => store.dispatch(action);
  const context = createSagaContext(services, {run, dispatch});
  const sagas = createSagaMiddleware({
    context,
    onError: error => services.crashReports.capture(error, {area: 'flow'}),
  });
  const store = configureStore({
    reducer: REDUCERS,
    middleware: () => [sagas],
    devTools: false,
  });
  const watchers = WATCHERS.map(watcher => sagas.run(watcher));
  return {
    ...store,
    run,
    now: () => context.timekeeper.now(),
    stop: () => watchers.forEach(task => task.cancel()),
  };
}
