import isPlainObject from 'lodash/isPlainObject.js';
import {WORDING_KEYS} from '../printing/wording.js';
import {settingOf} from '../settings/registry.js';
import {HANDLERS} from './registry.js';

// These see a change before it is checked, so any of its fields may be missing or malformed.

const namedIn = ({type, payload}) =>
  Object.entries({orderId: 'order', ...HANDLERS.get(type)?.reads}).map(
    ([field, kind]) => [kind, payload?.[field]],
  );

const idsOf = (kind, keys) =>
  keys.filter(key => key[0] === kind).map(key => key[1]);

export const namedOrderIds = change => idsOf('order', namedIn(change));

// Another program's change brings no settings, and may issue a receipt under the present ones.
const settingKeysIn = ({held}) =>
  isPlainObject(held?.setting)
    ? Object.keys(held.setting).filter(settingOf)
    : WORDING_KEYS;

/** The `[kind, id]` keys and the tables to load first. Anything else is loaded when it is missed. */
export function likelyReads(changes) {
  const settings = [...new Set(changes.flatMap(settingKeysIn))];
  const keys = changes.flatMap(change => [
    ...namedIn(change),
    ['wording', change.wordingId],
    ['staff', change.staffId],
    ['staff', change.approvedBy],
  ]);
  keys.push(['outlet', 'outlet'], ...settings.map(key => ['setting', key]));
  const places = changes.map(({place}) => place?.tableId);
  return {keys, tableIds: [...idsOf('table', keys), ...places]};
}
