import assert from 'node:assert/strict';
import isEqual from 'lodash/isEqual.js';

export function assertSame(actual, expected, what) {
  const differing = Object.keys({...actual, ...expected}).find(
    key => !isEqual(actual[key], expected[key]),
  );
  if (differing) {
    const [shown, booked] = [actual, expected].map(each =>
      JSON.stringify(each[differing]),
    );
    assert.fail(
      `${what}: ${differing} is ${shown}, and the ledger has ${booked}`,
    );
  }
}

export function assertNear(actual, expected, slack, what) {
  assert(
    Math.abs(actual - expected) <= slack,
    `${what} is ${actual}, and the ledger has ${expected}`,
  );
}
