import memoize from 'lodash/memoize.js';
import {emptyPage, readPage} from './reads.js';

/** Just inside the 8 seconds after which a device gives a request up. */
const WAIT_MS = 7000;

/** Where devices wait for their outlet's next write, on this instance or another. */
export async function openFeed({db, joinPeers}, log) {
  const outlets = new Map();
  let isClosed = false;

  function outletOf(outletId) {
    if (!outlets.has(outletId)) {
      outlets.set(outletId, {seq: 0, waiters: new Set()});
    }
    return outlets.get(outletId);
  }

  /** Without a `seq`, the outlet's waiting requests just end, and their devices ask again. */
  function hear({outletId, seq}) {
    const outlet = outletOf(outletId);
    if (seq === undefined) {
      outlet.waiters.forEach(waiter => waiter.release());
      return;
    }
    outlet.seq = Math.max(outlet.seq, seq);
    // Devices that wait at the same cursor share one query.
    const pageAfter = memoize(since => readPage(db, {outletId, seq}, since));
    for (const waiter of outlet.waiters) {
      if (waiter.since < seq) {
        waiter.release(pageAfter(waiter.since));
      }
    }
  }

  function releaseAll() {
    outlets.forEach((_outlet, outletId) => hear({outletId}));
  }

  const peers = await joinPeers({
    onNews: hear,
    onGap() {
      log.info('Listening to the other instances');
      releaseAll();
    },
    onError: err => log.warn({err}, 'Cannot reach the other instances'),
  });

  function tellAll(news) {
    hear(news);
    peers.tell(news);
  }

  const wait = (waiters, since) =>
    new Promise(resolve => {
      const waiter = {
        since,
        release(page = emptyPage(since)) {
          clearTimeout(timer);
          waiters.delete(waiter);
          resolve(page);
        },
      };
      const timer = setTimeout(waiter.release, WAIT_MS);
      waiters.add(waiter);
    });

  return {
    /** The page after `since`. `seq` is the outlet's counter when the request began. */
    async next({outletId, seq}, {since, mayWait}) {
      const outlet = outletOf(outletId);
      if (since < Math.max(seq, outlet.seq)) {
        return readPage(db, {outletId, seq}, since);
      }
      return mayWait && !isClosed
        ? wait(outlet.waiters, since)
        : emptyPage(since);
    },

    announce: (outletId, seq) => tellAll({outletId, seq}),

    /** Ends the outlet's waits, so that a device that was signed out hears nothing more. */
    dismiss: outletId => tellAll({outletId}),

    async close() {
      isClosed = true;
      releaseAll();
      await peers.leave();
    },
  };
}
