import {useEffect, useState} from 'react';
import once from 'lodash/once.js';
import Loading from 'common/Loading';
import {reportFault} from 'store/context';
import {useFlow} from 'store/hooks';
import TroublePage from './TroublePage';

const PREFETCH_AFTER_MS = 150;
const toPrefetch = [];

/** Fetches the lazy screens one by one. Call it once the first screen is drawn. */
export const prefetchScreens = once(() => {
  setTimeout(async () => {
    // A screen that arrives may add more of them.
    for (const load of toPrefetch) {
      await load();
    }
  }, PREFETCH_AFTER_MS);
});

/**
 * A screen in a file of its own, fetched in the background so that it opens
 * offline. React.lazy would show its fallback once even after that.
 */
export function lazyScreen(importScreen) {
  let loaded = {default: Loading};
  const load = once(async () => {
    loaded = await importScreen().catch(error => ({error}));
    return loaded;
  });
  toPrefetch.push(load);

  return function LazyScreen(props) {
    const [{default: Screen, error}, setLoaded] = useState(loaded);
    useEffect(() => {
      load().then(setLoaded);
    }, []);
    return error ? <NotLoaded error={error} /> : <Screen {...props} />;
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
