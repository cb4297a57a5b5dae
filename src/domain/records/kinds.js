import mapValues from 'lodash/mapValues.js';
import {attention} from './attention.js';
import {CATALOGUE_KINDS} from './catalogue.js';
import {withLostEdit} from './lostEdit.js';
import {keepNewestCopy} from './newestCopy.js';
import {order} from './order.js';
import {
  device,
  lateTickets,
  series,
  wording,
  wordingHistory,
} from './bookkeeping.js';

// A kind declares its `schema`, and whatever differs from these.
const DEFAULTS = {
  // `data => boolean`, for a kind whose records end. One that is not live is history: a new
  // device does not get it, and it leaves a device's memory.
  isLive: null,
  // `data => [kind, id]` pairs: the records that a device must hold along with this one.
  needs: null,
  // A name, never to be changed, gives each record a row of its own on a device. Its history then
  // stays on that disk for as long as bills do, by its `updatedAt`.
  // Other kinds share rows, and keep no history there.
  ownRow: null,
  // Whether a record with unsent changes counts in "n changes waiting".
  countsAsWaiting: () => true,
  // Whether the answer to a change carries the record that it wrote.
  isInAnswerTo: () => true,
  // Only the owner's devices may write it whole.
  isAdminData: false,
  // Makes an admin write again that a restore lost. A change is simply applied again.
  redoEdit: withLostEdit,
  // Takes a copy of the record from a device whose trail does not reach back to the backup.
  restore: keepNewestCopy,
};

/** Every kind of record. */
export const KINDS = mapValues(
  {
    ...CATALOGUE_KINDS,
    attention,
    device,
    lateTickets,
    order,
    series,
    wording,
    wordingHistory,
  },
  (declared, name) => ({name, ...DEFAULTS, ...declared}),
);

export const ENDING_KINDS = Object.values(KINDS).filter(kind => kind.isLive);

export const OWN_ROW_KINDS = ENDING_KINDS.filter(kind => kind.ownRow);

export function requireKind(name) {
  if (kindOf(name).name !== name) {
    throw new Error(`The kind "${name}" is not in src/domain/records/kinds.js`);
  }
}

// A server of a later release may send kinds that this one does not know.
export const kindOf = name => KINDS[name] ?? DEFAULTS;

export const isLive = ({kind, data}) => kindOf(kind).isLive?.(data) ?? true;

export const keyOf = ({kind, id}) => `${kind}/${id}`;
