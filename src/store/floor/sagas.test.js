import {HOUR_MS, MINUTE_MS} from 'domain/calendar';
import {selectOpenOrders, selectSetting} from 'store/records/selectors';
import {goHome, openTable} from 'store/register/sagas';
import {selectCurrentOrder} from 'store/register/selectors';
import {openDevice, openOutlet} from '../../../test/device';
import {freeTable} from './sagas';
import {selectTableSummary} from './selectors';

const openIds = till => till.select(selectOpenOrders).map(({id}) => id);

async function outletAt(instant, options) {
  const clock = {at: instant, now: () => clock.at};
  const outlet = await openOutlet({...options, clock});
  return {outlet, clock, till: await openDevice(outlet)};
}

const NOON = Date.UTC(2027, 2, 10, 12);

describe('an order with nothing on it', () => {
  test('keeps its table for the seated guests until staff free it', async () => {
    const {till, clock} = await outletAt(NOON);
    await till.run(openTable, 't1', 4);
    const order = till.select(selectCurrentOrder);
    clock.at += HOUR_MS;
    await till.run(goHome);
    expect(till.select(selectTableSummary, 't1')).toMatchObject({
      status: 'occupied',
      guestCount: 4,
    });
    await till.run(freeTable, order);
    expect(till.select(selectTableSummary, 't1').status).toBe('free');
    expect(till.order(order.id)).toMatchObject({voidedBy: null});
  });

  test('is cleared away if it is a takeaway or a further bill, after a restart too', async () => {
    const {till} = await outletAt(NOON);
    await till.make('order.open', {orderId: 'seated', tableId: 't1'});
    await till.make('order.open', {orderId: 'further', tableId: 't1'});
    await till.make('order.open', {orderId: 'takeaway'});
    await till.restart();
    till.enter('mia');
    await till.run(goHome);
    expect(openIds(till)).toEqual(['seated']);
  });

  test('is left alone for some minutes if a colleague opened it', async () => {
    const {outlet, till, clock} = await outletAt(NOON);
    const other = await openDevice(outlet);
    await other.make('order.open', {orderId: 'takeaway'});
    await till.until(() => till.order('takeaway'));
    await till.run(goHome);
    expect(openIds(till)).toEqual(['takeaway']);
    clock.at += 5 * MINUTE_MS;
    await till.run(goHome);
    expect(openIds(till)).toEqual([]);
  });
});

test.each([
  ['region.dayStart', '16:00'],
  ['region.timeZone', 'Pacific/Kiritimati'],
  ['region.timeZone', 'Pacific/Honolulu'],
])(
  'call numbers go on when %s becomes %s in mid-service',
  async (id, value) => {
    const before = {'region.timeZone': 'UTC', 'region.dayStart': '00:00'};
    const settings = {...before, 'order.callNumbers': true};
    const {outlet, till, clock} = await outletAt(NOON - 3 * HOUR_MS, {
      settings,
    });
    const numbers = [];
    const callAfter = async hours => {
      clock.at += hours * HOUR_MS;
      const orderId = `o${numbers.length}`;
      numbers.push((await till.make('order.open', {orderId})).callNumber);
    };
    const set = async to => {
      await outlet.save('setting', [{id, value: to}]);
      await till.until(state => selectSetting(state, id) === to);
    };
    await callAfter(0);
    await set(value);
    await callAfter(0);
    await callAfter(8);
    await set(before[id]);
    await callAfter(1);
    await callAfter(30);
    expect(numbers).toEqual(['A1', 'A2', 'A3', 'A4', 'A1']);
  },
);
