import * as v from 'valibot';
import {Counter, Id, Instant, LIMITS, textUpTo} from '../limits.js';
import {raiseSharedCount} from '../orders/numbering.js';
import {WordingHistorySchema, WordingSchema} from '../printing/wording.js';

export const device = {
  schema: v.object({
    id: Id,
    name: textUpTo(LIMITS.nameLength),
    letter: v.pipe(v.string(), v.regex(/^[A-Z]{1,4}$/)),
  }),
  isAdminData: true,
};

const LateTicket = v.object({
  id: v.string(),
  at: Instant,
  event: v.looseObject({type: v.string(), lines: v.array(v.unknown())}),
});

export const lateTickets = {
  schema: v.object({id: Id, tickets: v.array(LateTicket)}),
  countsAsWaiting: () => false,
};

export const series = {
  schema: v.object({id: Id, count: Counter}),
  countsAsWaiting: () => false,
  restore: (tx, {data}) => raiseSharedCount(tx, data.count),
};

export const wording = {
  schema: WordingSchema,
  countsAsWaiting: () => false,
  // Only a device that sent a wording waits to have it confirmed.
  isInAnswerTo: change => Boolean(change.wording),
};

export const wordingHistory = {schema: WordingHistorySchema, isAdminData: true};
