import sumBy from 'lodash/sumBy.js';
import {limitText} from '../../localization/limits.js';
import {LIMITS} from '../limits.js';
import {sizeOf} from '../billSize.js';
import {isAmendable} from './status.js';

// Whoever asks for more than a limit is told at once. But offline tills that each kept to it can
// pass it together, and a full bill must still take a void, which cuts a line in two. Those get
// this many times the room.
const SLACK = 2;

// A bill below this size cannot fill a table by growing.
const NOTABLE_SIZE = LIMITS.tableSize / (2 * SLACK * LIMITS.billsPerTable);

const MEASURES = [
  {
    code: 'tooManyLines',
    most: LIMITS.linesPerOrder,
    of: order => order.lines.length,
  },
  {
    code: 'tooManyPayments',
    most: LIMITS.paymentsPerOrder,
    of: order => order.payments.length,
  },
  {code: 'billTooLarge', most: LIMITS.billSize, of: sizeOf},
];

// Release 1.0 stored larger bills. They can be sent, changed and paid, but take no more lines.
const isOversized = order => sizeOf(order) > SLACK * LIMITS.billSize;

function checkBill(tx, before, order) {
  const slack = tx.isRequest && tx.handler?.fillsBill ? 1 : SLACK;
  const passed = MEASURES.find(
    ({most, of}) =>
      of(order) > slack * most && !(before && of(order) <= of(before)),
  );
  const isSpared = () =>
    before && isOversized(before) && order.lines.length <= before.lines.length;
  if (passed && !isSpared()) {
    tx.refuse(passed.code, limitText[passed.code](passed.most));
  }
}

function checkTable(tx, before, order) {
  const arrives = before?.tableId !== order.tableId;
  const grows = () =>
    tx.handler?.fillsBill &&
    sizeOf(order) > Math.max(NOTABLE_SIZE, sizeOf(before));
  if (!arrives && !grows()) {
    return;
  }
  const bills = [
    order,
    ...tx.openOrdersAt(order.tableId).filter(({id}) => id !== order.id),
  ];
  const slack = tx.isRequest ? 1 : SLACK;
  if (
    bills.length > slack * LIMITS.billsPerTable ||
    sumBy(bills, sizeOf) > LIMITS.tableSize
  ) {
    tx.refuse('tableFull', limitText.tableFull);
  }
}

/** Refuses a save that takes a bill, or its table, further past a limit. */
export function checkRoom(tx, before, order) {
  checkBill(tx, before, order);
  if (order.tableId && isAmendable(order)) {
    checkTable(tx, before, order);
  }
}

/** Whether two orders that offline tills opened for the same guests can become one. */
export const fitTogether = (a, b) =>
  a.lines.length + b.lines.length <= SLACK * LIMITS.linesPerOrder &&
  a.payments.length + b.payments.length <= LIMITS.paymentsPerOrder &&
  sizeOf(a) + sizeOf(b) <= LIMITS.billSize;

export const isFull = order => MEASURES.some(({most, of}) => of(order) >= most);

export const isLimit = refusal =>
  MEASURES.some(({code}) => code === refusal.code);
