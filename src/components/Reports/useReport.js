import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useNow} from 'common/useNow';
import {useFlow} from 'store/hooks';
import {loadReport} from 'store/reports/sagas';
import {selectOnline, selectWaitingCount} from 'store/sync/selectors';

/** The report of these days, loaded again as time passes and as this device syncs. */
export function useReport({from, to}) {
  const run = useFlow();
  const tick = useNow();
  const isOnline = useSelector(selectOnline);
  const waitingCount = useSelector(selectWaitingCount);
  const [retries, setRetries] = useState(0);
  const [loaded, setLoaded] = useState({});
  const wanted = `${from} ${to} ${retries}`;

  useEffect(() => {
    let isLatest = true;
    run(loadReport, {from, to}).then(
      report => isLatest && setLoaded({wanted, report}),
    );
    return () => {
      isLatest = false;
    };
  }, [run, from, to, wanted, tick, isOnline, waitingCount]);

  const isLoading = loaded.wanted !== wanted;
  return {
    isLoading,
    report: isLoading ? undefined : loaded.report,
    retry: () => setRetries(retries + 1),
  };
}
