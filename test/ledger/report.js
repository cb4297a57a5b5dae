import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import {assertNear} from './assertions.js';
import {isSplit, liveLines, refundedCents, totalCents} from './bill.js';
import {unitCents} from './prices.js';

const isStanding = bill => !isSplit(bill) && !bill.voidedOn;

const withTip = payment => payment.amountCents + payment.tipCents;

const sumOn = (isInPeriod, records, dayField, value) =>
  sumBy(records, each =>
    each[dayField] && isInPeriod(each[dayField]) ? value(each) : 0,
  );

/** What the drawer and the card terminal gained, whatever became of the bills. */
export function moneyGained(bills, isInPeriod) {
  const all = field => bills.flatMap(bill => bill[field]);
  const amount = record => record.amountCents;
  const handedBack = bill =>
    sumBy(bill.payments, withTip) - refundedCents(bill);
  const strays = all('strays').filter(stray => !stray.isWithdrawn);
  return (
    sumOn(isInPeriod, strays, 'day', ({cents}) => cents) -
    sumOn(isInPeriod, strays, 'recoveredOn', ({cents}) => cents) +
    sumOn(isInPeriod, [...all('payments'), ...all('kept')], 'day', withTip) -
    sumOn(isInPeriod, all('refunds'), 'day', amount) -
    sumOn(isInPeriod, all('kept'), 'returnedOn', withTip) -
    sumOn(isInPeriod, bills, 'voidedOn', handedBack)
  );
}

function expectedSummary(bills, sold, isInPeriod) {
  const lines = sold.flatMap(liveLines).map(line => line.figures);
  const all = field => bills.flatMap(bill => bill[field]);
  const refunds = bills.filter(isStanding).flatMap(bill => bill.refunds);
  const tips = bill => sumBy(bill.payments, 'tipCents');
  return {
    Sales: sumBy(sold, totalCents),
    Bills: sold.length,
    Tax: sumBy(lines, 'taxCents'),
    Discounts: sumBy(lines, line => line.grossCents - line.netCents),
    Refunds: sumOn(isInPeriod, refunds, 'day', refund => refund.amountCents),
    Tips:
      sumOn(isInPeriod, all('payments'), 'day', each => each.tipCents) -
      sumOn(isInPeriod, bills, 'voidedOn', tips),
  };
}

function checkVoids(shownCents, bills, isInPeriod) {
  const lines = bills
    .flatMap(bill => bill.lines)
    .filter(line => isInPeriod(line.voidedOn));
  const slack = sumBy(lines, line => line.oddCents + Number(line.isShared));
  const cents =
    sumOn(isInPeriod, bills, 'voidedOn', totalCents) +
    sumBy(lines, line => unitCents(line) * line.qty);
  assertNear(shownCents, cents, slack, 'Voids');
}

/** Holds the tables of a report on the days `from` to `to` to these bills. */
export function checkReport(allBills, {from, to, tables}) {
  const isInPeriod = day => day >= from && day <= to;
  const bills = allBills.map(bill =>
    bill.state === 'dropped' ? {...bill, lines: [], payments: []} : bill,
  );
  const sold = bills.filter(
    bill => isStanding(bill) && isInPeriod(bill.soldOn),
  );
  const rowsOf = key => tables.find(table => table.key === key)?.rows ?? [];
  const total = (key, column = -1) =>
    sumBy(rowsOf(key), cells => cells.at(column).value);
  const summary = Object.fromEntries(
    rowsOf('summary').map(([label, {value}]) => [label, value]),
  );
  const same = (shown, booked, what) =>
    assertNear(shown ?? 0, booked, 0, `${what}, ${from} to ${to},`);

  const expected = expectedSummary(bills, sold, isInPeriod);
  Object.keys(expected).forEach(row => same(summary[row], expected[row], row));
  checkVoids(summary.Voids, bills, isInPeriod);
  same(total('hours'), expected.Sales, 'Sales by hour');
  same(total('taxes'), expected.Tax, 'Tax collected');
  same(total('categories'), total('products'), 'Sales by category');
  assertNear(
    total('products', 1),
    sumBy(sold.flatMap(liveLines), 'qty'),
    0.01 * rowsOf('products').length,
    'Items sold',
  );
  const payments = bills.filter(isStanding).flatMap(bill => bill.payments);
  same(
    total('methods'),
    sumOn(isInPeriod, payments, 'day', payment => payment.amountCents),
    'Payments by method',
  );
  same(
    total(rowsOf('drawer').length > 0 ? 'drawer' : 'methods'),
    moneyGained(bills, isInPeriod),
    'Money in and out',
  );
}

/** Every day on which the books have anything. */
export const daysIn = bills =>
  uniq(
    bills.flatMap(bill => [
      bill.soldOn,
      bill.voidedOn,
      ...[...bill.payments, ...bill.kept, ...bill.refunds].map(({day}) => day),
    ]),
  ).filter(Boolean);
