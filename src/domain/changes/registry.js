import {conflictChanges} from '../conflicts/index.js';
import {adjustingChanges} from './adjusting/index.js';
import {orderingChanges} from './ordering/index.js';
import {payingChanges} from './paying/index.js';
import {printingChanges} from './printing/index.js';
import {splittingChanges} from './splitting/index.js';
import {staffChanges} from './staff/index.js';

/**
 * Every kind of change, by type: `{schema, apply(tx, payload)}`. With `storeFirst` it shows
 * only once it is stored; with `needsNoStaff` it can be made while nobody is signed in.
 */
export const HANDLERS = new Map(
  Object.entries({
    ...orderingChanges,
    ...adjustingChanges,
    ...splittingChanges,
    ...payingChanges,
    ...printingChanges,
    ...staffChanges,
    ...conflictChanges,
  }),
);
