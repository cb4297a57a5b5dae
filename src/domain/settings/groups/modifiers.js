import {choice, defineGroup, toggle} from '../define.js';

export const modifiers = defineGroup('Modifiers', [
  {
    key: 'modifier.openSheet',
    label: 'Open the modifier sheet',
    help: 'Whether tapping a product always shows its options, or only when one must be chosen.',
    words: `modifier popup, force modifiers, skip optional modifiers, prompt
      for options, options window appears every time, open automatically,
      fewer taps, modifiers, customise item`,
    ...choice('always', ['always', 'only when a choice is required']),
  },
  {
    key: 'modifier.autoConfirm',
    label: 'Add as soon as every group is full',
    help: 'The item is added on the last choice, with no need to tap Confirm.',
    words: `auto confirm modifiers, auto close popup, auto add, auto advance,
      skip the done button, faster modifiers, fewer taps`,
    ...toggle(false),
  },
  {
    key: 'modifier.preselectFirst',
    label: 'Preselect the first required option',
    help: 'Where exactly one option must be chosen, the first starts selected.',
    words: `default modifier, default option, default size, pre-ticked,
      automatically select, standard choice, prefilled`,
    ...toggle(false),
  },
  {
    key: 'modifier.showPrices',
    label: 'Show option prices',
    help: 'Each option shows what it adds to the price.',
    words: `modifier prices, upcharge, extra charge, cost of extras,
      supplement, topping prices, hide surcharge`,
    ...toggle(true),
  },
]);
