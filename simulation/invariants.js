import countBy from 'lodash/countBy.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import {unitsOf} from '../src/domain/conflicts/units.js';
import {balanceCents} from '../src/domain/orders/status.js';
import {isBilled} from '../src/domain/totals.js';
import {readHeldBills} from '../src/store/records/sagas.js';
import {selectRecord} from '../src/store/records/selectors.js';
import {DiskFull} from './SimulatedDevice.js';

const repeated = values =>
  Object.entries(countBy(values.filter(Boolean)))
    .filter(([, count]) => count > 1)
    .map(([value]) => value);

function* paymentProblems({payments}, orders, records) {
  const kept = orders.flatMap(order => order.overpayments);
  const live = orders.filter(order => order.status !== 'dropped');
  const all = [...live.flatMap(order => order.payments), ...kept];
  for (const id of repeated(all.map(payment => payment.id))) {
    yield `Payment ${id} is recorded twice`;
  }
  for (const [id, cents] of payments) {
    const parts = all.filter(payment => (payment.partOf ?? payment.id) === id);
    if (parts.length === 0 || sumBy(parts, 'amountCents') !== cents) {
      yield `Payment ${id} showed as taken and is not on the server in full`;
    }
  }
  for (const {id} of kept) {
    if (!records.some(({data}) => data.paymentId === id)) {
      yield `Overpayment ${id} is not on the manager's list`;
    }
  }
}

function* foodProblems({units}, orders) {
  const billed = orders
    .filter(order => !order.parentOrderId && order.status !== 'dropped')
    .flatMap(order => order.lines.filter(isBilled));
  for (const [originId, {confirmed, stored, withdrawn}] of units) {
    const qty = unitsOf(billed, originId);
    if (qty > stored || qty < confirmed - withdrawn) {
      yield `Item ${originId}: ${confirmed} ordered, ${withdrawn} withdrawn, ${qty} billed`;
    }
  }
}

function* billProblems(orders) {
  for (const number of repeated(orders.map(order => order.receiptNumber))) {
    yield `Two bills have the number ${number}`;
  }
  for (const bill of orders.filter(order => order.childOrderIds.length === 0)) {
    if (bill.status === 'paid' && (balanceCents(bill) || !bill.receiptNumber)) {
      yield `Paid bill ${bill.id} has a balance, or no number`;
    }
    for (const id of repeated(bill.lines.map(line => line.id))) {
      yield `Bill ${bill.id} has two lines ${id}`;
    }
  }
}

/** Where a device differs from the server's records, and the faults that it reported. */
export async function deviceProblems(device, records) {
  const bills = keyBy(await device.store.run(readHeldBills), 'id');
  const onDevice = ({kind, id}) =>
    kind === 'order' ? bills[id] : device.select(selectRecord, kind, id);
  const serverIds = new Set(records.map(({id}) => id));
  return [
    ...records
      .filter(record => !(record.data.resolvedAt && !onDevice(record)))
      .filter(record => !isEqual(onDevice(record), record.data))
      .map(({kind, id}) => `differs from the server in ${kind} ${id}`),
    ...Object.keys(bills)
      .filter(id => !serverIds.has(id))
      .map(id => `holds the bill ${id}, which the server lacks`),
    ...device.services.seen.faults
      .filter(fault => !(fault instanceof DiskFull))
      .map(fault => `failed: ${fault.stack}`),
  ].map(problem => `Device ${device.name} ${problem}`);
}

export function serverProblems(witness, records) {
  const orders = records
    .filter(({kind}) => kind === 'order')
    .map(({data}) => data);
  return [
    ...witness.problems,
    ...paymentProblems(witness, orders, records),
    ...foodProblems(witness, orders),
    ...billProblems(orders),
  ];
}
