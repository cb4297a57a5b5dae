import {useLayoutEffect, useMemo, useState} from 'react';
import {Provider, useStore} from 'react-redux';
import {InSightContext} from 'common/layout/shellContexts';
import {createStoreView} from 'common/overlays/storeView';

/**
 * Keeps a screen mounted. Out of sight it hears nothing from the store, and on its return it
 * draws only what has changed. To act on being left, it needs `useFocusEffect`.
 */
export default function KeptScreen({isInSight, children}) {
  const store = useStore();
  const view = useMemo(() => createStoreView(store), [store]);
  // Set with the catching up, so that no sheet opens from the state that the screen was left in.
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
