import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import {receiptText} from '../../localization/printing.js';
import {isSameTax, taxedCents} from '../totals.js';
import {columnsRow} from './document.js';

const letterAt = index => String.fromCharCode('A'.charCodeAt(0) + index);

const bears = (line, tax) => line.taxes.some(own => isSameTax(own, tax));

export const taxLetters = (line, totals) =>
  totals.taxes
    .map((tax, index) => (bears(line, tax) ? letterAt(index) : ''))
    .join('');

/** Net, tax and gross for each rate. */
export function taxTableRows(order, {amount, percent}) {
  const lines = keyBy(order.lines, 'id');
  const rows = order.totals.taxes.map((tax, index) => {
    const netCents = sumBy(order.totals.lines, figures =>
      bears(lines[figures.id], tax)
        ? taxedCents(order, lines[figures.id], figures)
        : 0,
    );
    const cents = [netCents, tax.amountCents, netCents + tax.amountCents];
    return [
      `${letterAt(index)} ${percent(tax.ratePct)}`,
      ...cents.map(each => amount(each)),
    ];
  });
  return rows.length > 0 && [receiptText.taxColumns, ...rows].map(columnsRow);
}
