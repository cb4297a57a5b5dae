import {wasSplit} from 'domain/orders/status';

const isBill = order =>
  Boolean(order) && order.status !== 'dropped' && !wasSplit(order);

/** What the replica has changed since it was last asked, in the form that Redux takes. */
export const shownRecords = replica =>
  replica.takeTouched().map(({kind, id}) => {
    const data = replica.get(kind, id);
    const isWaiting =
      kind === 'order' && isBill(data) && replica.isWaiting({kind, id});
    return {kind, id, data, isWaiting};
  });
