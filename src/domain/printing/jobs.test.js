import {BILL, pay, split, tillWith} from '../../../test/bills.js';
import {printContextOf, rowsMatching, rowsOf} from '../../../test/documents.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {jobsFor, printRequest} from './jobs.js';

const PRINTERS = {'printer.kitchen': 'kitchen', 'printer.receipt': 'counter'};

/** What the printers get when 2 soups and a tea are sent, and then `more` happens. */
function requests(settings, more) {
  const till = tillWith(
    {soup: 2, tea: 1},
    {settings: {...PRINTERS, ...settings}},
  );
  till.make('kitchen.send', BILL);
  if (more) {
    till.events = [];
    more(till);
  }
  return jobsFor(till.events, printContextOf(till), {}).map(job =>
    printRequest(job, till.settings),
  );
}

const documents = (...args) =>
  requests(...args).flatMap(request => request.documents);
const onPaper = (pattern, more) => settings =>
  documents(settings, more).map(each => rowsMatching(each, pattern).join(', '));
const byPrinter = others => settings =>
  requests({...others, ...settings}).map(
    request => `${request.address}: ${rowsMatching(request.documents[0], /×/)}`,
  );

test('a ticket holds only the new round, with table, waiter, time, seat, options and note', () => {
  const [ticket, ...others] = documents({'order.seats': true}, till => {
    till.make('line.add', {...BILL, productId: 'soup'});
    till.make('line.add', {
      ...BILL,
      productId: 'burger',
      optionIds: ['egg'],
      note: 'No bun',
      seat: 2,
    });
    till.make('kitchen.send', BILL);
  });
  expect(others).toEqual([]);
  expect(rowsOf(ticket)).toEqual([
    'T1',
    'Kitchen · 2 guests · Mia',
    expect.stringContaining('12:00'),
    '1× Soup',
    '1× Burger',
    'Seat 2',
    'Egg',
    'No bun',
  ]);
});

test('a held course reaches the kitchen when it is fired', () => {
  const twoCourses = till => {
    till.make('line.add', {...BILL, productId: 'salad', course: 1});
    till.make('line.add', {...BILL, productId: 'steak', course: 2});
    till.make('kitchen.send', BILL);
    till.make('kitchen.fire', BILL);
  };
  expect(
    onPaper(/×|FIRE|Starter|Main/, twoCourses)({'order.courses': true}),
  ).toEqual(['Starter, 1× Salad', 'FIRE NOW, Main, 1× Steak']);
});

settingEffect(
  'printer.kitchen',
  [
    ['10.0.0.5', ['10.0.0.5: 2× Soup,1× Tea']],
    ['', []],
  ],
  byPrinter(),
);
settingEffect(
  'printer.bar',
  [
    ['bar:9101', ['kitchen: 2× Soup', 'bar:9101: 1× Tea']],
    ['', ['kitchen: 2× Soup', 'kitchen: 1× Tea']],
  ],
  byPrinter({'kitchen.barCategories': ['drinks']}),
);
settingEffect(
  'kitchen.barCategories',
  [
    [['drinks'], ['2× Soup', 'Bar · 2 guests · Mia, 1× Tea']],
    [[], ['2× Soup, 1× Tea']],
  ],
  onPaper(/×|Bar/),
);
settingEffect(
  'kitchen.skipCategories',
  [
    [['drinks'], ['2× Soup']],
    [['drinks', 'food'], []],
  ],
  onPaper(/×/),
);
settingEffect(
  'kitchen.copies',
  [
    [1, ['2× Soup']],
    [2, ['2× Soup', '2× Soup']],
  ],
  onPaper(/Soup/),
);
settingEffect(
  'kitchen.ticketPerItem',
  [
    [true, ['1× Soup', '1× Soup', '1× Tea']],
    [false, ['2× Soup, 1× Tea']],
  ],
  onPaper(/×/),
);
settingEffect(
  'kitchen.groupByCategory',
  [
    [true, ['Food, 2× Soup, Drinks, 1× Tea']],
    [false, ['2× Soup, 1× Tea']],
  ],
  onPaper(/×|Food|Drinks/),
);
settingEffect(
  'kitchen.showPrices',
  [
    [true, ['2× Soup 10.00']],
    [false, ['2× Soup']],
  ],
  onPaper(/Soup/),
);
settingEffect(
  'kitchen.showWaiter',
  [
    [true, ['Kitchen · 2 guests · Mia']],
    [false, ['Kitchen · 2 guests']],
  ],
  onPaper(/Kitchen/),
);
settingEffect(
  'kitchen.largeText',
  [
    [true, 'double'],
    [false, undefined],
  ],
  settings => documents(settings)[0].rows.find(row => row.text === 'Soup').size,
);
settingEffect(
  'kitchen.voidTickets',
  [
    [true, ['VOID: DO NOT MAKE, 1× Soup']],
    [false, []],
  ],
  onPaper(/×|VOID/, till =>
    till.make('line.void', {...BILL, lineId: 'soup', qty: 1, reason: 'Cold'}),
  ),
);
settingEffect(
  'kitchen.moveTickets',
  [
    [true, ['MOVED FROM T1, T2']],
    [false, []],
  ],
  onPaper(/T\d/, till => till.make('order.move', {...BILL, tableId: 't2'})),
);
settingEffect(
  'split.printAll',
  [
    [true, ['Total $6.25', 'Total $6.25']],
    [false, []],
  ],
  onPaper(/^Total/, till => split(till, {mode: 'equal', count: 2})),
);
settingEffect(
  'printer.openDrawer',
  [
    ['never', []],
    ['on cash', ['cash']],
    ['always', ['cash', 'card']],
  ],
  settings =>
    ['cash', 'card'].filter(
      method =>
        requests(settings, till => pay(till, 'bill', method))[0]?.opensDrawer,
    ),
);

test('the drawer opens for the cash that a void hands back', () => {
  const all = requests({}, till => {
    pay(till, 'bill', 'cash');
    till.events = [];
    till.make(
      'bill.void',
      {...BILL, reason: 'Wrong table'},
      {confirmed: ['handBack']},
    );
  });
  expect(all.filter(request => request.opensDrawer)).toHaveLength(1);
});
