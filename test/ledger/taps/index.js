import {orderingTaps} from './ordering.js';
import {settlingTaps} from './settling.js';
import {staffTaps} from './staff.js';

/**
 * How staff ask for each kind of change: its `weight` among the others, the bills that it `suits`
 * if it names one, and `ask(turn)` for the rest of its payload, or nothing to let the turn pass.
 */
export const TAPS = {...orderingTaps, ...settlingTaps, ...staffTaps};

const isStanding = ({status}) => status !== 'dropped' && status !== 'voided';

/**
 * A random `[type, payload]` from `turn`: `{random, id, orders, products, attention}`.
 * One in ten ignores what suits a bill, so that refusals are tried too.
 */
export function nextTap(turn) {
  const {random, orders} = turn;
  const isBlind = random.chance(10);
  const choices = Object.entries(TAPS).flatMap(([type, tap]) => {
    const suited = tap.suits
      ? orders.filter(each => isBlind || (isStanding(each) && tap.suits(each)))
      : [undefined];
    return Array(suited.length > 0 ? tap.weight : 0).fill({type, suited});
  });
  const {type, suited} = random.pick(choices);
  return tapOn(type, {...turn, order: random.pick(suited)}) ?? nextTap(turn);
}

export function tapOn(type, turn) {
  const {ask = () => ({})} = TAPS[type];
  const fields = ask(turn);
  return (
    fields && [type, {...(turn.order && {orderId: turn.order.id}), ...fields}]
  );
}
