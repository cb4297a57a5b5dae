import {payingText} from '../../../localization/paying.js';
import {LIMITS} from '../../limits.js';
import {percentOf} from '../../money.js';
import {balanceCents} from '../../orders/status.js';
import {dueBy} from '../../payments/cashRounding.js';
import {checkTipsTaken} from './guards.js';

/** Refuses a payment that the bill, as it stands, has no room for. */
export function checkFits(tx, order, payment) {
  const {amountCents, tipCents, changeCents, methodName, isCash} = payment;
  const balance = balanceCents(order);
  const dueCents = dueBy(payment, order, balance);
  const due = () => tx.format.amount(dueCents);
  if (order.payments.length >= LIMITS.paymentsPerOrder) {
    tx.refuse('tooManyPayments', payingText.tooMany(LIMITS.paymentsPerOrder));
  }
  if (balance === 0) {
    tx.refuse('nothingDue', payingText.nothingDue);
  }
  if (amountCents > dueCents || (changeCents > 0 && !isCash)) {
    tx.refuse('overBalance', payingText.overBalance(methodName, due()));
  }
  if (amountCents >= balance && amountCents < dueCents) {
    tx.refuse('unrounded', payingText.unrounded(due()));
  }
  if (amountCents < Math.min(1, dueCents)) {
    const tip = tipCents > 0 && tx.format.amount(tipCents);
    tx.refuse('noAmount', tip ? payingText.onlyTip(tip) : payingText.noAmount);
  }
}

/** Refuses a tender that the outlet's settings forbid. */
export function checkTender(tx, payment, tender) {
  if (payment.tipCents > 0) {
    checkTipsTaken(tx);
  }
  if (tender.keepsChange && !tx.setting('tip.keepChange')) {
    tx.refuse('tipsOff', payingText.keepChangeOff);
  }
  if (payment.isCash) {
    const isUntyped = tender.isUntyped || tender.tenderedCents === undefined;
    if (isUntyped && payment.amountCents && tx.setting('pay.requireTendered')) {
      tx.refuse('needsTendered', payingText.needsTendered);
    }
    return;
  }
  const leastCents = tx.setting('pay.nonCashMinimum');
  // Where no cash is taken, a minimum would leave small bills unpayable.
  if (payment.tenderedCents < leastCents && !tender.isCashless) {
    const least = tx.format.amount(leastCents);
    tx.refuse('tooSmall', payingText.tooSmall(payment.methodName, least));
  }
}

function askForSlip(tx, {methodName}) {
  const rule = tx.setting('pay.reference');
  if (rule !== 'never') {
    tx.askText('reference', {
      ...payingText.slipPrompt(methodName),
      optional: rule === 'optional',
      maxLength: LIMITS.nameLength,
    });
  }
}

function confirmLargeChange(tx, payment, {tipCents = 0, keepsChange}) {
  // A mistyped extra zero is as likely when the change is kept as a tip.
  const overCents = payment.tenderedCents - payment.amountCents - tipCents;
  const limitCents = tx.setting('pay.confirmChangeAbove');
  if (limitCents > 0 && overCents > limitCents) {
    const {amount} = tx.format;
    const prompt = keepsChange ? payingText.largeTip : payingText.largeChange;
    tx.confirm(
      'largeChange',
      prompt(amount(overCents), amount(payment.tenderedCents)),
    );
  }
}

/** `payment` is one being taken, or one whose tip is being raised. */
export function confirmLargeTip(tx, {amountCents, tipCents, methodName}, name) {
  const limitPct = tipCents > 0 && tx.setting('tip.confirmAbove');
  if (limitPct > 0 && tipCents > percentOf(amountCents, limitPct)) {
    const {amount} = tx.format;
    tx.confirm(
      name,
      payingText.unusualTip({
        tip: amount(tipCents),
        amount: amount(amountCents),
        sum: amount(amountCents + tipCents),
        methodName,
      }),
    );
  }
}

/** The questions come last, so that nobody answers them for a tender that is then refused. */
export function askAboutTender(tx, payment, tender, closes) {
  // One question is enough for change that is kept.
  confirmLargeTip(tx, payment, tender.keepsChange ? 'largeChange' : 'largeTip');
  if (payment.isCash) {
    confirmLargeChange(tx, payment, tender);
  } else {
    askForSlip(tx, payment);
  }
  if (closes && tx.setting('pay.confirmClose')) {
    const amount = tx.format.amount(payment.amountCents);
    tx.confirm('close', payingText.closePrompt(payment.methodName, amount));
  }
}
