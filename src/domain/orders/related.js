/** Derived from the bill's id alone, so that the server and every device agree on it. */
export function followOnId(orderId) {
  const [, base, count = 1] = /^(.*?)(?:~(\d+))?$/.exec(orderId);
  return `${base}~${Number(count) + 1}`;
}

/** The other orders that this one's lines may have gone to or come from. */
export function relatedOrders(tx, order, moreIds = []) {
  const linksOf = each => [
    ...(each.mergedInto ? [each.mergedInto] : []),
    ...each.movedTo,
    ...each.movedFrom,
    followOnId(each.id),
  ];
  const ids = new Set([...linksOf(order), ...moreIds]);
  const related = [];
  ids.forEach(id => {
    const other = id !== order.id && tx.get('order', id);
    if (other) {
      related.push(other);
      linksOf(other).forEach(link => ids.add(link));
    }
  });
  return related.filter(other => other.status !== 'dropped');
}
