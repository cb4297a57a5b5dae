import partition from 'lodash/partition.js';
import union from 'lodash/union.js';
import {conflictText} from '../../localization/conflicts.js';
import {withLinesChanged} from '../orders/lines.js';
import {takeUnits, unitsBeyond} from '../orders/origins.js';
import {relatedOrders} from '../orders/related.js';
import {isEditable} from '../orders/status.js';
import {isBilled} from '../totals.js';

function missingUnits(current, bill) {
  const [billed, voided] = partition(current.lines, isBilled);
  const [shownBilled, shownVoided] = partition(bill.lines, isBilled);
  const unseenVoids = unitsBeyond(
    voided.filter(line => !line.isBilledElsewhere),
    shownVoided,
  );
  const missing = unitsBeyond(shownBilled, billed);
  missing.forEach((qty, id) =>
    missing.set(id, qty - Math.max(unseenVoids.get(id) ?? 0, 0)),
  );
  return missing;
}

/** What was voided unseen on another bill is billed here, so that bill must not bill it too. */
function claimVoided(tx, others, missing) {
  const isClaimed = line => line.voided && missing.get(line.originId) > 0;
  for (const other of others.map(({id}) => tx.order(id))) {
    const claimed = other.lines.filter(isClaimed);
    if (claimed.length > 0 && isEditable(other)) {
      tx.save(withLinesChanged(other, claimed, {isBilledElsewhere: true}));
    }
  }
}

/**
 * Takes back, and returns, the lines and payments that were moved or merged to other bills unseen,
 * so that nothing is billed twice. Refuses if such a bill is already settled.
 */
export function reclaim(tx, current, bill, isSeenPayment) {
  const missing = missingUnits(current, bill);
  const voidedIds = bill.lines.filter(line => line.voided).map(({id}) => id);
  const reclaimed = {lines: [], payments: []};
  const others = relatedOrders(tx, current, bill.movedFrom);
  for (const other of others) {
    const {taken, left} = takeUnits(other.lines, missing);
    const [payments, theirs] = partition(other.payments, isSeenPayment);
    if (taken.length + payments.length === 0) {
      continue;
    }
    if (!isEditable(other)) {
      tx.refuse('settledElsewhere', conflictText.settledElsewhere);
    }
    const lines = left.filter(
      line => !(line.voided && voidedIds.includes(line.id)),
    );
    const isEmptied = lines.length + theirs.length === 0;
    tx.save({
      ...other,
      lines,
      payments: theirs,
      movedFrom: union(other.movedFrom, [current.id]),
      ...(isEmptied && {status: 'dropped'}),
    });
    reclaimed.lines.push(...taken);
    reclaimed.payments.push(...payments);
  }
  claimVoided(tx, others, missing);
  return reclaimed;
}
