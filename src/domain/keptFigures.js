import {isSameData} from './sameData.js';
import {addUp, billedLines, roundedTo, unroundedCents} from './totals.js';

// Lines that change bills would round differently there, and what the guests owe would gain or
// lose cents. So a bill keeps the figures that its lines had, until a price on it changes.

/** The `keptFigures` that turn a bill's `priced` totals into the `kept` ones, if they differ. */
export function figuresToKeep(priced, kept) {
  const lines = priced.lines
    .map((figures, index) => ({priced: figures, kept: kept.lines[index]}))
    .filter(pair => !isSameData(pair.priced, pair.kept));
  const {totalCents} = kept;
  return lines.length > 0 || totalCents !== priced.totalCents
    ? {pricedCents: unroundedCents(priced), totalCents, lines}
    : null;
}

/** The bill's kept totals while it is `priced` as it was when it kept them, or else `priced`. */
export function keptOrPriced(order, priced) {
  const {keptFigures} = order;
  if (keptFigures?.pricedCents !== unroundedCents(priced)) {
    return priced;
  }
  const figures = [...priced.lines];
  const places = new Map(figures.map(({id}, index) => [id, index]));
  for (const pair of keptFigures.lines) {
    const index = places.get(pair.priced.id);
    if (!isSameData(priced.lines[index], pair.priced)) {
      return priced;
    }
    figures[index] = pair.kept;
  }
  return roundedTo(addUp(billedLines(order), figures), keptFigures.totalCents);
}
