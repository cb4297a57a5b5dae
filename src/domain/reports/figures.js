import orderBy from 'lodash/orderBy.js';

/*
 * The figures of a day, or of several added up, as plain JSON.
 * `sums[group][key]` is a row of whole numbers, beside whatever names it.
 * `logs[kind]` lists who did what and why, latest first; `sums.logged[kind]` totals them all.
 */

/** Raise this when what a day's figures hold changes, so that servers work them out again. */
export const FIGURES_EDITION = 2;

/** Over more than one day, a log keeps only so many entries. */
export const LONGEST_LOG = 300;

export const noFigures = () => ({sums: {}, logs: {}});

export function addRow({sums}, group, key, row) {
  // Keys come from bills, so none of them may reach a prototype.
  sums[group] ??= Object.create(null);
  const total = sums[group][key];
  if (!total) {
    sums[group][key] = {...row};
    return;
  }
  for (const field in row) {
    if (typeof row[field] === 'number') {
      total[field] = (total[field] ?? 0) + row[field];
    }
  }
}

/** What was renamed has a row under each name, as the bills have it. */
export const addNamedRow = (figures, group, row) =>
  addRow(figures, group, `${row.id} ${row.name}`, row);

export const addTotals = (figures, row) =>
  addRow(figures, 'totals', 'all', row);

export const totalOf = ({sums}, field) => sums.totals?.all[field] ?? 0;

export const rowsOf = ({sums}, group) =>
  Object.entries(sums[group] ?? {}).map(([key, row]) => ({key, ...row}));

export function addEntry(figures, kind, entry) {
  figures.logs[kind] ??= [];
  figures.logs[kind].push(entry);
  addRow(figures, 'logged', kind, {count: 1, cents: entry.cents});
}

export const loggedOf = ({sums}, kind) =>
  sums.logged?.[kind] ?? {count: 0, cents: 0};

export const latestFirst = entries =>
  orderBy(entries, ['at', 'orderId'], ['desc', 'asc']);

/** The figures of periods that do not overlap, as one. */
export function addFigures(periods) {
  if (periods.length === 1) {
    return periods[0];
  }
  const total = noFigures();
  for (const {sums, logs} of periods) {
    for (const [group, rows] of Object.entries(sums)) {
      Object.keys(rows).forEach(key => addRow(total, group, key, rows[key]));
    }
    for (const [kind, entries] of Object.entries(logs)) {
      const all = entries.concat(total.logs[kind] ?? []);
      total.logs[kind] = latestFirst(all).slice(0, LONGEST_LOG);
    }
  }
  return total;
}
