import deburr from 'lodash/deburr.js';
import sortBy from 'lodash/sortBy.js';
import {wasSplit} from '../orders/status.js';
import {priceOrder} from '../pricing.js';
import {quantityOf} from '../splits/quantity.js';
import {copyTaxes, takeawayTaxes} from './taxes.js';

export const ALL = 'all';
export const POPULAR = 'popular';
export const POPULAR_DAYS = 7;
const POPULAR_COUNT = 12;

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

/** The best sellers before today, so that no tile moves during a service. */
export function bestSellerIds(bills, today) {
  const sold = new Map();
  const lines = bills
    .filter(
      bill => bill.status === 'paid' && bill.day < today && !wasSplit(bill),
    )
    .flatMap(bill => bill.lines)
    .filter(line => line.productId && !line.voided);
  for (const line of lines) {
    const {num, den} = quantityOf(line);
    sold.set(line.productId, (sold.get(line.productId) ?? 0) + num / den);
  }
  return sortBy([...sold.keys()], [id => -sold.get(id), id => id]).slice(
    0,
    POPULAR_COUNT,
  );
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
