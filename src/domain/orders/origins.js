import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import {cutLine, isSent} from '../orders/lines.js';
import {isBilled} from '../totals.js';

// Sending, voiding and moving cut a line differently on each device. All its pieces keep its
// `originId`, so two copies of a bill are compared by the units of each origin.

export const unitsOf = (lines, originId) =>
  sumBy(lines, line => (line.originId === originId ? line.qty : 0));

/**
 * Takes billed units off `lines`, as many of each origin as `wanted` still asks for, and
 * counts them off it. `wanted` is a Map; lines for which `spared` tests hold are taken last.
 */
export function takeUnits(lines, wanted, spared = []) {
  const pieces = new Map();
  for (const line of sortBy(lines.filter(isBilled), spared)) {
    const qty = Math.min(line.qty, wanted.get(line.originId) ?? 0);
    if (qty > 0) {
      wanted.set(line.originId, wanted.get(line.originId) - qty);
      pieces.set(line, cutLine(line, qty));
    }
  }
  return {
    taken: [...pieces.values()].map(([taken]) => taken),
    left: lines
      .map(line => pieces.get(line)?.[1] ?? line)
      .filter(line => line.qty > 0),
  };
}

/** By origin, how many more units `lines` has than `others`. */
export function unitsBeyond(lines, others) {
  const units = new Map();
  for (const {originId, qty} of lines) {
    units.set(originId, (units.get(originId) ?? 0) + qty);
  }
  for (const {originId, qty} of others.filter(line =>
    units.has(line.originId),
  )) {
    units.set(originId, units.get(originId) - qty);
  }
  return units;
}

/**
 * The billed lines, or parts of them, that `others` has no units for. Unsent pieces are chosen
 * first, so that no dish passes for sent that the kitchen never had.
 */
export function linesBeyond(lines, others) {
  const otherIds = new Set(others.map(line => line.id));
  const wanted = unitsBeyond(lines.filter(isBilled), others);
  return takeUnits(lines, wanted, [isSent, line => otherIds.has(line.id)])
    .taken;
}
