import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';
import {settingOf} from '../src/domain/settings/registry.js';
import {checkSetting} from '../src/domain/settings/values.js';

// Neighbouring cities keep the same time.
const HAS_TWINS = ['region.timeZone'];

function twinsAmong(options, cases) {
  const tried = cases.filter(([value]) => options.includes(value));
  return tried.flatMap(([value, outcome], at) =>
    tried
      .slice(0, at)
      .filter(([, earlier]) => isEqual(earlier, outcome))
      .map(([twin]) => [twin, value]),
  );
}

/** Why these cases do not show that the setting works: nothing, if they do. */
export function gapsIn(key, cases) {
  const {options = [], recordKind} = settingOf(key);
  const values = cases.map(([value]) => value);
  const outcomes = cases.map(([, outcome]) => outcome);
  const twins = HAS_TWINS.includes(key) ? [] : twinsAmong(options, cases);
  const namesNoRecord = recordKind && difference(values, options).length === 0;
  return [
    uniqWith(outcomes, isEqual).length < 2 && 'All cases have one outcome',
    namesNoRecord && `No case names a ${recordKind}`,
    ...difference(options, values).map(option => `“${option}” is not tried`),
    ...twins.map(([one, other]) => `“${other}” does the same as “${one}”`),
  ].filter(Boolean);
}

/**
 * The body of a `settingEffect` test, for Jest and Playwright alike: each value is one
 * that an owner could set, and every option of a choice has an outcome of its own.
 */
export async function expectEffect({key, cases, observe, expect}) {
  expect(gapsIn(key, cases)).toEqual([]);
  for (const [value, expected] of cases) {
    expect(checkSetting(key, value).error).toBeUndefined();
    expect([value, await observe({[key]: value})]).toEqual([value, expected]);
  }
}
