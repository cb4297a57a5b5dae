import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {Path} from 'react-native-svg';
import {BarChart} from 'react-native-svg-charts';
import {openDevice, openOutlet} from '../test/device.js';
import {createFakeServices} from '../test/fakeServices.js';
import {
  eventually,
  fillIn,
  findButton,
  press,
  renderApp,
  see,
  startApp,
} from '../test/renderApp.js';
import {orderSoup, payTwice} from '../test/sales.js';

const SLOWEST_MS = 240_000;

let backListeners;

beforeEach(() => {
  jest.spyOn(console, 'error');
  backListeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
});

/** As Android does: the newest listener first, until one takes it. */
const pressBack = () =>
  act(async () => [...backListeners].reverse().some(listener => listener()));

/** Leaves a paid bill, an entry that needs attention, and an open order at T2. */
async function tradeALittle(device, outlet) {
  await orderSoup(device, 'paid', 't1');
  await orderSoup(device, 'open', 't2');
  await payTwice(device, await openDevice(outlet), 'paid');
}

async function expectChartToDraw() {
  const [chart] = await eventually(() => screen.UNSAFE_getAllByType(BarChart));
  fireEvent(
    chart.find(({props}) => props.onLayout),
    'layout',
    {
      nativeEvent: {layout: {width: 300, height: 120}},
    },
  );
  expect(chart.findAllByType(Path)).not.toHaveLength(0);
}

describe.each(['tablet', 'phone'])('on a %s', size => {
  async function goTo(name) {
    if (size === 'phone') {
      await press(/^Open navigation/);
    }
    // The drawer slides into sight on the UI thread, which Jest does not have.
    const item = await eventually(() =>
      screen.getByLabelText(new RegExp(`^${name}`), {
        includeHiddenElements: true,
      }),
    );
    fireEvent.press(item);
  }

  test(
    'the screens of a new outlet render',
    async () => {
      const {server} = await openOutlet();
      startApp(createFakeServices({httpAdapter: server.httpAdapter}), size);
      await press('Create an account');
      await fillIn('Server address', 'localhost');
      await fillIn('E-mail', 'noor@example.com');
      await fillIn('Password', 'a long password');
      await press('Create account');
      await see('Step 1 of 3');
      await fillIn('Outlet name', 'Noor’s');
      await fillIn('Your name', 'Noor');
      await fillIn('Your PIN', '2468');
      await press('Next');
      await findButton('Skip');
      await pressBack();
      await see('Step 1 of 3');

      expect(console.error).not.toHaveBeenCalled();
    },
    SLOWEST_MS,
  );

  test(
    'every selling screen renders, and Android’s Back leads out of it',
    async () => {
      const {seen} = await renderApp({size, prepare: tradeALittle});
      const onFloor = () => findButton(/^T3, Free/);

      await press(/^T2, /);
      if (size === 'phone') {
        await press(/^Show the order/);
      }
      await press('Split');
      await see('By amount');
      await pressBack();
      await press('Pay $5.00');
      await findButton('Card');
      await pressBack();
      await press('Pay $5.00');
      await press('Card');
      await findButton('Done');
      await pressBack();
      await onFloor();

      for (const [name, hasRendered] of Object.entries({
        Bills: () => see(/A-00000/),
        Reports: expectChartToDraw,
        Manage: () => see('Dumplings'),
        Settings: () => see(/Service charge/),
        Attention: () => see(/is on no bill/),
      })) {
        await goTo(name);
        await hasRendered();
        await pressBack();
        await onFloor();
      }

      expect(seen.faults).toEqual([]);
      expect(console.error).not.toHaveBeenCalled();
    },
    SLOWEST_MS,
  );
});
