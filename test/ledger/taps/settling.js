import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {
  balanceCents,
  hasPayments,
  isOpen,
} from '../../../src/domain/orders/status.js';
import {
  refundableCents,
  refundableQty,
} from '../../../src/domain/refunds/remaining.js';
import {billStep, billedLines} from '../../../src/domain/totals.js';
import {anyRestock, METHODS, REASON, upTo} from './choices.js';

const isPayable = order => order.childOrderIds.length === 0;
const isDue = order => isOpen(order) && balanceCents(order) > 0;

function randomParts(random, count) {
  const parts = range(count).map(() =>
    random.chance(30) ? random.int(1, 3) : 0,
  );
  parts[random.int(0, count - 1)] ||= 1;
  return parts;
}

function split({random, order}) {
  const count = random.int(2, random.chance(90) ? 4 : 9);
  const step = billStep(order);
  const amount = () =>
    upTo(random, order.totals.totalCents / step / (count - 1)) * step;
  const placed = line => ({lineId: line.id, parts: randomParts(random, count)});
  return {
    plan: random.pick([
      {mode: 'equal', count},
      {mode: 'by amount', amounts: times(count - 1, amount)},
      {mode: 'by item', lines: order.lines.map(placed)},
    ]),
  };
}

function pay({random, order, id}) {
  const balance = balanceCents(order);
  const tipCents = random.chance(25) ? upTo(random, balance / 5) : 0;
  const tenderedCents = random.chance(55)
    ? undefined
    : tipCents + upTo(random, balance * 1.5);
  const methodId = random.pick(METHODS);
  return {paymentId: id, methodId, tipCents, tenderedCents};
}

function edit({random, order}) {
  const edits = random.some(order.payments, 70).map(payment => ({
    paymentId: payment.id,
    ...random.pick([
      {methodId: payment.isCash ? 'card' : 'cash'},
      {amountCents: upTo(random, payment.amountCents * 1.2)},
      {amountCents: 0},
      {tipCents: random.int(0, 500)},
    ]),
  }));
  return {edits, reason: REASON};
}

function refund({random, order, id}) {
  const rest = billedLines(order)
    .map(line => ({lineId: line.id, qty: refundableQty(order, line)}))
    .filter(({qty}) => qty > 0);
  const some = random
    .some(rest)
    .map(item => ({...item, qty: upTo(random, item.qty)}));
  const what = random.pick([
    {lines: some},
    {lines: some},
    {lines: rest},
    {amountCents: upTo(random, refundableCents(order) * 1.2)},
    {amountCents: upTo(random, refundableCents(order) / 2)},
    {amountCents: refundableCents(order)},
  ]);
  const methodId = random.chance(50) ? undefined : random.pick(METHODS);
  return {refundId: id, methodId, reason: REASON, ...what};
}

export const settlingTaps = {
  'split.make': {
    weight: 6,
    suits: order => isDue(order) && !hasPayments(order),
    ask: split,
  },
  'split.undo': {weight: 3, suits: order => order.status === 'split'},
  'bill.beginSettling': {weight: 1, suits: isDue},
  'bill.endSettling': {weight: 2, suits: order => order.isSettling},
  'bill.close': {
    weight: 4,
    suits: order => isOpen(order) && !isDue(order) && order.lines.length > 0,
  },
  'bill.void': {
    weight: 2,
    suits: isPayable,
    ask: ({random}) => ({
      reason: REASON,
      restock: anyRestock(random),
    }),
  },
  'payment.take': {weight: 14, suits: isDue, ask: pay},
  'payment.edit': {weight: 6, suits: hasPayments, ask: edit},
  'refund.give': {
    weight: 14,
    suits: order =>
      order.status === 'paid' && isPayable(order) && refundableCents(order) > 0,
    ask: refund,
  },
  'receipt.print': {weight: 1, suits: order => order.status === 'paid'},
};
