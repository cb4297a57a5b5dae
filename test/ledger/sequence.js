import times from 'lodash/times.js';
import {DAY_MS, MINUTE_MS} from '../../src/domain/calendar.js';
import {listMisdated} from '../../src/domain/conflicts/misdated.js';
import {balanceCents, isOpen} from '../../src/domain/orders/status.js';
import {createRandom} from '../random.js';
import {createTill} from '../till.js';
import {PRODUCT_IDS, randomOutlet} from './outlet.js';
import {anyOf, METHODS} from './taps/choices.js';
import {nextTap, tapOn} from './taps/index.js';

/** Makes a change, and agrees to whatever the till asks about it. */
function attempt(till, type, payload, confirmed = []) {
  const outcome = till.attempt(type, payload, {confirmed});
  const question = outcome.refusal?.question;
  return question?.kind === 'confirm'
    ? attempt(till, type, payload, [...confirmed, question.name])
    : {...outcome, confirmed};
}

/** Staff at one till. `afterStep` is given `{till, type, payload, outcome, before}`. */
class Shift {
  constructor(random, till, name, afterStep) {
    Object.assign(this, {random, till, name, afterStep, turns: 0});
    this.earlier = {...till.records.order};
  }

  turn(order) {
    const {random, till} = this;
    this.turns += 1;
    return {
      random,
      id: `${this.name}-${this.turns}`,
      order,
      orders: till.list('order').filter(({id}) => !this.earlier[id]),
      products: PRODUCT_IDS.map(id => till.get('product', id)),
      attention: till.list('attention').filter(entry => !entry.resolvedAt),
    };
  }

  step(type, payload, make = () => attempt(this.till, type, payload)) {
    const before = {...this.till.records.order};
    const outcome = make();
    this.afterStep?.({till: this.till, type, payload, outcome, before});
    return outcome;
  }

  seatParty() {
    const {order} = this.step(...tapOn('order.open', this.turn()));
    times(this.random.int(1, 5), () =>
      this.step(...tapOn('line.add', this.turn(this.till.order(order.id)))),
    );
  }

  serve(nextStep) {
    const {random, till} = this;
    times(random.int(1, 3), () => this.seatParty());
    times(random.int(8, 36), () => {
      till.now += random.int(1, 120) * MINUTE_MS;
      nextStep();
    });
  }

  tap() {
    return this.step(...nextTap(this.turn()));
  }

  /** A second till takes a payment too, and is heard of once the bill is paid. */
  payTwice() {
    const {random, till} = this;
    const {id, orders} = this.turn();
    const due = orders.filter(each => isOpen(each) && balanceCents(each) > 0);
    const orderId = anyOf(random, due)?.id;
    if (orderId) {
      const other = till.copy(`B${this.turns}`);
      const payload = {orderId, paymentId: id, methodId: random.pick(METHODS)};
      const {change} = attempt(other, 'payment.take', payload);
      this.step('payment.take', {...payload, paymentId: `${id}-first`});
      till.changes.push(change);
      this.step('payment.take', payload, () => {
        const {events} = till.receive(change);
        return {change, events, isLate: true};
      });
    }
  }

  /** The till's clock is days behind for a few taps, and the server lists what they dated. */
  tapByWrongClock() {
    const {random, till} = this;
    const shiftMs = random.int(1, 9) * DAY_MS;
    const fault = {
      why: 'measured',
      shiftMs,
      firstNumber: this.turns,
      arrivedAt: till.now,
    };
    till.now -= shiftMs;
    times(random.int(1, 6), () => {
      const {change} = this.tap();
      const {orders, attention} = this.turn();
      const touched = orders.map(({id}) => ['order', id]);
      const found = {...fault, entryIds: attention.map(({id}) => id)};
      if (change) {
        listMisdated(till, change, touched, found).writes.forEach(
          ({kind, data}) => till.put(kind, data),
        );
      }
    });
    till.now += shiftMs;
  }

  /** The server loses a bill's last change to a backup, and is given the bill back. */
  restoreAfterTap() {
    const {till} = this;
    const backup = {...till.records.order};
    this.tap();
    const lost = till.list('order').filter(each => each !== backup[each.id]);
    for (const data of lost.filter(({id}) => backup[id])) {
      till.put('order', backup[data.id]);
      till.epoch = 1;
      this.step('record.restore', {kind: 'order', data});
    }
  }
}

/** Seats a few parties at a till of `randomOutlet`, and serves them over a day or two. */
export function playBill(random, till, name) {
  const shift = new Shift(random, till, name);
  shift.serve(() => shift.tap());
}

/** As `playBill`, with a second till, a wrong clock and a restore now and then. Returns the till. */
export function playSequence(seed, watch) {
  const random = createRandom(seed);
  const till = createTill(randomOutlet(random));
  const shift = new Shift(random, till, 'id', watch?.(till));
  shift.serve(() => {
    if (random.chance(2)) {
      shift.payTwice();
    } else if (random.chance(2)) {
      shift.restoreAfterTap();
    } else if (random.chance(2)) {
      shift.tapByWrongClock();
    } else {
      shift.tap();
    }
  });
  return till;
}
