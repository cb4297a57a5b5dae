import {updateBillKeys} from '../bills/billKeys.js';
import {updateReportDays} from '../reports/reportDays.js';

/**
 * Everything that is derived from orders. Each is called as
 * `update(db, outletId, [{before, after}])` inside the transaction that stores
 * them, with each written order once. `before` is undefined for a new order.
 */
export const ORDER_INDEXES = [updateBillKeys, updateReportDays];
