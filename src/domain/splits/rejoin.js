import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import {isSameData} from '../sameData.js';
import {addUp, billedLines, roundedTo} from '../totals.js';
import {allot, lineDiscountCents, withAllotment} from './allotment.js';
import {figuresPlus} from './figures.js';
import {quantityFields, quantityOf, sumOfQuantities} from './quantity.js';

// A split bill is the sum of its parts. This works it out from them alone, so that a change
// which is taken back leaves no trace on it.

const DISH = [
  'unitPriceCents',
  'modifiers',
  'note',
  'seat',
  'course',
  'sentToKitchen',
  'isHeld',
];

// lodash's omit would take most of the time of a long bill.
const asWhole = ({allotted, sharedQty, share, ...line}) => line;

const asGiven = discount => omit(discount, 'isAllotted');

const isOneRate = discounts =>
  discounts.every(
    each => each?.type === 'pct' && each.value === discounts[0].value,
  );

/** One amount discount in place of several. It takes its reason and stamp from one given on a part. */
function asAmount(discounts, value) {
  const given = discounts.filter(Boolean);
  const named = given.find(each => !each.isAllotted) ?? given[0];
  return value > 0 ? {...asGiven(named), type: 'amount', value} : null;
}

const piecesOf = part =>
  billedLines(part).map((line, index) => {
    const figures = part.totals.lines[index];
    const ownCents = lineDiscountCents(part, line, figures);
    return {part, line, figures, ownCents, discount: line.discount};
  });

const billCentsOf = ({figures, ownCents}) => figures.discountCents - ownCents;

const withBillDiscount = piece =>
  billCentsOf(piece) > 0
    ? {
        ...piece,
        ownCents: piece.figures.discountCents,
        discount: asAmount(
          [piece.discount, piece.part.discount],
          piece.figures.discountCents,
        ),
      }
    : piece;

/** What the parts still share stays the bill's discount. Otherwise each one's goes on its lines. */
function joinDiscounts(parts) {
  const pieces = parts.flatMap(piecesOf);
  const discounts = parts.map(part => part.discount);
  if (isOneRate(discounts)) {
    return {pieces, discount: asGiven(discounts[0])};
  }
  return discounts.every(
    each => !each || (each.isAllotted && each.type === 'amount'),
  )
    ? {pieces, discount: asAmount(discounts, sumBy(pieces, billCentsOf))}
    : {pieces: pieces.map(withBillDiscount), discount: null};
}

function joinPieces(pieces, id) {
  const discounts = pieces.map(piece => piece.discount);
  const ownCents = sumBy(pieces, 'ownCents');
  const {qty, share} = quantityFields(
    sumOfQuantities(pieces.map(({line}) => quantityOf(line))),
  );
  return {
    ownCents,
    figures: {...pieces.map(piece => piece.figures).reduce(figuresPlus), id},
    line: {
      ...asWhole(pieces[0].line),
      id,
      qty,
      ...(share && {share}),
      discount: isOneRate(discounts)
        ? asGiven(discounts[0])
        : asAmount(discounts, ownCents),
    },
  };
}

/** Joins a line's pieces again. A piece whose dish was changed stays apart, under a new id. */
function joinLines(pieces) {
  const byId = groupBy(pieces, ({line}) => `line ${line.id}`);
  const taken = new Set(pieces.map(({line}) => line.id));
  const freeId = (id, count = 2) =>
    taken.has(`${id}~${count}`) ? freeId(id, count + 1) : `${id}~${count}`;
  // Not by their JSON: a bill that came over the wire has its fields in another order.
  const firstLike =
    ofId =>
    ({line}) =>
      ofId.findIndex(
        other =>
          other.line === line ||
          DISH.every(key =>
            isSameData(other.line[key] ?? null, line[key] ?? null),
          ),
      );
  return Object.values(byId).flatMap(ofId =>
    Object.values(groupBy(ofId, firstLike(ofId))).map((alike, index) => {
      const id = index === 0 ? ofId[0].line.id : freeId(ofId[0].line.id);
      taken.add(id);
      return joinPieces(alike, id);
    }),
  );
}

/** What one part can have unlike the others. */
export const OWN_CHARGES = ['serviceChargePct', 'serviceWaived', 'taxExempt'];

/** Whether the service charge and the taxes are on all of these bills, or off all. */
export const haveSameCharges = bills =>
  bills.every(bill =>
    OWN_CHARGES.every(key => Boolean(bill[key]) === Boolean(bills[0][key])),
  );

/** The split bill with the lines, discounts, charges and figures that its parts now have. */
export function rejoined(stored, parts) {
  const parent = withAllotment(stored);
  const {pieces, discount} = joinDiscounts(parts.map(withAllotment));
  const all = joinLines(pieces);
  const joined = keyBy(all, ({line}) => line.id);
  const earlier = keyBy(billedLines(parent), 'id');
  const inPlace = ({id, sharedQty}) =>
    joined[id] ? {...joined[id].line, ...(sharedQty && {sharedQty})} : [];
  const lines = [
    ...parent.lines.flatMap(line => (line.voided ? line : inPlace(line))),
    ...all.map(({line}) => line).filter(({id}) => !earlier[id]),
  ];
  const billed = billedLines({lines});
  const totals = roundedTo(
    addUp(
      billed,
      billed.map(({id}) => joined[id].figures),
    ),
    sumBy(parts, part => part.totals.totalCents),
  );
  const charges = haveSameCharges(parts) && pick(parts[0], OWN_CHARGES);
  const bill = {...parent, ...charges, lines, discount, totals};
  return parent.parentOrderId
    ? allot(bill, ({id}) => joined[id].ownCents)
    : bill;
}
