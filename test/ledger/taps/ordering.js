import {isHeld, isNew} from '../../../src/domain/orders/courses.js';
import {ON_THE_HOUSE} from '../../../src/domain/orders/discounts.js';
import {isSent, isUnsent} from '../../../src/domain/orders/lines.js';
import {isOpen} from '../../../src/domain/orders/status.js';
import {isBilled} from '../../../src/domain/totals.js';
import {
  anyOf,
  anyRestock,
  randomPercent,
  REASON,
  TABLES,
  upTo,
} from './choices.js';

const isUnsettled = order => isOpen(order) && !order.closed;
const isWhole = order => isUnsettled(order) && !order.parentOrderId;
const has = test => order => isUnsettled(order) && order.lines.some(test);
const mayShareNew = ({status, lines}) =>
  status === 'split' && lines.some(isNew);

/** A tap on one line of a bill, which `test` says is fit for it. */
const onLine = (weight, test, ask) => ({
  weight,
  suits: has(test),
  ask(turn) {
    const {random, order} = turn;
    const line = anyOf(random, order.lines.filter(test)) ?? order.lines[0];
    return line && {lineId: line.id, ...ask(turn, line)};
  },
});

const someOptions = (random, product) =>
  product?.modifierGroupIds.includes('extras')
    ? random.some(['cheese', 'egg'])
    : undefined;

function newLine({random, id, order, products}) {
  const qty = random.int(1, random.chance(80) ? 3 : 12);
  const line = anyOf(random, order.lines.filter(isBilled));
  if (line && random.chance(20)) {
    return {lineId: id, qty, moreOf: line.id};
  }
  const product = random.pick(products);
  const offMenu = {name: 'Special', priceCents: random.int(0, 2000)};
  return {
    lineId: id,
    qty,
    seat: random.chance(50) ? upTo(random, order.guestCount) : null,
    course: random.chance(65) ? random.int(1, 3) : null,
    ...(random.chance(5)
      ? {item: {...offMenu, taxIds: product.taxIds}}
      : {productId: product.id, optionIds: someOptions(random, product)}),
  };
}

function discount({random, order}) {
  const line = random.chance(35) && anyOf(random, order.lines.filter(isBilled));
  return {
    lineId: line?.id,
    discount: random.pick([
      {type: 'pct', value: randomPercent(random)},
      {type: 'pct', value: randomPercent(random, 25)},
      {type: 'amount', value: upTo(random, order.totals.subtotalCents / 3)},
      random.chance(50) ? ON_THE_HOUSE : null,
    ]),
  };
}

const anyPlace = random => random.pick([...TABLES, null]);

export const orderingTaps = {
  'order.open': {
    weight: 2,
    ask({random, id}) {
      const tableId = anyPlace(random);
      const guestCount = tableId ? random.int(1, 8) : 1;
      return {orderId: id, tableId, guestCount};
    },
  },
  'order.drop': {weight: 1, suits: isWhole},
  'order.setGuests': {
    weight: 1,
    suits: order => isWhole(order) && order.tableId,
    ask: ({random}) => ({guestCount: random.int(1, 8)}),
  },
  'order.handOver': {
    weight: 1,
    suits: isWhole,
    ask: ({random}) => ({waiterId: random.pick(['mia', 'carl'])}),
  },
  'order.admit': {weight: 1, suits: isUnsettled},
  'order.move': {
    weight: 3,
    suits: isUnsettled,
    ask: ({random}) => ({tableId: anyPlace(random)}),
  },
  'order.merge': {
    weight: 4,
    suits: isWhole,
    ask({random, order, orders}) {
      const others = orders.filter(each => isWhole(each) && each !== order);
      return {intoOrderId: (anyOf(random, others) ?? order).id};
    },
  },
  'order.moveLines': {
    weight: 4,
    suits: order => isWhole(order) && order.lines.some(isBilled),
    ask: ({random, order}) => ({
      tableId: anyPlace(random),
      lines: random
        .some(order.lines.filter(isBilled), 60)
        .map(line => ({lineId: line.id, qty: upTo(random, line.qty)})),
    }),
  },
  'line.add': {weight: 6, suits: isUnsettled, ask: newLine},
  'line.remove': onLine(2, isUnsent, ({random}, line) => ({
    qty: upTo(random, line.qty),
  })),
  'line.edit': onLine(2, isUnsent, ({random, id, order, products}, line) => {
    const product = products.find(each => each.id === line.productId);
    return random.pick([
      {note: id},
      {seat: upTo(random, order.guestCount)},
      {optionIds: someOptions(random, product)},
    ]);
  }),
  'line.setPrice': onLine(1, isBilled, ({random}, line) => ({
    unitPriceCents: random.int(0, line.unitPriceCents),
  })),
  'line.void': onLine(4, isSent, ({random}, line) => ({
    qty: upTo(random, line.qty),
    reason: REASON,
    restock: anyRestock(random),
  })),
  'kitchen.send': {
    weight: 9,
    suits: order => has(isNew)(order) || mayShareNew(order),
  },
  'kitchen.fire': {weight: 25, suits: has(isHeld)},
  'product.setAvailable': {
    weight: 1,
    ask: ({random, products}) => ({
      productId: random.pick(products).id,
      available: random.chance(80),
    }),
  },
  'discount.set': {weight: 7, suits: has(isBilled), ask: discount},
  'service.waive': {
    weight: 1,
    suits: isUnsettled,
    ask: ({order}) => ({waived: !order.serviceWaived}),
  },
  'tax.exempt': {
    weight: 1,
    suits: isUnsettled,
    ask: ({order}) => ({exempt: !order.taxExempt, reference: REASON}),
  },
};
