import omitBy from 'lodash/omitBy.js';
import pickBy from 'lodash/pickBy.js';
import {createFakeServer} from '../server/fake.js';
import {settingOf} from '../src/domain/settings/registry.js';
import {makePairingCode} from '../src/store/admin/pairing.js';
import {perform} from '../src/store/changes/sagas.js';
import {createStore} from '../src/store/index.js';
import {promptAnswered, selectPrompt} from '../src/store/prompts/slice.js';
import {saveDeviceSetting} from '../src/store/records/sagas.js';
import {selectOrder} from '../src/store/records/selectors.js';
import {signIn} from '../src/store/session/sagas.js';
import {selectStage} from '../src/store/session/selectors.js';
import {staffEntered} from '../src/store/session/slice.js';
import {selectWaitingCount} from '../src/store/sync/selectors.js';
import {createFakeServices, createMemoryStorage} from './fakeServices.js';
import {sendToFake, signUpOutlet} from './outletOnServer.js';

const isDeviceSetting = (_, key) => settingOf(key).scope === 'device';

const toClose = [];
afterEach(async () => {
  for (const close of toClose.splice(0).reverse()) {
    await close();
  }
});

/** An outlet on the real routes and an in-memory database, closed after the test. */
export async function openOutlet({records, settings, clock, signUp} = {}) {
  const server = await createFakeServer({clock, signUp});
  toClose.push(() => server.close());
  const outlet = await signUpOutlet(sendToFake(server), 'owner@example.com', {
    records,
    settings: omitBy(settings, isDeviceSetting),
  });
  const deviceSettings = pickBy(settings, isDeviceSetting);
  return {...outlet, server, clock, deviceSettings};
}

/** The app's real store and sagas, without screens. */
class Device {
  constructor(outlet, services) {
    this.outlet = outlet;
    this.services = createFakeServices({
      ...(outlet.clock && {clock: outlet.clock}),
      httpAdapter: config =>
        this.isOffline
          ? Promise.reject(new Error('Offline'))
          : outlet.server.httpAdapter(config),
      ...services,
    });
    this.seen = this.services.seen;
    toClose.push(() => this.store.stop());
  }

  /** Starts the app, or starts it again with what it has stored. */
  async restart() {
    this.store?.stop();
    this.store = createStore(this.services);
    await this.until(state => selectStage(state) !== 'starting');
  }

  signIn({email, password} = this.outlet) {
    return this.run(signIn, {email, password});
  }

  enter(staffId) {
    this.store.dispatch(staffEntered(staffId));
  }

  setOffline(isOffline) {
    this.isOffline = isOffline;
    this.services.network.announce(!isOffline);
  }

  run(saga, ...args) {
    return this.store.run(saga, ...args);
  }

  select(selector, ...args) {
    return selector(this.store.getState(), ...args);
  }

  order(id) {
    return this.select(selectOrder, id);
  }

  /** Performs a change that must succeed, and returns the order that it named. */
  async make(type, payload) {
    const {ok, refusal, order} = await this.run(perform, type, payload);
    if (!ok) {
      throw new Error(`${type} was refused: ${refusal?.message}`);
    }
    return order;
  }

  /** Resolves with the first truthy value of the selector. */
  until(selector) {
    return new Promise(resolve => {
      const check = () => {
        const value = this.select(selector);
        if (value) {
          stop();
          resolve(value);
        }
      };
      const stop = this.store.subscribe(check);
      check();
    });
  }

  synced() {
    return this.until(state => selectWaitingCount(state) === 0);
  }

  /** Waits for the next question, answers it, and returns what was asked. */
  async answer(value) {
    const prompt = await this.until(selectPrompt);
    this.store.dispatch(promptAnswered(value));
    return prompt;
  }
}

/** A device signed in to the outlet, with a staff member at the till. */
export async function openDevice(outlet, {staffId = 'mia', services} = {}) {
  const device = new Device(outlet, services);
  await device.restart();
  await device.signIn();
  for (const [key, value] of Object.entries(outlet.deviceSettings)) {
    await device.run(saveDeviceSetting, key, value);
  }
  device.enter(staffId);
  return device;
}

/** As `openDevice`, but it joins with a code that the `owner`'s device makes. */
export async function pairDevice(owner, {staffId = 'mia', services} = {}) {
  const device = new Device(owner.outlet, services);
  await device.restart();
  await device.run(signIn, {
    code: (await owner.run(makePairingCode)).data.code,
  });
  device.enter(staffId);
  return device;
}

/** The device and the server of a sample in test/released, as they were left. It starts offline. */
export async function reopenDevice({stored, rows, secret, now}) {
  const clock = {now: () => now + 60_000};
  const server = await createFakeServer({clock, stored});
  toClose.push(() => server.close());
  const storage = createMemoryStorage(new Map(Object.entries(rows)));
  const device = new Device({server, clock}, {storage});
  await device.services.secrets.set(secret);
  device.isOffline = true;
  await device.restart();
  return device;
}
