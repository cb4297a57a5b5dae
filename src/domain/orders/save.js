import sumBy from 'lodash/sumBy.js';
import {changeText} from '../../localization/changes.js';
import {priceOrder} from '../pricing.js';
import {withAllotment} from '../splits/allotment.js';
import {OWN_CHARGES, rejoined} from '../splits/rejoin.js';
import {roundedTo} from '../totals.js';
import {checkRoom} from './room.js';
import {
  balanceCents,
  isAmendable,
  isOpen,
  openStatus,
  paidCents,
} from './status.js';

function parentStatus(children) {
  if (children.some(child => isOpen(child) || child.status === 'split')) {
    return 'split';
  }
  return children.every(child => child.status === 'voided') ? 'voided' : 'paid';
}

// Cash rounding happens on each child as it is settled.
const withRoundingOf = (parent, children) => ({
  ...parent,
  totals: roundedTo(
    parent.totals,
    sumBy(children, each => each.totals.totalCents),
  ),
});

function updateParent(tx, child, isAmended) {
  const parent = tx.order(child.parentOrderId);
  const children = parent.childOrderIds.map(id => tx.get('order', id));
  const isWhole =
    children.includes(child) &&
    children.every(each => each && each.status !== 'dropped');
  if (!isWhole) {
    return;
  }
  const status = parentStatus(children);
  saveOrder(tx, {
    ...(isAmended ? rejoined : withRoundingOf)(parent, children),
    status,
    closedAt: status === 'split' ? null : (parent.closedAt ?? tx.at),
  });
}

// Which of each device's changes the bill holds: it tells copies apart after a restore.
function seenAfter(tx, id) {
  const {deviceId, number} = tx.change;
  const seen = tx.get('order', id)?.seen ?? {};
  return deviceId && number ? {...seen, [deviceId]: number} : seen;
}

/** The one way that an order is written: priced, with its status derived and its parents told. */
export function saveOrder(tx, draft) {
  // A spread is several times slower here, where drafts of every shape meet.
  const order = Object.assign({}, draft.closed ? draft : withAllotment(draft));
  order.updatedAt = Math.max(tx.at, draft.updatedAt ?? 0);
  order.seen = seenAfter(tx, draft.id);
  if (isAmendable(order)) {
    order.totals = priceOrder(order);
  }
  if (isOpen(order)) {
    order.status = openStatus(order);
    if (balanceCents(order) < 0) {
      const paid = tx.format.amount(paidCents(order));
      tx.refuse('belowPaid', changeText.belowPaid(paid));
    }
  }
  const before = tx.get('order', order.id);
  checkRoom(tx, before, order);
  tx.put('order', order);
  if (order.parentOrderId) {
    const isAmended = ['lines', 'discount', ...OWN_CHARGES].some(
      key => before?.[key] !== order[key],
    );
    updateParent(tx, order, isAmended);
  }
  return order;
}
