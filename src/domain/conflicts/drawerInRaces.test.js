import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import {tillWith} from '../../../test/bills.js';
import {createRandom} from '../../../test/random.js';
import {discrepanciesOf} from '../payments/amounts.js';
import {figuresOfDay} from '../reports/days.js';
import {rowsOf} from '../reports/figures.js';
import {discrepancyEntryId} from './discrepancies.js';
import {paymentEntryId} from './keptPayments.js';

const METHODS = ['cash', 'card'];
const AGREED = {confirmed: ['handBack', 'largeChange', 'otherCharges']};
const reason = 'Asked for';

function randomStep(till, pick, id) {
  const order = pick(till.list('order'));
  const [orderId, billId] = [order.id, pick(till.list('order')).id];
  const resolve = (ids, resolution) => [
    'attention.resolve',
    {attentionId: pick(ids), resolution, billId},
  ];
  const keptIds = order.overpayments.map(paymentEntryId);
  const methodId = pick(METHODS);
  const [type, payload] = pick([
    ['payment.take', {paymentId: id, methodId}],
    ['payment.take', {paymentId: id, methodId, tipCents: 50}],
    ['payment.take', {paymentId: id, methodId, tenderedCents: 300}],
    ['refund.give', {refundId: id, amountCents: pick([200, 700]), reason}],
    ['refund.give', {refundId: id, lines: [{lineId: 'soup', qty: 1}], reason}],
    ['bill.void', {reason}],
    ['split.make', {plan: {mode: 'equal', count: 2}}],
    ['split.undo', {}],
    ['order.merge', {intoOrderId: billId}],
    ['line.add', {productId: 'tea'}],
    resolve(keptIds, 'handed back'),
    resolve(keptIds, pick(['applied', 'seen'])),
    resolve(discrepanciesOf(order).map(discrepancyEntryId), 'recovered'),
  ]);
  till.attempt(type, {orderId, ...payload}, AGREED);
}

function netOf(till, methodId) {
  const figures = figuresOfDay(till.list('order'), '2027-03-10');
  const row = rowsOf(figures, 'methods').find(({id}) => id === methodId);
  return sumBy(Object.entries(row ?? {}), ([field, value]) =>
    field.endsWith('Cents') ? value : 0,
  );
}

// A device's own report is what its staff did, so the day's money is the sum of how they changed.
test.each(range(1, 61))(
  'the report has all money that moved, seed %i',
  seed => {
    const {pick} = createRandom(seed);
    const server = tillWith(
      {soup: 2},
      {letter: 'S', settings: {'tip.enabled': true}},
    );
    server.make('order.open', {orderId: 'other', tableId: 't2'});
    server.make('line.add', {orderId: 'other', productId: 'salad'});
    const drawer = {cash: 0, card: 0};

    for (const round of 'ABCD') {
      const tills = [...'XYZ'].map(letter => server.copy(round + letter));
      for (const till of tills) {
        range(6).forEach(step =>
          randomStep(till, pick, `${till.letter}-${step}`),
        );
        METHODS.forEach(
          id => (drawer[id] += netOf(till, id) - netOf(server, id)),
        );
      }
      tills.flatMap(till => till.changes).forEach(each => server.receive(each));
      expect({
        cash: netOf(server, 'cash'),
        card: netOf(server, 'card'),
      }).toEqual(drawer);
    }
  },
);
