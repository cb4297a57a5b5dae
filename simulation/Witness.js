import {Ledger} from '../test/ledger/Ledger.js';
import {createTill} from '../test/till.js';
import {Journal} from './Journal.js';

// Another device's doings can never be the reason for one of these.
const NEVER_REFUSED_LATER = [
  'failed',
  'invalid',
  'unknownStaff',
  'needsManager',
  'needsText',
  'notAllowed',
  'methodMissing',
  'productMissing',
  'soldOut',
  'tipsOff',
  'tooSmall',
  'splitModeOff',
];

/** What a payment came to before any edit. */
export const takenCents = ({edits, amountCents}) =>
  edits[0]?.oldAmountCents ?? amountCents;

/** Notes what staff did and saw on their screens, to hold the server to it afterwards. */
export class Witness {
  payments = new Map();
  billsByReceipt = new Map();
  journal = new Journal();
  orderedBy = new Map();
  takenAt = new Map();
  clockJumps = {};
  problems = [];
  // Attention entries that were resolved before a restore from copies, which devices do not keep.
  resolved = [];

  /**
   * A change that reached the disk counts, even if a crash came before its confirmation.
   * `view` is `{records, confirmed, at}`: what its device held, the questions agreed to, the true time.
   */
  sawStored(change, view) {
    const {id, type, payload, receiptNumber} = change;
    try {
      this.book(change, view);
    } catch (error) {
      this.problems.push(`Change ${id} (${type}): ${error.message}`);
    }
    if (type === 'payment.take') {
      this.takenAt.set(payload.paymentId, view.at);
    }
    if (receiptNumber && this.billsByReceipt.has(receiptNumber)) {
      this.problems.push(`Receipt ${receiptNumber} was given twice`);
    }
    this.billsByReceipt.set(receiptNumber, payload.orderId);
  }

  book(change, {records, confirmed}) {
    const till = Object.assign(createTill(), {records});
    const ledger = new Ledger(till);
    const stock = {...ledger.stock};
    const {events} = till.receive(change);
    ledger.post(change.payload, {change, events, confirmed});
    this.orderedBy.set(change.id, this.journal.note(ledger, change, stock));
  }

  sawClockJump(deviceId) {
    this.clockJumps[deviceId] = (this.clockJumps[deviceId] ?? 0) + 1;
  }

  sawConfirmed(change) {
    for (const [item, qty] of this.orderedBy.get(change.id) ?? []) {
      item.confirmed += qty;
    }
  }

  sawBill(order) {
    // The parts that a manager cuts from a kept payment are counted with that payment.
    order?.payments
      .filter(payment => !payment.partOf && !payment.usedCents)
      .forEach(payment => this.payments.set(payment.id, takenCents(payment)));
  }

  sawResults(results, world) {
    for (const {id, code, message} of results.filter(result => result.code)) {
      world.count(`refused later: ${code}`);
      world.log('server', 'refused', id, message);
      if (NEVER_REFUSED_LATER.includes(code)) {
        this.problems.push(`Change ${id} was refused as ${code}: ${message}`);
      }
    }
  }
}
