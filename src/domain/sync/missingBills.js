import {familyIds} from '../orders/status.js';

export const lacksFamily = (source, order) =>
  familyIds(order).some(id => !source.get('order', id));

/**
 * A view of a device's memory for making one change. `missingIds(refusal)` then names the bills
 * to load before the outcome can be trusted: one that was needed and not there, and those that
 * were read without their whole split.
 */
export function watchingBills(memory) {
  const read = new Set();
  let lastMissedId;
  const source = Object.create(memory);
  source.get = (kind, id) => {
    const data = memory.get(kind, id);
    if (kind === 'order' && data) {
      read.add(data);
    } else if (kind === 'order') {
      lastMissedId = id;
    }
    return data;
  };
  const missingIds = refusal => [
    ...(refusal?.code === 'billMissing' ? [lastMissedId] : []),
    ...[...read].filter(order => lacksFamily(memory, order)).map(({id}) => id),
  ];
  return {source, missingIds};
}
