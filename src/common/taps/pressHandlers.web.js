import {admitTap} from './tapGuard';
import {shieldPlaceOf} from './tapShield.web';

const SLACK_PX = 8;
const GLIDE_MS = 200;
// The pressed look waits this long, or it would flash whenever a finger starts to scroll.
const SHOW_AFTER_MS = 40;

// The current press. If it `isPlain` it acts on touchend; otherwise it waits for the browser's click.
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
  // Wait for the click if the touch may only stop a scroll, or if a field needs the click to blur.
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

/** A plain tap acts on touchend, which skips the mouse events that a browser sends before a click. */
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
