import assert from 'node:assert/strict';

import {assertSame} from './assertions.js';
import {copyOf, isSplit, readBill, statementOf} from './bill.js';
import {businessDay} from './days.js';
import {ENTRIES} from './entries/index.js';
import {checkOwed} from './owed.js';

const TICKETS = {'kitchen.sent': 1, 'kitchen.fired': 1, 'kitchen.voided': -1};

function add(counts, key, qty) {
  counts[key] = (counts[key] ?? 0) + qty;
  if (counts[key] === 0) {
    delete counts[key];
  }
}

/**
 * Books of what is owed, paid, refunded, cooked and in stock, kept from what staff asked for
 * and with none of the product's arithmetic. Where the rules leave a choice, such as a line's id
 * or who gets an odd cent, an entry checks the till's choice and then takes it over.
 */
export class Ledger {
  /** Opens the books on what a till holds now. */
  constructor(till) {
    this.till = till;
    this.settings = till.settings;
    this.records = {...till.records.order};
    this.bills = new Map(
      till.list('order').map(order => [order.id, readBill(order)]),
    );
    this.stock = Object.fromEntries(
      till.list('stock').map(({id, count}) => [id, count]),
    );
  }

  /** The ledger's own bill, for an entry to change. */
  page(id) {
    const bill = this.bills.get(id);
    if (!this.before.has(id)) {
      this.before.set(id, copyOf(bill));
    }
    return bill;
  }

  /** As `page`, but an order that was merged away answers as the one that took its lines. */
  bill(id) {
    const bill = this.page(id);
    const heirId = bill.state === 'dropped' && this.records[id].mergedInto;
    return heirId ? this.bill(heirId) : bill;
  }

  open(bill) {
    this.bills.set(bill.id, bill);
    this.before.set(bill.id, {...bill, lines: [], owedCents: 0});
    return bill;
  }

  /** The bill as the till has it, after the change. */
  shown(id) {
    return readBill(this.till.order(id));
  }

  rootOf(bill) {
    return bill.parentId ? this.rootOf(this.page(bill.parentId)) : bill;
  }

  /** The bills that guests pay in place of this one: itself, unless it was split. */
  partsOf(bill) {
    return isSplit(bill)
      ? bill.childIds.flatMap(id => this.partsOf(this.page(id)))
      : [bill];
  }

  /** Says that the change may alter what this bill comes to. Any other must stay to the cent. */
  reprice(bill) {
    this.repriced.add(bill.id);
  }

  /** For an entry that has held the till's discounts and total to a rule of its own. */
  takeOverPrice(bill) {
    this.takenOver.add(bill.id);
  }

  moveStock({productId}, qty) {
    if (productId in this.stock && this.settings['stock.track']) {
      this.stock[productId] += qty;
    }
  }

  /** The kitchen must be told to make so many more, or fewer. */
  cook(line, qty) {
    add(this.cooked, line.productId ?? line.name, qty);
  }

  /** Whether the rules leave the till no reason to refuse this. */
  mustAllow(type, asked) {
    this.before = new Map();
    const bill = this.bills.get(asked.orderId);
    return Boolean(bill && ENTRIES[type].isRightful?.(this, bill, asked));
  }

  /** Books a change that the till has made, and throws if the two now disagree. */
  post(asked, {change, events = [], confirmed = [], isLate}) {
    Object.assign(this, {
      day: businessDay(change.at),
      staffId: change.staffId,
      pinned: change.payload,
      wasAsked: confirmed.length > 0,
      cooked: {},
      before: new Map(),
      repriced: new Set(),
      takenOver: new Set(),
    });
    const entry = ENTRIES[change.type];
    assert(entry, `The ledger has no entry for ${change.type}`);
    entry[isLate ? 'postLate' : 'post'](this, asked);
    [...this.before.keys()].forEach(id => this.followChildren(id));
    this.checkBills();
    this.checkTickets(events);
    assertSame(
      Object.fromEntries(
        this.till.list('stock').map(({id, count}) => [id, count]),
      ),
      this.stock,
      'Stock',
    );
  }

  followChildren(id) {
    const {parentId, state, isUndone} = this.bills.get(id);
    if (parentId && state !== 'dropped' && !isUndone) {
      const parent = this.page(parentId);
      const states = this.partsOf(parent).map(part => part.state);
      // A device may have heard of an undo for some bills of the split, and not yet for others.
      if (!parent.childIds.includes(id) || states.includes('dropped')) {
        return;
      }
      const settled = states.includes('paid') ? 'paid' : 'voided';
      parent.state = states.includes('open') ? 'split' : settled;
      this.followChildren(parentId);
    }
  }

  checkBills() {
    for (const order of this.till.list('order')) {
      const {id} = order;
      if (order !== this.records[id] || this.before.has(id)) {
        assert(this.bills.has(id), `Nobody asked for the bill ${id}`);
        const [bill, shown] = [this.bills.get(id), readBill(order)];
        assertSame(statementOf(shown), statementOf(bill), `Bill ${id}`);
        if (
          bill.state !== 'dropped' &&
          !isSplit(bill) &&
          !this.takenOver.has(id)
        ) {
          checkOwed(shown, bill, this.repriced.has(id) && this.before.get(id));
        }
        this.bills.set(id, shown);
        this.records[id] = order;
      }
    }
    for (const id of this.before.keys()) {
      assert(this.records[id], `The bill ${id} is missing`);
    }
  }

  checkTickets(events) {
    const told = {};
    for (const {type, lines} of events.filter(event => TICKETS[event.type])) {
      for (const line of lines) {
        add(told, line.productId ?? line.name, TICKETS[type] * line.qty);
      }
    }
    assertSame(told, this.cooked, 'Kitchen tickets');
  }
}
