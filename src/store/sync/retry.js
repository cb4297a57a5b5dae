import {call, delay, race, take} from 'redux-saga/effects';
import {reportFault} from 'store/context';
import {networkChanged, wentOnline} from './slice';

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 5000;

/** Runs `step` until it returns true. It never gives up, and tries again at once when the network returns. */
export function* untilDone(step, ...args) {
  for (let failures = 0; ; failures += 1) {
    try {
      if (yield call(step, ...args)) {
        return;
      }
    } catch (error) {
      if (failures === 0) {
        yield call(reportFault, error, 'sync');
      }
    }
    const pause = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
    yield race([delay(pause), take([networkChanged, wentOnline])]);
  }
}
