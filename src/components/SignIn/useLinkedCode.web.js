import {useEffect, useSyncExternalStore} from 'react';
import {codeInLink} from 'domain/pairing';

const linkedCode = () => codeInLink(window.location.hash);

// A link that opens in a tab which already has the till does not load it again.
function watchLink(onChange) {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

// Or a bookmark would keep the spent code.
function forgetLink() {
  if (linkedCode()) {
    window.history.replaceState(null, '', window.location.pathname);
  }
}

export function useLinkedCode() {
  useEffect(() => forgetLink, []);
  return useSyncExternalStore(watchLink, linkedCode);
}
