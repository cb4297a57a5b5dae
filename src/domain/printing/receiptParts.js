import {dotted} from '../../localization/common.js';
import {orderText} from '../../localization/ordering.js';
import {receiptText} from '../../localization/printing.js';
import {totalsText} from '../../localization/totals.js';
import {guestsOnBill} from '../orders/guests.js';
import {orderTitle} from '../orders/names.js';
import {balanceCents, hasPayments, isOpen} from '../orders/status.js';
import {totalRows} from '../orders/totalRows.js';
import {handBack, standingPayments} from '../payments/records.js';
import {tipSuggestions} from '../payments/suggestions.js';
import {centred, detail, heading, textRow} from './document.js';

export function outletRows({outlet, settings}) {
  const number = settings['tax.registrationNumber'];
  return [
    heading(outlet.name),
    centred(outlet.receiptHeader),
    centred(number && `${settings['tax.registrationLabel']} ${number}`.trim()),
  ];
}

export function serviceRows(order, {settings}) {
  const isSeated = order.type === 'dineIn';
  const place =
    !isSeated || settings['receipt.showTable']
      ? orderTitle(order, settings)
      : order.part && receiptText.part(order.part);
  const showsGuests =
    isSeated && settings['receipt.showGuests'] && guestsOnBill(order);
  const showsWaiter = settings['receipt.showStaff'] && order.waiterName;
  return [
    order.callNumber
      ? heading(place)
      : centred(
          dotted(place, showsGuests && orderText.guests(guestsOnBill(order))),
        ),
    showsWaiter && centred(receiptText.servedBy(order.waiterName)),
  ];
}

export const sumRows = (order, {format}) => [
  ...totalRows(order, format).map(({label, amountCents}) =>
    textRow(label, {amount: format.amount(amountCents)}),
  ),
  textRow(totalsText.total, {
    amount: format.money(order.totals.totalCents),
    size: 'large',
    isBold: true,
  }),
  order.taxExempt && textRow(receiptText.taxExempt(order.taxExempt.reference)),
];

function tenderRows(payment, {amount}) {
  const {methodName, amountCents, tipCents, tenderedCents, changeCents} =
    payment;
  const wasCharged = tipCents > 0 && !payment.isCash;
  return [
    textRow(methodName, {amount: amount(amountCents)}),
    tipCents && detail(receiptText.tip, amount(tipCents)),
    wasCharged
      ? textRow(receiptText.charged(methodName), {
          amount: amount(tenderedCents),
          isBold: true,
        })
      : (changeCents || tipCents) &&
        detail(receiptText.given, amount(tenderedCents)),
    changeCents && detail(receiptText.change, amount(changeCents)),
  ];
}

const outgoingRow = (label, cents, {amount}) =>
  textRow(label, {amount: amount(-cents)});

export const moneyRows = (order, {format}) => [
  ...standingPayments(order).flatMap(payment => tenderRows(payment, format)),
  ...order.refunds.map(({methodName, amountCents}) =>
    outgoingRow(receiptText.refunded(methodName), amountCents, format),
  ),
  ...(order.voidedBy ? handBack(order) : []).map(
    ({methodName, amountCents, tipCents}) =>
      outgoingRow(
        receiptText.handedBack(methodName),
        amountCents + tipCents,
        format,
      ),
  ),
  isOpen(order) &&
    hasPayments(order) &&
    textRow(receiptText.due, {
      amount: format.amount(balanceCents(order)),
      isBold: true,
    }),
];

/** Rounded up, so that the guests' shares cover the bill. */
export const perGuestRow = (order, {settings, format}) =>
  settings['receipt.perGuest'] &&
  guestsOnBill(order) > 1 &&
  textRow(receiptText.perGuest(guestsOnBill(order)), {
    amount: format.amount(
      Math.ceil(order.totals.totalCents / guestsOnBill(order)),
    ),
  });

export const tipRows = (order, {settings, format}) =>
  settings['tip.enabled'] &&
  settings['tip.onPreBill'] && [
    ...tipSuggestions(order, settings).map(({pct, tipCents}) =>
      detail(receiptText.tipOf(format.percent(pct)), format.amount(tipCents)),
    ),
    ...[receiptText.tip, receiptText.withTip].map(label =>
      textRow(label, {amount: receiptText.blank, size: 'roomy'}),
    ),
  ];
