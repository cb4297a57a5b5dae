import {selectPrompt} from 'store/prompts/slice';
import {selectOpenOrders} from 'store/records/selectors';
import {selectStage} from 'store/session/selectors';
import {openDevice, openOutlet} from '../../../test/device';
import {cartOf} from '../../../test/ordering';
import {settingEffect} from '../../../test/settingEffect';
import {addItem, changeQty, removeLine, repeatRound} from './lineSagas';
import {findPopular, pickProduct} from './menuSagas';
import {selectMenu, selectPopularIds} from './menuSelectors';
import {goHome, openTable, sendOrder, showOrder} from './sagas';
import {selectCurrentOrder, selectSheet} from './selectors';

const current = till => till.select(selectCurrentOrder);
const tap = (till, productId) => till.run(addItem, {productId});

async function tableWithSoup(options) {
  const outlet = await openOutlet(options);
  const till = await openDevice(outlet);
  await till.run(openTable, 't1', 2);
  await tap(till, 'soup');
  return {outlet, till, orderId: current(till).id};
}

test('taps that come faster than storage start one takeaway, and keep their order', async () => {
  const till = await openDevice(await openOutlet());
  await Promise.all(['soup', 'tea', 'soup', 'wine'].map(id => tap(till, id)));
  expect(till.select(selectOpenOrders).map(cartOf)).toEqual([
    ['2 Soup new', '1 Tea new', '1 Wine new'],
  ]);
});

test('with takeaway off, a tap with no order says to pick a table', async () => {
  const till = await openDevice(
    await openOutlet({settings: {'order.takeaway': false}}),
  );
  await tap(till, 'soup');
  expect(till.select(selectOpenOrders)).toEqual([]);
  expect(till.seen.toasts.at(-1).message).toMatch(/Pick a table/);
});

test('Undo puts a removed line back where it was, once', async () => {
  const {till} = await tableWithSoup();
  const [{id}] = current(till).lines;
  await till.run(changeQty, id, 2);
  await tap(till, 'tea');
  const {lines} = current(till);
  await till.run(removeLine, id);
  const {onPress} = till.seen.toasts.at(-1).action;
  await Promise.all([onPress(), onPress()]);
  await till.synced();
  expect(current(till).lines).toEqual(lines);
});

describe('when another device changes the order on the Register', () => {
  async function changedElsewhere(act) {
    const {outlet, till, orderId} = await tableWithSoup();
    await till.synced();
    await act(await openDevice(outlet), orderId);
    await till.until(() => till.order(orderId)?.status !== 'open');
    await tap(till, 'tea');
    return [current(till).tableLabel, ...cartOf(current(till))];
  }

  test('a merge is followed to the other table', async () => {
    const shown = await changedElsewhere(async (other, orderId) => {
      await other.make('order.open', {orderId: 'next', tableId: 't2'});
      await other.make('order.merge', {orderId, intoOrderId: 'next'});
    });
    expect(shown).toEqual(['T2', '1 Soup new', '1 Tea new']);
  });

  test.each([
    ['split.make', {plan: {mode: 'equal', count: 2}}],
    ['payment.take', {paymentId: 'p', methodId: 'card'}],
  ])(
    'after %s, more items start a new bill at the same table',
    async (type, payload) => {
      const shown = await changedElsewhere((other, orderId) =>
        other.make(type, {orderId, ...payload}),
      );
      expect(shown).toEqual(['T1', '1 Tea new']);
    },
  );
});

test("a manager lets a waiter into another's table once", async () => {
  const {till, orderId} = await tableWithSoup({
    settings: {'staff.ownTablesOnly': true},
  });
  await till.run(goHome);
  till.enter('carl');
  await Promise.all([till.run(showOrder, orderId), till.answer(undefined)]);
  expect(current(till)).toBeUndefined();
  await Promise.all([till.run(showOrder, orderId), till.answer('mia')]);
  await tap(till, 'soup');
  expect(cartOf(current(till))).toEqual(['2 Soup new']);
});

settingEffect(
  'kitchen.onLeave',
  [
    ['keep', [undefined, '1 Soup new']],
    ['ask', ['T1 has 1 item not sent', '1 Soup sent']],
    ['send', [undefined, '1 Soup sent']],
  ],
  async settings => {
    const {till, orderId} = await tableWithSoup({settings});
    const leaving = till.run(goHome);
    const asked = till.select(selectPrompt) && (await till.answer('send'));
    await leaving;
    return [asked?.title, ...cartOf(till.order(orderId))];
  },
);

settingEffect(
  'order.afterSend',
  [
    ['stay', 'Register'],
    ['floor', 'Floor'],
    ['lock', 'staffPin'],
  ],
  async settings => {
    const {till, orderId} = await tableWithSoup({settings});
    await till.run(sendOrder, orderId);
    const stage = till.select(selectStage);
    return stage === 'selling' ? till.seen.screens.at(-1).name : stage;
  },
);

settingEffect(
  'order.repeatRound',
  [
    [true, ['1 Soup sent', '1 Wine sent', '1 Wine new']],
    [false, ['1 Soup sent', '1 Wine sent']],
  ],
  async settings => {
    const {till, orderId} = await tableWithSoup({settings});
    await till.run(sendOrder, orderId);
    await tap(till, 'wine');
    await till.run(sendOrder, orderId);
    await till.run(repeatRound);
    return cartOf(current(till));
  },
);

settingEffect(
  'modifier.openSheet',
  [
    ['always', 'addItem'],
    ['only when a choice is required', '1 Coffee new'],
  ],
  async settings => {
    const till = await openDevice(await openOutlet({settings}));
    await till.run(
      pickProduct,
      till.select(selectMenu).find(({id}) => id === 'coffee'),
    );
    return till.select(selectSheet)?.name ?? cartOf(current(till))[0];
  },
);

settingEffect(
  'menu.popular',
  [
    [true, ['tea', 'soup']],
    [false, []],
  ],
  async settings => {
    let now = Date.UTC(2027, 2, 10, 12);
    const till = await openDevice(
      await openOutlet({settings, clock: {now: () => now}}),
    );
    const sell = async (productId, qty) => {
      const {order} = await till.run(addItem, {productId, qty});
      await till.make('payment.take', {
        orderId: order.id,
        paymentId: productId,
        methodId: 'card',
      });
    };
    await sell('soup', 1);
    await sell('tea', 2);
    now = Date.UTC(2027, 2, 11, 12);
    await sell('wine', 9);
    await till.run(findPopular);
    return till.select(selectPopularIds);
  },
);
