import memoize from 'lodash/memoize.js';
import {isId} from '../../src/domain/limits.js';
import {isOpen} from '../../src/domain/orders/status.js';
import {requireKind} from '../../src/domain/records/kinds.js';
import {readTogether} from '../database/together.js';
import {selectByKeys, selectLive} from './queries.js';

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
  // A kind's entries by id. An id that was looked for in vain holds undefined.
  #entriesOf = memoize(() => new Map());
  #written = new Set();
  #loadedTables = new Set();
  #seenAtTable = new Map();
  otherWrites = [];

  constructor({db, outletId, seq, epoch, now, log}) {
    Object.assign(this, {db, outletId, seq, epoch, now, log});
  }

  /** Loads records by `[kind, id]`. A pair without a valid id is skipped. */
  async load(keys) {
    const query = this.#askForRecords(keys);
    if (query) {
      this.#keep(await query.execute());
    }
  }

  async read(kind, id) {
    await this.load([[kind, id]]);
    return this.get(kind, id);
  }

  async loadTables(tableIds) {
    const query = this.#askForTables(tableIds);
    if (query) {
      this.#keep(await query.execute());
    }
  }

  /** Loads records and tables in one trip with `otherQueries`, and returns the rows of those. */
  async loadAlongWith({keys, tableIds}, otherQueries) {
    const [records, openOrders, ...others] = await readTogether(this.db, [
      this.#askForRecords(keys),
      this.#askForTables(tableIds),
      ...otherQueries,
    ]);
    this.#keep(records);
    this.#keep(openOrders);
    return others;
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
    if (!entry && this.#needsLoading(kind, id)) {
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
    return this.#entriesOf(kind).get(id);
  }

  /** The record as the queries give it, with its data as JSON. */
  row(entry) {
    entry.json ??= JSON.stringify(entry.data);
    const {kind, id, seq, json} = entry;
    return {kind, id, seq, json};
  }

  put(kind, id, data) {
    requireKind(kind);
    this.seq += 1;
    const entry = this.entry(kind, id) ?? {kind, id};
    Object.assign(entry, {seq: this.seq, data, json: null});
    this.#written.add(entry);
    this.#index(entry);
    return entry;
  }

  /** Has statements on other tables go with the records. */
  alsoWrite(statements) {
    this.otherWrites.push(...statements);
  }

  written() {
    return [...this.#written];
  }

  #needsLoading(kind, id) {
    return !this.#entriesOf(kind).has(id) && isId(id);
  }

  #askForRecords(keys) {
    const wanted = [];
    for (const [kind, id] of keys) {
      if (this.#needsLoading(kind, id)) {
        this.#entriesOf(kind).set(id, undefined);
        wanted.push([kind, id]);
      }
    }
    return selectByKeys(this.db, this.outletId, wanted);
  }

  #askForTables(tableIds) {
    const wanted = tableIds.filter(
      id => isId(id) && addIfNew(this.#loadedTables, id),
    );
    return wanted.length === 0
      ? undefined
      : selectLive(this.db, this.outletId)
          .where('kind', '=', 'order')
          .where('table_id', 'in', wanted);
  }

  #keep(rows) {
    for (const row of rows.filter(({kind, id}) => !this.entry(kind, id))) {
      const data = JSON.parse(row.json);
      this.#index({data, stored: data, ...row});
    }
  }

  #index(entry) {
    this.#entriesOf(entry.kind).set(entry.id, entry);
    const tableId = occupiedTable(entry);
    if (tableId) {
      const seen = this.#seenAtTable.get(tableId) ?? new Set();
      this.#seenAtTable.set(tableId, seen.add(entry));
    }
  }
}
