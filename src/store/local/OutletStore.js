import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import differenceBy from 'lodash/differenceBy';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import {isLive, keyOf, kindOf, OWN_ROW_KINDS} from 'domain/records/kinds';
import {Replica} from 'domain/sync/replica';
import {recordsToUnload} from 'domain/sync/retention';
import {pastUsed} from 'domain/sync/usedNumbers';
import {ChangeQueue} from './ChangeQueue';
import {RecordRows} from './RecordRows';
import {NO_TRAIL, TrailRows} from './TrailRows';

const NEVER_SYNCED = {
  cursor: 0,
  epoch: null,
  answeredThrough: 0,
  needsSnapshot: true,
  needsRecentBills: true,
};

const canEnd = ({kind}) => kindOf(kind).isLive;

// `synced` lists the records with their own rows that a start loads: `billIds`, and the like.
const listedIn = synced =>
  OWN_ROW_KINDS.flatMap(({name: kind, ownRow}) =>
    (synced[`${ownRow}Ids`] ?? []).map(id => ({kind, id})),
  );
const listsOf = loaded =>
  Object.fromEntries(
    OWN_ROW_KINDS.map(({name, ownRow}) => [
      `${ownRow}Ids`,
      loaded.filter(({kind}) => kind === name).map(({id}) => id),
    ]),
  );

/**
 * One outlet on this device: the replica in memory, and its rows on disk. What the server
 * sends reaches the disk before memory, so a restart never finds less than was on screen.
 */
export class OutletStore {
  constructor(rows, copy, onChange) {
    Object.assign(this, {rows, onChange});
    this.replica = new Replica();
    this.records = new RecordRows(rows);
    this.trailRows = new TrailRows(rows);
    this.queue = new ChangeQueue(rows, {
      copy,
      onStored: () => this.publish(),
      onLost: finished => this.update({finished}),
    });
    this.lastTurn = Promise.resolve();
  }

  async load() {
    const [synced = NEVER_SYNCED] = await this.rows.read(['synced']);
    this.synced = {trail: NO_TRAIL, ...synced};
    const [records, changes] = await Promise.all([
      this.records.load(listedIn(synced)),
      this.queue.load(synced.answeredThrough),
    ]);
    // The records in memory that may leave it, in order of arrival.
    this.loaded = records.filter(canEnd);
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

  /**
   * Takes the server's records, the changes that it has answered, and fields of `synced`. As all
   * that may take a `piece` of the trail, it writes nothing and returns false if that does not fit.
   */
  confirm({records = [], answered = [], ...fields}, piece) {
    return this.withPiece(piece, async pieces => {
      const {cursor, answeredThrough} = this.synced;
      await this.commit({
        records: records.filter(record => this.isNewer(record)),
        forgotten: recordsToUnload(this.replica, this.loaded, cursor),
        finished: answered,
        answeredThrough: Math.max(
          answered.at(-1)?.number ?? 0,
          answeredThrough,
        ),
        pieces,
        ...fields,
      });
      await this.queue.discard(answered);
    });
  }

  extendTrail(piece) {
    return this.withPiece(
      piece,
      pieces => pieces.length > 0 && this.commit({pieces}),
    );
  }

  /** After a restore: the trail goes on from its `kept` part, and a snapshot is due. */
  beginEpoch({kept = this.synced.trail, ...fields}) {
    return this.inTurn(() => {
      this.trailRows.lastPage = null;
      return this.commit({trail: kept, needsSnapshot: true, ...fields});
    });
  }

  /** Moves past records that are all held already. The next write stores the cursor. */
  skipTo(cursor) {
    return this.inTurn(() => {
      this.synced = {...this.synced, cursor};
    });
  }

  /** Replaces all that was confirmed, except what overtook the snapshot since it was `askedWith` these. */
  replace({records, askedWith, ...fields}, piece) {
    return this.withPiece(piece, async pieces => {
      const [later, forgotten] = partition(
        [...this.replica.confirmed.values()],
        record => record.seq > fields.cursor && !askedWith.has(record),
      );
      const laterKeys = new Set(later.map(keyOf));
      // After a restore, all that came after `lostAfter` may have ended otherwise: read it again.
      const {lostAfter = Infinity} = this.synced;
      await this.commit({
        records: records.filter(record => !laterKeys.has(keyOf(record))),
        forgotten,
        pieces,
        needsRecentBills: true,
        ...fields,
        cursor: Math.min(fields.cursor, lostAfter || Infinity),
      });
      const stored =
        lostAfter < Infinity ? await this.records.readSince(0) : [];
      const outdated = [
        ...stored.filter(({seq}) => seq > lostAfter),
        ...forgotten.filter(isLive),
      ];
      await this.records.remove(differenceBy(outdated, this.loaded, keyOf));
      await this.commit({needsSnapshot: false, lostAfter: undefined});
    });
  }

  /** Stores history, without bringing it into memory. */
  keepOnDisk(records) {
    return this.inTurn(async () => {
      const stored = keyBy(await this.records.read(records), keyOf);
      await this.records.save({
        // One that is ahead of the cursor comes with the next sync.
        records: records.filter(
          each =>
            each.seq <= this.synced.cursor &&
            each.seq > (stored[keyOf(each)]?.seq ?? 0),
        ),
      });
    });
  }

  /** Brings records from disk into memory, and returns the data of those that it has. */
  recall(kind, ids) {
    return this.inTurn(async () => {
      const records = await this.records.read(ids.map(id => ({kind, id})));
      await this.commit({records});
      return ids.map(id => this.replica.get(kind, id)).filter(Boolean);
    });
  }

  tidy(oldestKept) {
    return this.inTurn(async () => {
      await this.records.removeBefore(oldestKept, this.loaded);
      await this.queue.sweep(this.synced.answeredThrough);
      const {trail} = this.synced;
      const first = await this.trailRows.firstSince(trail, oldestKept);
      if (first > trail.first) {
        await this.commit({trail: {...trail, first}});
      }
      await this.trailRows.removeOutside(this.synced.trail);
    });
  }

  isNewer(record) {
    return record.seq > (this.replica.confirmed.get(keyOf(record))?.seq ?? 0);
  }

  /** A piece fits if it was `asked` for at the trail's end, or ends there itself. */
  withPiece(piece, write) {
    return this.inTurn(async () => {
      const {mark} = this.synced.trail;
      const isHeld = !piece || piece.mark === mark;
      const fits = isHeld || piece.asked === mark;
      if (fits) {
        await write(isHeld ? [] : [piece]);
      }
      return fits;
    });
  }

  async commit({
    records = [],
    forgotten = [],
    pieces = [],
    finished,
    ...fields
  }) {
    const {trail, pages, lastPage} = this.trailRows.extended(
      fields.trail ?? this.synced.trail,
      pieces,
    );
    const loaded = [
      ...differenceBy(this.loaded, forgotten, records, keyOf),
      ...records.filter(canEnd),
    ];
    const synced = {...this.synced, ...fields, trail, ...listsOf(loaded)};
    await this.records.save({
      records,
      removed: forgotten,
      lastRows: [...pages, ['synced', synced]],
    });
    Object.assign(this, {synced, loaded});
    this.trailRows.lastPage = lastPage;
    const shown = records.map(record => this.asShown(record));
    this.update({records: shown, forgotten, finished});
  }

  /** Reuses the objects that are on screen, so that an unchanged record is not drawn again. */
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
