import isPlainObject from 'lodash/isPlainObject.js';
import {WORDING_KEYS} from '../../src/domain/printing/wording.js';
import {settingOf} from '../../src/domain/settings/registry.js';

export const namedOrderIds = ({payload}) => [
  payload?.orderId,
  payload?.intoOrderId,
];

// A change that is no device's brings no settings, and may issue a receipt under the present ones.
const settingKeysIn = ({held}) =>
  isPlainObject(held?.setting)
    ? Object.keys(held.setting).filter(settingOf)
    : WORDING_KEYS;

const IDS_BY_KIND = Object.entries({
  order: namedOrderIds,
  setting: settingKeysIn,
  outlet: () => ['outlet'],
  wording: ({wordingId}) => [wordingId],
  staff: ({staffId, approvedBy}) => [staffId, approvedBy],
  table: ({payload}) => [payload?.tableId],
  stock: ({payload}) => [payload?.productId],
});

/** What the changes are likely to read. Anything else is loaded when it is missed. */
export const likelyReads = changes => ({
  keys: IDS_BY_KIND.flatMap(([kind, idsIn]) => {
    const ids = new Set();
    changes.forEach(change => idsIn(change).forEach(id => ids.add(id)));
    return [...ids].map(id => [kind, id]);
  }),
  tableIds: changes.flatMap(({payload, place}) => [
    payload?.tableId,
    place?.tableId,
  ]),
});
