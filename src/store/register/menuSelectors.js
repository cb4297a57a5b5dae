import {createSelector} from '@reduxjs/toolkit';
import {ALL, menuPriceCents, POPULAR, sortMenu} from 'domain/menu/listing';
import {groupsOf} from 'domain/menu/modifiers';
import {dishName, hasNamesake, sharedNames} from 'domain/menu/naming';
import {indexMenu} from 'domain/menu/search';
import {countOf, lowCount, unitsOnSale} from 'domain/menu/stock';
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

const withCategoryName = (product, categories) => ({
  name: product.name,
  categoryName: categories[product.categoryId]?.name,
});

/** `{name, categoryName}` of the products whose name is in another category too. */
export const selectNamesakes = createSelector(
  [
    state => selectList(state, 'product'),
    state => selectAll(state, 'category'),
  ],
  (products, categories) => {
    const named = products.map(each => withCategoryName(each, categories));
    const shared = sharedNames(named);
    return named.filter(each => hasNamesake(each, shared));
  },
);

const selectSharedNames = createSelector([selectNamesakes], sharedNames);

export function selectHasNamesake(state, productId) {
  const product = selectRecord(state, 'product', productId);
  return Boolean(product) && hasNamesake(product, selectSharedNames(state));
}

/** What a product or a line is called on the Register. */
export const selectDishName = (state, item) =>
  dishName(
    item.categoryName
      ? item
      : withCategoryName(item, selectAll(state, 'category')),
    selectSharedNames(state),
  );

/** Products are found by the name on their tile. */
export const selectMenuIndex = createSelector(
  [selectMenu, state => selectAll(state, 'category'), selectSharedNames],
  (products, categories, shared) =>
    indexMenu(products, product =>
      dishName(withCategoryName(product, categories), shared),
    ),
);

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

export const selectIsCounted = (state, productId) =>
  countOf(selectRecord(state, 'stock', productId), key =>
    selectSetting(state, key),
  ) !== null;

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

/** All that a product's tile shows, as plain values. */
export function selectTile(state, product) {
  const settings = selectSettings(state);
  const setting = key => settings[key];
  const stock = selectRecord(state, 'stock', product.id);
  return {
    name: selectDishName(state, product),
    price: setting('menu.showPrices') ? selectPrice(state, product) : null,
    orderedCount: setting('menu.showCartCount')
      ? (selectOrderedCounts(state)[product.id] ?? 0)
      : 0,
    isSoldOut: unitsOnSale(product, stock, setting) === 0,
    leftCount: lowCount(stock, setting),
  };
}
