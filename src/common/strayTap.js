const DOUBLE_TAP_MS = 300;
const REACH = 24;

let last = {};

/**
 * Whether a tap is the second half of a double tap, on a control that has just taken the
 * place of the first: the dish under "2 guests", or Done under Cash.
 */
export function isStrayTap(tap) {
  const isStray =
    tap.control !== last.control &&
    tap.at - last.at < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) < REACH;
  if (!isStray) {
    last = tap;
  }
  return isStray;
}
