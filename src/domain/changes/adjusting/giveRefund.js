import sumBy from 'lodash/sumBy.js';
import * as v from 'valibot';
import {refundText} from '../../../localization/refund.js';
import {pilingUp} from '../../conflicts/crossedChanges.js';
import {goneBack} from '../../conflicts/discrepancies.js';
import {Cents, Id, Qty, Reason} from '../../limits.js';
import {listOfLines} from '../../orders/lineSchema.js';
import {refundedCents} from '../../payments/records.js';
import {planRefund, refundMethod, refundObstacle} from '../../refunds/index.js';
import {wholeUnits} from '../../splits/quantity.js';
import {issuingStamp} from '../paying/issuing.js';

const Lines = v.pipe(
  listOfLines(v.object({lineId: Id, qty: Qty})),
  v.minLength(1, refundText.linesOrAmount),
);

const schema = v.pipe(
  v.object({
    orderId: Id,
    refundId: Id,
    methodId: v.nullish(Id),
    lines: v.optional(Lines),
    amountCents: v.optional(Cents),
    reason: v.optional(Reason),
    givenCents: v.optional(Cents),
  }),
  v.check(
    ({lines, amountCents}) =>
      (lines === undefined) !== (amountCents === undefined),
    refundText.linesOrAmount,
  ),
);

function refundableOrder(tx, {orderId, refundId}) {
  const order = tx.order(orderId);
  if (order.refunds.some(refund => refund.id === refundId)) {
    tx.refuse('repeated', refundText.repeated);
  }
  const obstacle = refundObstacle(order, {
    enabled: tx.setting('refund.enabled'),
    days: tx.setting('refund.days'),
    today: tx.stamp().day,
  });
  return obstacle ? tx.refuse('cannotRefund', obstacle) : order;
}

const methodNamed = (tx, order, methodId) =>
  methodId &&
  refundMethod(order, methodId, tx.deviceCopy('paymentMethod', methodId));

function plannedRefunds(tx, order, {methodId, ...request}) {
  const method = methodNamed(tx, order, methodId);
  if (methodId && !method) {
    tx.refuse('methodUnknown', refundText.methodUnknown);
  }
  const {refunds, error} = planRefund(
    order,
    {...request, method},
    {sameMethod: tx.setting('refund.sameMethod'), format: tx.format},
  );
  if (error) {
    tx.refuse('badRefund', error);
  }
  // Another device's refund can change what these items come to, but this much has left the drawer.
  tx.decide('givenCents', () => sumBy(refunds, 'amountCents'));
  return refunds;
}

function returnToStock(tx, order, items) {
  if (!tx.setting('stock.track') || !tx.setting('stock.returnOnRefund')) {
    return;
  }
  for (const item of items) {
    const {productId} = order.lines.find(line => line.id === item.lineId);
    if (productId && wholeUnits(item) > 0) {
      tx.moveStock(productId, wholeUnits(item));
    }
  }
}

const payout = (tx, {givenCents, methodId}) => ({
  cents: givenCents,
  sources(order) {
    const method = methodNamed(tx, order, methodId);
    return method && [method];
  },
});

export const giveRefund = {
  schema,
  storeFirst: true,
  apply(tx, payload) {
    const bill = refundableOrder(tx, payload);
    const planned = plannedRefunds(tx, bill, payload);
    tx.allow('staff.refund', refundText.give);
    const reason = tx.askText('reason', {
      title: refundText.askReason,
      label: refundText.reason,
    });
    const refunds = planned.map((refund, index) => ({
      id: index === 0 ? payload.refundId : tx.derivedId(index),
      ...refund,
      reason,
      by: issuingStamp(tx),
    }));
    const order = tx.save({...bill, refunds: [...bill.refunds, ...refunds]});
    for (const refund of refunds) {
      returnToStock(tx, order, refund.lines);
      tx.emit({type: 'refund.given', order, refund});
    }
  },
  money: {bookedOn: goneBack, payout},
  tally: pilingUp('refunds', ({refunds}) => refunds, refundedCents),
};
