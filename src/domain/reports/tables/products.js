import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import {reportText} from '../../../localization/reports.js';
import {dishName, sharedNames} from '../../menu/naming.js';
import {addRow, noFigures, rowsOf} from '../figures.js';

/** A row for each name. Different products of one name are shown with their category, as on a bill. */
export function productRows(figures) {
  const rows = rowsOf(figures, 'products').map(row => ({
    ...row,
    categoryName: row.categoryName || reportText.rows.offMenu,
  }));
  // A product that changed category still counts as one product.
  const byProduct = Object.values(
    groupBy(rows, row => `${row.id} ${row.name}`),
  );
  const shared = sharedNames(byProduct.map(each => minBy(each, 'key')));
  const joined = noFigures();
  for (const ofProduct of byProduct) {
    const hasNamesake = ofProduct.some(row => row.namesakeLines > 0);
    for (const row of ofProduct) {
      const name = dishName({...row, hasNamesake}, shared);
      addRow(joined, 'products', name, {...row, name, key: name});
    }
  }
  return rowsOf(joined, 'products');
}
