import isString from 'lodash/isString.js';
import {isId} from '../../src/domain/limits.js';
import {isOpen} from '../../src/domain/orders/status.js';
import {rowsWithKeys, selectLive} from './queries.js';

const keyOf = (kind, id) => `${kind}/${id}`;

const addIfNew = (set, item) => !set.has(item) && Boolean(set.add(item));

/** The table that a record keeps occupied, if it is an open order. */
export const occupiedTable = ({kind, data}) =>
  kind === 'order' && isOpen(data) ? data.tableId : null;

class NotLoaded extends Error {
  isNotLoaded = true;

  constructor(load) {
    super('A record was read before it was loaded');
    this.load = load;
  }
}

/**
 * An outlet's records as one transaction sees them. Reads are synchronous, as the
 * domain needs them; writes gather here, so that each record is stored once.
 */
export class Ledger {
  #entries = new Map();
  #loadedKeys = new Set();
  #loadedTables = new Set();
  #seenAtTable = new Map();

  constructor({db, outletId, seq, epoch, now, log}) {
    Object.assign(this, {db, outletId, seq, epoch, now, log});
  }

  /** Loads records by `[kind, id]`. A pair without a valid id is skipped. */
  async load(keys) {
    const wanted = keys.filter(
      ([kind, id]) =>
        isString(id) && addIfNew(this.#loadedKeys, keyOf(kind, id)) && isId(id),
    );
    if (wanted.length > 0) {
      this.#keep(await rowsWithKeys(this.db, this.outletId, wanted));
    }
  }

  async read(kind, id) {
    await this.load([[kind, id]]);
    return this.get(kind, id);
  }

  async loadTables(tableIds) {
    const wanted = tableIds.filter(
      id => isId(id) && addIfNew(this.#loadedTables, id),
    );
    if (wanted.length > 0) {
      const openOrders = selectLive(this.db, this.outletId)
        .where('kind', '=', 'order')
        .where('table_id', 'in', wanted);
      this.#keep(await openOrders.execute());
    }
  }

  /** Runs a pure function of this ledger, again and again until all that it reads is loaded. */
  async evaluate(pure) {
    for (;;) {
      try {
        return pure();
      } catch (error) {
        if (!error.isNotLoaded) {
          throw error;
        }
        await error.load();
      }
    }
  }

  get = (kind, id) => {
    const entry = this.entry(kind, id);
    if (!entry && !this.#loadedKeys.has(keyOf(kind, id)) && isId(id)) {
      throw new NotLoaded(() => this.load([[kind, id]]));
    }
    return entry?.data;
  };

  openOrdersAt = tableId => {
    if (!this.#loadedTables.has(tableId) && isId(tableId)) {
      throw new NotLoaded(() => this.loadTables([tableId]));
    }
    return [...(this.#seenAtTable.get(tableId) ?? [])]
      .filter(entry => occupiedTable(entry) === tableId)
      .map(({data}) => data);
  };

  /** `{kind, id, seq, data, stored}`, where `stored` is the data that the database holds. */
  entry(kind, id) {
    return this.#entries.get(keyOf(kind, id));
  }

  /** The record as the queries give it, with its data as JSON. */
  row(entry) {
    entry.json ??= JSON.stringify(entry.data);
    const {kind, id, seq, json} = entry;
    return {kind, id, seq, json};
  }

  put(kind, id, data) {
    this.seq += 1;
    const entry = this.entry(kind, id) ?? {kind, id};
    Object.assign(entry, {seq: this.seq, data, json: null, isWritten: true});
    this.#index(entry);
    return entry;
  }

  written() {
    return [...this.#entries.values()].filter(({isWritten}) => isWritten);
  }

  #keep(rows) {
    for (const row of rows.filter(({kind, id}) => !this.entry(kind, id))) {
      const data = JSON.parse(row.json);
      this.#index({data, stored: data, ...row});
    }
  }

  #index(entry) {
    this.#entries.set(keyOf(entry.kind, entry.id), entry);
    const tableId = occupiedTable(entry);
    if (tableId) {
      const seen = this.#seenAtTable.get(tableId) ?? new Set();
      this.#seenAtTable.set(tableId, seen.add(entry));
    }
  }
}
