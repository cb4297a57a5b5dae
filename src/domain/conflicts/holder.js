/** A device's change has already happened in front of a guest. Another program's is only a request. */
export const wasMadeOnDevice = tx => Boolean(tx.change.held);

export const entryNamed = tx =>
  tx.change.payload.attentionId &&
  tx.get('attention', tx.change.payload.attentionId);

/** The bill that a change names or, if the server never made that part, its whole order. */
export const namedBill = tx =>
  [tx.change.payload.orderId, tx.change.place?.rootId, entryNamed(tx)?.orderId]
    .map(id => id && tx.get('order', id))
    .find(Boolean);

/** Where a change's money belongs: its bill, or the one that this was merged into. */
export function holderOf(tx) {
  const bill = namedBill(tx);
  return bill && tx.heirOf(bill.id);
}
