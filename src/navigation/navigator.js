import {createContext} from 'react';

export const NavigatorContext = createContext(null);

const isPlainlyShown = ({routes, index}, name) =>
  routes[index].name === name && !routes[index].params;

/** The service through which sagas move between the selling screens. */
export function createNavigator() {
  let drawer = null;
  // A screen that was asked for before the till was mounted, as when setup ends.
  let waiting = null;
  return {
    go(name, params) {
      if (!drawer) {
        waiting = {name, params};
      } else if (params || !isPlainlyShown(drawer.getState(), name)) {
        drawer.navigate(name, params);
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
