import {deviceText} from 'localization/device';
import {deviceBasics} from './deviceBasics';

// In this order, since Android also calls itself Linux, and an iPad a Mac.
const SYSTEMS = ['Android', 'iPad', 'iPhone', 'Windows', 'Mac', 'Linux'];

export const device = {
  ...deviceBasics,
  name: async () =>
    deviceText.browser(
      SYSTEMS.find(system => navigator.userAgent.includes(system)),
    ),
  defaultServerUrl: window.location.origin,
};
