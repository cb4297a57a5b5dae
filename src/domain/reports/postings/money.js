import {balanceCents} from '../../orders/status.js';
import {handBack, standingPayments} from '../../payments/records.js';
import {addRow, addTotals} from '../figures.js';
import {addTax, isSale} from './sale.js';

// Money is posted on the day that it changed hands, so that a day's cash matches the drawer.

const addMoney = (figures, {methodId, methodName}, {at}, amounts) =>
  addRow(figures, 'methods', methodId, {name: methodName, at, ...amounts});

function addTip(figures, order, method, stamp, tipCents) {
  if (tipCents !== 0) {
    addMoney(figures, method, stamp, {tipCents});
    addRow(figures, 'waiters', order.waiterId, {
      name: order.waiterName ?? '',
      at: stamp.at,
      tipCents,
    });
    addTotals(figures, {tipCents});
  }
}

const taking = (order, payment) => ({
  day: payment.taken.day,
  post(figures) {
    const {taken, amountCents, tipCents} = payment;
    const amounts =
      order.status === 'voided'
        ? {voidedCents: amountCents}
        : {count: 1, paidCents: amountCents};
    addMoney(figures, payment, taken, amounts);
    addTip(figures, order, payment, taken, tipCents);
  },
});

const refunding = (order, refund) => ({
  day: refund.by.day,
  post(figures) {
    addMoney(figures, refund, refund.by, {refundCents: -refund.amountCents});
    // A void has taken all of the bill's tax out of the reports already.
    for (const tax of isSale(order) ? refund.totals.taxes : []) {
      addTax(figures, tax, refund.by, {refundedCents: tax.amountCents});
    }
  },
});

const handingBack = order => ({
  day: order.voidedBy.day,
  post(figures) {
    for (const {amountCents, tipCents, ...method} of handBack(order)) {
      addMoney(figures, method, order.voidedBy, {returnedCents: -amountCents});
      addTip(figures, order, method, order.voidedBy, -tipCents);
    }
  },
});

function overpaying(payment) {
  const cents = payment.amountCents + payment.tipCents;
  const movement = (stamp, amounts) =>
    stamp && {
      day: stamp.day,
      post: figures => addMoney(figures, payment, stamp, amounts),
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
