import assert from 'node:assert/strict';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import {assertNear} from '../assertions.js';
import {HAIR, isSplit, liveLines, paidCents, refundedCents} from '../bill.js';
import {roundingSlack, slackCents} from '../prices.js';
import {lineOn, withdraw} from './food.js';

const leftCents = bill => paidCents(bill) - refundedCents(bill);

const refundedOf = (bill, line) =>
  bill.refunds
    .flatMap(refund => refund.lines)
    .filter(({lineId}) => lineId === line.id);

const wholeUnits = items => sumBy(items, ({qty}) => Math.floor(qty));

const heldBy = (bill, methodId) => {
  const by = records =>
    sumBy(records, each => (each.methodId === methodId ? each.amountCents : 0));
  return by(bill.payments) - by(bill.refunds);
};

/** An item gives back what was paid for it, for as long as the bill has that much left. */
function itemsAsked(bill, lines) {
  return lines.map(({lineId, qty}) => {
    const line = lineOn(bill, lineId);
    const left = line.qty - sumBy(refundedOf(bill, line), 'qty');
    assert(qty < left + 1, 'More was refunded than was sold');
    const given = Math.min(qty, left);
    const cents = line.qty && (line.figures.worthCents * given) / line.qty;
    return {line, qty: given, cents};
  });
}

function checkAmount(ledger, bill, asked, given) {
  const cents = sumBy(given, 'amountCents');
  const step = bill.rounding?.stepCents ?? 1;
  const isRest = cents === leftCents(bill);
  assert(cents <= leftCents(bill), 'More was refunded than was paid');
  if (asked.lines) {
    const worth = sumBy(itemsAsked(bill, asked.lines), 'cents');
    const slack = slackCents(asked.lines) + roundingSlack(bill);
    const due = Math.min(worth, leftCents(bill));
    assertNear(cents, due, slack, 'A refund by item');
    return;
  }
  const last = given.at(-1);
  const isRounded = ledger.till.get('paymentMethod', last.methodId).isCash;
  // Once the card has given back all that it paid, the cash for the rest may round to nothing.
  const endsInCash =
    isRounded ||
    (!asked.methodId && last.amountCents === heldBy(bill, last.methodId));
  assertNear(cents, asked.amountCents, endsInCash ? step - 1 : 0, 'A refund');
  if (isRounded && !isRest && last.amountCents < heldBy(bill, last.methodId)) {
    assert.equal(last.amountCents % step, 0, 'A cash refund is not rounded');
  }
}

function checkMethods(ledger, bill, {methodId}, given) {
  for (const refund of given) {
    assert.equal(refund.methodId, methodId ?? refund.methodId);
    assert(
      refund.amountCents <= heldBy(bill, refund.methodId) ||
        (methodId && !ledger.settings['refund.sameMethod']),
      'A method gave back more than it paid',
    );
  }
}

function giveRefund(ledger, asked) {
  const bill = ledger.bill(asked.orderId);
  assert(
    bill.state === 'paid' && !isSplit(bill),
    'An unpaid bill was refunded',
  );
  const given = ledger.shown(bill.id).refunds.slice(bill.refunds.length);
  checkAmount(ledger, bill, asked, given);
  checkMethods(ledger, bill, asked, given);
  const items = itemsAsked(bill, asked.lines ?? []);
  const listed = given.flatMap(refund => refund.lines);
  assertNear(sumBy(listed, 'qty'), sumBy(items, 'qty'), 1e-6, 'Items refunded');
  if (ledger.settings['stock.returnOnRefund']) {
    listed.forEach(item =>
      ledger.moveStock(lineOn(bill, item.lineId), wholeUnits([item])),
    );
  }
  bill.refunds.push(...given.map(refund => ({...refund, day: ledger.day})));
}

/** What a refund did not already take back. Shared food goes with the last part to be voided. */
function withdrawFood(ledger, bill, restock) {
  const isOwn = (part, line) =>
    !part.parentId || !line.isShared || line.isFraction;
  const refunded = (part, line) => wholeUnits(refundedOf(part, line));
  for (const line of liveLines(bill).filter(each => isOwn(bill, each))) {
    withdraw(ledger, line, Math.ceil(line.qty) - refunded(bill, line), restock);
  }
  const parts = ledger.partsOf(ledger.rootOf(bill));
  if (parts.every(part => part.state === 'voided')) {
    const shares = parts.flatMap(part =>
      liveLines(part)
        .filter(line => !isOwn(part, line))
        .map(line => ({...line, qty: line.qty - refunded(part, line)})),
    );
    for (const same of Object.values(
      groupBy(shares, line => [line.originId, line.isSent]),
    )) {
      withdraw(ledger, same[0], Math.ceil(sumBy(same, 'qty') - HAIR), restock);
    }
  }
}

export const refundEntries = {
  'refund.give': {
    isRightful: (ledger, bill, {amountCents, methodId}) =>
      bill.state === 'paid' &&
      !isSplit(bill) &&
      !methodId &&
      amountCents > 0 &&
      amountCents === leftCents(bill),
    post: giveRefund,
  },
  'bill.void': {
    post(ledger, {orderId, restock}) {
      const bill = ledger.bill(orderId);
      assert(!isSplit(bill) && bill.state !== 'voided');
      Object.assign(bill, {state: 'voided', voidedOn: ledger.day});
      bill.strays
        .filter(({id}) => ledger.pinned.payoutIds?.includes(id))
        .forEach(stray => (stray.recoveredOn = ledger.day));
      // An earlier day's food is long gone.
      if ((bill.soldOn ?? ledger.day) === ledger.day) {
        withdrawFood(ledger, bill, restock);
      }
    },
  },
};
