import {expectEffect} from './effectCases.js';

/**
 * Declares the test that a setting does something. `cases` is
 * `[[value, expected], …]`, and `observe({[key]: value})`, which may be async,
 * returns what a user would see under that value. A choice lists all its options.
 */
export function settingEffect(key, cases, observe) {
  test(`the setting ${key} makes a difference`, () =>
    expectEffect({key, cases, observe, expect}));
}
