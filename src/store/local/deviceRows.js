import {rowsUnder} from './rows';

export const DEVICE_FORMAT = 1;

/** The install's own row: `{format, id, account?}`, made at the first start. */
export async function openDevice(storage, ids) {
  const [stored] = await rowsUnder(storage, '').read(['device']);
  if (stored?.format > DEVICE_FORMAT) {
    throw new Error(`The stored data has the newer format ${stored.format}`);
  }
  return stored ?? saveDevice(storage, {id: ids.next()});
}

export async function saveDevice(storage, fields) {
  const device = {format: DEVICE_FORMAT, ...fields};
  await rowsUnder(storage, '').write([['device', device]]);
  return device;
}

/** The secret by which a server tells this install from another that names its id. */
export async function deviceKey(storage, ids) {
  const rows = rowsUnder(storage, '');
  const [stored] = await rows.read(['deviceKey']);
  if (stored) {
    return stored;
  }
  const key = ids.next();
  await rows.write([['deviceKey', key]]);
  return key;
}

/** Each outlet has rows of its own, so that a queue never reaches another outlet. */
export const outletRows = (storage, outletId) =>
  rowsUnder(storage, `outlet/${outletId}/`);
