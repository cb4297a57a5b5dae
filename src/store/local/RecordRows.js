import partition from 'lodash/partition';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {DAY_MS} from 'domain/calendar';
import {keyOf} from 'domain/sync/replica';

// Part of the stored format: a record's shelf follows from its id and this count.
const SHELVES = 32;

const shelfOf = ({id}) => sumBy([...id], sign => sign.charCodeAt(0)) % SHELVES;
const shelfKey = shelf => `shelf/${shelf}`;
const billKey = id => `bill/${id}`;
const dayOf = instant => Math.floor(instant / DAY_MS);
const isBill = ({kind}) => kind === 'order';

/**
 * Confirmed records on disk. A bill has a row of its own, and a mark for each day on which it
 * was touched. All else shares a few rows, so that a start reads the same few keys at any size.
 */
export class RecordRows {
  constructor(rows) {
    this.rows = rows;
  }

  async load(billIds) {
    const [shelves, bills] = await Promise.all([
      this.rows.read(range(SHELVES).map(shelfKey)),
      this.readBills(billIds),
    ]);
    this.shelves = shelves.map(records => records ?? []);
    return [...this.shelves.flat(), ...bills];
  }

  /** Stores records, takes others off the shelves, and writes `lastRows` in the same step. */
  async save({records, removed = [], lastRows = []}) {
    const [bills, others] = partition(records, isBill);
    const changed = [...others, ...removed.filter(record => !isBill(record))];
    const replaced = new Set(changed.map(keyOf));
    const shelves = uniq(changed.map(shelfOf)).map(shelf => [
      shelf,
      this.shelves[shelf].filter(record => !replaced.has(keyOf(record))),
    ]);
    const byShelf = Object.fromEntries(shelves);
    others.forEach(record => byShelf[shelfOf(record)].push(record));
    await this.rows.write([
      ...bills.map(({id, data}) => [`day/${dayOf(data.updatedAt)}/${id}`, 1]),
      ...bills.map(record => [billKey(record.id), record]),
      ...shelves.map(([shelf, kept]) => [shelfKey(shelf), kept]),
      ...lastRows,
    ]);
    Object.assign(this.shelves, byShelf);
  }

  async readBills(ids) {
    return (await this.rows.read(ids.map(billKey))).filter(Boolean);
  }

  async readBillsSince(instant) {
    const [recent] = await this.marksAround(instant);
    return this.readBills(uniq(recent.map(({id}) => id)));
  }

  async removeBillsBefore(instant, keptIds) {
    const [recent, older] = await this.marksAround(instant);
    const kept = new Set([...keptIds, ...recent.map(({id}) => id)]);
    const expired = older.filter(({id}) => !kept.has(id));
    await this.rows.remove(uniq(expired.map(({id}) => billKey(id))));
    await this.rows.remove(expired.map(({key}) => key));
  }

  async marksAround(instant) {
    const marks = (await this.rows.keysStartingWith('day/')).map(key => {
      const [, day, id] = key.split('/');
      return {key, day: Number(day), id};
    });
    return partition(marks, ({day}) => day >= dayOf(instant));
  }
}
