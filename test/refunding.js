import {BILL} from './bills.js';

export const request = (till, fields) => ({
  ...BILL,
  refundId: `r${till.changes.length}`,
  reason: 'Cold',
  ...fields,
});

/** Refunds the bill of `tillWith`, and returns the last record of that refund. */
export const refund = (till, fields) =>
  till.make('refund.give', request(till, fields)).refunds.at(-1);

export const one = lineId => ({lines: [{lineId, qty: 1}]});
