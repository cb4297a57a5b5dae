import sortBy from 'lodash/sortBy';
import {countedGuests} from 'domain/orders/guests';
import {isEmptyOrder} from 'domain/orders/lines';
import {isAmendable, isEditable, isOpen} from 'domain/orders/status';
import {isUnsettled, offersTakeaway} from 'domain/orders/tables';
import {billedLines} from 'domain/totals';
import {orderActionsText as text} from 'localization/floor';
import {orderText} from 'localization/ordering';

const partyActions = ({tableId}, settings) =>
  settings['floor.enabled']
    ? [
        {
          icon: 'arrow-right',
          title: tableId ? text.move : text.seat,
          step: 'move',
        },
        {icon: 'merge', title: text.merge, step: 'merge'},
      ]
    : [];

/** A split can still be seated or change tables, and an unpaid bill of it its charges. */
export const hasOrderActions = (order, settings) =>
  isAmendable(order) || (isUnsettled(order) && settings['floor.enabled']);

function placeActions(order, settings) {
  const {tableId} = order;
  const guests = countedGuests(order);
  const hasFloor = settings['floor.enabled'];
  return [
    tableId && {
      icon: 'users',
      title: text.guests,
      subtitle: guests && orderText.guests(guests),
      step: 'guests',
    },
    ...partyActions(order, settings),
    hasFloor &&
      billedLines(order).length > 0 && {
        icon: 'arrow-left-right',
        title: text.moveLines,
        step: 'moveLines',
      },
    tableId &&
      offersTakeaway(key => settings[key]) && {
        icon: 'shopping-bag',
        title: text.makeTakeaway(settings['order.takeawayLabel']),
        change: ['order.move', {tableId: null}],
      },
  ];
}

function chargeActions({serviceWaived, serviceChargePct, taxExempt}, settings) {
  const canWaive = settings['service.removable'] && serviceChargePct > 0;
  return [
    (serviceWaived || canWaive) && {
      icon: 'hand-coins',
      title: serviceWaived ? text.restoreService : text.waiveService,
      change: ['service.waive', {waived: !serviceWaived}],
    },
    (taxExempt || settings['tax.allowExempt']) && {
      icon: 'percent',
      title: taxExempt ? text.endExemption : text.exempt,
      subtitle: taxExempt?.reference,
      change: ['tax.exempt', {exempt: !taxExempt}],
    },
  ];
}

/** The earlier of two bills at one table takes the other in, so that its discount goes on. */
function joinAction(order, other) {
  const [first, later] = sortBy([order, other], ['isFurther', 'openedAt']);
  return {
    icon: 'receipt-text',
    title: text.joinBills,
    change: ['order.merge', {orderId: later.id, intoOrderId: first.id}],
  };
}

/** What can be done to the order now. Each action makes a `change` at once, or leads to a `step`. */
export function orderActions(order, settings, {hasColleagues, otherBill}) {
  const edits = [
    otherBill && joinAction(order, otherBill),
    ...placeActions(order, settings),
    hasColleagues && {
      icon: 'user',
      title: text.handOver,
      subtitle: order.waiterName,
      step: 'handOver',
    },
  ];
  const ofSplit = isUnsettled(order) ? partyActions(order, settings) : [];
  return [
    ...(isEditable(order) ? edits : ofSplit),
    ...(isAmendable(order) ? chargeActions(order, settings) : []),
    isOpen(order) &&
      !isEmptyOrder(order) && {
        icon: 'ban',
        tone: 'red',
        title: text.voidBill,
        change: ['bill.void', {}],
      },
  ].filter(Boolean);
}
