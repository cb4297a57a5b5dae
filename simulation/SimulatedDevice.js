import keyBy from 'lodash/keyBy.js';
import omit from 'lodash/omit.js';
import {call} from 'redux-saga/effects';
import {perform} from '../src/store/changes/sagas.js';
import {createStore} from '../src/store/index.js';
import {outletStore} from '../src/store/local/sagas.js';
import {promptAnswered, selectPrompt} from '../src/store/prompts/slice.js';
import {selectOrder} from '../src/store/records/selectors.js';
import {signIn} from '../src/store/session/sagas.js';
import {selectStage} from '../src/store/session/selectors.js';
import {staffEntered} from '../src/store/session/slice.js';
import {createFakeServices} from '../test/fakeServices.js';
import {createLink} from './network.js';
import {answerTo} from './waiter.js';

export class DiskFull extends Error {}

/** The screen's records would not do: they lag while a payment is being stored. */
function* noteRecords(note) {
  const store = yield call(outletStore);
  const records = {};
  for (const [kind, slots] of store?.replica.slots ?? []) {
    const held = [...slots.keys()].map(id => store.replica.get(kind, id));
    records[kind] = keyBy(held.filter(Boolean), 'id');
  }
  note(records);
}

/** The app's real store and sagas, on a disk that can fail and a process that can die. */
export class SimulatedDevice {
  constructor(world, name) {
    Object.assign(this, {world, name, clockError: 0, isOffline: false});
    this.writesUntilCrash = Infinity;
    this.views = new Map();
    this.confirmed = [];
    this.services = createFakeServices({
      name,
      clock: {
        now: () => Date.now() + this.clockError,
        steady: () => world.clock.performance.now(),
      },
    });
    this.start();
  }

  start() {
    const life = {isOver: false};
    const disk = this.services.storage;
    const store = createStore({
      ...this.services,
      ids: {next: () => this.nextId()},
      httpAdapter: createLink(this.world, () => this.isOffline || life.isOver),
      storage: {
        ...disk,
        setMany: rows => this.write(life, () => this.storeRows(rows)),
        removeMany: keys => this.write(life, () => disk.removeMany(keys)),
      },
    });
    Object.assign(this, {life, store});
    store.subscribe(() => life.isOver || this.glance());
  }

  stop() {
    this.life.isOver = true;
    this.store.stop();
  }

  crash() {
    this.world.count('crash');
    this.writesUntilCrash = Infinity;
    this.stop();
    this.start();
  }

  /** A change takes its id in the moment that it is made, so this is what it was made from. */
  nextId() {
    const id = this.services.ids.next();
    this.store?.run(noteRecords, records =>
      this.views.set(id, {records, confirmed: this.confirmed, at: Date.now()}),
    );
    return id;
  }

  /** A write takes time, so the screen can be ahead of the disk when the process dies. */
  async write(life, change) {
    const {random} = this.world;
    await new Promise(resolve => setTimeout(resolve, random.int(1, 8)));
    const dies = !life.isOver && (this.writesUntilCrash -= 1) <= 0;
    if (this.isDiskFull && !life.isOver && !dies) {
      throw new DiskFull();
    }
    if (!life.isOver && (!dies || random.chance(50))) {
      await change();
    }
    if (dies) {
      this.crash();
    }
    return life.isOver ? new Promise(() => {}) : undefined;
  }

  storeRows(rows) {
    for (const key of Object.keys(rows).filter(each =>
      each.includes('/change/'),
    )) {
      const change = JSON.parse(rows[key]);
      this.world.witness.sawStored(change, this.views.get(change.id));
      // A PIN's salt is the one thing that no seed decides.
      this.world.log(change.id, change.type, omit(change.payload, 'pinHash'));
    }
    return this.services.storage.setMany(rows);
  }

  select(selector, ...args) {
    return selector(this.store.getState(), ...args);
  }

  /** What the waiter notices: a question to answer, or a payment that shows as taken. */
  glance() {
    const {store} = this;
    const prompt = this.select(selectPrompt);
    if (prompt && prompt !== this.lastPrompt) {
      this.lastPrompt = prompt;
      if (prompt.kind === 'confirm') {
        this.confirmed = [...this.confirmed, prompt.name];
      }
      queueMicrotask(() =>
        store.dispatch(promptAnswered(answerTo(prompt, this))),
      );
    }
    this.world.witness.sawBill(this.select(selectOrder, this.orderOnScreen));
  }

  /** Does what the screen asks for, and says whether the till can sell. */
  getReady() {
    const stage = this.select(selectStage);
    if (stage === 'signIn' && !this.life.isSigningIn) {
      const {life} = this;
      life.isSigningIn = true;
      this.store.run(signIn, this.world.outlet).then(() => {
        life.isSigningIn = false;
      });
    }
    if (stage === 'staffPin') {
      this.store.dispatch(
        staffEntered(this.world.random.pick(['mia', 'carl', 'max'])),
      );
    }
    return this.select(selectStage) === 'selling';
  }

  hasUnsentChanges() {
    const row = name =>
      JSON.parse(
        this.services.storage.rows.get(
          `outlet/${this.world.outlet.outletId}/${name}`,
        ) ?? '{}',
      );
    return row('made').number > row('synced').answeredThrough;
  }

  async perform(type, payload) {
    const {world} = this;
    this.orderOnScreen = payload.orderId;
    this.confirmed = [];
    const {ok, change} = await this.store.run(perform, type, payload);
    if (ok) {
      world.count(`made: ${type}`);
      world.witness.sawConfirmed(change);
    }
  }
}
