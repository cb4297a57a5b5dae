import times from 'lodash/times.js';
import {randomPercent} from './taps/choices.js';

const CURRENCIES = ['JPY', 'USD', 'KWD'];
const STEPS = ['off', 'off', 'off', 5, 5, 10, 25, 50, 100, 500, 1000];
const PRICE_CEILINGS = [9, 300, 5000, 5000, 5000, 200000, 99999999];

export const PRODUCT_IDS = times(5, index => `item${index}`);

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
  modifierGroupIds: random.some(['extras'], 30),
});

/** Turns on all that staff can ask for, and picks what bears on money and stock by chance. */
export const randomRules = random => ({
  'service.pct': random.chance(60) ? randomPercent(random) : 0,
  'service.taxed': random.chance(50),
  'service.onTakeaway': random.chance(30),
  'service.largePartyPct': random.pick([0, 0, 18]),
  'tax.takeaway': random.pick(['own', 'own', 'none']),
  'rounding.step': random.pick(STEPS),
  'rounding.mode': random.pick(['nearest', 'up', 'down']),
  'rounding.cashOnly': random.chance(40),
  'split.remainder': random.pick(['first bill', 'spread']),
  'refund.sameMethod': random.chance(70),
  'kitchen.beforePay': random.chance(70) ? 'send on payment' : 'not needed',
  'stock.returnOnVoid': random.chance(50),
  'stock.returnOnRefund': random.chance(50),
  'stock.track': true,
  'tip.enabled': true,
  'tax.allowExempt': true,
  'order.seats': true,
  'order.courses': true,
  'order.openItems': true,
});

/** `{records, settings}` for a till, with a currency of 0, 2 or 3 decimals. */
export function randomOutlet(random) {
  const tax = times(3, index => randomTax(random, index));
  return {
    records: {
      outlet: [{id: 'outlet', currency: random.pick(CURRENCIES)}],
      tax,
      product: PRODUCT_IDS.map((_, index) => randomProduct(random, index, tax)),
      stock: PRODUCT_IDS.slice(1).map(id => ({id, count: random.int(20, 200)})),
    },
    settings: randomRules(random),
  };
}
