import partition from 'lodash/partition.js';
import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {splitText} from '../../../localization/split.js';
import {UNITS_LEFT} from '../../conflicts/crossedChanges.js';
import {reportSurplus} from '../../conflicts/kitchenTickets.js';
import {Counter, Id, Qty, Reason} from '../../limits.js';
import {checkDiscountLimit} from '../../orders/charges.js';
import {wholeDishes} from '../../orders/dishes.js';
import {
  isSent,
  isUnsent,
  unitCount,
  withLinesChanged,
  withoutLines,
} from '../../orders/lines.js';
import {relatedOrders} from '../../orders/related.js';
import {returnStock} from '../../orders/stock.js';
import {billToAmend, checkSplitStands, checkUnsent, lineOn} from './guards.js';
import {followLine} from './pieces.js';
import {findUnits, isPieceOf, Units, unitsOfLine} from './units.js';

const TARGET = {
  orderId: Id,
  lineId: Id,
  qty: v.optional(Qty),
  units: v.optional(Units),
};

/** Whether voided dishes that were sent go back in stock. Staff may overrule the setting. */
const restocks = tx =>
  tx.change.payload.restock ?? tx.setting('stock.returnOnVoid');

/** Puts stock back for lines that will not be served, and tells the kitchen of those it has. */
export function withdrawLines(tx, order, lines) {
  const [sent, unsent] = partition(lines, 'sentToKitchen');
  returnStock(tx, restocks(tx) ? lines : unsent);
  if (sent.length > 0) {
    tx.emit({type: 'kitchen.voided', order, lines: sent});
  }
}

/** Units that another device also removed are ignored. Refuses if some are still billed out of reach. */
function findToWithdraw(tx, order, units, isEligible) {
  const found = findUnits(tx, order, [units], isEligible);
  const taken = found.flatMap(({lines}) => lines);
  if (unitCount(taken) < units.qty) {
    const stuck = [order, ...relatedOrders(tx, order)]
      .flatMap(({lines}) => lines)
      .find(
        line => isPieceOf(units, line) && !line.voided && !taken.includes(line),
      );
    if (stuck) {
      tx.refuse('stillBilled', orderingText.stillBilled(stuck.name));
    }
  }
  return found;
}

export const removeLine = {
  schema: v.object(TARGET),
  apply(tx, {orderId, lineId, qty}) {
    const named = billToAmend(tx, orderId);
    checkSplitStands(tx, {orderId, lineId}, line => line.share);
    const units = tx.decide('units', () => {
      const line = lineOn(tx, named, lineId);
      checkUnsent(tx, line);
      return unitsOfLine(tx, line, qty);
    });
    for (const {order, lines} of findToWithdraw(tx, named, units, isUnsent)) {
      const saved = tx.save(checkDiscountLimit(tx, withoutLines(order, lines)));
      returnStock(tx, wholeDishes(tx, saved, lines));
    }
  },
  rescue: followLine,
  tally: UNITS_LEFT,
};

const nameToVoid = line =>
  line.share && line.qty === 1 ? splitText.shareOf(line.name) : line.name;

function approveVoid(tx, name, qty) {
  tx.allow('staff.voidSent', orderingText.voidTitle(name));
  if (!tx.setting('void.lineReason')) {
    tx.confirm('void', orderingText.voidConfirm(name, qty));
    return tx.change.payload.reason || null;
  }
  return tx.askText('reason', {
    ...orderingText.voidReason(name),
    choices: tx.setting('void.reasons'),
  });
}

/** Two devices that each void a share of one dish print no ticket for it, so staff are told. */
function voidedDishes(tx, bill, lines) {
  const dishes = wholeDishes(tx, bill, lines);
  if (lines.some(line => line.share)) {
    const printed = tx.decide('dishCount', () => unitCount(dishes));
    const qty = unitCount(dishes) - printed;
    reportSurplus(tx, bill, qty > 0 ? [{...dishes[0], qty}] : []);
  }
  return dishes;
}

export const voidLine = {
  schema: v.object({
    ...TARGET,
    reason: v.optional(Reason),
    restock: v.optional(v.boolean()),
    dishCount: v.optional(Counter),
  }),
  apply(tx, {orderId, lineId, qty}) {
    const named = billToAmend(tx, orderId);
    checkSplitStands(tx, {orderId, lineId}, line => line.share);
    const units = tx.decide('units', () => {
      const line = lineOn(tx, named, lineId);
      return line.sentToKitchen
        ? unitsOfLine(tx, line, qty)
        : tx.refuse('notSent', orderingText.notSent(line.name));
    });
    const line = named.lines.find(({id}) => id === lineId);
    const voidReason = approveVoid(
      tx,
      line ? nameToVoid(line) : orderingText.anItem,
      units.qty,
    );
    if (line?.voided) {
      return;
    }
    const mark = {
      voided: true,
      voidReason,
      voidedBy: tx.stamp(),
      isRestocked: restocks(tx),
    };
    for (const {order, lines} of findToWithdraw(tx, named, units, isSent)) {
      const saved = tx.save(
        checkDiscountLimit(tx, withLinesChanged(order, lines, mark)),
      );
      const voided = lines.map(each => ({...each, ...mark}));
      withdrawLines(tx, saved, voidedDishes(tx, saved, voided));
    }
  },
  rescue: followLine,
  tally: UNITS_LEFT,
};
