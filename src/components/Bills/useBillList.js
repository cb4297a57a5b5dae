import omitBy from 'lodash/omitBy';
import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {listBills} from 'domain/history';
import {isOpen} from 'domain/orders/status';
import {fetchBillPage, findHeldBills} from 'store/history/sagas';
import {useFlow} from 'store/hooks';
import {selectAll} from 'store/records/selectors';
import {selectOnline} from 'store/sync/selectors';

const TYPING_PAUSE_MS = 250;
const SERVER_PATIENCE_MS = 300;
const NO_PAGES = {bills: [], next: null, state: 'loading'};

const typingPause = filter => (filter.text ? TYPING_PAUSE_MS : 0);

/** Runs `load` after a pause, and `keep`s its result unless it was called off by then. */
function loadAfter(pauseMs, load, keep) {
  let isWanted = true;
  const timer = setTimeout(async () => {
    const result = await load();
    if (isWanted) {
      keep(result);
    }
  }, pauseMs);
  return () => {
    isWanted = false;
    clearTimeout(timer);
  };
}

/** The server has every bill that the disk has, so the disk is read only if it is slow or offline. */
function useBillsOnDisk(filter, serverState) {
  const run = useFlow();
  const [onDisk, setOnDisk] = useState([]);
  useEffect(() => {
    if (serverState === 'ready') {
      return undefined;
    }
    const patience = serverState === 'loading' ? SERVER_PATIENCE_MS : 0;
    const read = () => run(findHeldBills, filter);
    return loadAfter(typingPause(filter) + patience, read, setOnDisk);
  }, [run, filter, serverState]);
  return onDisk;
}

/** Closed bills leave memory after a while; the list keeps them as it last saw them. */
function useLiveBills() {
  const current = useSelector(state => selectAll(state, 'order'));
  const [seen, setSeen] = useState({current, all: current});
  if (seen.current !== current) {
    setSeen({current, all: {...omitBy(seen.all, isOpen), ...current}});
  }
  return seen.all;
}

/** A page is fetched whenever `state` is 'loading'; it is otherwise 'ready' or 'failed'. */
function useServerPages(filter) {
  const run = useFlow();
  const isOnline = useSelector(selectOnline);
  const [loaded, setLoaded] = useState(NO_PAGES);
  const pages = loaded.filter === filter ? loaded : NO_PAGES;

  useEffect(() => {
    if (pages.state !== 'loading' || !isOnline) {
      return undefined;
    }
    const keep = page =>
      setLoaded(
        page
          ? {
              filter,
              bills: [...pages.bills, ...page.bills],
              next: page.next,
              state: 'ready',
            }
          : {...pages, filter, state: 'failed'},
      );
    return loadAfter(
      typingPause(filter),
      () => run(fetchBillPage, filter, pages.next),
      keep,
    );
  }, [run, filter, pages, isOnline]);

  const load = () => setLoaded({...pages, filter, state: 'loading'});
  const isStuck = pages.state === 'loading' && !isOnline;
  return {
    ...pages,
    state: isStuck ? 'offline' : pages.state,
    loadMore: () => pages.state === 'ready' && pages.next && load(),
    retry: load,
  };
}

/** The bills that match: those in memory at once, and the server's page by page. */
export function useBillList(filter) {
  const {bills: fetched, next, state, loadMore, retry} = useServerPages(filter);
  const onDisk = useBillsOnDisk(filter, state);
  const inMemory = useLiveBills();
  const bills = useMemo(() => {
    const live = Object.values(inMemory);
    return listBills(
      {onDisk, fetched, live, hasMore: Boolean(next) && state !== 'offline'},
      filter,
    );
  }, [onDisk, fetched, inMemory, next, state, filter]);
  return {bills, state, loadMore, retry};
}
