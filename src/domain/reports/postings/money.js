import {balanceCents} from '../../orders/status.js';
import {handBack, standingPayments} from '../../payments/records.js';
import {addNamedRow, addTotals} from '../figures.js';
import {addTax, isSale} from './sale.js';

// Money is posted on the day that it changed hands, so that a day's cash matches the drawer.

const addMoney = (figures, {methodId, methodName}, amounts) =>
  addNamedRow(figures, 'methods', {id: methodId, name: methodName, ...amounts});

function addTip(figures, order, method, tipCents) {
  if (tipCents !== 0) {
    addMoney(figures, method, {tipCents});
    addNamedRow(figures, 'waiters', {
      id: order.waiterId,
      name: order.waiterName ?? '',
      tipCents,
    });
    addTotals(figures, {tipCents});
  }
}

const taking = (order, payment) => ({
  day: payment.taken.day,
  post(figures) {
    const {amountCents, tipCents} = payment;
    const amounts =
      order.status === 'voided'
        ? {voidedCents: amountCents}
        : {count: 1, paidCents: amountCents};
    addMoney(figures, payment, amounts);
    addTip(figures, order, payment, tipCents);
  },
});

const refunding = (order, refund) => ({
  day: refund.by.day,
  post(figures) {
    // A void has taken the whole sale out of the reports already, with its tax.
    if (!isSale(order)) {
      addMoney(figures, refund, {voidedRefundCents: -refund.amountCents});
      return;
    }
    addMoney(figures, refund, {refundCents: -refund.amountCents});
    for (const tax of refund.totals.taxes) {
      addTax(figures, order, tax, {refundedCents: tax.amountCents});
    }
  },
});

const handingBack = order => ({
  day: order.voidedBy.day,
  post(figures) {
    for (const {amountCents, tipCents, ...method} of handBack(order)) {
      addMoney(figures, method, {returnedCents: -amountCents});
      addTip(figures, order, method, -tipCents);
    }
  },
});

function overpaying(payment) {
  const cents = payment.amountCents + payment.tipCents;
  const movement = (stamp, amounts) =>
    stamp && {
      day: stamp.day,
      post: figures => addMoney(figures, payment, amounts),
    };
  return [
    movement(payment.taken, {overpaidCents: cents}),
    movement(payment.returned, {overpaidReturnedCents: -cents}),
  ];
}

const difference = ({day}, field, cents) =>
  cents !== 0 && {day, post: figures => addTotals(figures, {[field]: cents})};

/** What has to be added to each day's payments to arrive at its sales. */
function differences(order) {
  const {closed, payments} = order;
  if (!closed) {
    return payments.map(({taken, amountCents}) =>
      difference(taken, 'stillOpenCents', -amountCents),
    );
  }
  return payments
    .filter(({taken}) => taken.day !== closed.day)
    .flatMap(({taken, amountCents}) => [
      difference(taken, 'otherDayCents', -amountCents),
      difference(closed, 'otherDayCents', amountCents),
    ])
    .concat(difference(closed, 'unpaidCents', balanceCents(order)));
}

export const moneyPostings = order =>
  [
    ...standingPayments(order).map(payment => taking(order, payment)),
    ...order.refunds.map(refund => refunding(order, refund)),
    ...order.overpayments.flatMap(overpaying),
    ...(order.voidedBy ? [handingBack(order)] : differences(order)),
  ].filter(Boolean);
