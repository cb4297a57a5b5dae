// A span `{from, to}` is the run of a list's rows that is drawn.
import sortedIndex from 'lodash/sortedIndex.js';

const ROWS_ABOVE = 9;
const MOST_ROWS_TO_STEP = 25;

/** Where each row starts, and last where the list ends. */
export function edgesOf(rows, lengthOf) {
  let end = 0;
  return [0, ...rows.map(row => (end += lengthOf(row)))];
}

/** The rows in the viewport, and half a viewport to each side. */
export const spanAround = (edges, {offset, size}, pageSize) => ({
  from: Math.max(sortedIndex(edges, offset - size / 2) - 1, 0),
  to: Math.max(sortedIndex(edges, offset + size * 1.5), pageSize),
});

/** Stretches a span to a row. To reach one far away at once, it folds the rows before it. */
export function spanReaching(span, index, pageSize) {
  if (index < 0 || (index >= span.from && index < span.to)) {
    return span;
  }
  const isNear = index >= span.to && index < span.to + MOST_ROWS_TO_STEP;
  return {
    from: isNear ? span.from : Math.max(index - ROWS_ABOVE, 0),
    to: Math.max(index + 1, pageSize),
  };
}
