import differenceBy from 'lodash/differenceBy.js';
import keyBy from 'lodash/keyBy.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import {wholeDishes} from '../orders/dishes.js';
import {cutLine, withLinesAdded} from '../orders/lines.js';
import {linesBeyond} from '../orders/origins.js';
import {ClosingBillSchema} from '../orders/schema.js';
import {
  balanceCents,
  holdsMoney,
  isAmendable,
  isOpen,
} from '../orders/status.js';
import {takeStock} from '../orders/stock.js';
import {isSameData} from '../sameData.js';
import {billedLines, isBilled} from '../totals.js';
import {itemsOf, raiseAttention} from './attention.js';
import {followOnBill, reportFollowOn, unknownOrder} from './followOn.js';
import {
  isUntouched,
  withdrawOverpayment,
  withOverpayments,
} from './keptPayments.js';
import {checkClosingBill} from './kitchenTickets.js';
import {reclaim} from './reclaim.js';

const CHARGES = [
  'discount',
  'serviceChargePct',
  'serviceTaxed',
  'taxExempt',
  'rounding',
];
const LINE_CHARGES = ['unitPriceCents', 'modifiers', 'taxes', 'discount'];
const SHOWN = [
  ...CHARGES,
  'lines',
  'keptFigures',
  'tableId',
  'tableLabel',
  'waiterName',
  'guestCount',
  'status',
];

// Money and history always come from the server's copy, never from the device's.
const NEVER_ADOPTED = [
  'id',
  'parentOrderId',
  'childOrderIds',
  'part',
  'allotment',
  'movedTo',
  'payments',
  'overpayments',
  'refunds',
  'discrepancies',
  'receiptNumber',
  'otherReceiptNumbers',
  'closed',
  'closedAt',
  'voidReason',
  'voidedBy',
  'restoredSeen',
];

const differ = (a, b, fields) =>
  fields.some(key => !isSameData(a[key], b[key]));

function reportUnseenEdits(tx, current, bill, reclaimedLines) {
  const known = [...billedLines(current), ...reclaimedLines];
  const knownById = keyBy(current.lines, 'id');
  const removed = linesBeyond(bill.lines, known);
  const repriced = bill.lines.filter(
    line =>
      knownById[line.id] && differ(line, knownById[line.id], LINE_CHARGES),
  );
  const hadOtherCharges = isOpen(current) && differ(current, bill, CHARGES);
  if (removed.length + repriced.length > 0 || hadOtherCharges) {
    raiseAttention(tx, 'unseen', bill, {
      items: itemsOf([...removed, ...repriced]),
      hadOtherCharges,
    });
  }
}

/** Takes from stock again what another device removed, since the guest paid for it after all. */
function takeStockAgain(tx, current, bill, reclaimedLines) {
  const [billed, voided] = partition(current.lines, isBilled);
  const neverReturned = differenceBy(
    voided,
    bill.lines.filter(line => line.voided),
    'id',
  ).filter(line => !(line.isRestocked ?? tx.setting('stock.returnOnVoid')));
  const back = linesBeyond(bill.lines, [
    ...billed,
    ...reclaimedLines,
    ...neverReturned,
  ]);
  wholeDishes(tx, current, back).forEach(line => takeStock(tx, line));
}

function linesAsShown(tx, current, bill, reclaimedLines) {
  const knownById = keyBy([...reclaimedLines, ...current.lines], 'id');
  const shownOrigins = new Set(bill.lines.map(line => line.originId));
  // A change with a ticket of its own goes on to mark every line.
  const isSentUnseen = ({id}) =>
    knownById[id]?.sentToKitchen && !tx.change.payload.ticket?.length;
  // A void puts back in stock what was never sent, so there the two quantities stay apart.
  const asSent = (line, index) => {
    const {qty} = knownById[line.id];
    if (!tx.handler.printsVoidTicket || line.sentToKitchen || qty >= line.qty) {
      return {...line, sentToKitchen: true};
    }
    const [sent, unsent] = cutLine(line, qty);
    return [
      {...sent, sentToKitchen: true},
      {...unsent, id: tx.derivedId(`unsent${index}`)},
    ];
  };
  return [
    ...bill.lines.flatMap((line, index) =>
      isSentUnseen(line) ? asSent(line, index) : line,
    ),
    // Added and voided elsewhere: they change no figure, and stay for the record.
    ...current.lines.filter(
      line => line.voided && !shownOrigins.has(line.originId),
    ),
  ];
}

/** The order with the contents that the guest saw, and the saved follow-on bill if it needs one. */
function adoptContents(tx, current, isSeenPayment) {
  const bill = tx.parse(ClosingBillSchema, tx.change.bill);
  const reclaimed = reclaim(tx, current, bill, isSeenPayment);
  const unseen = linesBeyond(current.lines, billedLines(bill));
  reportUnseenEdits(tx, current, bill, reclaimed.lines);
  checkClosingBill(tx, bill, [...current.lines, ...reclaimed.lines], unseen);
  takeStockAgain(tx, current, bill, reclaimed.lines);
  const order = {
    ...omit(bill, NEVER_ADOPTED),
    ...pick(current, NEVER_ADOPTED),
    status: 'billing',
    mergedInto: null,
    movedFrom: union(current.movedFrom, bill.movedFrom),
    lines: linesAsShown(tx, current, bill, reclaimed.lines),
    payments: [...current.payments, ...reclaimed.payments],
  };
  if (unseen.length === 0) {
    return {order};
  }
  const followOn = tx.save(
    withLinesAdded(tx, followOnBill(tx, current), unseen),
  );
  reportFollowOn(tx, followOn);
  return {order, followOn};
}

/** The bill is about to be settled without the unseen payments, so they have to go elsewhere. */
function adoptPayments(tx, {order, followOn}, isSeenPayment) {
  const [restored, overpayments] = partition(
    order.overpayments,
    payment => isSeenPayment(payment) && isUntouched(tx, payment),
  );
  restored.forEach(payment => withdrawOverpayment(tx, payment));
  const [unseen, seen] = partition(
    order.payments,
    payment => holdsMoney(payment) && !isSeenPayment(payment),
  );
  const adopted = {...order, payments: [...seen, ...restored], overpayments};
  const paysFollowOn =
    followOn && sumBy(unseen, 'amountCents') < balanceCents(followOn);
  if (paysFollowOn) {
    tx.save({...followOn, payments: [...followOn.payments, ...unseen]});
  }
  return withOverpayments(tx, adopted, paysFollowOn ? [] : unseen);
}

/**
 * A change that settles a bill carries it as its device had it. If other devices changed the bill
 * meanwhile, this puts it back to what the guest saw, and moves the rest elsewhere.
 */
export function adoptClosingBill(tx) {
  const {bill, paymentIds, payload} = tx.change;
  if (!paymentIds) {
    return;
  }
  const current =
    tx.get('order', payload.orderId) ??
    (bill && !bill.parentOrderId && unknownOrder(tx));
  // A part of a split that was refused: its food is on the bill that it came from.
  if (!current || (bill?.parentOrderId && !current.parentOrderId)) {
    return;
  }
  const isRevivable =
    bill && current.status === 'dropped' && !current.parentOrderId;
  const canSettle = bill ? isAmendable : isOpen;
  if (!isRevivable && !canSettle(current)) {
    return;
  }
  const isSeenPayment = ({id}) => paymentIds.includes(id);
  const contents =
    bill && differ(current, bill, SHOWN)
      ? adoptContents(tx, current, isSeenPayment)
      : {order: current};
  const order = adoptPayments(tx, contents, isSeenPayment);
  if (contents.order !== current || differ(order, current, ['payments'])) {
    tx.save(order);
  }
}
