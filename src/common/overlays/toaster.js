import minBy from 'lodash/minBy.js';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 7000;

// Best first. A toast in the first two shifts nothing on the screen.
const PLACE_KINDS = ['overSheet', 'title', 'row', 'top'];

const places = new Set();
const watchers = new Set();
let current = null;

const announce = () => watchers.forEach(onChange => onChange());

export function watchToasts(onChange) {
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}

/** Offers a `{kind}` of place for toasts, until what this returns is called. */
export function offerPlace(place) {
  places.add(place);
  announce();
  return () => {
    places.delete(place);
    announce();
  };
}

/** The toast that `place` should show, if it is the best of those that have room for it. */
export function toastFor(place) {
  if (!current) {
    return null;
  }
  const roomy = [...places].filter(each => !current.tooSmall.has(each));
  // Between two places of one kind, the later wins.
  const best = minBy(roomy.reverse(), ({kind}) => PLACE_KINDS.indexOf(kind));
  return best === place ? current : null;
}

export function passOn(toast, place) {
  toast.tooSmall.add(place);
  announce();
}

export function dismiss(toast) {
  if (current === toast) {
    current = null;
    announce();
  }
}

/** The service through which sagas show a toast. */
export function createToaster() {
  current = null;
  return {
    show(toast) {
      const duration = toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
      current = {...toast, until: Date.now() + duration, tooSmall: new Set()};
      announce();
    },
  };
}
