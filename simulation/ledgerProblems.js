import assert from 'node:assert/strict';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import {assertNear} from '../test/ledger/assertions.js';
import {
  HAIR,
  holdsFood,
  liveLines,
  readBill,
  unitsOf,
} from '../test/ledger/bill.js';
import {checkBill} from '../test/ledger/billRules.js';
import {
  figuresByTheBook,
  owedByTheBook,
  slackCents,
  worthCents,
} from '../test/ledger/prices.js';
import {checkReport} from '../test/ledger/report.js';
import {moneyHandled, pricesOf} from './Journal.js';
import {OPENING_STOCK} from './World.js';

function checkPriced(order) {
  const bill = readBill(order);
  const what = `What is owed on ${bill.id}`;
  if (order.keptFigures) {
    const afresh = sumBy(figuresByTheBook(bill), 'worthCents');
    assertNear(worthCents(bill.lines), afresh, slackCents(bill.lines), what);
  } else {
    assertNear(bill.owedCents, owedByTheBook(bill), 0, what);
  }
}

function checkItem(originId, item, lines, untold) {
  const {stored, confirmed, withdrawn, cooked, prices} = item;
  const qty = unitsOf(lines, originId);
  assert(
    qty < stored + HAIR && qty > confirmed - withdrawn - HAIR,
    `Item ${originId}: ${confirmed} ordered, ${withdrawn} withdrawn, ${qty} billed`,
  );
  const own = lines.filter(line => line.originId === originId);
  const sent = sumBy(own, line => (line.isSent ? line.qty : 0));
  const isListed = own.some(line =>
    untold.some(({name}) => name === line.name),
  );
  assert(
    sent < cooked + HAIR || isListed,
    `Item ${originId}: ${sent} marked as sent, ${cooked} on tickets`,
  );
  for (const price of own.flatMap(pricesOf)) {
    assert(prices.has(price), `Item ${originId}: nobody asked for ${price}`);
  }
}

/**
 * What is billed is out of stock, and a voided item is where its void put it. For a voided bill,
 * a voided share or a refunded item that depends on who was first, so it may be in either place.
 */
function checkStock({id, count}, opening, allBills, journal) {
  // A bill that was split keeps the lines that were voided on it.
  const parts = allBills
    .filter(bill => bill.state !== 'dropped')
    .map(bill =>
      holdsFood(bill) ? bill : {lines: bill.lines.filter(line => line.voided)},
    );
  const dishes = (bills, isOut) => {
    const lines = bills
      .flatMap(bill => bill.lines)
      .filter(line => line.productId === id && isOut(line));
    return sumBy(Object.values(groupBy(lines, 'originId')), same =>
      Math.ceil(sumBy(same, 'qty') - HAIR),
    );
  };
  const standing = parts.filter(bill => bill.state !== 'voided');
  const surelyOut = dishes(
    standing,
    line => !line.voided || !(line.isRestocked || line.isShared),
  );
  const most = opening - surelyOut + (journal.refundedToStock[id] ?? 0);
  const least =
    opening - dishes(parts, line => !line.isRestocked || line.isShared);
  assert(
    count >= least && count <= most,
    `The stock of ${id} is ${count}, and the ledger has ${least} to ${most}`,
  );
}

function checkMoney(journal, orders) {
  const edited = sumBy(
    orders
      .flatMap(order => [...order.payments, ...order.overpayments])
      .flatMap(payment => payment.edits),
    edit =>
      edit.newAmountCents +
      edit.newTipCents -
      edit.oldAmountCents -
      edit.oldTipCents,
  );
  const bills = orders.map(readBill);
  const lateEdits = bills
    .flatMap(bill => bill.strays)
    .filter(({changeType}) => changeType === 'payment.edit');
  assertNear(
    moneyHandled(bills),
    journal.moneyCents + edited + sumBy(lateEdits, 'cents'),
    0,
    'The money on the server',
  );
}

/** Where the server's records and report differ from the ledger's books. */
export function ledgerProblems(journal, records, report) {
  const ofKind = wanted =>
    records.filter(({kind}) => kind === wanted).map(({data}) => data);
  const orders = ofKind('order');
  const [byId, stock] = [orders, ofKind('stock')].map(all => keyBy(all, 'id'));
  const standing = orders.filter(order => order.status !== 'dropped');
  const bills = orders.map(readBill);
  const parts = bills.filter(holdsFood);
  const lines = parts.flatMap(liveLines);
  // Where no ticket could carry a dish, staff are asked to tell the kitchen.
  const untold = ofKind('attention').flatMap(entry =>
    entry.type === 'dishChanged' ? entry.items : [],
  );
  const isWhole = order => !order.parentOrderId && !order.childOrderIds.length;
  const origins = new Set([
    ...journal.items.keys(),
    ...lines.map(line => line.originId),
  ]);
  const checks = [
    ...standing.map(order => [
      `Bill ${order.id}: `,
      () => checkBill(order, id => byId[id]),
    ]),
    ...standing.filter(isWhole).map(order => ['', () => checkPriced(order)]),
    ...[...origins].map(id => [
      '',
      () => checkItem(id, journal.item(id), lines, untold),
    ]),
    ...OPENING_STOCK.map(({id, count}) => [
      '',
      () => checkStock(stock[id], count, bills, journal),
    ]),
    ['', () => checkMoney(journal, orders)],
    ['Report: ', () => checkReport(bills, report)],
  ];
  return checks.flatMap(([where, check]) => {
    try {
      check();
      return [];
    } catch (error) {
      return `${where}${error.message}`;
    }
  });
}
