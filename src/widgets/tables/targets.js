export const isSeated = summary => summary.status !== 'free';

/** Which tables can take an order, for each way of rearranging. */
export const TARGETS = {
  move: summary => !isSeated(summary),
  merge: isSeated,
  moveLines: () => true,
};
