import differenceBy from 'lodash/differenceBy.js';
import intersectionBy from 'lodash/intersectionBy.js';
import kebabCase from 'lodash/kebabCase.js';
import partition from 'lodash/partition.js';
import {sampleMenuText} from '../../localization/sampleMenu.js';
import {currencyOf} from '../format/currencies.js';
import {deleted, findByName} from './records.js';

const sampleId = (...parts) => kebabCase(['sample', ...parts].join(' '));

const sampleGroups = priceOf =>
  Object.entries(sampleMenuText.groups).map(([key, group]) => ({
    ...group,
    id: sampleId('group', key),
    options: Object.entries(group.options).map(([name, dollars]) => ({
      id: sampleId('option', name),
      name,
      priceDeltaCents: priceOf(dollars),
    })),
  }));

const pricesIn = currency => dollars =>
  Math.round(dollars * currencyOf(currency).scaleCents);

/** By the id of each sample product and option, its price in this currency. */
export function samplePrices(currency) {
  const priceOf = pricesIn(currency);
  return Object.fromEntries([
    ...Object.values(sampleMenuText.categories)
      .flat()
      .map(([name, dollars]) => [sampleId('product', name), priceOf(dollars)]),
    ...sampleGroups(priceOf)
      .flatMap(group => group.options)
      .map(option => [option.id, option.priceDeltaCents]),
  ]);
}

/** The writes that add the sample menu, as `[kind, records]`. They overwrite nothing. */
export function sampleMenuWrites({currency, taxIds}, list) {
  const priceOf = pricesIn(currency);
  const categoryCalled = name =>
    findByName(list('category'), name) ?? {
      id: sampleId('category', name),
      name,
    };
  const products = Object.entries(sampleMenuText.categories).flatMap(
    ([category, items]) =>
      items.map(([name, dollars, ...groups]) => ({
        id: sampleId('product', name),
        name,
        priceCents: priceOf(dollars),
        categoryId: categoryCalled(category).id,
        taxIds,
        available: true,
        modifierGroupIds: groups.map(key => sampleId('group', key)),
      })),
  );
  const missing = (kind, records) => [
    kind,
    differenceBy(records, list(kind), 'id').map(record => ({
      ...record,
      sample: true,
      // The id may be that of a sample that was removed.
      deleted: false,
    })),
  ];
  const oldCounts = intersectionBy(
    list('stock'),
    differenceBy(products, list('product'), 'id'),
    'id',
  );
  return [
    missing(
      'category',
      Object.keys(sampleMenuText.categories).map(categoryCalled),
    ),
    missing('modifierGroup', sampleGroups(priceOf)),
    missing('product', products),
    ['stock', oldCounts.map(({id}) => ({id, count: null}))],
  ];
}

/** Removes the samples, but for categories and groups that the owner's products use. */
export function sampleRemovalWrites(list) {
  const [samples, own] = partition(list('product'), 'sample');
  const used = new Set(
    own.flatMap(product => [product.categoryId, ...product.modifierGroupIds]),
  );
  const unused = kind =>
    list(kind).filter(({id, sample}) => sample && !used.has(id));
  return [
    ['product', samples.map(deleted)],
    ['modifierGroup', unused('modifierGroup').map(deleted)],
    ['category', unused('category').map(deleted)],
  ];
}
