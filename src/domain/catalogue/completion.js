import {catalogueText as text} from '../../localization/catalogue.js';
import {settingValue} from '../settings/values.js';
import {describePinHash, hashPin} from '../staff/pin.js';
import {CATALOGUE_LIMITS as LIMITS} from './limits.js';
import {liveIds, problem} from './rules.js';
import {readPin} from './schemas.js';

// What some kinds need after their schema, before they can be stored.
// Each step takes (records, storedById, world) and returns {records} or a problem.

export function allOrFirstProblem(items, step) {
  const records = [];
  for (const item of items) {
    const result = step(item);
    if (!result.record) {
      return {...result, recordId: item?.id};
    }
    records.push(result.record);
  }
  return {records};
}

function shortestPin(world) {
  const stored = world.list('setting').find(({id}) => id === 'staff.pinLength');
  return settingValue(
    'staff.pinLength',
    stored?.value,
    world.list('outlet')[0],
  );
}

function withPinHash({pin, ...staff}, stored, world) {
  if (pin === undefined && staff.pinHash !== undefined) {
    const isOurs =
      staff.pinHash === stored?.pinHash ||
      describePinHash(staff.pinHash)?.salt === world.outletId;
    return isOurs ? {record: staff} : problem('pinHash', text.pinHash);
  }
  const {value, error} = readPin(pin, shortestPin(world));
  return error
    ? problem('pin', error)
    : {record: {...staff, pinHash: hashPin(value, world.outletId)}};
}

/** Swaps each plain PIN for its hash. */
export function completeStaff(records, storedById, world) {
  if (records.filter(staff => staff.pin).length > LIMITS.plainPinsPerWrite) {
    return problem('pin', text.tooManyPins(LIMITS.plainPinsPerWrite));
  }
  return allOrFirstProblem(records, staff => {
    const stored = storedById.get(staff.id);
    const managerUntilSeq = stored?.managerUntilSeq ?? null;
    return withPinHash({...staff, managerUntilSeq}, stored, world);
  });
}

/**
 * Deleting a tax or a modifier group rewrites no product: ordering passes over
 * what is deleted, and a product drops the stale id when it is next saved.
 */
export function completeProducts(records, storedById, world) {
  const withoutStale = (field, kind) => {
    const ids = liveIds(world, kind);
    return product => {
      const had = storedById.get(product.id)?.[field] ?? [];
      const current = product[field].filter(
        id => ids.has(id) || !had.includes(id),
      );
      return {...product, [field]: current};
    };
  };
  return {
    records: records
      .map(withoutStale('taxIds', 'tax'))
      .map(withoutStale('modifierGroupIds', 'modifierGroup')),
  };
}
