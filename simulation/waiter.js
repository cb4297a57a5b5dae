import {balanceCents, isEditable} from '../src/domain/orders/status.js';
import {selectList, selectOpenOrders} from '../src/store/records/selectors.js';
import {isActiveManager} from '../src/domain/staff/roles.js';
import {selectOpenAttention} from '../src/store/sync/selectors.js';
import {pickWeighted} from './pickWeighted.js';

// Few tables and products, so that devices keep running into each other.
const TABLES = ['t1', 't2', 't3'];
const PRODUCTS = ['soup', 'pasta', 'wine'];

const onLine = (type, more) => turn =>
  turn.line && [type, {lineId: turn.line.id, ...more(turn)}];

function payment({random, id, order}, share) {
  const methodId = random.pick(['cash', 'card']);
  const tenderedCents = Math.floor(balanceCents(order) * share);
  return [
    'payment.take',
    {paymentId: id, methodId, ...(share < 1 && {tenderedCents})},
  ];
}

function splitByItem({random, order}) {
  const lines = order.lines
    .filter(line => !line.voided)
    .map(({id}) => ({
      lineId: id,
      parts: random.pick([
        [1, 0],
        [0, 1],
        [1, 1],
      ]),
    }));
  return ['split.make', {plan: {mode: 'by item', lines}}];
}

/** What a waiter does to an open order: `[weight, turn => [type, payload]]`. */
const ACTIONS = {
  add: [
    20,
    ({random, id}) => [
      'line.add',
      {lineId: id, productId: random.pick(PRODUCTS), qty: random.int(1, 2)},
    ],
  ],
  more: [
    5,
    ({id, line}) => line && ['line.add', {lineId: id, moreOf: line.id}],
  ],
  remove: [2, onLine('line.remove', () => ({qty: 1}))],
  note: [2, onLine('line.edit', ({id}) => ({note: id}))],
  void: [3, onLine('line.void', () => ({qty: 1}))],
  send: [6, () => ['kitchen.send']],
  discount: [
    3,
    ({random}) => [
      'discount.set',
      {discount: {type: 'pct', value: random.int(1, 40)}},
    ],
  ],
  move: [2, ({random}) => ['order.move', {tableId: random.pick(TABLES)}]],
  merge: [3, ({other}) => ['order.merge', {intoOrderId: other.id}]],
  'move a line': [
    3,
    ({random, line}) =>
      line && [
        'order.moveLines',
        {tableId: random.pick(TABLES), lines: [{lineId: line.id, qty: 1}]},
      ],
  ],
  'open Pay': [2, () => ['bill.beginSettling']],
  leave: [2, () => ['order.drop']],
  'split equally': [
    2,
    ({random}) => [
      'split.make',
      {plan: {mode: 'equal', count: random.int(2, 3)}},
    ],
  ],
  'split by item': [2, splitByItem],
  'undo a split': [
    4,
    ({order}) =>
      order.parentOrderId && ['split.undo', {orderId: order.parentOrderId}],
  ],
  'pay half': [5, turn => payment(turn, 0.5)],
  pay: [10, turn => payment(turn, 1)],
  'edit a payment': [
    3,
    ({
      random,
      order: {
        payments: [first],
      },
    }) =>
      first && [
        'payment.edit',
        {
          edits: [
            {
              paymentId: first.id,
              methodId: random.pick(['cash', 'card']),
              amountCents: first.amountCents,
            },
          ],
        },
      ],
  ],
  'void the bill': [1, () => ['bill.void']],
};

function nextStep(device) {
  const {random} = device.world;
  const id = device.services.ids.next();
  const orders = device.select(selectOpenOrders);
  const anyOf = list => (list.length > 0 ? random.pick(list) : undefined);
  const [order, other] = [anyOf(orders), anyOf(orders)];
  const entry = anyOf(device.select(selectOpenAttention));
  if (entry && random.chance(10)) {
    const resolution =
      entry.paymentId && order
        ? random.pick(['applied', 'handed back'])
        : 'seen';
    return [
      'attention.resolve',
      {attentionId: entry.id, resolution, billId: order?.id},
    ];
  }
  if (random.chance(orders.some(isEditable) ? 8 : 60) || !order) {
    return [
      'order.open',
      {orderId: id, tableId: random.pick([...TABLES, null])},
    ];
  }
  const [, act] = pickWeighted(random, ACTIONS);
  const [type, payload] =
    act({random, id, order, other, line: anyOf(order.lines)}) || [];
  return type && [type, {orderId: order.id, ...payload}];
}

/** One random tap. It is not awaited: the next may come before this one is stored. */
export function tap(device) {
  const step = device.getReady() && nextStep(device);
  if (step) {
    device.perform(...step);
  }
}

export function answerTo({kind}, device) {
  if (kind === 'manager') {
    return device.select(selectList, 'staff').find(isActiveManager).id;
  }
  return kind === 'text' ? 'Simulated' : true;
}
