import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import {PARENTS} from './records.js';

const STEPS = {top: -Infinity, up: -1, down: 1};

/** All records of a kind: products category by category, tables area by area. */
export function arrangedRecords(kind, list) {
  const parent = PARENTS[kind];
  if (!parent) {
    return list(kind);
  }
  const byParent = groupBy(list(kind), parent.field);
  return list(parent.kind).flatMap(({id}) => byParent[id] ?? []);
}

export function areSiblings(kind, one, other) {
  const field = PARENTS[kind]?.field;
  return Boolean(one && other) && (!field || one[field] === other[field]);
}

/**
 * The writes that move a record 'up', 'down' or to the 'top' among its siblings.
 * Their own sort values are handed round, so that one step costs two writes.
 */
export function sortsAfterMove(kind, id, move, list) {
  const moved = list(kind).find(record => record.id === id);
  const siblings = list(kind).filter(other => areSiblings(kind, moved, other));
  const from = siblings.indexOf(moved);
  const to = clamp(from + STEPS[move], 0, siblings.length - 1);
  const arranged = [...siblings];
  arranged.splice(to, 0, ...arranged.splice(from, 1));
  let sort = -1;
  return arranged.flatMap((record, index) => {
    sort = Math.max(siblings[index].sort, sort + 1);
    return record.sort === sort ? [] : [{id: record.id, sort}];
  });
}
