import countBy from 'lodash/countBy.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import {balanceCents, isOpen} from '../src/domain/orders/status.js';
import {readHeldBills} from '../src/store/records/sagas.js';
import {selectRecord} from '../src/store/records/selectors.js';
import {dateProblems} from './dateProblems.js';
import {ledgerProblems} from './ledgerProblems.js';
import {DiskFull} from './SimulatedDevice.js';
import {takenCents} from './Witness.js';

const repeated = values =>
  Object.entries(countBy(values.filter(Boolean)))
    .filter(([, count]) => count > 1)
    .map(([value]) => value);

function* paymentProblems({payments, resolved}, orders, records) {
  const kept = orders.flatMap(order => order.overpayments);
  const live = orders.filter(order => order.status !== 'dropped');
  const all = [...live.flatMap(order => order.payments), ...kept];
  for (const id of repeated(all.map(payment => payment.id))) {
    yield `Payment ${id} is recorded twice`;
  }
  for (const [id, cents] of payments) {
    const parts = all.filter(payment => (payment.partOf ?? payment.id) === id);
    if (parts.length === 0 || sumBy(parts, takenCents) !== cents) {
      yield `Payment ${id} showed as taken and is not on the server in full`;
    }
  }
  for (const {id} of kept) {
    if (![...records, ...resolved].some(({data}) => data.paymentId === id)) {
      yield `Overpayment ${id} is not on the manager's list`;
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

// `restoredSeen` is the server's own note of a bill that it was given back.
const isSameRecord = (a, b) =>
  isEqual(a && {...a, restoredSeen: null}, {...b, restoredSeen: null});

/** Where a device differs from the server's records, and the faults that it reported. */
export async function deviceProblems(device, records) {
  const bills = keyBy(await device.store.run(readHeldBills), 'id');
  const onDevice = ({kind, id}) =>
    kind === 'order' ? bills[id] : device.select(selectRecord, kind, id);
  // After a restore a device starts again from the open bills, and asks for others when it needs them.
  const mayLack = ({kind, data}) =>
    data.resolvedAt ||
    (device.world.wasRestored && kind === 'order' && !isOpen(data));
  const serverIds = new Set(records.map(({id}) => id));
  return [
    ...records
      .filter(record => onDevice(record) || !mayLack(record))
      .filter(record => !isSameRecord(onDevice(record), record.data))
      .map(({kind, id}) => `differs from the server in ${kind} ${id}`),
    ...Object.keys(bills)
      .filter(id => !serverIds.has(id))
      .map(id => `holds the bill ${id}, which the server lacks`),
    ...device.services.seen.faults
      .filter(fault => !(fault instanceof DiskFull))
      .map(fault => `failed: ${fault.stack}`),
  ].map(problem => `Device ${device.name} ${problem}`);
}

export function serverProblems({witness, records, report}) {
  const orders = records
    .filter(({kind}) => kind === 'order')
    .map(({data}) => data);
  return [
    ...witness.problems,
    ...paymentProblems(witness, orders, records),
    ...billProblems(orders),
    ...dateProblems(witness, orders, records),
    ...ledgerProblems(witness.journal, records, report),
  ];
}
