import {useCallback, useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {MINUTE_MS} from 'domain/calendar';
import {useSetting} from 'store/hooks';
import {selectStaff} from 'store/session/selectors';
import {staffLeft} from 'store/session/slice';
import ActivityWatcher from './ActivityWatcher';

const CHECK_EVERY_MS = 1000;

/** Returns to Staff PIN when nobody has touched the till for a while. */
export default function IdleLock({children}) {
  const dispatch = useDispatch();
  const minutes = useSetting('staff.lockAfter');
  const isInUse = useSelector(state => Boolean(selectStaff(state)));
  const limit = isInUse ? minutes * MINUTE_MS : 0;
  const lastUsedAt = useRef(0);

  // By the clock and not by a countdown, since timers stand still while a device sleeps.
  const lockIfIdle = useCallback(() => {
    if (limit > 0 && Math.abs(Date.now() - lastUsedAt.current) >= limit) {
      dispatch(staffLeft());
    }
  }, [dispatch, limit]);

  const noteActivity = useCallback(() => {
    lockIfIdle();
    lastUsedAt.current = Date.now();
  }, [lockIfIdle]);

  useEffect(() => {
    lastUsedAt.current = Date.now();
    const timer = setInterval(lockIfIdle, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [lockIfIdle]);

  return (
    <ActivityWatcher onActivity={noteActivity}>{children}</ActivityWatcher>
  );
}
