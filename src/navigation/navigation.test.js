import {Modal, StyleSheet} from 'react-native';
import {screen, within} from '@testing-library/react-native';
import {
  enterPin,
  eventually,
  findButton,
  press,
  pressAll,
  renderApp,
  see,
} from '../../test/renderApp.js';
import {orderSoup} from '../../test/sales.js';
import {settingEffect} from '../../test/settingEffect.js';

const FOR_MANAGERS = 'This screen is for managers';

settingEffect(
  'floor.enabled',
  [
    [true, {hasFloor: true, opensOnRegister: false}],
    [false, {hasFloor: false, opensOnRegister: true}],
  ],
  async settings => {
    await renderApp({settings});
    const register = await findButton('Register');
    return {
      hasFloor: Boolean(screen.queryByRole('button', {name: 'Floor'})),
      opensOnRegister: register.props.accessibilityState.selected,
    };
  },
);

settingEffect(
  'device.textSize',
  [
    ['normal', 20],
    ['large', 23],
    ['larger', 26],
  ],
  async settings => {
    await renderApp({settings});
    await findButton('Floor');
    const title = screen.getByRole('heading', {name: 'Floor'});
    return StyleSheet.flatten(title.props.style).fontSize;
  },
);

settingEffect(
  'device.vibrate',
  [
    [true, 1],
    [false, 0],
  ],
  async settings => {
    const {seen} = await renderApp({settings, staffId: null});
    await pressAll('Mia', ...'999999');
    await see(/wrong/i);
    return seen.vibrations.length;
  },
);

test("a manager's PIN lets a cashier into one screen, until they leave it", async () => {
  await renderApp({staffId: 'carl'});
  await press('Manage');
  expect(screen.getByText(FOR_MANAGERS)).toBeOnTheScreen();
  await enterPin('mia');
  await eventually(() => expect(screen.queryByText(FOR_MANAGERS)).toBeNull());

  await press('Reports');
  await press('Close');
  expect(screen.getByText(FOR_MANAGERS)).toBeOnTheScreen();
  await press('Manage');
  await press('Close');
  expect(screen.getByText(FOR_MANAGERS)).toBeOnTheScreen();
});

test('a prompt over a sheet is drawn inside the same modal', async () => {
  await renderApp({
    prepare: device => orderSoup(device, 'o', 't1'),
  });
  await pressAll(/^T1, /, 'Order actions', 'Void bill');
  await findButton('Confirm');
  const [outer, ...further] = screen.UNSAFE_getAllByType(Modal);
  expect(further).toHaveLength(0);
  expect(
    within(outer).getByText('Change guests', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  expect(within(outer).getByText('Confirm')).toBeOnTheScreen();
});

test("a phone's drawer is empty until it is opened", async () => {
  await renderApp({size: 'phone'});
  await findButton('Open navigation');
  // The drawer slides on the UI thread, so to Jest it always looks hidden.
  const item = () => screen.queryByText('Bills', {includeHiddenElements: true});
  expect(item()).toBeNull();
  await press('Open navigation');
  expect(item()).not.toBeNull();
});

test('a second tab says so, and starts once the first has closed', async () => {
  const {services} = await renderApp({
    staffId: null,
    prepare: device => {
      device.services.soleInstance.acquire = async () => false;
    },
  });
  await see('The till is open in another tab');
  services.soleInstance.acquire = async () => true;
  await press('Try again');
  expect(await findButton('Mia')).toBeOnTheScreen();
});
