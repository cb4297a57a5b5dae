import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import union from 'lodash/union';
import {keyOf, Replica} from 'domain/sync/replica';
import {billsToShelve} from 'domain/sync/retention';
import {pastUsed} from 'domain/sync/usedNumbers';
import {ChangeQueue} from './ChangeQueue';
import {RecordRows} from './RecordRows';

const NEVER_SYNCED = {
  cursor: 0,
  epoch: null,
  answeredThrough: 0,
  clockOffset: 0,
  needsSnapshot: true,
  needsRecentBills: true,
  billIds: [],
};

const billIdsOf = records =>
  records.filter(({kind}) => kind === 'order').map(({id}) => id);
const isSpent = ({kind, data}) => kind === 'attention' && data.resolvedAt;

/**
 * One outlet on this device: the replica in memory, and its rows on disk. What the server
 * sends reaches the disk before memory, so a restart never finds less than was on screen.
 */
export class OutletStore {
  constructor(rows, copy, onChange) {
    Object.assign(this, {rows, onChange});
    this.replica = new Replica();
    this.records = new RecordRows(rows);
    this.queue = new ChangeQueue(rows, {
      copy,
      onStored: () => this.publish(),
      onLost: finished => this.update({finished}),
    });
    this.lastTurn = Promise.resolve();
  }

  async load() {
    const [synced = NEVER_SYNCED] = await this.rows.read(['synced']);
    this.synced = synced;
    const [records, changes] = await Promise.all([
      this.records.load(synced.billIds),
      this.queue.load(synced.answeredThrough),
    ]);
    this.replica.update({records});
    changes.forEach(change => this.replica.add(change));
  }

  /** The number and counters that the next change goes on from. */
  get made() {
    return pastUsed(this.queue.made, this.synced.used);
  }

  /** Adds a change that was just made. Resolves once it is stored, and rejects if it is not. */
  add(outcome, options) {
    this.replica.add(outcome.change, outcome);
    const stored = this.queue.append(outcome.change, options);
    this.publish();
    return stored;
  }

  /** The oldest changes that are stored and unanswered. */
  unanswered(limit) {
    const changes = [];
    for (const {change} of this.replica.waiting.values()) {
      if (
        changes.length === limit ||
        change.number > this.queue.stored.number
      ) {
        break;
      }
      changes.push(change);
    }
    return changes;
  }

  /** Takes the server's records, the changes that it has answered, and fields of `synced`. */
  confirm({records = [], answered = [], ...fields}) {
    return this.inTurn(async () => {
      const {billIds, cursor, answeredThrough} = this.synced;
      await this.commit({
        records: records.filter(record => this.isNewer(record)),
        forgotten: billsToShelve(this.replica, billIds, cursor),
        finished: answered,
        answeredThrough: Math.max(
          answered.at(-1)?.number ?? 0,
          answeredThrough,
        ),
        ...fields,
      });
      await this.queue.discard(answered);
    });
  }

  /** Moves past records that are all held already. The next write stores the cursor. */
  skipTo(cursor) {
    return this.inTurn(() => {
      this.synced = {...this.synced, cursor};
    });
  }

  /** Replaces all that was confirmed up to the snapshot's cursor, whatever its age. */
  replace({records, ...fields}) {
    return this.inTurn(async () => {
      const [later, forgotten] = partition(
        [...this.replica.confirmed.values()],
        ({seq}) => seq > fields.cursor,
      );
      const laterKeys = new Set(later.map(keyOf));
      await this.commit({
        records: records.filter(record => !laterKeys.has(keyOf(record))),
        forgotten,
        needsSnapshot: false,
        needsRecentBills: true,
        ...fields,
      });
    });
  }

  /** Keeps past bills on disk only. */
  shelve(records) {
    return this.inTurn(async () => {
      const held = keyBy(
        await this.records.readBills(billIdsOf(records)),
        'id',
      );
      await this.records.save({
        // A bill ahead of the cursor comes with the next sync.
        records: records.filter(
          ({id, seq}) =>
            seq <= this.synced.cursor && seq > (held[id]?.seq ?? 0),
        ),
      });
    });
  }

  /** Brings bills from disk into memory, and returns those that it has. */
  recall(ids) {
    return this.inTurn(async () => {
      const records = await this.records.readBills(ids);
      await this.commit({records});
      return ids.map(id => this.replica.get('order', id)).filter(Boolean);
    });
  }

  tidy(oldestKept) {
    return this.inTurn(async () => {
      await this.records.removeBillsBefore(oldestKept, this.synced.billIds);
      await this.queue.sweep(this.synced.answeredThrough);
    });
  }

  isNewer(record) {
    return record.seq > (this.replica.confirmed.get(keyOf(record))?.seq ?? 0);
  }

  async commit({records, forgotten = [], finished, ...fields}) {
    const arrived = billIdsOf(records);
    const billIds = union(
      difference(this.synced.billIds, billIdsOf(forgotten), arrived),
      arrived,
    );
    const synced = {...this.synced, ...fields, billIds};
    const [spent, kept] = partition(records, isSpent);
    await this.records.save({
      records: kept,
      removed: [...forgotten, ...spent],
      lastRows: [['synced', synced]],
    });
    this.synced = synced;
    this.update({
      records: records.map(record => this.asShown(record)),
      forgotten,
      finished,
    });
  }

  /** The server's copy of what is already on screen must not draw it again. */
  asShown(record) {
    const shown = this.replica.get(record.kind, record.id);
    return {...record, data: copyWithStructuralSharing(shown, record.data)};
  }

  update(news) {
    this.replica.update(news);
    this.publish();
  }

  publish() {
    if (!this.queue.holdsBackScreen) {
      this.onChange(this);
    }
  }

  inTurn(work) {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => {});
    return turn;
  }
}
