import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {ON_THE_HOUSE} from '../../src/domain/discounts.js';
import {
  balanceCents,
  hasPayments,
  isEditable,
  isOpen,
} from '../../src/domain/orders/status.js';
import {
  refundableCents,
  refundableQty,
} from '../../src/domain/refunds/remaining.js';
import {billStep, billedLines} from '../../src/domain/totals.js';
import {randomPercent} from './outlet.js';

const METHODS = ['cash', 'card'];
const reason = 'Seeded';

const upTo = (random, cents) => random.int(1, Math.max(1, Math.floor(cents)));

function discount(random, order) {
  const lineId = random.chance(40) ? random.pick(order.lines).id : undefined;
  const given = random.pick([
    {type: 'pct', value: randomPercent(random)},
    {type: 'pct', value: randomPercent(random, 25)},
    {type: 'amount', value: upTo(random, order.totals.subtotalCents / 3)},
    random.chance(50) ? ON_THE_HOUSE : null,
  ]);
  return ['discount.set', {lineId, discount: given}];
}

function randomParts(random, count) {
  const parts = range(count).map(() =>
    random.chance(30) ? random.int(1, 3) : 0,
  );
  parts[random.int(0, count - 1)] ||= 1;
  return parts;
}

function split(random, order) {
  const count = random.int(2, random.chance(90) ? 4 : 9);
  const step = billStep(order);
  const amount = () =>
    upTo(random, order.totals.totalCents / step / (count - 1)) * step;
  const placed = line => ({lineId: line.id, parts: randomParts(random, count)});
  const plan = random.pick([
    {mode: 'equal', count},
    {mode: 'by amount', amounts: times(count - 1, amount)},
    {mode: 'by item', lines: order.lines.map(placed)},
  ]);
  return ['split.make', {plan}];
}

function pay(random, order, id) {
  const balance = balanceCents(order);
  if (balance === 0) {
    return ['bill.close', {}];
  }
  const tipCents = random.chance(25) ? upTo(random, balance / 5) : 0;
  const tenderedCents = random.chance(50)
    ? undefined
    : tipCents + upTo(random, balance * 1.5);
  return [
    'payment.take',
    {paymentId: id, methodId: random.pick(METHODS), tipCents, tenderedCents},
  ];
}

function edit(random, order) {
  const edits = random.some(order.payments, 70).map(payment => ({
    paymentId: payment.id,
    ...random.pick([
      {methodId: payment.isCash ? 'card' : 'cash'},
      {amountCents: upTo(random, payment.amountCents * 1.2)},
      {amountCents: 0},
      {tipCents: random.int(0, 500)},
    ]),
  }));
  return ['payment.edit', {edits, reason}];
}

function refund(random, order, id) {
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
  return ['refund.give', {refundId: id, methodId, reason, ...what}];
}

const isPayable = order => order.childOrderIds.length === 0;

/** What staff do to a bill: how often, to which bills, and `[type, payload]` for it. */
export const STEPS = [
  {weight: 6, suits: isEditable, make: discount},
  {
    weight: 6,
    suits: order => isOpen(order) && !hasPayments(order),
    make: split,
  },
  {
    weight: 2,
    suits: order => order.status === 'split',
    make: () => ['split.undo', {}],
  },
  {weight: 9, suits: isOpen, make: pay},
  {weight: 4, suits: hasPayments, make: edit},
  {weight: 1, suits: isPayable, make: () => ['bill.void', {reason}]},
  {
    weight: 8,
    suits: order =>
      order.status === 'paid' && isPayable(order) && refundableCents(order) > 0,
    make: refund,
  },
];
