import {useEffect, useState} from 'react';
import once from 'lodash/once.js';
import Loading from 'common/display/Loading';
import {reportFault} from 'store/context';
import {useFlow} from 'store/hooks';
import TroublePage from './TroublePage';

const FIRST_PAINT_MS = 50;
const PREFETCH_AFTER_MS = 150;

const loaders = [];

export async function loadAllViews() {
  // The list grows as it is read, since a view may declare more views.
  for (const load of loaders) {
    await load();
  }
}

/** Call it once the first screen is drawn, so that every view can later open offline. */
export const prefetchViews = once(() => {
  setTimeout(loadAllViews, PREFETCH_AFTER_MS);
});

/**
 * A component that the first screen does not wait for: a browser fetches it, and a phone finds it
 * in its one bundle. Unlike React.lazy, it shows no placeholder once it has been prefetched.
 */
export function lazyView(importView, Placeholder = Loading) {
  let loaded = {default: Placeholder};
  const load = once(async () => {
    loaded = await importView().catch(error => ({error}));
    return loaded;
  });
  loaders.push(load);

  return function LazyView(props) {
    const [{default: Shown, error}, setLoaded] = useState(loaded);
    useEffect(() => {
      load().then(setLoaded);
    }, []);
    return error ? <NotLoaded error={error} /> : <Shown {...props} />;
  };
}

const firstPaint = once(
  () => new Promise(resolve => setTimeout(resolve, FIRST_PAINT_MS)),
);

/** A lazy view that lies over a screen. It has no placeholder, and lets the screen paint first. */
export const lazyOverlay = importView =>
  lazyView(
    () => firstPaint().then(importView),
    () => null,
  );

// A browser remembers that an import failed until the page is loaded again.
function NotLoaded({error}) {
  const run = useFlow();
  useEffect(() => {
    run(reportFault, error, 'screen');
  }, [run, error]);
  const reload = () => globalThis.location?.reload();
  return <TroublePage trouble="notLoaded" onRetry={reload} />;
}
