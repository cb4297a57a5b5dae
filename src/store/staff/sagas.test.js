import {lockTimeLeft} from 'domain/staff/lockout';
import {saveRecords} from 'store/records/sagas';
import {selectRecord} from 'store/records/selectors';
import {selectStaff} from 'store/session/selectors';
import {openDevice, openOutlet} from '../../../test/device.js';
import {PINS} from '../../../test/menu.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {replaceForgottenPin, tryPin} from './sagas';

const MINUTE = 60000;
const LOCKED = {ok: false, isLocked: true};

let time;
const clock = {now: () => time};
beforeEach(() => {
  time = Date.UTC(2027, 2, 10, 12);
});

const openLocked = async settings =>
  openDevice(await openOutlet({settings, clock}), {staffId: null});

async function guess(device, count, staffId = 'carl') {
  let result;
  for (let tried = 0; tried < count; tried += 1) {
    result = await device.run(tryPin, staffId, '0000');
  }
  return result;
}

const tryRightPin = device => device.run(tryPin, 'carl', PINS.carl);

test('a lock made offline survives a restart and reaches other devices', async () => {
  const bar = await openLocked();
  const door = await openDevice(bar.outlet);
  bar.setOffline(true);
  await guess(bar, 3);
  await bar.restart();
  expect(await guess(bar, 2)).toEqual(LOCKED);
  await bar.restart();
  expect(await tryRightPin(bar)).toEqual(LOCKED);

  bar.setOffline(false);
  await door.until(state =>
    lockTimeLeft(selectRecord(state, 'staff', 'carl'), time),
  );
  expect(await tryRightPin(door)).toEqual(LOCKED);
  expect(await door.run(tryPin, 'mia', PINS.mia)).toEqual({ok: true});
});

test('a full store gives no uncounted guesses', async () => {
  const device = await openLocked();
  const full = jest
    .spyOn(device.services.storage, 'setMany')
    .mockRejectedValue(new Error('Full'));
  await guess(device, 1);
  expect((await tryRightPin(device)).ok).toBe(false);

  full.mockRestore();
  expect((await guess(device, 1)).message).toBe('Wrong PIN. 3 tries left.');
});

test('the owner’s password, and nothing else, replaces a forgotten PIN', async () => {
  const device = await openLocked();
  const replace = password =>
    device.run(replaceForgottenPin, {staffId: 'mia', password, pin: '24680'});
  await guess(device, 5, 'mia');

  expect((await replace('a guess')).fields.password).toMatch(/Wrong password/);
  expect(device.select(selectStaff)).toBeUndefined();

  await replace(device.outlet.password);
  expect(device.select(selectStaff).name).toBe('Mia');
  expect(await device.run(tryPin, 'mia', '24680')).toEqual({ok: true});
});

settingEffect(
  'staff.wrongPins',
  [
    [3, false],
    [5, true],
  ],
  async settings => {
    const device = await openLocked(settings);
    await guess(device, 3);
    return (await tryRightPin(device)).ok;
  },
);

settingEffect(
  'staff.lockMinutes',
  [
    [2, true],
    [3, false],
  ],
  async settings => {
    const device = await openLocked(settings);
    await guess(device, 5);
    time += 2 * MINUTE;
    return (await tryRightPin(device)).ok;
  },
);

settingEffect(
  'staff.pinLength',
  [
    [4, 'saved'],
    [6, 'Enter a PIN of 6 digits.'],
  ],
  async settings => {
    const device = await openDevice(await openOutlet({settings}));
    const {fields} = await device.run(saveRecords, 'staff', [
      {id: 'carl', name: 'Carlos'},
      {id: 'noor', name: 'Noor', pin: '2468'},
    ]);
    return fields?.pin ?? 'saved';
  },
);
