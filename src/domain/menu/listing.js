import deburr from 'lodash/deburr.js';
import sortBy from 'lodash/sortBy.js';
import {priceOrder} from '../pricing.js';
import {copyTaxes, takeawayTaxes} from './taxes.js';

export const ALL = 'all';
export const POPULAR = 'popular';

const SORT_KEYS = {
  'as arranged': product => product.sort,
  'by name': product => deburr(product.name).toLowerCase(),
  'by price': product => product.priceCents,
};

/** Category by category, and within each as the "Product order" setting says. */
export function sortMenu(products, categories, order) {
  const places = new Map(categories.map(({id}, place) => [id, place]));
  return sortBy(products, [
    product => places.get(product.categoryId),
    SORT_KEYS[order],
  ]);
}

export function productsIn(products, categoryId, popularIds) {
  if (categoryId === POPULAR) {
    return popularIds.flatMap(id =>
      products.filter(product => product.id === id),
    );
  }
  return categoryId === ALL
    ? products
    : products.filter(product => product.categoryId === categoryId);
}

/** The price on a product's tile. */
export function menuPriceCents(product, {settings, getTax, isTakeaway}) {
  if (!settings['tax.menuPricesWithTax']) {
    return product.priceCents;
  }
  const taxes =
    (isTakeaway && takeawayTaxes(settings['tax.takeaway'], getTax)) ||
    copyTaxes(product.taxIds, getTax);
  const line = {
    unitPriceCents: product.priceCents,
    qty: 1,
    modifiers: [],
    taxes,
  };
  return priceOrder({lines: [line]}).totalCents;
}
