import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {BILL, pay, tillWith} from '../../../test/bills.js';
import {createRandom} from '../../../test/random.js';
import {one, refund, request} from '../../../test/refunding.js';
import {planRefund} from './index.js';
import {refundableCents, refundableQty} from './remaining.js';

const noteOn = (till, fields) =>
  planRefund(till.order('bill'), fields, {format: till.format}).note;

const taxRefunded = (order, taxId) =>
  sumBy(
    order.refunds.flatMap(({totals}) => totals.taxes),
    tax => (tax.taxId === taxId ? tax.amountCents : 0),
  );

describe('items after a refund by amount', () => {
  function partlyRefunded() {
    const till = tillWith({pasta: 1, wine: 1});
    pay(till, 'bill');
    refund(till, {amountCents: 500});
    return till;
  }

  test('give back their own price while the bill has it, and then say why not', () => {
    const till = partlyRefunded();
    expect(noteOn(till, one('wine'))).toBeUndefined();
    expect(refund(till, one('wine')).amountCents).toBe(2160);
    expect(noteOn(till, one('pasta'))).toBe(
      'That cost 10.60, but earlier refunds leave only 5.60 of this bill.',
    );
    expect(refund(till, one('pasta')).amountCents).toBe(560);
    const order = till.order('bill');
    expect(['tax6', 'tax8'].map(id => taxRefunded(order, id))).toEqual([
      60, 160,
    ]);
  });

  test('stay refunded items when a device handed over another amount', () => {
    const till = partlyRefunded();
    till.receive({
      id: 'waiting',
      type: 'refund.give',
      at: till.now,
      staffId: 'mia',
      payload: request(till, {...one('wine'), givenCents: 1824}),
    });
    expect(till.order('bill').refunds[1]).toMatchObject({
      amountCents: 1824,
      lines: [{lineId: 'wine', qty: 1}],
      totals: {taxes: [{taxId: 'tax8', amountCents: 135}]},
    });
  });

  test.each(times(150))('never take more than a bill holds (seed %i)', seed => {
    const random = createRandom(seed);
    const till = tillWith(
      {pasta: random.int(1, 3), wine: random.int(1, 3), soup: 1},
      {
        records: {tax: [{id: 'tax6', inclusive: random.chance(50)}]},
        settings: {
          'service.pct': random.pick([0, 12.5]),
          'service.taxed': random.chance(50),
          'rounding.step': random.pick([5, 10]),
          'rounding.cashOnly': random.chance(70),
        },
      },
    );
    const discount = {type: 'amount', value: random.int(1, 1500)};
    till.make('discount.set', {...BILL, discount, reason: 'Regular'});
    pay(till, 'bill', random.pick(['cash', 'card']), 500);
    let order = pay(till, 'bill', random.pick(['cash', 'card']));
    while (refundableCents(order) > 0) {
      const lines = order.lines.filter(line => refundableQty(order, line) > 0);
      const left = refundableCents(order);
      refund(
        till,
        lines.length > 0 && random.chance(60)
          ? one(random.pick(lines).id)
          : {amountCents: Math.min(left, random.int(10, 1500))},
      );
      order = till.order('bill');
    }
    const fields = ['subtotalCents', 'discountCents', 'serviceCents'];
    for (const field of [...fields, 'roundingCents', 'totalCents']) {
      expect(sumBy(order.refunds, `totals.${field}`)).toBe(order.totals[field]);
    }
    for (const {taxId, amountCents} of order.totals.taxes) {
      expect(taxRefunded(order, taxId)).toBe(amountCents);
    }
    const figures = order.refunds.flatMap(({totals}) => totals.lines);
    expect(JSON.stringify(figures)).not.toMatch(/Cents":-/);
  });
});

describe('cash that goes back', () => {
  const roundedBill = settings =>
    tillWith(
      {steak: 1},
      {settings: {'rounding.step': 5, 'rounding.cashOnly': true, ...settings}},
    );

  test.each([
    ['nearest', true, 335],
    ['down', true, 330],
    ['nearest', false, 335],
  ])('is rounded %s, as cash that comes in', (mode, cashOnly, cents) => {
    const till = roundedBill({
      'refund.sameMethod': false,
      'rounding.mode': mode,
      'rounding.cashOnly': cashOnly,
    });
    pay(till, 'bill', 'cash');
    expect(noteOn(till, {amountCents: 333})).toMatch('3.33 is rounded to 3.3');
    expect(refund(till, {amountCents: 333})).toMatchObject({
      amountCents: cents,
      totals: {roundingCents: cents - 333},
    });
    expect(refund(till, {amountCents: 333, methodId: 'card'}).amountCents).toBe(
      333,
    );
  });

  test('is rounded beside a card, which is not', () => {
    const till = roundedBill();
    pay(till, 'bill', 'card', 2001);
    pay(till, 'bill', 'cash');
    refund(till, {amountCents: 2334});
    expect(till.order('bill').refunds).toMatchObject([
      {methodId: 'card', amountCents: 2001},
      {methodId: 'cash', amountCents: 335},
    ]);
  });

  test('is rounded for an item of a bill that a card paid the rest of', () => {
    const till = tillWith(
      {soup: 3},
      {
        records: {product: [{id: 'soup', priceCents: 333}]},
        settings: {'rounding.step': 5, 'rounding.cashOnly': true},
      },
    );
    pay(till, 'bill', 'cash', 500);
    pay(till, 'bill', 'card');
    expect(refund(till, one('soup')).amountCents).toBe(335);
  });

  test('cannot be less than a coin, unless it was handed over already', () => {
    const till = roundedBill();
    pay(till, 'bill', 'cash');
    const payload = request(till, {amountCents: 2});
    expect(till.attempt('refund.give', payload).refusal.message).toBe(
      'Cash goes back in steps of 0.05. Refund at least that.',
    );
    expect(refund(till, {amountCents: 2, givenCents: 2}).amountCents).toBe(2);
  });
});
