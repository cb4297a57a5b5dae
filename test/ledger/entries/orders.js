import {isPaidInto} from '../bill.js';

/** The service rate follows the place and the party until there is a payment. */
export function followParty(bill) {
  const {pct, onTakeaway, largePartyPct, largePartyFrom} = bill.serviceRule;
  const isLarge = largePartyPct > 0 && bill.guestCount >= largePartyFrom;
  if (!isPaidInto(bill) && !bill.isWaived && !bill.parentId) {
    const atTable = isLarge ? largePartyPct : pct;
    bill.servicePct = bill.tableId ? atTable : Number(onTakeaway) * pct;
  }
}

export function openBill(ledger, {orderId, tableId, guestCount}) {
  const {settings} = ledger;
  const bill = ledger.open({
    id: orderId,
    state: 'open',
    tableId,
    guestCount,
    waiterId: ledger.staffId,
    childIds: [],
    lines: [],
    isExempt: false,
    serviceRule: {
      pct: settings['service.pct'],
      onTakeaway: settings['service.onTakeaway'],
      largePartyPct: settings['service.largePartyPct'],
      largePartyFrom: settings['service.largePartyFrom'],
    },
    serviceTaxed: settings['service.taxed'],
    rounding: ledger.shown(orderId).rounding,
    owedCents: 0,
    cashRoundingCents: 0,
    payments: [],
    kept: [],
    refunds: [],
    strays: [],
  });
  followParty(bill);
  return bill;
}

export const orderEntries = {
  'order.open': {post: openBill},
  'order.drop': {
    post(ledger, {orderId}) {
      const bill = ledger.bill(orderId);
      const held = [
        ...bill.lines,
        ...bill.payments,
        ...bill.kept,
        ...bill.strays,
      ];
      if (bill.id === orderId && bill.state === 'open' && held.length === 0) {
        bill.state = bill.parentId ? 'open' : 'dropped';
      }
    },
  },
  'order.setGuests': {
    post(ledger, {orderId, guestCount}) {
      const bill = Object.assign(ledger.bill(orderId), {guestCount});
      followParty(bill);
      ledger.reprice(bill);
    },
  },
  'order.handOver': {
    post(ledger, {orderId, waiterId}) {
      ledger.bill(orderId).waiterId = waiterId;
    },
  },
};
