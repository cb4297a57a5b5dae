import range from 'lodash/range';
import {FIRST_COUNTERS} from 'domain/orders/numbering';

const NOTHING_MADE = {number: 0, counters: FIRST_COUNTERS};

const changeKey = number => `change/${number}`;

/** The durable side of the queue: a row per change, stored with the counters that it used. */
export class ChangeQueue {
  /** `copy` reads and writes the counters where a power cut cannot undo them. */
  constructor(rows, {copy, onStored, onLost}) {
    Object.assign(this, {rows, copy, onStored, onLost});
    this.unstored = [];
  }

  /** Returns the changes that the server has not answered. */
  async load(answeredThrough) {
    const [[made = NOTHING_MADE], copied] = await Promise.all([
      this.rows.read(['made']),
      this.copy.read(),
    ]);
    this.stored = copied?.number > made.number ? copied : made;
    const numbers = range(answeredThrough + 1, made.number + 1, 1);
    // Numbers that were skipped after a power cut have no row.
    return (await this.rows.read(numbers.map(changeKey))).filter(Boolean);
  }

  /** Call it before changes leave the device, so that the server never sees a number twice. */
  async copyCounters() {
    const {stored} = this;
    if (this.copied !== stored) {
      await this.copy.write(stored);
      this.copied = stored;
    }
  }

  /** The number and counters after the newest change, stored or not. */
  get made() {
    return this.unstored.at(-1)?.made ?? this.stored;
  }

  /** A change that moves money is being stored, and nothing may show until it is. */
  get holdsBackScreen() {
    return this.unstored.some(entry => entry.storeFirst);
  }

  /**
   * Resolves once the change, and the `extraRows` that go with it, are on disk. One that
   * `waitsForNext` is stored in one write with the next, which must follow at once.
   */
  append(change, {counters, extraRows, storeFirst, waitsForNext}) {
    return new Promise((resolve, reject) => {
      const made = {number: change.number, counters};
      const rows = [[changeKey(change.number), change], ...extraRows];
      this.unstored.push({
        change,
        made,
        rows,
        storeFirst,
        waitsForNext,
        resolve,
        reject,
      });
      if (this.nextWrite().at(-1)?.change === change) {
        this.storeAll();
      }
    });
  }

  nextWrite() {
    const last = this.unstored.findIndex(entry => !entry.waitsForNext);
    return this.unstored.slice(0, last + 1);
  }

  async storeAll() {
    while (this.unstored.length > 0) {
      const entries = this.nextWrite();
      const {made} = entries.at(-1);
      const rows = entries.flatMap(entry => entry.rows);
      try {
        await this.rows.write([...rows, ['made', made]]);
      } catch (error) {
        // Later changes were made on top of this one, so they fall with it.
        const lost = this.unstored.splice(0);
        this.onLost(lost.map(entry => entry.change));
        lost.forEach(entry => entry.reject(error));
        return;
      }
      this.stored = made;
      this.unstored.splice(0, entries.length);
      const isLast = this.unstored.length === 0;
      this.onStored();
      entries.forEach(entry => entry.resolve());
      // A change made from within `onStored` has started a loop of its own.
      if (isLast) {
        return;
      }
    }
  }

  discard(changes) {
    return this.rows.remove(changes.map(({number}) => changeKey(number)));
  }

  /** Clears the rows that a crash left behind between an answer and its `discard`. */
  async sweep(answeredThrough) {
    const keys = await this.rows.keysStartingWith(changeKey(''));
    await this.rows.remove(
      keys.filter(key => Number(key.split('/')[1]) <= answeredThrough),
    );
  }
}
