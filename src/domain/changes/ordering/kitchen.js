import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {Id, LIMITS, textUpTo} from '../../limits.js';
import {
  courseOf,
  isHeld,
  isNew,
  nextToFire,
  planSend,
} from '../../orders/courses.js';
import {asSender} from '../../orders/dishes.js';
import {
  awaitsKitchen,
  courseIdOf,
  withLinesChanged,
} from '../../orders/lines.js';
import {listOfLines} from '../../orders/lineSchema.js';
import {isAmendable, isEditable} from '../../orders/status.js';
import {billToAmend} from './guards.js';
import {outletCourses} from './lineParts.js';
import {markShares} from './sharedDishes.js';
import {decideTicket, markSent, Ticket} from './ticket.js';

/** What sending keeps in a payload. A change that can settle a bill declares these too. */
export const SEND_FIELDS = {
  ticket: v.optional(Ticket),
  guestName: v.optional(textUpTo(LIMITS.nameLength)),
};

// The ticket is already printed, so a late send marks what it can and is never refused.
function orderToSend(tx, orderId) {
  const order = tx.heirOf(orderId);
  if (order.status === 'split') {
    return asSender(order, id => tx.get('order', id));
  }
  return tx.isFresh ? billToAmend(tx, orderId) : order;
}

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

function send(tx, order, chooseLines, type) {
  if (!tx.setting('kitchen.enabled')) {
    tx.refuse('notAllowed', orderingText.kitchenOff);
  }
  const ticket = decideTicket(tx, chooseLines);
  if (ticket.length === 0) {
    tx.refuse('nothingToSend', orderingText.nothingToSend);
  }
  markSent(tx, withGuestName(tx, order), ticket, type);
}

export const sendToKitchen = {
  schema: v.object({
    orderId: Id,
    ...SEND_FIELDS,
    holds: v.optional(listOfLines(Id)),
  }),
  apply(tx, {orderId}) {
    const order = orderToSend(tx, orderId);
    const {toSend, toHold} = planSend(order, outletCourses(tx));
    const holds = tx.decide('holds', () => toHold.map(({id}) => id));
    send(tx, order, () => toSend, 'kitchen.sent');

    const sent = tx.order(order.id);
    markShares(tx, sent, ({id}) => holds.includes(id), {isHeld: true});
    const waiting = sent.lines.filter(
      line => isNew(line) && line.course && holds.includes(line.id),
    );
    if (waiting.length > 0 && isAmendable(sent)) {
      tx.save(withLinesChanged(sent, waiting, {isHeld: true}));
    }
  },
};

/** Sends the earliest held course. */
export const fireCourse = {
  schema: v.object({orderId: Id, ...SEND_FIELDS}),
  apply(tx, {orderId}) {
    const order = orderToSend(tx, orderId);
    const course = nextToFire(order, outletCourses(tx));
    const isDue = line => isHeld(line) && courseIdOf(line) === course?.id;
    send(tx, order, () => order.lines.filter(isDue), 'kitchen.fired');
  },
};

const ruleBeforePay = tx =>
  tx.setting('kitchen.enabled') && tx.setting('kitchen.beforePay');

/** What Pay and Split need first: the guest's name, and perhaps a send. Returns the order to save. */
export function prepareToSettle(tx, order) {
  const unsent = order.lines.filter(awaitsKitchen);
  if (
    tx.isFresh &&
    unsent.length > 0 &&
    ruleBeforePay(tx) === 'required first'
  ) {
    const {sendFirst, fireFirst} = orderingText;
    tx.refuse('sendFirst', unsent.some(isNew) ? sendFirst : fireFirst);
  }
  return withGuestName(tx, order);
}

/** The guests may still be eating, so no course is fired behind the waiter's back. */
function confirmFiring(tx, order) {
  const courses = outletCourses(tx);
  const {toHold} = planSend(order, courses);
  const names = sortBy(
    [...order.lines.filter(isHeld), ...toHold].map(line =>
      courseOf(line, courses),
    ),
    'place',
  ).map(course => course.name);
  if (names.length > 0) {
    tx.confirm('firesHeld', orderingText.firesHeld(uniq(names)));
  }
}

/** Sends all that is unsent, held courses too, where paying does that. Returns the order to save. */
export function sendOnPayment(tx, order) {
  const ticket =
    ruleBeforePay(tx) === 'send on payment'
      ? decideTicket(tx, () => order.lines.filter(awaitsKitchen))
      : [];
  if (ticket.length === 0) {
    return order;
  }
  if (tx.isFresh) {
    confirmFiring(tx, order);
  }
  markSent(tx, tx.save(order), ticket);
  return tx.order(order.id);
}
