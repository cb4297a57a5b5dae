import {deleted} from './records.js';

const DEPENDANTS = {
  category: {kind: 'product', field: 'categoryId', goToo: true},
  area: {kind: 'table', field: 'areaId', goToo: true},
  tax: {kind: 'product', field: 'taxIds'},
  modifierGroup: {kind: 'product', field: 'modifierGroupIds'},
};

/** The products or tables that are in this record, or use it. */
export function dependantsOf(kind, {id}, list) {
  const link = DEPENDANTS[kind];
  return link
    ? list(link.kind).filter(other => [other[link.field]].flat().includes(id))
    : [];
}

/** The writes that delete a record, and how many others it takes along or comes off. */
export function deletionOf(kind, record, list) {
  const link = DEPENDANTS[kind];
  const dependants = dependantsOf(kind, record, list);
  return {
    affected: dependants.length,
    writes: [
      ...(link?.goToo ? [[link.kind, dependants.map(deleted)]] : []),
      [kind, [deleted(record)]],
    ],
  };
}
