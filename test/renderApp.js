import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../src/App.js';
import {loadAllViews} from '../src/widgets/page/lazyView.js';
import {openDevice, openOutlet} from './device.js';
import {DEFAULT_RECORDS, PINS} from './menu.js';
import {setWindow} from './renderScreen.js';

// Generous, for a busy machine: nothing here is about speed.
const PATIENCE = {timeout: 20_000};

export const findButton = name =>
  screen.findByRole('button', {name, disabled: false}, PATIENCE);

export const press = async name => fireEvent.press(await findButton(name));

export const eventually = check => waitFor(check, PATIENCE);

export async function pressAll(...names) {
  for (const name of names) {
    await press(name);
  }
}

/** Waits until the text is on the screen. */
export const see = text => eventually(() => screen.getAllByText(text));

/** Types into the innermost element with this label, as a group may share its field's. */
export const fillIn = async (label, text) =>
  fireEvent.changeText(
    await eventually(() => screen.getAllByLabelText(label).at(-1)),
    text,
  );

export const enterPin = staffId =>
  pressAll(
    DEFAULT_RECORDS.staff.find(({id}) => id === staffId).name,
    ...PINS[staffId],
  );

// Translating the screens takes longer than any step of a test may.
beforeAll(loadAllViews, 300_000);

beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
});

/** Starts the app on a device with whatever its `services` have stored. */
export function startApp(services, size) {
  setWindow(size);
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
  size,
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
