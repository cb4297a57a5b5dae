import * as v from 'valibot';
import {Id, Instant} from '../limits.js';
import {keepNewestCopy} from './newestCopy.js';

const ABOUT_MONEY = ['payment', 'discrepancy'];

export const attention = {
  schema: v.object({
    id: Id,
    type: v.picklist([
      'payment',
      'followOn',
      'unseen',
      'dishChanged',
      'surplus',
      'refused',
      'discrepancy',
      'unapplied',
      'crossed',
      'renumbered',
      'restored',
      'misdated',
    ]),
    at: Instant,
    resolvedAt: v.nullable(Instant),
  }),
  isLive: entry => !entry.resolvedAt,
  // So that a manager can deal with the money offline.
  needs: ({type, resolvedAt, orderId}) =>
    !resolvedAt && ABOUT_MONEY.includes(type) ? [['order', orderId]] : [],
  countsAsWaiting: () => false,
  restore: (tx, copy) =>
    tx.get('attention', copy.data.id)?.resolvedAt || keepNewestCopy(tx, copy),
};
