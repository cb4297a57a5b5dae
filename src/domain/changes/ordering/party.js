import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import {Id} from '../../limits.js';
import {descendantsOf, payableBillsOf, rootOf} from '../../orders/family.js';
import {listOf} from '../../orders/lineSchema.js';
import {withPresentNames} from '../../orders/names.js';
import {isOpen} from '../../orders/status.js';
import {holdsTable, isUnsettled} from '../../orders/tables.js';
import {billedLines} from '../../totals.js';
import {withStaffAdmitted} from './guards.js';
import {isOlderMove, MOVE_FIELDS} from './olderMoves.js';
import {billsAt} from './place.js';

// A party is everyone at one table. It may have several orders: a split, and a further bill.

export const PARTY_FIELDS = {...MOVE_FIELDS, partyIds: v.optional(listOf(Id))};

/** An order and the parts of its split, but for those that are settled. */
const unsettledBills = (tx, order) =>
  [order, ...descendantsOf(order, id => tx.get('order', id))].filter(
    isUnsettled,
  );

const openBills = (tx, order) => unsettledBills(tx, order).filter(isOpen);

export const billsOfParty = (tx, party) =>
  party.flatMap(order => openBills(tx, order));

/** The order that a bill is, or is a part of. */
export const wholeOrder = (tx, orderId) =>
  rootOf(tx.heirOf(orderId), id => tx.get('order', id));

const idsAtTable = (tx, {tableId}) =>
  uniq(billsAt(tx, tableId).map(({id}) => wholeOrder(tx, id).id));

/**
 * The orders that leave a table with this one, itself first. They are those that the device saw,
 * since a colleague may have seated other guests at the table meanwhile.
 */
export function partyOf(tx, named) {
  const others =
    !isOlderMove(tx) && named.tableId
      ? tx
          .decide('partyIds', () => idsAtTable(tx, named))
          .filter(id => tx.get('order', id))
          .map(id => wholeOrder(tx, id))
          .filter(order => order.tableId === named.tableId)
      : [];
  const party = uniqBy([named, ...others], 'id').filter(
    order => openBills(tx, order).length > 0,
  );
  return party.length > 0 ? party : [tx.editableOrder(named.id)];
}

/** An order's lines, but for those that were only on a voided part of its split. */
export function linesToServe(tx, order) {
  const parts = payableBillsOf(order, id => tx.get('order', id));
  const standing = parts
    .filter(({status}) => status !== 'voided')
    .flatMap(billedLines)
    .map(({originId}) => originId);
  return order.lines.filter(
    ({originId}) => parts.length === 0 || standing.includes(originId),
  );
}

const PLACE = ['type', 'tableId', 'tableLabel', 'isFurther', 'callNumber'];

/** Takes a split to a table as it stands, at its prices. A paid part stays as it was issued. */
export function moveSplit(tx, order, place) {
  // Saving a part rewrites its parents, so each is read when its turn comes.
  for (const {id} of unsettledBills(tx, order)) {
    const bill = withStaffAdmitted(tx, tx.order(id));
    tx.save({...bill, ...pick(place, PLACE)});
  }
  return tx.order(order.id);
}

/** A late split goes to the table that its guests are at now, not the one where its device saw them. */
export function atPresentTable(tx, order) {
  const stored = tx.source.get('order', order.id);
  const isSeated = order.tableId && stored && holdsTable(stored);
  const place = isSeated && pick(stored, ['tableId', 'isFurther']);
  return withPresentNames(tx, {...order, ...place});
}
