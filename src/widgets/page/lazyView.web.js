import {useEffect, useState} from 'react';
import once from 'lodash/once.js';
import Loading from 'common/display/Loading';
import {reportFault} from 'store/context';
import {useFlow} from 'store/hooks';
import TroublePage from './TroublePage';

const PREFETCH_AFTER_MS = 150;
const toPrefetch = [];

/** Fetches the lazy views one by one. Call it once the first screen is drawn. */
export const prefetchViews = once(() => {
  setTimeout(async () => {
    // A view that arrives may add more of them.
    for (const load of toPrefetch) {
      await load();
    }
  }, PREFETCH_AFTER_MS);
});

/**
 * A component in a file of its own, fetched in the background so that it opens
 * offline. React.lazy would show its fallback once even after that.
 */
export function lazyView(importView, Placeholder = Loading) {
  let loaded = {default: Placeholder};
  const load = once(async () => {
    loaded = await importView().catch(error => ({error}));
    return loaded;
  });
  toPrefetch.push(load);

  return function LazyView(props) {
    const [{default: Shown, error}, setLoaded] = useState(loaded);
    useEffect(() => {
      load().then(setLoaded);
    }, []);
    return error ? <NotLoaded error={error} /> : <Shown {...props} />;
  };
}

// A browser remembers that an import failed until the page is loaded again.
function NotLoaded({error}) {
  const run = useFlow();
  useEffect(() => {
    run(reportFault, error, 'screen');
  }, [run, error]);
  return (
    <TroublePage trouble="notLoaded" onRetry={() => window.location.reload()} />
  );
}
