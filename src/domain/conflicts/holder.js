/** Another program's change only asks. A device's has already happened, in front of a guest. */
export const wasMadeOnDevice = tx => Boolean(tx.change.held);

export const entryNamed = tx => {
  const {attentionId} = tx.change.payload;
  return attentionId && tx.get('attention', attentionId);
};

/** The bill that stands for the one that a change names, which the server may never have made. */
export function holderOf(tx) {
  const {payload, place} = tx.change;
  const id = [payload.orderId, place?.rootId, entryNamed(tx)?.orderId].find(
    each => each && tx.get('order', each),
  );
  return id && tx.heirOf(id);
}
