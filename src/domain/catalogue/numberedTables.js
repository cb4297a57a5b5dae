import range from 'lodash/range.js';
import {manageText} from '../../localization/manage.js';

const MOST_AT_ONCE = 200;
const SUGGESTED_RUN = 20;

/** The labels from one number to another that no table has yet. */
export function freeTableLabels(from, to, tables) {
  const taken = new Set(tables.map(table => table.label));
  return range(from, to + 1, 1)
    .map(String)
    .filter(label => !taken.has(label));
}

/** 1–20, or the first such run that still has a free number. */
export function suggestedRun(tables, from = 1) {
  const to = from + SUGGESTED_RUN - 1;
  return freeTableLabels(from, to, tables).length > 0
    ? {from, to}
    : suggestedRun(tables, to + 1);
}

export const tableCountProblem = count =>
  count > MOST_AT_ONCE ? manageText.tables.runTooLong(MOST_AT_ONCE) : undefined;

/** `{value}`: the labels to add for this run; or `{error}`. */
export function checkRun(from, to, tables) {
  const error =
    to < from
      ? manageText.tables.runBackwards
      : tableCountProblem(to - from + 1);
  if (error) {
    return {error};
  }
  const value = freeTableLabels(from, to, tables);
  return value.length > 0 ? {value} : {error: manageText.tables.runTaken};
}
