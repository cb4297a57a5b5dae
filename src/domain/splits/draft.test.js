import {BILL, split, tillWith} from '../../../test/bills.js';
import {itemText} from '../orders/lineText.js';
import {
  EMPTY_DRAFT,
  draftBySeat,
  draftOfBills,
  movePiece,
  planOfDraft,
  sharePiece,
  sharersOf,
} from './draft.js';
import {splitBills} from './index.js';

const shown = (draft, order) =>
  splitBills(order, planOfDraft(draft, order)).bills.map(bill =>
    bill.lines.map(line => itemText(line)).join(', '),
  );

function wines(qty) {
  const till = tillWith({wine: qty});
  const order = till.order('bill');
  return {till, order, piece: {line: order.lines[0], from: 0}};
}

test('part of a quantity moves, or is shared', () => {
  const {order, piece} = wines(3);
  const one = {...piece, units: 1};
  const moved = movePiece(EMPTY_DRAFT, one, 2);
  expect(shown(moved, order)).toEqual(['2× Wine', '1× Wine']);
  expect(shown(sharePiece(moved, one, [0, 1]), order)).toEqual([
    '1+1/2 Wine',
    '1/2 Wine',
    '1× Wine',
  ]);
});

test('sharing a share again starts from the whole item', () => {
  const {order, piece} = wines(1);
  const halves = sharePiece(EMPTY_DRAFT, piece, [0, 1]);
  expect(sharersOf(halves, piece)).toEqual([0, 1]);
  expect(shown(sharePiece(halves, piece, [0, 1, 2]), order)).toEqual(
    Array(3).fill('1/3 Wine'),
  );
});

test('what is ordered meanwhile starts on the first bill', () => {
  const {till, piece} = wines(1);
  const order = till.make('line.add', {...BILL, productId: 'tea', qty: 2});
  expect(shown(movePiece(EMPTY_DRAFT, piece, 1), order)).toEqual([
    '2× Tea',
    '1× Wine',
  ]);
});

test('by seat, each seat has a bill and all share what has no seat', () => {
  const till = tillWith(
    {wine: 1},
    {guestCount: 4, settings: {'order.seats': true}},
  );
  till.make('line.add', {...BILL, productId: 'soup', qty: 1, seat: 4});
  const order = till.make('line.add', {
    ...BILL,
    productId: 'tea',
    qty: 2,
    seat: 2,
  });
  expect(shown(draftBySeat(order), order)).toEqual([
    '1/2 Wine, 2× Tea',
    '1/2 Wine, 1× Soup',
  ]);
});

test('the bills of a split give back its draft', () => {
  const {till, order, piece} = wines(2);
  const draft = sharePiece(EMPTY_DRAFT, {...piece, units: 1}, [0, 1, 2]);
  expect(draftOfBills(order, split(till, planOfDraft(draft, order)))).toEqual(
    draft,
  );
});
