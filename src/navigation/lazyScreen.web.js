import {useEffect, useState} from 'react';
import once from 'lodash/once.js';
import Loading from 'common/Loading';
import {reportFault} from 'store/context';
import {useFlow} from 'store/hooks';
import TroublePage from './TroublePage';

const PREFETCH_AFTER_MS = 400;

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
  setTimeout(load, PREFETCH_AFTER_MS);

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
