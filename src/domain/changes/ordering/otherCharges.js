import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import {chargesText} from '../../../localization/charges.js';
import {balanceCents, isOpen} from '../../orders/status.js';
import {taxRules} from '../../orders/transfer.js';
import {isSameData} from '../../sameData.js';
import {billedLines, billRounding} from '../../totals.js';
import {nameOf} from './place.js';

const dueOn = orders =>
  sumBy(orders.filter(Boolean).filter(isOpen), balanceCents);

function isTaxedOtherwise(before, after) {
  const rulesOf = (order, originId) =>
    billedLines(order)
      .filter(line => line.originId === originId)
      .map(line => taxRules(after, line));
  return billedLines(before).some(line =>
    rulesOf(after, line.originId).some(
      rules => !isSameData(rules, taxRules(after, line)),
    ),
  );
}

/** Why the items of `before` cost something else on the bill `after`. */
function reasonsFor(tx, before, after) {
  const differs = field => Boolean(before[field]) !== Boolean(after[field]);
  const onlyOn = field =>
    differs(field) &&
    chargesText.onlyOn[field](nameOf(tx, before[field] ? before : after));
  const [was, becomes] = [before, after].map(order =>
    tx.format.percent(order.serviceChargePct),
  );
  return [
    onlyOn('taxExempt'),
    onlyOn('serviceWaived') ||
      (was !== becomes &&
        chargesText.otherService(nameOf(tx, before), was, becomes)),
    isTaxedOtherwise(before, after) && chargesText.otherTaxes,
    (differs('serviceTaxed') ||
      !isSameData(billRounding(before), billRounding(after))) &&
      chargesText.otherSettings,
  ].filter(Boolean);
}

/**
 * Asks, once a move or a merge is saved, if the rules of the new place changed what is due.
 * `sources` are the orders as they were, and `receiver` is the bill that now has their items.
 */
export function confirmOtherCharges(tx, sources, receiver) {
  if (!tx.isFresh) {
    return;
  }
  const [was, becomes] = ['before', 'after'].map(when =>
    dueOn(tx.writtenOrders().map(written => written[when])),
  );
  if (was !== becomes) {
    const reasons = [...sources, tx.source.get('order', receiver.id)]
      .filter(order => order && billedLines(order).length > 0)
      .flatMap(order => reasonsFor(tx, order, receiver));
    const [from, to] = [was, becomes].map(cents => tx.format.money(cents));
    tx.confirm(
      'otherCharges',
      chargesText.otherCharges(from, to, uniq(reasons)),
    );
  }
  if (receiver.taxExempt && sources.some(order => !order.taxExempt)) {
    tx.requireManager(chargesText.joinExempt);
  }
}
