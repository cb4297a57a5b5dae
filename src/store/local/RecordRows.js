import partition from 'lodash/partition';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {DAY_MS} from 'domain/calendar';
import {isLive, keyOf, kindOf} from 'domain/records/kinds';

// Part of the stored format: a record's shared row follows from its id and this count.
const SHARED_ROWS = 32;

const sharedRowOf = ({id}) =>
  sumBy([...id], sign => sign.charCodeAt(0)) % SHARED_ROWS;
const sharedKey = row => `shelf/${row}`;
const hasOwnRow = ({kind}) => kindOf(kind).ownRow;
const ownKey = record => `${hasOwnRow(record)}/${record.id}`;
const dayOf = instant => Math.floor(instant / DAY_MS);
// Bills were the first to have these marks, which therefore do not name their kind.
const markKey = ({kind, id, data}) =>
  `day/${dayOf(data.updatedAt)}/${kind === 'order' ? id : `${id}/${kind}`}`;

/**
 * Confirmed records on disk. One with a row of its own also has a mark for each day on which it
 * was touched. The rest share a few rows, so that a start reads the same few keys at any size.
 */
export class RecordRows {
  constructor(rows) {
    this.rows = rows;
  }

  /** All that is in shared rows, and the `wanted` among those with their own. */
  async load(wanted) {
    const [shared, own] = await Promise.all([
      this.rows.read(range(SHARED_ROWS).map(sharedKey)),
      this.read(wanted),
    ]);
    this.shared = shared.map(records => records ?? []);
    return [...this.shared.flat(), ...own];
  }

  /** Stores records, takes others out of the shared rows, and writes `lastRows` in the same step. */
  async save({records, removed = [], lastRows = []}) {
    const [own, others] = partition(records, hasOwnRow);
    const changed = [...others, ...removed.filter(each => !hasOwnRow(each))];
    const replaced = new Set(changed.map(keyOf));
    const shared = uniq(changed.map(sharedRowOf)).map(row => [
      row,
      this.shared[row].filter(record => !replaced.has(keyOf(record))),
    ]);
    const byRow = Object.fromEntries(shared);
    others.filter(isLive).forEach(each => byRow[sharedRowOf(each)].push(each));
    await this.rows.write([
      ...own.map(record => [markKey(record), 1]),
      ...own.map(record => [ownKey(record), record]),
      ...shared.map(([row, kept]) => [sharedKey(row), kept]),
      ...lastRows,
    ]);
    Object.assign(this.shared, byRow);
  }

  /** Those that are stored, of these `{kind, id}` with rows of their own. */
  async read(wanted) {
    return (await this.rows.read(uniq(wanted.map(ownKey)))).filter(Boolean);
  }

  async readSince(instant, kind) {
    const [recent] = await this.marksAround(instant);
    return this.read(recent.filter(mark => mark.kind === (kind ?? mark.kind)));
  }

  remove(records) {
    return this.rows.remove(uniq(records.filter(hasOwnRow).map(ownKey)));
  }

  async removeBefore(instant, spared) {
    const [recent, older] = await this.marksAround(instant);
    const kept = new Set([...spared, ...recent].map(keyOf));
    const expired = older.filter(mark => !kept.has(keyOf(mark)));
    await this.remove(expired);
    await this.rows.remove(expired.map(({key}) => key));
  }

  async marksAround(instant) {
    const marks = (await this.rows.keysStartingWith('day/')).map(key => {
      const [, day, id, kind = 'order'] = key.split('/');
      return {key, day: Number(day), id, kind};
    });
    return partition(marks, ({day}) => day >= dayOf(instant));
  }
}
