import {expectEffect} from '../../test/effectCases.js';
import {expect, test} from './fixtures.js';

/**
 * The browser twin of test/settingEffect.js. `observe({[key]: value}, fixtures)`
 * runs once for each case, all in one test.
 */
export function settingEffect(key, cases, observe) {
  test(`the setting ${key} makes a difference @settings`, ({
    createOutlet,
    openTill,
  }) =>
    expectEffect({
      key,
      cases,
      expect,
      observe: settings => observe(settings, {createOutlet, openTill}),
    }));
}
