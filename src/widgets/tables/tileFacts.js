import {minutesBetween} from 'domain/calendar';
import {commonText} from 'localization/common';
import {floorText} from 'localization/floor';
import {orderText} from 'localization/ordering';

/** What the kitchen has not been given yet. */
export function kitchenFacts({unsentCount, heldCourse}, settings) {
  const usesKitchen = settings['kitchen.enabled'];
  return {
    unsent:
      usesKitchen &&
      settings['floor.flagUnsent'] &&
      unsentCount > 0 &&
      floorText.unsent(unsentCount),
    held: usesKitchen && heldCourse && floorText.held(heldCourse),
  };
}

/** What a tile says of its table, in the order that it is read out. Settings leave some out. */
export function tileFacts(table, summary, {settings, format, now}) {
  const status = floorText.statuses[summary.status];
  if (summary.status === 'free') {
    return {status, people: floorText.seats(table.seats)};
  }
  const {dueCents, guestCount, partsLeft, partCount} = summary;
  const minutes = minutesBetween(summary.openedAt, now);
  const lateAfter = settings['floor.lateMinutes'];
  const hasTimer = settings['floor.showMinutes'];
  return {
    status,
    total: settings['floor.showTotal'] && format.money(dueCents),
    people: guestCount > 0 && orderText.guests(guestCount),
    timer: hasTimer && commonText.minutes(minutes),
    late: hasTimer && lateAfter > 0 && minutes > lateAfter && floorText.late,
    split: partCount > 0 && floorText.billsLeft(partsLeft, partCount),
    ...kitchenFacts(summary, settings),
    waiter: settings['floor.showWaiter'] && summary.waiterName,
  };
}
