import {REACH, REST_MS} from './tapGuard';

// A clear element over the last tap. It keeps the second half of a double tap from things that are not
// Touchables, such as a text field, which would raise the keyboard.
const shield = Object.assign(document.createElement('div'), {
  className: 'tap-shield',
  onmousedown: event => event.preventDefault(),
  onwheel: () => shield.remove(),
});
Object.assign(shield.style, {
  width: `${2 * REACH}px`,
  height: `${2 * REACH}px`,
});

let frame;
let timer;

function cover({x, y}) {
  Object.assign(shield.style, {left: `${x - REACH}px`, top: `${y - REACH}px`});
  document.body.append(shield);
}

function lift() {
  cancelAnimationFrame(frame);
  clearTimeout(timer);
  shield.remove();
}

const isInReach = ({control, x, y}) =>
  control.contains(document.elementFromPoint(x, y));

// A control that `repeats` is not covered until something else takes its place under the finger.
function watch(tap) {
  if (tap.repeats && isInReach(tap)) {
    frame = requestAnimationFrame(() => watch(tap));
  } else {
    cover(tap);
  }
}

export function shieldPlaceOf(tap) {
  lift();
  frame = requestAnimationFrame(() => {
    timer = setTimeout(lift, REST_MS);
    watch(tap);
  });
}
