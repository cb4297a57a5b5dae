import {HANDLERS} from '../../src/domain/engine/registry.js';
import {attentionEntryText} from '../../src/localization/attention.js';
import {createTill} from '../../test/till.js';
import {asked, askedBill, askedPayment, sendAll} from '../testing/longBills.js';
import {
  dataOf,
  downloadKind,
  ofKind,
  openOutlet,
  send,
} from '../testing/outlet.js';
import {sell} from '../testing/sales.js';
import {describeServer} from '../testing/testApp.js';

const withPayload = (change, fields) => ({
  ...change,
  payload: {...change.payload, ...fields},
});

const SPOILERS = {
  'an amount as text': change => withPayload(change, {tenderedCents: '1060'}),
  'an ISO time': change => ({...change, at: '2027-03-10T12:00:00Z'}),
  'unknown staff': change => ({...change, staffId: 'nobody'}),
  'an unknown method': change => withPayload(change, {methodId: 'cheque'}),
  'an unknown bill': change => withPayload(change, {orderId: 'other'}),
};

describeServer('a change that is refused for its form', server => {
  let device;
  let payment;
  beforeEach(async () => {
    device = await openOutlet(server.client);
    await sendAll(device, askedBill('bill', 1));
    payment = askedPayment('bill', {tenderedCents: 1060});
  });

  const bill = async () =>
    ofKind(dataOf(await device.get('/bills/bill')).records, 'order')[0];
  const listed = async () =>
    ofKind(dataOf(await device.get('/snapshot')).records, 'attention');
  const statusesOf = async changes =>
    (await sendAll(device, changes)).map(({status}) => status);

  test.each(Object.entries(SPOILERS))(
    'a payment with %s is listed, and its correction counts once',
    async (_, spoil) => {
      const spoiled = spoil(payment);
      expect(await statusesOf([spoiled, spoiled])).toEqual([
        'refused',
        'refused',
      ]);
      const [entry, ...others] = await listed();
      expect(others).toEqual([]);
      expect(
        attentionEntryText.refused(entry, createTill().format),
      ).toMatchObject({
        title: 'A payment was not applied',
        advice: expect.stringContaining('$10.60 may have been taken'),
      });

      const answer = dataOf(await send(device, [payment, payment]));
      expect(ofKind(answer.records, 'attention')).toMatchObject([
        {resolution: 'corrected'},
      ]);
      const another = withPayload(payment, {paymentId: 'another'});
      expect(await statusesOf([spoiled, payment, another])).toEqual([
        'applied',
        'applied',
        'applied',
      ]);
      expect(await bill()).toMatchObject({
        payments: [{amountCents: 1060}],
        overpayments: [],
      });
      expect(await listed()).toEqual([]);
    },
  );

  test('a correction in the same batch counts, and one that is still wrong gets its own refusal', async () => {
    const wrong = Object.values(SPOILERS)
      .slice(0, 2)
      .map(spoil => spoil(payment));
    expect(await sendAll(device, [...wrong, payment])).toMatchObject([
      {message: expect.stringContaining('(tenderedCents)')},
      {message: expect.stringContaining('(at)')},
      {status: 'applied'},
    ]);
    expect((await bill()).payments).toHaveLength(1);
  });

  test('a correction is in the audit trail', async () => {
    const trail = () =>
      server.db.selectFrom('audit_trail').select('body').execute();
    await send(device, [SPOILERS['an amount as text'](payment)]);
    const before = await trail();
    await send(device, [payment]);
    await send(device, [payment]);
    expect(await trail()).toHaveLength(before.length + 1);
  });

  test('a refusal that kept the money stands', async () => {
    const figures = {
      amountCents: 1060,
      tipCents: 0,
      tenderedCents: 1060,
      changeCents: 0,
    };
    const whole = withPayload(payment, {payment: figures});
    const spoiled = {...whole, staffId: 'nobody'};
    await sendAll(device, [
      spoiled,
      whole,
      {...spoiled, id: 'b'},
      {...whole, id: 'c'},
    ]);
    expect(await bill()).toMatchObject({
      payments: [],
      overpayments: [{amountCents: 1060}],
    });
  });

  test('a refusal that a manager has dealt with stands', async () => {
    await send(device, [SPOILERS['an ISO time'](payment)]);
    const [{id: attentionId}] = await listed();
    const byHand = [
      askedPayment('bill', {tenderedCents: 1060}),
      asked('attention.resolve', {attentionId, resolution: 'seen'}),
    ];
    expect(await statusesOf([...byHand, payment])).toEqual([
      'applied',
      'applied',
      'refused',
    ]);
    expect(await bill()).toMatchObject({
      payments: [{amountCents: 1060}],
      overpayments: [],
    });
  });

  test('every kind of change is listed, whether its envelope or its payload is at fault', async () => {
    const types = [...HANDLERS.keys()];
    await sendAll(device, [
      ...types.map(type => asked(type, {orderId: 'bill'}, {at: 'noon'})),
      ...types.map(type => asked(type, {orderId: 7})),
      asked('payment.give', {}),
    ]);
    expect((await listed()).map(entry => entry.changeType).sort()).toEqual(
      [...types, ...types, 'unknown'].sort(),
    );
  });

  test.each([undefined, 17, 'x'.repeat(100)])(
    'a payment with the id %j is listed once',
    async id => {
      expect(
        await statusesOf([
          {...payment, id},
          {...payment, id},
        ]),
      ).toEqual(['refused', 'refused']);
      expect(await listed()).toMatchObject([
        {orderId: 'bill', takenCents: 1060},
      ]);
    },
  );
});

describeServer('a receipt number', server => {
  const closing = (id, receiptNumber) => [
    ...askedBill(id, 1),
    askedPayment(id, {}, {receiptNumber}),
  ];
  const numbers = async device =>
    Object.fromEntries(
      (await downloadKind(device, 'order')).map(order => [
        order.id,
        order.receiptNumber,
      ]),
    );

  test.each(['X-000001', 'INV/2027/1'])(
    '%s closes one bill only, and the manager is told',
    async number => {
      const device = await openOutlet(server.client);
      dataOf(
        await send(device, [...closing('a', number), ...closing('b', number)]),
      );
      dataOf(await send(device, closing('c', ` ${number} `)));

      expect(await numbers(device)).toEqual({
        a: number,
        b: '0-000001',
        c: '0-000002',
      });
      const entries = await downloadKind(device, 'attention');
      expect(entries.map(entry => entry.orderId)).toEqual(['b', 'c']);
      expect(attentionEntryText.renumbered(entries[0]).title).toBe(
        `Receipt number ${number} was given twice`,
      );
    },
  );

  test('the server’s own series passes one that was given, and fills in an empty one', async () => {
    const device = await openOutlet(server.client);
    await sendAll(device, [
      ...closing('a', '0-000001'),
      ...closing('b'),
      ...closing('c', ''),
      ...closing('d', '1'),
    ]);
    expect(await numbers(device)).toEqual({
      a: '0-000001',
      b: '0-000002',
      c: '0-000003',
      d: '1',
    });
    expect(await downloadKind(device, 'attention')).toEqual([]);
  });

  test('a till’s sale stays paid, and is found by the number that it printed', async () => {
    const device = await openOutlet(server.client);
    await sendAll(device, closing('a', 'A-000001'));
    dataOf(await send(device, sell(createTill(), 'b')));

    const {records} = dataOf(await device.get('/bills?text=A-000001'));
    expect(records.find(({id}) => id === 'b').data).toMatchObject({
      status: 'paid',
      receiptNumber: '0-000001',
      otherReceiptNumbers: ['A-000001'],
    });
  });
});
