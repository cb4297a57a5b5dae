import {act, screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {selectRecord} from 'store/records/selectors';
import {pickProduct} from 'store/register/menuSagas';
import {openDevice, openOutlet} from '../../../test/device';
import {renderScreen, setWindow} from '../../../test/renderScreen.js';
import {settingEffect} from '../../../test/settingEffect';
import Register from './Register';

const STOCK = [
  {id: 'steak', count: 3},
  {id: 'wine', count: 0},
];

const tiles = () => within(screen.getByTestId('menu')).getAllByRole('button');
const wordsOn = button => button?.props.accessibilityLabel;
const tileWords = name => () =>
  tiles()
    .map(wordsOn)
    .find(words => words.startsWith(name));
const tileWidth = () =>
  Math.round(StyleSheet.flatten(tiles()[0].props.style).width);
const shows = text => () => screen.queryByText(text) !== null;

const tap = (till, productId) =>
  till.run(pickProduct, till.select(selectRecord, 'product', productId));

/** The Register after taps on products, with three steaks in stock and no wine. */
async function renderRegister(productIds, settings) {
  const outlet = await openOutlet({
    settings: {'stock.track': true, ...settings},
    records: {stock: STOCK},
  });
  const till = await openDevice(outlet);
  await Promise.all(productIds.map(id => tap(till, id)));
  await renderScreen(till, <Register />);
  return till;
}

test('a tap draws its own tile and line again, and no other', async () => {
  const till = await renderRegister(['soup', 'salad', 'tea']);
  const drawn = () => [...tiles(), ...screen.getAllByTestId('cart-line')];
  const before = drawn().map(view => view.props);
  await act(async () => {
    await tap(till, 'tea');
    await till.synced();
  });
  const redrawn = drawn().filter(view => !before.includes(view.props));
  expect(redrawn.map(view => within(view).queryByText('Tea') !== null)).toEqual(
    [true, true],
  );
});

const afterTapOn = (productId, look) => async settings => {
  await renderRegister([productId], settings);
  const seen = look();
  screen.unmount();
  return seen;
};
const onRegister = look => afterTapOn('tea', look);
const onModifierSheet = look => afterTapOn('coffee', look);

settingEffect(
  'menu.columns',
  [
    ['auto', {tablet: 172, phone: 177}],
    [2, {tablet: 356, phone: 177}],
    [3, {tablet: 233, phone: 114}],
    [4, {tablet: 172, phone: 114}],
    [5, {tablet: 135, phone: 114}],
    [6, {tablet: 111, phone: 114}],
  ],
  onRegister(() => {
    const tablet = tileWidth();
    act(() => setWindow('phone'));
    return {tablet, phone: tileWidth()};
  }),
);

settingEffect(
  'menu.layout',
  [
    ['tiles', 172],
    ['list', 724],
  ],
  onRegister(tileWidth),
);

settingEffect(
  'menu.sort',
  [
    ['as arranged', ['Soup, 5.00', 'Salad, 7.00']],
    ['by name', ['Burger, 8.00', 'Dumplings, 6.00']],
    ['by price', ['Soup, 5.00', 'Dumplings, 6.00']],
  ],
  onRegister(() => tiles().slice(0, 2).map(wordsOn)),
);

settingEffect(
  'menu.startCategory',
  [
    ['all', 9],
    ['drinks', 3],
  ],
  onRegister(() => tiles().length),
);

settingEffect(
  'menu.hideSoldOut',
  [
    [false, 'Wine, 20.00, Sold out'],
    [true, undefined],
  ],
  onRegister(tileWords('Wine')),
);

settingEffect(
  'menu.showPrices',
  [
    [true, 'Soup, 5.00'],
    [false, 'Soup'],
  ],
  onRegister(tileWords('Soup')),
);

settingEffect(
  'menu.showCartCount',
  [
    [true, 'Tea, 2.50, 1 ordered'],
    [false, 'Tea, 2.50'],
  ],
  onRegister(tileWords('Tea')),
);

settingEffect(
  'tax.menuPricesWithTax',
  [
    [false, 'Pasta, 10.00'],
    [true, 'Pasta, 10.60'],
  ],
  onRegister(tileWords('Pasta')),
);

settingEffect(
  'stock.lowAt',
  [
    [3, true],
    [2, false],
  ],
  onRegister(shows('3 left')),
);

settingEffect(
  'receipt.preBill',
  [
    [true, true],
    [false, false],
  ],
  onRegister(shows('Print bill')),
);

settingEffect(
  'modifier.showPrices',
  [
    [true, true],
    [false, false],
  ],
  onModifierSheet(shows('+0.60')),
);

settingEffect(
  'order.quickNotes',
  [
    [['Extra hot'], true],
    [['No ice'], false],
  ],
  onModifierSheet(shows('Extra hot')),
);

function directionOfColumns() {
  let view = screen.getByTestId('cart');
  while (view.props.role !== 'main') {
    view = view.parent;
  }
  return StyleSheet.flatten(view.props.style).flexDirection;
}

settingEffect(
  'device.cartSide',
  [
    ['right', 'row'],
    ['left', 'row-reverse'],
  ],
  onRegister(directionOfColumns),
);
