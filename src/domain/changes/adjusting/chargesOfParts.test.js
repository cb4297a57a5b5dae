import {
  BILL,
  byItem,
  outcomeOf,
  pay,
  split,
  tillWith,
} from '../../../../test/bills.js';
import {shownOn} from '../../../../test/reports/reading.js';
import {equally, on, parentOf} from '../../../../test/splitBills.js';

const RULES = {
  'service.pct': 10,
  'service.largePartyPct': 18,
  'tax.allowExempt': true,
};
const EXEMPT = {exempt: true, reference: 'Embassy'};

const tillOf = (items, settings, guestCount) =>
  tillWith(items, {guestCount, settings: {...RULES, ...settings}});
const totalOf = bill => bill.totals.totalCents;
const waive = (till, bill, waived = true) =>
  on(till, bill, 'service.waive', {waived});

describe('an unpaid part of a split', () => {
  test.each([false, true])(
    'loses its service charge alone (taxed: %s)',
    isTaxed => {
      const till = tillOf({pasta: 1, wine: 1}, {'service.taxed': isTaxed});
      const [first, second] = split(
        till,
        byItem({pasta: [1, 0], wine: [0, 1]}),
      );
      const paid = pay(till, first.id);
      expect(totalOf(waive(till, second))).toBe(2160);
      expect(till.order(first.id)).toEqual(paid);
      expect(totalOf(parentOf(till))).toBe(totalOf(paid) + 2160);
    },
  );

  test('gets back its party’s rate and its own odd cents', () => {
    const till = tillOf({pasta: 1, wine: 1}, {'service.taxed': true}, 7);
    const parts = split(till, equally(7));
    for (const part of parts) {
      waive(till, part);
      on(till, part, 'tax.exempt', EXEMPT);
      waive(till, part, false);
      expect(on(till, part, 'tax.exempt', {exempt: false})).toMatchObject({
        serviceChargePct: 18,
        totals: part.totals,
      });
    }
  });

  test('is exempt while another pays the tax on the same dish', () => {
    const till = tillOf({steak: 1}, {'service.pct': 0});
    const [first, second] = split(till, equally(2));
    expect(totalOf(on(till, first, 'tax.exempt', EXEMPT))).toBe(1500);
    expect(parentOf(till).totals).toMatchObject({
      totalCents: 3090,
      taxes: [{amountCents: 90}],
    });
    [first, second].forEach(({id}) => pay(till, id));
    expect(shownOn(till)).toMatchObject({
      taxes: ['Food tax 6% | 15.00 | 0.90', 'Total | 0.90'],
      exemptions: [expect.stringMatching(/Embassy \| 15.00/), 'Total | 15.00'],
    });
  });

  test('takes back the charges that the whole bill was spared', () => {
    const till = tillOf({steak: 1});
    waive(till, parentOf(till));
    till.make('tax.exempt', {...BILL, ...EXEMPT});
    const [first] = split(till, equally(2));
    waive(till, first, false);
    expect(totalOf(on(till, first, 'tax.exempt', {exempt: false}))).toBe(1740);
  });

  test('is joined again only with parts that are charged alike', () => {
    const till = tillOf({steak: 1});
    const [first, second] = split(till, equally(2));
    waive(till, first);
    expect(outcomeOf(till, 'split.undo')).toBe('cannotUndoSplit');
    waive(till, second);
    expect(totalOf(till.make('split.undo', BILL))).toBe(3180);
    expect(totalOf(waive(till, parentOf(till), false))).toBe(3480);
  });

  test('does not pass its waiver to a table whose split was undone meanwhile', () => {
    const till = tillOf({steak: 1});
    const [first] = split(till, equally(2));
    const late = till.copy('B');
    waive(late, first);
    till.make('split.undo', BILL);
    expect(till.receive(late.changes[0]).refusal.code).toBe('splitUndone');
    expect(totalOf(parentOf(till))).toBe(3480);
  });
});

test('the service rate follows the party again once its only payment is cancelled', () => {
  const till = tillOf({soup: 2}, {}, 5);
  const {payments} = pay(till, BILL.orderId, 'cash', 100);
  const larger = till.make('order.setGuests', {...BILL, guestCount: 6});
  expect(totalOf(larger)).toBe(1100);
  const cancelled = till.make('payment.edit', {
    ...BILL,
    reason: 'Wrong table',
    edits: [{paymentId: payments[0].id, amountCents: 0}],
  });
  expect(totalOf(cancelled)).toBe(1180);
});
