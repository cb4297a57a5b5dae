import cloneDeepWith from 'lodash/cloneDeepWith.js';
import omitBy from 'lodash/omitBy.js';
import {holdsMoney} from '../catalogue/currencyChange.js';
import {currencyOf} from '../format/currencies.js';
import {fractionOf} from '../money.js';
import {settingOf} from '../settings/registry.js';

// The currency can change while the server has no bills, though an offline device may have some.
// Their amounts keep the figures that people read, as the menu's did: 950.00 becomes 950.

const currencyAt = source => source.get('outlet', 'outlet')?.currency;

/** What a change to a bill carries, for its amounts to be read rightly later. */
export const currencyEvidence = (source, {orderId}) =>
  orderId && currencyAt(source) ? {currency: currencyAt(source)} : {};

const isMoney = (key, holder) =>
  /Cents$/.test(key) || (key === 'value' && holder.type === 'amount');

function withAmountsMoved(change, move) {
  return cloneDeepWith(change, (value, key, holder) => {
    if (typeof value === 'number' && isMoney(key, holder)) {
      return move(value);
    }
    return key === 'amounts' && value.every?.(Number.isInteger)
      ? value.map(move)
      : undefined;
  });
}

/** The change with its amounts in the outlet's present currency, rounded where that has fewer decimals. */
export function inPresentCurrency(source, change) {
  const present = change.currency && currencyAt(source);
  if (!present || present === change.currency) {
    return change;
  }
  const [from, to] = [change.currency, present].map(
    code => 10 ** currencyOf(code).decimals,
  );
  const moved = withAmountsMoved(
    {...change, tally: undefined},
    cents => Math.sign(cents) * fractionOf(Math.abs(cents), to, from),
  );
  const {payment} = moved.payload;
  if (payment) {
    payment.tenderedCents =
      payment.amountCents + payment.tipCents + payment.changeCents;
  }
  if (moved.held) {
    moved.held.setting = omitBy(moved.held.setting, (_, key) =>
      holdsMoney(settingOf(key)),
    );
  }
  return moved;
}
