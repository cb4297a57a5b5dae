import uniq from 'lodash/uniq.js';
import {daysTouchedBy, figuresOfDay} from '../../src/domain/reports/days.js';
import {addFigures} from '../../src/domain/reports/figures.js';
import {cellText} from '../../src/domain/reports/tables/cells.js';
import {reportTables} from '../../src/domain/reports/tables/index.js';

export const FIRST_DAY = '2027-03-10';

export const daysOf = till =>
  uniq(till.list('order').flatMap(daysTouchedBy)).sort();

/** The report that a till works out from its own orders. */
export function reportOn(till, from = FIRST_DAY, to = from) {
  const days = daysOf(till).filter(day => day >= from && day <= to);
  const figures = addFigures(
    days.map(day => figuresOfDay(till.list('order'), day)),
  );
  return {from, to, tables: reportTables(figures, till.settings, till.format)};
}

/** For each table's key, its rows and footer as lines like "Cash | 1 | 5.00". */
export const linesOf = ({tables}, format) =>
  Object.fromEntries(
    tables.map(({key, rows, footer}) => [
      key,
      [...rows, ...footer].map(cells =>
        cells
          .map(cell => cellText(cell, format))
          .filter(Boolean)
          .join(' | '),
      ),
    ]),
  );

export const shownOn = (till, ...range) =>
  linesOf(reportOn(till, ...range), till.format);
