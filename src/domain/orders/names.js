import {orderText} from '../../localization/ordering.js';

/** "T4", "Takeaway A12 · Sam" or "T4 · bill 2". A bare number reads as "Table 4". */
export function orderName(order, takeawayLabel) {
  const {tableLabel, callNumber, guestName, part} = order;
  const takeaway = [takeawayLabel, callNumber].filter(Boolean).join(' ');
  const name = tableLabel
    ? tableName(tableLabel)
    : [takeaway, guestName].filter(Boolean).join(' · ');
  return part ? orderText.part(name, part) : name;
}

export const tableName = label =>
  /^\d+$/.test(label) ? orderText.table(label) : label;
