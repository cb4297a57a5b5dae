import {Vibration} from 'react-native';

const VIBRATION_MS = 120;

const {locale, timeZone} = new Intl.DateTimeFormat().resolvedOptions();

/** The part of the device service that is the same in the app and in a browser. */
export const deviceBasics = {
  locale,
  timeZone,
  vibrate: () => Vibration.vibrate(VIBRATION_MS),
};
