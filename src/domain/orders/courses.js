import max from 'lodash/max.js';
import min from 'lodash/min.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import {awaitsKitchen, courseIdOf, isSent} from './lines.js';

// A held line is not sent at all until it is fired, so the kitchen sees each dish once.
export const isHeld = line => awaitsKitchen(line) && Boolean(line.isHeld);

export const isNew = line => awaitsKitchen(line) && !line.isHeld;

/** `{id, name, place}` of a line's course as the outlet's `courses` stand now, if it has one. */
export function courseOf(line, courses = []) {
  if (!line.course) {
    return undefined;
  }
  const id = courseIdOf(line);
  const place = courses.findIndex(course => course.id === id) + 1;
  // A course that the outlet has removed sorts just before the one that took its place.
  return place > 0
    ? {id, name: courses[place - 1].name, place}
    : {id, name: line.courseName, place: line.course - 0.5};
}

/** Lines with no course are at 0. */
export const coursePlace = (line, courses) =>
  courseOf(line, courses)?.place ?? 0;

/**
 * What Send does with the new lines. Those with no course go, and so do the earliest course
 * and any that the table has reached. Later courses are held.
 */
export function planSend({lines}, courses) {
  const placeOf = line => coursePlace(line, courses);
  const placesOf = test => lines.filter(test).map(placeOf).filter(Boolean);
  const reached = max([min(placesOf(awaitsKitchen)), ...placesOf(isSent)]);
  const [toHold, toSend] = partition(
    lines.filter(isNew),
    line => placeOf(line) > reached,
  );
  return {toSend, toHold};
}

/** The earliest held course, if there is one. */
export const nextToFire = ({lines}, courses) =>
  minBy(
    lines.filter(isHeld).map(line => courseOf(line, courses)),
    'place',
  );

/** Those of a split's bills that Send has something to send from. */
export const billsToSend = (bills, courses) =>
  bills.filter(bill => planSend(bill, courses).toSend.length > 0);

/** Those of a split's bills that hold its earliest held course. */
export function billsToFire(bills, courses) {
  const next = nextToFire({lines: bills.flatMap(({lines}) => lines)}, courses);
  return bills.filter(
    bill => next && nextToFire(bill, courses)?.id === next.id,
  );
}

/** A dish ordered for a course that is already waiting, or a later one, waits too. */
export const isCourseHeld = (order, item, courses) =>
  nextToFire(order, courses)?.place <= coursePlace(item, courses);
