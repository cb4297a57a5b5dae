import {getContext} from 'redux-saga/effects';

/** Shows one of the selling screens, by its name in navigation/routes. */
export function* goTo(screen, params) {
  (yield getContext('navigator')).go(screen, params);
}
