import fc from 'fast-check';
import {anyOrder, priceByTheBook} from '../../test/pricingOracle.js';
import publishedPrices from '../../test/publishedPrices.json';
import {priceOrder} from './pricing.js';

const tax = (taxId, ratePct, inclusive = false) => ({
  taxId,
  name: taxId,
  ratePct,
  inclusive,
});

const priced = (lines, fields) =>
  priceOrder({
    lines: lines.map((line, index) => ({
      id: `l${index}`,
      qty: 1,
      modifiers: [],
      taxes: [],
      ...line,
    })),
    ...fields,
  });

const taxAmounts = totals => totals.taxes.map(row => row.amountCents);

test.each(publishedPrices)('published example: $name', example => {
  const totals = priceOrder(example.order);
  const taxes = Object.fromEntries(
    totals.taxes.map(row => [row.taxId, row.amountCents]),
  );
  expect({...totals, taxes}).toMatchObject(example.expect);
});

test('agrees with a second pricing, written apart in BigInt', () => {
  fc.assert(
    fc.property(anyOrder, order => {
      expect(priceOrder(order)).toMatchObject(priceByTheBook(order));
    }),
    {numRuns: 1000},
  );
});

test('an empty order costs nothing', () => {
  expect(priced([], {discount: {type: 'amount', value: 500}})).toEqual({
    subtotalCents: 0,
    discountCents: 0,
    serviceCents: 0,
    roundingCents: 0,
    totalCents: 0,
    taxes: [],
    lines: [],
  });
});

test('voided lines are left out, and modifiers never take a price below 0', () => {
  const totals = priced([
    {unitPriceCents: 900, voided: true},
    {unitPriceCents: 100, modifiers: [{priceDeltaCents: -300}]},
    {unitPriceCents: 300, qty: 2, modifiers: [{priceDeltaCents: 60}]},
  ]);
  expect(totals.lines.map(line => [line.id, line.grossCents])).toEqual([
    ['l1', 0],
    ['l2', 720],
  ]);
});

test("a line's discount comes off before the bill's, and neither passes its amount", () => {
  const totals = priced(
    [
      {unitPriceCents: 1000, discount: {type: 'amount', value: 5000}},
      {unitPriceCents: 1000, qty: 2, discount: {type: 'amount', value: 500}},
      {unitPriceCents: 500},
    ],
    {discount: {type: 'pct', value: 10}},
  );
  expect(totals.lines.map(line => line.discountCents)).toEqual([1000, 650, 50]);
  expect(totals.totalCents).toBe(1800);
});

test('included taxes on one line come out together', () => {
  const taxes = [tax('cgst', 2.5, true), tax('sgst', 2.5, true)];
  const totals = priced([{unitPriceCents: 10500, taxes}]);
  expect(taxAmounts(totals)).toEqual([250, 250]);
  expect(totals.totalCents).toBe(10500);
});

test('a tax whose rate changed between two lines has a row for each rate', () => {
  const totals = priced([
    {unitPriceCents: 1000, taxes: [tax('vat', 6)]},
    {unitPriceCents: 1000, taxes: [tax('vat', 8)]},
    {unitPriceCents: 1000, taxes: [tax('vat', 6)]},
  ]);
  expect(taxAmounts(totals)).toEqual([120, 80]);
});

test('a tax-exempt bill loses its added taxes only', () => {
  const taxes = [tax('added', 10), tax('included', 25, true)];
  const totals = priced([{unitPriceCents: 1000, taxes}], {
    taxExempt: {reference: 'EX-1'},
  });
  expect(totals.taxes).toEqual([{...taxes[1], amountCents: 200}]);
  expect(totals.totalCents).toBe(1000);
});

test('cash-only rounding is left to the tender', () => {
  const rounding = {stepCents: 5, mode: 'nearest', cashOnly: true};
  expect(priced([{unitPriceCents: 1843}], {rounding}).totalCents).toBe(1843);
});
