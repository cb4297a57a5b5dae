import {payingText} from '../../../localization/paying.js';
import {isInUse} from '../../catalogue/records.js';
import {isOpen, wasSplit} from '../../orders/status.js';
import {isPastCorrecting} from '../../payments/records.js';

/** The bill that takes money now: this one, or the one that it was merged into. */
export function payableOrder(tx, orderId) {
  const order = tx.heirOf(orderId);
  return isOpen(order)
    ? order
    : tx.refuse('billClosed', payingText.notPayable[order.status]);
}

/** Refuses a bill that can no longer be edited or voided. */
export function checkCorrectable(tx, order) {
  const state = wasSplit(order) ? 'split' : order.status;
  if (state in payingText.notCorrectable) {
    tx.refuse('billClosed', payingText.notCorrectable[state]);
  }
  const days = tx.setting('pay.editDays');
  if (isPastCorrecting(order, days, tx.stamp().day)) {
    tx.refuse('tooOld', payingText.tooOld(days));
  }
}

export function activeMethod(tx, methodId) {
  const method = tx.deviceCopy('paymentMethod', methodId);
  return isInUse(method)
    ? method
    : tx.refuse('methodMissing', payingText.methodMissing);
}

export function checkTipsTaken(tx) {
  if (!tx.setting('tip.enabled')) {
    tx.refuse('tipsOff', payingText.tipsOff);
  }
}
