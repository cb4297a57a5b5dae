import {createContext} from 'react';

export const NavigatorContext = createContext(null);

/** The service through which sagas move between the selling screens. */
export function createNavigator() {
  let drawer = null;
  // Asked for before the selling screens were there, as when setup ends.
  let waiting = null;
  return {
    go(name, params) {
      if (drawer) {
        drawer.navigate(name, params);
      } else {
        waiting = {name, params};
      }
    },

    waiting: () => waiting,
    attach(navigation) {
      drawer = navigation;
      waiting = null;
      return () => {
        drawer = null;
      };
    },
  };
}
