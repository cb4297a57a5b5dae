import {
  choice,
  defineGroup,
  onDevice,
  recordChoice,
  toggle,
} from '../define.js';

export const menu = defineGroup('Menu display', [
  {
    key: 'menu.columns',
    label: 'Product columns',
    help: "The Register's grid.",
    words: `product columns`,
    ...choice('auto', ['auto', 2, 3, 4, 5, 6]),
    ...onDevice,
  },
  {
    key: 'menu.layout',
    label: 'Products as tiles or a list',
    help: "The Register's menu.",
    words: `products as tiles or a list`,
    ...choice('tiles', ['tiles', 'list']),
    ...onDevice,
  },
  {
    key: 'menu.showPrices',
    label: 'Show prices on products',
    help: 'The price on each tile.',
    words: `show prices on products`,
    ...toggle(true),
  },
  {
    key: 'menu.sort',
    label: 'Product order',
    help: 'Within a category.',
    words: `product order`,
    ...choice('as arranged', ['as arranged', 'by name', 'by price']),
  },
  {
    key: 'menu.popular',
    label: 'Show a Popular category',
    help: 'The 12 best sellers of recent days, fixed for the day.',
    words: `show a popular category`,
    ...toggle(false),
  },
  {
    key: 'menu.startCategory',
    label: 'Category shown first',
    help: 'The Register opens on it.',
    words: `category shown first`,
    ...recordChoice('category', ['all']),
    ...onDevice,
  },
  {
    key: 'menu.hideSoldOut',
    label: 'Hide sold-out products',
    help: 'Hidden, not greyed.',
    words: `hide sold-out products`,
    ...toggle(false),
  },
  {
    key: 'menu.showCartCount',
    label: 'Show the ordered count on products',
    help: 'A badge on the tile.',
    words: `show the ordered count on products`,
    ...toggle(true),
  },
]);
