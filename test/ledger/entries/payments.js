import assert from 'node:assert/strict';
import {isPaidInto, isSplit, paidCents} from '../bill.js';
import {roundedCents} from '../prices.js';
import {isUnpaid, send} from './food.js';
import {followParty} from './orders.js';

const isCash = ({till}, {methodId}) =>
  till.get('paymentMethod', methodId).isCash;

/** What this payment has to be to settle so much of the bill. */
const dueBy = (ledger, {rounding}, payment, cents) =>
  rounding?.cashOnly && isCash(ledger, payment)
    ? roundedCents(cents, rounding)
    : cents;

const balanceCents = bill => bill.owedCents - paidCents(bill);

export function sendOnPayment(ledger, bill) {
  if (ledger.settings['kitchen.beforePay'] === 'send on payment') {
    send(ledger, bill.lines);
  }
}

function close(ledger, bill) {
  sendOnPayment(ledger, bill);
  bill.state = 'paid';
  bill.soldOn ??= ledger.day;
  bill.cashRoundingCents = paidCents(bill) - bill.owedCents;
}

/** The last payment that stands decides whether the bill is settled, and its cash rounding. */
function closeIfSettled(ledger, bill) {
  const last = bill.payments.findLast(payment => !payment.isCancelled);
  const lastCents = last?.amountCents ?? 0;
  const leftCents = balanceCents(bill) + lastCents;
  assert(leftCents >= 0, 'The payments pass the total');
  const dueCents = last ? dueBy(ledger, bill, last, leftCents) : leftCents;
  assert(lastCents <= dueCents, 'The payments pass the total');
  Object.assign(bill, {state: 'open', cashRoundingCents: 0});
  if (lastCents === dueCents) {
    close(ledger, bill);
  }
}

function pay(ledger, bill, payment) {
  sendOnPayment(ledger, bill);
  bill.payments.push(payment);
  closeIfSettled(ledger, bill);
}

function tendered(ledger, bill, asked) {
  const {paymentId: id, methodId, tipCents = 0, tenderedCents} = asked;
  const dueCents = dueBy(ledger, bill, asked, balanceCents(bill));
  const offered = (tenderedCents ?? dueCents + tipCents) - tipCents;
  return {
    id,
    partOf: id,
    methodId,
    amountCents: isCash(ledger, asked) ? Math.min(offered, dueCents) : offered,
    tipCents,
    day: ledger.day,
    isCancelled: false,
  };
}

/** Pays what it can of a bill from a payment that was kept. The rest stays kept. */
function putTowards(ledger, holder, {returnedOn, ...kept}, bill) {
  assert(!returnedOn, 'Money that was handed back paid a bill');
  const dueCents = dueBy(ledger, bill, kept, balanceCents(bill));
  const amountCents = Math.min(kept.amountCents, dueCents);
  const left = {amountCents: kept.amountCents - amountCents, tipCents: 0};
  const {id} = ledger.shown(bill.id).payments.at(-1);
  pay(ledger, bill, {...kept, id, amountCents});
  holder.kept = holder.kept
    .map(each => (each.id === kept.id ? {...each, ...left} : each))
    .filter(each => each.id !== kept.id || each.amountCents > 0);
}

export const paymentEntries = {
  'payment.take': {
    isRightful: (ledger, bill, {tenderedCents}) =>
      bill.state === 'open' && balanceCents(bill) > 0 && !tenderedCents,
    post(ledger, asked) {
      const bill = ledger.bill(asked.orderId);
      assert.equal(bill.state, 'open', 'A settled bill took a payment');
      pay(ledger, bill, tendered(ledger, bill, asked));
    },
    /** Another till took the same payment as the last, for a bill that it still saw open. */
    postLate(ledger, {orderId, paymentId: id}) {
      const {payments, kept} = ledger.bill(orderId);
      kept.push({...payments.at(-1), id, partOf: id, returnedOn: undefined});
    },
  },
  'payment.edit': {
    post(ledger, {orderId, edits}) {
      const bill = ledger.bill(orderId);
      assert(!isSplit(bill) && bill.state !== 'voided');
      const hadMoney = isPaidInto(bill);
      for (const {paymentId, ...values} of edits) {
        const payment = bill.payments.find(({id}) => id === paymentId);
        const before = JSON.stringify(payment);
        Object.assign(payment, values);
        if (payment.amountCents === 0 && JSON.stringify(payment) !== before) {
          Object.assign(payment, {isCancelled: true, tipCents: 0});
        }
        payment.isCancelled &&= payment.amountCents === 0;
      }
      if (hadMoney && isUnpaid(bill) && !bill.parentId) {
        followParty(bill);
        ledger.reprice(bill);
      }
      closeIfSettled(ledger, bill);
    },
  },
  'bill.close': {
    post(ledger, {orderId}) {
      const bill = ledger.bill(orderId);
      assert.equal(balanceCents(bill), 0, 'A bill closed with a balance');
      close(ledger, bill);
    },
  },
  'attention.resolve': {
    post(ledger, {attentionId, resolution, billId}) {
      const {orderId, paymentId} = ledger.till.get('attention', attentionId);
      if (resolution === 'seen') {
        return;
      }
      const holder = ledger.page(orderId);
      const kept = holder.kept.find(({id}) => id === paymentId);
      const stray = holder.strays.find(({id}) =>
        attentionId.endsWith(`:${id}`),
      );
      if (stray) {
        stray.isWithdrawn = resolution === 'withdrawn';
        stray.recoveredOn = stray.isWithdrawn ? undefined : ledger.day;
      } else if (resolution === 'handed back') {
        kept.returnedOn = ledger.day;
      } else {
        putTowards(ledger, holder, kept, ledger.bill(billId));
      }
    },
  },
};
