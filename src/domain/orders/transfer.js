import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import {dotted} from '../../localization/common.js';
import {figuresToKeep} from '../keptFigures.js';
import {roundToStep} from '../money.js';
import {discountOn, priceOrder} from '../pricing.js';
import {isSameData} from '../sameData.js';
import {shareLine} from '../splits/figures.js';
import {quantityOf} from '../splits/quantity.js';
import {
  addUp,
  billedLines,
  billRounding,
  roundedTo,
  taxKey,
  unroundedCents,
} from '../totals.js';
import {withoutLines} from './lines.js';

// Lines change bills as they do in a split by item: each takes its own figures along, so that
// the two bills together come to what they did before.

/** The figures of each line of `cut`. Pieces cut from a `saved` line come just before that line. */
function figuresByLine(saved, cut) {
  const savedFigures = new Map(saved.totals.lines.map(each => [each.id, each]));
  const figures = new Map();
  let pieces = [];
  for (const line of billedLines(cut)) {
    pieces.push(line);
    const whole = savedFigures.get(line.id);
    if (whole) {
      // A line can hold a share of a dish, left by a void on a split that was then undone.
      const {den} = quantityOf(line);
      const quantities = pieces.map(
        piece => piece.share?.num ?? piece.qty * den,
      );
      const parts =
        pieces.length > 1 ? shareLine(line, whole, quantities) : [whole];
      pieces.forEach((piece, index) => figures.set(piece, parts[index]));
      pieces = [];
    }
  }
  return figures;
}

/** What the bill's discount takes off a line, beyond the line's own. */
const billDiscountCents = (order, line, figures) =>
  order.discount && figures && !line.skipsBillDiscount
    ? Math.max(
        0,
        figures.discountCents - discountOn(figures.grossCents, line.discount),
      )
    : 0;

/** The line with its share of the bill's discount as its own, so that it can take it elsewhere. */
function withOwnDiscount(order, line, figures) {
  if (billDiscountCents(order, line, figures) === 0) {
    return line;
  }
  const {grossCents, discountCents} = figures;
  const isSameRate =
    !line.discount &&
    order.discount.type === 'pct' &&
    discountOn(grossCents, order.discount) === discountCents;
  const reasons = uniq([line.discount?.reason, order.discount.reason]);
  const asAmount = {
    ...order.discount,
    type: 'amount',
    value: discountCents,
    reason: dotted(...reasons) || null,
  };
  return {...line, discount: isSameRate ? order.discount : asAmount};
}

function discountLess(discount, cents) {
  if (discount?.type !== 'amount') {
    return discount;
  }
  const value = discount.value - cents;
  return value > 0 ? {...discount, value} : null;
}

/** What a bill comes to once it is down to `cents` before rounding. It never goes up. */
function totalLeft(saved, cents) {
  const {totalCents} = saved.totals;
  if (cents > 0 && cents === unroundedCents(saved.totals)) {
    return totalCents;
  }
  const rounding = billRounding(saved);
  return Math.min(totalCents, rounding ? roundToStep(cents, rounding) : cents);
}

/** The order, set to come to `totalCents` with these figures for its billed lines. */
function keeping(order, figures, totalCents) {
  const lines = billedLines(order);
  const named = figures.map((each, index) => ({...each, id: lines[index].id}));
  const keptFigures = figuresToKeep(
    priceOrder({...order, keptFigures: null}),
    roundedTo(addUp(lines, named), totalCents),
  );
  return {...order, keptFigures};
}

/**
 * Takes `lines` off `cut`, which is the `saved` bill with some of its lines cut in pieces.
 * Returns what is `left`, and the `parcel` for another bill.
 */
export function takeParcel(saved, cut, lines) {
  const figures = figuresByLine(saved, cut);
  const figuresOf = some => billedLines(some).map(line => figures.get(line));
  const rest = withoutLines(cut, lines);
  const restFigures = figuresOf(rest);
  const restCents = totalLeft(
    saved,
    addUp(billedLines(rest), restFigures).totalCents,
  );
  const discount = discountLess(
    saved.discount,
    sumBy(lines, line => billDiscountCents(saved, line, figures.get(line))),
  );
  return {
    left: keeping({...rest, discount}, restFigures, restCents),
    parcel: {
      from: saved,
      lines: lines.map(line => withOwnDiscount(saved, line, figures.get(line))),
      figures: figuresOf({lines}),
      totalCents: saved.totals.totalCents - restCents,
    },
  };
}

/** The taxes that a bill charges on a line. */
export const taxRules = (order, line) =>
  line.taxes.filter(tax => tax.inclusive || !order.taxExempt).map(taxKey);

const chargeRules = (order, lines) =>
  billedLines({lines}).map(line => [
    order.serviceChargePct,
    order.serviceChargePct > 0 && order.serviceTaxed,
    billRounding(order),
    taxRules(order, line),
  ]);

/**
 * `joined` is the `saved` bill with the parcel's lines at its end. It keeps the figures of both,
 * unless it charges any line by other rules than before: then it is priced afresh.
 */
export function withParcelFigures(saved, joined, parcel) {
  const isChargedAsBefore = isSameData(chargeRules(joined, joined.lines), [
    ...chargeRules(saved, saved.lines),
    ...chargeRules(parcel.from, parcel.lines),
  ]);
  return isChargedAsBefore
    ? keeping(
        joined,
        [...saved.totals.lines, ...parcel.figures],
        saved.totals.totalCents + parcel.totalCents,
      )
    : {...joined, keptFigures: null};
}
