import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';
import {share} from '../money.js';
import {billedLines} from '../totals.js';
import {commonDivisor, quantityOf, refinement} from './quantity.js';

// A split by item while it is being arranged. A line's row holds how much of
// it each of the `count` bills has, as numerators over `den`.

export const EMPTY_DRAFT = {count: 2, rows: {}};

// A line that is new, or whose quantity another device changed, starts on the first bill.
const rowKey = line => {
  const {num, den} = quantityOf(line);
  return `${line.id} ${num}/${den}`;
};

function rowOf(draft, line) {
  const quantity = quantityOf(line);
  const {den, parts} = draft.rows[rowKey(line)] ?? {
    den: quantity.den,
    parts: [quantity.num],
  };
  return {den, parts: range(draft.count).map(bill => parts[bill] ?? 0)};
}

function withRow(draft, line, {den, parts}) {
  const divisor = parts.reduce(commonDivisor, den);
  const row = {den: den / divisor, parts: parts.map(part => part / divisor)};
  return {...draft, rows: {...draft.rows, [rowKey(line)]: row}};
}

export const withBills = (draft, count) => ({
  ...draft,
  count: Math.max(draft.count, count),
});

/** A piece is `{line, from, units}`: so many of a line on one bill, or with no `units` all that it has. */
const sizeOf = (row, {from, units}) =>
  units ? Math.min(units * row.den, row.parts[from]) : row.parts[from];

export function movePiece(draft, piece, to) {
  const widened = withBills(draft, to + 1);
  const row = rowOf(widened, piece.line);
  const size = sizeOf(row, piece);
  row.parts[piece.from] -= size;
  row.parts[to] += size;
  return withRow(widened, piece.line, row);
}

/** What each bill puts in when a piece is shared. If it is already a share, the other shares join it. */
function pooled(row, piece) {
  const size = sizeOf(row, piece);
  const isShare = size % row.den > 0;
  return row.parts.map((part, bill) => {
    if (bill === piece.from) {
      return size;
    }
    return isShare ? part % row.den : 0;
  });
}

/** The bills that already have some of what would be shared. */
export const sharersOf = (draft, piece) =>
  pooled(rowOf(draft, piece.line), piece).flatMap((part, bill) =>
    part > 0 ? [bill] : [],
  );

export function sharePiece(draft, piece, among) {
  const widened = withBills(draft, Math.max(...among) + 1);
  const row = rowOf(widened, piece.line);
  const pool = pooled(row, piece);
  const factor = refinement(row.den, among.length);
  const shares = share(
    sum(pool) * factor,
    row.parts.map((_, bill) => (among.includes(bill) ? 1 : 0)),
  );
  return withRow(widened, piece.line, {
    den: row.den * factor,
    parts: row.parts.map(
      (part, bill) => (part - pool[bill]) * factor + shares[bill],
    ),
  });
}

export const seatsOf = order =>
  sortBy(uniq(billedLines(order).flatMap(line => line.seat ?? [])));

/** A bill for each seat. What was ordered for the table is shared by all. */
export function draftBySeat(order) {
  const seats = seatsOf(order);
  if (seats.length === 0) {
    return EMPTY_DRAFT;
  }
  return billedLines(order).reduce(
    (draft, line) =>
      line.seat
        ? movePiece(draft, {line, from: 0}, seats.indexOf(line.seat))
        : sharePiece(draft, {line, from: 0}, range(seats.length)),
    EMPTY_DRAFT,
  );
}

/** The draft that gives these bills, so that an undone split can be corrected. */
export const draftOfBills = (order, bills) =>
  billedLines(order).reduce(
    (draft, line) => {
      const quantities = bills.map(bill =>
        quantityOf(bill.lines.find(({id}) => id === line.id) ?? {qty: 0}),
      );
      const den = quantities.reduce(
        (all, each) => (all / commonDivisor(all, each.den)) * each.den,
        1,
      );
      const parts = quantities.map(each => each.num * (den / each.den));
      return withRow(draft, line, {den, parts});
    },
    withBills(EMPTY_DRAFT, bills.length),
  );

export const planOfDraft = (draft, order) => ({
  mode: 'by item',
  lines: billedLines(order).map(line => ({
    lineId: line.id,
    parts: rowOf(draft, line).parts,
  })),
});
