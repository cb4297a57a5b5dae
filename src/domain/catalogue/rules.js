import countBy from 'lodash/countBy.js';
import sumBy from 'lodash/sumBy.js';
import unionBy from 'lodash/unionBy.js';
import {catalogueText as text} from '../../localization/catalogue.js';
import {CATALOGUE_LIMITS, MAX_RECORDS} from './limits.js';
import {isActiveManager} from './roles.js';

// Each rule looks at a whole write and returns a problem, or nothing.
// A write is {kind, world, kept, removed, before, after}: the records that it
// saves and deletes, and all live records of its kind without and with it.

export const problem = (field, message, record) => ({
  message,
  fields: {[field]: message},
  ...(record && {recordId: record.id}),
});

export const liveRecords = (world, kind) =>
  world.list(kind).filter(record => !record.deleted);

export const liveIds = (world, kind) =>
  new Set(liveRecords(world, kind).map(record => record.id));

export function withinCount({kind, before, after}) {
  const max = MAX_RECORDS[kind];
  const isPastLimit = after.length > max && after.length > before.length;
  return isPastLimit && problem('id', text.tooMany(kind, max));
}

const countEntries = records =>
  sumBy(records, ({options = []}) => 1 + options.length);

export function withinEntries({kind, world, kept, removed}) {
  const stored = world.list(kind);
  const count = countEntries(unionBy(kept, removed, stored, 'id'));
  const max = CATALOGUE_LIMITS.entriesPerKind;
  const isPastLimit = count > max && count > countEntries(stored);
  return isPastLimit && problem('id', text.tooManyEver(kind, max));
}

export const refersTo =
  (field, kind) =>
  ({kept, world}) => {
    const ids = liveIds(world, kind);
    const astray = kept.find(record =>
      [record[field]].flat().some(id => !ids.has(id)),
    );
    return astray && problem(field, text.missing(kind), astray);
  };

function findRepeated({kept, after}, valueOf) {
  const counts = countBy(after, valueOf);
  return kept.find(record => counts[valueOf(record)] > 1);
}

export const uniqueName = field => write => {
  const repeated = findRepeated(write, record => record[field].toLowerCase());
  return (
    repeated &&
    problem(field, text.nameTaken(write.kind, repeated[field]), repeated)
  );
};

export function uniquePin(write) {
  const repeated = findRepeated(write, staff => staff.pinHash);
  return repeated && problem('pin', text.pinTaken, repeated);
}

// An order names its choices by option id alone.
export function uniqueOptionIds({kept, after}) {
  const optionsOf = groups => groups.flatMap(group => group.options);
  const options = {kept: optionsOf(kept), after: optionsOf(after)};
  const repeated = findRepeated(options, ({id}) => id);
  const holdsIt = group => group.options.includes(repeated);
  return repeated && problem('options', text.optionIdTaken, kept.find(holdsIt));
}

export const deletedOnlyWhenEmpty =
  (childKind, field) =>
  ({removed, world}) => {
    const counts = countBy(liveRecords(world, childKind), field);
    const countIn = ({id}) => counts[id];
    const inUse = removed.find(countIn);
    return (
      inUse &&
      problem(
        'deleted',
        text.stillHolds(inUse.name, childKind, countIn(inUse)),
        inUse,
      )
    );
  };

export function noOpenBillAtDeletedTable({removed, world}) {
  const seated = new Set(world.openOrders.map(order => order.tableId));
  const inUse = removed.find(table => seated.has(table.id));
  return inUse && problem('deleted', text.tableInUse(inUse.label), inUse);
}

export function currencyFixedByBills({before, after, world}) {
  const isChanged = before.some(({currency}) => currency !== after[0].currency);
  return isChanged && world.hasBills && problem('currency', text.currencyFixed);
}

export const aManagerStays = ({before, after}) =>
  before.some(isActiveManager) &&
  !after.some(isActiveManager) &&
  problem('role', text.lastManager);

export const aMethodStays = ({before, after}) =>
  before.some(method => method.active) &&
  !after.some(method => method.active) &&
  problem('active', text.lastMethod);
