import pickBy from 'lodash/pickBy.js';
import {isSameData} from '../sameData.js';

/** The record once an edit that a restore lost is made again. A field that was changed since stands. */
export const withLostEdit = (current, {was, saved}) => ({
  ...pickBy(current, (value, field) => !isSameData(value, was[field])),
  ...pickBy(saved, (_, field) => isSameData(current[field], was[field])),
});

/** Sales since the restore have moved the count, so a lost recount moves it by its difference. */
export function withLostRecount(current, edit) {
  const {was, saved} = edit;
  return [current, was, saved].every(({count}) => Number.isInteger(count))
    ? {...current, count: current.count + saved.count - was.count}
    : withLostEdit(current, edit);
}
