import sumBy from 'lodash/sumBy.js';
import {keyOf} from '../../src/domain/records/kinds.js';
import {selectByKeys, selectHeadsByKeys, trackNeeds} from './queries.js';
import {inSlowLane} from './slowLane.js';

// A head is a row with the `bytes` of its record, and its `json` only if that is short.

/** How much is read or sent at a stretch. */
export const PORTION_BYTES = 2_000_000;
const PORTION_ROWS = 2000;

/** The first heads that fit in a portion, and at least one. */
export function firstPortion(heads) {
  let count = 0;
  for (let bytes = 0; count < Math.min(heads.length, PORTION_ROWS); count++) {
    bytes += heads[count].bytes;
    if (bytes > PORTION_BYTES && count > 0) {
      break;
    }
  }
  return heads.slice(0, count);
}

export const isOnePortion = rows =>
  sumBy(rows, ({json}) => json.length) <= PORTION_BYTES;

/** The heads of the records among these `[kind, id]` pairs, in their order. */
export async function readHeads(db, outletId, keys) {
  const found = (await selectHeadsByKeys(db, outletId, keys)?.execute()) ?? [];
  const byKey = new Map(found.map(head => [keyOf(head), head]));
  return keys.flatMap(([kind, id]) => byKey.get(keyOf({kind, id})) ?? []);
}

/** The whole rows of these heads. One that was written meanwhile is the newer. */
export async function rowsOfHeads(db, outletId, heads) {
  const keys = heads.filter(({json}) => !json).map(({kind, id}) => [kind, id]);
  const rows = (await selectByKeys(db, outletId, keys)?.execute()) ?? [];
  const byKey = new Map(rows.map(row => [keyOf(row), row]));
  return heads.map(head => (head.json ? head : byKey.get(keyOf(head))));
}

/** Yields `work(portion)` for each portion of the heads, giving way before all but the first. */
export async function* inPortions(heads, work) {
  for (let done = 0; done < heads.length;) {
    const portion = firstPortion(heads.slice(done, done + PORTION_ROWS));
    yield await (done === 0 ? work(portion) : inSlowLane(() => work(portion)));
    done += portion.length;
  }
}

export async function forEachPortion(heads, work) {
  const steps = inPortions(heads, work);
  for (let step = {}; !step.done;) {
    step = await steps.next();
  }
}

/** Yields the rows of any number of records, a portion at a time. */
export async function* readInPortions(db, outletId, keys) {
  const heads = await readHeads(db, outletId, keys);
  yield* inPortions(heads, portion => rowsOfHeads(db, outletId, portion));
}

/** Yields the rows of these heads a portion at a time, and then those that they need, however deep. */
export async function* readWithNeeded(db, outletId, first) {
  const neededBy = trackNeeds(first);
  for (let heads = first; heads.length > 0;) {
    const needed = [];
    yield* inPortions(heads, async portion => {
      const rows = await rowsOfHeads(db, outletId, portion);
      needed.push(neededBy(rows));
      return rows;
    });
    heads = await readHeads(db, outletId, needed.flat());
  }
}
