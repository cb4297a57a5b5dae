import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import {agree, canFollow, CLOCK_TOLERANCE_MS, JUMP_MS} from '../clocks.js';

// A smaller difference from the server is the network's delay.
const DELAY_MS = 2000;
const MOST_GAPS = 100;

const NEVER_SET = {
  at: null, // The last time known
  offset: 0, // What to add to the device's own clock
  heardAt: null, // When the server last confirmed the time
  heardOffset: 0, // And the offset then
  gaps: [], // Since then: `{from, ms, isGuess}`, where `from` is the next change's number
  errors: [], // Of waiting changes: `{from, through, shiftMs, isSure}`
};

/** The gaps that can have put the time out by `shiftMs`. An error lasts from its gap on. */
function gapsToBlame(gaps, shiftMs) {
  if (shiftMs > 0) {
    return gaps.filter(gap => gap.isGuess);
  }
  const exact = gaps.findLast(gap => agree(gap.ms, -shiftMs));
  return exact ? [exact] : gaps.filter(gap => gap.ms > -shiftMs);
}

/** Only the changes after the last suspect gap are known to be out by just `shiftMs`. */
function errorsOf(gaps, shiftMs, {first, next}) {
  const blamed = gapsToBlame(gaps, shiftMs);
  const suspects = blamed.length > 0 ? blamed : [gaps[0] ?? {from: first}];
  return suspects
    .map(({from}, index) => ({
      from,
      through: (suspects[index + 1]?.from ?? next) - 1,
      shiftMs,
      isSure: index === blamed.length - 1 || gaps.length === 1,
    }))
    .filter(({from, through}) => through >= Math.max(from, first));
}

/**
 * A device's time: the server's, carried on by the `steady` clock, which nobody can set. That
 * one stops while the device sleeps and ends with the app, so only the device's own clock can
 * measure such a gap. It is believed if it can be right, and checked when the server next answers.
 * `queue()` gives the numbers of the `first` unanswered change and of the `next` to be made.
 */
export class Timekeeper {
  constructor(clock) {
    this.clock = clock;
    this.open({}, () => ({first: 1, next: 1}));
  }

  open(stored, queue) {
    this.state = {...NEVER_SET, ...stored};
    this.queue = queue;
    this.lead = null; // The time less the steady clock
    this.serverAheadMs = 0; // Of a server whose clock its devices have overruled
    this.gapCount = 0;
  }

  now() {
    const [own, steady] = [this.clock.now(), Math.round(this.clock.steady())];
    const {at, offset} = this.state;
    const isRunning = this.lead !== null;
    const earliest = isRunning ? steady + this.lead : (at ?? own + offset);
    if (!isRunning || Math.abs(own + offset - earliest) > JUMP_MS) {
      this.crossGap(own, earliest);
      this.lead = own + this.state.offset - steady;
    }
    this.state.at = own + this.state.offset;
    return this.state.at;
  }

  crossGap(own, earliest) {
    const {offset, heardOffset, gaps} = this.state;
    // A clock that was wrong may have been put right, or back to what it was.
    const readings = [offset, heardOffset, 0].map(each => own + each);
    const believed =
      readings.find(time => Math.abs(time - earliest) <= JUMP_MS) ??
      readings.find(time => canFollow(time, earliest));
    const time = Math.max(believed ?? earliest, earliest);
    const isGuess = believed === undefined;
    const gap = {from: this.queue().next, ms: time - earliest, isGuess};
    const spare =
      gaps.length >= MOST_GAPS &&
      minBy(gaps.slice(1), each => (each.isGuess ? Infinity : each.ms));
    this.state.gaps = [...gaps.filter(each => each !== spare), gap];
    this.state.offset = time - own;
    this.gapCount += 1;
  }

  /** Whether the time has rested on the device's own clock since the server confirmed it. */
  get isInDoubt() {
    this.now();
    return this.state.gaps.length > 0;
  }

  /** The time if the device never slept, and its clock was set ahead each time. */
  earliestNow() {
    return this.now() - sumBy(this.state.gaps, 'ms');
  }

  /** What the server is told. `weight` is how far this device's own clock has earned trust. */
  reading() {
    const now = this.now();
    const {offset, heardAt, heardOffset, gaps} = this.state;
    const expected = now + this.serverAheadMs;
    const wasRight =
      heardAt !== null && agree(offset, 0) && agree(heardOffset, 0);
    const isSure = gaps.length === 0 || !canFollow(expected, heardAt);
    const weight = wasRight ? 1 + Number(isSure) : 0;
    return {own: now - offset, expected, weight};
  }

  expectServerAt(serverNow) {
    this.serverAheadMs = serverNow - this.now();
  }

  /** Takes the time from the server, and notes which waiting changes it shows to be misdated. */
  confirm(time) {
    const shiftMs = time - this.now();
    const queue = this.queue();
    const {gaps, errors} = this.state;
    const offset =
      this.state.offset + (Math.abs(shiftMs) > DELAY_MS ? shiftMs : 0);
    const isWrong = Math.abs(shiftMs) > CLOCK_TOLERANCE_MS;
    this.state = {
      at: time,
      offset,
      heardAt: time,
      heardOffset: offset,
      gaps: [],
      errors: [
        ...errors.filter(({through}) => through >= queue.first),
        ...(isWrong ? errorsOf(gaps, shiftMs, queue) : []),
      ].slice(-MOST_GAPS),
    };
    this.lead = this.clock.now() + offset - Math.round(this.clock.steady());
  }
}
