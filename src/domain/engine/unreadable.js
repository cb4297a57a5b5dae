import * as v from 'valibot';
import {changeText} from '../../localization/changes.js';
import {billNamed, takenCentsOf} from '../conflicts/attention.js';
import {Instant, isId, LIMITS} from '../limits.js';
import {HANDLERS} from './registry.js';

// These see a change that failed its check, so any field but its id may be missing or malformed.

const SUFFIX = '.refused';

export const refusalEntryId = ({id}) =>
  id.slice(0, LIMITS.idLength - SUFFIX.length) + SUFFIX;

/** The writes that tell the manager of a change which could not even be read. */
export function listUnreadable(source, change, {code, message}) {
  const {type, payload, staffId, at} = change;
  const named = (kind, id) => (isId(id) ? source.get(kind, id) : undefined);
  const id = refusalEntryId(change);
  const data = {
    id,
    type: 'refused',
    ...billNamed(named('order', payload?.orderId)),
    at: v.is(Instant, at) ? at : (source.now ?? 0),
    staffName: named('staff', staffId)?.name ?? null,
    resolvedAt: null,
    changeType: HANDLERS.has(type) ? type : 'unknown',
    message: code === 'invalid' ? changeText.unreadable(message) : message,
    items: [],
    discount: null,
    amountCents: null,
    ...takenCentsOf(change),
  };
  return named('attention', id)?.resolvedAt
    ? []
    : [{kind: 'attention', id, data}];
}

/** Whether a refusal kept no food or money, so that its change can be mended and judged again. */
export const keptNothing = (change, {refusal, writes, stockMoves}) =>
  Boolean(refusal) &&
  stockMoves.length === 0 &&
  writes.every(
    ({kind, id}) =>
      kind === 'wording' ||
      (kind === 'attention' && id === refusalEntryId(change)),
  );
