import {act, fireEvent, screen} from '@testing-library/react-native';
import {MINUTE_MS} from 'domain/calendar';
import {findButton, press, renderApp} from '../../../test/renderApp.js';
import {settingEffect} from '../../../test/settingEffect.js';

/** Who is at the till after a touch at each of these minutes. */
async function afterTouchesAt(minutes, settings) {
  await renderApp({settings});
  const lockButton = await findButton('Lock the till (Mia)');
  const start = Date.now();
  const clock = jest.spyOn(Date, 'now');
  for (const minute of minutes) {
    clock.mockReturnValue(start + minute * MINUTE_MS);
    await act(async () => fireEvent(lockButton, 'touchStart'));
  }
  const shown = screen.queryByText('Who is serving?') ? 'nobody' : 'Mia';
  screen.unmount();
  clock.mockRestore();
  return shown;
}

settingEffect(
  'staff.lockAfter',
  [
    [5, 'nobody'],
    [10, 'Mia'],
    [0, 'Mia'],
  ],
  settings => afterTouchesAt([6], settings),
);

test('each touch starts the idle time again', async () => {
  expect(await afterTouchesAt([4, 8, 12])).toBe('Mia');
});

settingEffect(
  'staff.shuffleKeypad',
  [
    [false, 'in order'],
    [true, 'shuffled'],
  ],
  async settings => {
    await renderApp({settings, staffId: null});
    await press('Carl');
    const digits = screen.getAllByText(/^\d$/).map(key => key.props.children);
    return digits.join('') === '1234567890' ? 'in order' : 'shuffled';
  },
);
