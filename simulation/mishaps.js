import {selectDevice} from '../src/store/session/selectors.js';
import {backUp, goBack} from './goingBack.js';
import {tap} from './waiter.js';

const HOUR_MS = 60 * 60 * 1000;

/** What can befall a device or its outlet, by name: `[weight, (world, device) => …]`. */
export const MISHAPS = {
  outage: [10, (_, device) => (device.isOffline = true)],
  reconnection: [
    8,
    (_, device) => {
      device.isOffline = false;
      device.services.network.announce(true);
    },
  ],
  'hours pass': [
    1,
    ({clock, random}) =>
      clock.setSystemTime(clock.now + random.int(1, 20) * HOUR_MS),
  ],
  'wrong clock': [
    4,
    ({random, witness}, device) => {
      // The half hour keeps a jump from looking just like one of the sleeps above.
      const hours = random.int(-30, 60) + 0.5;
      const years = random.pick([0, 0, 0, 0, -7, 8]);
      device.clockError = (hours + years * 365 * 24) * HOUR_MS;
      witness.sawClockJump(device.select(selectDevice).id);
      // Before the server can be asked.
      tap(device);
    },
  ],
  'sudden crash': [1, (_, device) => device.crash()],
  'crash between writes': [
    5,
    ({random}, device) => (device.writesUntilCrash = random.int(1, 6)),
  ],
  'full disk': [
    1,
    ({random}, device) => {
      device.isDiskFull = true;
      setTimeout(() => (device.isDiskFull = false), random.int(100, 3000));
    },
  ],
  'token revoked': [
    1,
    ({outlet}, device) => {
      const {id, letter} = device.select(selectDevice);
      const {password} = outlet;
      return (
        letter && outlet.call('POST', `/devices/${id}/sign-out`, {password})
      );
    },
  ],
  'server restart': [1, ({server}) => server.restart()],
  backup: [3, backUp],
  restore: [2, world => goBack(world, 'restore')],
  rollback: [2, world => goBack(world, 'rollBack')],
  'menu change': [
    2,
    ({outlet, random}) =>
      outlet.save('product', [
        {
          id: random.pick(['soup', 'pasta', 'wine']),
          priceCents: random.int(1, 3000),
          deleted: random.chance(20),
        },
      ]),
  ],
  'payment method change': [
    1,
    ({outlet, random}) =>
      outlet.save('paymentMethod', [{id: 'card', active: random.chance(50)}]),
  ],
  'staff change': [
    1,
    ({outlet, random}) =>
      outlet.save('staff', [
        {
          id: 'max',
          role: random.pick(['manager', 'cashier']),
          active: random.chance(80),
        },
      ]),
  ],
  'settings change': [
    2,
    ({outlet, random}) =>
      outlet.save('setting', [
        random.pick([
          {id: 'service.pct', value: random.int(0, 20)},
          {id: 'tip.enabled', value: random.chance(50)},
          {id: 'discount.onOrder', value: random.chance(50)},
          {id: 'split.equal', value: random.chance(50)},
          {id: 'pay.nonCashMinimum', value: random.pick([0, 1500])},
          {id: 'staff.moveTables', value: random.pick(['manager', 'anyone'])},
        ]),
      ]),
  ],
};
