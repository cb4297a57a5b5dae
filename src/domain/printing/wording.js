import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import * as v from 'valibot';
import {createFormat} from '../format/index.js';
import {Id, Instant} from '../limits.js';
import {settingOf} from '../settings/registry.js';
import {settingValue} from '../settings/values.js';

/*
 * A wording is all that a receipt takes from its outlet: `{id, outlet, settings}`. It is stored
 * once and never changes, and the stamp of each receipt or refund slip names it as `wordingId`.
 */

const OUTLET_FIELDS = ['name', 'receiptHeader', 'receiptFooter'];

/** Every setting that a receipt or a refund slip reads. */
export const WORDING_KEYS = [
  'order.takeawayLabel',
  'receipt.combineLines',
  'receipt.modifiers',
  'receipt.qrText',
  'receipt.showFreeItems',
  'receipt.showGuests',
  'receipt.showNotes',
  'receipt.showStaff',
  'receipt.showTable',
  'receipt.showUnitPrice',
  'receipt.taxTable',
  'receipt.title',
  'region.clock24',
  'region.currencySign',
  'region.dateFormat',
  'region.numberFormat',
  'region.signPosition',
  'region.timeZone',
  'tax.registrationLabel',
  'tax.registrationNumber',
];

const byKey = (keys, valueOf) =>
  Object.fromEntries(keys.map(key => [key, valueOf(key)]));

// In UTF-16, which needs no TextEncoder.
const bytesOf = content =>
  new Uint8Array(
    Uint16Array.from(JSON.stringify(content).split(''), char =>
      char.charCodeAt(0),
    ).buffer,
  );

/** Its id follows from its content, so devices that are offline agree on it. */
export function wordingOf(outlet, storedValue) {
  const content = {
    outlet: byKey(OUTLET_FIELDS, field => outlet?.[field] ?? ''),
    settings: byKey(WORDING_KEYS, key =>
      settingValue(key, storedValue(key), outlet),
    ),
  };
  return {id: bytesToHex(sha256(bytesOf(content))).slice(0, 16), ...content};
}

// Checked loosely, since a receipt may have been issued with a value that Settings now refuses.
const Text = v.pipe(v.string(), v.maxLength(2000));

function printable(key) {
  const {type, options} = settingOf(key);
  return v.optional(
    {toggle: v.boolean(), text: Text}[type] ?? v.picklist(options),
  );
}

export const WordingSchema = v.object({
  id: Id,
  outlet: v.object(v.entriesFromList(OUTLET_FIELDS, Text)),
  settings: v.object(byKey(WORDING_KEYS, printable)),
});

/** Which wording applied until when, for receipts of release 1.0.0, whose stamps name none. */
export const WordingHistorySchema = v.object({
  id: v.literal('outlet'),
  periods: v.array(v.object({until: Instant, wordingId: Id})),
});

export const pastWordingId = (history, at) =>
  history?.periods.find(({until}) => at < until)?.wordingId;

/** A print context as it was when `stamp` was made. It needs `wordings` by id. */
export function asIssued(stamp, context) {
  const {wordings, wordingHistory: history} = context;
  const id =
    stamp?.wordingId ??
    pastWordingId(history, stamp?.at) ??
    history?.periods.at(-1)?.wordingId;
  const wording = stamp && wordings?.[id];
  if (!wording) {
    return context;
  }
  const outlet = {...context.outlet, ...wording.outlet};
  const settings = {
    ...context.settings,
    ...byKey(WORDING_KEYS, key =>
      settingValue(key, wording.settings[key], outlet),
    ),
  };
  const format = createFormat(outlet.currency, settings);
  return {...context, outlet, settings, format};
}
