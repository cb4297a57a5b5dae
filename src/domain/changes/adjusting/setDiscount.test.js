import {BILL, outcomeOf, pay, tillWith} from '../../../../test/bills.js';
import {settingEffect} from '../../../../test/settingEffect.js';
import {ON_THE_HOUSE} from '../../orders/discounts.js';

const pct = value => ({discount: {type: 'pct', value}});
const amount = value => ({discount: {type: 'amount', value}});
const BY_MIA = {approvedBy: 'mia'};

const cashiersTill = settings =>
  tillWith({soup: 8, tea: 4}, {staffId: 'carl', settings});
const discounting = (till, payload, options) =>
  outcomeOf(till, 'discount.set', payload, options);

describe("the cashier's limit", () => {
  test("counts all of a bill's discounts together, and records who approved", () => {
    const till = cashiersTill();
    expect(discounting(till, {lineId: 'tea', discount: ON_THE_HOUSE})).toBe(
      'done',
    );
    expect(discounting(till, pct(5))).toBe('needsManager');
    expect(discounting(till, pct(5), BY_MIA)).toBe('done');
    expect(till.order('bill').discount.by).toMatchObject({
      staffName: 'Carl',
      approverName: 'Mia',
    });
  });

  test('is checked again when lines are removed, against what was approved', () => {
    const till = cashiersTill();
    const removeSoup = () =>
      outcomeOf(till, 'line.remove', {lineId: 'soup', qty: 1});
    discounting(till, amount(1000));
    expect(removeSoup()).toBe('needsManager');
    discounting(till, pct(50), BY_MIA);
    expect(removeSoup()).toBe('done');
    expect(discounting(till, amount(1500))).toBe('needsManager');
  });

  test('holds on the server too', () => {
    const till = cashiersTill();
    const server = till.copy('S');
    const {change} = till.attempt(
      'discount.set',
      {...BILL, ...pct(50)},
      BY_MIA,
    );
    expect(server.receive({...change, approvedBy: 'carl'}).refusal.code).toBe(
      'needsManager',
    );
  });
});

test.each([pct(0), pct(100.5), pct(10.005), amount(0), amount(1.5)])(
  '%j is refused',
  payload => {
    expect(discounting(cashiersTill(), payload)).toBe('invalid');
  },
);

test('a discount passes neither its amount nor what is left to pay', () => {
  const till = tillWith({soup: 2});
  expect(discounting(till, amount(1001))).toBe('discountTooLarge');
  pay(till, 'bill', 'card', 900);
  expect(discounting(till, pct(20))).toBe('belowPaid');
});

test('a discount can be taken off again', () => {
  const till = tillWith({soup: 2});
  discounting(till, pct(10));
  expect(
    till.make('discount.set', {...BILL, discount: null}).totals.totalCents,
  ).toBe(1000);
});

describe('settings', () => {
  const giving = payload => settings =>
    discounting(cashiersTill(settings), payload);
  const onAndOff = [
    [true, 'done'],
    [false, 'discountOff'],
  ];

  settingEffect('discount.onOrder', onAndOff, giving(pct(10)));
  settingEffect(
    'discount.onLine',
    onAndOff,
    giving({lineId: 'tea', ...pct(10)}),
  );
  settingEffect(
    'discount.comps',
    onAndOff,
    giving({lineId: 'tea', discount: ON_THE_HOUSE}),
  );
  settingEffect('discount.custom', onAndOff, giving(pct(7)));
  settingEffect(
    'discount.presets',
    [
      [[7], 'done'],
      [[5, 10], 'discountOff'],
    ],
    settings => giving(pct(7))({...settings, 'discount.custom': false}),
  );
  settingEffect(
    'discount.cashierMaxPct',
    [
      [30, 'done'],
      [20, 'needsManager'],
    ],
    giving(amount(1500)),
  );
  settingEffect(
    'discount.requireReason',
    [
      [false, 'done'],
      [true, 'needsText'],
    ],
    giving(pct(10)),
  );
  settingEffect(
    'discount.reasons',
    [
      [['Birthday'], 'Birthday'],
      [['Late', 'Spilt'], 'Late,Spilt'],
    ],
    settings => {
      const till = cashiersTill({...settings, 'discount.requireReason': true});
      return till
        .attempt('discount.set', {...BILL, ...pct(10)})
        .refusal.question.choices.join();
    },
  );
});
