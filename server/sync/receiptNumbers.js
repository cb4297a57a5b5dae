import uniq from 'lodash/uniq.js';
import {keyOfReceiptNumber} from '../../src/domain/history/searchKeys.js';
import {searchKey} from '../bills/billKeys.js';

const keyOf = ({receiptNumber}) =>
  typeof receiptNumber === 'string' &&
  receiptNumber.trim() &&
  searchKey(keyOfReceiptNumber(receiptNumber));

/** The query for the stored bills that may have the numbers which these changes bring. */
export function selectNumberedBills({db, outletId}, changes) {
  const keys = uniq(changes.map(keyOf).filter(Boolean));
  return keys.length === 0
    ? undefined
    : db
        .selectFrom('bill_keys')
        .select(['key', 'order_id'])
        .where('outlet_id', '=', outletId)
        .where('key', 'in', keys);
}

/** Whether a bill, among the `stored` ones or those just written, has the change's number. */
export function isNumberTaken(ledger, stored, change) {
  const key = keyOf(change);
  if (!key) {
    return false;
  }
  const number = change.receiptNumber.trim();
  const hasIt = order => order?.receiptNumber === number;
  return (
    ledger.written().some(({kind, data}) => kind === 'order' && hasIt(data)) ||
    stored.some(
      row => row.key === key && hasIt(ledger.get('order', row.order_id)),
    )
  );
}
