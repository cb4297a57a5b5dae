import {openDevice, openOutlet} from '../../../test/device.js';
import {allRecords} from '../../../test/outletOnServer.js';
import {sellSoup} from '../../../test/sales.js';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/calendar';
import {possibleMoves} from 'domain/conflicts/misdated';
import {moveToDay} from 'store/attention/misdated';
import {outletStore} from 'store/local/sagas';
import {readHeldBills} from 'store/records/sagas';
import {selectRecord, selectSettings} from 'store/records/selectors';
import {tryPin} from 'store/staff/sagas';
import {holdRecentBills} from 'store/sync/recentBills';
import {selectOpenAttention} from 'store/sync/selectors';
import {compareClocks} from './sagas';
import {selectClockDispute} from './slice';

const NOON = Date.UTC(2027, 2, 10, 12);
const YEAR_MS = 365 * DAY_MS;

/** A server and its tills, each with a clock that is `errorMs` from the true time, `cafe.now`. */
async function openCafe() {
  const cafe = {now: NOON, awakeMs: 0};
  const clockOf = (errorMs = 0) => {
    const clock = {
      errorMs,
      now: () => cafe.now + clock.errorMs,
      steady: () => cafe.awakeMs,
    };
    return clock;
  };
  cafe.serverClock = clockOf();
  cafe.outlet = await openOutlet({clock: cafe.serverClock});
  cafe.sleep = ms => (cafe.now += ms);
  cafe.work = ms => (cafe.awakeMs += ms) && cafe.sleep(ms);
  cafe.openTill = async errorMs => {
    const clock = clockOf(errorMs);
    const till = await openDevice(cafe.outlet, {services: {clock}});
    return Object.assign(till, {clock});
  };
  cafe.misdated = async () =>
    (await allRecords(cafe.outlet))
      .map(({data}) => data)
      .filter(({type, resolvedAt}) => type === 'misdated' && !resolvedAt);
  cafe.billsByDay = async () => {
    const url = '/reports?from=2000-01-01&to=2099-01-01';
    const {days = {}} = (await cafe.outlet.call('GET', url)).sums;
    return Object.entries(days).map(([day, {bills}]) => [day, bills]);
  };
  return cafe;
}

async function openOffline(errorMs) {
  const cafe = await openCafe();
  const till = await cafe.openTill(errorMs);
  till.setOffline(true);
  return {cafe, till};
}

async function restart(till) {
  await till.restart();
  till.enter('mia');
}

async function reconnect(till) {
  till.setOffline(false);
  await till.synced();
}

async function moveAsOffered(till, now) {
  const entry = await till.until(state => selectOpenAttention(state)[0]);
  const {likeliest} = possibleMoves(entry, now, till.select(selectSettings));
  const moving = till.run(moveToDay, entry, likeliest);
  await till.answer(true);
  await moving;
  await till.synced();
}

describe('an offline till dates its sale rightly', () => {
  test.each([
    ['reset to 2020', 0, -7 * YEAR_MS],
    ['set to 2035', 0, 8 * YEAR_MS],
    ['set back a day', 0, -DAY_MS],
    ['put right from 2020', -7 * YEAR_MS, 0],
    ['put right from an hour behind', -HOUR_MS, 0],
    ['changed from 2001 to 2035', -26 * YEAR_MS, 8 * YEAR_MS],
  ])('when its clock is %s, and after a restart', async (_, before, after) => {
    const {cafe, till} = await openOffline(before);
    cafe.work(HOUR_MS);
    till.clock.errorMs = after;
    expect((await sellSoup(till, 'o1')).closedAt).toBe(cafe.now);
    cafe.sleep(20 * HOUR_MS);
    await restart(till);
    expect((await sellSoup(till, 'o2')).closedAt).toBe(cafe.now);
    await reconnect(till);
    expect(await cafe.misdated()).toEqual([]);
  });

  test('through nights of sleep and weeks switched off', async () => {
    const {cafe, till} = await openOffline();
    for (const days of [1, 2, 40]) {
      cafe.sleep(days * DAY_MS);
      await (days > 1 && restart(till));
      expect((await sellSoup(till, `o${days}`)).closedAt).toBe(cafe.now);
    }
    await reconnect(till);
    expect(await cafe.misdated()).toEqual([]);
  });
});

describe('sales that a till could not date', () => {
  test('are never before the last time known, and move in one decision', async () => {
    const {cafe, till} = await openOffline();
    await sellSoup(till, 'evening');
    cafe.sleep(DAY_MS);
    till.clock.errorMs = -7 * YEAR_MS;
    await restart(till);
    for (let count = 1; count <= 50; count += 1) {
      cafe.work(MINUTE_MS);
      const {closedAt} = await sellSoup(till, `o${count}`);
      expect(closedAt).toBe(NOON + count * MINUTE_MS);
    }
    await reconnect(till);
    expect(await cafe.billsByDay()).toEqual([['2027-03-10', 51]]);
    expect(await cafe.misdated()).toMatchObject([{why: 'measured'}]);

    await moveAsOffered(await cafe.openTill(), cafe.now);
    expect(await cafe.billsByDay()).toEqual([
      ['2027-03-10', 1],
      ['2027-03-11', 50],
    ]);
    expect(await cafe.misdated()).toEqual([]);
  }, 30_000);

  test('are found after a jump that looked like sleep, even once their date has passed', async () => {
    const {cafe, till} = await openOffline();
    cafe.sleep(3 * DAY_MS);
    await sellSoup(till, 'right');
    till.clock.errorMs = DAY_MS;
    await sellSoup(till, 'wrong');
    cafe.sleep(2 * DAY_MS);
    // The error is kept, though the sales do not get through at once.
    till.setOffline(false);
    await till.run(compareClocks);
    till.setOffline(true);
    await restart(till);
    await reconnect(till);
    await moveAsOffered(till, cafe.now);
    expect(await cafe.billsByDay()).toEqual([['2027-03-13', 2]]);
  });
});

describe('a clock that is set ahead', () => {
  test('makes a till forget no bill', async () => {
    const cafe = await openCafe();
    const till = await cafe.openTill();
    await sellSoup(till, 'o');
    await till.synced();
    const reader = await cafe.openTill();
    const tidy = async () =>
      reader.run(holdRecentBills, await reader.run(outletStore));
    await tidy();
    reader.setOffline(true);
    reader.clock.errorMs = 30 * DAY_MS;
    await tidy();
    expect(await reader.run(readHeldBills)).toHaveLength(1);
  });

  const lockCarl = async till => {
    for (let tries = 0; tries < 5; tries += 1) {
      await till.run(tryPin, 'carl', '0000');
    }
  };

  test('ends no PIN lock while the server can be asked', async () => {
    const till = await (await openCafe()).openTill();
    await lockCarl(till);
    await till.synced();
    till.clock.errorMs = HOUR_MS;
    expect((await till.run(tryPin, 'carl', '0000')).isLocked).toBe(true);
  });

  test('locks nobody out for weeks', async () => {
    const {cafe, till} = await openOffline();
    till.clock.errorMs = 20 * DAY_MS;
    await lockCarl(till);
    await reconnect(till);
    const other = await cafe.openTill();
    const lockOf = state => selectRecord(state, 'staff', 'carl').lockedUntil;
    expect(await other.until(lockOf)).toBe(NOON + 5 * MINUTE_MS);
  });
});

describe('a wrong clock on the server', () => {
  test.each([-7 * YEAR_MS, DAY_MS, 8 * YEAR_MS])(
    'that jumps by %i ms misdates no sale, and is told of until it is put right',
    async aheadMs => {
      const cafe = await openCafe();
      const till = await cafe.openTill();
      cafe.serverClock.errorMs = aheadMs;
      await sellSoup(till, 'o1');
      expect(await till.until(selectClockDispute)).toEqual({
        aheadMs,
        isOverruled: true,
      });
      const newcomer = await cafe.openTill(3 * DAY_MS);
      await sellSoup(newcomer, 'o2');
      await Promise.all([till.synced(), newcomer.synced()]);
      expect(await cafe.billsByDay()).toEqual([['2027-03-10', 2]]);
      expect(await cafe.misdated()).toEqual([]);

      cafe.serverClock.errorMs = 0;
      await till.run(compareClocks);
      expect(till.select(selectClockDispute)).toBeNull();
      expect(till.store.now()).toBe(cafe.now);
    },
  );

  test.each([
    ['one till, if it went back', 1, -7 * YEAR_MS],
    ['two tills, if it went ahead', 2, DAY_MS],
  ])('overnight is overruled by %s', async (_, count, errorMs) => {
    const cafe = await openCafe();
    const tills = [await cafe.openTill(), await cafe.openTill()];
    tills.forEach(till => till.setOffline(true));
    cafe.sleep(20 * HOUR_MS);
    cafe.serverClock.errorMs = errorMs;
    for (const till of tills.slice(0, count)) {
      till.setOffline(false);
      await till.run(compareClocks);
    }
    await tills[0].run(compareClocks);
    expect((await sellSoup(tills[0], 'o')).closedAt).toBe(cafe.now);
  });

  test('is not assumed when two tills jump together before its eyes', async () => {
    const cafe = await openCafe();
    const tills = [await cafe.openTill(), await cafe.openTill()];
    for (const till of tills) {
      till.clock.errorMs = DAY_MS;
      await till.run(compareClocks);
    }
    expect(tills.map(till => till.store.now())).toEqual([NOON, NOON]);
  });

  test('is not assumed of tills whose own clocks were never right', async () => {
    const cafe = await openCafe();
    await cafe.openTill(-DAY_MS);
    const till = await cafe.openTill(-DAY_MS);
    expect(till.select(selectClockDispute)).toEqual({
      aheadMs: DAY_MS,
      isOverruled: false,
    });
    expect((await sellSoup(till, 'o')).closedAt).toBe(NOON);
  });
});
