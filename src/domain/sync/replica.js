import {replayOwnChange} from '../engine/apply.js';
import {isOpen} from '../orders/status.js';
import {keyOf} from '../records/kinds.js';
import {movedStock} from './stock.js';

/** All the records and waiting changes that have to be worked out again if these records change. */
function linkedTo(firstSlots) {
  const slots = new Set(firstSlots);
  const entries = new Set();
  // A Set's forEach also visits what is added on the way.
  slots.forEach(slot =>
    slot.entries.forEach(entry => {
      entries.add(entry);
      entry.slots.forEach(other => slots.add(other));
    }),
  );
  return {slots, entries};
}

/**
 * A device's records: its waiting changes laid over what the server confirmed.
 * New records replay only the changes that touch them, so a long queue slows nothing.
 */
export class Replica {
  constructor() {
    this.confirmed = new Map();
    // By kind and then id: a record as it is shown, and the waiting changes that touch it.
    this.slots = new Map();
    this.waiting = new Map();
    this.stockDeltas = new Map();
    this.openIds = new Set();
    this.touched = new Set();
  }

  get(kind, id) {
    const data = this.slots.get(kind)?.get(id)?.data;
    return kind === 'stock'
      ? movedStock(data, this.stockDeltas.get(id) ?? 0)
      : data;
  }

  list(kind) {
    return [...(this.slots.get(kind)?.values() ?? [])]
      .map(({data}) => data)
      .filter(Boolean);
  }

  openOrdersAt(tableId) {
    return [...this.openIds]
      .map(id => this.get('order', id))
      .filter(order => order.tableId === tableId);
  }

  isWaiting({kind, id}) {
    return this.slots.get(kind)?.get(id)?.entries.length > 0;
  }

  /** Lays a change on top. It is replayed, unless the outcome that it just had is given. */
  add(change, {writes, stockMoves} = replayOwnChange(this, change)) {
    const slots = writes.map(write => this.show(write, write.data));
    const {orderId} = change.payload;
    const named = orderId && this.touch('order', orderId);
    if (named && !slots.includes(named)) {
      slots.push(named);
    }
    const entry = {change, slots, stockMoves};
    this.waiting.set(change.number, entry);
    slots.forEach(slot => slot.entries.push(entry));
    this.shiftStock(stockMoves, 1);
  }

  /** Takes newer records, lets go of others, and drops the changes that no longer wait. */
  update({records = [], forgotten = [], finished = []}) {
    const {slots, entries} = linkedTo([
      ...[...forgotten, ...records].map(({kind, id}) => this.touch(kind, id)),
      ...finished.flatMap(({number}) => this.waiting.get(number)?.slots ?? []),
    ]);
    for (const {number} of finished) {
      if (this.waiting.has(number)) {
        entries.add(this.waiting.get(number));
        this.waiting.delete(number);
      }
    }
    forgotten.forEach(record => this.confirmed.delete(keyOf(record)));
    records.forEach(record => this.confirmed.set(keyOf(record), record));

    entries.forEach(({stockMoves}) => this.shiftStock(stockMoves, -1));
    slots.forEach(slot => {
      slot.entries = [];
      this.show(slot, this.confirmed.get(keyOf(slot))?.data);
    });
    [...entries]
      .map(({change}) => change)
      .filter(({number}) => this.waiting.has(number))
      .sort((a, b) => a.number - b.number)
      .forEach(change => this.add(change));
  }

  /** The `{kind, id}` of each record that may look different since the last call. */
  takeTouched() {
    const touched = [...this.touched];
    this.touched.clear();
    touched
      .filter(({data, entries}) => !data && entries.length === 0)
      .forEach(({kind, id}) => this.slots.get(kind).delete(id));
    return touched.map(({kind, id}) => ({kind, id}));
  }

  shiftStock(moves, sign) {
    for (const {productId: id, delta} of moves) {
      this.stockDeltas.set(id, (this.stockDeltas.get(id) ?? 0) + sign * delta);
      this.touch('stock', id);
    }
  }

  show({kind, id}, data) {
    const slot = this.touch(kind, id);
    slot.data = data;
    if (kind === 'order' && data && isOpen(data)) {
      this.openIds.add(id);
    } else if (kind === 'order') {
      this.openIds.delete(id);
    }
    return slot;
  }

  touch(kind, id) {
    if (!this.slots.has(kind)) {
      this.slots.set(kind, new Map());
    }
    const ofKind = this.slots.get(kind);
    if (!ofKind.has(id)) {
      ofKind.set(id, {kind, id, data: undefined, entries: []});
    }
    const slot = ofKind.get(id);
    this.touched.add(slot);
    return slot;
  }
}
