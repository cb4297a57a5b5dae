import sumBy from 'lodash/sumBy.js';
import {namedOptions} from '../menu/naming.js';
import {share} from '../money.js';
import {isSameData} from '../sameData.js';
import {cutSplitLine} from '../splits/cut.js';

const ITEM_FIELDS = [
  'productId',
  'name',
  'unitPriceCents',
  'modifiers',
  'ownTaxes',
  'note',
  'seat',
];

export const isUnsent = line => !line.sentToKitchen && !line.voided;

/** A part of a split holds only a share of the dish. Release 1.0 marked that with `unsplitQty`. */
export const isSharedDish = line =>
  Boolean(line.share && (line.sharedQty ?? line.unsplitQty));

/** Half a dish cannot be cooked, so a shared one is sent from the bill that was split. */
export const awaitsKitchen = line => isUnsent(line) && !isSharedDish(line);

export const isSent = line => line.sentToKitchen && !line.voided;

export const courseIdOf = line => line.courseId ?? line.courseName ?? null;

export const unitCount = lines => sumBy(lines, 'qty');

const listed = (options, note) =>
  [...options.map(({name}) => name), note].filter(Boolean).join(', ');

/** How the kitchen is to make it: "2× Cheese, No onion". */
export const instructionsOf = line => listed(namedOptions(line), line.note);

/** A send that has waited since release 1.0 lists each pick by its bare name. */
export const hasInstructions = (line, instructions) =>
  [instructionsOf(line), listed(line.modifiers, line.note)].includes(
    instructions,
  );

/** One more of `other` can go on `line`. A discount was given for a quantity, so it never grows. */
export const canJoin = (line, other) =>
  isUnsent(line) &&
  !line.allotted &&
  !line.share &&
  !line.discount &&
  !line.skipsBillDiscount &&
  !other.discount &&
  courseIdOf(line) === courseIdOf(other) &&
  ITEM_FIELDS.every(field => isSameData(line[field], other[field]));

/** A line's discount for pieces of these quantities. An amount is shared between them. */
export const discountParts = (discount, quantities) =>
  discount?.type === 'amount'
    ? share(discount.value, quantities).map(value => ({...discount, value}))
    : quantities.map(() => discount);

/** `qty` of a line, and the rest of it. */
export function cutLine(line, qty) {
  if ((line.allotted || line.share) && qty < line.qty) {
    return cutSplitLine(line, qty, weights =>
      discountParts(line.discount, weights),
    );
  }
  const quantities = [qty, line.qty - qty];
  return discountParts(line.discount, quantities).map((discount, index) => ({
    ...line,
    qty: quantities[index],
    discount,
  }));
}

export const withLinesChanged = (order, lines, fields) => ({
  ...order,
  lines: order.lines.map(line =>
    lines.includes(line) ? {...line, ...fields} : line,
  ),
});

export const withoutLines = (order, lines) => ({
  ...order,
  lines: order.lines.filter(line => !lines.includes(line)),
});

/** What "Same again" adds: the lines of the last send. */
export const lastRound = (order, settings) =>
  settings['order.repeatRound'] && order.lastRoundId
    ? order.lines.filter(
        line => isSent(line) && line.roundId === order.lastRoundId,
      )
    : [];

/** By product id, how many the order holds. */
export function orderedCounts(lines) {
  const counts = {};
  for (const {productId, qty, voided} of lines) {
    if (productId && !voided) {
      counts[productId] = (counts[productId] ?? 0) + qty;
    }
  }
  return counts;
}

export const isEmptyOrder = ({lines, payments, overpayments}) =>
  lines.length + payments.length + overpayments.length === 0;

/** Adds lines from another bill. One whose id is taken there gets a new one. */
export function withLinesAdded(tx, order, lines) {
  const takenIds = new Set(order.lines.map(line => line.id));
  const added = lines.map((line, index) =>
    takenIds.has(line.id) ? {...line, id: tx.derivedId(`more${index}`)} : line,
  );
  return {...order, lines: [...order.lines, ...added]};
}
