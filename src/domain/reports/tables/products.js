import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {reportText} from '../../../localization/reports.js';
import {addRow, noFigures, rowsOf} from '../figures.js';

const differ = (rows, field) => uniqBy(rows, field).length > 1;

/** One row for each name. Where different products bear it, one for each of their categories. */
export function productRows(figures) {
  const joined = noFigures();
  for (const rows of Object.values(
    groupBy(rowsOf(figures, 'products'), 'name'),
  )) {
    const isShared = differ(rows, 'id') && differ(rows, 'categoryName');
    for (const {key, ...row} of rows) {
      const category = row.categoryName || reportText.rows.offMenu;
      const name = isShared ? `${row.name} (${category})` : row.name;
      addRow(joined, 'products', name, {...row, name});
    }
  }
  return rowsOf(joined, 'products');
}
