import {useLayoutEffect} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useIsOnTop} from 'common/overlays/layers';

const FIELDS = 'input, textarea';
const CHARACTER = /^\S$/u;

const listeners = [];

// After Tab, Enter belongs to the control that has the focus.
let isTabbing = false;

const newestSheet = () => [...document.querySelectorAll('[aria-modal]')].at(-1);

// The focus trap of a covered sheet stays on for a moment. Stop it taking the new sheet's focus.
function keepFocusInNewestSheet(event) {
  if (event.target.matches?.(FIELDS) && newestSheet()?.contains(event.target)) {
    event.stopPropagation();
  }
}

/** What is typed in a sheet with one text field goes there, as if Tab had led to it. */
function enterSoleField() {
  const fields = newestSheet()?.querySelectorAll(FIELDS);
  if (fields?.length === 1) {
    fields[0].focus();
    fields[0].select();
  }
}

function dispatchKey(event) {
  const isForBrowser = event.ctrlKey || event.metaKey || event.altKey;
  const isForField = event.target.matches?.(FIELDS) && event.key !== 'Escape';
  isTabbing ||= event.key === 'Tab';
  if (isForBrowser || isForField || (isTabbing && event.key === 'Enter')) {
    return;
  }
  const handle = listeners
    .map(handlerFor => handlerFor(event.key))
    .findLast(Boolean);
  if (!handle) {
    if (CHARACTER.test(event.key)) {
      enterSoleField();
    }
    return;
  }
  isTabbing = false;
  event.preventDefault();
  event.stopPropagation();
  // A held Enter must not also confirm whatever comes next.
  if (!event.repeat || event.key === 'Backspace') {
    handle();
  }
}

window.addEventListener('keydown', dispatchKey, true);
window.addEventListener('focus', keepFocusInNewestSheet, true);
window.addEventListener('pointerdown', () => (isTabbing = false), true);

/** Runs `handlers[event.key]` while no sheet covers the caller and no field is being typed in. */
export function useHardwareKeys(handlers) {
  const isOnTop = useIsOnTop();
  const handlerFor = useLatestCallback(key => isOnTop && handlers[key]);
  useLayoutEffect(() => {
    listeners.push(handlerFor);
    return () => {
      listeners.splice(listeners.indexOf(handlerFor), 1);
    };
  }, [handlerFor]);
}
