import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import App from '../src/App.js';
import {openDevice, openOutlet} from './device.js';
import {DEFAULT_RECORDS, PINS} from './menu.js';

const WIDTHS = {tablet: 1280, phone: 390};
// Generous, for a busy machine: nothing here is about speed.
const PATIENCE = {timeout: 20_000};

export const findButton = name =>
  screen.findByRole('button', {name, disabled: false}, PATIENCE);

export const press = async name => fireEvent.press(await findButton(name));

export const eventually = check => waitFor(check, PATIENCE);

export async function enterPin(staffId) {
  await press(DEFAULT_RECORDS.staff.find(({id}) => id === staffId).name);
  for (const digit of PINS[staffId]) {
    await press(digit);
  }
}

beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
});

/** Starts the app on a device with whatever its `services` have stored. */
export function startApp(services, size = 'tablet') {
  const window = {width: WIDTHS[size], height: 800, scale: 1, fontScale: 1};
  Dimensions.set({window, screen: window});
  // Sagas, timers and the server update the app between a test's steps, where no act() can
  // reach, so React schedules those updates as on a device. Each step still runs in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={services} />);
}

/**
 * The whole app on the native code path, against the real routes, past Staff PIN unless
 * `staffId` is null. `prepare(device)` makes orders first, without screens.
 */
export async function renderApp({
  size = 'tablet',
  staffId = 'mia',
  prepare,
  services,
  ...contents
} = {}) {
  const outlet = await openOutlet(contents);
  const device = await openDevice(outlet, {services});
  await prepare?.(device, outlet);
  await device.synced();
  device.store.stop();

  startApp(device.services, size);
  if (staffId) {
    await enterPin(staffId);
  }
  return {outlet, seen: device.seen, services: device.services};
}
