import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import {keptOrPriced} from './keptFigures.js';
import {
  WHOLE_IN_BASIS_POINTS,
  basisPoints,
  fractionOf,
  percentOf,
  roundToStep,
  share,
} from './money.js';
import {
  addUp,
  billRounding,
  billedLines,
  centsOfTax,
  roundedTo,
  taxOnLine,
} from './totals.js';

/** The price of one, with its modifiers. */
export const unitCents = ({unitPriceCents, modifiers}) =>
  Math.max(
    0,
    modifiers.reduce(
      (cents, modifier) => cents + modifier.priceDeltaCents,
      unitPriceCents,
    ),
  );

/** A line's quantity at its price. */
export const listCents = line =>
  line.share
    ? fractionOf(unitCents(line), line.share.num, line.share.den)
    : unitCents(line) * line.qty;

const isAsAllotted = line =>
  Boolean(line.allotted) && line.allotted.listCents === listCents(line);

/** The price of a whole line, before any discount. A split may have allotted it a cent more or less. */
export const lineCents = line =>
  isAsAllotted(line) ? line.allotted.grossCents : listCents(line);

/** What a discount takes off an amount, which is never more than the amount. */
export function discountOn(cents, discount) {
  if (!discount) {
    return 0;
  }
  const {type, value} = discount;
  return Math.min(cents, type === 'pct' ? percentOf(cents, value) : value);
}

/** What a line's own discount takes off it. */
export const ownDiscountCents = (line, grossCents = lineCents(line)) =>
  line.discount?.isAllotted && isAsAllotted(line)
    ? line.allotted.ownDiscountCents
    : discountOn(grossCents, line.discount);

// Included taxes come out together, at their summed rate: taken one at a time,
// each would be charged on the others.
function includedTaxes(baseCents, taxes) {
  const rates = taxes.map(tax =>
    tax.inclusive ? basisPoints(tax.ratePct) : 0,
  );
  const withoutTax = fractionOf(
    baseCents,
    WHOLE_IN_BASIS_POINTS,
    WHOLE_IN_BASIS_POINTS + sum(rates),
  );
  return share(baseCents - withoutTax, rates);
}

function taxesOn(baseCents, taxes) {
  const included =
    taxes.some(tax => tax.inclusive) && includedTaxes(baseCents, taxes);
  return taxes.map(({taxId, ratePct, inclusive}, index) => ({
    taxId,
    amountCents: inclusive ? included[index] : percentOf(baseCents, ratePct),
  }));
}

/** What a line keeps of a bill's discount that came with a split, or null if it is worked out anew. */
function allottedOff({discount}, {allotted}, cents) {
  const isAmount = discount.type === 'amount';
  if (!allotted) {
    return isAmount ? 0 : null;
  }
  const {grossCents, discountCents, ownDiscountCents: ownCents} = allotted;
  return isAmount || cents === grossCents - ownCents
    ? Math.min(cents, discountCents - ownCents)
    : null;
}

function netAmounts(order, lines, grosses) {
  const afterOwnDiscount = grosses.map(
    (gross, index) => gross - ownDiscountCents(lines[index], gross),
  );
  const kept = afterOwnDiscount.map((cents, index) =>
    order.discount?.isAllotted ? allottedOff(order, lines[index], cents) : null,
  );
  // A line that was moved here does not get a discount that this bill had already.
  const covered = afterOwnDiscount.map((cents, index) =>
    lines[index].skipsBillDiscount || kept[index] !== null ? 0 : cents,
  );
  const orderDiscounts = share(
    discountOn(sum(covered), order.discount),
    covered,
  );
  return afterOwnDiscount.map(
    (cents, index) => cents - (kept[index] ?? orderDiscounts[index]),
  );
}

const serviceOn = (order, cents) =>
  percentOf(cents, order.serviceChargePct ?? 0);

const taxesOfLine = (order, line, netCents, serviceCents) =>
  taxesOn(
    netCents + (order.serviceTaxed ? serviceCents : 0),
    order.taxExempt ? line.taxes.filter(tax => tax.inclusive) : line.taxes,
  );

const allottedNet = ({allotted}) =>
  allotted.grossCents - allotted.discountCents;

// What a split allotted is never priced again: it only moves by the difference that a new net
// makes. So a cent that the split gave to another bill stays there.
const shifted = (allottedCents, from, to) =>
  Math.max(0, allottedCents + to - from);

/** A part with the charges under which it was allotted its figures. */
const asAllotted = order => ({...order, ...order.allotment?.charges});

function serviceAmounts(order, lines, nets) {
  const keepsAllotted =
    lines.some(line => line.allotted) &&
    asAllotted(order).serviceChargePct === order.serviceChargePct;
  const added = nets.map((net, index) =>
    keepsAllotted && lines[index].allotted ? 0 : net,
  );
  const services = share(serviceOn(order, sum(added)), added);
  if (!keepsAllotted) {
    return services;
  }
  const changed = lines.filter(
    (line, index) => line.allotted && nets[index] !== allottedNet(line),
  );
  const changedNets = changed.map(line => nets[lines.indexOf(line)]);
  const changedServices = share(
    sum(changedNets) &&
      shifted(
        sumBy(changed, line => line.allotted.serviceCents),
        serviceOn(order, sumBy(changed, allottedNet)),
        serviceOn(order, sum(changedNets)),
      ),
    changedNets,
  );
  return lines.map(
    (line, index) =>
      changedServices[changed.indexOf(line)] ??
      line.allotted?.serviceCents ??
      services[index],
  );
}

function allottedTaxes(order, line, netCents, serviceCents) {
  const {allotted} = line;
  const from = taxesOfLine(
    asAllotted(order),
    line,
    allottedNet(line),
    allotted.serviceCents,
  );
  const to = taxesOfLine(order, line, netCents, serviceCents);
  const isSameNet = netCents === allottedNet(line);
  let room = isSameNet ? Infinity : netCents;
  return to.map(({taxId, amountCents}) => {
    const cents =
      isSameNet || netCents > 0
        ? shifted(
            centsOfTax(allotted.taxes, taxId),
            centsOfTax(from, taxId),
            amountCents,
          )
        : 0;
    if (!taxOnLine(line, taxId).inclusive) {
      return {taxId, amountCents: cents};
    }
    const included = Math.min(cents, room);
    room -= included;
    return {taxId, amountCents: included};
  });
}

function lineFigures(order, lines) {
  const grosses = lines.map(lineCents);
  const nets = netAmounts(order, lines, grosses);
  const services = serviceAmounts(order, lines, nets);
  return lines.map((line, index) => ({
    id: line.id,
    grossCents: grosses[index],
    discountCents: grosses[index] - nets[index],
    serviceCents: services[index],
    taxes: (line.allotted ? allottedTaxes : taxesOfLine)(
      order,
      line,
      nets[index],
      services[index],
    ),
  }));
}

/**
 * A part keeps the total that its split rounded to. A cheaper bill never costs more, nor a dearer
 * less.
 */
function roundedTotal({allotment}, cents, rounding) {
  const rounded = roundToStep(cents, rounding);
  if (!allotment) {
    return rounded;
  }
  const {unroundedCents, totalCents} = allotment;
  if (cents === unroundedCents) {
    return totalCents;
  }
  return (cents < unroundedCents ? Math.min : Math.max)(rounded, totalCents);
}

/**
 * The only place that prices. Beside the bill's totals, `lines` holds the
 * figures of each line that is not voided, which splits and refunds share out.
 */
export function priceOrder(order) {
  const lines = billedLines(order);
  const totals = addUp(lines, lineFigures(order, lines));
  const rounding = billRounding(order);
  return keptOrPriced(
    order,
    rounding
      ? roundedTo(totals, roundedTotal(order, totals.totalCents, rounding))
      : totals,
  );
}
