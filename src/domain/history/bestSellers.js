import sortBy from 'lodash/sortBy.js';
import {wasSplit} from '../orders/status.js';
import {quantityOf} from '../splits/quantity.js';

export const POPULAR_DAYS = 7;

const POPULAR_COUNT = 12;

/** The best sellers before today, so that no tile moves during a service. */
export function bestSellerIds(bills, today) {
  const sold = new Map();
  const lines = bills
    .filter(
      bill => bill.status === 'paid' && bill.day < today && !wasSplit(bill),
    )
    .flatMap(bill => bill.lines)
    .filter(line => line.productId && !line.voided);
  for (const line of lines) {
    const {num, den} = quantityOf(line);
    sold.set(line.productId, (sold.get(line.productId) ?? 0) + num / den);
  }
  return sortBy([...sold.keys()], [id => -sold.get(id), id => id]).slice(
    0,
    POPULAR_COUNT,
  );
}
