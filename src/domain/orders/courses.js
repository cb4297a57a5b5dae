import max from 'lodash/max.js';
import min from 'lodash/min.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import {isUnsent} from './lines.js';

// A held line is not sent at all until it is fired, so the kitchen sees each dish once.
export const isHeld = line => isUnsent(line) && Boolean(line.isHeld);

export const isNew = line => isUnsent(line) && !line.isHeld;

const coursesOf = lines => lines.map(line => line.course).filter(Boolean);

/**
 * What Send does with the new lines. Those with no course go, and so do the earliest course
 * and any that the table has reached. Later courses are held.
 */
export function planSend(order) {
  const newLines = order.lines.filter(isNew);
  const reached = max([
    min(coursesOf(order.lines.filter(isUnsent))),
    ...coursesOf(order.lines.filter(line => line.sentToKitchen)),
  ]);
  const [toHold, toSend] = partition(newLines, line => line.course > reached);
  return {toSend, toHold};
}

/** A dish ordered for a course that is already waiting waits with it. */
export const isCourseHeld = (order, course) =>
  Boolean(course) &&
  order.lines.some(line => isHeld(line) && line.course <= course);

/** `{course, courseName}` of the earliest held course, if there is one. */
export const nextToFire = order => minBy(order.lines.filter(isHeld), 'course');
