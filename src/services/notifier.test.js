import {createNotifier} from './notifier';

test('a subscriber hears its own topic until it stops', () => {
  const notifier = createNotifier(jest.fn());
  const heard = [];
  const stop = notifier.subscribe('order', payload => heard.push(payload));

  notifier.notify('order', {orderId: 'first'});
  notifier.notify('printer');
  stop();
  notifier.notify('order', {orderId: 'second'});

  expect(heard).toEqual([{orderId: 'first'}]);
});

test('only a payload with words is shown', () => {
  const show = jest.fn();
  const notifier = createNotifier(show);

  notifier.notify('order', {orderId: 'first'});
  notifier.notify('order', {orderId: 'first', title: 'T1', body: 'Changed'});

  expect(show.mock.calls).toEqual([[{title: 'T1', body: 'Changed'}]]);
});
