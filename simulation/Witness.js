const WITHDRAWALS = ['line.remove', 'line.void'];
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

const originOf = ({payload}) => payload.joins?.originId ?? payload.lineId;

/** Notes what staff did and saw on their screens, to hold the server to it afterwards. */
export class Witness {
  payments = new Map();
  billsByReceipt = new Map();
  units = new Map();
  problems = [];

  count(originId, field, qty) {
    const units = this.units.get(originId) ?? {
      confirmed: 0,
      stored: 0,
      withdrawn: 0,
    };
    this.units.set(originId, {...units, [field]: units[field] + qty});
  }

  /** A change that reached the disk may count, even if a crash came before its confirmation. */
  sawStored(change) {
    const {type, payload, receiptNumber} = change;
    if (type === 'line.add') {
      this.count(originOf(change), 'stored', payload.qty);
    }
    if (WITHDRAWALS.includes(type)) {
      this.count(payload.units.originId, 'withdrawn', payload.units.qty);
    }
    if (receiptNumber && this.billsByReceipt.has(receiptNumber)) {
      this.problems.push(`Receipt ${receiptNumber} was given twice`);
    }
    this.billsByReceipt.set(receiptNumber, payload.orderId);
  }

  sawConfirmed(change) {
    if (change.type === 'line.add') {
      this.count(originOf(change), 'confirmed', change.payload.qty);
    }
  }

  sawBill(order) {
    // The parts that a manager cuts from a kept payment are counted with that payment.
    order?.payments
      .filter(payment => !payment.partOf && !payment.usedCents)
      .forEach(({id, amountCents}) => this.payments.set(id, amountCents));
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
