import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';
import {checkSetting} from '../src/domain/settings/values.js';

/**
 * The body of a `settingEffect` test, for Jest and Playwright alike: each
 * value is one that an owner could set, and each gives a different outcome.
 */
export async function expectEffect({key, cases, observe, expect}) {
  const outcomes = cases.map(([, expected]) => expected);
  expect(uniqWith(outcomes, isEqual).length).toBeGreaterThan(1);
  for (const [value, expected] of cases) {
    expect(checkSetting(key, value).error).toBeUndefined();
    expect(await observe({[key]: value})).toEqual(expected);
  }
}
