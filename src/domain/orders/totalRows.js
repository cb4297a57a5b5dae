import {totalsText} from '../../localization/totals.js';
import {billedLines, taxKey} from '../totals.js';

// People often name a tax with its rate ("VAT 20%"); it is not said twice.
export function withRate(name, pct, format) {
  const rate = format.percent(pct);
  return ` ${name}`.endsWith(` ${rate}`)
    ? name
    : totalsText.withRate(name, rate);
}

function discountLabel(order, format) {
  const isOneRate =
    order.discount?.type === 'pct' &&
    !billedLines(order).some(line => line.discount || line.skipsBillDiscount);
  return isOneRate
    ? withRate(totalsText.discount, order.discount.value, format)
    : totalsText.discount;
}

function taxRow(tax, format) {
  const label = withRate(tax.name, tax.ratePct, format);
  return {
    key: `tax:${taxKey(tax)}`,
    kind: 'tax',
    label: tax.inclusive ? totalsText.included(label) : label,
    amountCents: tax.amountCents,
    isIncluded: tax.inclusive,
  };
}

const row = (kind, label, amountCents) => ({
  key: kind,
  kind,
  label,
  amountCents,
  isIncluded: false,
});

const isShown = ({kind, amountCents}) =>
  amountCents !== 0 || kind === 'subtotal' || kind === 'tax';

/**
 * The rows above a bill's total. Those that are not `isIncluded` add up to it,
 * so a discount is negative.
 */
export function totalRows(order, format) {
  const {totals} = order;
  const serviceLabel = withRate(
    order.serviceLabel ?? totalsText.service,
    order.serviceChargePct,
    format,
  );
  return [
    row('subtotal', totalsText.subtotal, totals.subtotalCents),
    row('discount', discountLabel(order, format), -totals.discountCents),
    row('service', serviceLabel, totals.serviceCents),
    ...totals.taxes.map(tax => taxRow(tax, format)),
    row('rounding', totalsText.rounding, totals.roundingCents),
  ].filter(isShown);
}
