/** A count moves by deltas, so that sales on several devices add up. A product with no count is left alone. */
export const movedStock = (record, delta) =>
  Number.isInteger(record?.count) && delta !== 0
    ? {...record, count: record.count + delta}
    : record;
