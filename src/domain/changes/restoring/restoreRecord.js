import differenceBy from 'lodash/differenceBy.js';
import mergeWith from 'lodash/mergeWith.js';
import unionBy from 'lodash/unionBy.js';
import * as v from 'valibot';
import {conflictText} from '../../../localization/conflicts.js';
import {CATALOGUE_SCHEMAS} from '../../catalogue/schemas.js';
import {raiseAttention} from '../../conflicts/attention.js';
import {followOnBill} from '../../conflicts/followOn.js';
import {withOverpayments} from '../../conflicts/keptPayments.js';
import {Counter, Id, Instant, LIMITS, textUpTo} from '../../limits.js';
import {Courses} from '../../menu/courseList.js';
import {withLinesAdded} from '../../orders/lines.js';
import {raiseSharedCount, sharedCountOf} from '../../orders/numbering.js';
import {linesBeyond} from '../../orders/origins.js';
import {relatedOrders} from '../../orders/related.js';
import {StoredOrderSchema} from '../../orders/schema.js';
import {holdsMoney, isAmendable, wasSplit} from '../../orders/status.js';
import {WordingHistorySchema, WordingSchema} from '../../printing/wording.js';
import {canBeReported} from '../../reports/days.js';
import {isSameData} from '../../sameData.js';
import {checkSetting} from '../../settings/values.js';

const LateTicket = v.object({
  id: v.string(),
  at: Instant,
  event: v.looseObject({type: v.string(), lines: v.array(v.unknown())}),
});

const SCHEMAS = {
  ...CATALOGUE_SCHEMAS,
  order: v.pipe(StoredOrderSchema, v.check(canBeReported)),
  setting: v.object({id: Id, value: v.unknown(), courses: v.optional(Courses)}),
  wording: WordingSchema,
  wordingHistory: WordingHistorySchema,
  lateTickets: v.object({id: Id, tickets: v.array(LateTicket)}),
  series: v.object({id: Id, count: Counter}),
  device: v.object({
    id: Id,
    name: textUpTo(LIMITS.nameLength),
    letter: v.pipe(v.string(), v.regex(/^[A-Z]{1,4}$/)),
  }),
  attention: v.object({
    id: Id,
    type: v.picklist([
      'payment',
      'followOn',
      'unseen',
      'dishChanged',
      'surplus',
      'refused',
      'discrepancy',
      'unapplied',
      'crossed',
      'restored',
    ]),
    at: Instant,
    resolvedAt: v.nullable(Instant),
  }),
};

const holdsAllOf = (order, other) =>
  Object.entries(other.seen).every(([id, number]) => order.seen[id] >= number);

const moneyOn = order => [...order.payments, ...order.overpayments];

/** Each copy has changes that the other lacks. A settled one stands, and gains the other's extras. */
function joinCopies(tx, current, copy) {
  const [kept, other] =
    isAmendable(current) && !isAmendable(copy)
      ? [copy, current]
      : [current, copy];
  const places = [kept, ...relatedOrders(tx, kept)];
  const payments = differenceBy(moneyOn(other), places.flatMap(moneyOn), 'id');
  // The lines of a split bill only mirror those of its parts, which are joined in their turn.
  const isSameSplit =
    wasSplit(kept) && isSameData(kept.childOrderIds, other.childOrderIds);
  const lines = linesBeyond(
    isSameSplit ? [] : other.lines,
    places.flatMap(order => order.lines),
  );
  const seen = mergeWith({...current.seen}, copy.seen, (a = 0, b) =>
    Math.max(a, b),
  );
  const refunds = unionBy(kept.refunds, other.refunds, 'id');
  const joined = tx.put('order', {
    ...kept,
    refunds,
    discrepancies: unionBy(kept.discrepancies, other.discrepancies, 'id'),
    seen,
    restoredSeen: seen,
  });
  const order = tx.save(
    withOverpayments(tx, joined, payments.filter(holdsMoney)),
  );
  if (lines.length > 0) {
    const bill = isAmendable(order) ? order : followOnBill(tx, order);
    tx.save(withLinesAdded(tx, bill, lines));
  }
  raiseAttention(tx, 'restored', order);
}

function restoreOrder(tx, copy) {
  raiseSharedCount(tx, sharedCountOf(copy.receiptNumber));
  const current = tx.get('order', copy.id);
  if (current && holdsAllOf(current, copy)) {
    return;
  }
  if (current && !holdsAllOf(copy, current)) {
    joinCopies(tx, current, copy);
  } else {
    tx.put('order', {...copy, restoredSeen: copy.seen});
  }
}

/** A record's place in history. One that was given back keeps its old place until it is changed. */
export const madeAtSeq = ({seq, data: {restored}}) =>
  restored?.asSeq === seq ? restored.fromSeq : seq;

/** The newest copy stands, in whatever order the devices return. */
function restoreOther(tx, kind, data, fromSeq = tx.source.seq + 1) {
  const current = tx.get(kind, data.id);
  const isOutdated =
    current && fromSeq <= madeAtSeq(tx.source.entry(kind, data.id));
  if (!isOutdated && !current?.resolvedAt) {
    tx.put(kind, {...data, restored: {fromSeq, asSeq: tx.source.seq + 1}});
  }
}

/** After the server went back to a backup, a device gives it a record that it had confirmed. */
export const restoreRecord = {
  schema: v.object({
    kind: v.picklist(Object.keys(SCHEMAS)),
    data: v.unknown(),
    seq: v.optional(Counter),
  }),
  needsNoStaff: true,
  apply(tx, {kind, data: sent, seq}) {
    if (!tx.source.epoch) {
      tx.refuse('notRestored', conflictText.notRestored);
    }
    const data = {...sent, ...tx.parse(SCHEMAS[kind], sent)};
    const {error} =
      kind === 'setting' &&
      checkSetting(data.id, data.value, tx.get('outlet', 'outlet'));
    if (error) {
      tx.refuse('invalid', error);
    }
    if (kind === 'order') {
      restoreOrder(tx, data);
    } else if (kind === 'series') {
      raiseSharedCount(tx, data.count);
    } else {
      restoreOther(tx, kind, data, seq);
    }
  },
};

/** A restored bill may hold a change whose own device, never answered, now sends it again. */
export function isInRestoredBill(tx) {
  const {payload, deviceId, number} = tx.change;
  const order = payload.orderId && tx.get('order', payload.orderId);
  return order?.restoredSeen?.[deviceId] >= number;
}
