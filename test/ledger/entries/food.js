import assert from 'node:assert/strict';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import {
  HAIR,
  isLive,
  isPaidInto,
  liveLines,
  readTax,
  unitsOf,
} from '../bill.js';
import {shareOut} from '../prices.js';

// Whole weights for the shares of an item.
const FINE = 720720;

export const lineOn = (bill, lineId) =>
  liveLines(bill).find(({id}) => id === lineId);

/** Any bill that nobody has paid into takes a discount, a void and more items, a part too. */
export const isUnpaid = bill =>
  bill.state === 'open' && !bill.soldOn && !isPaidInto(bill);

export const taxesAt = ({settings}, {tableId}, line) =>
  !tableId && settings['tax.takeaway'] === 'none' ? [] : line.ownTaxes;

/** Takes so many of a line off its bill, with their share of an amount off it. */
export function takeOff(bill, lineId, qty) {
  const line = lineOn(bill, lineId);
  const taken = {...line, qty: Math.min(qty, line.qty)};
  if (line.discount?.type === 'amount' && taken.qty < line.qty) {
    const quantities = [taken.qty, line.qty - taken.qty].map(each =>
      Math.round(each * FINE),
    );
    [taken.discount, line.discount] = shareOut(
      line.discount.value,
      quantities,
    ).map(value => ({type: 'amount', value}));
  }
  line.qty -= taken.qty;
  bill.lines = bill.lines.filter(each => each !== line || line.qty > 0);
  return taken;
}

export function send(ledger, lines) {
  for (const line of lines.filter(each => isLive(each) && !each.isSent)) {
    line.isSent = true;
    ledger.cook(line, Math.ceil(line.qty));
  }
}

/** Food that will not be served: the kitchen stops, and what it never began goes back. */
export function withdraw(ledger, line, qty, restock) {
  if (line.isSent) {
    ledger.cook(line, -qty);
  }
  if (!line.isSent || (restock ?? ledger.settings['stock.returnOnVoid'])) {
    ledger.moveStock(line, qty);
  }
}

/** The kitchen and the stock know only whole dishes, of which a split's parts may have shares. */
function dishesOf(ledger, bill, originId) {
  const lines = ledger.partsOf(ledger.rootOf(bill)).flatMap(liveLines);
  return Math.ceil(unitsOf(lines, originId) - HAIR);
}

function takeBack(ledger, bill, {lineId, qty, restock}) {
  const {originId} = lineOn(bill, lineId);
  const dishes = dishesOf(ledger, bill, originId);
  const line = takeOff(bill, lineId, qty);
  withdraw(ledger, line, dishes - dishesOf(ledger, bill, originId), restock);
  ledger.reprice(bill);
  return line;
}

function modifiersOf({till}, optionIds = []) {
  const options = till.list('modifierGroup').flatMap(group => group.options);
  return optionIds.map(optionId => ({
    optionId,
    priceDeltaCents: options.find(({id}) => id === optionId).priceDeltaCents,
  }));
}

function fromMenu(ledger, {productId = null, item, optionIds}) {
  const {till} = ledger;
  const {name, priceCents, taxIds} = item ?? till.get('product', productId);
  return {
    productId,
    name,
    unitPriceCents: priceCents,
    modifiers: modifiersOf(ledger, optionIds),
    ownTaxes: taxIds.map(taxId => readTax({...till.get('tax', taxId), taxId})),
  };
}

/** More of a sent item costs what the menu says now, unless its price was set. */
function moreOf(ledger, line) {
  const {productId, isSent, unitPriceCents, menuPriceCents} = line;
  const optionIds = line.modifiers.map(({optionId}) => optionId);
  return productId && isSent && unitPriceCents === menuPriceCents
    ? fromMenu(ledger, {productId, optionIds})
    : pick(
        line,
        'productId',
        'name',
        'unitPriceCents',
        'modifiers',
        'ownTaxes',
      );
}

const changingLine = change => ({
  post(ledger, asked) {
    const bill = ledger.bill(asked.orderId);
    change(ledger, lineOn(bill, asked.lineId), asked);
    ledger.reprice(bill);
  },
});

/** The shares of a dish go together, as whole dishes. */
function sendShared(ledger, bill) {
  const going = ledger.partsOf(bill).flatMap(part => {
    const shown = ledger.shown(part.id);
    return liveLines(part).filter(
      line => !line.isSent && lineOn(shown, line.id).isSent,
    );
  });
  assert(going.length > 0, 'Nothing was sent');
  for (const same of Object.values(groupBy(going, 'originId'))) {
    same.forEach(line => (line.isSent = true));
    ledger.cook(same[0], Math.ceil(sumBy(same, 'qty') - HAIR));
  }
  return going;
}

/** Which courses go is the till's choice, so long as it tells the kitchen of just those. */
function sendChosen(ledger, bill) {
  if (bill.state === 'split') {
    return sendShared(ledger, bill);
  }
  const shown = ledger.shown(bill.id);
  const going = liveLines(bill).filter(
    line => !line.isSent && lineOn(shown, line.id).isSent,
  );
  assert(going.length > 0, 'Nothing was sent');
  send(ledger, going);
  return going;
}

export const foodEntries = {
  'line.add': {
    isRightful: (ledger, bill, {item}) => isUnpaid(bill) && item,
    post(ledger, asked) {
      const bill = ledger.bill(asked.orderId);
      const item = asked.moreOf
        ? moreOf(ledger, lineOn(bill, asked.moreOf))
        : fromMenu(ledger, asked);
      // One more on a line is taxed as that line, which a payment may have fixed at another place.
      const joined = lineOn(bill, ledger.pinned.joins?.lineId);
      const taxes = joined?.taxes ?? taxesAt(ledger, bill, item);
      bill.lines.push({...item, taxes, qty: asked.qty, isSent: false});
      ledger.moveStock(item, -asked.qty);
      ledger.reprice(bill);
    },
  },
  'line.remove': {
    post(ledger, asked) {
      const line = takeBack(ledger, ledger.bill(asked.orderId), asked);
      assert(!line.isSent, 'A sent dish was removed with no void');
    },
  },
  'line.void': {
    isRightful: (ledger, bill, {lineId}) =>
      isUnpaid(bill) && lineOn(bill, lineId)?.isSent,
    post(ledger, asked) {
      const bill = ledger.bill(asked.orderId);
      const line = takeBack(ledger, bill, asked);
      bill.lines.push({...line, voided: true, voidedOn: ledger.day});
    },
  },
  'line.edit': changingLine((ledger, line, {optionIds}) => {
    if (optionIds) {
      line.modifiers = modifiersOf(ledger, optionIds);
    }
  }),
  'line.setPrice': changingLine((ledger, line, {unitPriceCents}) => {
    line.unitPriceCents = unitPriceCents;
  }),
  'kitchen.send': {
    post(ledger, {orderId}) {
      const bill = ledger.bill(orderId);
      sendChosen(ledger, bill);
      assert(
        bill.state === 'split' ||
          liveLines(bill).every(
            line => line.isSent || line.course || line.isShared,
          ),
        'A dish with no course was held back',
      );
    },
  },
  'kitchen.fire': {
    post(ledger, {orderId}) {
      const fired = sendChosen(ledger, ledger.bill(orderId));
      assert.equal(uniq(fired.map(line => line.course)).length, 1);
    },
  },
};
