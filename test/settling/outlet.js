import times from 'lodash/times.js';

const CURRENCIES = ['JPY', 'USD', 'KWD'];
const STEPS = ['off', 'off', 5, 5, 10, 25, 50, 100, 500, 1000];
const PRICE_CEILINGS = [9, 300, 5000, 5000, 5000, 200000, 99999999];

export const PRODUCT_IDS = times(5, index => `item${index}`);

export const randomPercent = (random, most = 100) =>
  random.chance(50) ? random.int(1, most) : random.int(1, most * 100) / 100;

const randomTax = (random, index) => ({
  id: `rate${index}`,
  name: `Tax ${index}`,
  ratePct: randomPercent(random, 33),
  inclusive: random.chance(50),
  active: true,
});

const randomProduct = (random, index, taxes) => ({
  id: PRODUCT_IDS[index],
  name: `Item ${index}`,
  categoryId: random.pick(['food', 'drinks']),
  priceCents: random.int(0, random.pick(PRICE_CEILINGS)),
  taxIds: random.some(taxes).map(tax => tax.id),
});

/** `{records, settings}` for a till, with a currency of 0, 2 or 3 decimals. */
export function randomOutlet(random) {
  const tax = times(3, index => randomTax(random, index));
  return {
    records: {
      outlet: [{id: 'outlet', currency: random.pick(CURRENCIES)}],
      tax,
      product: PRODUCT_IDS.map((_, index) => randomProduct(random, index, tax)),
    },
    settings: {
      'service.pct': random.chance(60) ? randomPercent(random) : 0,
      'service.taxed': random.chance(50),
      'rounding.step': random.pick(STEPS),
      'rounding.mode': random.pick(['nearest', 'up', 'down']),
      'rounding.cashOnly': random.chance(40),
      'split.remainder': random.pick(['first bill', 'spread']),
      'refund.sameMethod': random.chance(70),
      'tip.enabled': true,
    },
  };
}
