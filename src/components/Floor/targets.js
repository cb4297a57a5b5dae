export const isMovable = summary => summary.isMovable;

/** Which tables can take an order, for each way of rearranging. */
export const TARGETS = {
  move: summary => summary.status === 'free',
  merge: isMovable,
  moveLines: () => true,
};
