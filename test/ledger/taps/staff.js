import {isOpen} from '../../../src/domain/orders/status.js';
import {anyOf} from './choices.js';

function resolve({random, orders, attention}) {
  const entry = anyOf(random, attention);
  const bill = anyOf(random, orders.filter(isOpen));
  const ways = entry?.paymentId
    ? ['handed back', 'seen', ...(bill ? ['applied', 'applied'] : [])]
    : [
        'seen',
        ...(entry?.type === 'discrepancy' ? ['recovered', 'withdrawn'] : []),
      ];
  const resolution = random.pick(ways);
  return (
    entry && {
      attentionId: entry.id,
      resolution,
      ...(resolution === 'applied' && {billId: bill.id}),
    }
  );
}

function redate({random, attention}) {
  const entry = anyOf(
    random,
    attention.filter(({type}) => type === 'misdated'),
  );
  return (
    entry && {attentionId: entry.id, orderId: random.pick(entry.bills).orderId}
  );
}

export const staffTaps = {
  'bill.redate': {weight: 16, ask: redate},
  'attention.resolve': {weight: 8, ask: resolve},
  'staff.pinFailed': {weight: 1, ask: () => ({staffId: 'carl'})},
  'staff.pinPassed': {weight: 1, ask: () => ({staffId: 'carl'})},
};
