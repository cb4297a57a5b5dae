import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import {receiptText} from '../../localization/printing.js';
import {dishName, namedOptions, sharedNames} from '../menu/naming.js';
import {lineDiscountText, quantityText} from '../orders/lineText.js';
import {lineCents, unitCents} from '../pricing.js';
import {byShare} from '../splits/shares.js';
import {taxKey} from '../totals.js';
import {detail, textRow} from './document.js';
import {taxLetters} from './taxTable.js';

const MODIFIER_FILTERS = {
  all: () => true,
  'priced only': modifier => modifier.priceDeltaCents !== 0,
  none: () => false,
};

function modifierText({name, priceDeltaCents: cents}, format) {
  return cents
    ? `${name} ${cents > 0 ? '+' : ''}${format.amount(cents)}`
    : name;
}

function combined(items, settings) {
  const likeness = line =>
    JSON.stringify(
      line.share || line.discount || !settings['receipt.combineLines']
        ? [line.id]
        : [
            line.name,
            line.unitPriceCents,
            line.modifiers,
            line.taxes.map(taxKey),
            settings['receipt.showNotes'] && line.note,
          ],
    );
  return Object.values(groupBy(items, likeness)).map(alike => ({
    ...alike[0],
    qty: sumBy(alike, 'qty'),
    grossCents: sumBy(alike, 'grossCents'),
  }));
}

function rowsOf(item, totals, {settings, format}) {
  const letters = settings['receipt.taxTable'] ? taxLetters(item, totals) : '';
  const showsUnit =
    settings['receipt.showUnitPrice'] && (item.qty > 1 || item.share);
  return [
    textRow(item.name, {
      lead: quantityText(item),
      amount: `${format.amount(item.grossCents)} ${letters}`.trim(),
    }),
    ...namedOptions(item)
      .filter(MODIFIER_FILTERS[settings['receipt.modifiers']])
      .map(modifier => detail(modifierText(modifier, format))),
    showsUnit && detail(receiptText.each(format.amount(unitCents(item)))),
    settings['receipt.showNotes'] && detail(item.note),
    item.discount && detail(lineDiscountText(item.discount, format)),
  ];
}

/**
 * The lines that `totals` has figures for. What the bill shares with others stands at its own
 * price, above the bill's share of it. The shares and the other items add up to the subtotal.
 */
export function itemRows(bill, context) {
  const {settings, format} = context;
  const {lines, totals} = bill;
  const figures = keyBy(totals.lines, 'id');
  const billedCents = line => figures[line.id].grossCents;
  const isFree = item => item.menuPriceCents === 0 && item.grossCents === 0;
  const namesakes = sharedNames(lines);
  const rowsFor = (some, centsOf) => {
    const items = some
      .map(line => ({
        ...line,
        name: dishName(line, namesakes),
        grossCents: centsOf(line),
      }))
      .filter(item => settings['receipt.showFreeItems'] || !isFree(item));
    return combined(items, settings).flatMap(item =>
      rowsOf(item, totals, context),
    );
  };
  const shareRows = ({label, lines: whole, cents}) => {
    const rows = rowsFor(whole, lineCents);
    const amount = format.amount(cents);
    return [...rows, rows.length > 0 && textRow(label, {amount, isBold: true})];
  };
  const {shares, own} = byShare(
    bill,
    lines.filter(line => figures[line.id]),
  );
  return [...shares.flatMap(shareRows), ...rowsFor(own, billedCents)];
}
