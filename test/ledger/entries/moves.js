import assert from 'node:assert/strict';
import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import {assertNear} from '../assertions.js';
import {isPaidInto, liveLines} from '../bill.js';
import {figuresByTheBook, slackCents, worthCents} from '../prices.js';
import {takeOff, taxesAt} from './food.js';
import {followParty, openBill} from './orders.js';

const holdsTable = bill => bill.state === 'open' && !bill.soldOn;

/** The bills of everyone who sits with this one. */
function partyOf(ledger, bill) {
  const {tableId} = ledger.rootOf(bill);
  const seated = [...ledger.bills.values()].filter(
    each => each.tableId === tableId && holdsTable(each),
  );
  const bills = tableId
    ? seated
    : ledger.partsOf(ledger.rootOf(bill)).filter(holdsTable);
  return bills.map(({id}) => ledger.bill(id));
}

/** Between a table and takeaway the taxes are those of the new place, until there is a payment. */
function retax(ledger, from, to, lines) {
  if (Boolean(from.tableId) !== Boolean(to.tableId) && !isPaidInto(from)) {
    lines.forEach(line => (line.taxes = taxesAt(ledger, to, line)));
  }
}

/** How many of each item are charged by which rules. */
function allCharges(bills) {
  const charged = bills.flatMap(bill =>
    liveLines(bill).map(({originId, taxes, qty}) => ({
      qty,
      rules: JSON.stringify([
        originId,
        taxes,
        bill.isWaived ? 0 : bill.servicePct,
        bill.serviceTaxed,
        bill.isExempt,
        bill.rounding,
      ]),
    })),
  );
  return mapValues(groupBy(charged, 'rules'), same =>
    sumBy(same, 'qty').toFixed(6),
  );
}

const netCents = (bills, originId) =>
  sumBy(bills.flatMap(liveLines), line =>
    line.originId === originId ? line.figures.netCents : 0,
  );

/**
 * Whatever goes where, every dish keeps its discount and the guests owe the same in all, unless a
 * rule of the new place differs and the till said so. How that is written down is the till's choice.
 */
function keepWhatIsOwed(ledger) {
  const before = [...ledger.before.values()].filter(holdsTable);
  const bills = before.map(({id}) => ledger.bills.get(id)).filter(holdsTable);
  const shown = bills.map(({id}) => ledger.shown(id));
  const lines = shown.flatMap(liveLines);
  for (const {originId} of lines) {
    const [was, is] = [before, shown].map(each => netCents(each, originId));
    assertNear(is, was, lines.length, `${originId} after its discount`);
  }
  const [was, is] = [before, shown].map(each => sumBy(each, 'owedCents'));
  if (isEqual(allCharges(before), allCharges(bills)) || !ledger.wasAsked) {
    assertNear(is, was, 0, 'What is owed after a move');
  }
  // What an undone split left on a bill's lines stays there through a move.
  const leftCents = sumBy(before, bill =>
    bill.keptAtCents ? Math.abs(worthCents(bill.lines) - bill.keptAtCents) : 0,
  );
  bills.forEach((bill, index) => {
    if (bill.discount?.type === 'pct' && liveLines(bill).length > 0) {
      assert.deepEqual(shown[index].discount, bill.discount);
    }
    if (!bill.parentId) {
      const {discount, lines: cut} = shown[index];
      const afresh = figuresByTheBook({...bill, discount, lines: cut});
      assertNear(
        worthCents(cut),
        sumBy(afresh, 'worthCents'),
        slackCents(lines) + leftCents,
        `What is owed on ${bill.id}`,
      );
      ledger.takeOverPrice(bill);
    }
  });
}

function relocate(ledger, bill, tableId) {
  const from = {...bill};
  bill.tableId = tableId;
  // The parts of a split are never priced again.
  if (!bill.parentId && Boolean(from.tableId) !== Boolean(tableId)) {
    retax(ledger, from, bill, bill.lines);
    followParty(bill);
  }
}

const seatsOf = lines => lines.map(({seat}) => seat).filter(Boolean);

const seatsOn = bill => Math.max(bill.guestCount, ...seatsOf(liveLines(bill)));

function checkSeats(shown, target) {
  const isTargets = ({id}) => target.lines.some(line => line.id === id);
  const lines = liveLines(shown);
  assert.deepEqual(
    intersection(
      seatsOf(lines.filter(isTargets)),
      seatsOf(lines.filter(line => !isTargets(line))),
    ),
    [],
    'Two parties share a seat',
  );
}

/** Two tables' guests add up, and a takeaway brings none. A further bill's are counted already. */
function mergedGuests(party, target, shown) {
  const [source] = party;
  const isCounted = bill => bill.tableId && !bill.isFurther && !bill.parentId;
  if (!source.tableId) {
    return target.guestCount;
  }
  if (party.length > 1 || !isCounted(source) || !isCounted(target)) {
    assert(shown.guestCount >= target.guestCount, 'Guests were lost');
    return shown.guestCount;
  }
  checkSeats(shown, target);
  return seatsOn(target) + seatsOn(source);
}

function merge(ledger, source, target) {
  const shown = ledger.shown(target.id);
  retax(ledger, source, target, source.lines);
  // A payment fixed the rate of its bill, and either side's may stand.
  if (isPaidInto(source) && shown.servicePct === source.servicePct) {
    target.servicePct = source.servicePct;
  }
  target.lines.push(...source.lines);
  target.payments.push(...source.payments);
  source.state = 'dropped';
}

export const moveEntries = {
  'order.move': {
    isRightful: (ledger, bill, {tableId}) =>
      holdsTable(bill) && (bill.tableId || bill.parentId) && tableId,
    post(ledger, {orderId, tableId}) {
      const bill = ledger.bill(orderId);
      const party = tableId ? partyOf(ledger, bill) : [bill];
      party.forEach(each => relocate(ledger, each, tableId));
      keepWhatIsOwed(ledger);
    },
  },
  'order.merge': {
    post(ledger, {orderId, intoOrderId}) {
      const [source, target] = [orderId, intoOrderId].map(id =>
        ledger.bill(id),
      );
      const changesTables =
        target.tableId && target.tableId !== ledger.rootOf(source).tableId;
      const party = changesTables ? partyOf(ledger, source) : [source];
      target.guestCount = mergedGuests(party, target, ledger.shown(target.id));
      for (const bill of party) {
        if (bill.parentId) {
          relocate(ledger, bill, target.tableId);
        } else {
          merge(ledger, bill, target);
        }
      }
      followParty(target);
      keepWhatIsOwed(ledger);
    },
  },
  'order.moveLines': {
    post(ledger, {orderId, tableId, lines}) {
      const source = ledger.bill(orderId);
      const id = ledger.pinned.intoOrderId;
      const {guestCount} = ledger.shown(id);
      const target = ledger.bills.has(id)
        ? ledger.bill(id)
        : openBill(ledger, {orderId: id, tableId, guestCount});
      assert.equal(target.tableId, tableId);
      const moved = lines.map(({lineId, qty}) => takeOff(source, lineId, qty));
      retax(ledger, source, target, moved);
      target.lines.push(...moved);
      keepWhatIsOwed(ledger);
    },
  },
};
