import cloneDeepWith from 'lodash/cloneDeepWith.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import {catalogueText as text} from '../../localization/catalogue.js';
import {createFormat} from '../format/index.js';
import {LIMITS} from '../limits.js';
import {settingOf} from '../settings/registry.js';
import {roundingRule} from '../settings/rounding.js';
import {checkSetting, resolveSettings} from '../settings/values.js';
import {problem} from './rules.js';
import {samplePrices} from './sampleMenu.js';

const MISFITS_NAMED = 3;

/** The kinds that `recordsInNewCurrency` lists. Of orders, it needs the open ones. */
export const KINDS_WITH_AMOUNTS = [
  'product',
  'modifierGroup',
  'setting',
  'order',
];

const settingsOf = (records, outlet) =>
  resolveSettings(mapValues(keyBy(records, 'id'), 'value'), outlet);

/** `move(cents)` keeps the amount as written. `refuse` lists one that the new currency cannot hold. */
function createMover(from, to) {
  const shift = to.decimals - from.decimals;
  const misfits = [];
  return {
    misfits,
    move: cents => (shift > 0 ? cents * 10 ** shift : cents / 10 ** -shift),
    refuse: (name, cents) =>
      misfits.push(text.namedAmount(name, from.amount(cents))),
  };
}

/** `samples` are the sample prices in both currencies. Nobody typed those, so they start afresh. */
const withPricesMoved = (record, {move, refuse}, [wereSamples, samples]) =>
  cloneDeepWith(record, (cents, field, {id, name} = {}) => {
    if (!/Cents$/.test(field)) {
      return undefined;
    }
    if (record.sample && wereSamples[id] === cents) {
      return samples[id];
    }
    const moved = move(cents);
    if (Number.isInteger(moved) && Math.abs(moved) <= LIMITS.priceCents) {
      return moved;
    }
    if (!record.deleted) {
      refuse(name, cents);
    }
    return cents;
  });

export const holdsMoney = setting =>
  (setting?.item ?? setting)?.type === 'money' || setting?.optionsAreMoney;

function settingMoved(record, outlet, {move, refuse}) {
  const {id, value} = record;
  const setting = settingOf(id);
  if (id === 'region.currencySign' && value) {
    return {...record, value: null};
  }
  if (!holdsMoney(setting) || value === null || value === 'off') {
    return record;
  }
  const inSetting = amount => (setting.item ? [amount] : amount);
  const amounts = [value].flat().map(cents => {
    // Rounding to the smallest coin is no rounding.
    const moved =
      setting.optionsAreMoney && move(cents) === 1 ? 'off' : move(cents);
    if (checkSetting(id, inSetting(moved), outlet).error) {
      refuse(setting.label, cents);
    }
    return moved;
  });
  return {...record, value: setting.item ? amounts : amounts[0]};
}

/** The currency changes only while there are no bills, so an open order has no items to discount. */
const orderMoved = (order, settings) => ({
  ...order,
  discount: order.discount?.type === 'amount' ? null : order.discount,
  rounding: roundingRule(key => settings[key]),
});

/**
 * What changes with the outlet's currency, so that 950.00 dollars become 950 yen:
 * `{writes}` as `[kind, record]`, or a problem that names the amounts that cannot follow.
 */
export function recordsInNewCurrency(before, outlet, list) {
  const [from, to] = [before, outlet].map(({currency}) =>
    createFormat(currency, settingsOf(list('setting'), before)),
  );
  const mover = createMover(from, to);
  const samples = [before, outlet].map(({currency}) => samplePrices(currency));
  const pricesMoved = kind =>
    list(kind).map(each => withPricesMoved(each, mover, samples));
  const moved = {
    product: pricesMoved('product'),
    modifierGroup: pricesMoved('modifierGroup'),
    setting: list('setting').map(each => settingMoved(each, outlet, mover)),
  };
  const {misfits} = mover;
  if (misfits.length > 0) {
    const named = misfits.slice(0, MISFITS_NAMED);
    const more = misfits.length - named.length;
    return problem(
      'currency',
      text.currencyMisfits(outlet.currency, named, more),
    );
  }
  const settings = settingsOf(moved.setting, outlet);
  moved.order = list('order').map(order =>
    from.decimals === to.decimals ? order : orderMoved(order, settings),
  );
  const writes = KINDS_WITH_AMOUNTS.flatMap(kind =>
    moved[kind]
      .filter((record, at) => !isEqual(record, list(kind)[at]))
      .map(record => [kind, record]),
  );
  return {writes};
}
