import {isUnpaid, lineOn} from './food.js';
import {followParty} from './orders.js';

const changingBill = change => ({
  post(ledger, asked) {
    const bill = ledger.bill(asked.orderId);
    change(bill, asked);
    ledger.reprice(bill);
  },
});

export const chargeEntries = {
  'discount.set': {
    isRightful: (ledger, bill, {discount, lineId}) =>
      isUnpaid(bill) && discount?.type === 'pct' && !lineId,
    ...changingBill((bill, {lineId, discount}) => {
      (lineId ? lineOn(bill, lineId) : bill).discount = discount ?? undefined;
      if (!lineId) {
        bill.hasInheritedDiscount = false;
        bill.lines.forEach(line => (line.skipsBillDiscount = false));
      }
    }),
  },
  'service.waive': changingBill((bill, {waived}) => {
    bill.isWaived = waived;
    followParty(bill);
  }),
  'tax.exempt': changingBill((bill, {exempt}) => {
    bill.isExempt = exempt;
  }),
};
