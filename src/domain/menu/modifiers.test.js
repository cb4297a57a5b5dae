import {settingEffect} from '../../../test/settingEffect.js';
import {
  confirmsItself,
  ruleText,
  startingPicks,
  withPick,
} from './modifiers.js';

const group = (min, max) => ({min, max, options: [{id: 'a'}, {id: 'b'}]});

test.each([
  [1, 1, 'Choose 1'],
  [0, 2, 'Optional, up to 2'],
  [1, 3, 'Choose 1 to 3'],
])('from %d to %d reads "%s"', (min, max, words) => {
  expect(ruleText({min, max})).toBe(words);
});

test.each([
  ['swaps a single choice', group(1, 1), ['a'], 'b', ['b']],
  ['keeps a required choice', group(1, 1), ['a'], 'a', ['a']],
  ['drops an optional choice', group(0, 1), ['a'], 'a', []],
  ['repeats an option', group(0, 2), ['a'], 'a', ['a', 'a']],
  ['is blocked in a full group', group(0, 2), ['a', 'a'], 'b', ['a', 'a']],
  ['leaves other groups alone', group(0, 1), ['z'], 'a', ['z', 'a']],
])('a pick %s', (_, rules, before, optionId, after) => {
  expect(withPick(rules, before, optionId)).toEqual(after);
});

settingEffect(
  'modifier.preselectFirst',
  [
    [true, ['a']],
    [false, []],
  ],
  settings => startingPicks([group(1, 1), group(0, 1), group(1, 2)], settings),
);

settingEffect(
  'modifier.autoConfirm',
  [
    [true, [false, true]],
    [false, [false, false]],
  ],
  settings =>
    [['a'], ['a', 'b']].map(picks =>
      confirmsItself([group(1, 2)], picks, settings),
    ),
);
