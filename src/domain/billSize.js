import sumBy from 'lodash/sumBy.js';

// About the bytes that each takes when stored. Every save asks, so they are counted, not measured.
const LINE = 450;
const DETAIL = 200;
const LINE_FIGURES = 100;
const ENTRY = 700;

const sizeOfLine = ({modifiers, taxes, note, allotted}) =>
  LINE +
  DETAIL * (modifiers.length + taxes.length + (allotted ? 1 : 0)) +
  (note?.length ?? 0);

const sizeOfRefund = ({totals}) =>
  ENTRY +
  sumBy(
    totals.lines,
    ({taxes}) => LINE_FIGURES + (taxes.length * LINE_FIGURES) / 2,
  );

const countEntries = ({overpayments, discrepancies = [], payments}) =>
  overpayments.length +
  discrepancies.length +
  sumBy(payments, ({edits}) => edits.length);

/** Roughly, the bytes of all that can pile up on a bill. */
export const sizeOf = order =>
  sumBy(order.lines, sizeOfLine) +
  sumBy(order.refunds, sizeOfRefund) +
  ENTRY * countEntries(order);
