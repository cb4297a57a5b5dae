import memoize from 'lodash/memoize.js';
import partition from 'lodash/partition.js';
import {isId} from '../../src/domain/limits.js';
import {sizeOf} from '../../src/domain/billSize.js';
import {isOpen} from '../../src/domain/orders/status.js';
import {kindOf, requireKind} from '../../src/domain/records/kinds.js';
import {readTogether} from '../database/together.js';
import {PORTION_BYTES} from './portions.js';
import {
  asHeads,
  selectByKeys,
  selectHeadsByKeys,
  selectLive,
} from './queries.js';

// Parsing or storing a record takes this much longer than one change takes to go through it.
const STORAGE_EFFORT = 6;
const SMALL_RECORD_BYTES = 500;
const EMPTY_ORDER_BYTES = 2000;
const ORDERS_AHEAD = 400;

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
  #readInStep = new Set();
  #guess = {};
  otherWrites = [];
  trail = [];
  // The work done so far, in bytes gone through. Unlike time, it is the same in every run.
  effort = 0;

  constructor({db, outletId, seq, epoch, now, log}) {
    Object.assign(this, {db, outletId, seq, epoch, now, log});
  }

  /** Loads records by `[kind, id]`. A pair without a valid id is skipped. */
  async load(keys) {
    const query = selectByKeys(this.db, this.outletId, this.#wanted(keys));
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

  /**
   * Loads records and tables in one trip with `otherQueries`, and returns the rows of those.
   * Bills that would make that too much are left until they are read.
   */
  async loadAlongWith({keys, tableIds}, otherQueries) {
    const {db, outletId} = this;
    const wanted = this.#wanted(keys);
    const tables = this.#askForTables(tableIds);
    const bills = wanted.filter(([kind]) => kind === 'order').length;
    const bytesEach = PORTION_BYTES / (1 + bills + new Set(tableIds).size);
    const [records, openOrders, ...others] = await readTogether(db, [
      selectHeadsByKeys(db, outletId, wanted, bytesEach),
      tables &&
        asHeads(tables, bytesEach).select('table_id').limit(ORDERS_AHEAD),
      ...otherQueries,
    ]);
    if (openOrders.length === ORDERS_AHEAD) {
      tableIds.forEach(id => this.#loadedTables.delete(id));
    }
    const [whole, left] = partition([...records, ...openOrders], 'json');
    this.#keep(whole);
    for (const {kind, id, table_id: tableId} of left) {
      this.#loadedTables.delete(tableId);
      if (!this.entry(kind, id)) {
        this.#entriesOf(kind).delete(id);
      }
    }
    return others;
  }

  /**
   * Runs a pure function of this ledger, again and again until all that it reads is loaded.
   * Ids that begin with `newIdPrefix` are taken to be free, and checked together afterwards.
   */
  async evaluate(pure, newIdPrefix) {
    for (;;) {
      const takenAsFree = [];
      try {
        this.#guess = {newIdPrefix, takenAsFree};
        const result = pure();
        this.#guess = {};
        this.#readInStep.forEach(({bytes}) => (this.effort += bytes));
        this.#readInStep.clear();
        if (takenAsFree.length > 0) {
          await this.load(takenAsFree);
        }
        if (!takenAsFree.some(key => this.entry(...key))) {
          return result;
        }
      } catch (error) {
        this.#guess = {};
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
      const {newIdPrefix, takenAsFree} = this.#guess;
      if (!newIdPrefix || !id.startsWith(newIdPrefix)) {
        throw new NotLoaded(() => this.#loadWithNeeded([[kind, id]]));
      }
      takenAsFree.push([kind, id]);
    }
    if (entry) {
      this.#readInStep.add(entry);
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
    const guess =
      kind === 'order' ? EMPTY_ORDER_BYTES + sizeOf(data) : SMALL_RECORD_BYTES;
    const bytes = Math.max(guess, entry.bytes ?? 0);
    this.effort += this.#written.has(entry) ? bytes : STORAGE_EFFORT * bytes;
    Object.assign(entry, {seq: this.seq, data, bytes, json: null});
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

  // A change that misses one bill of a split would go on to miss each of the others.
  async #loadWithNeeded(keys) {
    for (let wanted = keys; wanted.length > 0;) {
      await this.load(wanted);
      wanted = wanted
        .flatMap(key => this.entry(...key) ?? [])
        .flatMap(({kind, data}) => kindOf(kind).needs?.(data) ?? [])
        .filter(key => this.#needsLoading(...key));
    }
  }

  #needsLoading(kind, id) {
    return !this.#entriesOf(kind).has(id) && isId(id);
  }

  #wanted(keys) {
    const wanted = [];
    for (const [kind, id] of keys) {
      if (this.#needsLoading(kind, id)) {
        this.#entriesOf(kind).set(id, undefined);
        wanted.push([kind, id]);
      }
    }
    return wanted;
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
    for (const row of rows) {
      if (this.entry(row.kind, row.id)) {
        continue;
      }
      const data = JSON.parse(row.json);
      const bytes = row.json.length;
      this.effort += STORAGE_EFFORT * bytes;
      this.#index({data, stored: data, ...row, bytes});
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
