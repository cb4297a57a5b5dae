import {choice, defineGroup, percent, percentList, toggle} from '../define.js';

export const tips = defineGroup('Tips', [
  {
    key: 'tip.enabled',
    label: 'Take tips',
    help: 'Lets staff add a tip to a payment, and shows tips in reports.',
    words: `tips, gratuity, accept tips, ask for a tip, tip prompt, tip
      screen, collect tips, card tips, no tips, tronc`,
    ...toggle(false),
  },
  {
    key: 'tip.presets',
    label: 'Suggested tips',
    help: 'The tip percentages offered with one tap.',
    words: `tip percentages, tip presets, tip buttons, tip options, default
      tip amounts, recommended gratuity, smart tips`,
    ...percentList([10, 15, 20], {max: 4}),
    needs: ['tip.enabled'],
  },
  {
    key: 'tip.base',
    label: 'Work out tips on',
    help: 'Whether suggested tips are a share of the bill before tax or of its total.',
    words: `calculate tips, tip calculation, pre-tax, pretax, post-tax, after
      tax, tip on subtotal, tip basis, net or gross`,
    ...choice('before tax', ['before tax', 'total']),
    needs: ['tip.enabled'],
  },
  {
    key: 'tip.confirmAbove',
    label: 'Confirm a tip above',
    help: 'Asks before taking a tip of more than this share of its payment, to catch an extra zero.',
    words: `large tip warning, tip too high, maximum tip, tip limit, mistyped
      tip, huge gratuity, check the tip, tip bigger than the bill`,
    ...percent(100, {zeroMeans: 'never'}),
    needs: ['tip.enabled'],
  },
  {
    key: 'tip.keepChange',
    label: 'Offer "Keep the change"',
    help: 'One tap turns the change from a cash payment into a tip.',
    words: `change as tip, cash tip, leave the change, no change needed, tip
      jar, overpayment as gratuity`,
    ...toggle(true),
    needs: ['tip.enabled'],
  },
  {
    key: 'tip.withService',
    label: 'Suggest tips when there is a service charge',
    help: 'Still suggests tips on a bill that already has a service charge.',
    words: `double tipping, tip twice, additional tip, tip on top of automatic
      gratuity, service included, hide tips with service fee`,
    ...toggle(false),
    needs: ['tip.enabled'],
  },
  {
    key: 'tip.onPreBill',
    label: 'Print a tip line on the bill',
    help: 'The bill has suggested tips, and blanks to write in a tip and a total.',
    words: `tip line, tip guide on receipt, write-in tip, space for gratuity,
      printed tip suggestions, signature slip`,
    ...toggle(false),
    needs: ['tip.enabled'],
    preview: 'preBill',
  },
]);
