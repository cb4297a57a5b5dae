import {useLayoutEffect, useMemo, useState} from 'react';
import {Provider, useStore} from 'react-redux';
import {InSightContext} from 'common/shellContexts';

/** A view of the store that stands still, except from `follow()` until what that returns is called. */
function pausable(store) {
  const listeners = new Set();
  let state = store.getState();
  const catchUp = () => {
    if (state !== store.getState()) {
      state = store.getState();
      listeners.forEach(listener => listener());
    }
  };
  return {
    ...store,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    follow() {
      catchUp();
      return store.subscribe(catchUp);
    },
  };
}

/**
 * Keeps a screen mounted. Out of sight it hears nothing from the store, and on its return it
 * draws only what has changed. To act on being left, it needs `useFocusEffect`.
 */
export default function KeptScreen({isInSight, children}) {
  const store = useStore();
  const view = useMemo(() => pausable(store), [store]);
  // Set with the catching up, so that no sheet opens from the state that the screen was left in.
  const [isFollowing, setFollowing] = useState(isInSight);
  useLayoutEffect(() => {
    setFollowing(isInSight);
    return isInSight ? view.follow() : undefined;
  }, [view, isInSight]);
  return (
    <Provider store={view}>
      <InSightContext value={isFollowing}>{children}</InSightContext>
    </Provider>
  );
}
