import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';

const centsBy = (records, methodId) =>
  sumBy(records, record =>
    record.methodId === methodId ? record.amountCents : 0,
  );

/** The methods that still hold money of this bill: what each paid, less its refunds. */
export const paidMethods = order =>
  uniqBy(order.payments, 'methodId')
    .map(({methodId, methodName, isCash}) => ({
      methodId,
      methodName,
      isCash,
      amountCents:
        centsBy(order.payments, methodId) - centsBy(order.refunds, methodId),
    }))
    .filter(method => method.amountCents > 0);

/** An amount spread over the methods that paid, each filled before the next. */
export function payoutsAsPaid(order, cents) {
  let left = cents;
  return paidMethods(order)
    .map(method => {
      const amountCents = Math.min(left, method.amountCents);
      left -= amountCents;
      return {...method, amountCents};
    })
    .filter(payout => payout.amountCents > 0);
}
