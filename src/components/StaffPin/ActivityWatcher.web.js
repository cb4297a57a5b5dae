import {useEffect} from 'react';

const EVENTS = ['pointerdown', 'keydown', 'wheel'];

/** Reports every tap, key and scroll in the page. */
export default function ActivityWatcher({onActivity, children}) {
  useEffect(() => {
    const listening = new AbortController();
    const options = {capture: true, passive: true, signal: listening.signal};
    EVENTS.forEach(type => window.addEventListener(type, onActivity, options));
    return () => listening.abort();
  }, [onActivity]);
  return children;
}
