import assert from 'node:assert/strict';
import sumBy from 'lodash/sumBy.js';

// What must hold for every bill at every moment. It is worked out afresh here,
// with none of the product's own arithmetic.

const TOTALS = [
  'subtotalCents',
  'discountCents',
  'serviceCents',
  'roundingCents',
  'totalCents',
];
const LINE_FIGURES = ['grossCents', 'discountCents', 'serviceCents'];

/** Every figure of the totals and of their items, summed by its name. Refunds are of a bill's `lines`. */
function summed(records, lines) {
  const sums = new Map();
  const add = (name, cents) => sums.set(name, (sums.get(name) ?? 0) + cents);
  for (const record of records) {
    const {totals} = record;
    TOTALS.forEach(name => add(name, totals[name]));
    totals.taxes.forEach(tax => add(tax.taxId, tax.amountCents));
    for (const line of totals.lines) {
      const {originId} = (lines ?? record.lines).find(({id}) => id === line.id);
      LINE_FIGURES.forEach(name => add(`${originId} ${name}`, line[name]));
      line.taxes.forEach(tax =>
        add(`${originId} ${tax.taxId}`, tax.amountCents),
      );
    }
  }
  return sums;
}

function checkShares(whole, parts, holds, message) {
  const expected = summed([whole]);
  const actual = summed(
    parts,
    whole.refunds === parts ? whole.lines : undefined,
  );
  for (const name of new Set([...expected.keys(), ...actual.keys()])) {
    assert(
      holds(actual.get(name) ?? 0, expected.get(name) ?? 0, name),
      `${message}: ${name}`,
    );
  }
}

const isSame = (a, b) => a === b;
const isWithin = (part, whole, name) =>
  name === 'roundingCents' || part <= whole;
const isCents = cents => Number.isSafeInteger(cents) && cents >= 0;
const taxCents = (taxes, counts) => sumBy(taxes.filter(counts), 'amountCents');

function checkReceipt(totals) {
  const {subtotalCents, discountCents, serviceCents, taxes, lines} = totals;
  const added = taxCents(taxes, tax => !tax.inclusive);
  assert(isCents(totals.totalCents), 'a total is negative');
  assert.equal(
    subtotalCents - discountCents + serviceCents + added + totals.roundingCents,
    totals.totalCents,
  );
  assert.equal(sumBy(lines, 'grossCents'), subtotalCents);
  assert.equal(sumBy(lines, 'discountCents'), discountCents);
  assert.equal(sumBy(lines, 'serviceCents'), serviceCents);
  const lineTaxes = lines.flatMap(line => line.taxes);
  for (const {taxId, amountCents} of taxes) {
    assert.equal(
      taxCents(lineTaxes, tax => tax.taxId === taxId),
      amountCents,
    );
  }
  const isIncluded = ({taxId}) =>
    taxes.find(tax => tax.taxId === taxId).inclusive;
  for (const line of lines) {
    const bare =
      line.grossCents - line.discountCents - taxCents(line.taxes, isIncluded);
    const figures = [
      bare,
      line.discountCents,
      line.serviceCents,
      ...line.taxes.map(tax => tax.amountCents),
    ];
    assert(figures.every(isCents), 'a figure of a line is negative');
  }
}

function checkRounding(order) {
  const {rounding, totals, status, childOrderIds} = order;
  const step = rounding?.stepCents ?? 1;
  if (!rounding?.cashOnly) {
    assert.equal(totals.totalCents % step, 0, 'a total is off its step');
  } else if (childOrderIds.length > 0) {
    return;
  } else if (status !== 'paid' && status !== 'voided') {
    assert.equal(totals.roundingCents, 0, 'an open bill has cash rounding');
  }
  // Bills that become one owe what they did apart, so their roundings add up.
  const isSum = childOrderIds.length > 0 || order.keptFigures || order.part;
  assert(
    isSum || Math.abs(totals.roundingCents) < step,
    'rounded by a step or more',
  );
}

const quantity = line =>
  line.share ? line.share.num / line.share.den : line.qty;

function checkSplit(parent, children) {
  checkShares(
    parent,
    children,
    isSame,
    'the children differ from their parent',
  );
  const unitsOf = (bills, originId) =>
    sumBy(
      bills.flatMap(bill => bill.lines),
      line => (line.originId === originId && !line.voided ? quantity(line) : 0),
    );
  for (const {originId} of [parent, ...children].flatMap(bill => bill.lines)) {
    const placed = unitsOf(children, originId);
    assert(
      Math.abs(placed - unitsOf([parent], originId)) < 1e-9,
      'a quantity changed',
    );
  }
  const isSettled = ({status}) => status === 'paid' || status === 'voided';
  assert.equal(isSettled(parent), children.every(isSettled));
  assert.equal(sumBy(children, 'guestCount'), parent.guestCount);
  assert.equal(sumBy(parent.payments, 'amountCents'), 0);
  assert.equal(parent.receiptNumber, null);
}

function checkMoney({payments, refunds, totals, status, receiptNumber}) {
  for (const {
    amountCents,
    tipCents,
    tenderedCents,
    changeCents,
    isCash,
  } of payments) {
    assert(
      [amountCents, tipCents, changeCents].every(isCents),
      'a negative payment',
    );
    assert.equal(tenderedCents - changeCents, amountCents + tipCents);
    assert(isCash || changeCents === 0, 'change from a card');
  }
  const paid = sumBy(payments, 'amountCents');
  assert(paid <= totals.totalCents, 'paid more than the total');
  assert(sumBy(refunds, 'amountCents') <= paid, 'refunded more than was paid');
  if (status === 'paid') {
    assert.equal(paid, totals.totalCents, 'closed with a balance');
    assert(receiptNumber, 'closed with no receipt number');
  }
}

function checkRefunds(order) {
  const {refunds} = order;
  for (const refund of refunds) {
    assert(refund.amountCents > 0, 'a refund of nothing');
    assert.equal(refund.totals.totalCents, refund.amountCents);
    checkReceipt(refund.totals);
  }
  checkShares(order, refunds, isWithin, 'the refunds pass their bill');
}

export function checkLastRefund(order) {
  const {refunds, totals} = order;
  if (sumBy(refunds, 'amountCents') === totals.totalCents) {
    checkShares(order, refunds, isSame, 'the refunds differ from their bill');
  }
}

export function checkBill(order, getOrder) {
  checkReceipt(order.totals);
  checkRounding(order);
  if (order.childOrderIds.length > 0) {
    checkSplit(order, order.childOrderIds.map(getOrder));
  } else {
    checkMoney(order);
  }
  if (order.refunds.length > 0) {
    checkRefunds(order);
  }
}
