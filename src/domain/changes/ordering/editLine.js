import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {Price} from '../../catalogue/fields.js';
import {checkDiscountLimit} from '../../charges.js';
import {reportChangedDishes} from '../../conflicts/kitchenTickets.js';
import {Id} from '../../limits.js';
import {isCourseHeld} from '../../orders/courses.js';
import {
  instructionsOf,
  withLinesChanged,
  withoutLines,
} from '../../orders/lines.js';
import {checkUnsent, lineOn, orderToChange} from './guards.js';
import {
  CHOICES,
  courseFor,
  heldProduct,
  modifiersFor,
  noteFor,
  seatFor,
} from './lineParts.js';

const TARGET = {orderId: Id, lineId: Id, originId: v.optional(Id)};

/** The line, or the piece of it that is left where its id did not survive another device's change. */
function targetLine(tx, order, lineId) {
  const originId = tx.pin('originId', () => lineOn(tx, order, lineId).originId);
  const pieces = order.lines.filter(
    line => line.originId === originId && !line.voided,
  );
  const isKnown = order.lines.some(line => line.id === lineId);
  return lineOn(tx, order, isKnown ? lineId : pieces[0]?.id);
}

function dishFields(tx, order, line, {optionIds, note, course}) {
  return {
    ...(optionIds && {
      modifiers: modifiersFor(tx, heldProduct(tx, line.productId), optionIds),
    }),
    ...(note !== undefined && {note: noteFor(tx, note)}),
    ...(course !== undefined && {
      ...courseFor(tx, course),
      isHeld: isCourseHeld(withoutLines(order, [line]), course),
    }),
  };
}

export const editLine = {
  schema: v.object({...TARGET, ...CHOICES}),
  apply(tx, {orderId, lineId, seat, ...choices}) {
    const order = orderToChange(tx, orderId);
    const line = targetLine(tx, order, lineId);
    const fields = dishFields(tx, order, line, choices);
    // A guest may change seats at any time; the dish is fixed once the kitchen has it.
    if (tx.isFresh && Object.keys(fields).length > 0) {
      checkUnsent(tx, line);
    }
    if (seat !== undefined) {
      fields.seat = seatFor(tx, seat);
    }
    tx.save(checkDiscountLimit(tx, withLinesChanged(order, [line], fields)));

    const edited = {...line, ...fields};
    if (line.sentToKitchen && instructionsOf(edited) !== instructionsOf(line)) {
      reportChangedDishes(tx, order, [edited]);
    }
  },
};

export const setPrice = {
  schema: v.object({...TARGET, unitPriceCents: Price}),
  apply(tx, {orderId, lineId, unitPriceCents}) {
    const order = orderToChange(tx, orderId);
    const line = targetLine(tx, order, lineId);
    tx.allow('order.priceOverride', orderingText.priceTitle);
    const changed = withLinesChanged(order, [line], {unitPriceCents});
    tx.save(checkDiscountLimit(tx, changed));
  },
};
