import {BILL, outcomeOf, tillWith} from '../../../../test/bills.js';
import {
  add,
  cartOf,
  change,
  send,
  ticketsOf,
  tillWithSent,
  totalOf,
} from '../../../../test/ordering.js';
import {settingEffect} from '../../../../test/settingEffect.js';
import {createTill} from '../../../../test/till.js';

const BY_ROLE = [
  ['manager', 'needsManager'],
  ['anyone', 'done'],
];
const VOID = {lineId: 'soup', reason: 'Cold'};

const asCashier = (type, payload) => settings =>
  outcomeOf(
    tillWithSent({soup: 1}, {settings, staffId: 'carl'}),
    type,
    payload,
  );

function takeaway(settings) {
  const till = createTill({settings});
  change(till, 'order.open');
  add(till, 'pasta');
  return till;
}

const withTwoOfThreeSoups = settings =>
  tillWith(
    {soup: 2},
    {
      settings: {'stock.track': true, ...settings},
      records: {stock: [{id: 'soup', count: 3}]},
    },
  );

const soupsLeft = till => till.get('stock', 'soup').count;

settingEffect(
  'tax.takeaway',
  [
    ['own', 1060],
    ['none', 1000],
    ['tax8', 1080],
  ],
  settings => totalOf(takeaway(settings).order('bill')),
);

settingEffect(
  'order.callNumbers',
  [
    [true, 'A1'],
    [false, null],
  ],
  settings => takeaway(settings).order('bill').callNumber,
);

settingEffect(
  'order.guestName',
  [
    ['never', ['done', 'done']],
    ['optional', ['needsText', 'done']],
    ['required', ['needsText', 'needsText']],
  ],
  settings =>
    [{}, {guestName: ' '}].map(answer =>
      outcomeOf(takeaway(settings), 'kitchen.send', answer),
    ),
);

test('the name for a takeaway is asked once, by Pay too', () => {
  const till = takeaway({'order.guestName': 'required'});
  expect(outcomeOf(till, 'bill.beginSettling')).toBe('needsText');
  send(till, {guestName: 'Sam'});
  expect(till.events.at(-1).order.guestName).toBe('Sam');
  expect(outcomeOf(till, 'bill.beginSettling')).toBe('done');
});

settingEffect(
  'order.combineLines',
  [
    [true, ['2 Soup new']],
    [false, ['1 Soup new', '1 Soup new']],
  ],
  settings => cartOf(add(tillWith({soup: 1}, {settings}), 'soup')),
);

settingEffect(
  'order.seats',
  [
    [true, 2],
    [false, null],
  ],
  settings => add(tillWith({}, {settings}), 'soup', {seat: 2}).lines[0].seat,
);

settingEffect(
  'order.courses',
  [
    [true, ['sent: 1 Soup']],
    [false, ['sent: 1 Soup, 1 Steak']],
  ],
  settings => {
    const till = tillWith({}, {settings});
    add(till, 'soup', {course: 1});
    add(till, 'steak', {course: 2});
    send(till);
    return ticketsOf(till);
  },
);

settingEffect(
  'order.courseNames',
  [
    [['Starter', 'Main'], 'Main'],
    [['Primi', 'Secondi'], 'Secondi'],
  ],
  names => {
    const till = tillWith({}, {settings: {'order.courses': true, ...names}});
    return add(till, 'steak', {course: 2}).lines[0].courseName;
  },
);

settingEffect(
  'order.lineNotes',
  [
    [true, ['done', 'done']],
    [false, ['notAllowed', 'done']],
  ],
  settings =>
    ['Very hot', 'Allergy, No ice'].map(note =>
      asCashier('line.add', {productId: 'tea', note})(settings),
    ),
);

settingEffect(
  'order.confirmQtyAbove',
  [
    [20, 'needsConfirmation'],
    [21, 'done'],
    [0, 'done'],
  ],
  asCashier('line.add', {productId: 'tea', qty: 21}),
);

settingEffect(
  'order.openItems',
  [
    [true, 'done'],
    [false, 'notAllowed'],
  ],
  asCashier('line.add', {item: {name: 'Corkage', priceCents: 900}}),
);

settingEffect(
  'order.priceOverride',
  [...BY_ROLE, ['nobody', 'notAllowed']],
  asCashier('line.setPrice', {lineId: 'soup', unitPriceCents: 400}),
);

settingEffect(
  'stock.track',
  [
    [true, 1],
    [false, 3],
  ],
  settings => soupsLeft(withTwoOfThreeSoups(settings)),
);

settingEffect(
  'stock.allowNegative',
  [
    [true, 'done'],
    [false, 'soldOut'],
  ],
  settings =>
    outcomeOf(withTwoOfThreeSoups(settings), 'line.add', {
      moreOf: 'soup',
      qty: 2,
    }),
);

settingEffect(
  'stock.returnOnVoid',
  [
    [true, 3],
    [false, 2],
  ],
  settings => {
    const till = withTwoOfThreeSoups(settings);
    change(till, 'line.remove', {lineId: 'soup', qty: 1});
    send(till);
    change(till, 'line.void', VOID);
    return soupsLeft(till);
  },
);

function payForSoup(settings) {
  const till = tillWith({soup: 1}, {settings});
  const tender = {paymentId: 'p', methodId: 'card'};
  return [outcomeOf(till, 'payment.take', tender), ...ticketsOf(till)];
}

settingEffect(
  'kitchen.enabled',
  [
    [true, ['done', 'sent: 1 Soup']],
    [false, ['done']],
  ],
  payForSoup,
);

settingEffect(
  'kitchen.beforePay',
  [
    ['send on payment', ['done', 'sent: 1 Soup']],
    ['required first', ['sendFirst']],
    ['not needed', ['done']],
  ],
  payForSoup,
);

settingEffect(
  'void.lineReason',
  [
    [true, 'needsText'],
    [false, 'needsConfirmation'],
  ],
  settings =>
    outcomeOf(tillWithSent({soup: 1}, {settings}), 'line.void', {
      lineId: 'soup',
    }),
);

settingEffect(
  'void.reasons',
  [
    [['Cold'], ['Cold']],
    [
      ['Late', 'Burnt'],
      ['Late', 'Burnt'],
    ],
  ],
  settings => {
    const till = tillWithSent({soup: 1}, {settings});
    return till.attempt('line.void', {...BILL, lineId: 'soup'}).refusal.question
      .choices;
  },
);

settingEffect('staff.voidSent', BY_ROLE, asCashier('line.void', VOID));

settingEffect(
  'staff.moveTables',
  BY_ROLE,
  asCashier('order.move', {tableId: 't2'}),
);

settingEffect(
  'staff.markSoldOut',
  BY_ROLE,
  asCashier('product.setAvailable', {productId: 'tea', available: false}),
);

settingEffect(
  'staff.ownTablesOnly',
  [
    [true, 'needsManager'],
    [false, 'done'],
  ],
  settings =>
    outcomeOf(
      tillWith({}, {settings}),
      'line.add',
      {productId: 'tea'},
      {staffId: 'carl'},
    ),
);

test('a discount on another waiter’s table takes a manager, where opening it does', () => {
  const till = tillWith({soup: 1}, {settings: {'staff.ownTablesOnly': true}});
  const payload = {discount: {type: 'pct', value: 5}};
  expect(outcomeOf(till, 'discount.set', payload, {staffId: 'carl'})).toBe(
    'needsManager',
  );
});
