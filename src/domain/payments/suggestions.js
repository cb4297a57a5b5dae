import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import {isInUse} from '../catalogue/records.js';
import {fractionOf, percentOf} from '../money.js';
import {includedTaxCents} from '../totals.js';

const MOST_CASH_SUGGESTIONS = 4;

/** The active methods in their order, led by the one that pay.firstMethod names. */
export function tenderMethods(methods, settings) {
  const active = methods.filter(isInUse);
  const first =
    active.find(method => method.id === settings['pay.firstMethod']) ??
    active.find(method => method.isCash);
  return sortBy(active, method => method !== first);
}

/** The sums above `dueCents` that a guest is likely to hand over in notes. */
export function cashSuggestions(dueCents, settings) {
  if (!settings['pay.quickCash']) {
    return [];
  }
  const sums = settings['pay.notes']
    .map(note => Math.ceil(dueCents / note) * note)
    .filter(sum => sum > dueCents);
  return sortBy(uniq(sums)).slice(0, MOST_CASH_SUGGESTIONS);
}

const beforeTaxCents = ({subtotalCents, discountCents, taxes}) =>
  Math.max(subtotalCents - discountCents - includedTaxCents(taxes), 0);

/** The tips to suggest, as `{pct, tipCents}`, to someone who pays `payingCents` of the bill. */
export function tipSuggestions(
  {totals},
  settings,
  payingCents = totals.totalCents,
) {
  const isServed = totals.serviceCents > 0 && !settings['tip.withService'];
  if (!settings['tip.enabled'] || isServed || totals.totalCents === 0) {
    return [];
  }
  const billBase =
    settings['tip.base'] === 'total'
      ? totals.totalCents
      : beforeTaxCents(totals);
  const base = fractionOf(billBase, payingCents, totals.totalCents);
  return settings['tip.presets'].map(pct => ({
    pct,
    tipCents: percentOf(base, pct),
  }));
}
