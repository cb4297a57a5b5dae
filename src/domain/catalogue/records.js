/** The kinds that are kept inside another, and the field that says in which. */
export const PARENTS = {
  product: {kind: 'category', field: 'categoryId'},
  table: {kind: 'area', field: 'areaId'},
};

export const deleted = ({id}) => ({id, deleted: true});

/** For a member of staff, a tax or a payment method, which can be off as well as deleted. */
export const isInUse = record => Boolean(record?.active) && !record.deleted;

export const nameOf = record => record.name ?? record.label;

export const findByName = (records, name) =>
  records.find(record => record.name.toLowerCase() === name.toLowerCase());

/** The taxes that a new product starts with. */
export const startingTaxIds = (settings, taxes) =>
  taxes
    .filter(
      ({id, active}) => active && id === settings['tax.defaultForNewProducts'],
    )
    .map(({id}) => id);
