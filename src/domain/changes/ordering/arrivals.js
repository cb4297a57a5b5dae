import maxBy from 'lodash/maxBy.js';
import union from 'lodash/union.js';
import {orderingText} from '../../../localization/ordering.js';
import {withLinesAdded} from '../../orders/lines.js';
import {reseated} from '../../orders/seats.js';
import {hasPayments} from '../../orders/status.js';
import {takeParcel, withParcelFigures} from '../../orders/transfer.js';
import {taxedFor} from './lineParts.js';

export const allowMove = tx =>
  tx.allow('staff.moveTables', orderingText.moveTitle);

/** Between dine-in and takeaway, taxes are worked out again unless money has been taken. */
export const linesFor = (tx, from, to, lines) =>
  from.type === to.type || hasPayments(from)
    ? lines
    : lines.map(line => taxedFor(tx, to, line));

// Both ends remember a move, so that a late change can follow its line.
export const withArrivals = (tx, target, source, lines) => ({
  ...withLinesAdded(tx, target, lines),
  movedFrom: union(target.movedFrom, source.movedFrom, [source.id]),
});

export const withDepartures = (source, target) => ({
  ...source,
  movedTo: union(source.movedTo, [target.id]),
});

/**
 * Takes `lines` from `source` to `target`, which may differ from how they were saved: the first
 * by cut lines, the second by its charges. Returns both, not yet saved, and the `arrived` lines.
 */
export function passLines(tx, {source, target, lines, seatFor}) {
  const {left, parcel} = takeParcel(tx.order(source.id), source, lines);
  const arrived = reseated(
    linesFor(tx, source, target, parcel.lines),
    seatFor,
  ).map(line => ({...line, skipsBillDiscount: Boolean(target.discount)}));
  const joined = {
    ...withArrivals(tx, target, source, arrived),
    discountApproval: maxBy(
      [target.discountApproval, source.discountApproval],
      'basisPoints',
    ),
  };
  return {
    source: withDepartures(left, target),
    target: withParcelFigures(tx.order(target.id), joined, parcel),
    arrived,
  };
}
