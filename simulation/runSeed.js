import {createHash} from 'node:crypto';
import FakeTimers from '@sinonjs/fake-timers';
import {createFormat} from '../src/domain/format/index.js';
import {reportTables} from '../src/domain/reports/tables/index.js';
import {resolveSettings} from '../src/domain/settings/values.js';
import {DEFAULT_RECORDS} from '../test/menu.js';
import {allRecords} from '../test/outletOnServer.js';
import {createRandom} from '../test/random.js';
import {backUp, restoreAfterUpgrade} from './goingBack.js';
import {deviceProblems, serverProblems} from './invariants.js';
import {MISHAPS} from './mishaps.js';
import {pickWeighted} from './pickWeighted.js';
import {tap} from './waiter.js';
import {World} from './World.js';

const OPENING = Date.UTC(2027, 2, 12, 18);
const HEALING_ROUNDS = 60;

async function signInAll(world) {
  while (world.devices.filter(device => !device.getReady()).length > 0) {
    await world.pass(300);
  }
}

async function serve(world) {
  const {random, devices} = world;
  world.faultPct = random.pick([2, 10, 30]);
  for (let steps = random.int(25, 75); steps > 0; steps -= 1) {
    const device = random.pick(devices);
    if (random.chance(20)) {
      const [name, strike] = pickWeighted(random, MISHAPS);
      world.count(name);
      world.log(device.name, name);
      await strike(world, device);
    } else {
      tap(device);
    }
    await world.pass(random.pick([0, 3, 20, 20, 150, 150, 400, 3000]));
  }
}

/** Mends the network and the disks, and waits for the devices to agree with the server. */
async function heal(world) {
  world.faultPct = 0;
  for (const device of world.devices) {
    Object.assign(device, {isOffline: false, writesUntilCrash: Infinity});
  }
  // Long enough for every late and doubled request to arrive.
  await world.pass(21_000);
  for (let round = 1; ; round += 1) {
    const records = await allRecords(world.outlet);
    const problems = [];
    for (const device of world.devices) {
      problems.push(...(await deviceProblems(device, records)));
    }
    const isBusy = world.devices.some(device => device.hasUnsentChanges());
    if ((problems.length === 0 && !isBusy) || round === HEALING_ROUNDS) {
      return {
        records,
        problems: isBusy ? [...problems, 'A queue never drained'] : problems,
      };
    }
    world.devices.forEach(device => device.getReady());
    await world.pass(2000);
  }
}

/** Copies of records are exact only between devices that agree, so that restore comes last. */
async function healAndRestore(world) {
  const healed = await heal(world);
  const isDue = !world.wasRestored && world.random.chance(30);
  if (!isDue || healed.problems.length > 0) {
    return healed;
  }
  world.count('restore after an upgrade');
  world.log('server', 'restore after an upgrade');
  world.witness.resolved = healed.records.filter(({data}) => data.resolvedAt);
  await restoreAfterUpgrade(world);
  return heal(world);
}

async function reportOf({outlet}) {
  const [from, to] = ['2000-01-01', '2099-12-31'];
  const figures = await outlet.call('GET', `/reports?from=${from}&to=${to}`);
  const settings = resolveSettings({}, DEFAULT_RECORDS.outlet[0]);
  const tables = reportTables(figures, settings, createFormat('USD', settings));
  return {from, to, tables};
}

/**
 * Plays one seeded service: what its `witness` saw, the server's `records` and `report` at its
 * end, and the `problems` of its devices.
 */
export async function playSeed(seed, {server, counts = {}, log = () => {}}) {
  const clock = FakeTimers.install({
    now: OPENING,
    toFake: ['setTimeout', 'clearTimeout', 'Date'],
    shouldClearNativeTimers: true,
  });
  const world = new World({
    random: createRandom(seed),
    server,
    clock,
    counts,
    log,
  });
  try {
    await server.reset();
    await world.open();
    await signInAll(world);
    await backUp(world);
    await serve(world);
    const {records, problems} = await healAndRestore(world);
    const bills = JSON.stringify(records.filter(({kind}) => kind === 'order'));
    log('fingerprint', createHash('sha256').update(bills).digest('hex'));
    const report = await reportOf(world);
    return {witness: world.witness, records, report, problems};
  } finally {
    world.close();
    clock.uninstall();
  }
}

/** The invariants that a seed broke. */
export async function runSeed(seed, options) {
  const service = await playSeed(seed, options);
  return [...serverProblems(service), ...service.problems];
}
