/** How long further taps in the same place are ignored, from when the first is painted. */
export const REST_MS = 700;

/** How far a finger may wander between the halves of a double tap. */
export const REACH = 32;

let last;

function frameOf(control) {
  const {x, y, width, height} = control.getBoundingClientRect();
  return [x, y, width, height].join();
}

/** Whether a tap comes too soon after the last, and too near it. */
export const isSecondHalf = tap =>
  last !== undefined &&
  tap.downAt - last.upAt < REST_MS &&
  Math.hypot(tap.x - last.x, tap.y - last.y) < REACH;

/** The same key, tile or stepper again, or the neighbour of one that has not moved. */
function isDeliberate(tap) {
  if (!last.repeats || !tap.repeats) {
    return false;
  }
  return tap.control === last.control
    ? tap.repeats === last.repeats
    : tap.layer === last.layer && frameOf(last.control) === last.frame;
}

/**
 * Whether a tap should act. The second half of a double tap does not: it would repeat the
 * first, or press what has taken its place. The times are the events' own, which a busy
 * device does not stretch.
 */
export function admitTap(tap) {
  if (isSecondHalf(tap) && !isDeliberate(tap)) {
    return false;
  }
  last = tap;
  tap.frame = tap.repeats && frameOf(tap.control);
  // Start the pause when the result is painted, so that a slow device still catches the second tap.
  const admittedAt = performance.now();
  requestAnimationFrame(() => (tap.upAt += performance.now() - admittedAt));
  return true;
}
