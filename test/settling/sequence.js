import omitBy from 'lodash/omitBy.js';
import times from 'lodash/times.js';
import {MINUTE_MS} from '../../src/domain/calendar.js';
import {createRandom} from '../random.js';
import {createTill} from '../till.js';
import {PRODUCT_IDS, randomOutlet} from './outlet.js';
import {STEPS} from './steps.js';

const AGREED = {confirmed: ['largeChange', 'handBack', 'largeQty']};

function orderSomething(random, till, orderId) {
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
        productId: random.pick(PRODUCT_IDS),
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
 * Orders a random bill on a till of `randomOutlet`, then discounts, splits, pays,
 * edits, voids and refunds it over a day or two. `afterStep` is given
 * `{till, type, payload, outcome, before}`, with `before` its orders by id.
 */
export function playBill(random, till, orderId, afterStep) {
  const earlierIds = till.list('order').map(order => order.id);
  orderSomething(random, till, orderId);
  const length = random.int(4, 20);
  for (
    let index = 0;
    index < length && isStanding(till.order(orderId));
    index += 1
  ) {
    const before = omitBy(till.records.order, ({id}) =>
      earlierIds.includes(id),
    );
    const {step, order} = nextStep(random, Object.values(before));
    const [type, fields] = step.make(random, order, `${orderId}-step${index}`);
    const payload = {orderId: order.id, ...fields};
    till.now += random.int(1, 240) * MINUTE_MS;
    const outcome = till.attempt(type, payload, AGREED);
    afterStep?.({till, type, payload, outcome, before});
  }
}

/** One bill at a random outlet. Returns the till. */
export function playSequence(seed, afterStep) {
  const random = createRandom(seed);
  const till = createTill(randomOutlet(random));
  playBill(random, till, 'bill', afterStep);
  return till;
}
