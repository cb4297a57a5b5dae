import {splitByAmount, splitEqually} from './byAmount.js';
import {splitByItem} from './byItem.js';
import {seatsOf} from './draft.js';
import {splitSizeError} from './size.js';

/** Each way to split, with the setting that turns it on. */
export const SPLIT_MODES = {
  'by item': 'split.byItem',
  equal: 'split.equal',
  'by amount': 'split.byAmount',
};

/** The ways that are turned on. With none, there is no Split button. */
export const splitModes = settings =>
  Object.keys(SPLIT_MODES).filter(mode => settings[SPLIT_MODES[mode]]);

/** The ways to offer for this order. 'by seat' is a split by item that starts out arranged. */
export function splitWays(order, settings) {
  const seats = seatsOf(order).length;
  const bySeat = seats > 1 && seats <= settings['split.maxBills'];
  return splitModes(settings).flatMap(mode =>
    mode === 'by item' && bySeat ? [mode, 'by seat'] : mode,
  );
}

export function firstSplitMode(settings) {
  const modes = splitModes(settings);
  return modes.find(mode => mode === settings['split.firstMode']) ?? modes[0];
}

/**
 * The bills that a plan makes, for the preview and for the split itself:
 * `{bills: [{position, lines, totals}]}` or `{error}`. A bill with nothing on it
 * is left out. `rules` is `{remainder, format, family?}`, with all the bills of the order's split so far.
 */
export function splitBills(order, plan, rules) {
  const error = splitSizeError(order, plan, rules?.family ?? [order]);
  if (error) {
    return {error};
  }
  switch (plan.mode) {
    case 'equal':
      return splitEqually(order, plan.count, rules);
    case 'by amount':
      return splitByAmount(order, plan.amounts, rules);
    default:
      return splitByItem(order, plan.lines);
  }
}
