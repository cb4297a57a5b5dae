import {billToPay} from '../../../test/billToPay.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {
  historyLimits,
  listBills,
  matchesBillFilter,
  NO_TABLE,
} from './index.js';

function paidBill() {
  const {pay} = billToPay(6400);
  pay('card', 4000, {reference: 'TX-0042 b'});
  return {...pay('cash').order, receiptNumber: 'A-000007'};
}

describe('finding a bill', () => {
  const bill = paidBill();

  test.each(['A-000007', 'a-7', 'a7', ' A 07 ', '7', '#000007', 'tx0042B'])(
    '"%s" finds it',
    text => expect(matchesBillFilter(bill, {text})).toBe(true),
  );

  test.each(['B-7', '70', 'A', '0042', '%', '-'])('"%s" does not', text =>
    expect(matchesBillFilter(bill, {text})).toBe(false),
  );

  test.each([
    [{amountCents: 6400}, true],
    [{amountCents: 2400}, true],
    [{amountCents: 6401}, false],
    [{text: '64', amountCents: 6400}, true],
    [{from: '2027-03-10', to: '2027-03-10'}, true],
    [{from: '2027-03-11'}, false],
    [{to: '2027-03-09'}, false],
    [{status: 'paid', tableId: 't1'}, true],
    [{status: 'open'}, false],
    [{tableId: NO_TABLE}, false],
  ])('the filter %j gives %s', (filter, isFound) =>
    expect(matchesBillFilter(bill, filter)).toBe(isFound),
  );

  test('empty orders and split parents are not listed', () => {
    expect(matchesBillFilter({...bill, lines: []}, {})).toBe(false);
    expect(matchesBillFilter({...bill, childOrderIds: ['c']}, {})).toBe(false);
  });
});

describe('what may be seen', () => {
  const bills = {
    own: {...paidBill(), waiterId: 'carl'},
    others: paidBill(),
    older: {...paidBill(), waiterId: 'carl', day: '2027-03-09'},
  };

  function seenBy(staff, settings) {
    const limits = historyLimits(
      staff,
      settings['staff.history'],
      '2027-03-10',
    );
    return Object.keys(bills).filter(
      name => limits && matchesBillFilter(bills[name], limits),
    );
  }

  settingEffect(
    'staff.history',
    [
      ['none', []],
      ['their own today', ['own']],
      ['today', ['own', 'others']],
      ['all', ['own', 'others', 'older']],
    ],
    settings => seenBy({id: 'carl', role: 'cashier'}, settings),
  );

  test('a manager sees every bill', () => {
    const seen = seenBy({role: 'manager'}, {'staff.history': 'none'});
    expect(seen).toHaveLength(3);
  });
});

describe('one list from the device and the server', () => {
  const at = (id, day, more) => ({
    ...paidBill(),
    id,
    day: `2027-03-0${day}`,
    ...more,
  });
  const sources = {
    onDisk: [at('oldest', 1), at('edited', 3)],
    fetched: [at('newest', 4), at('edited', 3), at('older', 2)],
    live: [at('edited', 3, {status: 'billing'})],
  };
  const ids = (more, filter) =>
    listBills({...sources, ...more}, filter).map(({id}) => id);

  test('has each bill once, newest first, as the device last changed it', () => {
    expect(ids({}, {})).toEqual(['newest', 'edited', 'older', 'oldest']);
    expect(ids({}, {status: 'paid'})).not.toContain('edited');
  });

  test('stops at the last page while the server has more', () => {
    expect(ids({hasMore: true}, {})).toEqual(['newest', 'edited', 'older']);
  });
});
