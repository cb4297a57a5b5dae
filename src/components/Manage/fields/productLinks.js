import union from 'lodash/union.js';
import without from 'lodash/without.js';
import xor from 'lodash/xor.js';

/** The taxes or modifier groups of these ids, without any that were deleted since. */
export const linkedRecords = (kind, ids, list) =>
  ids.flatMap(wanted => list(kind).filter(({id}) => id === wanted));

/** The write that puts `id` in the `field` of the products `chosen`, and takes it off those only chosen `before`. */
export function relinkWrite({field, id, chosen, before = []}, list) {
  const changed = new Set(xor(chosen, before));
  const relink = product => ({
    id: product.id,
    [field]: before.includes(product.id)
      ? without(product[field], id)
      : union(product[field], [id]),
    was: {[field]: product[field]},
  });
  return [
    'product',
    list('product')
      .filter(product => changed.has(product.id))
      .map(relink),
  ];
}
