import {choice, defineGroup, toggle} from '../define.js';

export const rounding = defineGroup('Rounding', [
  {
    key: 'rounding.step',
    label: 'Round totals to',
    help: 'Rule M7.',
    words: `round totals to`,
    ...choice('off', ['off', 5, 10, 25, 50, 100, 500, 1000]),
    optionsAreMoney: true,
    preview: 'receipt',
  },
  {
    key: 'rounding.mode',
    label: 'Rounding direction',
    help: 'Rule M7.',
    words: `rounding direction`,
    ...choice('nearest', ['nearest', 'up', 'down']),
    needs: ['rounding.step'],
    preview: 'receipt',
  },
  {
    key: 'rounding.cashOnly',
    label: 'Round cash payments only',
    help: 'Rule M7; other methods pay the exact balance.',
    words: `round cash payments only`,
    ...toggle(false),
    needs: ['rounding.step'],
  },
]);
