import {isInUse} from '../catalogue/records.js';

/** What a line keeps of its taxes. A product may still name one that is deleted or off. */
export const copyTaxes = (taxIds, getTax) =>
  taxIds
    .map(id => getTax(id))
    .filter(isInUse)
    .map(({id, name, ratePct, inclusive}) => ({
      taxId: id,
      name,
      ratePct,
      inclusive,
    }));

/** The taxes that take the place of every product's own on a takeaway order, if any do. */
export function takeawayTaxes(choice, getTax) {
  if (choice === 'none') {
    return [];
  }
  const taxes = choice === 'own' ? [] : copyTaxes([choice], getTax);
  return taxes.length > 0 ? taxes : undefined;
}
