/** How many more can be ordered: 0 when sold out, and Infinity when nothing limits it. */
export function unitsOnSale(product, stock, setting) {
  if (!product.available) {
    return 0;
  }
  const count = countOf(stock, setting);
  return count === null || setting('stock.allowNegative')
    ? Infinity
    : Math.max(count, 0);
}

/** The count, once it is low enough to show on the product's tile. */
export function lowCount(stock, setting) {
  const count = countOf(stock, setting);
  return count !== null && count <= setting('stock.lowAt') ? count : null;
}

export const countOf = (stock, setting) =>
  setting('stock.track') ? (stock?.count ?? null) : null;
