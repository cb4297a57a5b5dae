import {useLayoutEffect} from 'react';
import {useIsOnTop} from './layers';
import {useLatest} from './useLatest';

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
    .map(({current}) => current[event.key])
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
  const latest = useLatest(useIsOnTop() ? handlers : {});
  useLayoutEffect(() => {
    listeners.push(latest);
    return () => {
      listeners.splice(listeners.indexOf(latest), 1);
    };
  }, [latest]);
}
