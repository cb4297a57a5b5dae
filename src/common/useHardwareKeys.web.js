import {useLayoutEffect} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useIsOnTop} from './layers';

const listeners = [];

// After Tab, Enter belongs to the control that has the focus.
let isTabbing = false;

function dispatchKey(event) {
  const isForBrowser = event.ctrlKey || event.metaKey || event.altKey;
  const isInField = event.target.matches?.('input, textarea');
  isTabbing ||= event.key === 'Tab';
  if (isForBrowser || isInField || (isTabbing && event.key === 'Enter')) {
    return;
  }
  const handle = listeners
    .map(handlerFor => handlerFor(event.key))
    .findLast(Boolean);
  if (!handle) {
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
