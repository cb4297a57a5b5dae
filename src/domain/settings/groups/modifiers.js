import {choice, defineGroup, toggle} from '../define.js';

export const modifiers = defineGroup('Modifiers', [
  {
    key: 'modifier.openSheet',
    label: 'Open the modifier sheet',
    help: 'Otherwise a tap on the line opens it.',
    words: `open the modifier sheet`,
    ...choice('always', ['always', 'only when a choice is required']),
  },
  {
    key: 'modifier.autoConfirm',
    label: 'Add as soon as every group is full',
    help: 'Saves the Confirm tap.',
    words: `add as soon as every group is full`,
    ...toggle(false),
  },
  {
    key: 'modifier.preselectFirst',
    label: 'Preselect the first required option',
    help: 'In groups that take exactly one.',
    words: `preselect the first required option`,
    ...toggle(false),
  },
  {
    key: 'modifier.showPrices',
    label: 'Show option prices',
    help: 'The extra charge beside each option.',
    words: `show option prices`,
    ...toggle(true),
  },
]);
