import isPlainObject from 'lodash/isPlainObject.js';
import partition from 'lodash/partition.js';
import unionBy from 'lodash/unionBy.js';
import {catalogueText as text} from '../../localization/catalogue.js';
import {
  allOrFirstProblem,
  completeProducts,
  completeStaff,
} from './completion.js';
import {fieldsToWrite} from './edits.js';
import {
  aManagerStays,
  aMethodStays,
  currencyFixedByBills,
  deletedOnlyWhenEmpty,
  liveRecords,
  noOpenBillAtDeletedTable,
  problem,
  refersTo,
  uniqueName,
  uniqueOptionIds,
  uniquePin,
  withinCount,
  withinEntries,
} from './rules.js';
import {hasUniqueIds, parseRecord} from './schemas.js';

const KINDS = {
  outlet: {needs: ['hasBills'], rules: [currencyFixedByBills]},
  staff: {
    needs: ['setting', 'outlet'],
    complete: completeStaff,
    rules: [withinCount, uniqueName('name'), uniquePin, aManagerStays],
  },
  category: {
    needs: ['product'],
    rules: [
      withinCount,
      uniqueName('name'),
      deletedOnlyWhenEmpty('product', 'categoryId'),
    ],
  },
  product: {
    needs: ['category', 'tax', 'modifierGroup'],
    complete: completeProducts,
    rules: [
      withinCount,
      refersTo('categoryId', 'category'),
      refersTo('taxIds', 'tax'),
      refersTo('modifierGroupIds', 'modifierGroup'),
    ],
  },
  modifierGroup: {needs: [], rules: [withinCount, uniqueOptionIds]},
  tax: {needs: [], rules: [withinCount]},
  area: {
    needs: ['table'],
    rules: [
      withinCount,
      uniqueName('name'),
      deletedOnlyWhenEmpty('table', 'areaId'),
    ],
  },
  table: {
    needs: ['area', 'openOrders'],
    rules: [
      withinCount,
      refersTo('areaId', 'area'),
      uniqueName('label'),
      noOpenBillAtDeletedTable,
    ],
  },
  paymentMethod: {
    needs: [],
    rules: [withinCount, uniqueName('name'), aMethodStays],
  },
  stock: {needs: ['product'], rules: [refersTo('id', 'product')]},
};

/** What `world` must hold, beside `outletId`, to check a write of this kind. */
export const worldNeededFor = kind => [kind, ...KINDS[kind].needs];

/** A field that is left out keeps its stored value, and a new record goes last. */
function parseOverStored(kind, inputs, storedById) {
  let nextSort = 0;
  storedById.forEach(({sort = 0}) => {
    nextSort = Math.max(nextSort, sort + 1);
  });
  return allOrFirstProblem(inputs, input => {
    if (!isPlainObject(input)) {
      return problem('id', text.notARecord);
    }
    const stored = storedById.get(kind === 'outlet' ? 'outlet' : input.id);
    const {value, error} = fieldsToWrite(input, stored);
    if (error) {
      return problem('id', error);
    }
    const {record, fields} = parseRecord(kind, {
      ...(stored ?? {sort: nextSort++}),
      ...value,
    });
    return record ? {record} : {message: Object.values(fields)[0], fields};
  });
}

function findProblem(kind, records, world) {
  const [removed, kept] = partition(records, 'deleted');
  const before = liveRecords(world, kind);
  const after = unionBy(records, before, 'id').filter(({deleted}) => !deleted);
  const write = {kind, world, kept, removed, before, after};
  return [withinEntries, ...KINDS[kind].rules]
    .map(rule => rule(write))
    .find(Boolean);
}

/**
 * Checks an admin write, all or nothing: `{records}`, cleaned and complete, or
 * `{message, fields}`. `world` is `{list(kind), openOrders, hasBills, outletId}`.
 */
export function checkCatalogueWrite(kind, inputs, world) {
  const storedById = new Map(
    world.list(kind).map(record => [record.id, record]),
  );
  const parsed = parseOverStored(kind, inputs, storedById);
  if (!parsed.records) {
    return parsed;
  }
  if (!hasUniqueIds(parsed.records)) {
    return problem('id', text.repeatedId);
  }
  const result =
    KINDS[kind].complete?.(parsed.records, storedById, world) ?? parsed;
  return (result.records && findProblem(kind, result.records, world)) || result;
}
