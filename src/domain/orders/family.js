import {splitText} from '../../localization/split.js';
import {billedLines} from '../totals.js';
import {hasPayments, isAmendable, isOpen, wasSplit} from './status.js';

/** Every bill that came from splitting this one, each before its own children. */
export function descendantsOf(order, getOrder, found = []) {
  for (const child of order.childOrderIds.map(id => getOrder(id))) {
    if (child) {
      found.push(child);
      descendantsOf(child, getOrder, found);
    }
  }
  return found;
}

/** The bills of a split that guests pay: those that were not split again. */
export const payableBillsOf = (order, getOrder) =>
  descendantsOf(order, getOrder).filter(bill => !wasSplit(bill));

export function rootOf(order, getOrder) {
  const parent = order.parentOrderId && getOrder(order.parentOrderId);
  return parent ? rootOf(parent, getOrder) : order;
}

/** Why this bill cannot be split, if it cannot. */
export function splitObstacle(order) {
  if (order.status === 'split') {
    return splitText.alreadySplit;
  }
  if (!isOpen(order)) {
    return splitText.notOpen;
  }
  if (hasPayments(order)) {
    return splitText.hasPayment;
  }
  if (order.closed) {
    return splitText.hasReceipt;
  }
  return billedLines(order).length === 0 ? splitText.noItems : undefined;
}

/** Why this bill's split cannot be undone, if it cannot. */
export function undoObstacle(order, getOrder) {
  const bills = descendantsOf(order, getOrder);
  if (bills.length === 0 || order.status === 'dropped') {
    return splitText.notSplit;
  }
  const paid = bills.find(hasPayments);
  if (paid) {
    return splitText.undoAfterPayment(paid.part);
  }
  const settled = bills.find(bill => !isOpen(bill) && !wasSplit(bill));
  if (settled) {
    return (
      splitText.undoAfter[settled.status]?.(settled.part) ?? splitText.notSplit
    );
  }
  // The guests have left, and a reopened bill never takes its table back.
  return bills.some(isAmendable) ? undefined : splitText.undoAfterReceipts;
}
