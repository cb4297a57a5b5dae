import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import {sampleText} from '../../localization/printing.js';
import {startingTaxIds} from '../catalogue/records.js';
import {currencyOf} from '../format/currencies.js';
import {copyTaxes, takeawayTaxes} from '../menu/taxes.js';
import {chargesAtOpening, withServiceRate} from '../orders/charges.js';
import {dueBy} from '../payments/cashRounding.js';
import {tenderMethods} from '../payments/suggestions.js';
import {priceOrder} from '../pricing.js';
import {roundedTo} from '../totals.js';

// Made-up dishes, sold as the outlet sells: with its taxes, place, charges and way of paying.

const GUESTS = 3;

function placeIn({settings, list}) {
  const table = settings['floor.enabled'] && list('table')[0];
  if (!table) {
    const callNumber = settings['order.callNumbers'] ? sampleText.call : null;
    return {type: 'takeaway', guestCount: 1, callNumber};
  }
  const guestsUncounted = settings['floor.guestCount'] === 'never';
  return {
    type: 'dineIn',
    tableLabel: table.label,
    guestCount: guestsUncounted ? settings['floor.defaultGuests'] : GUESTS,
    guestsUncounted,
  };
}

/** The sets of taxes that the menu charges, the commonest first. */
function taxesCharged({settings, list}, {type}) {
  const taxById = keyBy(list('tax'), 'id');
  const getTax = id => taxById[id];
  const onTakeaway =
    type === 'takeaway' && takeawayTaxes(settings['tax.takeaway'], getTax);
  if (onTakeaway) {
    return [onTakeaway];
  }
  if (list('product').length === 0) {
    return [copyTaxes(startingTaxIds(settings, list('tax')), getTax)];
  }
  const alike = Object.values(groupBy(list('product'), 'taxIds'));
  return sortBy(alike, products => -products.length)
    .map(([{taxIds}]) => copyTaxes(taxIds, getTax))
    .filter(taxes => taxes.length > 0);
}

/** Something for every receipt and ticket setting to act on, at prices that need rounding. */
function sampleLines(context, place) {
  const {scaleCents} = currencyOf(context.outlet?.currency);
  const [onFood = [], onDrinks = onFood] = taxesCharged(context, place);
  const cents = dollars => Math.round(dollars * scaleCents);
  const line = (id, name, dollars, more) => ({
    id,
    name,
    qty: 1,
    unitPriceCents: cents(dollars),
    menuPriceCents: cents(dollars),
    categoryName: sampleText.drinks,
    modifiers: [],
    taxes: onDrinks,
    ...more,
  });
  return [
    line('first', sampleText.drink, 3.47),
    line('dish', sampleText.dish, 12, {
      qty: 2,
      categoryName: sampleText.food,
      note: sampleText.note,
      modifiers: [
        {name: sampleText.extra, priceDeltaCents: cents(1)},
        {name: sampleText.plainOption, priceDeltaCents: 0},
      ],
      taxes: onFood,
    }),
    line('second', sampleText.drink, 3.47),
    line('free', sampleText.free, 0),
  ];
}

export function sampleOrder(context) {
  const place = placeIn(context);
  const order = withServiceRate({
    ...place,
    status: 'open',
    waiterName: sampleText.waiter,
    lines: sampleLines(context, place),
    payments: [],
    refunds: [],
    ...chargesAtOpening({setting: key => context.settings[key]}),
  });
  return {...order, totals: priceOrder(order)};
}

/** Paid in cash where the outlet takes it, since cash may be rounded when nothing else is. */
export function paidSampleOrder(context) {
  const order = sampleOrder(context);
  const methods = tenderMethods(
    context.list('paymentMethod'),
    context.settings,
  );
  const method = methods.find(({isCash}) => isCash) ??
    methods[0] ?? {name: sampleText.method};
  const amountCents = dueBy(method, order, order.totals.totalCents);
  return {
    ...order,
    status: 'paid',
    totals: roundedTo(order.totals, amountCents),
    receiptNumber: 'A-000123',
    closedAt: context.at,
    payments: [{methodName: method.name, amountCents, edits: []}],
  };
}
