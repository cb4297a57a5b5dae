import {setImmediate as nextTurn} from 'node:timers/promises';
import range from 'lodash/range.js';
import {randomRules} from '../test/ledger/outlet.js';
import {sendToFake, signUpOutlet} from '../test/outletOnServer.js';
import {SimulatedDevice} from './SimulatedDevice.js';
import {Witness} from './Witness.js';

// A poll that is going to be answered at once has been after this many turns of the event loop.
const QUIET_TURNS = 4;
const DEVICE_COUNTS = [2, 2, 2, 2, 2, 3, 3, 3, 3, 4, 4, 5, 6, 7, 8];

export const OPENING_STOCK = [
  {id: 'soup', count: 30},
  {id: 'wine', count: 200},
];

const mayWait = ({url, method, params}) =>
  url === '/sync' && method === 'get' && params.wait !== 0;

/** One outlet, its devices and the network between them, on a virtual clock. */
export class World {
  constructor({random, server, clock, counts, log}) {
    Object.assign(this, {random, server, clock, counts, log});
    this.witness = new Witness();
    this.faultPct = 0;
    this.busy = 0;
    this.devices = [];
    this.backups = [];
  }

  async open() {
    const {random} = this;
    this.outlet = await signUpOutlet(
      sendToFake(this.server),
      'owner@example.com',
      {
        records: {
          staff: [{id: 'max', name: 'Max', role: 'manager', pin: '9999'}],
          stock: OPENING_STOCK,
        },
        settings: randomRules(random),
      },
    );
    this.devices = range(random.pick(DEVICE_COUNTS)).map(
      index => new SimulatedDevice(this, `d${index + 1}`),
    );
  }

  count(what) {
    this.counts[what] = (this.counts[what] ?? 0) + 1;
  }

  async deliver(config) {
    const weight = mayWait(config) ? 0 : 1;
    this.busy += weight;
    this.hasReachedServer = true;
    try {
      const response = await this.server.httpAdapter({
        ...config,
        signal: undefined,
      });
      if (config.url === '/sync' && config.data?.includes('"record.restore"')) {
        this.count('made: record.restore');
      }
      if (response.status === 409 && config.url === '/sync') {
        this.witness.sawResults(JSON.parse(response.data).results, this);
      }
      return response;
    } finally {
      this.busy -= weight;
    }
  }

  /** Time moves only when all else has come to rest, which is what makes a seed repeat exactly. */
  async rest() {
    await nextTurn();
    while (this.busy > 0) {
      await nextTurn();
    }
    for (let turn = 0; this.hasReachedServer && turn < QUIET_TURNS; turn += 1) {
      await nextTurn();
    }
    this.hasReachedServer = false;
  }

  async pass(ms) {
    let isOver = false;
    setTimeout(() => (isOver = true), ms);
    this.hasReachedServer = true;
    await this.rest();
    while (!isOver) {
      this.clock.next();
      await this.rest();
    }
  }

  close() {
    this.devices.forEach(device => device.stop());
  }
}
