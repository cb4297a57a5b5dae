import {choice, defineGroup, percentList, toggle} from '../define.js';

export const tips = defineGroup('Tips', [
  {
    key: 'tip.enabled',
    label: 'Take tips',
    help: 'Tip controls in Payment, and tips in reports.',
    words: `take tips`,
    ...toggle(false),
  },
  {
    key: 'tip.presets',
    label: 'Suggested tips',
    help: 'One-tap choices.',
    words: `suggested tips`,
    ...percentList([10, 15, 20], {max: 4}),
    needs: ['tip.enabled'],
  },
  {
    key: 'tip.base',
    label: 'Work out tips on',
    help: 'What the percentages apply to.',
    words: `work out tips on`,
    ...choice('before tax', ['before tax', 'total']),
    needs: ['tip.enabled'],
  },
  {
    key: 'tip.keepChange',
    label: 'Offer "Keep the change"',
    help: 'Turns cash change into a tip.',
    words: `offer "keep the change"`,
    ...toggle(true),
    needs: ['tip.enabled'],
  },
  {
    key: 'tip.withService',
    label: 'Suggest tips when there is a service charge',
    help: 'Off hides the suggestions on such bills.',
    words: `suggest tips when there is a service charge`,
    ...toggle(false),
    needs: ['tip.enabled'],
  },
  {
    key: 'tip.onPreBill',
    label: 'Print a tip line on the pre-bill',
    help: 'Suggestions, and blanks for tip and total.',
    words: `print a tip line on the pre-bill`,
    ...toggle(false),
    needs: ['tip.enabled'],
    preview: 'receipt',
  },
]);
