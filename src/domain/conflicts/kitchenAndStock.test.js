import sumBy from 'lodash/sumBy.js';
import {byItem, split, tillWith} from '../../../test/bills.js';
import {cartOf, change, tillWithSent} from '../../../test/ordering.js';
import {attentionEntryText} from '../../localization/attention.js';

const SOUP = {lineId: 'soup'};
const SEND = ['kitchen.send'];
const NOTE = ['line.edit', {...SOUP, note: 'Allergy'}];
const REMOVE = ['line.remove', SOUP];
const VOID = ['line.void', {...SOUP, reason: 'Cold'}];
const VOID_BILL = ['bill.void', {reason: 'Walked out'}];
const TEA = ['line.add', {productId: 'tea'}];
const ONE_MORE = ['line.add', {productId: 'soup'}];
const payBy = methodId => ['payment.take', {paymentId: methodId, methodId}];

const PRINTER = {settings: {'printer.kitchen': 'kitchen.local'}};

const entriesOn = server =>
  server.list('attention').map(entry => {
    const {happened} = attentionEntryText[entry.type](entry, server.format);
    return `${entry.type}: ${happened.split(': ').at(-1)}`;
  });

describe.each([
  ['the first', [0, 1]],
  ['the second', [1, 0]],
])('when %s device reconnects first', (_, turns) => {
  function afterBoth(server, ...steps) {
    const devices = [server.copy('B'), server.copy('C')];
    for (const turn of turns) {
      steps[turn].forEach(step => change(devices[turn], ...step));
      devices[turn].changes.forEach(each => server.receive(each));
    }
    return server;
  }

  test.each([
    ['a note and a send', [NOTE], [SEND], ['dishChanged: 2× Soup (Allergy).']],
    [
      'a note and a payment',
      [NOTE],
      [payBy('card')],
      ['dishChanged: 2× Soup (Allergy).'],
    ],
    ['two sends', [SEND], [ONE_MORE, SEND], ['surplus: 2× Soup.']],
    ['a send and a payment', [SEND], [payBy('card')], ['surplus: 2× Soup.']],
    [
      'a send and a removal',
      [SEND],
      [REMOVE],
      [expect.stringContaining('2× Soup')],
    ],
    [
      'a send and a void of the bill',
      [SEND],
      [VOID_BILL],
      ['surplus: 2× Soup.'],
    ],
    [
      'a send and a payment for more',
      [SEND],
      [ONE_MORE, payBy('card')],
      ['surplus: 2× Soup.'],
    ],
    ['a send and one more', [SEND], [ONE_MORE], []],
    ['the same note twice', [NOTE, SEND], [NOTE], []],
  ])(
    'the manager hears what the kitchen got wrong after %s',
    (__, first, second, entries) => {
      const server = afterBoth(tillWith({soup: 2}, PRINTER), first, second);
      expect(entriesOn(server)).toEqual(entries);
    },
  );

  test.each([
    ['equally', {mode: 'equal', count: 2}, ['surplus: 3× Soup.']],
    ['with a dish shared', byItem({soup: [1, 1]}), ['surplus: 3× Soup.']],
    ['with no dish shared', byItem({soup: [2, 1]}), []],
  ])('each voids a part of a bill split %s', (__, plan, entries) => {
    const server = tillWithSent({soup: 3});
    const voids = split(server, plan).map(({id}) => [
      ['bill.void', {orderId: id, reason: 'Walked out'}],
    ]);
    expect(entriesOn(afterBoth(server, ...voids))).toEqual(entries);
  });

  describe('a change to a line of which the other device', () => {
    const soupsOn = server => server.list('order').flatMap(({lines}) => lines);
    const subtotalOn = server =>
      sumBy(
        server.list('order'),
        ({totals}) => totals.subtotalCents - totals.discountCents,
      );
    const off = discount => ['discount.set', {...SOUP, discount}];
    const MOVE_ONE = [
      'order.moveLines',
      {tableId: 't2', lines: [{...SOUP, qty: 1}]},
    ];

    test('sent a part: a note is on all of it, and the kitchen hears', () => {
      const server = afterBoth(tillWith({soup: 2}), [ONE_MORE, NOTE], [SEND]);
      expect(soupsOn(server)).toMatchObject([
        {qty: 2, note: 'Allergy', sentToKitchen: true},
        {qty: 1, note: 'Allergy', sentToKitchen: false},
      ]);
      expect(entriesOn(server)).toEqual(['dishChanged: 2× Soup (Allergy).']);
    });

    test('paid for a part: the kitchen hears of a note', () => {
      const server = afterBoth(
        tillWith({soup: 2}),
        [ONE_MORE, NOTE],
        [payBy('card')],
      );
      expect(soupsOn(server).at(-1)).toMatchObject({qty: 1, note: 'Allergy'});
      expect(entriesOn(server)).toContainEqual(
        expect.stringMatching(/^dishChanged: .*Soup \(Allergy\)/),
      );
    });

    test('paid for a part: the manager hears of a discount', () => {
      const server = afterBoth(
        tillWith({soup: 2}),
        [ONE_MORE, off({type: 'pct', value: 100})],
        [payBy('card')],
      );
      expect(server.list('attention').map(({type}) => type)).toContain(
        'unseen',
      );
    });

    test.each([
      ['a price', ['line.setPrice', {...SOUP, unitPriceCents: 100}], 300],
      ['a comp', off({type: 'pct', value: 100}), 0],
      ['an amount off', off({type: 'amount', value: 1400}), 100],
    ])('sent or moved a part: %s covers all of it', (__, step, cents) => {
      for (const cut of [SEND, MOVE_ONE]) {
        const server = afterBoth(
          tillWith({soup: 2}, {settings: {'order.priceOverride': 'anyone'}}),
          [ONE_MORE, step],
          [cut],
        );
        expect(subtotalOn(server)).toBe(cents);
      }
    });
  });

  test('two sends are no matter where no ticket is printed', () => {
    expect(entriesOn(afterBoth(tillWith({soup: 2}), [SEND], [SEND]))).toEqual(
      [],
    );
  });

  test('one more of a dish that was sent and paid elsewhere is still to be sent', () => {
    const server = afterBoth(
      tillWith({soup: 2}),
      [ONE_MORE],
      [SEND, payBy('card')],
    );
    expect(server.list('order').flatMap(cartOf)).toEqual([
      '2 Soup sent',
      '1 Soup new',
    ]);
  });

  test('what a second payment sent is not left to be sent again', () => {
    const server = afterBoth(
      tillWithSent({soup: 2}),
      [payBy('card')],
      [TEA, payBy('cash')],
    );
    expect(server.list('order').flatMap(cartOf)).toEqual([
      '2 Soup sent',
      '1 Tea sent',
    ]);
  });

  test.each([
    ['removed and paid', tillWith, REMOVE, payBy('card'), false, 8],
    ['removed and its bill voided', tillWith, REMOVE, VOID_BILL, false, 10],
    ['voided into stock and paid', tillWithSent, VOID, payBy('card'), true, 8],
    ['voided as waste and paid', tillWithSent, VOID, payBy('card'), false, 8],
  ])(
    'stock counts once an item that was %s',
    (__, open, first, second, returns, count) => {
      const server = open(
        {soup: 2},
        {
          settings: {'stock.track': true, 'stock.returnOnVoid': returns},
          records: {stock: [{id: 'soup', count: 10}]},
        },
      );
      expect(
        afterBoth(server, [first], [second]).get('stock', 'soup').count,
      ).toBe(count);
    },
  );

  test('an order that looked empty to another device carries on', () => {
    const server = afterBoth(tillWith({}), [['order.drop']], [TEA, SEND]);
    expect(cartOf(server.order('bill'))).toEqual(['1 Tea sent']);
    expect(entriesOn(server)).toEqual([]);
  });
});

test('a refused discount is listed with its size and its item', () => {
  const server = tillWithSent({soup: 2});
  const late = server.copy('B');
  change(server, ...payBy('card'));
  change(late, 'discount.set', {
    ...SOUP,
    discount: {type: 'amount', value: 150},
  });
  server.receive(late.changes[0]);
  expect(entriesOn(server)).toEqual([
    expect.stringContaining('$1.50 off 2× Soup'),
  ]);
});

describe('a late note on a line that was cut by a send', () => {
  function cutBySend() {
    const server = tillWith({soup: 2});
    const sender = server.copy('B');
    change(server, 'line.add', {productId: 'soup', qty: 2});
    const before = server.copy('C');
    change(sender, ...SEND);
    server.receive(sender.changes[0]);
    return {server, before, after: server.copy('D')};
  }
  const notesOn = server => server.order('bill').lines.map(({note}) => note);

  test('reaches the sent piece if its device saw one line', () => {
    const {server, before} = cutBySend();
    change(before, ...NOTE);
    server.receive(before.changes[0]);
    expect(notesOn(server)).toEqual(['Allergy', 'Allergy']);
    expect(entriesOn(server)).toEqual(['dishChanged: 2× Soup (Allergy).']);
  });

  test('leaves it alone if its device saw two', () => {
    const {server, after} = cutBySend();
    change(server, 'line.remove', {...SOUP, qty: 1});
    change(after, ...NOTE);
    server.receive(after.changes[0]);
    expect(notesOn(server)).toEqual(['', 'Allergy']);
    expect(entriesOn(server)).toEqual([]);
  });
});

test('more of a dish that another device sent is listed, once its bill is settled', () => {
  const settings = {'kitchen.beforePay': 'not needed'};
  const server = tillWith({soup: 2}, {settings});
  const offline = server.copy('B');
  change(server, ...SEND);
  [ONE_MORE, payBy('card')].forEach(step => change(offline, ...step));
  offline.changes.forEach(each => server.receive(each));
  expect(entriesOn(server)).toEqual(['dishChanged: 1× Soup.']);
});
