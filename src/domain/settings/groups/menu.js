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
    help: 'How many products stand side by side on the Register.',
    words: `grid size, items per row, tiles across, bigger product buttons,
      smaller menu buttons, button size, fit more products on screen, density,
      buttons too small, tile size, less scrolling`,
    ...choice('auto', ['auto', 2, 3, 4, 5, 6]),
    ...onDevice,
  },
  {
    key: 'menu.layout',
    label: 'Products as tiles or a list',
    help: 'Shows the menu as a grid of tiles or as rows.',
    words: `list view, grid view, menu layout, menu style, rows instead of
      buttons, compact menu, appearance`,
    ...choice('tiles', ['tiles', 'list']),
    ...onDevice,
  },
  {
    key: 'menu.showPrices',
    label: 'Show prices on products',
    help: 'Each product on the Register shows its price.',
    words: `hide menu prices, price on buttons, price on tiles, display item
      cost, price tags`,
    ...toggle(true),
  },
  {
    key: 'menu.sort',
    label: 'Product order',
    help: 'How products are sorted within a category.',
    words: `sort menu, alphabetical, A to Z, A-Z, arrange items, rearrange,
      reorder products, cheapest first, custom order, sequence`,
    ...choice('as arranged', ['as arranged', 'by name', 'by price']),
  },
  {
    key: 'menu.popular',
    label: 'Show a Popular category',
    help: 'Adds a category that holds your 12 best sellers of recent days.',
    words: `best sellers, bestsellers, top sellers, favourites, most ordered,
      most sold, frequently used, trending, quick keys, speed screen, fast
      movers`,
    ...toggle(false),
  },
  {
    key: 'menu.startCategory',
    label: 'Category shown first',
    help: 'The category that the Register opens on.',
    words: `default category, starting menu page, home category, default menu
      group, open on drinks, landing page, first tab`,
    ...recordChoice('category', ['all']),
    ...onDevice,
  },
  {
    key: 'menu.hideSoldOut',
    label: 'Hide sold-out products',
    help: 'Sold-out products leave the menu instead of being greyed out.',
    words: `hide 86 items, out of stock, unavailable, greyed out, disappear,
      ran out, finished dishes`,
    ...toggle(false),
  },
  {
    key: 'menu.showCartCount',
    label: 'Show the ordered count on products',
    help: 'A product’s tile shows how many of it are on the order.',
    words: `quantity badge, number on the button, counter on tile, bubble, how
      many in the cart, already added`,
    ...toggle(true),
  },
]);
