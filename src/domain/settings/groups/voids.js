import {defineGroup, number, textList, toggle} from '../define.js';

export const voids = defineGroup('Voids and refunds', [
  {
    key: 'void.lineReason',
    label: 'Ask why a sent item is voided',
    help: 'A reason is needed, and reported.',
    words: `ask why a sent item is voided`,
    ...toggle(true),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'void.reasons',
    label: 'Void reasons',
    help: 'One-tap reasons.',
    words: `void reasons`,
    ...textList(
      [
        'Entered by mistake',
        'Guest changed their mind',
        'Kitchen error',
        'Walked out',
      ],
      {max: 12},
    ),
  },
  {
    key: 'void.showLines',
    label: 'Keep voided items in the cart',
    help: 'Struck through, or hidden.',
    words: `keep voided items in the cart`,
    ...toggle(true),
  },
  {
    key: 'refund.enabled',
    label: 'Allow refunds',
    help: "Refund in a paid bill's detail.",
    words: `allow refunds`,
    ...toggle(true),
  },
  {
    key: 'refund.days',
    label: 'Refunds allowed for',
    help: 'Older bills are refused with a message.',
    words: `refunds allowed for`,
    ...number(30, {min: 0, max: 365, unit: 'days', zeroMeans: 'always'}),
    needs: ['refund.enabled'],
  },
  {
    key: 'refund.sameMethod',
    label: 'Refund only to the method that paid',
    help: 'Caps each method at what it paid.',
    words: `refund only to the method that paid`,
    ...toggle(true),
    needs: ['refund.enabled'],
  },
]);
