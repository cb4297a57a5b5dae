import {isOnePortion} from '../records/portions.js';
import {inSlowLane} from '../records/slowLane.js';
import {writeOutlet} from '../records/writeOutlet.js';
import {applyBatches} from './applyBatches.js';

/** A batch with what the turns so far have done to it. */
class Progress {
  results = [];
  #keys = new Map();

  constructor(batch) {
    this.rest = batch;
  }

  add({results, rows, isUnfinished, ...answer}) {
    if (answer.isStale) {
      this.answer = answer;
      return;
    }
    const isShort = !isUnfinished && !this.rest.isResumed && isOnePortion(rows);
    if (isShort) {
      this.answer = {...answer, results, rows};
      return;
    }
    this.results.push(...results);
    rows.forEach(({kind, id}) => this.#keys.set(`${kind}/${id}`, [kind, id]));
    const changes = this.rest.changes.slice(results.length);
    this.rest = {...this.rest, changes, isResumed: true};
    if (!isUnfinished) {
      const keys = [...this.#keys.values()];
      this.answer = {...answer, results: this.results, keys};
    }
  }
}

/**
 * Applies batches in order, in as many transactions as their work takes, and gives way between
 * those. Each gets `{epoch, isStale}` or `{epoch, results}` with its `rows`, or with only their
 * `keys` if they may be too much to hold.
 */
export async function applyInTurns(context, outletId, batches) {
  const all = batches.map(batch => new Progress(batch));
  const waiting = () => all.filter(({answer}) => !answer);

  async function takeTurn() {
    const taking = waiting();
    const rests = taking.map(({rest}) => rest);
    const answers = await writeOutlet(context, outletId, ledger =>
      applyBatches(ledger, rests),
    );
    answers.forEach((answer, index) => taking[index].add(answer));
  }

  await takeTurn();
  while (waiting().length > 0) {
    await inSlowLane(takeTurn);
  }
  return all.map(({answer}) => answer);
}
