import {useLayoutEffect, useMemo, useState} from 'react';
import {Provider, useStore} from 'react-redux';
import {InSightContext} from 'common/layout/shellContexts';
import {createStoreView} from 'common/overlays/storeView';

/**
 * Keeps a screen mounted. While hidden it gets no store updates, and on its return it renders only
 * what has changed. To act on being left, it needs `useFocusEffect`.
 */
export default function KeptScreen({isInSight, children}) {
  const store = useStore();
  const view = useMemo(() => createStoreView(store), [store]);
  // Changes in the same render as `catchUp`, or a sheet could open from the screen's stale state.
  const [isFollowing, setFollowing] = useState(isInSight);
  useLayoutEffect(() => {
    setFollowing(isInSight);
    if (isInSight) {
      view.catchUp();
      return store.subscribe(view.catchUp);
    }
  }, [store, view, isInSight]);
  return (
    <Provider store={view}>
      <InSightContext value={isFollowing}>{children}</InSightContext>
    </Provider>
  );
}
