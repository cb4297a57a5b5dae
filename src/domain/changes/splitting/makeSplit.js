import groupBy from 'lodash/groupBy.js';
import omit from 'lodash/omit.js';
import zip from 'lodash/zip.js';
import * as v from 'valibot';
import {splitText} from '../../../localization/split.js';
import {Cents, Id, listUpTo, wholeNumber} from '../../limits.js';
import {share} from '../../money.js';
import {blankOrder} from '../../orders/blankOrder.js';
import {descendantsOf, rootOf, splitObstacle} from '../../orders/family.js';
import {listOfLines} from '../../orders/lineSchema.js';
import {allot, lineDiscountCents} from '../../splits/allotment.js';
import {SPLIT_MODES, splitBills} from '../../splits/index.js';
import {billedLines} from '../../totals.js';
import {SEND_FIELDS} from '../ordering/kitchen.js';
import {atPresentTable} from '../ordering/party.js';
import {readyToPay} from '../paying/settling.js';

const MOST_BILLS = 50;

const Part = wholeNumber(0, Math.floor(Number.MAX_SAFE_INTEGER / MOST_BILLS));

const Plan = v.variant('mode', [
  v.object({
    mode: v.literal('by item'),
    lines: listOfLines(
      v.object({lineId: Id, parts: listUpTo(MOST_BILLS, Part)}),
    ),
  }),
  v.object({mode: v.literal('equal'), count: wholeNumber(2, MOST_BILLS)}),
  v.object({
    mode: v.literal('by amount'),
    amounts: listUpTo(MOST_BILLS, Cents),
  }),
]);

function plannedBills(tx, order, plan) {
  const most = tx.setting('split.maxBills');
  const getOrder = id => tx.get('order', id);
  const root = rootOf(order, getOrder);
  const {bills, error} = splitBills(order, plan, {
    family: [root, ...descendantsOf(root, getOrder)],
    remainder: tx.setting('split.remainder'),
    format: tx.format,
  });
  if (error) {
    tx.refuse('badSplit', error);
  }
  if (bills.length < 2) {
    tx.refuse('badSplit', splitText.needsTwo);
  }
  if (bills.length > most) {
    tx.refuse('tooManyBills', splitText.tooMany(most));
  }
  return bills;
}

// With its voided lines, these stay on the parent as its own history.
const NOT_INHERITED = [
  'isSettling',
  'settlingDeviceId',
  'keptFigures',
  'movedTo',
  'movedFrom',
  'payments',
  'overpayments',
  'discrepancies',
  'otherReceiptNumbers',
];

/** By the figures of each piece of a line, its share of that line's own discount. */
function ownDiscounts(parent, bills) {
  const pieces = groupBy(
    bills.flatMap(bill => bill.totals.lines),
    'id',
  );
  return new Map(
    billedLines(parent).flatMap((line, index) =>
      zip(
        pieces[line.id],
        share(
          lineDiscountCents(parent, line, parent.totals.lines[index]),
          pieces[line.id].map(piece => piece.discountCents),
        ),
      ),
    ),
  );
}

function childrenOf(tx, parent, plan) {
  // The server starts a change again at each record that it lacks, so these come before the work.
  tx.stamp();
  if (parent.tableId) {
    tx.openOrdersAt(parent.tableId);
  }
  const bills = plannedBills(tx, parent, plan);
  const guests = share(
    parent.guestCount,
    bills.map(() => 1),
  );
  const ownCents = ownDiscounts(parent, bills);
  const children = bills.map(({lines, totals}, index) =>
    blankOrder(tx, {
      ...omit(parent, NOT_INHERITED),
      id: tx.derivedId(index + 1),
      parentOrderId: parent.id,
      part: parent.part ? `${parent.part}.${index + 1}` : `${index + 1}`,
      splitMode: plan.mode,
      guestCount: guests[index],
      lines,
      totals,
    }),
  );
  return children.map(child =>
    allot(child, (_, figures) => ownCents.get(figures)),
  );
}

export const makeSplit = {
  schema: v.object({orderId: Id, plan: Plan, ...SEND_FIELDS}),
  apply(tx, {orderId, plan}) {
    const obstacle = splitObstacle(tx.order(orderId));
    if (obstacle) {
      tx.refuse('cannotSplit', obstacle);
    }
    if (!tx.setting(SPLIT_MODES[plan.mode])) {
      tx.refuse('splitModeOff', splitText.modeOff);
    }
    const parent = atPresentTable(tx, readyToPay(tx, tx.order(orderId)));
    const children = childrenOf(tx, parent, plan).map(child => tx.save(child));
    const order = tx.save({
      ...parent,
      status: 'split',
      childOrderIds: children.map(child => child.id),
    });
    tx.emit({type: 'bill.split', order, children});
  },
};
