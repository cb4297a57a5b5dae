import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import {createRandom} from '../../../../test/random.js';
import {createTill} from '../../../../test/till.js';
import {balanceCents, isEditable, isOpen} from '../../orders/status.js';
import {billedLines} from '../../totals.js';

const TABLES = ['t1', 't2', 't3', 't4', 't5', 't6'];
const PRODUCTS = range(6).map(index => `p${index}`);
const FIGURES = ['subtotalCents', 'discountCents', 'serviceCents'];
const CONFIRMED = ['void', 'largeQty', 'seatsGone'];

/** With `hasPlaceRules`, service and tax depend on the place. Otherwise nothing may change a sum. */
function randomTill({int, pick, chance, some}, hasPlaceRules) {
  const product = id => ({
    id,
    name: id,
    priceCents: pick([0, int(1, 20), int(100, 3000), int(100, 3000)]),
    taxIds: some(['tax6', 'tax8', 'vat']),
  });
  return createTill({
    records: {
      tax: [
        {id: 'vat', name: 'VAT', ratePct: 7.7, inclusive: true, active: true},
      ],
      product: PRODUCTS.map(product),
    },
    settings: {
      'order.seats': true,
      'service.pct': pick([0, 10, 12.5]),
      'service.taxed': chance(50),
      'service.onTakeaway': !hasPlaceRules,
      'rounding.step': pick(['off', 5, 10]),
      'rounding.mode': pick(['nearest', 'up', 'down']),
      'rounding.cashOnly': chance(25),
      ...(hasPlaceRules && {
        'service.largePartyPct': 18,
        'tax.takeaway': pick(['own', 'none', 'vat']),
      }),
    },
  });
}

const openBills = till => till.list('order').filter(isOpen);

function randomEdit(till, {int, pick, chance}, bill) {
  const line = pick([...billedLines(bill), {}]);
  const discount = chance(50)
    ? {type: 'pct', value: pick([5, 10, 12.5, 33.33, 100])}
    : {type: 'amount', value: int(1, 500)};
  const item = {
    productId: pick(PRODUCTS),
    qty: int(1, 4),
    seat: bill.tableId && chance(70) ? int(1, bill.guestCount || 1) : null,
  };
  const paymentId = `pay${till.changes.length}`;
  return pick([
    ...Array(6).fill(['line.add', item]),
    ['discount.set', {discount}],
    ['discount.set', {discount}],
    ['discount.set', {discount, lineId: line.id}],
    ['kitchen.send', {}],
    ['split.undo', {orderId: bill.parentOrderId ?? bill.id}],
    ['line.void', {lineId: line.id, qty: 1, reason: 'Cold'}],
    ['order.setGuests', {guestCount: int(1, 6)}],
    chance(50)
      ? ['split.make', {plan: {mode: 'equal', count: 2}}]
      : ['payment.take', {paymentId, methodId: 'card', tenderedCents: 100}],
  ]);
}

function randomMove(till, {int, pick, some}, bill) {
  const tableId = pick([...TABLES, null]);
  const lines = some(billedLines(bill)).map(({id, qty}) => ({
    lineId: id,
    qty: int(1, qty),
  }));
  return pick([
    ['order.move', {tableId}],
    ['order.merge', {intoOrderId: pick(openBills(till)).id}],
    ['order.moveLines', {tableId, lines}],
    ['order.moveLines', {tableId, lines}],
  ]);
}

function sums(till) {
  const bills = openBills(till);
  const taxes = bills.flatMap(({totals}) => totals.taxes);
  return {
    dueCents: sumBy(bills, balanceCents),
    figures: FIGURES.map(key => sumBy(bills, ({totals}) => totals[key])),
    taxes: ['tax6', 'tax8', 'vat'].map(id =>
      sumBy(taxes, tax => (tax.taxId === id ? tax.amountCents : 0)),
    ),
  };
}

function checkBill(bill) {
  const {totals, rounding} = bill;
  const added = sumBy(totals.taxes, tax => !tax.inclusive && tax.amountCents);
  const net = totals.subtotalCents - totals.discountCents;
  expect(net + totals.serviceCents + added + totals.roundingCents).toBe(
    totals.totalCents,
  );
  const step = rounding && !rounding.cashOnly ? rounding.stepCents : 1;
  expect(totals.totalCents % step).toBe(0);
  expect(billedLines(bill).filter(({seat}) => seat > bill.guestCount)).toEqual(
    [],
  );
}

/** Makes a move, agreeing to other charges if it asks. Returns 'refused', 'kept' or 'asked'. */
function checkMove(till, type, payload) {
  const before = sums(till);
  const {refusal} = till.attempt(type, {...payload});
  if (refusal?.question?.name !== 'otherCharges') {
    expect(sums(till).dueCents).toBe(before.dueCents);
    return refusal ? 'refused' : 'kept';
  }
  till.make(type, payload, {confirmed: ['otherCharges']});
  const [was, becomes] = refusal.question.title
    .match(/[\d,]+\.\d\d/g)
    .map(figure => Number(figure.replace(/\D/g, '')));
  expect(becomes - was).toBe(sums(till).dueCents - before.dueCents);
  expect(refusal.question.message).not.toBe('');
  return 'asked';
}

function play(seed, hasPlaceRules) {
  const random = createRandom(seed);
  const till = randomTill(random, hasPlaceRules);
  const server = till.copy('S');
  const outcomes = [];
  for (const step of range(60)) {
    const bills = openBills(till);
    const bill = bills.length > 2 && random.pick(bills);
    if (!bill) {
      till.make('order.open', {
        orderId: `o${step}`,
        tableId: random.pick([...TABLES, null]),
        guestCount: random.int(1, 6),
      });
    } else if (random.chance(65)) {
      const [type, payload] = randomEdit(till, random, bill);
      till.attempt(
        type,
        {orderId: bill.id, ...payload},
        {confirmed: CONFIRMED},
      );
    } else {
      const [type, payload] = randomMove(till, random, bill);
      const before = sums(till);
      outcomes.push(checkMove(till, type, {orderId: bill.id, ...payload}));
      if (!hasPlaceRules) {
        expect(sums(till)).toEqual(before);
      }
      openBills(till).filter(isEditable).forEach(checkBill);
    }
  }
  till.changes.forEach(change => server.receive(change));
  expect(openBills(server)).toEqual(openBills(till));
  return outcomes;
}

const SEEDS = range(Number(process.env.SEEDS ?? 100));

test('no move or merge changes the sum due, or any row of it, by a cent', () => {
  const outcomes = SEEDS.flatMap(seed => play(seed, false));
  expect(outcomes).not.toContain('asked');
  expect(outcomes.filter(each => each === 'kept').length).toBeGreaterThan(500);
});

test('where a rule of the new place changes the sum due, the till first gives both figures', () => {
  const outcomes = SEEDS.flatMap(seed => play(seed, true));
  expect(outcomes.filter(each => each === 'asked').length).toBeGreaterThan(50);
});
