import {applyChange} from '../changes/apply.js';
import {isOpen} from '../orders/status.js';
import {movedStock} from './stock.js';

export const keyOf = ({kind, id}) => `${kind}/${id}`;

/**
 * A device's records: its waiting changes laid over what the server confirmed.
 * New records replay only the changes that touch them, so a long queue slows nothing.
 */
export class Replica {
  constructor() {
    this.confirmed = new Map();
    this.overlay = new Map();
    this.waiting = new Map();
    this.waitingByKey = new Map();
    this.stockDeltas = new Map();
    this.openIds = new Set();
    this.touched = new Map();
  }

  get(kind, id) {
    const key = keyOf({kind, id});
    const data = (this.overlay.get(key) ?? this.confirmed.get(key))?.data;
    return kind === 'stock'
      ? movedStock(data, this.stockDeltas.get(id) ?? 0)
      : data;
  }

  openOrdersAt(tableId) {
    return [...this.openIds]
      .map(id => this.get('order', id))
      .filter(order => order.tableId === tableId);
  }

  isWaiting(record) {
    return this.waitingByKey.has(keyOf(record));
  }

  /** Lays a change on top, by the outcome that it had when it was made or else anew. */
  add(change, {writes, stockMoves} = applyChange(this, change)) {
    const {orderId} = change.payload;
    const named = orderId ? [{kind: 'order', id: orderId}] : [];
    const records = [...writes.map(({kind, id}) => ({kind, id})), ...named];
    const entry = {change, records, stockMoves};
    this.waiting.set(change.number, entry);
    writes.forEach(write => this.overlay.set(keyOf(write), write));
    for (const record of records) {
      const entries = this.waitingByKey.get(keyOf(record)) ?? new Set();
      this.waitingByKey.set(keyOf(record), entries.add(entry));
      this.touch(record);
    }
    this.shiftStock(stockMoves, 1);
  }

  /** Takes newer records, lets go of others, and drops the changes that no longer wait. */
  update({records = [], forgotten = [], finished = []}) {
    const gone = finished.flatMap(({number}) => this.waiting.get(number) ?? []);
    const affected = this.entriesLinkedTo([
      ...records,
      ...forgotten,
      ...gone.flatMap(entry => entry.records),
    ]);
    new Set([...affected, ...gone]).forEach(entry => this.lift(entry));
    finished.forEach(({number}) => this.waiting.delete(number));
    forgotten.forEach(record => this.confirmed.delete(keyOf(record)));
    records.forEach(record => this.confirmed.set(keyOf(record), record));
    [...forgotten, ...records].forEach(record => this.touch(record));
    affected
      .map(({change}) => change)
      .filter(({number}) => this.waiting.has(number))
      .sort((a, b) => a.number - b.number)
      .forEach(change => this.add(change));
  }

  /** The `{kind, id}` of each record that may look different since the last call. */
  takeTouched() {
    const touched = [...this.touched.values()];
    this.touched.clear();
    return touched;
  }

  entriesLinkedTo(records) {
    const keys = new Set(records.map(keyOf));
    const entries = new Set();
    // A Set's forEach also visits what is added on the way.
    keys.forEach(key =>
      this.waitingByKey.get(key)?.forEach(entry => {
        entries.add(entry);
        entry.records.forEach(record => keys.add(keyOf(record)));
      }),
    );
    return [...entries];
  }

  lift({records, stockMoves}) {
    for (const record of records) {
      this.overlay.delete(keyOf(record));
      this.waitingByKey.delete(keyOf(record));
      this.touch(record);
    }
    this.shiftStock(stockMoves, -1);
  }

  shiftStock(moves, sign) {
    for (const {productId: id, delta} of moves) {
      this.stockDeltas.set(id, (this.stockDeltas.get(id) ?? 0) + sign * delta);
      this.touch({kind: 'stock', id});
    }
  }

  touch({kind, id}) {
    this.touched.set(keyOf({kind, id}), {kind, id});
    if (kind !== 'order') {
      return;
    }
    const order = this.get(kind, id);
    if (order && isOpen(order)) {
      this.openIds.add(id);
    } else {
      this.openIds.delete(id);
    }
  }
}
