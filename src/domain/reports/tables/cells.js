import orderBy from 'lodash/orderBy.js';

/*
 * A table is `{key, title, columns, rows, footer, bars?, note?}`. The footer's rows lead from
 * the others to the total, which is its last. A cell is text, or a figure `{type, value}`.
 */

const figure = type => value => ({type, value});

export const money = figure('money');
export const number = figure('number');
export const day = figure('day');
export const instant = figure('instant');
export const hour = value => ({
  type: 'clock',
  value: `${String(value).padStart(2, '0')}:00`,
});

/** The first column names a row. Where room is short, the details go under that name. */
export const columnsOf = (name, figures, details = []) => [
  {title: name, role: 'name'},
  ...details.map(title => ({title, role: 'detail'})),
  ...figures.map(title => ({title, role: 'figure'})),
];

export const largestFirst = (rows, field) =>
  orderBy(rows, [row => row[field] ?? 0, 'name', 'key'], ['desc']);

/** A cell as people in the outlet's region read it. */
export function cellText(cell, format) {
  if (typeof cell === 'string') {
    return cell;
  }
  switch (cell.type) {
    case 'money':
      return format.amount(cell.value);
    case 'day':
      return format.day(cell.value);
    case 'instant':
      return format.dateTime(cell.value);
    case 'clock':
      return format.clock(cell.value);
    default:
      return format.decimal(cell.value);
  }
}
