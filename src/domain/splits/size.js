import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import {limitText} from '../../localization/limits.js';
import {LIMITS} from '../limits.js';
import {billedLines} from '../totals.js';

// Each bill of a split holds a copy of every line that it has a share of. So what a plan would
// cost is worked out first, and one that is too much is refused before any of it is made.

// What its share and its figures add to a line.
const SHARE_SIZE = 300;

const countPositive = parts => sumBy(parts, part => Number(part > 0));

/** How many bills a plan makes, and `copiesOf(line)`: how many of them hold the line. */
function spreadOf({mode, count, amounts, lines}) {
  if (mode !== 'by item') {
    const bills = count ?? amounts.length + 1;
    return {bills, copiesOf: () => bills};
  }
  const placed = keyBy(lines, 'lineId');
  const used = new Set(
    lines.flatMap(({parts}) =>
      parts.flatMap((part, at) => (part > 0 ? at : [])),
    ),
  );
  return {
    bills: used.size,
    copiesOf: line => countPositive(placed[line.id]?.parts),
  };
}

// Measured, since a line that a device sent whole may hold anything.
const measured = value => JSON.stringify(value).length;

/** Why a plan is too much for `order`, whose split already has the bills of `family`, if it is. */
export function splitSizeError(order, plan, family) {
  const {bills, copiesOf} = spreadOf(plan);
  if (family.length + bills > LIMITS.billsPerSplit) {
    return limitText.splitTooOften(LIMITS.billsPerSplit);
  }
  const lines = billedLines(order).map(line => ({
    size: measured(line) + SHARE_SIZE,
    copies: copiesOf(line),
  }));
  const rest = measured({...order, lines: [], totals: null, keptFigures: null});
  const room = LIMITS.splitSize - sumBy(family, measured);
  const needed = bills * rest + sumBy(lines, ({size, copies}) => size * copies);
  return needed > room
    ? limitText.splitTooLarge(Math.floor(room / (rest + sumBy(lines, 'size'))))
    : undefined;
}
