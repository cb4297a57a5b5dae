const EVENTS = ['online', 'offline'];

export const network = {
  // netinfo's web side misses these events in Chromium.
  watch(_serverUrl, onChange) {
    const report = () => onChange(navigator.onLine);
    EVENTS.forEach(event => window.addEventListener(event, report));
    return () =>
      EVENTS.forEach(event => window.removeEventListener(event, report));
  },
};
