import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {Id, LIMITS, textUpTo} from '../../limits.js';
import {isHeld, isNew, nextToFire, planSend} from '../../orders/courses.js';
import {isUnsent, withLinesChanged} from '../../orders/lines.js';
import {listOfLines} from '../../orders/lineSchema.js';
import {isEditable} from '../../orders/status.js';
import {orderToChange} from './guards.js';
import {findUnits, Units, unitsOfLine} from './units.js';

/** What sending keeps in a payload. A change that calls `prepareToSettle` declares these too. */
export const SEND_FIELDS = {
  lines: v.optional(listOfLines(Units)),
  guestName: v.optional(textUpTo(LIMITS.nameLength)),
};

// The ticket is already printed, so a late send marks what it can and is never refused.
const orderToSend = (tx, orderId) =>
  tx.isFresh ? orderToChange(tx, orderId) : tx.heirOf(orderId);

/** An empty name means that it was asked for and not given. */
function withGuestName(tx, order) {
  const isUnnamed =
    order.type === 'takeaway' && order.guestName === null && isEditable(order);
  const rule = isUnnamed ? tx.setting('order.guestName') : 'never';
  if (rule === 'never') {
    return order;
  }
  const prompt = {
    ...orderingText.guestName,
    optional: rule === 'optional',
    maxLength: LIMITS.nameLength,
  };
  const guestName = tx.isFresh
    ? tx.askText('guestName', prompt)
    : (tx.change.payload.guestName ?? null);
  return {...order, guestName};
}

const pinUnits = (tx, chooseLines) =>
  tx.pin('lines', () => chooseLines().map(line => unitsOfLine(tx, line)));

/** Marks exactly the quantities that were on the ticket. */
function markSent(tx, named, units, type) {
  const roundId = tx.derivedId('round');
  const mark = {sentToKitchen: true, isHeld: false, roundId};
  for (const {order, lines} of findUnits(tx, named, units, isUnsent)) {
    const saved = tx.save({
      ...withLinesChanged(order, lines, mark),
      lastRoundId: roundId,
    });
    tx.emit({
      type,
      order: saved,
      lines: lines.map(line => ({...line, ...mark})),
    });
  }
}

function send(tx, order, chooseLines, type) {
  if (!tx.setting('kitchen.enabled')) {
    tx.refuse('notAllowed', orderingText.kitchenOff);
  }
  const units = pinUnits(tx, chooseLines);
  if (units.length === 0) {
    tx.refuse('nothingToSend', orderingText.nothingToSend);
  }
  markSent(tx, withGuestName(tx, order), units, type);
}

export const sendToKitchen = {
  schema: v.object({
    orderId: Id,
    ...SEND_FIELDS,
    holds: v.optional(listOfLines(Id)),
  }),
  apply(tx, {orderId}) {
    const order = orderToSend(tx, orderId);
    const {toSend, toHold} = planSend(order);
    const holds = tx.pin('holds', () => toHold.map(({id}) => id));
    send(tx, order, () => toSend, 'kitchen.sent');

    const sent = tx.order(order.id);
    const waiting = sent.lines.filter(
      line => isNew(line) && holds.includes(line.id),
    );
    if (waiting.length > 0 && isEditable(sent)) {
      tx.save(withLinesChanged(sent, waiting, {isHeld: true}));
    }
  },
};

/** Sends the earliest held course. */
export const fireCourse = {
  schema: v.object({orderId: Id, ...SEND_FIELDS}),
  apply(tx, {orderId}) {
    const order = orderToSend(tx, orderId);
    const course = nextToFire(order)?.course;
    const isDue = line => isHeld(line) && line.course === course;
    send(tx, order, () => order.lines.filter(isDue), 'kitchen.fired');
  },
};

/** What Pay and Split do first: the guest's name, and the unsent lines. Returns the order to save. */
export function prepareToSettle(tx, unnamed) {
  const rule = tx.setting('kitchen.enabled') && tx.setting('kitchen.beforePay');
  const unsent = unnamed.lines.filter(isUnsent);
  if (rule === 'required first' && tx.isFresh && unsent.length > 0) {
    const {sendFirst, fireFirst} = orderingText;
    tx.refuse('sendFirst', unsent.some(isNew) ? sendFirst : fireFirst);
  }
  const order = withGuestName(tx, unnamed);
  const units = rule === 'send on payment' ? pinUnits(tx, () => unsent) : [];
  if (units.length === 0) {
    return order;
  }
  markSent(tx, tx.save(order), units, 'kitchen.sent');
  return tx.order(order.id);
}
