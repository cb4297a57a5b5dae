import {createSelector} from '@reduxjs/toolkit';
import {ALL, menuPriceCents, POPULAR, sortMenu} from 'domain/menu/listing';
import {groupsOf} from 'domain/menu/modifiers';
import {indexMenu} from 'domain/menu/search';
import {lowCount, unitsOnSale} from 'domain/menu/stock';
import {registerText} from 'localization/register';
import {
  selectAll,
  selectFormat,
  selectList,
  selectRecord,
  selectSetting,
  selectSettings,
} from 'store/records/selectors';
import {selectIsAtTable, selectOrderedCounts, STEADY} from './selectors';

const NONE = [];

const selectCategories = state => selectList(state, 'category');

export const selectMenu = createSelector(
  [
    state => selectList(state, 'product'),
    selectCategories,
    state => selectSetting(state, 'menu.sort'),
  ],
  sortMenu,
);

export const selectMenuIndex = createSelector([selectMenu], indexMenu);

const selectSoldOutIds = createSelector(
  [selectMenu, state => selectAll(state, 'stock'), selectSettings],
  (products, stock, settings) =>
    products
      .filter(
        product =>
          unitsOnSale(product, stock[product.id], key => settings[key]) === 0,
      )
      .map(({id}) => id),
  STEADY,
);

export const selectHiddenIds = state =>
  selectSetting(state, 'menu.hideSoldOut') ? selectSoldOutIds(state) : NONE;

export const selectPopularIds = state =>
  selectSetting(state, 'menu.popular')
    ? state.register.popular.productIds
    : NONE;

/** The chips above the menu. A category with no products has none. */
export const selectMenuTabs = createSelector(
  [selectMenu, selectCategories, selectPopularIds],
  (products, categories, popularIds) => {
    const usedIds = new Set(products.map(product => product.categoryId));
    return [
      {id: ALL, name: registerText.all},
      ...(popularIds.length > 0
        ? [{id: POPULAR, name: registerText.popular}]
        : []),
      ...categories.filter(({id}) => usedIds.has(id)),
    ].map(({id, name}) => ({value: id, label: name}));
  },
);

export const selectModifierGroups = createSelector(
  [
    (state, productId) => selectRecord(state, 'product', productId),
    state => selectAll(state, 'modifierGroup'),
  ],
  (product, groups) => (product ? groupsOf(product, id => groups[id]) : NONE),
);

const selectPrice = createSelector(
  [
    (_, product) => product,
    selectSettings,
    state => selectAll(state, 'tax'),
    selectFormat,
    selectIsAtTable,
  ],
  (product, settings, taxes, format, isAtTable) =>
    format.amount(
      menuPriceCents(product, {
        settings,
        getTax: id => taxes[id],
        isTakeaway: !isAtTable,
      }),
    ),
);

/** All that a product's tile shows besides its name, as plain values. */
export function selectTile(state, product) {
  const settings = selectSettings(state);
  const setting = key => settings[key];
  const stock = selectRecord(state, 'stock', product.id);
  return {
    price: setting('menu.showPrices') ? selectPrice(state, product) : null,
    orderedCount: setting('menu.showCartCount')
      ? (selectOrderedCounts(state)[product.id] ?? 0)
      : 0,
    isSoldOut: unitsOnSale(product, stock, setting) === 0,
    leftCount: lowCount(stock, setting),
  };
}
