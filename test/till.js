import {applyChange, makeChange} from '../src/domain/engine/apply.js';
import {createFormat} from '../src/domain/format/index.js';
import {
  countersAfter,
  FIRST_COUNTERS,
  nextNumbers,
} from '../src/domain/orders/numbering.js';
import {isOpen} from '../src/domain/orders/status.js';
import {resolveSettings} from '../src/domain/settings/values.js';
import {movedStock} from '../src/domain/sync/stock.js';
import {outletRecords} from './menu.js';

const overTheWire = value => JSON.parse(JSON.stringify(value));

/** The real rules over records in memory, with no store, screen or server. */
class Till {
  constructor({letter = 'A', staffId = 'mia', at, newId, ...outlet}) {
    this.newId = newId;
    this.letter = letter;
    this.staffId = staffId;
    this.now = at ?? Date.UTC(2027, 2, 10, 12);
    this.counters = FIRST_COUNTERS;
    this.records = {};
    this.changes = [];
    this.events = [];
    Object.entries(outletRecords(outlet)).forEach(([kind, records]) =>
      records.forEach(record => this.put(kind, record)),
    );
  }

  get(kind, id) {
    return this.records[kind]?.[id];
  }

  list(kind) {
    return Object.values(this.records[kind] ?? {});
  }

  put(kind, record) {
    this.records[kind] ??= {};
    this.records[kind][record.id] = record;
  }

  order(id) {
    return this.get('order', id);
  }

  openOrdersAt(tableId) {
    return this.list('order').filter(
      order => isOpen(order) && order.tableId === tableId,
    );
  }

  get settings() {
    const stored = this.list('setting').map(({id, value}) => [id, value]);
    return resolveSettings(Object.fromEntries(stored), this.outlet);
  }

  get outlet() {
    return this.get('outlet', 'outlet');
  }

  get format() {
    return createFormat(this.outlet.currency, this.settings);
  }

  /** Makes a change: `{refusal}` or `{change, order, events}`. */
  attempt(type, payload, {confirmed, ...who} = {}) {
    const number = this.changes.length + 1;
    const {letter, staffId, now} = this;
    const outcome = makeChange(
      this,
      {
        id: this.newId?.() ?? `${letter}${number}`,
        type,
        payload,
        at: now,
        staffId,
        deviceId: letter,
        number,
        ...who,
      },
      {numbers: nextNumbers(letter, this.counters, 'today'), confirmed},
    );
    if (outcome.refusal) {
      return outcome;
    }
    this.counters = countersAfter(outcome.change, this.counters, 'today');
    this.changes.push(outcome.change);
    this.events.push(...outcome.events);
    this.keep(outcome);
    return {...outcome, order: this.order(payload.orderId)};
  }

  /** As `attempt`, for a change that must succeed. Returns the order that it named. */
  make(type, payload, options) {
    const {refusal, order} = this.attempt(type, payload, options);
    if (refusal) {
      throw new Error(`${type} was refused: ${refusal.message}`);
    }
    return order;
  }

  /** Applies another till's change, as the server does. */
  receive(change) {
    const outcome = applyChange(this, overTheWire(change));
    if (outcome.error) {
      throw outcome.error;
    }
    this.keep(outcome);
    return outcome;
  }

  /** Another device, which holds what this one holds now. */
  copy(letter) {
    const other = new Till({letter, staffId: this.staffId, at: this.now});
    other.records = overTheWire(this.records);
    return other;
  }

  keep({writes, stockMoves}) {
    writes.forEach(({kind, data}) => this.put(kind, data));
    for (const {productId, delta} of stockMoves) {
      const stock = movedStock(this.get('stock', productId), delta);
      if (stock) {
        this.put('stock', stock);
      }
    }
  }
}

/** Takes `{settings, records, staffId, at, letter, newId}`; see `outletRecords`. */
export const createTill = (options = {}) => new Till(options);
