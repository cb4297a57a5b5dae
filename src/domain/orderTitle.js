import {orderName} from './orders/names.js';

/** What staff call an order, under the outlet's word for takeaway. */
export const orderTitle = (order, settings) =>
  orderName(order, settings['order.takeawayLabel']);
