import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import {describeServer} from '../../server/testing/testApp.js';
import {saveRecords} from '../../src/store/records/sagas.js';
import {selectOpenAttention} from '../../src/store/sync/selectors.js';
import {pairDevice} from '../device.js';
import {cardPayment, orderSoup, sellSoup} from '../sales.js';
import {disconnect, openRestorable} from './outlet.js';

const STOCKED = {
  records: {stock: [{id: 'soup', count: 10}]},
  settings: {'stock.track': true},
};

const billedCents = orders =>
  sumBy(
    orders.filter(
      ({status, childOrderIds}) =>
        status !== 'dropped' && childOrderIds.length === 0,
    ),
    'totals.totalCents',
  );

describeServer('a restore', server => {
  let outlet;
  let a;
  let b;
  const orders = async () => sortBy(await outlet.onServer('order'), 'id');
  const soups = async () => (await outlet.onServer('stock'))[0].count;

  beforeEach(async () => {
    outlet = await openRestorable(server, STOCKED);
    [a, b] = [await outlet.openDevice(), await outlet.openDevice()];
    await outlet.connect(a, b);
  });

  /** `lost` is done on A and undone by the restore. B then does `since`, before A is back. */
  async function diverge(lost, since) {
    await outlet.connect(a, b);
    const putBack = await outlet.copyData();
    await disconnect(b);
    await lost();
    await outlet.connect(a);
    await disconnect(a);
    await putBack({isTold: true});
    await outlet.connect(b);
    await since();
    await outlet.connect(b, a, b);
  }

  const split = device =>
    device.make('split.make', {orderId: 'o', plan: {mode: 'equal', count: 2}});
  const merge = device =>
    device.make('order.merge', {orderId: 'o', intoOrderId: 'other'});
  const pay = device => device.make('payment.take', cardPayment('o'));

  test.each([
    ['split', 'paid', split, pay],
    ['paid', 'split', pay, split],
    ['merged', 'paid', merge, pay],
    ['paid', 'merged', pay, merge],
  ])(
    'counts once a bill that was %s before it and %s after',
    async (_, __, lost, since) => {
      await orderSoup(a, 'o', 't1');
      await orderSoup(a, 'other', 't2');
      await diverge(
        () => lost(a),
        () => since(b),
      );
      const all = await orders();
      const money = all.flatMap(bill => [
        ...bill.payments,
        ...bill.overpayments,
      ]);
      expect(billedCents(all)).toBe(1000);
      expect(money).toMatchObject([{amountCents: 500}]);
      expect(await soups()).toBe(8);
    },
  );

  test('lets cash that was handed back pay no other bill', async () => {
    await orderSoup(a, 'o');
    await orderSoup(a, 'next');
    await outlet.connect(a, b);
    await disconnect(b);
    await pay(a);
    await b.make('payment.take', {
      orderId: 'o',
      paymentId: 'p',
      methodId: 'cash',
    });
    await outlet.connect(a, b);
    const attentionId = 'payment:p';
    await diverge(
      () =>
        a.make('attention.resolve', {attentionId, resolution: 'handed back'}),
      () => orderSoup(b, 'since'),
    );

    await expect(
      b.make('attention.resolve', {
        attentionId,
        orderId: 'o',
        resolution: 'applied',
        billId: 'next',
      }),
    ).rejects.toThrow('refused');
    expect(await orders()).toMatchObject([
      {id: 'next', payments: []},
      {id: 'o', overpayments: [{returned: {staffId: 'mia'}}]},
      {id: 'since'},
    ]);
    expect(b.select(selectOpenAttention)).toEqual([]);
  });

  test('takes the sales of both sides, and a lost delivery, into the stock', async () => {
    await diverge(
      async () => {
        await sellSoup(a, 'lost');
        await outlet.connect(a);
        await a.run(saveRecords, 'stock', [{id: 'soup', count: 29}]);
        await sellSoup(a, 'lost-too');
      },
      () => sellSoup(b, 'since'),
    );
    expect(await soups()).toBe(27);
  });

  test('keeps a lost party apart from the one that sits at its table now', async () => {
    await diverge(
      async () => {
        await orderSoup(a, 'o', 't1');
        await outlet.connect(a);
        await pay(a);
      },
      () => orderSoup(b, 'since', 't1'),
    );
    expect(await orders()).toMatchObject([
      {id: 'o', status: 'paid'},
      {id: 'since', status: 'open', lines: [{qty: 1}]},
    ]);
    expect(await outlet.onServer('attention')).toEqual([]);
  });

  test('gets all back from a paired phone, though no other device returns', async () => {
    const phone = await pairDevice(a);
    await outlet.connect(phone);
    const putBack = await outlet.copyData();
    await a.run(saveRecords, 'staff', [
      {id: 'nina', name: 'Nina', role: 'manager', pin: '2468'},
    ]);
    await disconnect(b);
    a.enter('nina');
    await orderSoup(a, 'o', 't1');
    await orderSoup(b, 'doubled', 't1');
    await outlet.connect(a, b, phone);
    await phone.make('payment.take', cardPayment('doubled'));
    await outlet.connect(phone, a);
    await a.make('receipt.print', {orderId: 'doubled'});
    await outlet.connect(a, phone);
    const before = [await orders(), await outlet.onServer('attention')];

    await disconnect(a, b, phone);
    await putBack();
    await outlet.connect(phone);
    expect([await orders(), await outlet.onServer('attention')]).toEqual(
      before,
    );
    expect(await outlet.onServer('staff')).toHaveLength(3);
  });

  test('waits for a device with the whole trail, before one that joined later gives copies', async () => {
    const putBack = await outlet.copyData();
    await sellSoup(a, 'o');
    await outlet.connect(a);
    const late = await outlet.openDevice();
    await disconnect(a, b);
    await sellSoup(late, 'late');
    await outlet.connect(late);
    const [before, sessions] = [
      await orders(),
      await outlet.copyData(['sessions']),
    ];
    await disconnect(late);
    await putBack();
    await sessions();

    late.setOffline(false);
    await outlet.connect(a, late);
    expect(await orders()).toEqual(before);
    expect(await soups()).toBe(8);
  });
});
