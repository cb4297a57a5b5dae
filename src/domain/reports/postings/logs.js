import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import {itemText} from '../../orders/lineText.js';
import {wasSplit} from '../../orders/status.js';
import {refundedCents} from '../../payments/records.js';
import {lineCents} from '../../pricing.js';
import {lineDiscountCents} from '../../splits/allotment.js';
import {billedLines} from '../../totals.js';
import {addEntry} from '../figures.js';
import {loggedDiscrepancies} from './discrepancies.js';
import {isSale} from './sale.js';

// Each finder gives `{by, reason, cents, …}` for what an order holds of its kind.
// An entry belongs to the day of its stamp `by`, unless it names another.

const NAMING_FIELDS = ['receiptNumber', 'tableLabel', 'callNumber', 'part'];

function discounts(order) {
  if (!isSale(order) || order.totals.discountCents === 0) {
    return [];
  }
  const onLines = billedLines(order).map((line, index) => ({
    discount: line.discount,
    item: itemText(line),
    cents: lineDiscountCents(order, line, order.totals.lines[index]),
  }));
  const onBill = {
    discount: order.discount,
    cents: order.totals.discountCents - sumBy(onLines, 'cents'),
  };
  return [...onLines, onBill]
    .filter(({cents}) => cents > 0)
    .map(({discount, ...entry}) => ({
      ...entry,
      day: order.closed.day,
      by: discount?.by ?? order.closed,
      reason: discount?.reason,
    }));
}

function voids(order) {
  const entry = ({voidedBy, voidReason}, fields) => ({
    by: voidedBy,
    reason: voidReason,
    ...fields,
  });
  const ofLines = order.lines
    .filter(line => line.voidedBy)
    .map(line => entry(line, {item: itemText(line), cents: lineCents(line)}));
  if (wasSplit(order) || !order.voidedBy) {
    return ofLines;
  }
  const ofBill = entry(order, {
    cents: order.totals.totalCents,
    refundedCents: refundedCents(order),
  });
  return [ofBill, ...ofLines];
}

const edits = order =>
  order.payments
    .flatMap(payment => payment.edits)
    .map(edit => ({
      by: edit.by,
      reason: edit.reason,
      was: [edit.oldMethodName, edit.oldAmountCents, edit.oldTipCents],
      became: [edit.newMethodName, edit.newAmountCents, edit.newTipCents],
      cents: edit.newAmountCents - edit.oldAmountCents,
    }));

const refundsIf = isLogged => order =>
  (isLogged(order) ? order.refunds : []).map(
    ({by, reason, methodName, amountCents}) => ({
      by,
      reason,
      methodName,
      cents: amountCents,
    }),
  );

const overpayments = order =>
  order.overpayments.map(payment => ({
    by: payment.taken,
    methodName: payment.methodName,
    isReturned: Boolean(payment.returned),
    cents: payment.amountCents + payment.tipCents,
  }));

function exemptions(order) {
  if (!isSale(order) || !order.taxExempt) {
    return [];
  }
  const {by, reference: reason} = order.taxExempt;
  return [{day: order.closed.day, by, reason, cents: order.totals.totalCents}];
}

const FINDERS = {
  discounts,
  voids,
  edits,
  refunds: refundsIf(isSale),
  // A void takes back the whole sale, so these are in no total of refunds.
  voidedRefunds: refundsIf(order => !isSale(order)),
  overpayments,
  discrepancies: loggedDiscrepancies,
  exemptions,
};

const logging = (order, kind, {by, day = by.day, reason, ...fields}) => ({
  day,
  post: figures =>
    addEntry(figures, kind, {
      at: by.at,
      orderId: order.id,
      bill: pick(order, NAMING_FIELDS),
      staffName: by.staffName ?? '',
      approverName: by.approverName ?? '',
      reason: reason ?? '',
      ...fields,
    }),
});

export const logPostings = order =>
  Object.entries(FINDERS).flatMap(([kind, find]) =>
    find(order).map(entry => logging(order, kind, entry)),
  );
