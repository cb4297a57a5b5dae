import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import * as v from 'valibot';
import {orderingText, orderText} from '../../../localization/ordering.js';
import {Name, Price} from '../../catalogue/fields.js';
import {CATALOGUE_LIMITS} from '../../catalogue/limits.js';
import {Id, listUpTo, Note, PriceCents} from '../../limits.js';
import {copyTaxes} from '../../menu/taxes.js';
import {LineSchema} from '../../orders/lineSchema.js';
import {lineOn} from './guards.js';
import {
  CHOICES,
  courseFor,
  modifiersFor,
  noteFor,
  productCopy,
  seatFor,
} from './lineParts.js';

export const OffMenuItem = v.object({
  name: Name,
  priceCents: Price,
  taxIds: v.optional(listUpTo(CATALOGUE_LIMITS.taxesPerProduct, Id), () => []),
});

/** All that a line says of what was ordered, and nothing of how many or what became of it. */
export const LineCopy = v.object({
  ...pick(LineSchema.entries, [
    'name',
    'unitPriceCents',
    'modifiers',
    'discount',
  ]),
  productId: v.nullable(Id),
  categoryId: v.nullable(Id),
  categoryName: Note,
  hasNamesake: v.optional(v.boolean()),
  groupNames: v.optional(v.record(Id, Note)),
  menuPriceCents: PriceCents,
  ownTaxes: LineSchema.entries.taxes,
  note: Note,
  seat: CHOICES.seat,
  course: CHOICES.course,
  courseId: CHOICES.courseId,
  courseName: v.nullable(Note),
});

const priced = (tx, {name, priceCents, taxIds}) => ({
  name,
  unitPriceCents: priceCents,
  menuPriceCents: priceCents,
  ownTaxes: copyTaxes(uniq(taxIds), id => tx.deviceCopy('tax', id)),
});

function fromMenu(tx, {productId, optionIds}) {
  const product = productCopy(tx, productId);
  return {
    productId,
    categoryId: product.categoryId,
    categoryName: tx.deviceCopy('category', product.categoryId)?.name ?? '',
    ...modifiersFor(tx, product, optionIds),
    ...priced(tx, product),
  };
}

function offMenu(tx, item) {
  if (!tx.setting('order.openItems')) {
    tx.refuse('notAllowed', orderingText.offMenuOff);
  }
  return {
    productId: null,
    categoryId: null,
    categoryName: orderText.offMenu,
    modifiers: [],
    ...priced(tx, item),
  };
}

/** More of a sent item is a new line, so it costs what the menu says now, unless its price was set. */
function sameAgain(tx, line) {
  const {productId, modifiers, unitPriceCents, menuPriceCents} = line;
  const followsMenu =
    line.sentToKitchen && productId && unitPriceCents === menuPriceCents;
  const optionIds = modifiers.map(({optionId}) => optionId);
  return {
    ...pick(line, Object.keys(LineCopy.entries)),
    ...(followsMenu && fromMenu(tx, {productId, optionIds})),
    discount: null,
  };
}

/** What `line.add` orders, as a `LineCopy`. */
export function orderedItem(tx, order, payload) {
  if (payload.copy || payload.moreOf) {
    return tx.decide('copy', () =>
      sameAgain(tx, lineOn(tx, order, payload.moreOf)),
    );
  }
  return {
    discount: null,
    ...(payload.item ? offMenu(tx, payload.item) : fromMenu(tx, payload)),
    ...(payload.hasNamesake && {hasNamesake: true}),
    note: noteFor(tx, payload.note),
    seat: seatFor(tx, payload.seat),
    ...courseFor(tx, payload.course),
  };
}
