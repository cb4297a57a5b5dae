import {screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {findButton, press, renderApp} from '../../../test/renderApp';
import {settingEffect} from '../../../test/settingEffect';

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
const firstTileWords = () => wordsOn(tiles()[0]);
const tileWidth = () =>
  Math.round(StyleSheet.flatten(tiles()[0].props.style).width);
const shows = text => () => screen.queryByText(text) !== null;

/** Looks at the Register after a tap on a product, with three steaks in stock and no wine. */
const afterTapOn = (product, look) => async settings => {
  await renderApp({
    settings: {'stock.track': true, ...settings},
    records: {stock: STOCK},
  });
  await press('Takeaway');
  await press(product);
  await findButton(/^(Pay|Confirm) /);
  const seen = look();
  screen.unmount();
  return seen;
};
const onRegister = look => afterTapOn(/^Tea/, look);
const onModifierSheet = look => afterTapOn(/^Coffee/, look);

settingEffect(
  'menu.columns',
  [
    ['auto', 172],
    [2, 356],
  ],
  onRegister(tileWidth),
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
    ['as arranged', 'Soup, 5.00'],
    ['by name', 'Burger, 8.00'],
  ],
  onRegister(firstTileWords),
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
  onRegister(shows('Pre-bill')),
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
