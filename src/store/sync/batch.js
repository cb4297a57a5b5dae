import takeWhile from 'lodash/takeWhile';

export const BATCH_CHANGES = 100;
// Small enough to cross a poor connection within the time-out.
const BATCH_CHARACTERS = 200_000;

/** The changes that go in one request. The first always does, whatever its size. */
export function firstBatch(changes) {
  let size = 0;
  return takeWhile(changes.slice(0, BATCH_CHANGES), (change, index) => {
    size += JSON.stringify(change).length;
    return index === 0 || size <= BATCH_CHARACTERS;
  });
}
