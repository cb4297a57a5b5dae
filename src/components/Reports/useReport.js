import {useContext, useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {InSightContext} from 'common/layout/shellContexts';
import {useFlow} from 'store/hooks';
import {selectSettledById} from 'store/records/selectors';
import {loadReport} from 'store/reports/sagas';
import {selectOnline, selectWaitingCount} from 'store/sync/selectors';
import {useNow} from 'widgets/time/useNow';

// The least time between reloads, as in a rush a bill closes every few seconds.
const REST_MS = 1000;

/** Runs one load at a time. Any number of requests during a load cause one more after it. */
function createLoader(load, onLoaded) {
  let [isBusy, isAsked, isStopped] = [false, false, false];
  let resting;
  async function work() {
    isBusy = isAsked;
    if (isAsked) {
      isAsked = false;
      const report = await load();
      if (!isStopped) {
        onLoaded(report);
        resting = setTimeout(work, REST_MS);
      }
    }
  }
  return {
    ask() {
      isAsked = true;
      if (!isBusy) {
        work();
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(resting);
    },
  };
}

/** The report of these days, loaded again as time passes and as any device's bills arrive. */
export function useReport({from, to}, isClosed) {
  const run = useFlow();
  const tick = useNow();
  const isInSight = useContext(InSightContext);
  const isOnline = useSelector(selectOnline);
  const waitingCount = useSelector(selectWaitingCount);
  const bills = useSelector(state => isInSight && selectSettledById(state));
  const [retries, setRetries] = useState(0);
  const [loaded, setLoaded] = useState({});
  const loader = useRef();
  const wanted = `${from} ${to} ${retries} ${isClosed}`;

  useEffect(() => {
    loader.current = createLoader(
      () => (isClosed ? undefined : run(loadReport, {from, to})),
      report => setLoaded({wanted, report}),
    );
    return loader.current.stop;
  }, [run, from, to, isClosed, wanted]);

  useEffect(() => {
    loader.current.ask();
  }, [run, wanted, tick, isOnline, waitingCount, bills]);

  const isLoading = loaded.wanted !== wanted;
  return {
    isLoading,
    report: isLoading ? undefined : loaded.report,
    retry: () => setRetries(retries + 1),
  };
}
