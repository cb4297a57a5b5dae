import {
  checkCatalogueWrite,
  worldNeededFor,
} from '../../src/domain/catalogue/check.js';
import {
  KINDS_WITH_AMOUNTS,
  recordsInNewCurrency,
} from '../../src/domain/catalogue/currencyChange.js';
import {hasBills} from '../bills/billKeys.js';
import {liveData, selectLive} from '../records/queries.js';
import {checkSettings} from './checkSettings.js';
import {refusedRecord} from './refusedRecord.js';

function loadPart({db, outletId}, name) {
  if (name === 'hasBills') {
    return hasBills(db, outletId);
  }
  // Only where they are matters, and the orders themselves can be long.
  if (name === 'openOrders') {
    return selectLive(db, outletId)
      .where('kind', '=', 'order')
      .clearSelect()
      .select('table_id as tableId')
      .distinct()
      .execute();
  }
  return liveData(db, outletId, name);
}

async function loadWorld(ledger, parts) {
  const world = {outletId: ledger.outletId, list: name => world[name]};
  for (const name of parts) {
    world[name] = await loadPart(ledger, name);
  }
  return world;
}

function unlessRefused({message, fields, recordId, ...result}) {
  if (message) {
    throw refusedRecord(recordId, fields);
  }
  return result;
}

async function checkCatalogue(ledger, kind, records) {
  const world = await loadWorld(ledger, worldNeededFor(kind));
  return unlessRefused(checkCatalogueWrite(kind, records, world)).records;
}

/** The `[kind, record]` pairs that have to change along with the outlet's record. */
export async function writesAlongWithOutlet(ledger, outlet) {
  const before = await ledger.read('outlet', 'outlet');
  if (!before || !outlet || before.currency === outlet.currency) {
    return [];
  }
  const {list} = await loadWorld(ledger, KINDS_WITH_AMOUNTS);
  return unlessRefused(recordsInNewCurrency(before, outlet, list)).writes;
}

/** Returns the records cleaned, or throws what is wrong with them. */
export const checkRecords = (ledger, kind, records) =>
  kind === 'setting'
    ? checkSettings(ledger, records)
    : checkCatalogue(ledger, kind, records);
