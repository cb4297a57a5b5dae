import omit from 'lodash/omit.js';
import {share} from '../money.js';
import {listCents} from '../pricing.js';
import {shareLine} from './figures.js';
import {quantityFields, quantityOf} from './quantity.js';

function withAllotted(line, pieces, weights) {
  const {allotted, discount} = line;
  const figures = shareLine(line, allotted, weights);
  const lists = share(allotted.listCents, weights);
  const owns = share(
    allotted.ownDiscountCents,
    figures.map(each => each.discountCents),
  );
  const isAmount = discount?.isAllotted && discount.type === 'amount';
  return pieces.map((piece, index) => ({
    ...piece,
    ...(isAmount && {discount: {...discount, value: owns[index]}}),
    allotted: {
      ...omit(figures[index], 'id'),
      listCents: line.share ? listCents(piece) : lists[index],
      ownDiscountCents: owns[index],
    },
  }));
}

/**
 * Cuts `qty` whole items off a line that a split made, with their part of its figures. A share
 * of an item stays with the rest. `discountsFor(weights)` shares the line's discount.
 */
export function cutSplitLine(line, qty, discountsFor) {
  const {num, den} = quantityOf(line);
  const weights = [qty * den, num - qty * den];
  const discounts = discountsFor(weights);
  const pieces = weights.map((weight, index) => ({
    ...line,
    ...quantityFields({num: weight, den}),
    discount: discounts[index],
  }));
  return line.allotted ? withAllotted(line, pieces, weights) : pieces;
}
