import {CLOCK_TOLERANCE_MS} from '../src/domain/clocks.js';
import {businessDay} from '../test/ledger/days.js';

const isNear = (a, b) => Math.abs(a - b) <= CLOCK_TOLERANCE_MS;

/**
 * Every payment is on the day that it was really taken, or its bill is listed; and where the
 * device measured its error, the move that is offered brings it there. Two jumps of one clock
 * can hide each other, so a device that had more than one is let off.
 */
export function* dateProblems({takenAt, clockJumps}, orders, records) {
  const entries = records
    .map(({data}) => data)
    .filter(({type}) => type === 'misdated');
  for (const {id} of entries.filter(({madeOn}) => !clockJumps[madeOn])) {
    yield `Entry ${id} blames a clock that was never wrong`;
  }
  for (const order of orders.filter(({status}) => status !== 'dropped')) {
    for (const {id, taken} of order.payments) {
      const really = takenAt.get(id);
      const isRight =
        isNear(taken.at, really) && taken.day === businessDay(taken.at);
      const wasMovedByGuess =
        order.redated && entries.some(({why}) => why !== 'measured');
      if (
        !really ||
        isRight ||
        wasMovedByGuess ||
        clockJumps[taken.deviceId] > 1
      ) {
        continue;
      }
      const entry = entries.find(({bills}) =>
        bills.some(({from, to}) => taken.at >= from && taken.at <= to),
      );
      const isMended =
        entry &&
        (entry.why !== 'measured' || isNear(taken.at + entry.shiftMs, really));
      if (!isMended) {
        yield `Payment ${id} of ${businessDay(really)} is dated ${new Date(taken.at).toISOString()}`;
      }
    }
  }
}
