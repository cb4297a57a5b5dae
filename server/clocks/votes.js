import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';
import {MINUTE_MS} from '../../src/domain/calendar.js';
import {agree, JUMP_MS} from '../../src/domain/clocks.js';
import {clockText} from '../../src/localization/clocks.js';

// Devices vote each minute. This is under the tolerance, so a jump of our clock voids all votes.
const VOTE_LASTS_MS = 3 * MINUTE_MS;
const SERVER_WEIGHT = 1;

const weightOf = votes => sumBy(votes, 'weight');

/**
 * A device that was outvoted keeps its say, for when others come to agree with it. One whose
 * clock has moved since its last vote has none: had it been ours, that vote would be void.
 */
function weightAfter(earlier, aheadMs, claimed) {
  if (!earlier) {
    return claimed;
  }
  return agree(earlier.aheadMs, aheadMs)
    ? Math.max(claimed, earlier.weight)
    : 0;
}

function disputeAmong(votes) {
  const sideOf = aheadMs => votes.filter(vote => agree(vote.aheadMs, aheadMs));
  const ours = sideOf(0);
  const others = votes.filter(vote => !agree(vote.aheadMs, 0));
  const theirs = maxBy(
    others.map(({aheadMs}) => sideOf(aheadMs).filter(v => !ours.includes(v))),
    side => weightOf(side) + side.length / (votes.length + 1),
  );
  if (!theirs) {
    return null;
  }
  const isOverruled = weightOf(theirs) > weightOf(ours) + SERVER_WEIGHT;
  return isOverruled || theirs.length > ours.length
    ? {aheadMs: maxBy(theirs, 'weight').aheadMs, isOverruled}
    : null;
}

/**
 * Holds the server's clock against those of each outlet's devices. A dispute is
 * `{aheadMs, isOverruled}`: most of them differ from it, and perhaps with enough weight that the
 * outlet goes by their time.
 */
export function createClockVotes(clock, log) {
  const outletOf = memoize(() => ({votes: new Map(), logged: null}));

  function votesOf(outletId) {
    const {votes} = outletOf(outletId);
    const now = clock.now();
    votes.forEach(
      ({at}, id) => Math.abs(now - at) > VOTE_LASTS_MS && votes.delete(id),
    );
    return votes;
  }

  const disputeOf = outletId => disputeAmong([...votesOf(outletId).values()]);

  function logNews(outletId) {
    const outlet = outletOf(outletId);
    const dispute = disputeOf(outletId);
    const isOverruled = dispute?.isOverruled ?? null;
    if (dispute && isOverruled !== outlet.logged) {
      log.warn({outletId}, clockText.logged(clock.now(), dispute));
    }
    outlet.logged = isOverruled;
  }

  return {
    disputeOf,

    /** The time that an outlet goes by. */
    timeAt(outletId) {
      const dispute = disputeOf(outletId);
      return clock.now() - (dispute?.isOverruled ? dispute.aheadMs : 0);
    },

    /** A reading that did not expect our time may have been long on its way, and is not counted. */
    count({outletId, deviceId}, {own, expected, weight}) {
      const at = clock.now();
      if (Math.abs(at - expected) > JUMP_MS) {
        return;
      }
      const votes = votesOf(outletId);
      const aheadMs = at - own;
      votes.set(deviceId, {
        at,
        aheadMs,
        weight: weightAfter(votes.get(deviceId), aheadMs, weight),
      });
      logNews(outletId);
    },
  };
}
