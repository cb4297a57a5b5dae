import {billToPay} from '../../../../test/billToPay.js';
import {settingEffect} from '../../../../test/settingEffect.js';
import {
  cashSuggestions,
  tenderMethods,
  tipSuggestions,
} from '../../payments/suggestions.js';

const DAY = 24 * 60 * 60 * 1000;
const TIPS = {'tip.enabled': true};

const outcome = ({refusal, order}) => refusal?.message ?? order.status;

function suggestedCash(settings) {
  return cashSuggestions(4620, billToPay(4620, settings).till.settings);
}

function suggestedTips(settings) {
  const {till, order} = billToPay(5000, {...TIPS, ...settings}, ['tax8']);
  return tipSuggestions(order(), till.settings).map(tip => tip.tipCents);
}

const totalPaidBy = (method, settings, cents = 1843) =>
  billToPay(cents, settings).pay(method).order.totals.totalCents;

settingEffect(
  'rounding.step',
  [
    ['off', 1999],
    [5, 1995],
    [10, 1990],
    [25, 1975],
    [50, 1950],
    [100, 1900],
    [500, 1500],
    [1000, 1000],
  ],
  settings => totalPaidBy('card', {'rounding.mode': 'down', ...settings}, 1999),
);

settingEffect(
  'rounding.mode',
  [
    ['nearest', [1840, 1850]],
    ['up', [1850, 1850]],
    ['down', [1840, 1840]],
  ],
  settings =>
    [1843, 1847].map(cents =>
      totalPaidBy('cash', {'rounding.step': 10, ...settings}, cents),
    ),
);

settingEffect(
  'rounding.cashOnly',
  [
    [false, 1845],
    [true, 1843],
  ],
  settings => totalPaidBy('card', {'rounding.step': 5, ...settings}),
);

settingEffect(
  'pay.firstMethod',
  [
    ['cash', ['Cash', 'Card', 'Voucher']],
    ['voucher', ['Voucher', 'Cash', 'Card']],
  ],
  settings => {
    const methods = billToPay(100).till.list('paymentMethod');
    return tenderMethods(methods, settings).map(({name}) => name);
  },
);

settingEffect(
  'pay.quickCash',
  [
    [true, [4700, 5000, 6000, 10000]],
    [false, []],
  ],
  suggestedCash,
);

settingEffect(
  'pay.notes',
  [
    [
      [500, 2000],
      [5000, 6000],
    ],
    [[20000], [20000]],
  ],
  suggestedCash,
);

settingEffect(
  'pay.requireTendered',
  [
    [false, 'paid'],
    [true, 'Enter the cash received first.'],
  ],
  settings => outcome(billToPay(500, settings).pay('cash')),
);

settingEffect(
  'pay.confirmChangeAbove',
  [
    [0, 'paid'],
    [20000, 'Check that the guest gave you 500.00.'],
  ],
  settings => outcome(billToPay(4620, settings).pay('cash', 50000)),
);

settingEffect(
  'pay.nonCashMinimum',
  [
    [0, 'paid'],
    [1000, "Card can't take less than 10.00. Take cash instead."],
  ],
  settings => outcome(billToPay(500, settings).pay('card')),
);

test('the smallest non-cash payment does not apply where no cash is taken', () => {
  const {pay} = billToPay(500, {'pay.nonCashMinimum': 1000});
  expect(outcome(pay('card', 500, {isCashless: true}))).toBe('paid');
});

settingEffect(
  'pay.reference',
  [
    ['never', {unasked: 'paid', leftBlank: 'paid'}],
    ['optional', {unasked: 'Slip number is needed.', leftBlank: 'paid'}],
    [
      'required',
      {unasked: 'Slip number is needed.', leftBlank: 'Slip number is needed.'},
    ],
  ],
  settings => {
    const pay = more =>
      outcome(billToPay(500, settings).pay('card', 500, more));
    return {unasked: pay(), leftBlank: pay({reference: ''})};
  },
);

settingEffect(
  'pay.confirmClose',
  [
    [false, ['billing', 'paid']],
    [true, ['billing', 'Card pays the last 3.00.']],
  ],
  settings => {
    const {pay} = billToPay(500, settings);
    return [pay('cash', 200), pay('card')].map(outcome);
  },
);

settingEffect(
  'pay.editDays',
  [
    [0, [undefined, undefined]],
    [2, ['tooOld', 'tooOld']],
  ],
  settings => {
    const {till, pay, edit, voidBill} = billToPay(500, settings);
    pay('card');
    till.now += 3 * DAY;
    return [edit([{methodId: 'cash'}]), voidBill()].map(
      ({refusal}) => refusal?.code,
    );
  },
);

settingEffect(
  'pay.editReasons',
  [
    [['Typo'], ['Typo']],
    [
      ['Declined', 'Twice'],
      ['Declined', 'Twice'],
    ],
  ],
  settings => {
    const {till, pay} = billToPay(500, settings);
    pay('card');
    const edits = [{paymentId: 'A-p1', methodId: 'cash'}];
    return till.attempt('payment.edit', {orderId: 'bill', edits}).refusal
      .question.choices;
  },
);

settingEffect(
  'tip.enabled',
  [
    [true, 'paid'],
    [false, 'Tips are turned off. Turn on "Take tips" in Settings.'],
  ],
  settings =>
    outcome(billToPay(500, settings).pay('card', 600, {tipCents: 100})),
);

settingEffect(
  'tip.presets',
  [
    [
      [10, 15, 20],
      [500, 750, 1000],
    ],
    [[5], [250]],
  ],
  suggestedTips,
);

settingEffect(
  'tip.base',
  [
    ['before tax', [500, 750, 1000]],
    ['total', [540, 810, 1080]],
  ],
  suggestedTips,
);

settingEffect(
  'tip.withService',
  [
    [false, []],
    [true, [500, 750, 1000]],
  ],
  settings => suggestedTips({'service.pct': 10, ...settings}),
);

settingEffect(
  'tip.keepChange',
  [
    [true, 380],
    [false, '"Keep the change" is turned off. Add a tip instead.'],
  ],
  settings => {
    const {pay} = billToPay(4620, {...TIPS, ...settings});
    const {refusal, order} = pay('cash', 5000, {keepsChange: true});
    return refusal?.message ?? order.payments[0].tipCents;
  },
);

test('the longest slip number that its prompt takes is kept', () => {
  const {pay} = billToPay(500, {'pay.reference': 'required'});
  const reference = '7'.repeat(pay('card').refusal.question.maxLength);
  expect(pay('card', 500, {reference}).order.payments).toMatchObject([
    {reference},
  ]);
});
