/** A count moves by deltas, so that sales on several devices add up. No count, no move. */
export const movedStock = (record, delta) =>
  Number.isInteger(record?.count) && delta !== 0
    ? {...record, count: record.count + delta}
    : record;
