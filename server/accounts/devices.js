import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import {serverText} from '../../src/localization/server.js';
import {ApiError} from '../http/errors.js';
import {newId} from '../ids.js';
import {putWhole} from '../records/auditTrail.js';
import {liveData} from '../records/queries.js';
import {writeOutlet} from '../records/writeOutlet.js';
import {endSessions, startSession} from './sessions.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A…Z, then AA, AB and so on. */
export function letterAt(index) {
  const rounds = Math.floor(index / ALPHABET.length);
  const last = ALPHABET[index % ALPHABET.length];
  return rounds === 0 ? last : letterAt(rounds - 1) + last;
}

// A restored backup may lack devices that already use the next letters. So after each restore, new
// letters start at a different two-letter one.
const firstIndex = epoch =>
  epoch ? ALPHABET.length + (epoch % ALPHABET.length ** 2) : 0;

function freeLetter({epoch}, devices, wanted) {
  const taken = new Set(devices.map(({letter}) => letter));
  const next = times(taken.size + 1, step =>
    letterAt(firstIndex(epoch) + step),
  );
  return [wanted, ...next].find(letter => letter && !taken.has(letter));
}

async function putDevice(ledger, device) {
  await ledger.load([['device', device.id]]);
  putWhole(ledger, 'device', [device], {deviceId: device.id});
}

/**
 * Before a loss was noticed, a new device may have got the letter of one that was lost. It is
 * given another, and signed out, which is how it learns that.
 */
export async function freeLostLetter(ledger, {id, letter}) {
  const {db, outletId, now} = ledger;
  const devices = await liveData(db, outletId, 'device');
  const other = devices.find(each => each.letter === letter && each.id !== id);
  if (other) {
    await putDevice(ledger, {...other, letter: freeLetter(ledger, devices)});
    await endSessions(db, outletId, now)
      .where('device_id', '=', other.id)
      .execute();
  }
}

/** Signs a device in to the ledger's outlet. A device that is known keeps its letter. */
export async function admitDevice(ledger, asked, {isPaired = false} = {}) {
  const {db, outletId, now} = ledger;
  const devices = await liveData(db, outletId, 'device');
  const id = asked.id ?? newId();
  const known = devices.find(device => device.id === id);
  const device = {
    ...(known?.backlog && {backlog: known.backlog}),
    id,
    name: asked.name || known?.name || serverText.deviceUnnamed,
    letter: known?.letter ?? freeLetter(ledger, devices, asked.letter),
  };
  await putDevice(ledger, device);
  const token = await startSession(db, {
    outletId,
    deviceId: id,
    deviceKey: asked.key,
    isPaired,
    now,
  });
  return {token, outletId, device, isPaired};
}

export const renameDevice = (context, {outletId, deviceId}, name) =>
  writeOutlet(context, outletId, async ledger => {
    const device = {
      ...(await ledger.read('device', deviceId)),
      id: deviceId,
      name: name || serverText.deviceUnnamed,
    };
    await putDevice(ledger, device);
    return device;
  });

/** Remembers that a device came with bills that had waited, and how many it has yet to send. */
export async function noteBacklog(ledger, {deviceId, backlog, more}) {
  const device = await ledger.read('device', deviceId);
  const unfinished = device?.backlog?.isSent === false && device.backlog;
  if (device && !(unfinished && more)) {
    const noted = {...(unfinished || backlog), at: ledger.now, isSent: !more};
    ledger.put('device', deviceId, {...device, backlog: noted});
  }
}

export async function listDevices(db, outletId) {
  const activity = await db
    .selectFrom('sessions')
    .select(({fn}) => [
      'device_id',
      fn.max('last_seen_at').as('lastSeenAt'),
      fn.countAll().filterWhere('ended_at', 'is', null).as('openSessions'),
      fn.min('is_paired').filterWhere('ended_at', 'is', null).as('isPaired'),
    ])
    .where('outlet_id', '=', outletId)
    .groupBy('device_id')
    .execute();
  const activityOf = keyBy(activity, 'device_id');
  const devices = await liveData(db, outletId, 'device');
  return sortBy(devices, ['letter.length', 'letter']).map(device => ({
    ...device,
    lastSeenAt: activityOf[device.id]?.lastSeenAt ?? null,
    signedIn: activityOf[device.id]?.openSessions > 0,
    isPaired: Boolean(activityOf[device.id]?.isPaired),
  }));
}

export async function signDeviceOut({db, clock, feed}, outletId, deviceId) {
  const ended = await endSessions(db, outletId, clock.now())
    .where('device_id', '=', deviceId)
    .returning('device_id')
    .execute();
  const devices = await liveData(db, outletId, 'device');
  if (ended.length === 0 && !devices.some(({id}) => id === deviceId)) {
    throw new ApiError(404, 'notFound', serverText.deviceUnknown);
  }
  feed.dismiss(outletId);
}
