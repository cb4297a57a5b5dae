import {businessTime, DAY_MS} from '../../src/domain/calendar.js';
import {isOpen} from '../../src/domain/orders/status.js';
import {
  firstPairedDay,
  PAIRED_HISTORY_DAYS,
} from '../../src/domain/pairing/index.js';
import {settingValue} from '../../src/domain/settings/values.js';
import {liveData, selectByKeys} from '../records/queries.js';
import {ownerOnly} from './access.js';

// What a paired device may read of the past. Past bills would add up to any report.

const CLOCK_SETTINGS = ['region.timeZone', 'region.dayStart'];

// A day more, as the first business day that it may list began that long ago at most.
const RECENT_MS = (PAIRED_HISTORY_DAYS + 1) * DAY_MS;

async function todayAt({db, clockVotes}, outletId) {
  const keys = CLOCK_SETTINGS.map(key => ['setting', key]);
  const rows = await selectByKeys(db, outletId, keys).execute();
  const values = CLOCK_SETTINGS.map(key => {
    const row = rows.find(({id}) => id === key);
    return settingValue(key, row && JSON.parse(row.json).value);
  });
  return businessTime(clockVotes.timeAt(outletId), ...values).day;
}

function isLongSettled({kind, json}, now) {
  if (kind !== 'order' && kind !== 'attention') {
    return false;
  }
  const data = JSON.parse(json);
  const settledAt =
    kind === 'order' ? !isOpen(data) && data.updatedAt : data.resolvedAt;
  return Boolean(settledAt) && now - settledAt > RECENT_MS;
}

export async function requireReportAccess(context, session, {from, to}) {
  if (session.isPaired) {
    const today = await todayAt(context, session.outletId);
    if (from !== today || to !== today) {
      throw ownerOnly();
    }
  }
}

/** A query of `GET /bills`, cut to the days that this session may list. */
export async function withinHistory(context, session, query) {
  if (!session.isPaired) {
    return query;
  }
  const first = firstPairedDay(await todayAt(context, session.outletId));
  return {...query, from: query.from > first ? query.from : first};
}

/** `family` is the rows of a bill and its split. One that still needs attention stays in reach. */
export async function requireBillAccess({db, clockVotes}, session, family) {
  const now = clockVotes.timeAt(session.outletId);
  const isPast =
    session.isPaired && family.every(row => isLongSettled(row, now));
  if (isPast) {
    const entries = await liveData(db, session.outletId, 'attention');
    const listed = entries.flatMap(entry => entry.bills ?? [entry]);
    if (!listed.some(({orderId}) => family.some(({id}) => id === orderId))) {
      throw ownerOnly();
    }
  }
}

const recentPages = new WeakMap();

/**
 * A page of the feed without the past, worked out once for all who share it. If `withheld`,
 * the device may hold as open a bill that was left out, and has to take a snapshot.
 */
export function recentPartOf(page, now) {
  if (!recentPages.has(page)) {
    const rows = page.rows.filter(row => !isLongSettled(row, now));
    const isWhole = rows.length === page.rows.length;
    recentPages.set(page, isWhole ? page : {...page, rows, withheld: true});
  }
  return recentPages.get(page);
}
