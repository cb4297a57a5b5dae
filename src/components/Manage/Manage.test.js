import {screen} from '@testing-library/react-native';
import {
  eventually,
  findButton,
  press,
  pressAll,
  renderApp,
} from '../../../test/renderApp.js';
import {settingEffect} from '../../../test/settingEffect.js';

async function openManage(settings, ...buttons) {
  await renderApp({settings});
  await pressAll('Manage', ...buttons);
}

settingEffect(
  'tax.defaultForNewProducts',
  [
    ['none', 'Tax: No tax'],
    ['tax8', 'Tax: Alcohol tax 8%'],
  ],
  async settings => {
    await openManage(settings, 'Add product');
    return (await findButton(/^Tax: /)).props.accessibilityLabel;
  },
);

settingEffect(
  'tax.newTaxesInclusive',
  [
    [false, false],
    [true, true],
  ],
  async settings => {
    await openManage(settings, 'Taxes', 'Add tax');
    await findButton('Save');
    return (
      screen.queryByRole('switch', {
        name: 'Included in prices',
        checked: true,
      }) !== null
    );
  },
);

test('every section shows its records on the native code path', async () => {
  await openManage();
  for (const [section, shown] of [
    ['Products', 'Dumplings'],
    ['Categories', '6 products'],
    ['Modifiers', /Cheese, Egg, Bacon/],
    ['Taxes', 'Food tax'],
    ['Tables', 'Add tables 1–20'],
    ['Areas', '8 tables'],
    ['Staff', 'Carl'],
    ['Payment methods', 'Gives change'],
    ['Outlet', '12 Market Street'],
    ['Devices', 'This device'],
    ['Backups', 'Download my data'],
    ['Password', 'Change password'],
  ]) {
    await press(section);
    await eventually(() => expect(screen.getByText(shown)).toBeVisible());
  }
});

test('a modifier group’s limits are asked for in a guest’s terms', async () => {
  await openManage({}, 'Modifiers', /^Extras/);
  await findButton('Save');
  expect(screen.getByLabelText('Guest picks at least')).toHaveDisplayValue('0');
  expect(screen.getByLabelText('Guest picks up to')).toHaveDisplayValue('2');
});
