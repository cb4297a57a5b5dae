import {openDevice, openOutlet} from '../../../test/device.js';
import {selectOpenAttention} from './selectors';

const SOUP = {orderId: 'o', lineId: 'soup'};

test('a waiter whose offline note came after the send is asked to tell the kitchen', async () => {
  const outlet = await openOutlet();
  const sender = await openDevice(outlet);
  await sender.make('order.open', {orderId: 'o', tableId: 't1'});
  await sender.make('line.add', {...SOUP, productId: 'soup'});
  await sender.synced();
  const waiter = await openDevice(outlet, {staffId: 'carl'});
  waiter.setOffline(true);
  await waiter.make('line.edit', {...SOUP, note: 'Allergy'});
  await sender.make('kitchen.send', {orderId: 'o'});
  await sender.synced();

  waiter.setOffline(false);
  await waiter.synced();
  expect(waiter.select(selectOpenAttention)).toMatchObject([
    {type: 'dishChanged'},
  ]);
  expect(waiter.seen.toasts).toMatchObject([
    {message: 'T1: the kitchen has not heard of 1× Soup (Allergy).'},
  ]);
});

test('staff hear when two devices each took one of two soups off', async () => {
  const outlet = await openOutlet();
  const first = await openDevice(outlet);
  await first.make('order.open', {orderId: 'o', tableId: 't1'});
  await first.make('line.add', {...SOUP, productId: 'soup', qty: 2});
  await first.synced();
  const second = await openDevice(outlet, {staffId: 'carl'});
  second.setOffline(true);
  for (const device of [first, second]) {
    await device.make('line.remove', {...SOUP, qty: 1});
  }
  await first.synced();

  second.setOffline(false);
  await second.until(state => selectOpenAttention(state).length > 0);
  expect(second.seen.toasts.at(-1).message).toBe(
    'T1: Soup was taken off twice. Ask the guests.',
  );
});
