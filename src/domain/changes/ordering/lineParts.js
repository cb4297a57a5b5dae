import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {CATALOGUE_LIMITS} from '../../catalogue/limits.js';
import {Id, LIMITS, listUpTo, Note, wholeNumber} from '../../limits.js';
import {COURSE_NAMES, courseNamed, coursesIn} from '../../menu/courseList.js';
import {
  chosenModifiers,
  groupsOf,
  selectionProblem,
} from '../../menu/modifiers.js';
import {groupsToName} from '../../menu/naming.js';
import {takeawayTaxes} from '../../menu/taxes.js';
import {isOnlyQuickNotes} from '../../orders/notes.js';

const {groupsPerProduct, picksPerGroup} = CATALOGUE_LIMITS;
const MOST_COURSES = 6;

const MOST_PICKS = groupsPerProduct * picksPerGroup;

/** What a waiter chooses for a line, when adding it and when editing it. */
export const CHOICES = {
  optionIds: v.optional(listUpTo(MOST_PICKS, Id)),
  note: v.optional(Note),
  seat: v.nullish(wholeNumber(1, LIMITS.guests)),
  // A place in the list of course names, as the change's device had it.
  course: v.nullish(wholeNumber(1, MOST_COURSES)),
  courseId: v.nullish(Note),
};

export const productCopy = (tx, productId) =>
  (productId && tx.deviceCopy('product', productId)) ||
  tx.refuse('productMissing', orderingText.productMissing);

/** A line's `modifiers`, and its `groupNames` if it needs any. */
export function modifiersFor(tx, product, optionIds = []) {
  const groups = groupsOf(product, id => tx.deviceCopy('modifierGroup', id));
  const problem = selectionProblem(groups, optionIds);
  return problem
    ? tx.refuse('modifiers', problem)
    : {modifiers: chosenModifiers(groups, optionIds), ...groupsToName(groups)};
}

export function noteFor(tx, note = '') {
  const isAllowed =
    !note ||
    tx.setting('order.lineNotes') ||
    isOnlyQuickNotes(note, tx.setting('order.quickNotes'));
  return isAllowed ? note : tx.refuse('notAllowed', orderingText.typedNotesOff);
}

export const seatFor = (tx, seat) =>
  seat && tx.setting('order.seats') ? seat : null;

export const outletCourses = tx => coursesIn(tx.get('setting', COURSE_NAMES));

export function courseFor(tx, course) {
  const courseName =
    course &&
    tx.setting('order.courses') &&
    tx.setting(COURSE_NAMES)[course - 1];
  if (!courseName) {
    return {course: null, courseName: null, courseId: null};
  }
  const courseId = tx.decide(
    'courseId',
    () => courseNamed(outletCourses(tx), courseName)?.id ?? courseName,
  );
  return {course, courseName, courseId};
}

export function taxesFor(tx, order, line) {
  const instead =
    order.type === 'takeaway'
      ? takeawayTaxes(tx.setting('tax.takeaway'), id =>
          tx.deviceCopy('tax', id),
        )
      : undefined;
  return instead ?? line.ownTaxes;
}

export const taxedFor = (tx, order, line) => ({
  ...line,
  taxes: taxesFor(tx, order, line),
});
