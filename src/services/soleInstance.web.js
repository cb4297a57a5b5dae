const LOCK_NAME = 'till-owner';

// After a reload, the page before may take a moment to let go.
const HANDOVER_MS = 1500;

// Only the first waiting tab gets a `blocked` event, so the others give up after this long.
const SILENCE_MS = 8000;

/** Resolves to whether the lock was granted, and then holds it for the page's life. */
function holdWebLock(options, onLost) {
  return new Promise(resolve => {
    let isHeld = false;
    navigator.locks
      .request(LOCK_NAME, options, lock => {
        isHeld = lock !== null;
        resolve(isHeld);
        return isHeld && new Promise(() => {});
      })
      .catch(() => (isHeld ? onLost() : resolve(false)));
  });
}

// A connection that nothing refers to would be collected, and so closed.
const heldConnections = [];

/**
 * A lock for plain-http pages, which have no Web Locks. A database cannot be deleted while a tab
 * has it open, so the tab that succeeds in creating it anew is the only one. The browser releases
 * it when that tab closes or crashes, and unlike a lease it cannot expire while the tab sleeps.
 */
function holdDatabase(onLost) {
  return new Promise((resolve, reject) => {
    let isCreator = false;
    let hasGivenUp = false;
    const giveUpAfter = ms =>
      setTimeout(() => {
        hasGivenUp = true;
        resolve(false);
      }, ms);

    giveUpAfter(SILENCE_MS);
    indexedDB.deleteDatabase(LOCK_NAME).onblocked = () =>
      giveUpAfter(HANDOVER_MS);

    const opening = indexedDB.open(LOCK_NAME);
    opening.onerror = () => reject(opening.error);
    opening.onupgradeneeded = () => {
      isCreator = true;
    };
    opening.onsuccess = () => {
      const isOwner = isCreator && !hasGivenUp;
      if (isOwner) {
        opening.result.onclose = () => onLost();
        heldConnections.push(opening.result);
      } else {
        opening.result.close();
      }
      resolve(isOwner);
    };
  });
}

async function holdLock(onLost) {
  if (!navigator.locks) {
    return holdDatabase(onLost);
  }
  if (await holdWebLock({ifAvailable: true}, onLost)) {
    return true;
  }
  const patience = new AbortController();
  setTimeout(() => patience.abort(), HANDOVER_MS);
  return holdWebLock({signal: patience.signal}, onLost);
}

let ownsStore = false;

/** Two tabs share one local store and one receipt series, so only the first may run. */
export const soleInstance = {
  async acquire(onLost) {
    ownsStore ||= await holdLock(() => {
      ownsStore = false;
      onLost();
    });
    return ownsStore;
  },
};
