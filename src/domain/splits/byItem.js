import keyBy from 'lodash/keyBy.js';
import sum from 'lodash/sum.js';
import {splitText} from '../../localization/split.js';
import {roundAllToStep} from '../money.js';
import {addUp, billStep, billedLines, roundedTo} from '../totals.js';
import {shareLine} from './figures.js';
import {partOfLine, quantityOf, shareQuantity} from './quantity.js';

/** A line's pieces, each with the position of its bill. */
function piecesOf(line, figures, parts) {
  const positions = parts.flatMap((part, position) =>
    part > 0 ? [position] : [],
  );
  if (positions.length === 1) {
    return [{position: positions[0], line, figures}];
  }
  const weights = positions.map(position => parts[position]);
  const quantities = shareQuantity(quantityOf(line), weights);
  return shareLine(line, figures, weights).map((part, index) => ({
    position: positions[index],
    line: partOfLine(line, quantities[index]),
    figures: part,
  }));
}

function withRounding(order, bills) {
  const totals = roundAllToStep(
    bills.map(bill => bill.totals.totalCents),
    billStep(order),
    order.totals.totalCents,
  );
  return bills.map((bill, index) => ({
    ...bill,
    totals: roundedTo(bill.totals, totals[index]),
  }));
}

/** `placements` gives each line's `parts`: how much of it each bill takes. */
export function splitByItem(order, placements) {
  const lines = billedLines(order);
  const placed = keyBy(placements, 'lineId');
  const unplaced = lines.find(line => !sum(placed[line.id]?.parts));
  if (unplaced) {
    return {error: splitText.notPlaced(unplaced.name)};
  }
  const byPosition = [];
  lines.forEach((line, index) =>
    piecesOf(line, order.totals.lines[index], placed[line.id].parts).forEach(
      piece => (byPosition[piece.position] ??= []).push(piece),
    ),
  );
  const bills = byPosition.filter(Boolean).map(pieces => {
    const own = pieces.map(piece => piece.line);
    const figures = pieces.map(piece => piece.figures);
    return {
      position: pieces[0].position,
      lines: own,
      totals: addUp(own, figures),
    };
  });
  return {bills: withRounding(order, bills)};
}
