import {useContext, useSyncExternalStore} from 'react';
import {useSelector, useStore} from 'react-redux';
import {InSightContext} from 'common/layout/shellContexts';
import {selectClockOffset} from 'store/clock/slice';

const TICK_MS = 15000;

const toTick = ms => Math.round(ms / TICK_MS) * TICK_MS;

function everyTick(onTick) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

const never = () => () => {};

/** The outlet's time, to a quarter of a minute, for timers on the screen. */
export function useNow() {
  const {now} = useStore();
  // A correction shows at once.
  useSelector(state => toTick(selectClockOffset(state)));
  const ticks = useContext(InSightContext) ? everyTick : never;
  return useSyncExternalStore(ticks, () => toTick(now()));
}
