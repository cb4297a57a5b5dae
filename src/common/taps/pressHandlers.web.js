import {admitTap} from './tapGuard';
import {shieldPlaceOf} from './tapShield.web';

const SLACK_PX = 8;
const GLIDE_MS = 200;
// Shown at once, a press would flash under every finger that starts to scroll.
const SHOW_AFTER_MS = 40;

// The press that is under way. Only the browser's click decides on one that is not plain.
let press = {};
let scrolledAt = -Infinity;

const listen = (type, handle) =>
  window.addEventListener(type, handle, {capture: true, passive: true});

function stopHolding() {
  clearTimeout(press.holdTimer);
  clearTimeout(press.showTimer);
  press.button?.removeAttribute('data-pressed');
}

listen('pointerdown', ({target, isPrimary, timeStamp, clientX, clientY}) => {
  stopHolding();
  // A touch may be meant to stop a gliding list, and a field is left only by a click.
  const isGliding = press.hasScrolled && timeStamp - scrolledAt < GLIDE_MS;
  const isTyping = document.activeElement?.matches('input, textarea');
  const button = target.closest('.touchable:enabled');
  const show = () => button?.setAttribute('data-pressed', '');
  press = {
    button,
    clientX,
    clientY,
    downAt: timeStamp,
    isPlain: isPrimary && !isGliding && !isTyping,
    showTimer: setTimeout(show, SHOW_AFTER_MS),
  };
});
listen('pointerup', ({clientX, clientY}) => {
  stopHolding();
  press.isPlain &&=
    Math.hypot(clientX - press.clientX, clientY - press.clientY) < SLACK_PX;
});
listen('pointercancel', () => {
  stopHolding();
  press = {hasScrolled: true};
});
listen('scroll', ({timeStamp}) => (scrolledAt = timeStamp));

const holdHandlers = (onLongPress, delay) => ({
  onPointerDown({button}) {
    if (button === 0) {
      press.holdTimer = setTimeout(() => {
        press.isSpent = true;
        onLongPress();
      }, delay);
    }
  },
  onPointerLeave: stopHolding,
  onContextMenu: event => event.preventDefault(),
});

function act(event, {onPress, repeats, layer}) {
  const {clientX: x, clientY: y, downAt, isSpent} = press;
  const {currentTarget: control, timeStamp: upAt} = event;
  const tap = {control, repeats, layer, x, y, downAt, upAt};
  if (!isSpent && admitTap(tap)) {
    shieldPlaceOf(tap);
    onPress?.(event);
  }
}

/** A plain tap acts as the finger lifts, which spares it the mouse events that lead up to a click. */
export const pressHandlers = ({onLongPress, delayLongPress, ...control}) => ({
  onTouchEnd(event) {
    if (press.isPlain && event.cancelable) {
      press.isPlain = false;
      event.preventDefault();
      act(event, control);
    }
  },
  onClick(event) {
    event.stopPropagation();
    const isByKey = event.detail === 0;
    if (isByKey) {
      control.onPress?.(event);
    } else {
      act(event, control);
    }
  },
  ...(onLongPress && holdHandlers(onLongPress, delayLongPress)),
});
