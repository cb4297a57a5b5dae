import times from 'lodash/times.js';
import {createRandom} from '../random.js';
import {createTill} from '../till.js';
import {randomOutlet} from './outlet.js';
import {STEPS} from './steps.js';

const orderId = 'bill';
const AGREED = {confirmed: ['largeChange', 'handBack', 'largeQty']};
const MINUTE_MS = 60 * 1000;

function orderSomething(random, till, products) {
  till.make('order.open', {
    orderId,
    tableId: 't1',
    guestCount: random.int(1, 8),
  });
  times(random.int(1, 6), index =>
    till.make(
      'line.add',
      {
        orderId,
        lineId: `line${index}`,
        productId: random.pick(products).id,
        qty: random.int(1, random.chance(80) ? 3 : 12),
      },
      AGREED,
    ),
  );
}

const isStanding = ({status}) => status !== 'dropped' && status !== 'voided';

// One step in ten ignores what suits the bill, so that refusals are tried too.
function nextStep(random, orders) {
  const isBlind = random.chance(10);
  const choices = STEPS.flatMap(step => {
    const suited = orders.filter(
      order => isBlind || (isStanding(order) && step.suits(order)),
    );
    return Array(suited.length > 0 ? step.weight : 0).fill({step, suited});
  });
  const {step, suited} = random.pick(choices);
  return {step, order: random.pick(suited)};
}

/**
 * Orders a random bill at a random outlet, then discounts, splits, pays, edits,
 * voids and refunds it over a day or two. Returns the till. `afterStep` is given
 * `{till, type, payload, outcome, before}`, with `before` the orders by id.
 */
export function playSequence(seed, afterStep) {
  const random = createRandom(seed);
  const outlet = randomOutlet(random);
  const till = createTill(outlet);
  orderSomething(random, till, outlet.records.product);
  const length = random.int(4, 20);
  for (
    let index = 0;
    index < length && isStanding(till.order(orderId));
    index += 1
  ) {
    const before = {...till.records.order};
    const {step, order} = nextStep(random, Object.values(before));
    const [type, fields] = step.make(random, order, `step${index}`);
    const payload = {orderId: order.id, ...fields};
    till.now += random.int(1, 240) * MINUTE_MS;
    const outcome = till.attempt(type, payload, AGREED);
    afterStep?.({till, type, payload, outcome, before});
  }
  return till;
}
