import {orderText} from '../localization/common.js';

/** "Table 4" for a table labelled with a bare number, otherwise its label. */
export const tableTitle = label =>
  /^\d+[a-z]?$/i.test(label) ? orderText.table(label) : label;

function placeTitle(order, settings) {
  if (order.type !== 'takeaway') {
    return order.tableLabel ? tableTitle(order.tableLabel) : orderText.dineIn;
  }
  return [settings['order.takeawayLabel'], order.callNumber, order.guestName]
    .filter(Boolean)
    .join(' ');
}

/** What staff call an order: "Table 4", "Takeaway A12", "Table 4 · Bill 2". */
export function orderTitle(order, settings) {
  const place = placeTitle(order, settings);
  return order.part ? `${place} · ${orderText.part(order.part)}` : place;
}
