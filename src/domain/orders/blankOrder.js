/**
 * An order, called a bill where money matters. Beside its `id` and the fields below, it may gain:
 * - `serviceRule`, `serviceLabel`, `serviceWaived`: the service settings at opening, and a waiver
 * - `guestsUncounted`: `guestCount` is only the default; `sharedWith`: other waiters let in
 * - `discountApproval`: how much discount a manager has approved, in basis points
 * - `keptFigures`: what its lines came to before a move; `seatOffset`: how a merge shifted seats
 * - `splitMode`, `allotment`: on a part, how it was split and the total that it was given
 * - `printedCount`, `printedRefundIds`: which printouts are copies from now on
 * - `discrepancies`, `otherReceiptNumbers`: money and receipts left by changes that came too late
 * - `redated`: `{from, to, madeOn, shiftMs, by}` for each move from a wrong date
 * - `restoredSeen`: `seen` as it was when a device gave the order back after a restore
 */
export function blankOrder(tx, fields) {
  const {at, day, staffId, staffName} = tx.stamp();
  return {
    type: fields.tableId ? 'dineIn' : 'takeaway',
    tableId: null,
    tableLabel: null, // Follows a rename until the bill closes
    guestCount: 1,
    guestName: null, // A takeaway's. '' if asked for and not given
    callNumber: null, // What a takeaway is called by
    status: 'open', // Then sent, billing, and split, paid, voided or dropped
    mergedInto: null, // Of a dropped order: its heir
    movedTo: [], // The orders that its lines went to
    movedFrom: [], // The orders that its lines came from
    isSettling: false, // Pay or Split is open, on `settlingDeviceId`
    settlingDeviceId: null,
    isFurther: false, // A further bill for guests who are counted on another
    parentOrderId: null, // Of a part: the bill that was split
    childOrderIds: [], // Its parts
    part: null, // A part's number, such as '2' or '2.1'
    lines: [], // See LineSchema. Voided ones stay
    lastRoundId: null, // The last send, for "Same again"
    totals: null, // From `priceOrder`, at every save until it is split or closed
    discount: null, // On the whole bill
    serviceChargePct: 0,
    serviceTaxed: false,
    taxExempt: null, // `{reference, by}`
    rounding: null, // `{stepCents, mode, cashOnly}`, as set at opening
    payments: [], // Cancelled ones stay, at 0
    overpayments: [], // Payments that came when it had no room for them
    refunds: [],
    receiptNumber: null,
    openedBy: staffId,
    openedAt: at,
    waiterId: staffId,
    waiterName: staffName,
    closedAt: null, // Null again while it is reopened
    closed: null, // The stamp of its first closing, which stays
    voidReason: null,
    voidedBy: null, // A stamp
    day, // The business day of its opening, then of its closing
    updatedAt: at,
    seen: {}, // By device id, the number of the last change that it holds
    ...fields,
  };
}
