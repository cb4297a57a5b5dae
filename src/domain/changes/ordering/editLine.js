import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {Price} from '../../catalogue/fields.js';
import {reportChangedDishes} from '../../conflicts/kitchenTickets.js';
import {Id} from '../../limits.js';
import {checkDiscountLimit} from '../../orders/charges.js';
import {isCourseHeld} from '../../orders/courses.js';
import {
  instructionsOf,
  withLinesChanged,
  withoutLines,
} from '../../orders/lines.js';
import {isAmendable} from '../../orders/status.js';
import {billToAmend, checkOwnDish, checkUnsent} from './guards.js';
import {seatOnHeir, withGuestOn} from './lateSeats.js';
import {
  CHOICES,
  courseFor,
  modifiersFor,
  noteFor,
  outletCourses,
  productCopy,
  seatFor,
} from './lineParts.js';
import {
  findPieces,
  followLine,
  linesIn,
  SeenLine,
  toReprice,
} from './pieces.js';
import {tellOfSeats} from './redirect.js';

const TARGET = {orderId: Id, lineId: Id, seen: v.optional(SeenLine)};

function courseFields(tx, others, course) {
  const fields = courseFor(tx, course);
  return {...fields, isHeld: isCourseHeld(others, fields, outletCourses(tx))};
}

function dishFields(tx, {order, lines}, {optionIds, note, course}) {
  const [{productId}] = lines;
  return {
    ...(optionIds && modifiersFor(tx, productCopy(tx, productId), optionIds)),
    ...(note !== undefined && {note: noteFor(tx, note)}),
    ...(course !== undefined &&
      courseFields(tx, withoutLines(order, lines), course)),
  };
}

/** Edits the pieces on one bill, and returns those whose new instructions no ticket will carry. */
function editOnBill(tx, {order, lines}, {seat, ...choices}) {
  const fields = dishFields(tx, {order, lines}, choices);
  // A guest may change seats at any time; the dish is fixed once the kitchen has it.
  if (tx.isFresh && Object.keys(fields).length > 0) {
    lines.forEach(line => checkUnsent(tx, line));
  }
  if (seat !== undefined) {
    fields.seat = seatOnHeir(tx, tx.change.payload.orderId, seatFor(tx, seat));
  }
  if (isAmendable(order)) {
    const changed = withLinesChanged(
      withGuestOn(order, fields.seat),
      lines,
      fields,
    );
    tellOfSeats(tx, order, tx.save(checkDiscountLimit(tx, changed)));
  }
  const edited = line => ({...line, ...fields});
  const isUnheard = line =>
    (line.sentToKitchen || !isAmendable(order)) &&
    instructionsOf(edited(line)) !== instructionsOf(line);
  return {order, lines: lines.filter(isUnheard).map(edited)};
}

/** `named` may be settled: a late note is still reported, so that the kitchen hears of it. */
function editPieces(tx, named, payload) {
  const pieces = findPieces(tx, named, payload.lineId);
  const unheard = pieces
    .map(each => editOnBill(tx, each, payload))
    .filter(({lines}) => lines.length > 0);
  if (unheard.length > 0) {
    reportChangedDishes(tx, unheard[0].order, linesIn(unheard));
  } else if (!pieces.some(({order}) => isAmendable(order))) {
    tx.refuse('lineMissing', orderingText.lineMissing);
  }
}

function keepEdit(tx, payload, refusal) {
  if (refusal.code !== 'billLocked') {
    tx.giveUp();
  }
  editPieces(tx, tx.heirOf(payload.orderId), payload);
}

export const editLine = {
  schema: v.object({...TARGET, ...CHOICES}),
  apply(tx, payload) {
    const bill = billToAmend(tx, payload.orderId);
    checkOwnDish(tx, payload);
    editPieces(tx, bill, payload);
  },
  rescue: keepEdit,
};

export const setPrice = {
  schema: v.object({...TARGET, unitPriceCents: Price}),
  apply(tx, {orderId, lineId, unitPriceCents}) {
    const pieces = findPieces(tx, billToAmend(tx, orderId), lineId);
    checkOwnDish(tx, {orderId, lineId});
    tx.allow('order.priceOverride', orderingText.priceTitle);
    for (const {order, lines} of toReprice(tx, pieces)) {
      const changed = withLinesChanged(order, lines, {unitPriceCents});
      tx.save(checkDiscountLimit(tx, changed));
    }
  },
  rescue: followLine,
};
