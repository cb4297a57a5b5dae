import {deviceText} from 'localization/device';
import {deviceBasics} from './deviceBasics';

// In this order, since Android also calls itself Linux, and an iPad a Mac.
const SYSTEMS = ['Android', 'iPad', 'iPhone', 'Windows', 'Mac', 'Linux'];

const NUMERIC_HOST = /^(\d+\.){3}\d+$/;

async function storageRisks() {
  const {origin, hostname} = window.location;
  const isInstalled = window.matchMedia('(display-mode: standalone)').matches;
  return {
    address: origin,
    // `navigator.storage` exists only in a secure context.
    mayBeCleared: !isInstalled && !(await navigator.storage?.persisted()),
    addressMayChange:
      NUMERIC_HOST.test(hostname) && !hostname.startsWith('127.'),
  };
}

const askFirst = event => event.preventDefault();

/** With no service worker, a reload needs the server, and would leave an error page. */
function askBeforeReload(isOffline) {
  window.removeEventListener('beforeunload', askFirst);
  if (isOffline && !window.isSecureContext) {
    window.addEventListener('beforeunload', askFirst);
  }
}

export const device = {
  ...deviceBasics,
  name: async () =>
    deviceText.browser(
      SYSTEMS.find(system => navigator.userAgent.includes(system)),
    ),
  storageRisks,
  askBeforeReload,
  defaultServerUrl: window.location.origin,
};
